// A fixed speed threshold cannot tell a stop from a steep climb, which may be slower than GPS drift.
// So the track is cut into legs of equal displacement, and each leg is compared with its neighbours.
import {POINTS_PER_STEP, computeDistanceM, computeMedian} from '../core/index.js';
import {listSegmentRanges} from './pointList.js';

const LEG_RADIUS_M = 10;
const NEIGHBOUR_LEG_COUNT = 5;
const STOP_SPEED_SHARE = 1 / 3;
const MIN_STOP_SPEED_M_PER_S = 0.1;
const MAX_STOP_SPEED_M_PER_S = 0.5;

/** Each leg ends at the first point LEG_RADIUS_M or more from its start, or at the segment's end. */
function* listLegsInSteps({timesMs, distancesM, lats, lons}, {startIndex, endIndex}) {
  const legs = [];
  let fromIndex = startIndex;
  for (let toIndex = startIndex + 1; toIndex < endIndex; toIndex++) {
    if (toIndex % POINTS_PER_STEP === 0) yield;
    const isLast = toIndex === endIndex - 1;
    let lengthM = distancesM[toIndex] - distancesM[fromIndex];
    // Where the distance grows and the position does not change, the watch measures without GPS.
    if (
      lats &&
      lengthM >= LEG_RADIUS_M &&
      (lats[toIndex] !== lats[toIndex - 1] ||
        lons[toIndex] !== lons[toIndex - 1] ||
        distancesM[toIndex] === distancesM[toIndex - 1])
    ) {
      lengthM = computeDistanceM(lats[fromIndex], lons[fromIndex], lats[toIndex], lons[toIndex]);
    }
    const durationS = (timesMs[toIndex] - timesMs[fromIndex]) / 1000;
    if (durationS > 0 && (lengthM >= LEG_RADIUS_M || isLast)) {
      legs.push({fromIndex, toIndex, lengthM, durationS});
      fromIndex = toIndex;
    }
  }
  return legs;
}

function* listSegmentStopsInSteps(track, range) {
  const legs = yield* listLegsInSteps(track, range);
  const speeds = legs.map(leg => leg.lengthM / leg.durationS);
  const stops = [];
  legs.forEach(({fromIndex, toIndex, lengthM, durationS}, legIndex) => {
    // With sparse points one long step ends the leg, and its mean speed hides the wait before that step.
    const dwellS = (track.timesMs[toIndex - 1] - track.timesMs[fromIndex]) / 1000;
    const slowestSpeed = Math.min(speeds[legIndex], LEG_RADIUS_M / dwellS);
    if (slowestSpeed >= MAX_STOP_SPEED_M_PER_S) return;
    const localSpeed = Math.max(
      MIN_STOP_SPEED_M_PER_S / STOP_SPEED_SHARE,
      computeMedian(
        speeds.slice(
          Math.max(0, legIndex - NEIGHBOUR_LEG_COUNT),
          legIndex + NEIGHBOUR_LEG_COUNT + 1,
        ),
      ),
    );
    const stoppedS = durationS - lengthM / localSpeed;
    if (slowestSpeed < localSpeed * STOP_SPEED_SHARE && stoppedS > 0) {
      stops.push({fromIndex, toIndex, durationS: stoppedS});
    }
  });
  return stops;
}

/**
 * The stops and pauses of `track` in order, each `{fromIndex, toIndex, durationS}`. `durationS` is the
 * part of the time between those points that was not spent moving.
 */
export function* listTrackStopsInSteps(track) {
  const {timesMs, segmentStarts} = track;
  const ranges = listSegmentRanges(segmentStarts, timesMs.length);
  const stopsBySegment = [];
  for (const range of ranges) {
    const toIndex = range.startIndex;
    const durationS = toIndex > 0 ? (timesMs[toIndex] - timesMs[toIndex - 1]) / 1000 : 0;
    if (durationS > 0) stopsBySegment.push([{fromIndex: toIndex - 1, toIndex, durationS}]);
    stopsBySegment.push(yield* listSegmentStopsInSteps(track, range));
    yield;
  }
  return stopsBySegment.flat();
}
