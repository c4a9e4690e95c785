// Smaller differences are drift, or the interval between reading the two clocks.
const STEP_THRESHOLD_MS = 2000;

/**
 * The time during a recording: the system time at its start plus the uptime since, so setting the
 * phone's clock changes nothing. Outside a recording it is the system time.
 */
export function createRaceClock(systemClock) {
  // Race time minus uptime, and race time minus system time.
  let bootTimeMs = null;
  let offsetMs = 0;

  function getNowMs() {
    const systemMs = systemClock.getNowMs();
    const differenceMs =
      bootTimeMs === null ? 0 : bootTimeMs + systemClock.getUptimeMs() - systemMs;
    if (Math.abs(differenceMs) <= STEP_THRESHOLD_MS) offsetMs = 0;
    else if (Math.abs(differenceMs - offsetMs) > STEP_THRESHOLD_MS) offsetMs = differenceMs;
    return systemMs + offsetMs;
  }

  /** Uptime does not cover a reboot, so the system clock measures that interval. */
  function resumeTimeMs(state, uptimeMs) {
    const estimatedMs = systemClock.getNowMs() + state.offsetMs;
    const hasRebooted = uptimeMs < state.uptimeMs || estimatedMs - uptimeMs > state.timeMs;
    return hasRebooted
      ? Math.max(estimatedMs, state.timeMs + uptimeMs)
      : state.timeMs + uptimeMs - state.uptimeMs;
  }

  return {
    getNowMs,

    /** The system time of the race time `timeMs`, as a scheduled notification needs it. */
    convertToSystemMs(timeMs) {
      getNowMs();
      return timeMs - offsetMs;
    },

    /** JSON from which `startClock` continues after a kill. */
    getState: () => ({timeMs: getNowMs(), uptimeMs: systemClock.getUptimeMs(), offsetMs}),

    startClock(state) {
      const uptimeMs = systemClock.getUptimeMs();
      bootTimeMs = (state ? resumeTimeMs(state, uptimeMs) : systemClock.getNowMs()) - uptimeMs;
    },

    stopClock: () => void (bootTimeMs = null),
  };
}
