// The server's event socket. Its messages carry no content: each one only names what to pull, so a
// missed message delays an update and loses nothing.

const EVENTS_PATH = "/api/v1/events";
const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 60_000;
export const HANDSHAKE_TIMEOUT_MS = 20_000;
// The token is invalid, or the account is disabled.
const REFUSAL_CLOSE_CODES = [4401, 4403];

// The jitter spreads the reconnections of a whole fleet after a server restart.
function calculateReconnectDelay(failureCount) {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket open for `token`, and calls `listener` with the names of the changed collections,
 * or with undefined when any may have changed. Returns the function that closes it.
 */
export function openEventSocket({ serverUrl, network, appState, token, listener }) {
  let socket = null;
  let timer = null;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnect() {
    disconnect();
    timer = setTimeout(connect, calculateReconnectDelay(failureCount));
    failureCount += 1;
  }

  function connect() {
    disconnect();
    timer = setTimeout(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
    socket = new WebSocket(serverUrl.replace(/^http/, "ws") + EVENTS_PATH);
    // In a message and not in the URL, which proxies log.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      clearTimeout(timer);
      failureCount = 0;
      listener(JSON.parse(data).collections);
    };
    socket.onclose = ({ code }) => {
      if (REFUSAL_CLOSE_CODES.includes(code)) {
        disconnect();
        // The sync receives the same refusal from the API, and acts on it.
        listener();
      } else {
        scheduleReconnect();
      }
    };
  }

  const subscriptions = [
    network.subscribe((isOnline) => (isOnline ? connect() : disconnect())),
    // The system can drop the socket of a suspended app without a close event.
    appState.onForeground(connect),
  ];
  connect();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    disconnect();
  };
}
