// A stopwatch is `{startMs, resumedAtMs, pausedAtMs, pausedMs, endMs}`. It holds only timestamps, so it
// stays correct while the app is suspended.

export const createStopwatch = nowMs => ({
  startMs: nowMs,
  resumedAtMs: nowMs,
  pausedAtMs: null,
  pausedMs: 0,
  endMs: null,
});

/** Seconds from the start to `nowMs`, or to the pause or the end, without earlier pauses. */
export function getActiveS({startMs, pausedAtMs, pausedMs, endMs}, nowMs) {
  return Math.max(0, ((pausedAtMs ?? endMs ?? nowMs) - startMs - pausedMs) / 1000);
}

/** The fields that change when the stopwatch resumes at `nowMs`. */
export const resumeStopwatch = ({pausedAtMs, pausedMs}, nowMs) => ({
  resumedAtMs: nowMs,
  pausedAtMs: null,
  pausedMs: pausedMs + nowMs - (pausedAtMs ?? nowMs),
});
