import {countCalendarDays} from '../core/index.js';

const RESULT_PROMPT_DAY_COUNT = 14;

/** 'planned', 'live', 'finished' or 'dnf'. `result` is null for a race without one. */
export function getRaceStatus({result, isLive}) {
  if (isLive) return 'live';
  if (!result) return 'planned';
  return result.finishS == null ? 'dnf' : 'finished';
}

const getSortKey = ({race}) => `${race.date} ${race.startTime} ${race.id}`;

/**
 * Groups races, each as `{race, result, status, isUnderWay}`. `targets` holds the live race, then those
 * under way or upcoming, from the soonest; `past` holds the rest from the latest. `awaitingResult` is
 * the latest recent race without a result, or null. A race of `today` is past once `hasRecording(race)`.
 */
export function groupRaces({
  races,
  results,
  liveRaceId,
  today,
  hasRecording = () => false,
  isUnderWay = () => false,
}) {
  const resultsById = new Map(results.map(result => [result.id, result]));
  const entries = races
    .map(race => {
      const result = resultsById.get(race.id) ?? null;
      const status = getRaceStatus({result, isLive: race.id === liveRaceId});
      return {race, result, status, isUnderWay: status === 'planned' && isUnderWay(race)};
    })
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
  const isLive = ({status}) => status === 'live';
  const isAhead = race => race.date > today || (race.date === today && !hasRecording(race));
  const isUpcoming = entry =>
    entry.isUnderWay || (entry.status === 'planned' && isAhead(entry.race));
  const past = entries.filter(entry => !isLive(entry) && !isUpcoming(entry)).reverse();
  const awaitingResult = past.find(
    ({race, status}) =>
      status === 'planned' && countCalendarDays(race.date, today) <= RESULT_PROMPT_DAY_COUNT,
  );
  return {
    targets: [...entries.filter(isLive), ...entries.filter(isUpcoming)],
    past,
    awaitingResult: awaitingResult ?? null,
  };
}
