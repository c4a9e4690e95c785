// Fakes of the libraries behind the location adapter, with the behaviour of their shipped source.
// `getPermission` returns 'granted', 'approximate', 'denied' or 'disabled'.

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const ERROR_CODES = {denied: 1, disabled: 2};
const TIMEOUT_ERROR_CODE = 3;

function createFakeGeolocation({platform, getPermission}) {
  let watchers = [];
  const geolocation = {
    /** The options of the first watcher, or null without one. */
    watchOptions: null,
    async requestAuthorization() {
      if (platform !== 'ios') throw new Error('requestAuthorization is only for iOS');
      return getPermission() === 'approximate' ? 'granted' : getPermission();
    },
    getCurrentPosition: (onPosition, onError) =>
      onError({code: ERROR_CODES[getPermission()] ?? TIMEOUT_ERROR_CODE}),
    watchPosition(onPosition, onError, options) {
      geolocation.watchOptions ??= options;
      Promise.resolve().then(geolocation.emitPermissionError);
      return watchers.push({onPosition, onError}) - 1;
    },
    clearWatch(watchId) {
      watchers[watchId] = null;
      if (watchers.some(Boolean)) return;
      watchers = [];
      geolocation.watchOptions = null;
    },
    emitPosition: position => watchers.forEach(watcher => watcher?.onPosition(position)),
    emitError: code => watchers.forEach(watcher => watcher?.onError({code})),
    emitPermissionError() {
      if (ERROR_CODES[getPermission()]) geolocation.emitError(ERROR_CODES[getPermission()]);
    },
  };
  return geolocation;
}

function createFakePermissionsAndroid({getPermission}) {
  const isGranted = name =>
    getPermission() !== 'denied' && (name === COARSE || getPermission() !== 'approximate');
  return {
    PERMISSIONS: {ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE},
    check: async name => isGranted(name),
    requestMultiple: async names =>
      Object.fromEntries(names.map(name => [name, isGranted(name) ? 'granted' : 'denied'])),
  };
}

function createFakeServiceNotifee({getPermission}) {
  const channelIds = new Set();
  let runServiceTask;
  const notifee = {
    /** `{notification, task}` while the foreground service runs. */
    service: null,
    registerForegroundService: runner => void (runServiceTask = runner),
    async createChannel({id}) {
      channelIds.add(id);
      return id;
    },
    async displayNotification(notification) {
      const {channelId, asForegroundService} = notification.android;
      if (!channelIds.has(channelId)) throw new Error(`Channel "${channelId}" does not exist.`);
      if (!asForegroundService) return;
      if (getPermission() === 'denied')
        throw new Error('A location service requires a location permission.');
      notifee.service ??= {notification, task: runServiceTask(notification)};
    },
    stopForegroundService: async () => void (notifee.service = null),
  };
  return {
    default: notifee,
    AndroidImportance: {LOW: 2},
    AndroidForegroundServiceType: {FOREGROUND_SERVICE_TYPE_LOCATION: 8},
  };
}

/** The parameters of `createLocationProvider`. */
export function createFakeLocationLibraries(device) {
  return {
    platform: device.platform,
    geolocation: createFakeGeolocation(device),
    permissionsAndroid: createFakePermissionsAndroid(device),
    notifeeModule: createFakeServiceNotifee(device),
    checkLocationAccuracy: async () => (device.getPermission() === 'granted' ? 'full' : 'reduced'),
  };
}
