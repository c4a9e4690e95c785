import {socketContract} from '@ridgepace/shared';
import {createAccessTokenError, verifyAccessToken} from '../services/accessTokens.js';
import {publishPositions, stopShare} from '../services/sharing.js';
import {handleSocketEvents} from './socketEvents.js';

// A phone uses one socket. The rest allows for other phones and for connections that are half-open.
const MAX_SOCKETS_PER_USER = 10;
// A whole share's backlog, sent at once, is below 3 MB.
const MAX_INPUT_BYTES = 8 * 1024 * 1024;
const EVENT_HANDLERS = {position: publishPositions, stop: stopShare};

/** The socket role of a signed-in phone, which publishes to its account's shares. */
export function createRunnerRole(context) {
  const socketsByUserId = new Map();

  /** Closes the oldest socket beyond the limit: a half-open one looks alive until its ping times out. */
  function registerSocket(userId, socket) {
    const sockets = socketsByUserId.get(userId) ?? new Set();
    socketsByUserId.set(userId, sockets.add(socket));
    socket.on('disconnect', () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsByUserId.delete(userId);
    });
    const [oldestSocket] = sockets;
    if (sockets.size > MAX_SOCKETS_PER_USER) oldestSocket.disconnect();
  }

  return {
    authSchema: socketContract.runner.auth,
    maxInputBytes: MAX_INPUT_BYTES,
    authenticateClient: ({accessToken}) => verifyAccessToken(context, accessToken),
    listQuotas: () => [],
    handleConnection(socket, {userId, expiresAtMs}) {
      registerSocket(userId, socket);
      const {emits} = socketContract.runner;
      handleSocketEvents(context, socket, emits, (eventName, payload, options) => {
        if (context.clock.getNowMs() >= expiresAtMs) throw createAccessTokenError();
        return EVENT_HANDLERS[eventName](context, userId, payload, options);
      });
    },
  };
}
