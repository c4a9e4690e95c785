import {addResultActivities} from '@ridgepace/shared';
import {listActivities} from '../activities/listActivities.js';
import {listRaceResults} from '../prediction/raceResults.js';
import {memoizeByRecords} from '../recordChanges.js';

/** See `addResultActivities`. The array is referentially stable. */
export const listTrainingActivities = memoizeByRecords(
  ['activity', 'activityFlag', 'race', 'raceResult', 'prediction'],
  database => addResultActivities(listActivities(database), listRaceResults(database)),
);
