import {CodedError, sumBy, wrapError} from '@ridgepace/shared';

const SESSION_TYPE = 'ExerciseSession';
const REQUIRED_TYPES = [SESSION_TYPE, 'Distance'];
// Without ReadHealthDataHistory, data starts 30 days before the first grant. The library never lists
// it as granted. A request to read ExerciseRoute crashes the library, so each route is asked for.
const READ_TYPES = [...REQUIRED_TYPES, 'ElevationGained', 'HeartRate', 'ReadHealthDataHistory'];
const STORE_PAGE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
// Small, because a record includes its whole route once the runner has allowed all routes.
const PAGE_SIZE = 20;
// A workout costs three calls, and Android allows 2,000 in 15 minutes.
const MAX_CHANGED_WORKOUT_COUNT = 100;
const QUOTA_PERIOD_S = 15 * 60;

const measureDurationS = ({startTime, endTime}) =>
  (Date.parse(endTime) - Date.parse(startTime)) / 1000;

/** A pause starts a new segment. The library reports an absent altitude as 0. */
function convertRoute(locations, pauses) {
  const segments = Array.from({length: pauses.length + 1}, () => []);
  const pauseStartsMs = pauses.map(pause => Date.parse(pause.startTime));
  const pauseEndsMs = pauses.map(pause => Date.parse(pause.endTime));
  for (const {time, latitude, longitude, altitude} of locations) {
    const timeMs = Date.parse(time);
    const pauseIndex = pauseStartsMs.findLastIndex(startMs => startMs < timeMs);
    if (timeMs < pauseEndsMs[pauseIndex]) continue;
    const elevationM = altitude.inMeters || null;
    segments[pauseIndex + 1].push({timeMs, lat: latitude, lon: longitude, elevationM});
  }
  return segments
    .filter(points => points.length > 0)
    .map(points => points.sort((left, right) => left.timeMs - right.timeMs));
}

function convertError(error) {
  if (error instanceof CodedError) return error;
  // The code of a quota error depends on the Android version.
  return /quota/i.test(error.message)
    ? wrapError('healthRateLimited', error, {retryAfterS: QUOTA_PERIOD_S})
    : wrapError('healthConnectFailed', error);
}

/** Health Connect, with the interface of `createAppleHealthStore`. It answers only in the foreground. */
export function createHealthConnectStore({healthConnect, linking, apiLevel}) {
  const {ExerciseSegmentType, ExerciseType, RecordingMethod, SdkAvailabilityStatus} = healthConnect;
  const {HIKING, RUNNING, RUNNING_TREADMILL} = ExerciseType;
  const sportsByType = {[RUNNING]: 'running', [RUNNING_TREADMILL]: 'running', [HIKING]: 'hiking'};
  const pauseTypes = [ExerciseSegmentType.PAUSE, ExerciseSegmentType.REST];
  const UPDATE_REQUIRED = SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
  let grantedTypes = [];

  const listPauses = ({segments}) =>
    segments
      .filter(segment => pauseTypes.includes(segment.segmentType))
      .sort((left, right) => Date.parse(left.startTime) - Date.parse(right.startTime));

  async function initializeClient() {
    const status = await healthConnect.getSdkStatus();
    const message = `The SDK status is ${status}.`;
    if (status === UPDATE_REQUIRED) throw new CodedError('healthUpdateRequired', message);
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE)
      throw new CodedError('healthUnavailable', message);
    await healthConnect.initialize();
  }

  async function assertAccess() {
    await initializeClient();
    grantedTypes = (await healthConnect.getGrantedPermissions()).map(({recordType}) => recordType);
    const missingType = REQUIRED_TYPES.find(type => !grantedTypes.includes(type));
    if (missingType) throw new CodedError('healthAccessDenied', `${missingType} is not granted.`);
  }

  /** Counts only the session's own app, because the phone's step counter writes distances too. */
  async function readTotal({startTime, endTime, metadata}, recordType) {
    if (!grantedTypes.includes(recordType)) return null;
    const total = await healthConnect.aggregateRecord({
      recordType,
      timeRangeFilter: {operator: 'between', startTime, endTime},
      dataOriginFilter: [metadata.dataOrigin],
    });
    const value = (total.DISTANCE ?? total.ELEVATION_GAINED_TOTAL)?.inMeters ?? total.BPM_AVG;
    // The library reports an absent total as 0.
    return value || total.dataOrigins.length > 0 ? value : null;
  }

  async function convertSession(record) {
    const {id, device, recordingMethod} = record.metadata;
    const sport = sportsByType[record.exerciseType] ?? 'other';
    const identity = {uuid: id, sport, startMs: Date.parse(record.startTime)};
    if (sport === 'other') return identity;
    const [distanceM, elevGainM, averageHeartRateBpm] = await Promise.all(
      ['Distance', 'ElevationGained', 'HeartRate'].map(type => readTotal(record, type)),
    );
    return {
      ...identity,
      name: record.title,
      endMs: Date.parse(record.endTime),
      durationS: measureDurationS(record) - sumBy(listPauses(record), measureDurationS),
      distanceM,
      elevGainM,
      elevLossM: null,
      averageHeartRateBpm,
      isIndoor: record.exerciseType === RUNNING_TREADMILL,
      isUserEntered: recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
      deviceName: [device?.manufacturer, device?.model].filter(Boolean).join(' ') || null,
    };
  }

  async function readSessions(fromMs, pageToken) {
    const page = await healthConnect.readRecords(SESSION_TYPE, {
      timeRangeFilter: {operator: 'after', startTime: new Date(fromMs).toISOString()},
      ascendingOrder: false,
      pageSize: PAGE_SIZE,
      ...(pageToken && {pageToken}),
    });
    const workouts = await Promise.all(page.records.map(convertSession));
    return {workouts, pageToken: page.pageToken};
  }

  /** One page of the whole history, newest first. The last `pageToken` is null or empty. */
  async function readListing({changesToken, listing = {}}) {
    const {workouts, pageToken} = await readSessions(0, listing.pageToken);
    const oldestMs = workouts.at(-1)?.startMs;
    return {
      workouts,
      deletedUuids: [],
      listedRange: oldestMs && {afterMs: oldestMs, beforeMs: listing.oldestMs ?? Infinity},
      anchor: {changesToken, ...(pageToken && {listing: {pageToken, oldestMs}})},
      hasMore: true,
    };
  }

  /** The token precedes the listing, so that it covers every change made meanwhile. */
  async function startListing() {
    const {nextChangesToken} = await healthConnect.getChanges({recordTypes: [SESSION_TYPE]});
    return readListing({changesToken: nextChangesToken});
  }

  const operations = {
    assertAccess,

    /** Android stops showing the dialog after two refusals; `openSettings` remains. */
    async requestAccess() {
      await initializeClient();
      await healthConnect.requestPermission(
        READ_TYPES.map(recordType => ({accessType: 'read', recordType})),
      );
      await assertAccess();
    },

    async openSettings() {
      if ((await healthConnect.getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE)
        healthConnect.openHealthConnectSettings();
      else await linking.openUrl(STORE_PAGE_URL);
    },

    /** A page with a `listedRange` has every workout that starts strictly inside that range. */
    async readWorkoutChanges(anchor) {
      if (!anchor?.changesToken) return startListing();
      if (anchor.listing) return readListing(anchor);
      const changes = await healthConnect.getChanges({changesToken: anchor.changesToken});
      const records = changes.upsertionChanges.map(change => change.record);
      // A page of changes cannot be resumed, so a large one could exceed the quota at every attempt.
      const isTooLarge = records.length > MAX_CHANGED_WORKOUT_COUNT;
      const deletedUuids = changes.deletionChanges
        .map(change => change.recordId)
        .filter(uuid => !records.some(record => record.metadata.id === uuid));
      if (changes.changesTokenExpired || isTooLarge)
        return {...(await startListing()), deletedUuids};
      return {
        workouts: await Promise.all(records.map(convertSession)),
        deletedUuids,
        anchor: {changesToken: changes.nextChangesToken},
        hasMore: changes.hasMore,
      };
    },

    /** Totals are records of their own, which can arrive after their session without changing it. */
    rereadWorkouts: async fromMs => (await readSessions(fromMs)).workouts,

    /** Resolves to null if the route needs the runner's consent. */
    async readRouteSegments(uuid) {
      const record = await healthConnect.readRecord(SESSION_TYPE, uuid);
      // `type` is a string, although the library exports a numeric enum for it.
      const {type, route} = record.exerciseRoute;
      return type === 'CONSENT_REQUIRED' ? null : convertRoute(route, listPauses(record));
    },

    /** Asks for consent, which covers this one read. Resolves to null after a refusal. */
    async requestRouteSegments(uuid) {
      const record = await healthConnect.readRecord(SESSION_TYPE, uuid);
      try {
        return convertRoute(await healthConnect.requestExerciseRoute(uuid), listPauses(record));
      } catch (error) {
        // A refusal has no error code of its own.
        if (/route denied/.test(error.message)) return null;
        throw error;
      }
    },
  };

  const convertErrors = operation => argument =>
    operation(argument).catch(error => Promise.reject(convertError(error)));

  return {
    name: 'healthConnect',
    isAvailable: () => apiLevel >= 28,
    ...Object.fromEntries(
      Object.entries(operations).map(([name, operation]) => [name, convertErrors(operation)]),
    ),
  };
}
