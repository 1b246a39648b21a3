const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const axios = require('axios');
const Metro = require('metro');
const { LOOPBACK_HOST, listenOnLoopback } = require('./network');
const { PROJECT_DIRECTORY } = require('./paths');

const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';
const PAGE_PATH = path.join(PROJECT_DIRECTORY, 'dev/preview/index.html');

const errorReporter = {
  update({ error }) {
    if (error) {
      console.error(`Metro: ${error.message}`);
    }
  },
};

function renderPage(apiUrl) {
  return fs
    .readFileSync(PAGE_PATH, 'utf8')
    .replace('%API_URL%', apiUrl)
    .replace('%BUNDLE_PATH%', BUNDLE_PATH);
}

function sendText(response, mediaType, body) {
  response.setHeader('Content-Type', `${mediaType}; charset=utf-8`).end(body);
}

/**
 * Serves the preview page at `/` and everything else from Metro. With `watch`, a reload
 * picks up edits; without it, every page gets the bytes that `buildBundle` produced.
 */
async function startPreviewServer({ port, apiUrl, watch }) {
  const config = await Metro.loadConfig({ cwd: PROJECT_DIRECTORY });
  const metro = await Metro.runMetro(
    { ...config, reporter: errorReporter },
    { watch },
  );
  let cachedBundle = null;

  const server = http.createServer((request, response) => {
    if (request.url.split('?')[0] === '/') {
      sendText(response, 'text/html', renderPage(apiUrl));
    } else if (request.url === BUNDLE_PATH && cachedBundle) {
      sendText(response, 'text/javascript', cachedBundle);
    } else {
      metro.processRequest(request, response, error =>
        response.writeHead(error ? 500 : 404).end(),
      );
    }
  });
  const boundPort = await listenOnLoopback(server, port);
  const url = `http://${LOOPBACK_HOST}:${boundPort}`;

  return {
    url,
    serverSettings: { CORS_ORIGINS: `${url},http://localhost:${boundPort}` },
    async buildBundle() {
      const { status, data } = await axios.get(url + BUNDLE_PATH, {
        proxy: false,
        responseType: 'arraybuffer',
        validateStatus: null,
      });
      if (status !== 200) {
        throw new Error(
          `Building the preview bundle failed with status ${status}.`,
        );
      }
      cachedBundle = watch ? null : data;
    },
    async stop() {
      server.close().closeAllConnections();
      await metro.end();
    },
  };
}

module.exports = { startPreviewServer };
