import {MINUTE_MS} from '@ridgepace/shared';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts.js';
import {listPassageRecords} from '../../passages/passageRecords.js';
import {useNowMs} from '../../useClock.js';
import {useDatabaseValue} from '../../useDatabaseValue.js';
import {useRaceNowMs, useRecorderState} from '../recorder/useRecording.js';
import {getLiveOutlook} from './getLiveOutlook.js';
import {getResultOffer} from './resultOffer.js';
import {useLiveRaceId} from './useLiveRaceId.js';

// Indoors there may be no fixes, so margins follow the clock.
const CLOCK_INTERVAL_MS = 5000;
const MAX_PROGRESS_AGE_MS = 5 * MINUTE_MS;

export const useLiveRaceActions = () => useRuntime().liveRace;

/**
 * `recording` is null unless a race is live; `plan` and `outlook` are null if that race was deleted.
 * `isStale` holds while the figures rest on an old position.
 */
export function useLiveRace() {
  const state = useRecorderState();
  const recording = state.recording?.kind === 'race' ? state.recording : null;
  const plan = useStore(useRuntime().liveRace.store, liveRaceState => liveRaceState.plan);
  const records = useDatabaseValue(database => listPassageRecords(database, plan?.race.id));
  const nowMs = Math.max(useRaceNowMs(CLOCK_INTERVAL_MS), recording?.lastFix?.timeMs ?? 0);
  const outlook = useMemo(
    () => (plan && recording ? getLiveOutlook({recording, plan, records, nowMs}) : null),
    [recording, plan, records, nowMs],
  );
  const isStale =
    Boolean(outlook?.next) &&
    !recording.isGpsOff &&
    nowMs - (recording.details.progress.timeMs ?? recording.startMs) > MAX_PROGRESS_AGE_MS;
  return {recording, plan, outlook, nowMs, isStale};
}

/** What the last live recording of `race` offers as its result. Null while the race is live again. */
export function useResultOffer(race) {
  const nowMs = useNowMs();
  const isLive = useLiveRaceId() === race.id;
  return useDatabaseValue(database => (isLive ? null : getResultOffer(database, race, nowMs)));
}
