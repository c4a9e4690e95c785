import {solveEffortShare} from '../arrivals/timeShare.js';
import {createFloorIndexFinder, interpolateSeries, memoizeByIdentity} from '../core/index.js';
import {partitionCheckpoints} from './checkpoints.js';

const listImpliedShares = memoizeByIdentity(({finishS, splits}) =>
  splits.map(split => solveEffortShare(split.elapsedS, finishS)),
);

/** The effort share that a finisher's time implies, by the course's own share, at each split in order. */
function measureFinisher(finisher, getCourseShare) {
  const courseShares = [0];
  const impliedShares = [0];
  const splitShares = listImpliedShares(finisher);
  for (let index = 0, lastIndex = 0; index < splitShares.length; index++) {
    const courseShare = getCourseShare(finisher.splits[index]);
    const impliedShare = splitShares[index];
    const isInOrder =
      courseShare > courseShares[lastIndex] && impliedShare > impliedShares[lastIndex];
    if (isInOrder && courseShare < 1) {
      courseShares[++lastIndex] = courseShare;
      impliedShares[lastIndex] = impliedShare;
    }
  }
  return {courseShares: [...courseShares, 1], impliedShares: [...impliedShares, 1]};
}

/** `profile` with each effort share replaced by the mean of its own and those of `pastFinishers`. */
export function fitProfileToFinishers({profile, checkpoints = [], pastFinishers = []}) {
  if (pastFinishers.length === 0) return profile;
  const sharesById = new Map(
    partitionCheckpoints(profile, checkpoints).onCourse.map(({id, distanceM}) => [
      id,
      profile.getEffortShare(distanceM),
    ]),
  );
  const curves = pastFinishers.map(finisher =>
    measureFinisher(
      finisher,
      ({checkpointId, distanceShare}) =>
        sharesById.get(checkpointId) ?? profile.getEffortShare(distanceShare * profile.distanceM),
    ),
  );
  const shares = new Float64Array(
    new Set([].concat(...curves.map(curve => curve.courseShares))),
  ).sort();
  const sums = shares.slice();
  for (const {courseShares, impliedShares} of curves) {
    // Most finishers have a time at every point.
    const isComplete = courseShares.length === shares.length;
    for (let index = 0; index < shares.length; index++) {
      sums[index] += isComplete
        ? impliedShares[index]
        : interpolateSeries(courseShares, impliedShares, shares[index]);
    }
  }
  const fittedShares = sums.map(sum => sum / (curves.length + 1));
  const findIndex = createFloorIndexFinder(shares);
  const fitShare = share => interpolateSeries(shares, fittedShares, share, findIndex(share));
  return {
    ...profile,
    getEffortShare: distanceM => fitShare(profile.getEffortShare(distanceM)),
    getPointAt(distanceM) {
      const point = profile.getPointAt(distanceM);
      return {...point, effortShare: fitShare(point.effortShare)};
    },
  };
}
