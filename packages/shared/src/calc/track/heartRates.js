import {normalizeHeartRate} from '../../schemas/activities.js';

// A reading after a longer interval follows a pause, and says nothing about it.
const MAX_READING_MS = 30_000;

/** Whole beats per minute, with 0 for a missing reading. Returns null if there is none at all. */
export function cleanHeartRates(heartRatesBpm) {
  if (!heartRatesBpm.some(normalizeHeartRate)) return null;
  return heartRatesBpm.map(bpm => normalizeHeartRate(bpm) ?? 0);
}

/** The mean over time of the readings of a track, or null. */
export function computeAverageHeartRate({timesMs, heartRatesBpm}) {
  let weightedSum = 0;
  let totalMs = 0;
  for (let index = 1; heartRatesBpm && index < timesMs.length; index++) {
    if (heartRatesBpm[index] === 0) continue;
    const intervalMs = timesMs[index] - timesMs[index - 1];
    const durationMs = intervalMs < MAX_READING_MS ? intervalMs : MAX_READING_MS;
    weightedSum += heartRatesBpm[index] * durationMs;
    totalMs += durationMs;
  }
  return normalizeHeartRate(weightedSum / totalMs);
}
