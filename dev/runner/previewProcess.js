// Child process of previewServer.js. Serves the preview page at `/` and the rest from Metro.
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const axios = require('axios');
const Metro = require('metro');
const { listenOnLoopback } = require('./network');
const { PROJECT_DIRECTORY } = require('./paths');

const PAGE_PATH = path.join(PROJECT_DIRECTORY, 'dev/preview/index.html');

const errorReporter = {
  update({ error }) {
    if (error) {
      console.error(`Metro: ${error.message}`);
    }
  },
};

function renderPage(apiUrl, bundlePath) {
  return fs
    .readFileSync(PAGE_PATH, 'utf8')
    .replace('%API_URL%', apiUrl)
    .replace('%BUNDLE_PATH%', bundlePath);
}

function sendText(response, mediaType, body) {
  response.setHeader('Content-Type', `${mediaType}; charset=utf-8`).end(body);
}

async function servePreview({ port, url, apiUrl, watch, isRelease }) {
  const bundlePath = `/dev/preview/index.bundle?platform=web&dev=${!isRelease}`;
  const config = await Metro.loadConfig({ cwd: PROJECT_DIRECTORY });
  const metro = await Metro.runMetro(
    { ...config, reporter: errorReporter },
    { watch },
  );
  let cachedBundle = null;

  const server = http.createServer((request, response) => {
    if (request.url.split('?')[0] === '/') {
      sendText(response, 'text/html', renderPage(apiUrl, bundlePath));
    } else if (request.url === bundlePath && cachedBundle) {
      sendText(response, 'text/javascript', cachedBundle);
    } else {
      metro.processRequest(request, response, error =>
        response.writeHead(error ? 500 : 404).end(),
      );
    }
  });
  await listenOnLoopback(server, port);

  const { status, data } = await axios.get(url + bundlePath, {
    proxy: false,
    responseType: 'arraybuffer',
    validateStatus: null,
  });
  cachedBundle = watch ? null : data;
  process.send({ bundleStatus: status });
}

process.on('disconnect', () => process.exit());
servePreview(JSON.parse(process.argv[2]));
