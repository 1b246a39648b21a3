const { once } = require('node:events');
const net = require('node:net');

const LOOPBACK_HOST = '127.0.0.1';
const WILDCARD_HOSTS = ['', '0.0.0.0', '[::]'];

/** Returns the port of a `host:port` listen address and the URL that reaches it locally. */
function parseHttpAddress(address) {
  const [, host, port] = address.match(/^([^/]*):(\d+)$/) ?? [];
  if (!port) {
    throw new Error(`HTTP_ADDRESS is "${address}", expected host:port.`);
  }
  const urlHost = WILDCARD_HOSTS.includes(host) ? LOOPBACK_HOST : host;
  return { port: Number(port), url: `http://${urlHost}:${port}` };
}

/** Binds `server` to the loopback interface and returns its port. Port 0 selects a free one. */
async function listenOnLoopback(server, port) {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server.address().port;
}

async function probePort(port) {
  const server = net.createServer();
  const boundPort = await listenOnLoopback(server, port);
  await once(server.close(), 'close');
  return boundPort;
}

function findFreePort() {
  return probePort(0);
}

async function checkPort(port, settingName) {
  try {
    await probePort(port);
  } catch (error) {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that listens on it, or set ${settingName} in .env.`
        : `Port ${port} of ${settingName} is not usable: ${error.message}`,
    );
  }
}

module.exports = {
  LOOPBACK_HOST,
  checkPort,
  findFreePort,
  listenOnLoopback,
  parseHttpAddress,
};
