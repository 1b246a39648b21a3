const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30000;
const CONNECT_TIMEOUT_MS = 15000;
/** The server sends a heartbeat every 25 seconds. */
const IDLE_TIMEOUT_MS = 35000;
const CLOSE_CODE_UNAUTHENTICATED = 4401;

/** Exponential backoff. The jitter spreads the reconnects that follow a server restart. */
function getReconnectDelay(failureCount) {
  const maxDelay = Math.min(
    FIRST_RECONNECT_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RECONNECT_DELAY_MS,
  );
  return (maxDelay * (1 + Math.random())) / 2;
}

/**
 * Keeps a WebSocket to `/live` open until the returned function is called.
 * `onConnect({isReconnect})` and `onDisconnect({isUnauthenticated})` report its state, and
 * `onStoreChange(storeId)` each change.
 */
export function openLiveConnection({
  baseURL,
  token,
  createWebSocket,
  onConnect,
  onDisconnect,
  onStoreChange,
}) {
  const url = baseURL.replace(/^http/, 'ws').replace(/\/?$/, '/live');
  let socket;
  let timer;
  let failureCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openSocket() {
    socket = createWebSocket(url);
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = handleFailure;
    restartTimer(handleFailure, CONNECT_TIMEOUT_MS);
  }

  function closeSocket() {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleMessage({ type, storeId }) {
    restartTimer(handleFailure, IDLE_TIMEOUT_MS);
    if (type === 'ready') {
      onConnect({ isReconnect: failureCount > 0 });
      failureCount = 0;
    } else if (type === 'storeChanged') {
      onStoreChange(storeId);
    }
  }

  function handleFailure(closeEvent) {
    closeSocket();
    failureCount += 1;
    restartTimer(openSocket, getReconnectDelay(failureCount));
    onDisconnect({
      isUnauthenticated: closeEvent?.code === CLOSE_CODE_UNAUTHENTICATED,
    });
  }

  openSocket();
  return closeSocket;
}
