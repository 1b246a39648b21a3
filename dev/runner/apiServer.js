const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { promisify } = require('node:util');
const { parseHttpAddress } = require('./network');
const { DATA_DIRECTORY, PROJECT_DIRECTORY } = require('./paths');
const { superviseProcess } = require('./superviseProcess');

const BINARY_DIRECTORY = path.join(DATA_DIRECTORY, 'bin', path.sep);
const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 120000;

async function checkGo() {
  try {
    await promisify(execFile)('go', ['version']);
  } catch (error) {
    throw new Error(
      `Cannot run Go (${error.message}). Install it from https://go.dev/dl and add its bin directory to PATH.`,
    );
  }
}

async function buildApiServer(signal) {
  const build = spawn(
    'go',
    ['build', '-buildvcs=false', '-o', BINARY_DIRECTORY, './cmd/floorsight'],
    {
      cwd: path.join(PROJECT_DIRECTORY, 'server'),
      stdio: 'inherit',
      signal,
    },
  );
  const [exitCode] = await once(build, 'exit');
  if (exitCode !== 0) {
    throw new Error(`go build exited with code ${exitCode}.`);
  }
}

async function waitUntilReady(serverProcess, url) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const exitStatus = serverProcess.exitCode ?? serverProcess.signalCode;
    if (exitStatus !== null) {
      throw new Error(
        `The server exited with status ${exitStatus} during start-up.`,
      );
    }
    const response = await fetch(`${url}/readyz`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `${url}/readyz did not answer 200 within ${START_TIMEOUT_MS} ms.`,
  );
}

/** Starts the binary that buildApiServer wrote, with `settings` added to the environment. */
function startApiServer(settings) {
  const { url } = parseHttpAddress(settings.HTTP_ADDRESS);
  const serverProcess = spawn(
    path.join(BINARY_DIRECTORY, 'floorsight'),
    ['serve'],
    {
      env: { ...process.env, ...settings },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  return {
    ...superviseProcess(serverProcess, 'The server'),
    waitUntilReady: () => waitUntilReady(serverProcess, url),
  };
}

module.exports = { buildApiServer, checkGo, startApiServer };
