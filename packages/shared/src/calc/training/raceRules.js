export const REDUCED_RESUME_FACTOR = 0.6;
export const MAX_REDUCED_GAP_DAYS = 28;

const MIN_LONG_ULTRA_M = 70_000;
const RECOVERY_DAYS = [
  {belowM: 30_000, restDays: 2, easyDays: 5},
  {belowM: 60_000, restDays: 4, easyDays: 14},
  {belowM: 120_000, restDays: 7, easyDays: 21},
  {belowM: Infinity, restDays: 10, easyDays: 28},
];

/** Days without running and days without hard work after covering `distanceM`, both from race day. */
export function getRecoveryDays(distanceM) {
  const {restDays, easyDays} = RECOVERY_DAYS.find(({belowM}) => distanceM < belowM);
  return {restDays, easyDays};
}

export const isLongUltra = race => race.distanceM >= MIN_LONG_ULTRA_M;

/** 'A', 'B' or 'C'. `race.priority` is the runner's choice, which the target and a long ultra override. */
export const getRacePriority = (race, targetRaceId) =>
  isLongUltra(race) || (targetRaceId && race.id === targetRaceId) ? 'A' : (race.priority ?? 'B');

/** How the plan continues after `missedDayCount` days: 'none', 'repeat', 'reduce' or 'restart'. */
export function classifyTrainingGap(missedDayCount) {
  if (missedDayCount < 7) return 'none';
  if (missedDayCount < 14) return 'repeat';
  return missedDayCount <= MAX_REDUCED_GAP_DAYS ? 'reduce' : 'restart';
}

export const getRequiredLongRunM = raceDistanceM => Math.min(0.6 * raceDistanceM, 30_000);
