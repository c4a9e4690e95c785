import {SHARE_LIMITS, isSameValue} from '@ridgepace/shared';
import {createStore} from 'zustand/vanilla';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';
import {listSharedPeriods} from './sharedPayloads.js';

const STATE_KEY = 'state';
const getPositionKey = (share, sequence) => `position/${share.id}/${sequence}`;

function listQueuedKeys(share, lastSequence) {
  return Array.from({length: lastSequence - share.sentSequence}, (_, index) =>
    getPositionKey(share, share.sentSequence + 1 + index),
  );
}

const describeEndedShare = (share, isExpired) => ({
  raceId: share.raceId,
  isExpired,
  periods: listSharedPeriods(share, isExpired ? Infinity : (share.lastTimeMs ?? 0)),
});

export const findActiveShare = ({shares}) => shares.find(share => !share.stopReason) ?? null;

/**
 * Everything that the server has yet to acknowledge. `store.shares` is oldest first: shares whose
 * `stop` is queued, then the active one. Positions after a share's `sentSequence`, up to its
 * `lastSequence`, have one key each. `store.endedShare` is a link that ended without the runner's doing.
 */
export function createShareOutbox(storage, logger) {
  const store = createStore(() => ({shares: [], endedShare: null}));
  const enqueueTask = createSerialQueue();
  let unsavedValues = {};

  /** With a full disk, sharing continues from memory and the next commit repeats the write. */
  async function commitState(changes, values) {
    const state = {...store.getState(), ...changes};
    Object.assign(unsavedValues, values);
    try {
      await storage.writeValues({...unsavedValues, [STATE_KEY]: state});
      unsavedValues = {};
    } catch (error) {
      if (error.code !== 'storageWriteFailed') throw error;
      logger.logError('sharing:writeOutbox', error);
    }
    store.setState(state);
  }

  const replaceShare = (share, changes) =>
    store.getState().shares.map(other => (other === share ? {...share, ...changes} : other));
  const getShare = shareId => store.getState().shares.find(share => share.id === shareId);

  async function removePositions(share, lastSequence) {
    const keys = listQueuedKeys(share, lastSequence);
    for (const key of keys) delete unsavedValues[key];
    // A key that is left behind is never read again.
    await storage.discardValues(keys);
  }

  return {
    store,
    restoreState: async () => store.setState((await storage.readValue(STATE_KEY)) ?? {}),

    /** Adds `share`, and queues the stop of the link that it replaces. */
    addShare: share =>
      enqueueTask(() =>
        commitState({
          shares: [
            ...replaceShare(findActiveShare(store.getState()), {stopReason: 'renewed'}),
            {...share, sentSequence: 0, lastSequence: 0, raceSequence: 0, lastTimeMs: null},
          ],
          endedShare: null,
        }),
      ),

    /** Queues what `buildEntry(activeShare)` returns, `{position, timing, race, isUntilFinish}` or null. */
    addPosition: buildEntry =>
      enqueueTask(async () => {
        const share = findActiveShare(store.getState());
        const entry = share && buildEntry(share);
        if (!entry) return false;
        const {position, timing, race, isUntilFinish} = entry;
        const isRaceChanged = !isSameValue(race, share.race);
        const shares = replaceShare(share, {
          lastSequence: position.sequence,
          lastTimeMs: position.timeMs,
          timing,
          isUntilFinish,
          ...(isRaceChanged && {race, raceSequence: position.sequence}),
        });
        await commitState({shares}, {[getPositionKey(share, position.sequence)]: position});
        return true;
      }),

    queueStop: stopReason =>
      enqueueTask(async () => {
        const share = findActiveShare(store.getState());
        if (share) {
          const endedShare = stopReason === 'expired' ? describeEndedShare(share, true) : null;
          await commitState({shares: replaceShare(share, {stopReason}), endedShare});
        } else if (stopReason !== 'expired' && store.getState().endedShare) {
          await commitState({endedShare: null});
        }
      }),

    /** Resolves to the oldest unacknowledged `{eventName, payload, lastSequence?}`, or to null. */
    readNextEvent: () =>
      enqueueTask(async () => {
        const [share] = store.getState().shares;
        if (!share) return null;
        const {id: shareId, sentSequence, stopReason, timing, isUntilFinish} = share;
        if (sentSequence === share.lastSequence) {
          return stopReason ? {eventName: 'stop', payload: {shareId, reason: stopReason}} : null;
        }
        const lastSequence = Math.min(share.lastSequence, sentSequence + SHARE_LIMITS.maxBatchSize);
        const keys = listQueuedKeys(share, lastSequence);
        const storedValues = await storage.readValues(keys);
        const positions = keys
          .map((key, index) => unsavedValues[key] ?? storedValues[index])
          .filter(Boolean);
        const race = share.raceSequence > sentSequence ? share.race : undefined;
        const payload = {shareId, positions, timing, race, isUntilFinish};
        return {eventName: 'position', payload, lastSequence};
      }),

    /** `sentSequence` exceeds the share's last one if unsaved positions were sent before a restart. */
    acknowledgePositions: (shareId, sentSequence) =>
      enqueueTask(async () => {
        const share = getShare(shareId);
        await removePositions(share, sentSequence);
        const lastSequence = Math.max(share.lastSequence, sentSequence);
        await commitState({shares: replaceShare(share, {sentSequence, lastSequence})});
      }),

    /** Forgets a share that the server no longer has. */
    removeShare: shareId =>
      enqueueTask(async () => {
        const share = getShare(shareId);
        await removePositions(share, share.lastSequence);
        await commitState({
          shares: store.getState().shares.filter(other => other !== share),
          ...(!share.stopReason && {endedShare: describeEndedShare(share, false)}),
        });
      }),

    waitUntilIdle: () => enqueueTask(() => {}),
  };
}
