import {computeTimeShare} from '../prediction/timeModels.js';
import {computeCutoffMarginS} from '../racePlan/cutoffs.js';
import {buildRaceSchedule} from '../racePlan/schedule.js';
import {projectFinishTime} from './projectFinishTime.js';
import {isNearCheckpoint} from './raceProgress.js';

// Without a plan time, the pace over less than this share of the effort is not extrapolated.
const MIN_UNPLANNED_SHARE = 0.02;

function projectRaceTime({elapsedS, effortShare, plannedS, delayS}) {
  if (!plannedS)
    return effortShare < MIN_UNPLANNED_SHARE ? null : projectFinishTime({elapsedS, effortShare});
  // The curve spreads stops evenly and the plan does not, so only the delay is carried over to it.
  const curveElapsedS = plannedS * computeTimeShare({effortShare, finishS: plannedS}) + delayS;
  return Math.max(elapsedS, projectFinishTime({elapsedS: curveElapsedS, effortShare, plannedS}));
}

/**
 * What `progress` means for the rest of the race. `plan` is `{race, profile, checkpoints, finishCutoff,
 * plannedS}`. Each of `stops` is a checkpoint, and the last one the finish; its `timeMs` is the passed
 * or expected instant, and `isCurrent` holds from the arrival until the runner leaves. `delayS` is
 * positive behind the plan. Times that cannot be known yet are null.
 */
export function computeRaceOutlook({plan, startMs, progress}) {
  const {profile, plannedS} = plan;
  const {progressM, arrivalsMs} = progress;
  const timeMs = progress.finishArrival?.timeMs ?? progress.timeMs ?? startMs;
  const elapsedS = Math.max(0, (timeMs - startMs) / 1000);
  const {effortShare, gainM, lossM} = profile.getPointAt(progressM);
  const buildSchedule = finishS => buildRaceSchedule({...plan, startMs, finishS});
  const isAtCheckpoint = checkpoint =>
    checkpoint?.id in arrivalsMs && isNearCheckpoint(checkpoint, progressM);

  /** At a checkpoint the schedule advances with the clock, until the planned stop is used up. */
  function getScheduledS({legs, getElapsedS}) {
    const leg = legs.findLast(({checkpoint}) => isAtCheckpoint(checkpoint));
    if (!leg) return getElapsedS(progressM);
    const stoppedS = (timeMs - arrivalsMs[leg.checkpoint.id]) / 1000;
    return Math.min(leg.arrivalS + stoppedS, Math.max(leg.departureS, getElapsedS(progressM)));
  }

  const delayS = plannedS ? elapsedS - getScheduledS(buildSchedule(plannedS)) : null;
  const projectedS = projectRaceTime({elapsedS, effortShare, plannedS, delayS});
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

  /** Seconds for the next `lengthM`, or for what remains of the race, without planned stops. */
  function estimateMovingS(lengthM) {
    if (projectedS === null) return null;
    const [fromShare, toShare] = [progressM, progressM + lengthM].map(distanceM =>
      computeTimeShare({effortShare: profile.getEffortShare(distanceM), finishS: projectedS}),
    );
    return (projectedS - schedule.totalStopS) * (toShare - fromShare);
  }

  const stops = schedule.legs.map(({checkpoint, toM, arrivalS, departureS, cutoffS}) => {
    const arrivalMs = arrivalsMs[checkpoint?.id];
    const stopTimeMs = arrivalMs ?? estimateTimeMs(toM);
    const cutoffMs = cutoffS === null ? null : startMs + cutoffS * 1000;
    const stopS = departureS - arrivalS;
    const point = profile.getPointAt(toM);
    return {
      checkpoint,
      distanceM: toM,
      remainingM: toM - progressM,
      remainingGainM: point.gainM - gainM,
      remainingLossM: point.lossM - lossM,
      isPassed: checkpoint !== null && (arrivalMs !== undefined || toM <= progressM),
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
