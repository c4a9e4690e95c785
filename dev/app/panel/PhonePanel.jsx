import {DAY_MS, HOUR_MS} from '@ridgepace/shared';
import {browserDeviceState} from '../browserDevice.js';
import {callControl, getPhone, getPhoneWindow, usePolledValue} from './controls.js';

const MAX_CLOCK_SKEW_MS = 5000;
const FONT_SCALES = [1, 1.5, 2];

/** Also moves the server's clock to the phone's, so that a replay or a jump applies to both. */
async function readPhoneState() {
  const {isOffline, serverNowMs} = await callControl('getState');
  const {clock} = getPhone().services;
  const trueMs = clock.trueClock.getNowMs();
  if (Math.abs(trueMs - serverNowMs) > MAX_CLOCK_SKEW_MS) await callControl('setNowMs', trueMs);
  return {isOffline, nowMs: clock.getNowMs()};
}

const restartApp = () => getPhoneWindow().location.reload();

function changeClock(updateClock) {
  updateClock(getPhone().services.clock);
  getPhone().returnToForeground();
}

function selectPlatform(event) {
  browserDeviceState.set('platform', event.target.value);
  restartApp();
}

function selectRegion({target: {value: countryCode}}) {
  getPhone().services.region.setRegion({countryCode, uses24HourClock: countryCode !== 'US'});
  getPhone().returnToForeground();
}

function selectFontScale(event) {
  const fontScale = Number(event.target.value);
  browserDeviceState.set('fontScale', fontScale);
  getPhone().setFontScale(fontScale);
}

export function PhonePanel() {
  const state = usePolledValue(readPhoneState);
  return (
    <section>
      <h2>Phone</h2>
      <div className="row">
        <button onClick={restartApp}>Restart app</button>
        <button onClick={() => getPhone().returnToForeground()}>Return to foreground</button>
        <button onClick={() => callControl('setPhoneOffline', !state?.isOffline)}>
          {state?.isOffline ? 'Go online' : 'Go offline'}
        </button>
        <select
          aria-label="Platform"
          defaultValue={browserDeviceState.get('platform')}
          onChange={selectPlatform}
        >
          <option value="ios">iPhone</option>
          <option value="android">Android</option>
        </select>
        <select
          aria-label="Region"
          defaultValue={browserDeviceState.get('region')?.countryCode}
          onChange={selectRegion}
        >
          <option value="GB">UK, 24-hour</option>
          <option value="US">US, 12-hour</option>
        </select>
        <select
          aria-label="Text size"
          defaultValue={browserDeviceState.get('fontScale')}
          onChange={selectFontScale}
        >
          {FONT_SCALES.map(fontScale => (
            <option key={fontScale} value={fontScale}>
              Text {100 * fontScale}%
            </option>
          ))}
        </select>
      </div>
      <p>Clock: {state && new Date(state.nowMs).toLocaleString('en-GB')}</p>
      <div className="row">
        <button onClick={() => changeClock(clock => clock.advanceTime(HOUR_MS))}>+1 hour</button>
        <button onClick={() => changeClock(clock => clock.advanceTime(DAY_MS))}>+1 day</button>
        <button onClick={() => changeClock(clock => clock.setNowMs(Date.now()))}>Real time</button>
      </div>
    </section>
  );
}
