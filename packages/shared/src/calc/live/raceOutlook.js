import {computeTimeShare} from '../arrivals/index.js';
import {interpolateSeries, sumBy} from '../core/index.js';
import {FINISH_ID, buildStationSchedule, projectRace, resolvePassages} from '../passages/index.js';
import {listGpsPassages} from './stationPassages.js';
import {
  ARRIVAL_RADIUS_M,
  STATION_LENGTH_M,
  computeToleranceM,
  isNearCheckpoint,
} from './stationVisits.js';

/**
 * The checkpoints at their best known distances. One `isNear` within its tolerance, where its station can
 * be up to `maxRemainingM` ahead. Without a passage it `isDue` from its typed distance, and moves along
 * with the runner, so that its stop and cut-off stay ahead.
 */
function listLocatedCheckpoints(plan, {progressM, timeMs}, passages) {
  return plan.checkpoints.map((checkpoint, index) => {
    const {id, distanceM} = checkpoint;
    const toleranceM = computeToleranceM(plan, index);
    const isNear = timeMs !== null && Math.abs(progressM - distanceM) < toleranceM;
    const isDue = isNear && !passages[id] && progressM >= distanceM - ARRIVAL_RADIUS_M;
    const foundM = isDue ? Math.max(distanceM, progressM) : (passages[id]?.distanceM ?? distanceM);
    return {
      ...checkpoint,
      distanceM: Math.abs(foundM - distanceM) < toleranceM ? foundM : distanceM,
      courseShare: null,
      raceDistanceM: null,
      location: {isNear, isDue, maxRemainingM: distanceM + toleranceM - progressM},
    };
  });
}

/** At a station the runner is there until `nowMs`, less the time for the metres beyond its entrance. */
function describePosition({profile}, schedule, {progressM, timeMs}, station, nowMs) {
  const effortShare = profile.getEffortShare(progressM);
  if (!station) return timeMs === null ? null : {effortShare, timeMs};
  const movedS = Math.max(0, effortShare - station.effortShare) * schedule.baseS;
  return {effortShare: station.effortShare, timeMs: nowMs - movedS * 1000};
}

/**
 * `projectRace` for the live screen. `plan` is `{race, profile, checkpoints, finishCutoff, target}`, and
 * `records` are the passages of other sources than `progress`. `current` is the station at which the
 * runner is, `next` the first one not reached, and `upcoming` the first that is not due either; each can
 * be undefined.
 */
export function computeRaceOutlook({plan, startMs, progress, records = [], nowMs}) {
  const {profile} = plan;
  const stationIds = [...plan.checkpoints.map(({id}) => id), FINISH_ID];
  const {passages} = resolvePassages({
    records: [
      ...records.filter(({stationId}) => stationIds.includes(stationId)),
      ...listGpsPassages(plan, progress),
    ],
    stationIds,
    startMs,
  });
  const checkpoints = listLocatedCheckpoints(plan, progress, passages);
  const schedule = buildStationSchedule({...plan, checkpoints, startMs});
  const last = schedule.stations.findLast(({id}) => passages[id]);
  // A crew often copies only the arrival from the organiser's tracker.
  const isStopped =
    last &&
    (passages[last.id].source !== 'crew' || isNearCheckpoint(last, progress.progressM)) &&
    passages[last.id].departureMs === null &&
    progress.progressM <= last.distanceM + STATION_LENGTH_M;
  const position = describePosition(plan, schedule, progress, isStopped && last, nowMs);
  const projection = projectRace({schedule, passages, progress: position, nowMs});

  const isPassageNewer = last && (passages[last.id].arrivalMs ?? Infinity) > progress.timeMs;
  const progressM = Math.max(progress.progressM, isPassageNewer ? last.distanceM : 0);
  const here = profile.getPointAt(progressM);
  const stations = projection.stations.map((station, index) => {
    const point = profile.getPointAt(station.distanceM);
    return {
      ...station,
      ...checkpoints[index]?.location,
      checkpoint: plan.checkpoints[index] ?? null,
      source: passages[station.id]?.source ?? null,
      departureSource: passages[station.id]?.departureSource ?? null,
      isEstimated: passages[station.id]?.isEstimated ?? false,
      isReached: station.status === 'passed' || station.status === 'arrived',
      remainingM: station.distanceM - progressM,
      remainingGainM: point.gainM - here.gainM,
      remainingLossM: point.lossM - here.lossM,
    };
  });
  const ahead = stations.filter(station => !station.isReached);
  const projectedS = projection.finishMs === null ? null : (projection.finishMs - startMs) / 1000;

  function estimateTimeMs(distanceM) {
    if (projectedS === null) return null;
    return Math.round(
      interpolateSeries(
        [profile.getEffortShare(progressM), ...ahead.map(station => station.effortShare)],
        [projection.lastSeenMs ?? startMs, ...ahead.map(station => station.expectedMs)],
        profile.getEffortShare(distanceM),
      ),
    );
  }

  /** Seconds for the next `lengthM`, or for what remains of the race, without planned stops. */
  function estimateMovingS(lengthM) {
    if (projectedS === null) return null;
    const [fromShare, toShare] = [progressM, progressM + lengthM].map(distanceM =>
      computeTimeShare({effortShare: profile.getEffortShare(distanceM), finishS: projectedS}),
    );
    return Math.max(0, projectedS - sumBy(stations, ({stopS}) => stopS)) * (toShare - fromShare);
  }

  return {
    schedule,
    progressM,
    projectedS,
    delayS: projection.delayS,
    lastSeenMs: projection.lastSeenMs ?? undefined,
    finishedMs: projection.isFinished ? projection.finishMs : null,
    stations,
    current: stations.find(({id, checkpoint}) => checkpoint && isStopped && id === last.id),
    next: ahead[0],
    upcoming: ahead.find(station => !station.isDue),
    estimateTimeMs,
    estimateMovingS,
  };
}
