import {computeRaceTimes, listHeatForecastPoints} from '@ridgepace/shared';
import {useEffect, useMemo} from 'react';
import {useRuntime} from '../contexts.js';
import {useCourse} from '../races/useCourse.js';
import {useCourseWeather} from '../weather/useCourseWeather.js';
import {getForecastKey} from './modelInputs.js';
import {useModelInputs} from './useModelInputs.js';

/** Fetches the forecast of an imminent race, and caches its high for the estimate on every screen. */
export function useForecastHighUpdates(storedRace, finishEstimate) {
  const {database, services} = useRuntime();
  const {race, results, nowMs} = useModelInputs(storedRace);
  const {profile, isLoading} = useCourse(storedRace);
  const isDue = !isLoading && !results.some(result => result.id === race.id);
  const points = useMemo(
    () => (isDue ? listHeatForecastPoints({race, profile, finishEstimate, nowMs}) : []),
    [isDue, race, profile, finishEstimate, nowMs],
  );
  const {status, forecasts} = useCourseWeather(storedRace, points);
  const temperaturesC = forecasts.filter(Boolean).map(forecast => forecast.temperatureC);
  const forecastHighC = status === 'ready' ? Math.round(Math.max(...temperaturesC)) : null;
  const forecastKey = getForecastKey(race);
  const {id} = race;

  useEffect(() => {
    if (forecastHighC === null) return;
    database
      .runTransaction(transaction => {
        if (!database.getRecord('race', id)) return;
        transaction.saveRecord('raceCache', {id, forecastKey, forecastHighC});
      })
      .catch(services.logger.createErrorHandler('prediction:saveForecastHigh'));
  }, [database, services, id, forecastKey, forecastHighC]);
}

/**
 * `race` is `storedRace` with its forecast high and course altitude. `estimateTime(conditions)` is the
 * finish estimate with those fields changed, or null.
 */
export function useConditions(storedRace) {
  const {database} = useRuntime();
  const inputs = useModelInputs(storedRace);
  return {
    race: inputs.race,
    estimateTime: conditions =>
      computeRaceTimes({...inputs, race: {...inputs.race, ...conditions}}).finishEstimate,
    saveConditions: conditions => database.saveRecord('race', {id: storedRace.id, ...conditions}),
  };
}
