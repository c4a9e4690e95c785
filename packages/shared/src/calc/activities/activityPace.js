import {computeEffortKm, computePaceSPerKm, interpolateSeries} from '../core/index.js';
import {listSplitDistances} from '../course/index.js';
import {listTrackStopsInSteps} from '../track/index.js';

// Over a shorter distance, GPS error decides the pace.
const MIN_PACE_DISTANCE_M = 100;

/** Moving seconds per kilometre, or null if the distance is too short to tell. */
export function computeActivityPace({distanceM, movingTimeS}) {
  return distanceM >= MIN_PACE_DISTANCE_M && movingTimeS > 0
    ? computePaceSPerKm(movingTimeS, distanceM)
    : null;
}

/** Moving seconds per effort km, or null if `computeActivityPace` is. */
export function computeActivityEffortPace(activity) {
  return computeActivityPace(activity) && activity.movingTimeS / computeEffortKm(activity);
}

function accumulateMovingTimes(timesMs, stops) {
  const movingShares = new Float64Array(timesMs.length).fill(1);
  for (const {fromIndex, toIndex, durationS} of stops) {
    const stoppedShare = (1000 * durationS) / (timesMs[toIndex] - timesMs[fromIndex]);
    movingShares.fill(1 - stoppedShare, fromIndex + 1, toIndex + 1);
  }
  const movingTimesS = new Float64Array(timesMs.length);
  for (let index = 1; index < timesMs.length; index++) {
    const stepS = (timesMs[index] - timesMs[index - 1]) / 1000;
    movingTimesS[index] = movingTimesS[index - 1] + stepS * movingShares[index];
  }
  return movingTimesS;
}

/** The elevations without the height gained or lost during the pauses. */
function removePauseRises({elevationsM, segmentStarts}) {
  const startIndexes = new Set(segmentStarts.slice(1));
  let shiftM = 0;
  return elevationsM.map((elevationM, index) => {
    if (startIndexes.has(index)) shiftM += elevationM - elevationsM[index - 1];
    return elevationM - shiftM;
  });
}

/** `{endM, paceSPerKm, riseM, gradePct}` per kilometre or mile. The last two are null without elevations. */
export function* listActivitySplitsInSteps(track, units) {
  const {distancesM} = track;
  const elevationsM = track.elevationsM && removePauseRises(track);
  const movingTimesS = accumulateMovingTimes(track.timesMs, yield* listTrackStopsInSteps(track));
  yield;
  return listSplitDistances(distancesM.at(-1), units)
    .map((endM, index, endsM) => {
      const startM = endsM[index - 1] ?? 0;
      const measureChange = values =>
        interpolateSeries(distancesM, values, endM) - interpolateSeries(distancesM, values, startM);
      const totals = {distanceM: endM - startM, movingTimeS: measureChange(movingTimesS)};
      const riseM = elevationsM && measureChange(elevationsM);
      const gradePct = riseM && (100 * riseM) / totals.distanceM;
      return {endM, paceSPerKm: computeActivityPace(totals), riseM, gradePct};
    })
    .filter(split => split.paceSPerKm !== null);
}
