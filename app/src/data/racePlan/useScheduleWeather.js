import {useMemo} from 'react';
import {listForecastPoints} from '@ridgepace/shared';
import {useCourseWeather} from '../weather/useCourseWeather.js';

/** The forecast at the end of each kilometre, at its time on `schedule`. Requests nothing without one. */
export function useScheduleWeather({race, profile}, schedule) {
  const points = useMemo(
    () => (schedule ? listForecastPoints({race, profile, schedule}) : []),
    [race, profile, schedule],
  );
  return useCourseWeather(race, points);
}
