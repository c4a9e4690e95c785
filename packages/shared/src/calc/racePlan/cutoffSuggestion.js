import {DAY_MS, countCalendarDays, getRaceStartMs, getRaceWallClock} from '../core/index.js';
import {RACE_PLAN_LIMITS} from '../../schemas/racePlan.js';
import {resolveCutoffS} from './schedule.js';

// A rough allowance that only preselects a day, a time or a reading of a table.
export const TYPICAL_CUTOFF_PACE_S_PER_EFFORT_KM = 570;
const SUGGESTION_STEP_S = 1800;

/** A likely cut-off at `distanceM`, in seconds, counted from the last earlier checkpoint that has one. */
export function estimateCutoffS({race, profile, checkpoints, distanceM}) {
  const previous = checkpoints.findLast(
    checkpoint => checkpoint.cutoff && checkpoint.distanceM < distanceM,
  );
  const effortShare =
    profile.getEffortShare(distanceM) - profile.getEffortShare(previous?.distanceM ?? 0);
  const allowanceS = effortShare * profile.effortKm * TYPICAL_CUTOFF_PACE_S_PER_EFFORT_KM;
  return (
    (resolveCutoffS(race, previous?.cutoff) ?? 0) +
    Math.ceil(allowanceS / SUGGESTION_STEP_S) * SUGGESTION_STEP_S
  );
}

/** Race-local `{dayOffset, time}` at `elapsedS` after the start. */
export function convertToClockCutoff(race, elapsedS) {
  const {date, time} = getRaceWallClock(race, getRaceStartMs(race) + elapsedS * 1000);
  return {kind: 'clock', dayOffset: countCalendarDays(race.date, date), time};
}

/** The day on which race-local `time` falls after the start and nearest to `expectedS`. */
export function inferCutoffDayOffset({race, time, expectedS}) {
  const expectedDayOffset = convertToClockCutoff(race, expectedS).dayOffset;
  const [nearest] = [-1, 0, 1]
    .map(shift => expectedDayOffset + shift)
    .map(dayOffset => ({
      dayOffset,
      cutoffS: resolveCutoffS(race, {kind: 'clock', dayOffset, time}),
    }))
    .filter(({cutoffS}) => cutoffS > 0)
    .sort(
      (left, right) => Math.abs(left.cutoffS - expectedS) - Math.abs(right.cutoffS - expectedS),
    );
  return nearest.dayOffset;
}

/** The day offsets to offer: enough for twice the typical allowance, and for `selectedDayOffset`. */
export function listCutoffDayOffsets(profile, selectedDayOffset) {
  const spanMs = 2 * profile.effortKm * TYPICAL_CUTOFF_PACE_S_PER_EFFORT_KM * 1000;
  const lastDayOffset = Math.min(
    RACE_PLAN_LIMITS.maxCutoffDayOffset,
    Math.max(Math.ceil(spanMs / DAY_MS), selectedDayOffset),
  );
  return Array.from({length: lastDayOffset + 1}, (_, dayOffset) => dayOffset);
}
