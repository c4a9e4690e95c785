import {useMemo} from 'react';
import {useCourseWeather} from '../weather/useCourseWeather.js';

const SHOWN_STOP_COUNT = 2;
const PREFETCH_SPACING_M = 1000;
const MIN_PROMINENCE_M = 200;

/** The highest of `points` between `here` and `nextStop`, if it is well above both. */
function findHighPoint(points, here, nextStop) {
  const floorM = Math.max(here.elevationM, nextStop.elevationM) + MIN_PROMINENCE_M;
  return points
    .filter(point => point.distanceM > here.distanceM && point.distanceM < nextStop.distanceM)
    .reduce(
      (highest, point) => (point.elevationM > (highest?.elevationM ?? floorM) ? point : highest),
      null,
    );
}

function listWeatherPoints({recording, plan: {profile}, outlook}) {
  const {progressM, timeMs} = recording.details.progress;
  const currentMs = timeMs ?? recording.startMs;
  const locateDistance = distanceM => ({
    ...profile.getPointAt(distanceM),
    timeMs: outlook.estimateTimeMs(distanceM) ?? currentMs,
  });
  const here = {...locateDistance(progressM), timeMs: currentMs, kind: 'here'};
  const stops = outlook.stops
    .filter(stop => !stop.isPassed)
    .map(({checkpoint, distanceM}) => ({...locateDistance(distanceM), kind: 'stop', checkpoint}));
  if (!profile.hasCourse) {
    // Without a course, the runner's position is the best estimate of the places ahead too.
    const {lat, lon, elevationM} = recording.lastFix ?? here;
    const points = outlook.projectedS === null ? [here] : [here, stops[0]];
    return {shown: points.map(point => ({...point, lat, lon, elevationM})), prefetched: []};
  }
  const samples = Array.from({length: profile.distanceM / PREFETCH_SPACING_M + 1}, (_, index) =>
    locateDistance(index * PREFETCH_SPACING_M),
  );
  const highPoint = findHighPoint(samples, here, stops[0]);
  return {
    shown: [
      here,
      ...(highPoint ? [{...highPoint, kind: 'highPoint'}] : []),
      ...stops.slice(0, SHOWN_STOP_COUNT),
    ],
    prefetched: [...stops.slice(SHOWN_STOP_COUNT), ...samples],
  };
}

/**
 * The forecast here and ahead, as `rows` of `{kind, checkpoint, timeMs, elevationM, forecast}`. The
 * whole course is requested too, so that it is cached before the signal is lost.
 */
export function useLiveWeather({recording, plan, outlook}) {
  const {shown, points} = useMemo(() => {
    const lists = listWeatherPoints({recording, plan, outlook});
    return {shown: lists.shown, points: [...lists.shown, ...lists.prefetched]};
  }, [recording, plan, outlook]);
  const {status, forecasts, fetchedAtMs} = useCourseWeather(plan.race, points);
  const rows = shown.map((point, index) => ({...point, forecast: forecasts[index]}));
  return {status, fetchedAtMs, rows};
}
