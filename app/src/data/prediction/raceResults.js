import {memoizeByRecords} from '../recordChanges.js';

/** Each result with its `race` and its saved `prediction` or null. The array is referentially stable. */
export const listRaceResults = memoizeByRecords(['raceResult', 'race', 'prediction'], database =>
  database
    .listRecords('raceResult')
    .map(result => ({
      ...result,
      race: database.getRecord('race', result.id),
      prediction: database.getRecord('prediction', result.id),
    }))
    .filter(result => result.race),
);
