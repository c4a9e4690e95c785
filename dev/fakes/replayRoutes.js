// A route is `{offsetsS, lats, lons, elevationsM}`: where a replayed runner is, by seconds from its start.
import {buildRaceSchedule, createRaceProfile, roundToDecimals} from '@ridgepace/shared';
import {FIX_INTERVAL_MS} from './locationProvider.js';

const COURSE_STEP_M = 20;
const DEFAULT_S_PER_EFFORT_KM = 330;

// Rounded, because a route is kept in localStorage.
function createRoute(points) {
  const listValues = (name, digits) =>
    points.map(point => roundToDecimals(point[name] ?? 0, digits));
  return {
    offsetsS: listValues('offsetS', 1),
    lats: listValues('lat', 6),
    lons: listValues('lon', 6),
    elevationsM: listValues('elevationM', 1),
  };
}

/** Runs `course` from `fromM` at the pace that finishes the whole of it in `finishS`. */
export function createCourseRoute(course, {race = course, checkpoints, finishS, fromM = 0} = {}) {
  const profile = createRaceProfile(race, course);
  const {getElapsedS} = buildRaceSchedule({
    race,
    profile,
    checkpoints,
    finishS: finishS ?? profile.effortKm * DEFAULT_S_PER_EFFORT_KM,
  });
  const length = Math.ceil((race.distanceM - fromM) / COURSE_STEP_M) + 1;
  return createRoute(
    Array.from({length}, (_, index) => {
      const point = profile.getPointAt(fromM + index * COURSE_STEP_M);
      return {...point, offsetS: getElapsedS(point.distanceM) - getElapsedS(fromM)};
    }),
  );
}

export function createRecordingRoute({timesMs, lats, lons, elevationsM}) {
  const points = [];
  timesMs.forEach((timeMs, index) => {
    if (timeMs - points.at(-1)?.timeMs < FIX_INTERVAL_MS && index < timesMs.length - 1) return;
    points.push({
      timeMs,
      offsetS: (timeMs - timesMs[0]) / 1000,
      lat: lats[index],
      lon: lons[index],
      elevationM: elevationsM?.[index],
    });
  });
  return createRoute(points);
}
