import {roundToDecimals} from '@ridgepace/shared';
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
 * Creates or replaces the result of `race`, and keeps the forecast that applied.
 * `fields` has `finishS`, or `dnfKm` with the optional `dnfElapsedS` and `dnfReason`. An omitted
 * outcome, `activityId` or `reportedGelCount` keeps its saved value.
 */
export async function saveRaceResult(runtime, race, fields) {
  // The result then calibrates from the moment it is saved.
  await loadRaceActivities(runtime.database, [race]);
  await runtime.database.saveRecord('raceResult', {
    ...(('finishS' in fields || 'dnfKm' in fields) && EMPTY_OUTCOME),
    ...fields,
    id: race.id,
    temperatures: await loadTemperatures(runtime, race.id),
  });
}
