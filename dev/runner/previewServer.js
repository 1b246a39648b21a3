const { fork } = require('node:child_process');
const { once } = require('node:events');
const { LOOPBACK_HOST } = require('./network');
const { superviseProcess } = require('./superviseProcess');

/**
 * Serves the preview from a child process, because Metro blocks its event loop for seconds.
 * With `watch`, a reload picks up edits; without it, the bundle is built once.
 * `isRelease` builds it without React's development checks.
 */
function startPreviewServer({ port, apiUrl, watch, isRelease }) {
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const previewProcess = fork(require.resolve('./previewProcess'), [
    JSON.stringify({ port, url, apiUrl, watch, isRelease }),
  ]);
  const firstMessage = once(previewProcess, 'message');
  const { rejectOnExit, stop } = superviseProcess(previewProcess, 'Metro');

  return {
    url,
    serverSettings: { CORS_ORIGINS: `${url},http://localhost:${port}` },
    async waitForBundle() {
      const [{ bundleStatus }] = await Promise.race([
        firstMessage,
        rejectOnExit(),
      ]);
      if (bundleStatus !== 200) {
        throw new Error(
          `Building the preview bundle failed with status ${bundleStatus}.`,
        );
      }
    },
    rejectOnExit,
    stop,
  };
}

module.exports = { startPreviewServer };
