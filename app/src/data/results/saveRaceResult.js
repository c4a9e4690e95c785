import {RESULT_LIMITS, roundToDecimals} from '@ridgepace/shared';
import {loadStartPlan, writeStartPlan} from '../passages/startPlans.js';
import {loadRaceActivities} from '../prediction/loadRaceActivities.js';
import {loadCachedRaceTemperatures} from '../weather/forecastCache.js';

const EMPTY_OUTCOME = {finishS: null, dnfKm: null, dnfElapsedS: null, dnfReason: null};

async function loadTemperatures(runtime, raceId) {
  const savedTemperatures = runtime.database.getRecord('raceResult', raceId)?.temperatures;
  if (savedTemperatures?.length > 0) return savedTemperatures;
  return (await loadCachedRaceTemperatures(runtime, raceId)).map(sample => ({
    timeMs: Math.round(sample.timeMs),
    temperatureC: roundToDecimals(sample.temperatureC, 1),
  }));
}

/**
 * Creates or replaces the result of `race`, and keeps the forecast and the plan that applied.
 * `fields` has `finishS`, or `dnfKm` with the optional `dnfElapsedS` and `dnfReason`. An omitted
 * outcome or other field keeps its saved value. With a `date`, the race first moves to it.
 */
export async function saveRaceResult(runtime, race, fields, date = race.date) {
  const {database} = runtime;
  if (date !== race.date) await database.saveRecord('race', {id: race.id, date});
  // The result then calibrates from the moment it is saved.
  await loadRaceActivities(database, [{date}]);
  const startPlan = await loadStartPlan(runtime, race.id);
  const temperatures = await loadTemperatures(runtime, race.id);
  await database.runTransaction(transaction => {
    transaction.saveRecord('raceResult', {
      ...(('finishS' in fields || 'dnfKm' in fields) && EMPTY_OUTCOME),
      ...fields,
      id: race.id,
      temperatures,
    });
    writeStartPlan(transaction, database, startPlan);
  });
}

/** Saves the `splits` of `readSplitsTable`, thinned if they are too many, and the optional `finishS`. */
export function saveOfficialSplits(runtime, race, {splits, finishS}) {
  const stride = Math.ceil(splits.length / RESULT_LIMITS.maxOfficialSplitCount);
  const officialSplits = splits.filter((_, index) => index % stride === 0);
  return saveRaceResult(runtime, race, {officialSplits, ...(finishS && {finishS})});
}
