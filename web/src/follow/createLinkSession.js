import {followShare} from './followShare.js';
import {createEntryQueue} from './raceLink/createEntryQueue.js';
import {createOfflineCopy, eraseExpiredCopies} from './raceLink/createOfflineCopy.js';
import {applyPositions, applyProgress, applyRaceUpdate, applySnapshot} from './shareState.js';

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
  let entryStatus = 'sent';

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
      entryStatus = response.rejectedCount > 0 ? 'rejected' : 'sent';
      if (state) setState(applyProgress(state, response));
    },
    onFailure(error) {
      entryStatus = 'failed';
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

  return {
    stopFollowing,
    getView: () => ({
      state,
      messageName,
      nowMs: state && getNowMs(),
      entries: copy.readEntries(),
      entryStatus:
        entryStatus === 'failed' && !copy.areEntriesPersisted() ? 'unpersisted' : entryStatus,
    }),

    /** Takes `{stationId, fieldName, timeMs}`. */
    addEntry(entry) {
      if (entryStatus === 'rejected') entryStatus = 'sent';
      queue.addEntry({...entry, enteredAtMs: getNowMs()});
      onChange();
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
