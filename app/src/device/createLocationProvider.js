import {runWithErrorCode} from '@ridgepace/shared';
import {createLocationService} from './createLocationService.js';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;
const RETRY_INTERVAL_MS = 10_000;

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

function createIosPlatform({geolocation, permissionsIos}) {
  // The system prompts only while the status is undetermined; after that a request is a check.
  async function requestPermission() {
    const status = await geolocation.requestAuthorization('whenInUse');
    if (status !== 'granted') return status === 'disabled' ? 'disabled' : 'denied';
    return (await permissionsIos.checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  }

  async function getPermission() {
    const status = await permissionsIos.check(permissionsIos.PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    // This library calls a refusal 'blocked'.
    return status === 'denied' ? 'undetermined' : requestPermission();
  }

  // POSITION_UNAVAILABLE is transient on iOS, and the `location` background mode needs no service.
  return {requestPermission, getPermission, disabledErrorCodes: [], startService: () => true};
}

function createAndroidPlatform({geolocation, permissionsAndroid, ...serviceLibraries}) {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = permissionsAndroid.PERMISSIONS;

  /** The timeout starts only after the dialog, if any, is answered. */
  const checkLocationEnabled = showLocationDialog =>
    new Promise(resolve =>
      geolocation.getCurrentPosition(
        () => resolve(true),
        error => resolve(error.code !== POSITION_UNAVAILABLE),
        {...WATCH_OPTIONS, showLocationDialog, maximumAge: 0, timeout: 1},
      ),
    );

  async function readPermission(showLocationDialog) {
    if (await permissionsAndroid.check(ACCESS_FINE_LOCATION))
      return (await checkLocationEnabled(showLocationDialog)) ? 'granted' : 'disabled';
    return (await permissionsAndroid.check(ACCESS_COARSE_LOCATION)) ? 'approximate' : 'denied';
  }

  return {
    ...createLocationService(serviceLibraries),
    disabledErrorCodes: [POSITION_UNAVAILABLE, SETTINGS_NOT_SATISFIED],
    getPermission: () => readPermission(false),
    async requestPermission() {
      await permissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
      return readPermission(true);
    },
  };
}

/**
 * A permission is 'granted', 'approximate', 'denied', 'undetermined' before iOS has asked, or 'disabled'
 * when location is off for the whole phone. The caller awaits each `startUpdates` and `stopUpdates`
 * before the next.
 */
export function createLocationProvider({platform, ...libraries}) {
  const {appState, geolocation} = libraries;
  const system = (platform === 'android' ? createAndroidPlatform : createIosPlatform)(libraries);
  let watch = null;
  let retryTimer;
  let retryDeferredStart = null;

  appState.addEventListener('change', state => state === 'active' && retryDeferredStart?.());

  function clearWatch() {
    clearTimeout(retryTimer);
    if (watch) geolocation.clearWatch(watch.id);
    watch = null;
  }

  /** On Android a request survives turning location off and on, but one made while it is off is dropped. */
  function replaceWatch(handlers) {
    // The library applies the options of its first watcher only.
    clearWatch();
    function handlePosition(position) {
      clearTimeout(retryTimer);
      watch.status = 'working';
      handlers.onFix(convertPosition(position));
    }
    function handleError({code}) {
      const isDenied = code === PERMISSION_DENIED;
      if (!isDenied && !system.disabledErrorCodes.includes(code)) return;
      if (!isDenied && watch.status === 'starting')
        retryTimer = setTimeout(() => replaceWatch(handlers), RETRY_INTERVAL_MS);
      if (isDenied || watch.status === 'starting') watch.status = 'failed';
      handlers.onPermissionLost(isDenied ? 'denied' : 'disabled');
    }
    const id = geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
    watch = {id, status: 'starting'};
  }

  return {
    getPermission: system.getPermission,
    requestPermission: system.requestPermission,

    /**
     * Needs the permission. Updates continue with the screen locked, but cannot start in the background:
     * there it resolves to false, and calls `onStartPossible` when the app is in the foreground. After a
     * rejection with the code 'backgroundRefused' they arrive in the foreground only.
     */
    async startUpdates({notification, shouldReplaceWatch, onStartPossible, ...handlers}) {
      retryDeferredStart = onStartPossible;
      if (appState.currentState === 'background') return false;
      if (!watch || watch.status === 'failed' || shouldReplaceWatch) replaceWatch(handlers);
      const hasStarted = await runWithErrorCode('backgroundRefused', () =>
        system.startService(notification),
      );
      if (hasStarted) retryDeferredStart = null;
      return hasStarted;
    },

    async stopUpdates() {
      retryDeferredStart = null;
      clearWatch();
      await system.stopService?.();
    },
  };
}
