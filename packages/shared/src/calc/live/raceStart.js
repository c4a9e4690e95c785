// When a recorded race began. A recording has `createdMs`, the press of Start, and an editable `startMs`.
import {HOUR_MS, MINUTE_MS, computeDistanceM, getRaceStartMs} from '../core/index.js';
import {isPaceSettled} from './createPaceModel.js';
import {JUMP_M, MAX_FOOT_SPEED_M_PER_S} from './progressGuard.js';

// A runner who starts recording this close before the scheduled start is waiting for the gun.
const MAX_WAIT_MS = 12 * HOUR_MS;
const MIN_LATE_START_MS = 10 * MINUTE_MS;
const MAX_TARGET_OVERRUN = 1.5;
const UNPLANNED_DURATION_MS = 24 * HOUR_MS;
const LATE_START_PROMPT_MS = 15 * MINUTE_MS;

const START_AREA_M = 150;
const MIN_DEPARTURE_SPEED_M_PER_S = 0.5;
const MIN_WAIT_MS = 30_000;
export const START_TOLERANCE_MS = 45_000;
// A departure is the start after this distance; before the scheduled start it may be a warm-up.
const DEPARTURE_M = {started: 400, waiting: 5000};
// Further on, a runner who leaves the start again has come back to retire.
const MAX_WARM_UP_M = 2000;
// Trail races are timed from the gun, and their last runners can cross the line this much later.
const MAX_CROWD_DELAY_MS = 10 * MINUTE_MS;
// A runner who stands nearer to the line is waiting for a late gun or a wave, not for the crowd.
const MIN_CROWD_DEPTH_M = 60;

const isUnderWay = ({targetS}, elapsedMs) =>
  elapsedMs >= 0 &&
  elapsedMs < (targetS ? targetS * 1000 * MAX_TARGET_OVERRUN : UNPLANNED_DURATION_MS);

/** Whether the fixes can no longer move the start. */
export const isStartFinal = ({source}) => source === 'runner' || source === 'resumed';

/**
 * The `startMs` and `start` of a recording begun at `nowMs`. `earlierMs` is the start of a part that was
 * run before it, if any. `start.source` is 'press', 'schedule', 'line', 'resumed' or 'runner'. `expectedMs`
 * is the scheduled start, `offsetM` the runner's distance from the line when the clock began, `lineMs` when
 * they left it, and `joined` the first `{timeMs, progressM}` if that was not seen, with the `pace` after it.
 */
export function createRaceStart(plan, nowMs, {earlierMs, isGpsOff}) {
  const expectedMs = getRaceStartMs(plan.race);
  const describeStart = (startMs, source) => ({
    startMs,
    start: {source, expectedMs, departure: null, offsetM: null, lineMs: null, joined: null},
  });
  if (isUnderWay(plan, nowMs - earlierMs)) return describeStart(earlierMs, 'resumed');
  const isWaiting = expectedMs > nowMs && expectedMs - nowMs <= MAX_WAIT_MS;
  // No fix will show that the runner is already on the course.
  const isLate = isGpsOff && isUnderWay(plan, nowMs - expectedMs);
  return isWaiting || isLate
    ? describeStart(expectedMs, 'schedule')
    : describeStart(nowMs, 'press');
}

/** The `startMs` and `start` of a recording once the scheduled start has been edited. */
export function rescheduleRaceStart(plan, {startMs, createdMs, isGpsOff, details: {start}}) {
  const expectedMs = getRaceStartMs(plan.race);
  if (isStartFinal(start) || start.lineMs || expectedMs === start.expectedMs)
    return {startMs, start};
  if (start.source === 'schedule' && Math.abs(expectedMs - startMs) <= MAX_WAIT_MS)
    return {startMs: expectedMs, start: {...start, expectedMs, offsetM: null}};
  const next = createRaceStart(plan, createdMs, {isGpsOff});
  return {...next, start: {...next.start, joined: start.joined}};
}

/** False for an uncorrected recording begun long before the race, whose elapsed time implies no progress. */
export const isStartCredible = (race, {startMs, createdMs}) =>
  startMs !== createdMs || startMs >= getRaceStartMs(race);

function isBegunMidRace(plan, {createdMs, details: {start}}, minDelayMs) {
  const delayMs = createdMs - start.expectedMs;
  return start.source === 'press' && delayMs >= minDelayMs && isUnderWay(plan, delayMs);
}

/** Whether a new, uncorrected recording began while the race was, by its schedule, under way. */
export const isLateStartLikely = (plan, recording, nowMs) =>
  nowMs - recording.createdMs < LATE_START_PROMPT_MS &&
  isBegunMidRace(plan, recording, MIN_LATE_START_MS);

/** The pass that follows from `departure`. Without a gap it is the furthest: a nearer one was run earlier. */
function findContinuationM({progressM, seenMs}, passesM, timeMs) {
  const reachM = JUMP_M + (MAX_FOOT_SPEED_M_PER_S * (timeMs - seenMs)) / 1000;
  return passesM
    .filter(passM => passM > progressM - JUMP_M && passM < progressM + reachM)
    .at(timeMs - seenMs <= MINUTE_MS ? -1 : 0);
}

/**
 * Follows the runner from the start area. The departure is the `{timeMs, fromM}` since which they have
 * kept moving along the course, up to `progressM` at `seenMs`. `passesM` are the possible race distances.
 * While the clock `isWaiting` the area is longer, because the real line can be some way along the file.
 */
function advanceDeparture(departure, passesM, {timeMs, isWaiting}) {
  const isContinuous = timeMs - departure?.seenMs <= MINUTE_MS;
  const isLineMoved = departure?.fromM > START_AREA_M;
  // After a gap in the start area, the moment of leaving is unknown.
  if (!isContinuous && departure?.progressM <= (isLineMoved ? DEPARTURE_M.started : START_AREA_M))
    return advanceDeparture(null, passesM, {timeMs, isWaiting});
  const isAreaLong = isLineMoved || (isWaiting && isContinuous);
  const areaM = isAreaLong ? DEPARTURE_M.started : START_AREA_M;
  const continuationM = departure && findContinuationM(departure, passesM, timeMs);
  const hasLeft = isContinuous && departure.progressM > areaM && continuationM > areaM;
  const nearM = hasLeft ? undefined : passesM.find(passM => passM <= areaM);
  if (nearM === undefined)
    return continuationM ? {...departure, progressM: continuationM, seenMs: timeMs} : departure;
  const slowestM = (MIN_DEPARTURE_SPEED_M_PER_S * (timeMs - departure?.timeMs)) / 1000;
  const origin =
    nearM - departure?.fromM >= slowestM
      ? departure
      : {timeMs, fromM: nearM, sinceMs: isContinuous ? departure.sinceMs : timeMs};
  return {...origin, progressM: nearM, seenMs: timeMs};
}

/** The `startMs` and `start` fields once `departure` has proved to be the start. */
function settleDeparture({race}, {startMs, details}, departure) {
  const {timeMs, fromM, progressM, seenMs, sinceMs} = departure;
  const hasWaited = timeMs - sinceMs >= MIN_WAIT_MS;
  const unseenMs = hasWaited ? 0 : (fromM * (seenMs - timeMs)) / (progressM - fromM);
  const lineMs = Math.round(timeMs - unseenMs);
  const delayMs = lineMs - startMs;
  // Without fixes of a wait, a late departure may be a later lap or a slow first fix.
  if (delayMs > 0 && !hasWaited) return {lineMs: startMs};
  const isInCrowd = race.type !== 'road' && details.start.offsetM >= MIN_CROWD_DEPTH_M;
  const maxDelayMs = isInCrowd ? MAX_CROWD_DELAY_MS : START_TOLERANCE_MS;
  if (delayMs >= -START_TOLERANCE_MS / 2 && delayMs <= maxDelayMs) return {lineMs};
  return Math.abs(lineMs - getRaceStartMs(race)) <= START_TOLERANCE_MS
    ? {lineMs, startMs: getRaceStartMs(race), source: 'schedule'}
    : {lineMs, startMs: lineMs, source: hasWaited ? 'line' : details.start.source};
}

/** Whether `progress` is the first on the course, or the matcher has revised that one. */
function isJoining({start: {lineMs, joined}, progress, guard: {jump, unseenAtM}}) {
  if (lineMs || progress.furthest.progressM <= START_AREA_M) return false;
  return (
    !joined || (jump?.before.timeMs === null && Math.abs(unseenAtM - joined.progressM) > JUMP_M)
  );
}

function advanceJoin(details) {
  const {start, progress, matcherState} = details;
  if (isJoining(details)) return {...start, joined: progress.furthest};
  return start.joined && !start.joined.pace && matcherState && isPaceSettled(matcherState.pace)
    ? {...start, joined: {...start.joined, pace: matcherState.pace}}
    : start;
}

/**
 * The `{startMs, start}` of `recording` after `point`, which is at one of the distances `listPassesM()`.
 * With a new `startMs` progress begins again, from `restartM` unless that is null.
 */
export function advanceRaceStart(plan, recording, {listPassesM, point: {lat, lon, timeMs}}) {
  const {startMs, createdMs, details} = recording;
  const furthestM = details.progress.furthest.progressM;
  const start = advanceJoin(details);
  if (isStartFinal(start) || furthestM > MAX_WARM_UP_M) return {startMs, start};

  const passesM = listPassesM();
  const isWaiting = timeMs <= startMs;
  const departure = advanceDeparture(start.departure, passesM, {timeMs, isWaiting});
  const departureM = DEPARTURE_M[isWaiting ? 'waiting' : 'started'];
  if (departure?.seenMs === timeMs && departure.progressM >= departureM) {
    const {startMs: newMs = startMs, ...fields} = settleDeparture(plan, recording, departure);
    const settled = {...start, ...fields, departure: null, joined: null};
    return {startMs: newMs, start: settled, restartM: departure.progressM};
  }
  const reachM = Math.max(START_AREA_M, (MAX_FOOT_SPEED_M_PER_S * (timeMs - createdMs)) / 1000);
  if (furthestM === 0 && passesM[0] > reachM && isBegunMidRace(plan, recording, 0))
    return {startMs: start.expectedMs, start: {...start, source: 'schedule'}, restartM: null};
  const line = plan.profile.getPointAt(0);
  const offsetM =
    start.offsetM ?? (timeMs > startMs ? computeDistanceM(line.lat, line.lon, lat, lon) : null);
  return {startMs, start: {...start, departure, offsetM}};
}
