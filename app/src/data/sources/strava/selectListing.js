import {DAY_MS, HOUR_MS, MINUTE_MS} from '@ridgepace/shared';

// Strava filters by activity time, not upload time, so each poll lists this whole window again.
const RECENT_WINDOW_MS = 60 * DAY_MS;

// Strava's policy limits a cache to 7 days and requires a deletion to show within 48 hours.
const LISTING_INTERVALS = {
  manual: {recentMs: 0, fullMs: HOUR_MS},
  webhook: {recentMs: HOUR_MS, fullMs: 6 * DAY_MS},
  polling: {recentMs: 15 * MINUTE_MS, fullMs: 2 * DAY_MS},
};

/** The listing that is due at `nowMs`, or null. Every listing spends quota that all athletes share. */
export function selectListing({state, link, isManual, nowMs}) {
  const automaticMode = link.hasWebhook ? 'webhook' : 'polling';
  const {recentMs, fullMs} = LISTING_INTERVALS[isManual ? 'manual' : automaticMode];
  // The absolute value keeps a clock that was set back from suspending imports.
  const isDue = (lastMs, intervalMs) => !lastMs || Math.abs(nowMs - lastMs) >= intervalMs;
  const isFull = link.changedActivityIds === null || isDue(state.fullListingMs, fullMs);
  if (!isFull && !isDue(state.recentListingMs, recentMs)) return null;
  return {
    isFull,
    startMs: nowMs,
    afterS: isFull ? 0 : Math.floor((nowMs - RECENT_WINDOW_MS) / 1000),
    beforeS: Math.floor((nowMs + DAY_MS) / 1000),
    lastPage: 0,
    batchCount: 0,
  };
}
