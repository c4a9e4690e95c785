// The target is what the runner planned at the start. Without one it is their own time, typically paced.
import {createTimeCurve} from '../arrivals/timeShare.js';
import {findFloorIndex, roundToMultiple, sumBy} from '../core/index.js';
import {buildRaceSchedule, computeUsualStopShare} from '../racePlan/schedule.js';
import {STATION_RADIUS_M} from './stations/listStations.js';

const MINUTE_S = 60;
// A smaller share of the time is spent in halts too short for a recording to show.
export const MIN_STOP_SHARE = 0.01;

/** Rounds a half away from zero, as the text of a difference does. */
export const roundDifference = (differenceS, precisionS) =>
  Math.sign(differenceS) * roundToMultiple(Math.abs(differenceS), precisionS) || 0;

/**
 * `{verdict, targetKind, targetS, differenceS}` for the finish. `verdict` is 'ahead', 'level' or 'behind',
 * 'finished' without a target, or 'dnf'. An estimate counts to the minute, as it is shown.
 */
export function compareWithTarget({finishS}, startPlan) {
  const {kind = null, targetS: exactS = null} = startPlan?.schedule ?? {};
  const precisionS = kind === 'goal' ? 1 : MINUTE_S;
  const targetS = exactS && roundToMultiple(exactS, precisionS);
  const comparison = {targetKind: kind, targetS, differenceS: null};
  if (!finishS) return {...comparison, verdict: 'dnf'};
  if (!targetS) return {...comparison, verdict: 'finished'};
  const differenceS = finishS - targetS;
  const verdict = differenceS < 0 ? 'ahead' : 'behind';
  return {
    ...comparison,
    differenceS,
    verdict: Math.abs(differenceS) < precisionS ? 'level' : verdict,
  };
}

/** `stations` as if they had been scheduled for `finishS`, with the stops that the runner typed. */
function scheduleStations({race, stations, getEffortShare, finishS}) {
  const {legs} = buildRaceSchedule({
    race,
    finishS,
    profile: {distanceM: race.distanceM, getEffortShare},
    checkpoints: stations.slice(0, -1).map(({id, distanceM, scheduled}) => ({
      id,
      distanceM,
      stopMinutes: (scheduled?.stopS ?? 0) / MINUTE_S,
    })),
  });
  return stations.map((station, index) => {
    const {arrivalS, departureS, usualStopS} = legs[index];
    return {...station, scheduled: {arrivalS, stopS: departureS - arrivalS, usualStopS}};
  });
}

/** Returns `getTargetS(distanceM)`, which spreads the time between the scheduled stations by effort. */
function interpolateSchedule({stations, getEffortShare, finishS}) {
  const anchors = [{distanceM: 0, arrivalS: 0, departureS: 0}];
  for (const {distanceM, scheduled} of stations.slice(0, -1)) {
    const {arrivalS, stopS} = scheduled ?? {};
    if (arrivalS >= anchors.at(-1).departureS && arrivalS + stopS <= finishS)
      anchors.push({distanceM, arrivalS, departureS: arrivalS + stopS});
  }
  anchors.push({distanceM: stations.at(-1).distanceM, arrivalS: finishS});
  const getCurveS = createTimeCurve(finishS);
  const distancesM = anchors.map(anchor => anchor.distanceM);
  const curveTimesS = distancesM.map(distanceM => getCurveS(getEffortShare(distanceM)));
  return function getTargetS(distanceM, effortShare = getEffortShare(distanceM)) {
    let index = findFloorIndex(distancesM, distanceM);
    while (index > 0 && (distancesM[index] === distanceM || !anchors[index + 1])) index--;
    const share =
      (getCurveS(effortShare) - curveTimesS[index]) / (curveTimesS[index + 1] - curveTimesS[index]);
    return (
      anchors[index].departureS + share * (anchors[index + 1].arrivalS - anchors[index].departureS)
    );
  };
}

/**
 * The plan for `finishS`: `{stations, endS, getTargetS, hasTypedStops, usualStopShare}`. `stations` are the
 * `reachedStations` with `plannedArrivalS` and `plannedStopS`, which is the usual stop if the runner typed
 * none. `endS` is the planned arrival at the last. `stations` has a schedule only if `isScheduled`.
 */
export function buildTarget({reachedStations, isScheduled, ...inputs}) {
  const stations = isScheduled ? inputs.stations : scheduleStations(inputs);
  const getScheduledS = interpolateSchedule({...inputs, stations});
  const hasTypedStops = stations.some(({scheduled}) => scheduled?.stopS > 0);
  const usualStopShare = computeUsualStopShare(inputs.finishS);
  const hasUsualStops = usualStopShare >= MIN_STOP_SHARE;
  const last = reachedStations.at(-1);
  const lastM = stations.find(({id}) => id === last.id)?.distanceM ?? last.distanceM;
  const isFinish = lastM === stations.at(-1).distanceM;
  const endS = isFinish ? inputs.finishS : roundToMultiple(getScheduledS(lastM), MINUTE_S);
  const getTargetS = (distanceM, effortShare) =>
    distanceM >= last.distanceM ? endS : Math.min(endS, getScheduledS(distanceM, effortShare));

  function getPlannedStopS({id}) {
    const {stopS = 0, usualStopS = 0} = stations.find(other => other.id === id).scheduled ?? {};
    if (hasTypedStops) return stopS;
    return hasUsualStops ? roundToMultiple(usualStopS, MINUTE_S) : 0;
  }

  return {
    endS,
    getTargetS,
    hasTypedStops,
    usualStopShare: hasUsualStops ? usualStopShare : 0,
    stations: reachedStations.map(station => ({
      ...station,
      plannedArrivalS: getTargetS(station.distanceM),
      plannedStopS: station === last ? 0 : getPlannedStopS(station),
    })),
  };
}

/** A stop is rarely recorded at the exact distance of its station, so the planned one moves to where it was. */
const computeStopShiftS = ({toM, elapsedS}, stations) =>
  sumBy(stations, ({distanceM, arrivalS, stopS, plannedStopS}) =>
    stopS > 0 && Math.abs(toM - distanceM) <= STATION_RADIUS_M
      ? plannedStopS * ((elapsedS > arrivalS + stopS / 2) - (toM > distanceM))
      : 0,
  );

/** Sets on each of `segments` the target's `targetElapsedS` at its end, and its `targetS` and `targetStopS`. */
export function applyTarget(segments, {stations, getTargetS, hasTypedStops, usualStopShare}) {
  let previousS = 0;
  let stationIndex = 0;
  for (const segment of segments) {
    let typedS = 0;
    while (stations[stationIndex]?.distanceM < segment.toM)
      typedS += stations[stationIndex++].plannedStopS;
    const scheduledS = getTargetS(segment.toM, segment.effortShare);
    segment.targetElapsedS =
      scheduledS + (hasTypedStops ? computeStopShiftS(segment, stations) : 0);
    segment.targetS = scheduledS - previousS;
    segment.targetStopS = hasTypedStops ? typedS : usualStopShare * segment.targetS;
    previousS = scheduledS;
  }
}
