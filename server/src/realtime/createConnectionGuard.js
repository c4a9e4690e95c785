const HANDSHAKE_TIMEOUT_MS = 10_000;
// ws itself waits 30 s for the peer to answer a close frame.
const CLOSE_TIMEOUT_MS = 2000;
const INPUT_WINDOW_MS = 10_000;
// Enough for a handshake and heartbeats.
const DEFAULT_MAX_INPUT_BYTES = 4096;
const MAX_UNSENT_LENGTH = 256 * 1024;
// For all connections together: output that the kernel has not accepted, such as unread snapshots.
const MAX_BACKLOG_BYTES = 256 * 1024 * 1024;

/** Bounds the number of WebSocket connections, and the time, input and output buffer of each. */
export function createConnectionGuard({config, logger}, httpServer, engine) {
  const statesByTcpSocket = new Map();
  const statesByConnection = new WeakMap();
  // Those without an accepted handshake and those that are closing, oldest first.
  const evictableStates = new Set();
  // Oldest first.
  const backlogsByState = new Map();
  let totalBacklogBytes = 0;

  function setBacklog(state, byteCount) {
    totalBacklogBytes += byteCount - (backlogsByState.get(state) ?? 0);
    if (byteCount > 0) backlogsByState.set(state, byteCount);
    else backlogsByState.delete(state);
  }

  function countBacklog(state) {
    const {writableNeedDrain, writableLength} = state.tcpSocket;
    setBacklog(state, writableNeedDrain ? writableLength : 0);
    while (totalBacklogBytes > MAX_BACKLOG_BYTES) {
      const [oldestState] = backlogsByState.keys();
      abortConnection(oldestState, 'outputUnread');
    }
  }

  function removeState(state) {
    setBacklog(state, 0);
    clearTimeout(state.timer);
    statesByTcpSocket.delete(state.tcpSocket);
    evictableStates.delete(state);
  }

  function abortConnection(state, reason) {
    if (!state.tcpSocket.destroyed) logger.info({reason}, 'socket aborted');
    state.connection?.close(true);
    state.tcpSocket.destroy();
    removeState(state);
  }

  function scheduleAbort(state, reason, delayMs) {
    if (state.tcpSocket.destroyed) return;
    clearTimeout(state.timer);
    state.timer = setTimeout(abortConnection, delayMs, state, reason);
    evictableStates.add(state);
  }

  function countInput(state, byteCount) {
    const nowMs = performance.now();
    if (nowMs >= state.windowEndMs) {
      state.windowEndMs = nowMs + INPUT_WINDOW_MS;
      state.inputBytes = 0;
    }
    state.inputBytes += byteCount;
    if (state.inputBytes > state.maxInputBytes) abortConnection(state, 'inputTooLarge');
  }

  function trackTcpSocket(tcpSocket) {
    const state = {
      tcpSocket,
      connection: null,
      isAdmitted: false,
      timer: null,
      maxInputBytes: DEFAULT_MAX_INPUT_BYTES,
      inputBytes: 0,
      windowEndMs: 0,
    };
    statesByTcpSocket.set(tcpSocket, state);
    // Prepended, so that input beyond the limit is dropped before it is decoded.
    tcpSocket.prependListener('data', chunk => countInput(state, chunk.length));
    tcpSocket.on('drain', () => setBacklog(state, 0));
    tcpSocket.on('close', () => removeState(state));
    scheduleAbort(state, 'handshakeTimeout', HANDSHAKE_TIMEOUT_MS);
    // Refusing the newest instead would let silent connections lock everyone out.
    const [oldestState] = evictableStates;
    if (oldestState && statesByTcpSocket.size > config.maxSocketCount) {
      abortConnection(oldestState, 'tooManyConnections');
    }
  }

  function trackConnection(connection) {
    const state = statesByTcpSocket.get(connection.request.socket);
    // Socket.IO's performance guide: the upgrade request otherwise lives as long as the connection.
    connection.request = null;
    // Input that came with the upgrade request can have exceeded the limit already.
    if (!state) return connection.close(true);
    state.connection = connection;
    statesByConnection.set(connection, state);
    let messageCount = 0;
    let unsentLength = 0;
    // Until a handshake is accepted, Socket.IO starts another one for each CONNECT packet.
    connection.on('packet', ({type}) => {
      if (type === 'message' && ++messageCount > 1 && !state.isAdmitted) {
        abortConnection(state, 'repeatedHandshake');
      }
    });
    connection.on('packetCreate', ({data}) => {
      if (unsentLength > MAX_UNSENT_LENGTH) abortConnection(state, 'outputUnread');
      unsentLength += data?.length ?? 0;
    });
    connection.on('flush', () => (unsentLength = 0));
    // Engine.IO emits this once it has handed its packets to the TCP socket.
    connection.on('drain', () => countBacklog(state));
    connection.on('close', () => scheduleAbort(state, 'closeTimeout', CLOSE_TIMEOUT_MS));
  }

  // This also sees the upgrades that never become an Engine.IO connection.
  httpServer.prependListener('upgrade', (request, tcpSocket) => trackTcpSocket(tcpSocket));
  engine.on('connection', trackConnection);

  return {
    /** Lets the open `connection` stay, and send `maxInputBytes` per INPUT_WINDOW_MS. */
    admitConnection(connection, maxInputBytes = DEFAULT_MAX_INPUT_BYTES) {
      const state = statesByConnection.get(connection);
      clearTimeout(state.timer);
      evictableStates.delete(state);
      Object.assign(state, {isAdmitted: true, timer: null, maxInputBytes});
    },
  };
}
