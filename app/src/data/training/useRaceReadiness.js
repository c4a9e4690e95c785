import {useMemo} from 'react';
import {useRuntime} from '../contexts.js';
import {assessRaceReadiness} from './raceReadiness.js';
import {usePlanState} from './useTraining.js';

/** See `assessPlanReadiness`. Returns null without `race`. */
export function useRaceReadiness(race) {
  const runtime = useRuntime();
  const state = usePlanState();
  return useMemo(() => race && assessRaceReadiness(runtime, state, race), [runtime, state, race]);
}
