import {solveEffortShare} from '../arrivals/timeShare.js';
import {interpolateSeries, sumBy} from '../core/index.js';
import {partitionCheckpoints} from './checkpoints.js';

/** The effort share that a finisher's time implies, by the course's own share, at each split in order. */
function measureFinisher({finishS, splits}, getCourseShare) {
  const [courseShares, impliedShares] = [[0], [0]];
  for (const split of splits) {
    const courseShare = getCourseShare(split);
    const impliedShare = solveEffortShare(split.elapsedS, finishS);
    const isInOrder = courseShare > courseShares.at(-1) && impliedShare > impliedShares.at(-1);
    if (isInOrder && courseShare < 1) {
      courseShares.push(courseShare);
      impliedShares.push(impliedShare);
    }
  }
  return {courseShares: [...courseShares, 1], impliedShares: [...impliedShares, 1]};
}

/** `profile` with each effort share replaced by the mean of its own and those of `pastFinishers`. */
export function fitProfileToFinishers({profile, checkpoints = [], pastFinishers = []}) {
  if (pastFinishers.length === 0) return profile;
  const distancesM = new Map(
    partitionCheckpoints(profile, checkpoints).onCourse.map(({id, distanceM}) => [id, distanceM]),
  );
  const curves = pastFinishers.map(finisher =>
    measureFinisher(finisher, ({checkpointId, distanceShare}) =>
      profile.getEffortShare(distancesM.get(checkpointId) ?? distanceShare * profile.distanceM),
    ),
  );
  const shares = Float64Array.from(new Set(curves.flatMap(curve => curve.courseShares))).sort();
  const sumImpliedShares = share =>
    sumBy(curves, curve => interpolateSeries(curve.courseShares, curve.impliedShares, share));
  const fittedShares = shares.map(share => (share + sumImpliedShares(share)) / (curves.length + 1));
  const fitShare = share => interpolateSeries(shares, fittedShares, share);
  return {
    ...profile,
    getEffortShare: distanceM => fitShare(profile.getEffortShare(distanceM)),
    getPointAt(distanceM) {
      const point = profile.getPointAt(distanceM);
      return {...point, effortShare: fitShare(point.effortShare)};
    },
  };
}
