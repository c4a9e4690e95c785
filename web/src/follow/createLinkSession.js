import {followShare} from './followShare.js';
import {createEntryQueue} from './raceLink/createEntryQueue.js';
import {createOfflineCopy, eraseExpiredCopies} from './raceLink/createOfflineCopy.js';
import {applyPositions, applyProgress, applyRaceUpdate, applySnapshot} from './shareState.js';

// With a weak signal a request stays unanswered long before it fails.
const MAX_SENDING_MS = 2000;

/**
 * All that the page knows about its link. It calls `onChange` whenever `getView()` may differ. Only a
 * race link has an offline copy: a follow link must show nothing once sharing has ended.
 */
export function createLinkSession({serverUrl, shareToken, storage, getBrowserNowMs, onChange}) {
  eraseExpiredCopies(storage, getBrowserNowMs());
  const copy = createOfflineCopy(storage, shareToken);
  const savedState = copy.readState();
  let state = savedState && {...savedState, connection: 'connecting'};
  // A section of the catalogue's `messages`, shown while there is no state.
  let messageName = 'connecting';
  let hasFailed = false;
  let isRejected = false;
  let lastEntryMs = 0;

  const getNowMs = () => getBrowserNowMs() + state.clockOffsetMs;
  const isExpired = () => state !== null && getNowMs() >= state.expiresAtMs;

  function setState(nextState) {
    state = nextState;
    if (state.plan) copy.writeState(state);
    onChange();
  }

  function showMessage(name) {
    [state, messageName] = [null, name];
    copy.eraseCopy();
    onChange();
  }

  function endLink(reason) {
    stopFollowing();
    // The server gives no reason to a page that was offline when the link ran out.
    showMessage(state?.plan ? 'raceLinkEnded' : (reason ?? (isExpired() ? 'expired' : 'ended')));
  }

  const queue = createEntryQueue({
    serverUrl,
    shareToken,
    copy,
    onSaved(response) {
      hasFailed = false;
      isRejected ||= response.rejectedCount > 0;
      if (state) setState(applyProgress(state, response));
    },
    onFailure(error) {
      hasFailed = true;
      if (error?.code === 'shareEnded' && state) endLink(null);
      else onChange();
    },
  });

  const stopFollowing = followShare({
    serverUrl,
    shareToken,
    getCursor: () => state?.cursor,
    onSnapshot: snapshot => setState(applySnapshot(state, snapshot, getBrowserNowMs())),
    onPosition: update => setState(applyPositions(state, update)),
    onRace(update) {
      setState(applyRaceUpdate(state, update, getBrowserNowMs()));
      queue.flushEntries();
    },
    onHeartbeat() {
      if (state?.connection === 'online') setState({...state, updatedAtMs: getNowMs()});
    },
    onOffline({isBusy}) {
      state &&= {...state, connection: 'offline'};
      messageName = isBusy ? 'busy' : 'unreachable';
      onChange();
    },
    onEnded: endLink,
  });

  /** 'sent', or a key of the catalogue's `entry.statuses`. */
  function getEntryStatus() {
    const [oldest] = copy.readEntries();
    if (state && oldest && (hasFailed || getNowMs() - oldest.enteredAtMs > MAX_SENDING_MS))
      return copy.areEntriesPersisted() ? 'queued' : 'unpersisted';
    return isRejected ? 'rejected' : 'sent';
  }

  return {
    stopFollowing,
    getView: () => ({
      state,
      messageName,
      nowMs: state && getNowMs(),
      entries: copy.readEntries(),
      entryStatus: getEntryStatus(),
    }),

    /** Takes `{stationId, fieldName, timeMs, undoneEntryMs?}`, and returns its `enteredAtMs`. */
    addEntry(entry) {
      isRejected = false;
      // The clock offset can decrease between an entry and its correction.
      lastEntryMs = Math.max(getNowMs(), lastEntryMs + 1);
      queue.addEntry({...entry, enteredAtMs: lastEntryMs});
      onChange();
      return lastEntryMs;
    },

    /** The page then leads with the stop after `stationId`, in this browser only. */
    skipStation: stationId => setState({...state, skippedStationId: stationId}),

    handleTick() {
      queue.flushEntries();
      if (!isExpired() || state.connection === 'online') onChange();
      // The race may have been moved meanwhile, so a race link keeps trying.
      else if (state.plan) showMessage('unreachable');
      else endLink('expired');
    },
  };
}
