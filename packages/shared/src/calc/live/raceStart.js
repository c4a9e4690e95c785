// When a recorded race began. A recording has `createdMs`, the press of Start, and an editable `startMs`.
import {HOUR_MS, MINUTE_MS, getRaceStartMs} from '../core/index.js';

// A runner who starts recording this close before the scheduled start is waiting for the gun.
const START_PEN_WINDOW_MS = 30 * MINUTE_MS;
const MIN_LATE_START_MS = 10 * MINUTE_MS;
const MAX_TARGET_OVERRUN = 1.5;
const UNPLANNED_DURATION_MS = 24 * HOUR_MS;
const LATE_START_PROMPT_MS = 15 * MINUTE_MS;

/** The scheduled start if the runner is waiting for it at `nowMs`, else undefined. */
export function findAwaitedStartMs(race, nowMs) {
  const waitMs = getRaceStartMs(race) - nowMs;
  return waitMs > 0 && waitMs <= START_PEN_WINDOW_MS ? getRaceStartMs(race) : undefined;
}

/** False for an uncorrected recording begun long before the race, whose elapsed time implies no progress. */
export const isStartCredible = (race, {startMs, createdMs}) =>
  startMs !== createdMs || startMs >= getRaceStartMs(race);

/** Whether a new, uncorrected recording began while the race was, by its schedule, under way. */
export function isLateStartLikely({race, targetS}, {startMs, createdMs}, nowMs) {
  const delayMs = createdMs - getRaceStartMs(race);
  return (
    startMs === createdMs &&
    nowMs - createdMs < LATE_START_PROMPT_MS &&
    delayMs >= MIN_LATE_START_MS &&
    delayMs < (targetS ? targetS * 1000 * MAX_TARGET_OVERRUN : UNPLANNED_DURATION_MS)
  );
}
