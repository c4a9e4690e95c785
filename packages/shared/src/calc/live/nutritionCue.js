import {computeIntake} from '../nutrition/intake.js';

/**
 * Intake for the `durationS` after `elapsedS`. Gels fall due by the race clock, and time already spent
 * never adds to the amounts, so the cue cannot prompt catching up. `nextGelInS` is null without gels.
 */
export function computeNutritionCue({settings, elapsedS, durationS, temperatureC}) {
  const gelsPerS = computeIntake({settings, durationS: 1}).gelCount;
  const dueGelCount = Math.round(gelsPerS * elapsedS);
  return {
    ...computeIntake({settings, durationS, temperatureC}),
    gelCount: Math.round(gelsPerS * (elapsedS + durationS)) - dueGelCount,
    dueGelCount,
    nextGelInS: gelsPerS > 0 ? (dueGelCount + 0.5) / gelsPerS - elapsedS : null,
  };
}
