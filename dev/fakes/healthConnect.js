import {DAY_MS, MINUTE_MS, sumBy} from '@ridgepace/shared';
import {createWorkoutLog} from './workoutLog.js';

const WATCH_ORIGIN = 'com.example.watch';
const PHONE_ORIGIN = 'android';
const EXERCISE_TYPES = {cycling: 8, hiking: 37, traditionalStrengthTraining: 70, walking: 79};
const TOTAL_FIELDS = {
  Distance: 'distanceM',
  ElevationGained: 'elevGainM',
  HeartRate: 'heartRateBpm',
};
const HISTORY_TYPE = 'ReadHealthDataHistory';
const READABLE_TYPES = ['ExerciseSession', HISTORY_TYPE, ...Object.keys(TOTAL_FIELDS)];
const CHANGES_PAGE_SIZE = 1000;
const TOKEN_LIFETIME_MS = 30 * DAY_MS;
const DEFAULT_HISTORY_MS = 30 * DAY_MS;
const QUOTA = {callCount: 2000, periodMs: 15 * MINUTE_MS};

const ENUMS = {
  ExerciseSegmentType: {PAUSE: 39, REST: 44},
  ExerciseType: {HIKING: 37, RUNNING: 56, RUNNING_TREADMILL: 57},
  RecordingMethod: {RECORDING_METHOD_MANUAL_ENTRY: 3},
  SdkAvailabilityStatus: {SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2, SDK_AVAILABLE: 3},
};

// `routeAccess` is 'once' or 'refused', the answer to each consent dialog, or 'always'.
const INITIAL_STATE = {sdkStatus: 3, requestedTypes: [], deniedTypes: [], routeAccess: 'once'};

const createError = (code, message) => Object.assign(new Error(message), {code});
const formatTime = timeMs => new Date(timeMs).toISOString();
const getEndMs = ({startMs, durationS, elapsedS = durationS}) => startMs + elapsedS * 1000;

const listLocations = ({routes = []}) =>
  routes.flat().map(({timeMs, lat, lon, elevationM}) => ({
    time: formatTime(timeMs),
    latitude: lat,
    longitude: lon,
    altitude: {inMeters: elevationM ?? 0},
  }));

/** The difference between elapsed time and duration is one pause, by default halfway. */
function listSegments({startMs, durationS, elapsedS = durationS, pauseAtS = durationS / 2}) {
  const [startTime, endTime] = [pauseAtS, pauseAtS + elapsedS - durationS].map(offsetS =>
    formatTime(startMs + offsetS * 1000),
  );
  return elapsedS - durationS >= 1 ? [{startTime, endTime, segmentType: 39}] : [];
}

/** The part of react-native-health-connect that the adapter uses, with `controls` to operate it. */
export function createFakeHealthConnect({clock, deviceState, createInitialWorkouts}) {
  const {getLog, controls} = createWorkoutLog({
    deviceState,
    stateKey: 'healthConnect',
    initialState: INITIAL_STATE,
    createInitialWorkouts,
  });
  const {getState, updateState} = controls;
  let isInitialized = false;
  let quota = {endMs: 0};

  function listGrantedTypes() {
    const {requestedTypes, deniedTypes, isReadDenied} = getState();
    return isReadDenied ? [] : requestedTypes.filter(type => !deniedTypes.includes(type));
  }

  function assertInitialized() {
    if (!isInitialized)
      throw createError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
  }

  function startRead(recordType) {
    assertInitialized();
    if (!listGrantedTypes().includes(recordType))
      throw createError('PERMISSION_ERROR', `The caller may not read ${recordType}.`);
    if (getState().isLocked)
      throw createError('PERMISSION_ERROR', 'The caller must be in the foreground.');
    if (clock.getNowMs() >= quota.endMs)
      quota = {endMs: clock.getNowMs() + QUOTA.periodMs, callCount: 0};
    if (++quota.callCount > QUOTA.callCount)
      throw createError('SERVICE_UNAVAILABLE', 'API call quota exceeded');
  }

  function selectVisible(entries) {
    const hasHistory = listGrantedTypes().includes(HISTORY_TYPE);
    const fromMs = hasHistory ? 0 : getState().firstGrantMs - DEFAULT_HISTORY_MS;
    return entries.filter(entry => entry?.startMs >= fromMs);
  }

  function describeRoute(workout) {
    const route = listLocations(workout);
    if (route.length === 0) return {type: 'NO_DATA', route};
    const isAllowed = getState().routeAccess === 'always';
    return isAllowed ? {type: 'DATA', route} : {type: 'CONSENT_REQUIRED', route: []};
  }

  const createRecord = workout => ({
    startTime: formatTime(workout.startMs),
    endTime: formatTime(getEndMs(workout)),
    title: workout.name ?? null,
    exerciseType: EXERCISE_TYPES[workout.activityType] ?? (workout.isIndoor ? 57 : 56),
    segments: listSegments(workout),
    exerciseRoute: describeRoute(workout),
    metadata: {
      id: workout.uuid,
      dataOrigin: WATCH_ORIGIN,
      recordingMethod: workout.isUserEntered ? 3 : 1,
      device: workout.isUserEntered ? null : {manufacturer: 'Google', model: 'Pixel Watch'},
    },
  });

  const findWorkout = uuid => selectVisible(getLog()).find(workout => workout.uuid === uuid);

  const healthConnect = {
    ...ENUMS,
    getSdkStatus: async () => getState().sdkStatus,
    async initialize() {
      if (getState().sdkStatus !== 3) throw createError('SERVICE_UNAVAILABLE', 'Not available');
      return (isInitialized = true);
    },
    openHealthConnectSettings: () => updateState({wereSettingsOpened: true}),
    async requestPermission(permissions) {
      assertInitialized();
      const requestedTypes = permissions.map(permission => permission.recordType);
      // The library throws this in a coroutine without a handler, which ends the process.
      if (!requestedTypes.every(type => READABLE_TYPES.includes(type)))
        throw new TypeError('Record type is not valid');
      updateState({requestedTypes, firstGrantMs: getState().firstGrantMs ?? clock.getNowMs()});
      return healthConnect.getGrantedPermissions();
    },
    async getGrantedPermissions() {
      assertInitialized();
      return listGrantedTypes()
        .filter(type => type !== HISTORY_TYPE)
        .map(recordType => ({accessType: 'read', recordType}));
    },
    async readRecords(recordType, {timeRangeFilter, ascendingOrder = true, pageSize, pageToken}) {
      startRead(recordType);
      const sign = ascendingOrder ? 1 : -1;
      const fromMs = Date.parse(timeRangeFilter.startTime);
      const workouts = selectVisible(getLog())
        .filter(({startMs}) => startMs >= fromMs && !(sign * (startMs - pageToken) < 0))
        .sort((left, right) => sign * (left.startMs - right.startMs));
      return {
        records: workouts.slice(0, pageSize).map(createRecord),
        pageToken: String(workouts[pageSize]?.startMs ?? ''),
      };
    },
    async readRecord(recordType, uuid) {
      startRead(recordType);
      if (!findWorkout(uuid)) throw createError('UNDERLYING_ERROR', 'No records');
      return createRecord(findWorkout(uuid));
    },
    async requestExerciseRoute(uuid) {
      if (getState().routeAccess === 'refused')
        throw createError('UNKNOWN_ERROR', 'Request to access exercise route denied');
      return listLocations(findWorkout(uuid));
    },
    async aggregateRecord({recordType, timeRangeFilter: {startTime, endTime}, dataOriginFilter}) {
      startRead(recordType);
      const [fromMs, toMs] = [startTime, endTime].map(Date.parse);
      const field = TOTAL_FIELDS[recordType];
      const workouts = getLog().filter(
        entry => entry?.startMs >= fromMs && entry.startMs < toMs && entry[field] != null,
      );
      // The phone measures every workout a second time.
      const origins = dataOriginFilter ?? [WATCH_ORIGIN, PHONE_ORIGIN];
      const sum = sumBy(workouts, workout => workout[field]);
      const length = {inMeters: sum * origins.length};
      const totals = {
        Distance: {DISTANCE: length},
        ElevationGained: {ELEVATION_GAINED_TOTAL: length},
        HeartRate: {BPM_AVG: Math.trunc(sum / workouts.length) || 0},
      };
      return {...totals[recordType], dataOrigins: workouts.length > 0 ? origins : []};
    },
    async getChanges({changesToken = `${getLog().length}/${clock.getNowMs()}`}) {
      startRead('ExerciseSession');
      const [index, issuedMs] = changesToken.split('/').map(Number);
      const changesTokenExpired = clock.getNowMs() - issuedMs > TOKEN_LIFETIME_MS;
      const entries = changesTokenExpired ? [] : getLog().slice(index, index + CHANGES_PAGE_SIZE);
      return {
        upsertionChanges: selectVisible(entries).map(entry => ({record: createRecord(entry)})),
        deletionChanges: entries.flatMap(entry => (entry?.isDeleted ? {recordId: entry.uuid} : [])),
        nextChangesToken: changesTokenExpired
          ? ''
          : `${index + entries.length}/${clock.getNowMs()}`,
        hasMore: entries.length === CHANGES_PAGE_SIZE,
        changesTokenExpired,
      };
    },
  };
  return {healthConnect, controls};
}
