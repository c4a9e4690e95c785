/** The time of `clock` plus `offsetMs`, as a value for a timestamptz parameter. */
export const getClockDate = (clock, offsetMs = 0) => new Date(clock.getNowMs() + offsetMs);
