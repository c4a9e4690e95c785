// Fakes of the libraries behind the location adapter, with the behaviour of their source.
// `getPermission` returns 'granted', 'approximate', 'denied', 'disabled' or 'undetermined'.

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const ERROR_CODES = {denied: 1, undetermined: 1, disabled: 2};
const TIMEOUT_ERROR_CODE = 3;

/** The runner answers the first dialog with "allow". */
function answerDialog({getPermission, setPermission}) {
  if (getPermission() === 'undetermined') setPermission('granted');
}

function createFakeGeolocation(device) {
  const {platform, getPermission} = device;
  let watchers = [];
  let request = null;
  const geolocation = {
    /** The options of the first watcher, or null without one. */
    watchOptions: null,
    /** Android registers a request asynchronously, and nothing removes one that was stopped before that. */
    leakedRequestCount: 0,
    async requestAuthorization() {
      if (platform !== 'ios') throw new Error('requestAuthorization is only for iOS');
      answerDialog(device);
      return getPermission() === 'approximate' ? 'granted' : getPermission();
    },
    getCurrentPosition: (onPosition, onError) =>
      onError({code: ERROR_CODES[getPermission()] ?? TIMEOUT_ERROR_CODE}),
    watchPosition(onPosition, onError, options) {
      if (!request) {
        geolocation.watchOptions = options;
        // After an error at the start Android registers nothing, so nothing resumes.
        const isRefused = platform === 'android' && getPermission() in ERROR_CODES;
        const newRequest = {isRefused, isPending: platform === 'android' && !isRefused};
        request = newRequest;
        setTimeout(() => (newRequest.isPending = false));
        Promise.resolve().then(geolocation.emitPermissionError);
      }
      return watchers.push({onPosition, onError}) - 1;
    },
    clearWatch(watchId) {
      watchers[watchId] = null;
      if (watchers.some(Boolean)) return;
      if (request?.isPending) geolocation.leakedRequestCount++;
      watchers = [];
      request = geolocation.watchOptions = null;
    },
    emitPosition(position) {
      if (!request || request.isRefused) return;
      request.isPending = false;
      watchers.forEach(watcher => watcher?.onPosition(position));
    },
    emitError: code => watchers.forEach(watcher => watcher?.onError({code})),
    emitPermissionError() {
      if (ERROR_CODES[getPermission()]) geolocation.emitError(ERROR_CODES[getPermission()]);
    },
  };
  return geolocation;
}

function createFakePermissionsAndroid(device) {
  const isGranted = name =>
    ['granted', 'disabled', name === COARSE && 'approximate'].includes(device.getPermission());
  return {
    PERMISSIONS: {ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE},
    check: async name => isGranted(name),
    async requestMultiple(names) {
      answerDialog(device);
      return Object.fromEntries(names.map(name => [name, isGranted(name) ? 'granted' : 'denied']));
    },
  };
}

/** react-native-permissions, whose 'denied' means that the system has not asked yet. */
const createFakePermissionsIos = ({getPermission}) => ({
  PERMISSIONS: {IOS: {LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE'}},
  check: async () =>
    ({undetermined: 'denied', denied: 'blocked', disabled: 'blocked'})[getPermission()] ??
    'granted',
  checkLocationAccuracy: async () => (getPermission() === 'granted' ? 'full' : 'reduced'),
});

function createFakeAppState() {
  const listeners = new Set();
  const appState = {
    currentState: 'active',
    addEventListener: (type, listener) => void listeners.add(listener),
    setState(state) {
      appState.currentState = state;
      listeners.forEach(listener => listener(state));
    },
  };
  return appState;
}

/** Notifee's ForegroundService. Its promise resolves before the service starts, so a failure is a crash. */
function createFakeServiceNotifee({getPermission, appState, apiLevel}) {
  const channelIds = new Set();
  let runServiceTask;
  // Notifee's static fields, which survive when the system stops the service.
  let current = null;

  function startForeground(notification) {
    if (appState.currentState === 'background' || getPermission() === 'denied')
      notifee.crashName = 'SecurityException';
    else notifee.service = {notification, task: current.task};
  }

  const notifee = {
    /** `{notification, task}` while the foreground service runs. */
    service: null,
    /** The exception that would have ended the process, or null. */
    crashName: null,
    registerForegroundService: runner => void (runServiceTask = runner),
    async createChannel({id}) {
      channelIds.add(id);
      return id;
    },
    async displayNotification(notification) {
      const {channelId, foregroundServiceTypes} = notification.android;
      if (!channelIds.has(channelId)) throw new Error(`Channel "${channelId}" does not exist.`);
      const type = apiLevel >= 29 ? foregroundServiceTypes[0] : null;
      if (current?.type === type) {
        if (!notifee.service) notifee.crashName = 'ForegroundServiceDidNotStartInTimeException';
        return;
      }
      if (!current) {
        const task = runServiceTask(notification);
        current = {task};
        task.then(() => current?.task === task && notifee.stopForegroundService());
      }
      current.type = type;
      startForeground(notification);
    },
    getDisplayedNotifications: async () =>
      notifee.service ? [{id: notifee.service.notification.id}] : [],
    stopForegroundService: async () => void (notifee.service = current = null),
  };
  return {
    default: notifee,
    AndroidImportance: {LOW: 2},
    AndroidForegroundServiceType: {
      FOREGROUND_SERVICE_TYPE_LOCATION: 8,
      FOREGROUND_SERVICE_TYPE_MANIFEST: -1,
    },
  };
}

/** The parameters of `createLocationProvider`. */
export function createFakeLocationLibraries({apiLevel = 36, ...device}) {
  const appState = createFakeAppState();
  return {
    platform: device.platform,
    apiLevel,
    appState,
    geolocation: createFakeGeolocation(device),
    permissionsAndroid: createFakePermissionsAndroid(device),
    permissionsIos: createFakePermissionsIos(device),
    notifeeModule: createFakeServiceNotifee({...device, appState, apiLevel}),
  };
}
