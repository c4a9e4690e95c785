/** A running clock with an adjustable offset. `onOffsetChange` lets the caller persist the offset. */
export function createFakeClock({offsetMs = 0, onOffsetChange} = {}) {
  const clock = {
    getNowMs: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
      onOffsetChange?.(offsetMs);
    },
    setNowMs: nowMs => clock.advanceTime(nowMs - clock.getNowMs()),
  };
  return clock;
}
