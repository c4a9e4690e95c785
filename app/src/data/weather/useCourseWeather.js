import {
  MINUTE_MS,
  isForecastRequestCovered,
  listForecastCells,
  readCellForecast,
} from '@ridgepace/shared';
import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '../contexts.js';
import {subscribeToForeground} from '../../lib/subscribeToForeground.js';
import {getForecastCache} from './forecastCache.js';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

/**
 * The forecast for each of the memoised `points` (`{lat, lon, elevationM, timeMs}`), or
 * null where there is none. `status` is 'ready' when any point has one, else 'loading' or
 * 'unavailable'. `fetchedAtMs` is that of the oldest forecast returned.
 */
export function useCourseWeather(race, points) {
  const runtime = useRuntime();
  const {clock, logger} = runtime.services;
  const cache = getForecastCache(runtime, race?.id);
  const cellsByKey = useStore(cache.store, state => state.cellsByKey);
  const [settledCache, setSettledCache] = useState(null);
  const lastRequestRef = useRef(null);
  const {cells, requestKey} = useMemo(() => {
    const requestedCells = listForecastCells(points);
    return {cells: requestedCells, requestKey: JSON.stringify(requestedCells)};
  }, [points]);

  const refreshIfDue = useEffectEvent(() => {
    const lastRequest = lastRequestRef.current;
    const isRecent = lastRequest?.cache === cache && clock.getNowMs() < lastRequest.dueAtMs;
    if (cells.length === 0 || (isRecent && isForecastRequestCovered(cells, lastRequest.cells)))
      return;
    const request = {cache, cells, dueAtMs: clock.getNowMs() + REFRESH_INTERVAL_MS};
    lastRequestRef.current = request;
    cache
      .refreshCache(race, points)
      // The cached forecast stays in use, and the next check retries.
      .catch(error => {
        logger.logError('weather:refresh', error);
        request.dueAtMs = -Infinity;
      })
      .then(() => setSettledCache(cache));
  });

  useEffect(() => {
    refreshIfDue();
    const timer = setInterval(() => refreshIfDue(), RETRY_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(() => refreshIfDue());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [cache, requestKey]);

  const cached = useMemo(() => {
    const results = points.map(point => readCellForecast(cellsByKey, point));
    const fetchTimesMs = results.filter(Boolean).map(result => result.cell.fetchedAtMs);
    return {
      forecasts: results.map(result => result?.forecast ?? null),
      fetchedAtMs: fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : null,
    };
  }, [cellsByKey, points]);

  const emptyStatus = cells.length > 0 && settledCache !== cache ? 'loading' : 'unavailable';
  const status = cached.fetchedAtMs === null ? emptyStatus : 'ready';
  return useMemo(() => ({status, ...cached}), [status, cached]);
}
