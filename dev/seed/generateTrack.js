import {buildLine, buildTrack, createRaceProfile, sampleRaceProfile} from '@ridgepace/shared';

/** A recording of `course` at `paceS` seconds per effort km on average, with a point every `stepM`. */
export function generateTrack({course, startMs, paceS, stepM = 25}) {
  const profile = createRaceProfile(course, course);
  const points = sampleRaceProfile(profile, Math.round(profile.distanceM / stepM));
  // The pace fades by a few percent and varies around that trend.
  const getTimeShare = share =>
    share - 0.03 * share * (1 - share) + 0.002 * Math.sin(6 * Math.PI * share);
  return buildTrack({
    timesMs: points.map(
      point =>
        startMs + 1000 * Math.round(getTimeShare(point.effortShare) * profile.effortKm * paceS),
    ),
    ...buildLine(points),
    elevationsM: points.map(point => point.elevationM),
  });
}
