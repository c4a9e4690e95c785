import {RACE_PLAN_LIMITS} from '../../schemas/racePlan.js';
import {
  DAY_MS,
  addCalendarDays,
  findFloorIndex,
  getRaceStartMs,
  getRaceTimeMs,
  sumBy,
} from '../core/index.js';
import {computeTimeShare} from '../arrivals/index.js';
import {partitionCheckpoints} from './checkpoints.js';

// Stops come out of the finish time, so longer totals are scaled down to leave time for running.
const MAX_STOP_SHARE = 0.5;

/**
 * Days by which a start at `startMs` shows `race.date` to be wrong. A start in the days after the
 * scheduled one may be a recording begun mid-race, whose cut-offs must not move later.
 */
function countDateErrorDays(race, startMs) {
  const dayCount = Math.round((startMs - getRaceStartMs(race)) / DAY_MS);
  return dayCount < 0 || dayCount > RACE_PLAN_LIMITS.maxCutoffDayOffset ? dayCount : 0;
}

/** Seconds from `startMs` to `cutoff`, or null without one. A clock cut-off is in race-local time. */
export function resolveCutoffS(race, cutoff, startMs) {
  if (!cutoff) return null;
  if (cutoff.kind === 'elapsed') return cutoff.elapsedS;
  startMs ??= getRaceStartMs(race);
  const date = addCalendarDays(race.date, countDateErrorDays(race, startMs) + cutoff.dayOffset);
  return (getRaceTimeMs(race, date, cutoff.time) - startMs) / 1000;
}

/**
 * Spreads `finishS` over the course with fatigue and stops. Each leg ends at a checkpoint, and the last
 * one at the finish. `getElapsedS` gives the arrival time at a checkpoint's own distance. `finishCutoff`
 * is the `racePlan` record's; `startMs` defaults to the scheduled start.
 */
export function buildRaceSchedule({
  race,
  profile,
  checkpoints = [],
  finishS,
  finishCutoff,
  startMs,
}) {
  const {onCourse} = partitionCheckpoints(profile, checkpoints);
  const enteredStopS = sumBy(onCourse, checkpoint => (checkpoint.stopMinutes ?? 0) * 60);
  const totalStopS = Math.min(enteredStopS, finishS * MAX_STOP_SHARE);
  const stopScale = enteredStopS > 0 ? totalStopS / enteredStopS : 1;
  const getMovingS = distanceM =>
    (finishS - totalStopS) *
    computeTimeShare({effortShare: profile.getEffortShare(distanceM), finishS});

  const legStartsM = [0, ...onCourse.map(checkpoint => checkpoint.distanceM)];
  const stoppedBeforeLegS = [0];
  const legs = [...onCourse, null].map((checkpoint, index) => {
    const toM = checkpoint ? checkpoint.distanceM : profile.distanceM;
    const stopS = (checkpoint?.stopMinutes ?? 0) * 60 * stopScale;
    const arrivalS = getMovingS(toM) + stoppedBeforeLegS[index];
    stoppedBeforeLegS.push(stoppedBeforeLegS[index] + stopS);
    return {
      checkpoint,
      fromM: legStartsM[index],
      toM,
      arrivalS: Math.round(arrivalS),
      departureS: Math.round(arrivalS + stopS),
      cutoffS: resolveCutoffS(race, checkpoint ? checkpoint.cutoff : finishCutoff, startMs),
    };
  });

  function getElapsedS(distanceM) {
    let legIndex = findFloorIndex(legStartsM, distanceM);
    while (legIndex > 0 && legStartsM[legIndex] === distanceM) legIndex--;
    return getMovingS(distanceM) + stoppedBeforeLegS[legIndex];
  }

  return {finishS, totalStopS, areStopsShortened: stopScale < 1, legs, getElapsedS};
}
