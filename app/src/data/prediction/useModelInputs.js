import {HOUR_MS, getRaceStartMs} from '@ridgepace/shared';
import {useEffect, useMemo} from 'react';
import {useActivities} from '../activities/useActivities.js';
import {useRuntime} from '../contexts.js';
import {useNowMs} from '../useClock.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {loadRaceActivities} from './loadRaceActivities.js';
import {getRacesAndResults} from './modelInputs.js';

/** The memoised argument of `computeRaceTimes` for `race`, which may be null, with all `races`. */
export function useModelInputs(race) {
  const {database, services} = useRuntime();
  const activities = useActivities();
  const {racesById, results} = useDatabaseValue(getRacesAndResults);
  const tickMs = useNowMs(HOUR_MS);

  // Launch loads the training before an upcoming race, and that before a result is cached.
  const awaitsResult =
    race && getRaceStartMs(race) < tickMs && !results.some(result => result.id === race.id);
  const dateToLoad = awaitsResult ? race.date : null;
  useEffect(() => {
    if (!dateToLoad) return;
    loadRaceActivities(database, [{date: dateToLoad}]).catch(
      services.logger.createErrorHandler('prediction:loadActivities'),
    );
  }, [database, services, dateToLoad]);

  return useMemo(
    () => ({
      race: racesById.get(race?.id) ?? race,
      races: [...racesById.values()],
      activities,
      results,
      // The tick expires old activities; reading the clock admits one that started since the last tick.
      nowMs: Math.max(tickMs, services.clock.getNowMs()),
    }),
    [race, racesById, activities, results, tickMs, services],
  );
}
