import {createClock} from '../../app/src/device/createClock.js';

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

/**
 * The phone's clocks, over `trueClock`, which it may share with a server. `advanceTime` lets time pass;
 * `stepSystemTime` only sets the phone's clock, as its user or the network can.
 */
export function createFakePhoneClock({trueClock, deviceState}) {
  let state = deviceState.get('phoneClock') ?? {errorMs: 0, bootMs: 0};
  let lastUptimeMs = 0;
  let zoneChangeMinutes = 0;

  function updateState(changes) {
    state = {...state, ...changes};
    deviceState.set('phoneClock', state);
  }

  const nativeClock = {
    getUptimeMs() {
      const nowMs = trueClock.getNowMs();
      // Uptime never decreases, so turning `trueClock` back is a step too.
      if (nowMs - state.bootMs < lastUptimeMs) updateState({bootMs: nowMs - lastUptimeMs});
      return (lastUptimeMs = nowMs - state.bootMs);
    },
    getUtcOffsetMinutes: timeMs => zoneChangeMinutes - new Date(timeMs).getTimezoneOffset(),
  };

  return {
    ...trueClock,
    ...createClock({nativeClock}),
    trueClock,
    getNowMs: () => trueClock.getNowMs() + state.errorMs,
    stepSystemTime: stepMs => updateState({errorMs: state.errorMs + stepMs}),
    correctSystemTime: () => updateState({errorMs: 0}),
    /** Moves the system's time zone but, as on Hermes, not that of `Date`. */
    changeTimeZone: minutes => void (zoneChangeMinutes += minutes),
    resetUptime() {
      lastUptimeMs = 0;
      updateState({bootMs: trueClock.getNowMs()});
    },
  };
}
