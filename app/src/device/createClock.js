/** `nativeClock` is the app's own DeviceClock module. */
export function createClock({nativeClock}) {
  return {
    /** The system time, which the user or the network can set at any moment. */
    getNowMs: Date.now,

    /** Time since the phone started. Unlike `performance.now`, it continues while the phone sleeps. */
    getUptimeMs: () => nativeClock.getUptimeMs(),

    /** Hermes caches the time zone for the life of its runtime, and React Native never resets it. */
    isTimeZoneStale() {
      const date = new Date();
      return nativeClock.getUtcOffsetMinutes(date.getTime()) !== -date.getTimezoneOffset();
    },

    restartRuntime: () => nativeClock.restartRuntime(),
  };
}
