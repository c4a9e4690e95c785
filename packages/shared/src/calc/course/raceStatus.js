import {
  HOUR_MS,
  countCalendarDays,
  getLocalDate,
  getRaceStartMs,
  getRaceWallClock,
} from '../core/index.js';

const RESULT_PROMPT_DAY_COUNT = 14;
// A race that starts just after midnight is due on the evening before.
const START_LEAD_MS = 3 * HOUR_MS;

/** 'planned', 'live', 'finished' or 'dnf'. `result` is null for a race without one. */
function getRaceStatus({result, isLive}) {
  if (isLive) return 'live';
  if (!result) return 'planned';
  return result.finishS == null ? 'dnf' : 'finished';
}

/**
 * Days until `race`, negative after it. The days around it are counted at the race, so that its day is
 * 0 wherever the phone is, and longer waits by the runner's own calendar.
 */
export function countDaysToRace(race, nowMs) {
  const dayCount = countCalendarDays(getRaceWallClock(race, nowMs).date, race.date);
  return dayCount <= 1 ? dayCount : Math.max(2, countCalendarDays(getLocalDate(nowMs), race.date));
}

/** `phase` is 'planning', then 'racing' from race day until the race is recorded or must be over, then 'over'. */
function locateInTime(race, status, {nowMs, hasRecording, getSlowEndS}) {
  const dayCount = countDaysToRace(race, nowMs);
  const timing = {dayCount, isUnderWay: false};
  if (status !== 'planned') return {...timing, phase: status === 'live' ? 'racing' : 'over'};
  const elapsedMs = nowMs - getRaceStartMs(race);
  if (dayCount > 0) return {...timing, phase: -elapsedMs > START_LEAD_MS ? 'planning' : 'racing'};
  if (dayCount < -RESULT_PROMPT_DAY_COUNT || hasRecording(race)) return {...timing, phase: 'over'};
  const slowEndS = elapsedMs < 0 ? 0 : getSlowEndS(race);
  const isUnderWay = elapsedMs >= 0 && elapsedMs < slowEndS * 1000;
  const isRacing = isUnderWay || (dayCount === 0 && slowEndS === 0);
  return {dayCount, isUnderWay, phase: isRacing ? 'racing' : 'over'};
}

const compareStarts = ({race: left}, {race: right}) =>
  getRaceStartMs(left) - getRaceStartMs(right) || (left.id < right.id ? -1 : 1);

/**
 * Groups races, each as `{race, result, status, phase, dayCount, isUnderWay}`. `targets` holds the live
 * race, then those under way or upcoming, from the soonest; `past` holds the rest from the latest.
 * `awaitingResult` is the latest recent race without a result, or null. On its day a race is past once
 * `hasRecording(race)`. `getSlowEndS(race)` is the longest likely time, or 0 if it is unknown.
 */
export function groupRaces({
  races,
  results,
  liveRaceId,
  nowMs,
  hasRecording = () => false,
  getSlowEndS = () => 0,
}) {
  const resultsById = new Map(results.map(result => [result.id, result]));
  const entries = races
    .map(race => {
      const result = resultsById.get(race.id) ?? null;
      const status = getRaceStatus({result, isLive: race.id === liveRaceId});
      const timing = locateInTime(race, status, {nowMs, hasRecording, getSlowEndS});
      return {race, result, status, ...timing};
    })
    .sort(compareStarts);
  const isLive = ({status}) => status === 'live';
  const isUpcoming = ({race, status, phase, dayCount}) =>
    status === 'planned' && (phase !== 'over' || (dayCount === 0 && !hasRecording(race)));
  const past = entries.filter(entry => !isLive(entry) && !isUpcoming(entry)).reverse();
  const awaitingResult = past.find(
    ({status, dayCount}) => status === 'planned' && dayCount >= -RESULT_PROMPT_DAY_COUNT,
  );
  return {
    targets: [...entries.filter(isLive), ...entries.filter(isUpcoming)],
    past,
    awaitingResult: awaitingResult ?? null,
  };
}
