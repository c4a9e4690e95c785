import {HOUR_MS, MINUTE_MS} from '../core/units.js';

export const START_ID = 'start';
export const FINISH_ID = 'finish';
/** In order of precedence. */
export const PASSAGE_SOURCES = ['correction', 'organiser', 'tap', 'crew', 'gps'];
/** How long before the scheduled start a crew can put the actual one. */
export const MAX_EARLY_START_MS = 12 * HOUR_MS;

// A source whose arrival is later than the accepted one by more than this timed another location.
const MAX_ARRIVAL_LAG_MS = 5 * MINUTE_MS;
const TIME_FIELDS = ['arrivalMs', 'departureMs'];

export const buildPassageId = ({raceId, stationId, source}) => `${raceId}:${stationId}:${source}`;

const getRank = ({source, isEstimated}) =>
  isEstimated ? PASSAGE_SOURCES.length : PASSAGE_SOURCES.indexOf(source);

/** `slots` holds the arrival and the departure of each station in course order, where known. */
const isInOrder = (slots, slotIndex, timeMs) =>
  slots.every((slot, index) => (index < slotIndex ? slot.timeMs <= timeMs : slot.timeMs >= timeMs));

/**
 * Merges the `passage` records of one race. Each time comes from the first source that has it, unless it
 * contradicts a time of higher precedence. `stationIds` is in course order, without the start.
 * `startMs` applies if no record has the start.
 */
export function resolvePassages({records, stationIds, startMs: scheduledStartMs}) {
  const indexesById = new Map(stationIds.map((id, index) => [id, index]));
  const getIndex = record => indexesById.get(record.stationId) ?? -1;
  const ranked = [...records].sort(
    (left, right) => getRank(left) - getRank(right) || getIndex(left) - getIndex(right),
  );
  const isOverruledBy = (record, other) =>
    getRank(other) < getRank(record) &&
    getIndex(other) >= 0 &&
    (other.arrivalMs ?? other.departureMs ?? Infinity) < record.departureMs;
  // A crew's start yields to the runner's own times, and lapses when the race moves to a later day.
  const isValidStart = record =>
    record.source !== 'crew' ||
    (record.departureMs >= scheduledStartMs - MAX_EARLY_START_MS &&
      !ranked.some(other => isOverruledBy(record, other)));
  const start = ranked.find(
    record => record.stationId === START_ID && record.departureMs != null && isValidStart(record),
  );
  const startMs = start?.departureMs ?? scheduledStartMs;
  const slots = [];
  const rejectedUntilMs = [];

  for (const record of ranked.filter(candidate => getIndex(candidate) >= 0)) {
    const index = getIndex(record);
    if (record.arrivalMs > slots[2 * index]?.timeMs + MAX_ARRIVAL_LAG_MS) continue;
    if ((record.arrivalMs ?? record.departureMs) <= rejectedUntilMs[index]) continue;
    TIME_FIELDS.forEach((name, offset) => {
      const [slotIndex, timeMs] = [2 * index + offset, record[name] ?? -Infinity];
      if (!slots[slotIndex] && timeMs >= startMs && isInOrder(slots, slotIndex, timeMs))
        slots[slotIndex] = {timeMs, record};
    });
    if (record.rejectedUntilMs) rejectedUntilMs[index] = record.rejectedUntilMs;
  }

  const passages = {};
  stationIds.forEach((id, index) => {
    const [arrival, departure] = [slots[2 * index], slots[2 * index + 1]];
    if (!arrival && !departure) return;
    const {source, distanceM = null, isEstimated = false} = (arrival ?? departure).record;
    passages[id] = {
      arrivalMs: arrival?.timeMs ?? null,
      departureMs: departure?.timeMs ?? null,
      source,
      departureSource: departure?.record.source ?? null,
      distanceM,
      isEstimated,
    };
  });
  return {startMs, hasStarted: Boolean(start), passages};
}
