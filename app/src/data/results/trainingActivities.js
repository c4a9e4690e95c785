import {addResultActivities} from '@ridgepace/shared';
import {listActivities} from '../activities/listActivities.js';
import {listRaceResults} from '../prediction/raceResults.js';
import {memoizeByRecords} from '../recordChanges.js';

export const TRAINING_INPUT_TYPES = [
  'activity',
  'activityFlag',
  'race',
  'raceResult',
  'prediction',
];

/** See `addResultActivities`. The array is referentially stable. */
export const listTrainingActivities = memoizeByRecords(TRAINING_INPUT_TYPES, database =>
  addResultActivities(listActivities(database), listRaceResults(database)),
);
