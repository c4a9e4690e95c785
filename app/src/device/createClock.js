import {DAY_MS} from '@ridgepace/shared';

// Two zones can share an offset for a part of the year.
const COMPARED_DAY_OFFSETS = [0, 91, 182, 273];

/** `nativeClock` is the app's own DeviceClock module. */
export function createClock({nativeClock}) {
  return {
    /** The system time, which the user or the network can set at any moment. */
    getNowMs: Date.now,

    /** Time since the phone started. Unlike `performance.now`, it continues while the phone sleeps. */
    getUptimeMs: () => nativeClock.getUptimeMs(),

    /**
     * Hermes caches the time zone for the life of its runtime. Returns the system's
     * `getOffsetMinutes(timeMs)` if that zone is outdated, else null, because native calls are slower.
     */
    findChangedTimeZone() {
      const getOffsetMinutes = timeMs => nativeClock.getUtcOffsetMinutes(timeMs);
      const hasChanged = COMPARED_DAY_OFFSETS.some(dayOffset => {
        const date = new Date(Date.now() + dayOffset * DAY_MS);
        return getOffsetMinutes(date.getTime()) !== -date.getTimezoneOffset();
      });
      return hasChanged ? getOffsetMinutes : null;
    },
  };
}
