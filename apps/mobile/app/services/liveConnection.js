const SESSION_ENDED_CLOSE_CODE = 4401;
const HEARTBEAT_INTERVAL_MS = 20_000;
const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** Keeps the /live WebSocket open, reconnecting with backoff. */
export function openLiveConnection({ apiUrl, token, onMessage, onDisconnect, onUnauthenticated }) {
  let socket;
  let reconnectTimer;
  let heartbeatTimer;
  let isAwaitingReply = false;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  function closeSocket() {
    clearTimeout(reconnectTimer);
    reconnectTimer = null;
    clearInterval(heartbeatTimer);
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    onDisconnect();
    // Jitter spreads the reconnections after a server restart.
    reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (1 + Math.random()));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  // A mobile network can drop a connection without closing it.
  function sendHeartbeat() {
    if (isAwaitingReply) return scheduleReconnect();
    isAwaitingReply = true;
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  function openSocket() {
    reconnectTimer = null;
    isAwaitingReply = true;
    heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      isAwaitingReply = false;
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      onMessage(JSON.parse(data));
    };
    socket.onclose = ({ code }) =>
      code === SESSION_ENDED_CLOSE_CODE ? onUnauthenticated() : scheduleReconnect();
  }

  function skipReconnectDelay() {
    if (reconnectTimer === null) return;
    clearTimeout(reconnectTimer);
    openSocket();
  }

  openSocket();
  return { closeConnection: closeSocket, skipReconnectDelay };
}
