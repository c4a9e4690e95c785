import {HOUR_MS} from '@ridgepace/shared';
import {getPhone} from './controls.js';

const ACTIONS = {
  'Set the clock 3 h slow': ({clock}) => clock.stepSystemTime(-3 * HOUR_MS),
  'Set the clock 3 h fast': ({clock}) => clock.stepSystemTime(3 * HOUR_MS),
  'Correct the clock': ({clock}) => clock.correctSystemTime(),
  'Change time zone': ({clock}) => clock.changeTimeZone(60),
  'Leave 1 MB of storage': ({storageReserve}) => storageReserve.setFreeBytes(1e6),
  'Free up storage': ({storageReserve}) => storageReserve.setFreeBytes(),
  'Restrict the battery (Android)': ({batterySettings}) => batterySettings.setOptimized(true),
};

function applyAction(label) {
  ACTIONS[label](getPhone().services);
  getPhone().returnToForeground();
}

export function FaultsPanel() {
  return (
    <section>
      <h2>Phone faults</h2>
      <div className="row">
        {Object.keys(ACTIONS).map(label => (
          <button key={label} onClick={() => applyAction(label)}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
