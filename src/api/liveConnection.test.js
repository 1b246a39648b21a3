import times from 'lodash/times';
import { createFakeWebSocket } from '../../dev/testing/createFakeWebSocket';
import { openLiveConnection } from './liveConnection';

function openConnection(baseURL = 'https://api.test') {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const options = {
    baseURL,
    token: 'token-1',
    createWebSocket: jest.fn(createFakeWebSocket),
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onStoreChange: jest.fn(),
  };
  const getSocket = () => options.createWebSocket.mock.results.at(-1).value;
  return {
    ...options,
    getSocket,
    closeConnection: openLiveConnection(options),
    /** Drops the socket, and returns the delay until the next one is created. */
    measureReconnectDelay() {
      const closedAt = Date.now();
      getSocket().onclose({ code: 1006 });
      jest.advanceTimersToNextTimer();
      return Date.now() - closedAt;
    },
  };
}

afterEach(() => Math.random.mockRestore());

test.each([
  ['https://api.test', 'wss://api.test/live'],
  ['http://localhost:8080/api/', 'ws://localhost:8080/api/live'],
])('the base URL %s connects to %s', (baseURL, expectedUrl) => {
  expect(openConnection(baseURL).createWebSocket).toHaveBeenCalledWith(
    expectedUrl,
  );
});

test('the first message carries the token', () => {
  const socket = openConnection().getSocket();

  socket.onopen();

  expect(socket.send).toHaveBeenCalledWith(
    '{"type":"authenticate","token":"token-1"}',
  );
});

test('the reconnect delay doubles up to 30 seconds', () => {
  const { measureReconnectDelay } = openConnection();

  expect(times(7, measureReconnectDelay)).toEqual([
    1000, 2000, 4000, 8000, 16000, 30000, 30000,
  ]);
});

test('a successful connection resets the delay', () => {
  const { getSocket, measureReconnectDelay } = openConnection();
  times(3, measureReconnectDelay);

  getSocket().receiveMessage({ type: 'ready' });

  expect(measureReconnectDelay()).toBe(1000);
});

test('heartbeats keep the connection', () => {
  const { getSocket, onDisconnect } = openConnection();

  times(3, () => {
    getSocket().receiveMessage({ type: 'heartbeat' });
    jest.advanceTimersByTime(25000);
  });

  expect(onDisconnect).not.toHaveBeenCalled();
});

test('a connection without heartbeats counts as lost', () => {
  const { getSocket, onDisconnect } = openConnection();
  getSocket().receiveMessage({ type: 'ready' });

  jest.advanceTimersByTime(35000);

  expect(onDisconnect).toHaveBeenCalledWith({ isUnauthenticated: false });
});

test('closing cancels a pending reconnect', () => {
  const { closeConnection, getSocket } = openConnection();
  getSocket().onclose({ code: 1006 });

  closeConnection();

  expect(jest.getTimerCount()).toBe(0);
});
