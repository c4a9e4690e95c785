import {runWithErrorCode} from '@ridgepace/shared';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;
const SERVICE_CHANNEL_ID = 'recording';

const WATCH_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  interval: 5000,
  fastestInterval: 5000,
  showsBackgroundLocationIndicator: true,
  // Satellites are sufficient, so declining Google's network location must not prevent updates.
  forceRequestLocation: true,
  showLocationDialog: false,
};

function convertPosition({coords, timestamp}) {
  // An absent altitude has a negative accuracy on iOS, and is exactly 0 on Android.
  const hasAltitude = !(coords.altitudeAccuracy < 0) && coords.altitude !== 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    elevationM: hasAltitude ? coords.altitude : null,
    accuracyM: coords.accuracy,
    timeMs: Math.round(timestamp),
  };
}

function createIosPlatform({geolocation, checkLocationAccuracy}) {
  // The system prompts only while the status is undetermined, so a request is also a check.
  async function requestPermission() {
    const status = await geolocation.requestAuthorization('whenInUse');
    if (status !== 'granted') return status === 'disabled' ? 'disabled' : 'denied';
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  }
  // POSITION_UNAVAILABLE is transient on iOS, and the `location` background mode needs no service.
  return {requestPermission, getPermission: requestPermission, disabledErrorCodes: []};
}

function createAndroidPlatform({geolocation, permissionsAndroid, notifeeModule}) {
  const {default: notifee, AndroidForegroundServiceType, AndroidImportance} = notifeeModule;
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = permissionsAndroid.PERMISSIONS;
  let resolveServiceTask = null;
  // The pending task keeps JavaScript timers running while the activity is paused.
  notifee.registerForegroundService(() => new Promise(resolve => (resolveServiceTask = resolve)));

  async function getPermission() {
    if (await permissionsAndroid.check(ACCESS_FINE_LOCATION)) return 'granted';
    return (await permissionsAndroid.check(ACCESS_COARSE_LOCATION)) ? 'approximate' : 'denied';
  }

  /** Shows the system's dialog if location is off. The timeout starts only after it is answered. */
  const requestLocationEnabled = () =>
    new Promise(resolve =>
      geolocation.getCurrentPosition(
        () => resolve(true),
        error => resolve(error.code !== POSITION_UNAVAILABLE),
        {...WATCH_OPTIONS, showLocationDialog: true, maximumAge: 0, timeout: 1},
      ),
    );

  return {
    getPermission,
    disabledErrorCodes: [POSITION_UNAVAILABLE, SETTINGS_NOT_SATISFIED],
    async requestPermission() {
      await permissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
      const permission = await getPermission();
      if (permission !== 'granted') return permission;
      return (await requestLocationEnabled()) ? 'granted' : 'disabled';
    },
    async startService({channelName, title, body}) {
      const channelId = await notifee.createChannel({
        id: SERVICE_CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.LOW,
      });
      await notifee.displayNotification({
        id: SERVICE_CHANNEL_ID,
        title,
        body,
        android: {
          channelId,
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
          ongoing: true,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
      });
    },
    async stopService() {
      await notifee.stopForegroundService();
      resolveServiceTask?.();
    },
  };
}

/**
 * A permission is 'granted', 'approximate', 'denied', or 'disabled' when location is off for the whole
 * phone. The caller awaits each `startUpdates` and `stopUpdates` before the next.
 */
export function createLocationProvider({platform, ...libraries}) {
  const {geolocation} = libraries;
  const system = (platform === 'android' ? createAndroidPlatform : createIosPlatform)(libraries);
  let watchId = null;

  function clearWatch() {
    if (watchId !== null) geolocation.clearWatch(watchId);
    watchId = null;
  }

  return {
    getPermission: system.getPermission,
    requestPermission: system.requestPermission,

    /**
     * Call in the foreground, with permission. Updates then continue with the screen locked. After a
     * rejection with the code 'backgroundRefused' they arrive in the foreground only.
     */
    async startUpdates({onFix, onPermissionLost, notification}) {
      // The library applies the options of its first watcher only.
      clearWatch();
      watchId = geolocation.watchPosition(
        position => onFix(convertPosition(position)),
        ({code}) => {
          if (code === PERMISSION_DENIED) onPermissionLost('denied');
          else if (system.disabledErrorCodes.includes(code)) onPermissionLost('disabled');
        },
        WATCH_OPTIONS,
      );
      await runWithErrorCode('backgroundRefused', () => system.startService?.(notification));
    },

    async stopUpdates() {
      clearWatch();
      await system.stopService?.();
    },
  };
}
