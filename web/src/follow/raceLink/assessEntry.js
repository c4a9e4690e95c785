import {
  HOUR_MS,
  HOUR_S,
  MINUTE_MS,
  PASSAGE_SOURCES,
  START_ID,
  findEntryFault,
  formatDurationWithUnits,
} from '@ridgepace/shared';
import {getStationName} from '../describeStation.js';
import {findCrewRecord, resolveRaceLink} from './projectRaceLink.js';

const MAX_SPEED_M_PER_S = 7;
// A stretch is queried outside these multiples of its planned time.
const PLAN_RATIOS = {minimum: 0.55, maximum: 3};
const MIN_QUERIED_DELAY_S = 3 * HOUR_S;
const MAX_START_SHIFT_MS = HOUR_MS;
// Out replaces In on the button when another phone or the GPS reports the arrival, perhaps just before a tap.
const MIN_STOP = {planShare: 0.25, minimumS: 15, maximumS: 120};
// An organiser's distances can be 1.5 km off the course file.
const MAX_POSITION_OFFSET_M = 2000;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

const outranksCrew = ({source}) =>
  PASSAGE_SOURCES.indexOf(source) < PASSAGE_SOURCES.indexOf('crew');

/** Whether the runner has set this time, so that no crew entry can replace it. */
export const isSetByRunner = (records, {stationId, fieldName}) =>
  records.some(
    record => record.stationId === stationId && record[fieldName] && outranksCrew(record),
  );

/** Each `{station, fieldName, timeMs}` in course order, beginning with the start. An unknown time is null. */
function listRaceTimes({stations}, {startMs, passages}) {
  const start = {id: START_ID, distanceM: 0, arrivalS: 0, stopS: 0};
  return [
    {station: start, fieldName: 'departureMs', timeMs: startMs},
    ...stations.flatMap(station =>
      ['arrivalMs', 'departureMs'].map(fieldName => ({
        station,
        fieldName,
        timeMs: passages[station.id]?.[fieldName] ?? null,
      })),
    ),
  ];
}

const getPlannedS = ({station, fieldName}) =>
  station.arrivalS + (fieldName === 'departureMs' ? station.stopS : 0);

/** 'tooFast', 'tooSlow' or null for the stretch between two known times. */
function assessStretch(from, to) {
  const durationS = (to.timeMs - from.timeMs) / 1000;
  const distanceM = to.station.distanceM - from.station.distanceM;
  if (distanceM > durationS * MAX_SPEED_M_PER_S) return 'tooFast';
  if (to.station.arrivalS === null) return null;
  const runningS = to.station.arrivalS - from.station.arrivalS - from.station.stopS;
  if (durationS < runningS * PLAN_RATIOS.minimum) return 'tooFast';
  const plannedS = getPlannedS(to) - getPlannedS(from);
  const maxDurationS = Math.max(plannedS * PLAN_RATIOS.maximum, plannedS + MIN_QUERIED_DELAY_S);
  return durationS > maxDurationS ? 'tooSlow' : null;
}

function isStopTooShort({station, timeMs: arrivalMs}, departureMs) {
  const {planShare, minimumS, maximumS} = MIN_STOP;
  const minStopS = Math.max(minimumS, Math.min(maximumS, station.stopS * planShare));
  return arrivalMs !== null && departureMs - arrivalMs < minStopS * 1000;
}

/**
 * What is doubtful about `entry`: null, or `{code, values, isRefused}`. `code` is a key of the catalogue's
 * `entry.queries`. A refused entry would have no effect; any other can be saved once confirmed.
 */
export function assessEntry(entry, {state, entries, nowMs}, {formatDistance, formatTime}) {
  const {stationId, fieldName, timeMs} = entry;
  const {plan, progress, position} = state;
  const fault = findEntryFault(entry, {...plan, progress, nowMs});
  if (fault) return {code: fault, isRefused: true};

  const [before, after] = [entries, [...entries, entry]].map(list => resolveRaceLink(state, list));
  const [previousTimes, times] = [before, after].map(race => listRaceTimes(plan.schedule, race));
  const index = times.findIndex(
    time => time.station.id === stationId && time.fieldName === fieldName,
  );
  const {station} = times[index];
  const isRefused = times[index].timeMs !== timeMs;
  // The GPS's other time at this station is only an estimate of what the crew has seen.
  const isReplaceable = other =>
    !isRefused &&
    other.station.id === stationId &&
    !findCrewRecord(before.records, stationId)?.[other.fieldName];
  const isContradicted = sign => other =>
    other.timeMs !== null && sign * (other.timeMs - timeMs) > 0 && !isReplaceable(other);
  const conflict =
    previousTimes.slice(0, index).findLast(isContradicted(1)) ??
    previousTimes.slice(index + 1).find(isContradicted(-1));
  if (conflict) {
    const values = {name: getStationName(conflict.station), time: formatTime(conflict.timeMs)};
    return {code: conflict.timeMs > timeMs ? 'beforeEarlier' : 'afterLater', values, isRefused};
  }
  if (isRefused) return {code: 'setByRunner', isRefused};

  if (stationId === START_ID) {
    const shiftMs = Math.abs(timeMs - progress.scheduledStartMs);
    const values = {
      duration: formatDurationWithUnits(shiftMs / 1000),
      time: formatTime(progress.scheduledStartMs),
    };
    if (shiftMs > MAX_START_SHIFT_MS) return {code: 'shiftedStart', values, isRefused};
  } else if (fieldName === 'departureMs' && isStopTooShort(times[index - 1], timeMs)) {
    return {code: 'shortStop', values: {time: formatTime(times[index - 1].timeMs)}, isRefused};
  }

  const isKnown = time => time.timeMs !== null;
  const stretches = [
    [times.slice(0, index).findLast(isKnown), times[index]],
    [times[index], times.slice(index + 1).find(isKnown)],
  ];
  for (const [from, to] of stretches) {
    const code = from && to && assessStretch(from, to);
    if (!code) continue;
    const values = {
      from: getStationName(from.station),
      to: getStationName(to.station),
      distance: formatDistance(to.station.distanceM - from.station.distanceM),
      duration: formatDurationWithUnits((to.timeMs - from.timeMs) / 1000),
    };
    return {code: from.station === to.station ? 'longStop' : code, values, isRefused};
  }

  const remainingM = station.distanceM - position?.progressM;
  if (remainingM > MAX_POSITION_OFFSET_M && position.timeMs >= timeMs - MAX_POSITION_AGE_MS) {
    const values = {distance: formatDistance(remainingM), time: formatTime(position.timeMs)};
    return {code: 'farAway', values, isRefused};
  }
  return null;
}
