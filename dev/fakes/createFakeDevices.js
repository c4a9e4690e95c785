import {createFakeBilling} from './billing.js';
import {createFakeClock, createFakePhoneClock} from './clock.js';
import {createFakeFilePicker} from './filePicker.js';
import {createFakeFileReceiver} from './fileReceiver.js';
import {createFakeHealthStore} from './healthStore.js';
import {createFakeKeyValueStorage} from './keyValueStorage.js';
import {createFakeLocationProvider} from './locationProvider.js';
import {createStrictLogger} from './logger.js';
import {createFakeMapStore} from './mapStore.js';
import {createFakeNotificationScheduler} from './notificationScheduler.js';
import {
  createFakeAppearance,
  createFakeBatterySettings,
  createFakeHaptics,
  createFakeLinking,
  createFakeRegion,
  createFakeSecureStorage,
  createFakeShareSheet,
  createFakeWakeLock,
} from './smallDevices.js';
import {createFakeStorageReserve} from './storageReserve.js';

/**
 * Every service except the components, so that the data layer also runs in plain Node.
 * `deviceState` has Map's `get` and `set`; fakes keep in it the JSON state that survives an app restart.
 */
export function createFakeDevices({
  apiUrl,
  platform = 'ios',
  deviceState = new Map(),
  keyValueStorage = createFakeKeyValueStorage(),
  clock: trueClock = createFakeClock({
    offsetMs: deviceState.get('clockOffsetMs'),
    onOffsetChange: offsetMs => deviceState.set('clockOffsetMs', offsetMs),
  }),
  openBrowser,
  chooseFiles,
  fetchMapResource,
}) {
  const clock = createFakePhoneClock({trueClock, deviceState});
  const logger = createStrictLogger({clock, deviceState});
  const linking = createFakeLinking({openBrowser});
  const device = {clock, deviceState, linking, logger, platform};
  const filePicker = createFakeFilePicker({...device, chooseFiles});
  return {
    config: {apiUrl},
    clock,
    logger,
    keyValueStorage,
    secureStorage: createFakeSecureStorage(keyValueStorage),
    healthStore: createFakeHealthStore(device),
    locationProvider: createFakeLocationProvider(device),
    notificationScheduler: createFakeNotificationScheduler(device),
    batterySettings: createFakeBatterySettings(device),
    storageReserve: createFakeStorageReserve({deviceState, keyValueStorage}),
    mapStore: createFakeMapStore({...device, fetchMapResource}),
    filePicker,
    fileReceiver: createFakeFileReceiver({...device, filePicker}),
    shareSheet: createFakeShareSheet(),
    wakeLock: createFakeWakeLock(),
    haptics: createFakeHaptics(),
    region: createFakeRegion(deviceState),
    appearance: createFakeAppearance(),
    linking,
    billing: createFakeBilling(device),
  };
}
