import {DAY_MS, getRaceStartMs, restoreSavedTraining} from '@ridgepace/shared';
import {listActivities} from '../activities/listActivities.js';
import {memoizeByRecords} from '../recordChanges.js';
import {getLoadedRaceDates} from './loadRaceActivities.js';
import {listRaceResults} from './raceResults.js';

const INPUT_TYPES = ['race', 'raceResult', 'prediction', 'raceCache'];

/** Identifies the time and place for which a cached forecast high holds. */
export const getForecastKey = race =>
  [getRaceStartMs(race), race.course?.id, race.startLat, race.startLon].join();

function getForecastHighC(race, cache, result) {
  if (!result) return cache?.forecastKey === getForecastKey(race) ? cache.forecastHighC : null;
  // A result keeps its forecast when the race's date is corrected.
  const isForRaceDay = Math.abs(result.temperatures[0]?.timeMs - getRaceStartMs(race)) < DAY_MS / 2;
  return isForRaceDay ? Math.max(...result.temperatures.map(sample => sample.temperatureC)) : null;
}

function addDerivedConditions(database, race) {
  const cache = database.getRecord('raceCache', race.id);
  const isCourseMeasured = race.course && cache?.courseId === race.course.id;
  return {
    ...race,
    courseAltitudeM: isCourseMeasured ? cache.courseAltitudeM : null,
    forecastHighC: getForecastHighC(race, cache, database.getRecord('raceResult', race.id)),
  };
}

/** The stand-in for the activities before the race of `result`, while those are not loaded. */
const getStoredTraining = (database, {id, prediction}) =>
  database.getRecord('raceCache', id)?.training ?? (prediction && restoreSavedTraining(prediction));

const selectRacesAndResults = memoizeByRecords(INPUT_TYPES, (database, loadedDateCount) => {
  const racesById = new Map(
    database.listRecords('race').map(race => [race.id, addDerivedConditions(database, race)]),
  );
  const isLoaded = ({date}) =>
    loadedDateCount === Infinity || getLoadedRaceDates(database).has(date);
  const results = listRaceResults(database).map(result => ({
    ...result,
    race: racesById.get(result.id),
    training: isLoaded(result.race) ? null : getStoredTraining(database, result),
  }));
  return {racesById, results};
});

/** `{racesById, results}` with the optional fields that `computeRaceTimes` reads. It is referentially stable. */
export function getRacesAndResults(database) {
  const isFullyLoaded = database.store.getState().fullyLoadedTypes.includes('activity');
  return selectRacesAndResults(
    database,
    isFullyLoaded ? Infinity : getLoadedRaceDates(database).size,
  );
}

/** The argument of `computeRaceTimes` for the stored `race`. */
export function getModelInputs(database, race, nowMs) {
  const {racesById, results} = getRacesAndResults(database);
  const activities = listActivities(database);
  return {race: racesById.get(race?.id) ?? race, activities, results, nowMs};
}
