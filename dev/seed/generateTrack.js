import {buildTrack, createRaceProfile} from '@ridgepace/shared';

/** A recording of `course` at `paceS` seconds per effort km on average, with a point every `stepM`. */
export function generateTrack({course, startMs, paceS, stepM = 25}) {
  const {getPointAt, distanceM, effortKm} = createRaceProfile(course, course);
  const stepCount = Math.round(distanceM / stepM);
  const points = Array.from({length: stepCount + 1}, (_, index) =>
    getPointAt((distanceM * index) / stepCount),
  );
  // The pace fades by a few percent and varies around that trend.
  const getTimeShare = share =>
    share - 0.03 * share * (1 - share) + 0.002 * Math.sin(6 * Math.PI * share);
  return buildTrack({
    timesMs: points.map(
      point => startMs + 1000 * Math.round(getTimeShare(point.effortShare) * effortKm * paceS),
    ),
    lats: points.map(point => point.lat),
    lons: points.map(point => point.lon),
    elevationsM: points.map(point => point.elevationM),
  });
}
