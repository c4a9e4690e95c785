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
 * Groups races, each as `{race, result, status}`. `targets` holds the live race, then the upcoming ones
 * from the soonest; `past` holds the rest from the latest. `awaitingResult` is the latest recent race
 * without a result, or null. A race of `today` is past as soon as `hasRecording(race)` holds.
 */
export function groupRaces({races, results, liveRaceId, today, hasRecording = () => false}) {
  const resultsById = new Map(results.map(result => [result.id, result]));
  const entries = races
    .map(race => {
      const result = resultsById.get(race.id) ?? null;
      return {race, result, status: getRaceStatus({result, isLive: race.id === liveRaceId})};
    })
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
  const isLive = ({status}) => status === 'live';
  const isUpcoming = ({race, status}) =>
    status === 'planned' && (race.date > today || (race.date === today && !hasRecording(race)));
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
