import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {MINUTE_MS, listForecastCells, readCellForecast} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';
import {subscribeToForeground} from '../subscribeToForeground.js';
import {getForecastCache} from './forecastCache.js';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

/**
 * The forecast for each of the memoised `points` (`{lat, lon, elevationM, timeMs, distanceM?}`), or
 * null where there is none. `status` is 'ready' when any point has one, else 'loading' or
 * 'unavailable'. `fetchedAtMs` is that of the oldest forecast returned.
 */
export function useCourseWeather(race, points) {
  const runtime = useRuntime();
  const {clock} = runtime.services;
  const cache = getForecastCache(runtime.database, race?.id);
  const cellsByKey = useStore(cache.store, state => state.cellsByKey);
  const [settledCache, setSettledCache] = useState(null);
  const requestKey = useMemo(() => {
    const cells = listForecastCells(points);
    return cells.length > 0 ? JSON.stringify(cells) : null;
  }, [points]);
  const refreshCache = useEffectEvent(() => cache.refreshCache(runtime, race, points));

  useEffect(() => {
    if (!requestKey) return;
    let dueAtMs = -Infinity;
    async function refreshIfDue() {
      if (clock.getNowMs() < dueAtMs) return;
      dueAtMs = clock.getNowMs() + REFRESH_INTERVAL_MS;
      // After a failure the cached forecast stays in use and the next check retries.
      await refreshCache().catch(() => (dueAtMs = -Infinity));
      setSettledCache(cache);
    }
    refreshIfDue();
    const timer = setInterval(refreshIfDue, RETRY_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(refreshIfDue);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [cache, clock, requestKey]);

  const cached = useMemo(() => {
    const results = points.map(point => readCellForecast(cellsByKey, point));
    const fetchTimesMs = results.filter(Boolean).map(result => result.cell.fetchedAtMs);
    return {
      forecasts: results.map(result => result?.forecast ?? null),
      fetchedAtMs: fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : null,
    };
  }, [cellsByKey, points]);

  const emptyStatus = requestKey && settledCache !== cache ? 'loading' : 'unavailable';
  const status = cached.fetchedAtMs === null ? emptyStatus : 'ready';
  return useMemo(() => ({status, ...cached}), [status, cached]);
}
