import {io} from 'socket.io-client';

const RETRY_DELAY_MS = 3000;

/**
 * Follows the share that `shareToken` opens, and reconnects until it ends. `onEnded(reason)` gets null
 * when the server refuses the token. Returns a function that stops following.
 */
export function followShare({serverUrl, shareToken, onSnapshot, onPosition, onEnded, onOffline}) {
  let afterSequence;
  let retryTimer;
  const socket = io(serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: provideAuth => provideAuth({shareToken, afterSequence}),
  });

  function stopFollowing() {
    clearTimeout(retryTimer);
    socket.off().disconnect();
  }

  function handleEnd(reason) {
    stopFollowing();
    onEnded(reason);
  }

  const forwardTo = listener => payload => {
    afterSequence = payload.positions.at(-1)?.sequence ?? afterSequence ?? 0;
    listener(payload);
  };

  function handleFailure(error) {
    if (error.data?.code === 'shareEnded') return handleEnd(null);
    onOffline();
    // Socket.IO does not retry a handshake that the server refused, as it does in a database outage.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), RETRY_DELAY_MS * (0.5 + Math.random()));
    }
  }

  socket
    .on('snapshot', forwardTo(onSnapshot))
    .on('position', forwardTo(onPosition))
    .on('ended', ({reason}) => handleEnd(reason))
    .on('connect_error', handleFailure)
    .on('disconnect', handleFailure);
  return stopFollowing;
}
