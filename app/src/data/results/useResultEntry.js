import {useCallback, useMemo} from 'react';
import {findRaceActivities, listOfferedRecordings} from '@ridgepace/shared';
import {useActivities} from '../activities/useActivities.js';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {copyRace} from './copyRace.js';
import {loadRaceHistory} from './loadRaceSplits.js';
import {savePastResult} from './savePastResult.js';
import {saveOfficialSplits, saveRaceResult} from './saveRaceResult.js';

/** `{candidates, suggestion}` of `findRaceActivities`, complete once `isLoading` is false. */
export function useRaceActivities(race) {
  const runtime = useRuntime();
  const activities = useActivities();
  const {date} = race;
  const {isLoading} = useAsyncValue(
    useCallback(() => loadRaceHistory(runtime, {date}), [runtime, date]),
  );
  return {...useMemo(() => findRaceActivities(race, activities), [race, activities]), isLoading};
}

/** See `listOfferedRecordings`. */
export function useOfferedRecordings(race, result) {
  const activities = useActivities();
  return useMemo(() => listOfferedRecordings(race, result, activities), [race, result, activities]);
}

export function useResultActions(race) {
  const runtime = useRuntime();
  return {
    saveResult: (fields, date) => saveRaceResult(runtime, race, fields, date),
    saveOfficialSplits: fields => saveOfficialSplits(runtime, race, fields),
    copyRace: fields => copyRace(runtime.database, race, fields),
    deleteResult: () => runtime.database.deleteRecord('raceResult', race.id),
  };
}

/** Returns `savePastResult` for the signed-in runner. */
export function useSavePastResult() {
  const runtime = useRuntime();
  return fields => savePastResult(runtime, fields);
}
