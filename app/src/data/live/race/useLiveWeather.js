import {listLiveForecastPoints} from '@ridgepace/shared';
import {useMemo} from 'react';
import {useCourseWeather} from '../../weather/useCourseWeather.js';

/**
 * The forecast here and ahead, as `rows` of `{kind, checkpoint, timeMs, elevationM, forecast}`. The
 * whole course is requested too, so that it is cached before the signal is lost.
 */
export function useLiveWeather({recording, plan, outlook}) {
  const {shown, points} = useMemo(() => {
    const lists = listLiveForecastPoints({recording, plan, outlook});
    return {shown: lists.shown, points: [...lists.shown, ...lists.prefetched]};
  }, [recording, plan, outlook]);
  const {status, forecasts, fetchedAtMs} = useCourseWeather(plan.race, points);
  const rows = shown.map((point, index) => ({...point, forecast: forecasts[index]}));
  return {status, fetchedAtMs, rows};
}
