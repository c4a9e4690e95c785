import {DAY_MS, getRaceStartMs, roundToDecimals} from '@ridgepace/shared';
import {savePreRacePrediction} from '../prediction/savePreRacePrediction.js';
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

/** A trial of live tracking, or a deleted result, leaves a prediction from another day's training. */
async function deleteStalePrediction(database, race, activityId) {
  const prediction = database.getRecord('prediction', race.id);
  const isStale =
    prediction &&
    !database.getRecord('raceResult', race.id) &&
    database.getRecord('activity', activityId)?.source !== 'live' &&
    Math.abs(Date.parse(prediction.createdAt) - getRaceStartMs(race)) > DAY_MS;
  if (isStale) await database.deleteRecord('prediction', race.id);
}

/**
 * Creates or replaces the result of `race`, and keeps the forecast and the prediction that applied.
 * `fields` has `finishS`, or `dnfKm` with the optional `dnfElapsedS` and `dnfReason`. An omitted
 * outcome, `activityId` or `reportedGelCount` keeps its saved value.
 */
export async function saveRaceResult(runtime, race, fields) {
  await deleteStalePrediction(runtime.database, race, fields.activityId);
  await runtime.database.saveRecord('raceResult', {
    ...(('finishS' in fields || 'dnfKm' in fields) && EMPTY_OUTCOME),
    ...fields,
    id: race.id,
    temperatures: await loadTemperatures(runtime, race.id),
  });
  // This keeps a prediction from the live start only if the result already exists.
  await savePreRacePrediction(runtime, race);
}
