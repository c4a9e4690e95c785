import {FINISH_ID, MINUTE_MS, isNearCheckpoint} from '@ridgepace/shared';

const DUE_PERIOD_MS = 5 * MINUTE_MS;

/** The times that the runner's phone has projected for a follow link, in the shape of `projectRaceLink`. */
export function readFollowLinkOutlook({race, timing, position}, nowMs) {
  const progressM = position?.progressM ?? null;
  const finishedMs = timing?.finishedMs ?? null;

  // The phone records an arrival a little short of the checkpoint, where the runner may then stay. It
  // keeps a later time for one that lies beyond its listed distance.
  function addTimes(station, timeMs = null) {
    const times = {arrivalMs: null, departureMs: null, expectedMs: null};
    if (timeMs === null ? station.distanceM <= progressM : timeMs <= position?.timeMs) {
      const status = isNearCheckpoint(station, progressM) ? 'arrived' : 'passed';
      return {...station, ...times, status, arrivalMs: timeMs};
    }
    if (timeMs === null) return {...station, ...times, status: 'ahead'};
    const lateStatus = nowMs - timeMs < DUE_PERIOD_MS ? 'due' : 'overdue';
    const status = nowMs <= timeMs ? 'ahead' : lateStatus;
    return {...station, ...times, status, expectedMs: Math.max(timeMs, nowMs)};
  }

  const finish = {id: FINISH_ID, name: null, distanceM: Math.round(race.distanceM)};
  const stations = [
    ...race.checkpoints.map((checkpoint, index) =>
      addTimes({...checkpoint, id: index}, timing?.checkpointTimesMs[index]),
    ),
    addTimes(finish, finishedMs ?? timing?.projectedFinishMs),
  ];
  return {
    stations,
    progressM,
    startMs: timing?.startMs ?? null,
    ending: finishedMs && {timeMs: finishedMs, finishS: (finishedMs - timing.startMs) / 1000},
  };
}
