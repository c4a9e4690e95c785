import {createBackoff} from '../../../lib/createBackoff.js';

const STALL_TIMEOUT_MS = 30_000;
const MAX_STALL_DOUBLINGS = 5;
const RETRY_DELAYS = {firstDelayMs: 1000, maxDelayMs: 15_000};
// The server ends a share together with the session that created it.
const SHARE_ENDED_CODES = ['shareEnded', 'sessionEnded'];

/** Sends `outbox` through `socket` in order, one event at a time, until each is acknowledged. */
export function createPublisher({outbox, socket, services: {clock, logger}, onConnectivityChange}) {
  const backoff = createBackoff(RETRY_DELAYS);
  let flushing = null;
  let isFlushRequested = false;
  let sentAtMs = null;
  let stallCount = 0;
  let retryTimer;
  let isClosed = false;

  async function sendEvent({eventName, payload, lastSequence}) {
    const {shareId} = payload;
    let acknowledgement = {};
    sentAtMs = clock.getUptimeMs();
    try {
      acknowledgement = await socket.sendEvent(eventName, payload);
    } catch (error) {
      if (SHARE_ENDED_CODES.includes(error.code)) return outbox.removeShare(shareId);
      // Repeating an event that the server cannot accept would block all later ones.
      if (error.code !== 'invalidRequest') throw error;
      logger.logError('sharing:dropEvent', error);
    } finally {
      if (sentAtMs !== null) stallCount = 0;
      sentAtMs = null;
    }
    if (isClosed) return;
    if (eventName === 'stop') return outbox.removeShare(shareId);
    return outbox.acknowledgePositions(shareId, acknowledgement.lastSequence ?? lastSequence);
  }

  async function drainOutbox() {
    try {
      while (isFlushRequested && !isClosed) {
        isFlushRequested = false;
        const event = await outbox.readNextEvent();
        if (!event) continue;
        await sendEvent(event);
        backoff.resetDelay();
        isFlushRequested = true;
        onConnectivityChange(true);
      }
      if (outbox.store.getState().shares.length === 0) socket.disconnectSocket();
    } catch (error) {
      logger.logError('sharing:send', error);
      // After a lost signal the socket can report itself connected for another 45 s.
      socket.disconnectSocket();
      onConnectivityChange(false);
      if (!isClosed) retryTimer = setTimeout(flushOutbox, backoff.takeDelayMs());
    }
    flushing = null;
  }

  /** Resolves when the outbox is empty or the attempt has failed. Never rejects. */
  async function flushOutbox() {
    if (isClosed) return;
    clearTimeout(retryTimer);
    isFlushRequested = true;
    await (flushing ??= drainOutbox());
  }

  return {
    flushOutbox,
    /** Ends an unanswered attempt without a timer. The timeout doubles so that a slow link can succeed. */
    abortStalledAttempt() {
      const timeoutMs = STALL_TIMEOUT_MS * 2 ** Math.min(stallCount, MAX_STALL_DOUBLINGS);
      if (sentAtMs === null || clock.getUptimeMs() - sentAtMs < timeoutMs) return;
      sentAtMs = null;
      stallCount++;
      socket.disconnectSocket();
    },
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.close();
    },
  };
}
