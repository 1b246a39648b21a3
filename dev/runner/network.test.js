const net = require('node:net');
const { checkPort, listenOnLoopback, parseHttpAddress } = require('./network');

test('checkPort names a busy port and its setting', async () => {
  const server = net.createServer();
  const port = await listenOnLoopback(server, 0);

  const result = checkPort(port, 'PREVIEW_PORT').finally(() => server.close());

  await expect(result).rejects.toThrow(
    new RegExp(`Port ${port} is in use.*PREVIEW_PORT`),
  );
});

test.each([
  ['localhost:9000', 'http://localhost:9000'],
  ['0.0.0.0:9000', 'http://127.0.0.1:9000'],
  [':9000', 'http://127.0.0.1:9000'],
])('the listen address %s is reached at %s', (address, expectedUrl) => {
  expect(parseHttpAddress(address)).toEqual({ port: 9000, url: expectedUrl });
});

test.each(['8080', 'http://127.0.0.1:8080'])(
  'parseHttpAddress rejects %s',
  address => {
    expect(() => parseHttpAddress(address)).toThrow('expected host:port');
  },
);
