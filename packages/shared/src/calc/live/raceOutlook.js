import {computeTimeShare} from '../arrivals/index.js';
import {computeCutoffMarginS} from '../racePlan/cutoffs.js';
import {buildRaceSchedule} from '../racePlan/schedule.js';
import {projectFinishTime} from './projectFinishTime.js';
import {isNearCheckpoint} from './raceProgress.js';
import {computeToleranceM, locateCheckpoints} from './stationVisits.js';

// Without a target, the pace over less than this share of the effort is not extrapolated.
const MIN_UNPLANNED_SHARE = 0.02;

function projectRaceTime({elapsedS, effortShare, targetS, delayS}) {
  if (!targetS)
    return effortShare < MIN_UNPLANNED_SHARE ? null : projectFinishTime({elapsedS, effortShare});
  // The curve spreads stops evenly and the plan does not, so only the delay is carried over to it.
  const curveElapsedS = targetS * computeTimeShare({effortShare, finishS: targetS}) + delayS;
  return Math.max(elapsedS, projectFinishTime({elapsedS: curveElapsedS, effortShare, targetS}));
}

/**
 * The checkpoints at their best known distances. One is `isDue` from its typed distance until the runner
 * stops or leaves its tolerance, and moves along with the runner, so that its stop and cut-off stay ahead.
 */
function listLocatedCheckpoints(plan, {progressM, timeMs, arrivalsMs, visits = {}}) {
  return locateCheckpoints(plan.checkpoints, visits).map((checkpoint, index) => {
    const {id, distanceM} = plan.checkpoints[index];
    const toleranceM = computeToleranceM(plan, index);
    const isConfirmed = Boolean(visits[id]?.isConfirmed);
    const isUnconfirmed =
      timeMs !== null && Math.abs(progressM - distanceM) < toleranceM && !isConfirmed;
    const isDue = isUnconfirmed && !visits[id] && (id in arrivalsMs || progressM >= distanceM);
    return {
      ...checkpoint,
      ...(isDue && {distanceM: Math.max(distanceM, progressM)}),
      arrivalMs: isDue ? undefined : arrivalsMs[id],
      location: {
        isDue,
        isUnconfirmed,
        isConfirmed,
        maxRemainingM: distanceM + toleranceM - progressM,
      },
    };
  });
}

/**
 * What `progress` means for the rest of the race. `plan` is `{race, profile, checkpoints, finishCutoff,
 * targetS}`. Each of `stops` is a checkpoint, and the last one the finish; its `timeMs` is the passed
 * or expected instant, and `isCurrent` holds from the arrival until the runner leaves. While it
 * `isUnconfirmed`, its station can be here or up to `maxRemainingM` ahead. `delayS` is
 * positive behind the plan. Times that cannot be known yet are null.
 */
export function computeRaceOutlook({plan, startMs, progress}) {
  const {profile, targetS} = plan;
  const {progressM} = progress;
  const checkpoints = listLocatedCheckpoints(plan, progress);
  const timeMs = progress.finishArrival?.timeMs ?? progress.timeMs ?? startMs;
  const elapsedS = Math.max(0, (timeMs - startMs) / 1000);
  const {effortShare, gainM, lossM} = profile.getPointAt(progressM);
  const buildSchedule = finishS => buildRaceSchedule({...plan, checkpoints, startMs, finishS});
  const isAtCheckpoint = checkpoint =>
    checkpoint?.arrivalMs !== undefined && isNearCheckpoint(checkpoint, progressM);

  /** At a checkpoint the schedule advances with the clock, until the planned stop is used up. */
  function getScheduledS({legs, getElapsedS}) {
    const leg = legs.findLast(({checkpoint}) => isAtCheckpoint(checkpoint));
    if (!leg) return getElapsedS(progressM);
    const stoppedS = (timeMs - leg.checkpoint.arrivalMs) / 1000;
    return Math.min(leg.arrivalS + stoppedS, Math.max(leg.departureS, getElapsedS(progressM)));
  }

  const delayS = targetS ? elapsedS - getScheduledS(buildSchedule(targetS)) : null;
  const projectedS = projectRaceTime({elapsedS, effortShare, targetS, delayS});
  const schedule = buildSchedule(projectedS ?? 0);
  const scheduledS = getScheduledS(schedule);

  /** Stretches the schedule on each side of the runner, so that it passes through the actual time. */
  function estimateTimeMs(distanceM) {
    if (projectedS === null) return null;
    const arrivalS = schedule.getElapsedS(distanceM);
    const estimatedS =
      arrivalS <= scheduledS
        ? elapsedS * (arrivalS / scheduledS || 0)
        : elapsedS +
          ((projectedS - elapsedS) * (arrivalS - scheduledS)) / (projectedS - scheduledS);
    return startMs + Math.round(estimatedS) * 1000;
  }

  /** Followers tell a reached stop from an expected one by comparing this time with the position's. */
  function estimateStopMs(distanceM, isReached) {
    if (projectedS === null) return null;
    const estimatedMs = estimateTimeMs(distanceM);
    return isReached ? Math.min(estimatedMs, timeMs) : Math.max(estimatedMs, timeMs + 1);
  }

  /** Seconds for the next `lengthM`, or for what remains of the race, without planned stops. */
  function estimateMovingS(lengthM) {
    if (projectedS === null) return null;
    const [fromShare, toShare] = [progressM, progressM + lengthM].map(distanceM =>
      computeTimeShare({effortShare: profile.getEffortShare(distanceM), finishS: projectedS}),
    );
    return (projectedS - schedule.totalStopS) * (toShare - fromShare);
  }

  const isAtFinish = Boolean(progress.finishArrival) || progressM >= profile.distanceM;
  const stops = schedule.legs.map(({checkpoint, toM, arrivalS, departureS, cutoffS}) => {
    const {arrivalMs, location} = checkpoint ?? {};
    const isPassed =
      checkpoint !== null && !location.isDue && (arrivalMs !== undefined || toM <= progressM);
    const stopTimeMs = arrivalMs ?? estimateStopMs(toM, isPassed || isAtFinish);
    const cutoffMs = cutoffS === null ? null : startMs + cutoffS * 1000;
    const stopS = departureS - arrivalS;
    const point = profile.getPointAt(toM);
    return {
      checkpoint,
      distanceM: toM,
      remainingM: toM - progressM,
      remainingGainM: point.gainM - gainM,
      remainingLossM: point.lossM - lossM,
      ...location,
      isPassed,
      isCurrent: isAtCheckpoint(checkpoint),
      timeMs: stopTimeMs,
      stopS,
      cutoffMs,
      marginS:
        cutoffMs === null || stopTimeMs === null
          ? null
          : computeCutoffMarginS({cutoffMs, arrivalMs: stopTimeMs, stopS}),
    };
  });

  return {
    projectedS,
    delayS,
    stops,
    estimateTimeMs,
    estimateMovingS,
  };
}
