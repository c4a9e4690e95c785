import {computeRaceOutlook} from '@ridgepace/shared';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts.js';
import {useRecorderState} from '../recorder/useRecording.js';

export const useLiveRaceActions = () => useRuntime().liveRace;

/** `recording` is null unless a race is live; `plan` and `outlook` are null if that race was deleted. */
export function useLiveRace() {
  const state = useRecorderState();
  const recording = state.recording?.kind === 'race' ? state.recording : null;
  const plan = useStore(useRuntime().liveRace.store, liveRaceState => liveRaceState.plan);
  const startMs = recording?.startMs;
  const progress = recording?.details.progress;
  const outlook = useMemo(
    () => (plan && progress ? computeRaceOutlook({plan, startMs, progress}) : null),
    [plan, startMs, progress],
  );
  return {recording, plan, outlook};
}
