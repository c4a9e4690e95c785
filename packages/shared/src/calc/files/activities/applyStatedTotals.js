import {normalizeHeartRate} from '../../../schemas/activities.js';
import {MAX_PAUSE_MS} from './repairTimes.js';

// A track with less of the stated distance than this cannot tell how long the runner moved.
const MIN_COVERED_SHARE = 0.9;

export const isCoveredByTrack = (totals, summary) =>
  summary !== null && !(summary.distanceM < MIN_COVERED_SHARE * totals.distanceM);

function resolveTimes(totals, summary, isPartial) {
  const trackStartMs = summary && Date.parse(summary.startAt);
  const startMs = totals.startMs ?? trackStartMs;
  const timerTimeS = totals.timerTimeS > 0 ? totals.timerTimeS : undefined;
  const trackSpanS = summary ? (trackStartMs - startMs) / 1000 + summary.elapsedTimeS : 0;
  // TCX states a lap's totals before its points, so those of a truncated file reach beyond its track.
  const untrackedS = isPartial && timerTimeS > trackSpanS ? timerTimeS - trackSpanS : 0;
  // The timer also runs while the runner stands at an aid station.
  const movingTimeS = isCoveredByTrack(totals, summary)
    ? Math.min(summary.movingTimeS + untrackedS, timerTimeS ?? Infinity)
    : (timerTimeS ?? totals.elapsedTimeS ?? Math.max(0, trackSpanS));
  const ownElapsedS = Math.max(trackSpanS, movingTimeS);
  // A jump of the clock can be part of the stated elapsed time.
  const isElapsedPlausible =
    totals.elapsedTimeS >= MIN_COVERED_SHARE * movingTimeS &&
    totals.elapsedTimeS < ownElapsedS + MAX_PAUSE_MS / 1000;
  const elapsedTimeS = Math.round(isElapsedPlausible ? totals.elapsedTimeS : ownElapsedS);
  return {
    startAt: new Date(startMs ?? 0).toISOString(),
    movingTimeS: Math.min(Math.round(movingTimeS), elapsedTimeS),
    elapsedTimeS,
  };
}

/**
 * An activity's figures. The `totals` that its file states outrank the `summary` of its track, as they are
 * what the watch showed. `summary` is null without a track.
 */
export function applyStatedTotals(
  totals,
  summary,
  {hasElevations = false, isPartial = false} = {},
) {
  // Devices without an altimeter state a gain of 0 beside GPS altitudes.
  const statedGainM = hasElevations
    ? totals.elevGainM || (totals.elevLossM ? 0 : undefined)
    : totals.elevGainM;
  const isGainStated = totals.elevGainM !== undefined && statedGainM !== undefined;
  const elevGainM = isGainStated ? statedGainM : (summary?.elevGainM ?? 0);
  const statedLossM = isGainStated ? totals.elevLossM : undefined;
  const netRiseM = summary ? summary.elevGainM - summary.elevLossM : 0;
  return {
    isGainStated,
    fields: {
      ...resolveTimes(totals, summary, isPartial),
      distanceM: Math.round(totals.distanceM ?? summary.distanceM),
      elevGainM,
      elevLossM: statedLossM ?? Math.max(0, elevGainM - netRiseM),
      isElevationUnknown: !isGainStated && !hasElevations,
      isLossEstimated: isGainStated && !hasElevations && statedLossM === undefined,
      averageHeartRateBpm:
        normalizeHeartRate(totals.averageHeartRateBpm) ?? summary?.averageHeartRateBpm ?? null,
      trackPolyline: summary?.trackPolyline ?? null,
      omittedParts: [],
    },
  };
}
