// The only module that imports phone-only libraries. Each adapter takes its library as a parameter.
import * as healthKit from '@kingstinct/react-native-healthkit';
import * as notifeeModule from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import * as documentPicker from '@react-native-documents/picker';
import mapbox from '@rnmapbox/maps';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import {
  AppState,
  Appearance,
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import buildConfig from 'react-native-config';
import {FileSystem as rangeFileSystem} from 'react-native-file-access';
import fileSystem from 'react-native-fs';
import geolocation from 'react-native-geolocation-service';
import hapticFeedback from 'react-native-haptic-feedback';
import * as keychain from 'react-native-keychain';
import * as localize from 'react-native-localize';
import * as permissionsIos from 'react-native-permissions';
import share from 'react-native-share';
import appPackage from '../../package.json';
import {createAppearance} from './createAppearance.js';
import {createAppleHealthStore} from './createAppleHealthStore.js';
import {createBatterySettings} from './createBatterySettings.js';
import {createClock} from './createClock.js';
import {createDateTimeInput} from './createDateTimeInput.jsx';
import {createFilePicker} from './createFilePicker.js';
import {createFileReceiver} from './createFileReceiver.js';
import {createHaptics} from './createHaptics.js';
import {createHealthConnectStore} from './createHealthConnectStore.js';
import {createKeyValueStorage} from './createKeyValueStorage.js';
import {createLinking} from './createLinking.js';
import {createLocationProvider} from './createLocationProvider.js';
import {createLogger} from './createLogger.js';
import {createMapStore} from './createMapStore.js';
import {createMapView} from './createMapView.jsx';
import {createNotificationScheduler} from './createNotificationScheduler.js';
import {createRegion} from './createRegion.js';
import {createSecureStorage} from './createSecureStorage.js';
import {createShareSheet} from './createShareSheet.js';
import {createStorageReserve} from './createStorageReserve.js';
import {createWakeLock} from './createWakeLock.js';
import {logUncaughtErrors} from './logUncaughtErrors.js';

function createHealthStore(linking) {
  if (Platform.OS === 'ios') return createAppleHealthStore({healthKit});
  // Loading this library can throw on iOS, where it has no native module.
  // eslint-disable-next-line no-undef
  const healthConnect = require('react-native-health-connect');
  return createHealthConnectStore({healthConnect, linking, apiLevel: Platform.Version});
}

export function createDeviceServices() {
  if (!buildConfig.API_URL)
    throw new Error('API_URL is not set; define it in app/.env before building.');
  const platform = Platform.OS;
  const clock = createClock({nativeClock: NativeModules.DeviceClock});
  const logger = createLogger({
    clock,
    keyValueStorage: createAsyncStorage('ridgepace-log'),
    environment: `Ridgepace ${appPackage.version}, ${platform} ${Platform.Version}`,
  });
  logUncaughtErrors({errorUtils: globalThis.ErrorUtils, logger});
  const linking = createLinking({nativeLinking: Linking, platform});
  const filePicker = createFilePicker({documentPicker, fileSystem, rangeFileSystem, logger});
  const mapOptions = {mapbox, logger, accessToken: buildConfig.MAPBOX_PUBLIC_TOKEN};
  return {
    config: {apiUrl: buildConfig.API_URL, privacyPolicyUrl: buildConfig.PRIVACY_POLICY_URL},
    clock,
    logger,
    keyValueStorage: createKeyValueStorage({asyncStorage: createAsyncStorage('ridgepace')}),
    secureStorage: createSecureStorage({keychain}),
    healthStore: createHealthStore(linking),
    locationProvider: createLocationProvider({
      geolocation,
      appState: AppState,
      apiLevel: Platform.Version,
      permissionsIos,
      permissionsAndroid: PermissionsAndroid,
      notifeeModule,
      platform,
    }),
    notificationScheduler: createNotificationScheduler({notifeeModule, platform, logger}),
    batterySettings: createBatterySettings({notifeeModule}),
    storageReserve: createStorageReserve({fileSystem}),
    filePicker,
    fileReceiver: createFileReceiver({linking, filePicker, logger, platform}),
    shareSheet: createShareSheet({share, fileSystem}),
    wakeLock: createWakeLock({keepAwake}),
    haptics: createHaptics({hapticFeedback}),
    region: createRegion({localize}),
    appearance: createAppearance({nativeAppearance: Appearance}),
    linking,
    mapStore: createMapStore(mapOptions),
    MapView: createMapView(mapOptions),
    DateTimeInput: createDateTimeInput({DateTimePicker, DateTimePickerAndroid, platform}),
  };
}
