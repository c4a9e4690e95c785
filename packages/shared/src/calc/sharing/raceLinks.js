// The rules of race links, for the phone, the server and the page. It imports no schema library.
import {DAY_MS, MINUTE_MS} from '../core/units.js';
import {
  FINISH_ID,
  MAX_EARLY_START_MS,
  START_ID,
  resolvePassages,
} from '../passages/resolvePassages.js';

export const RACE_LINK_PERIODS = {
  beforeStartMs: 30 * DAY_MS,
  afterEndMs: DAY_MS,
  afterLimitMs: 7 * DAY_MS,
};

// An organiser's clock or a watch can be a little ahead.
const MAX_ENTRY_LEAD_MS = 5 * MINUTE_MS;

function findEnding({finishS, withdrawal}, {startMs, passages}) {
  const arrivalMs = passages[FINISH_ID]?.arrivalMs ?? null;
  if (finishS !== null) return {finishS, timeMs: arrivalMs ?? startMs + finishS * 1000};
  if (arrivalMs !== null && !withdrawal?.isConfirmed)
    return {finishS: Math.round((arrivalMs - startMs) / 1000), timeMs: arrivalMs};
  if (!withdrawal) return null;
  // A runner who reaches a later station has only stopped recording.
  const lastArrivalMs = Math.max(...Object.values(passages).map(passage => passage.arrivalMs));
  if (lastArrivalMs > withdrawal.timeMs + MAX_ENTRY_LEAD_MS && !withdrawal.isConfirmed) return null;
  return {finishS: null, timeMs: Math.max(withdrawal.timeMs, lastArrivalMs)};
}

/** A live race that was abandoned before the scheduled start belongs to a date that the race no longer has. */
function omitPostponedAttempt(progress) {
  const {scheduledStartMs, records, withdrawal} = progress;
  if (!withdrawal || withdrawal.isConfirmed || withdrawal.timeMs >= scheduledStartMs)
    return progress;
  const isLater = record => (record.departureMs ?? record.arrivalMs) > withdrawal.timeMs;
  return {...progress, records: records.filter(isLater), withdrawal: null};
}

/**
 * The result of `resolvePassages` for a race link's `progress`, with its `ending`: null, or
 * `{timeMs, finishS}`, where `finishS` is null for a runner who has left the race.
 */
export function resolveSharedProgress(schedule, progress) {
  const currentProgress = omitPostponedAttempt(progress);
  const resolved = resolvePassages({
    records: currentProgress.records,
    stationIds: schedule.stations.map(station => station.id),
    startMs: progress.scheduledStartMs,
  });
  return {...resolved, ending: findEnding(currentProgress, resolved)};
}

/** `limitS` is the race's time limit, or else the slow end of its range. */
export function computeLinkExpiryMs({schedule, progress, limitS}) {
  const {ending} = resolveSharedProgress(schedule, progress);
  return Math.min(
    progress.scheduledStartMs + limitS * 1000 + RACE_LINK_PERIODS.afterLimitMs,
    (ending?.timeMs ?? Infinity) + RACE_LINK_PERIODS.afterEndMs,
  );
}

/** Why a crew entry cannot be stored: 'unknownStation', 'future' or 'beforeRaceDay'. Otherwise null. */
export function findEntryFault({stationId, fieldName, timeMs}, {schedule, progress, nowMs}) {
  const isStart = stationId === START_ID;
  const isKnown = isStart
    ? fieldName === 'departureMs'
    : schedule.stations.some(({id}) => id === stationId) &&
      (stationId !== FINISH_ID || fieldName === 'arrivalMs');
  if (!isKnown) return 'unknownStation';
  if (timeMs === null) return null;
  if (timeMs > nowMs + MAX_ENTRY_LEAD_MS) return 'future';
  return isStart && timeMs < progress.scheduledStartMs - MAX_EARLY_START_MS
    ? 'beforeRaceDay'
    : null;
}
