import {io} from 'socket.io-client';
import {CodedError, socketContract, wrapError} from '@ridgepace/shared';

const RESPONSE_TIMEOUT_MS = 20_000;

const convertToCodedError = error => wrapError(error.data?.code ?? 'network', error);

/**
 * The runner's connection, opened on demand. Socket.IO's own reconnection and send buffer stay unused:
 * the first needs timers, which Android can suspend, and the second is lost with the process.
 */
export function createRunnerSocket({apiUrl, session}) {
  let socket = null;
  let isClosed = false;

  function disconnectSocket() {
    socket?.disconnect();
    socket = null;
  }

  async function connectSocket() {
    disconnectSocket();
    const accessToken = await session.getAccessToken();
    if (isClosed) throw new CodedError('network', 'The runner socket is closed.');
    const newSocket = io(apiUrl, {
      auth: {accessToken},
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      timeout: RESPONSE_TIMEOUT_MS,
    });
    socket = newSocket;
    return new Promise((resolve, reject) => {
      const rejectConnection = error => reject(convertToCodedError(error));
      newSocket.once('connect', () => resolve(newSocket)).once('connect_error', rejectConnection);
      // A refused handshake emits `close` just before `connect_error`, which has the error code.
      newSocket.io.once('close', reason => Promise.resolve(reason).then(rejectConnection));
    });
  }

  async function emitEvent(eventName, payload) {
    const connectedSocket = socket?.connected ? socket : await connectSocket();
    const response = await connectedSocket
      .timeout(RESPONSE_TIMEOUT_MS)
      .emitWithAck(eventName, payload)
      .catch(error => Promise.reject(convertToCodedError(error)));
    if (response.error) throw new CodedError(response.error.code, response.error.message);
    return socketContract.runner.emits[eventName].acknowledgement.parse(response);
  }

  return {
    /** Resolves to the acknowledgement. An expired access token is refreshed once. */
    async sendEvent(eventName, payload) {
      try {
        return await emitEvent(eventName, payload);
      } catch (error) {
        if (error.code !== 'invalidAccessToken') throw error;
        disconnectSocket();
        await session.refreshAccessToken();
        return emitEvent(eventName, payload);
      }
    },
    /** Rejects the event in flight. The next one opens a new connection. */
    disconnectSocket,
    close() {
      isClosed = true;
      disconnectSocket();
    },
  };
}
