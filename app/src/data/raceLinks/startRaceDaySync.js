import {hasRaceLinks} from './raceLinkState.js';

const SYNC_INTERVAL_MS = 30_000;
const CHECK_INTERVAL_MS = 10_000;

/**
 * Passages travel between the phone and a race's links through sync, which therefore runs more often
 * while that race is live. Fixes drive it too, because Android can suspend timers. Returns the stop function.
 */
export function startRaceDaySync({database, recorder, services: {clock}, sync}) {
  let lastSyncMs = -Infinity;
  let isSyncing = false;
  let timer = null;

  async function syncIfDue() {
    const recording = recorder.getRecording();
    clearTimeout(timer);
    if (recording?.kind !== 'race') return;
    timer = setTimeout(syncIfDue, CHECK_INTERVAL_MS);
    const isDue = !isSyncing && clock.getUptimeMs() - lastSyncMs >= SYNC_INTERVAL_MS;
    if (!isDue || !hasRaceLinks(database, recording.details.raceId)) return;
    isSyncing = true;
    await sync.syncNow();
    [isSyncing, lastSyncMs] = [false, clock.getUptimeMs()];
  }

  const unsubscribe = recorder.store.subscribe(syncIfDue);
  syncIfDue();
  return function stopSyncing() {
    unsubscribe();
    clearTimeout(timer);
  };
}
