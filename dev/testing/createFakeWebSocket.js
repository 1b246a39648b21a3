/** A WebSocket that stays silent until a test calls `receiveMessage` or one of its handlers. */
export function createFakeWebSocket() {
  const socket = {
    send: jest.fn(),
    close: jest.fn(),
    receiveMessage: message =>
      socket.onmessage({ data: JSON.stringify(message) }),
  };
  return socket;
}
