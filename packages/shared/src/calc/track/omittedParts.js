// The series of a track hold only travel on foot. `omittedParts` keeps the rest, so that the runner can have
// it counted after all. A part is `{reason, index, points}`: `points` is a track of its own, from the last
// point before the part to the first one after it, and `index` is where that one is in the main series.
import {findFloorIndex, sumBy} from '../core/index.js';
import {findOmissionsInSteps} from './findOmissions.js';
import {measureStepM, normalizeSegmentStarts} from './pointList.js';
import {mapSeriesInSteps} from './series.js';
import {summarizeTrackInSteps} from './summarizeTrack.js';
import {measureGainAndLoss} from './trackGain.js';

const TOTAL_NAMES = ['distanceM', 'movingTimeS', 'elapsedTimeS', 'elevGainM', 'elevLossM'];

/**
 * Builds a track from `slices`, each `{track, startIndex, endIndex, stepM, isSegmentStart}`. `endIndex` is
 * exclusive, and `stepM` is the distance from the slice before.
 */
function* joinSlicesInSteps(slices) {
  const filledSlices = slices.filter(slice => slice.endIndex > slice.startIndex);
  const segmentStarts = [];
  const offsetsM = [];
  let pointCount = 0;
  let reachedM = 0;
  for (const {track, startIndex, endIndex, stepM, isSegmentStart} of filledSlices) {
    if (isSegmentStart) segmentStarts.push(pointCount);
    const starts = track.segmentStarts;
    for (let next = findFloorIndex(starts, startIndex) + 1; starts[next] < endIndex; next++) {
      segmentStarts.push(pointCount + starts[next] - startIndex);
    }
    const offsetM = (pointCount > 0 ? reachedM + stepM : 0) - track.distancesM[startIndex];
    offsetsM.push(offsetM);
    reachedM = track.distancesM[endIndex - 1] + offsetM;
    pointCount += endIndex - startIndex;
  }
  const series = yield* mapSeriesInSteps(slices[0].track, (firstValues, name) => {
    const values = [];
    filledSlices.forEach(({track, startIndex, endIndex}, sliceIndex) => {
      const source = track[name];
      const offset = name === 'distancesM' ? offsetsM[sliceIndex] : 0;
      for (let index = startIndex; index < endIndex; index++) values.push(source[index] + offset);
    });
    return values;
  });
  return {
    ...series,
    segmentStarts: normalizeSegmentStarts(segmentStarts, pointCount),
    omittedParts: [],
  };
}

/** A ride becomes a pause, and a stop becomes one straight step. */
function* omitPartsInSteps(track, options) {
  const omissions = yield* findOmissionsInSteps(track, options);
  if (omissions.length === 0) return track;
  const pointCount = track.timesMs.length;
  const slices = [{track, startIndex: 0, endIndex: pointCount}];
  const omittedParts = [];
  let keptCount = 0;
  for (const {reason, fromIndex, toIndex} of omissions) {
    const isRide = reason !== 'drift';
    const previousSlice = slices.at(-1);
    // A ride at either end takes that end's point with it, as long as one point remains.
    previousSlice.endIndex = isRide && fromIndex === 0 ? 0 : fromIndex + 1;
    keptCount += previousSlice.endIndex - previousSlice.startIndex;
    slices.push({
      track,
      startIndex: isRide && toIndex === pointCount - 1 && keptCount > 0 ? pointCount : toIndex,
      endIndex: pointCount,
      stepM: isRide ? 0 : measureStepM(track, fromIndex, toIndex),
      isSegmentStart: isRide,
    });
    const points = yield* joinSlicesInSteps([
      {track, startIndex: fromIndex, endIndex: toIndex + 1},
    ]);
    omittedParts.push({reason, index: keptCount, points});
  }
  return {...(yield* joinSlicesInSteps(slices)), omittedParts};
}

function* restorePartsInSteps(track) {
  if (track.omittedParts.length === 0) return track;
  const pointCount = track.timesMs.length;
  const describeStep = ({distancesM, segmentStarts}, index) => ({
    stepM: distancesM[index] - distancesM[index - 1],
    isSegmentStart: segmentStarts.includes(index),
  });
  const slices = [{track, startIndex: 0, endIndex: pointCount}];
  for (const {index, points} of track.omittedParts) {
    const lastIndex = points.timesMs.length - 1;
    slices.at(-1).endIndex = index;
    slices.push(
      {
        track: points,
        startIndex: index === 0 ? 0 : 1,
        endIndex: index === pointCount ? lastIndex + 1 : lastIndex,
        ...describeStep(points, 1),
      },
      {track, startIndex: index, endIndex: pointCount, ...describeStep(points, lastIndex)},
    );
  }
  return yield* joinSlicesInSteps(slices);
}

/** `{reason, distanceM, durationS, elevGainM}` for each reason that `track` has omitted parts for. */
function sumOmittedParts({omittedParts, distancesM}) {
  return [...new Set(omittedParts.map(part => part.reason))].map(reason => {
    const parts = omittedParts.filter(part => part.reason === reason);
    const sumParts = getValue => Math.max(0, Math.round(sumBy(parts, getValue)));
    const getKeptM = index => distancesM[index] - distancesM[index - 1] || 0;
    return {
      reason,
      distanceM: sumParts(({points, index}) => points.distancesM.at(-1) - getKeptM(index)),
      durationS: sumParts(({points}) => (points.timesMs.at(-1) - points.timesMs[0]) / 1000),
      elevGainM:
        reason === 'drift' ? 0 : sumParts(({points}) => measureGainAndLoss(points).elevGainM),
    };
  });
}

/**
 * Leaves out of an activity what was not travel on foot, or without `isOnFootOnly` puts it back. Returns
 * the new `track` and the `fields` that follow from it. A total that the watch stated changes by as much as
 * the track's own total does.
 */
export function* recountActivityInSteps({fields, track}, {isOnFootOnly, isDistanceStated = false}) {
  const wholeTrack = yield* restorePartsInSteps(track);
  const nextTrack = isOnFootOnly
    ? yield* omitPartsInSteps(wholeTrack, {kind: fields.kind, isDistanceStated})
    : wholeTrack;
  const nextFields = {
    ...Object.fromEntries(
      ['startAt', 'trackPolyline', ...TOTAL_NAMES].map(name => [name, fields[name]]),
    ),
    omittedParts: sumOmittedParts(nextTrack),
  };
  if (nextTrack === track) return {fields: nextFields, track};

  const before = yield* summarizeTrackInSteps(track);
  const after = yield* summarizeTrackInSteps(nextTrack);
  for (const name of TOTAL_NAMES) {
    const total = fields[name] ?? before[name];
    // A watch may not have counted the part, so a total does not fall below the track's own.
    nextFields[name] = Math.max(total + after[name] - before[name], Math.min(total, after[name]));
  }
  nextFields.elapsedTimeS = Math.max(nextFields.elapsedTimeS, nextFields.movingTimeS);
  nextFields.trackPolyline = after.trackPolyline;
  for (const name of ['startAt', 'averageHeartRateBpm']) {
    if (after[name] !== before[name]) nextFields[name] = after[name];
  }
  return {fields: nextFields, track: nextTrack};
}
