import {io} from 'socket.io-client';

const RETRY_DELAY_MS = 3000;
const BUSY_RETRY_DELAY_MS = 20_000;
const BUSY_CODES = ['tooManyFollowers', 'serverBusy'];

/**
 * Follows the link that `shareToken` opens, and reconnects until it ends. `onEnded(reason)` gets null
 * when the server refuses the token, and `onOffline({isBusy})` tells whether it is at a socket limit.
 * A race link resumes from `getCursor()` and calls `onRace`. Returns a function that stops following.
 */
export function followShare({serverUrl, shareToken, getCursor, ...listeners}) {
  const {onSnapshot, onPosition, onRace, onHeartbeat, onEnded, onOffline} = listeners;
  let afterSequence;
  let retryTimer;
  const socket = io(serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: provideAuth => provideAuth({shareToken, afterSequence, cursor: getCursor?.()}),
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
    const isBusy = BUSY_CODES.includes(error.data?.code);
    onOffline({isBusy});
    // Socket.IO does not retry a handshake that the server refused, as it does in a database outage.
    if (!socket.active) {
      const delayMs = isBusy ? BUSY_RETRY_DELAY_MS : RETRY_DELAY_MS;
      retryTimer = setTimeout(() => socket.connect(), delayMs * (0.5 + Math.random()));
    }
  }

  socket.io.on('ping', () => onHeartbeat?.());
  socket
    .on('race', onRace)
    .on('snapshot', forwardTo(onSnapshot))
    .on('position', forwardTo(onPosition))
    .on('ended', ({reason}) => handleEnd(reason))
    .on('connect_error', handleFailure)
    .on('disconnect', handleFailure);
  return stopFollowing;
}
