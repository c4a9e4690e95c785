import {
  CodedError,
  INITIAL_ODOMETER,
  advanceOdometer,
  createFixFilter,
  createStopwatch,
  resumeStopwatch,
} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';
import {createLocationWatch} from './createLocationWatch.js';
import {createRaceClock} from './createRaceClock.js';
import {createRecordingStorage} from './createRecordingStorage.js';
import {createStorageGuard} from './createStorageGuard.js';
import {EMPTY_OVERVIEW, appendRecentPoint, extendOverview} from './recordedTrail.js';
import {saveRecordedActivity} from './saveRecordedActivity.js';

const IDLE_STATE = {
  recording: null,
  recentPoints: [],
  overview: EMPTY_OVERVIEW,
  locationStatus: 'granted',
  storageStatus: 'available',
  // From a launch that restores a recording until its first fix.
  isResuming: false,
};

/**
 * Records one GPS track at a time: idle → recording ⇄ paused → ended → idle. An ended recording stays in
 * storage until everything that follows from it is saved, and launch completes it after a kill.
 */
export function createRecorderController({services, session, database}) {
  const {locationProvider} = services;
  const clock = createRaceClock(services.clock);
  const store = createStore(() => IDLE_STATE);
  const storage = createRecordingStorage(database.createScopedStorage('recording'));
  const enqueueTask = createSerialQueue();
  const handlersByKind = {};
  const watch = createLocationWatch({
    services,
    raceClock: clock,
    onFix: handleFix,
    onStatusChange: locationStatus => store.setState({locationStatus}),
  });
  const storageGuard = createStorageGuard({
    services,
    onStatusChange(storageStatus) {
      if (getRecording() && storageStatus !== store.getState().storageStatus)
        store.setState({storageStatus});
    },
  });
  let filterFix;
  let releaseSignOut;

  const getRecording = () => store.getState().recording;
  const isInProgress = () => getRecording()?.endMs === null;

  function assertNotRecording() {
    if (getRecording()) throw new CodedError('recordingInProgress', 'A recording is in progress.');
  }

  const flushWrites = () => storageGuard.runWrite(storage.flushWrites);

  /** Applies `changes` at once. A failed write sets `storageStatus` and is repeated with the next one. */
  function updateRecording(changes, otherState) {
    const recording = {...getRecording(), ...changes, clockState: clock.getState()};
    storage.stageRecording(recording);
    store.setState({recording, ...otherState});
    return flushWrites();
  }

  function appendFix(fix) {
    const {recording, recentPoints, overview: previousOverview} = store.getState();
    const odometer = advanceOdometer(recording.odometer, fix);
    const point = {distanceM: odometer.distanceM, ...fix};
    const changes = handlersByKind[recording.kind].trackPoint(recording, point);
    const overview = extendOverview(previousOverview, point);
    if (overview !== previousOverview) storage.stageOverview(overview);
    storage.stagePoint(recording.pointCount, point);
    updateRecording(
      {odometer, pointCount: recording.pointCount + 1, lastFix: fix, ...changes},
      {overview, recentPoints: appendRecentPoint(recentPoints, point)},
    );
  }

  function handleFix(fix) {
    const {recording, locationStatus, isResuming} = store.getState();
    if (isResuming) store.setState({isResuming: false});
    if (locationStatus === 'disabled') store.setState({locationStatus: 'granted'});
    if (isInProgress() && recording.pausedAtMs === null && fix.timeMs >= recording.resumedAtMs)
      filterFix(fix).forEach(appendFix);
  }

  function activateRecording(state) {
    clock.startClock(state.recording.clockState);
    store.setState({...IDLE_STATE, ...state});
    filterFix = createFixFilter(state.recording.lastFix);
    releaseSignOut = session.deferSignOut();
  }

  function acquireDevices() {
    if (!isInProgress() || getRecording().isGpsOff) return;
    const recording = getRecording();
    storageGuard.reserveSpace();
    return watch.startWatching(handlersByKind[recording.kind].getScreenTarget(recording));
  }

  async function releaseDevices() {
    await watch.stopWatching();
    await watch.cancelWatchdog();
    // This leaves room for the activity.
    await storageGuard.releaseSpace();
  }

  async function removeRecording() {
    await storage.removeRecording(getRecording().pointCount);
    clock.stopClock();
    store.setState(IDLE_STATE);
    releaseSignOut();
  }

  /** Every step is idempotent, because the activity has the recording's id. */
  async function saveEndedRecording() {
    const recording = getRecording();
    const [activity] = await database.readRecords([{type: 'activity', id: recording.id}]);
    if (!activity && !recording.isGpsOff) {
      const points = await storage.readPoints(recording.pointCount);
      await saveRecordedActivity({database, services}, recording, points);
    }
    await handlersByKind[recording.kind].saveOutcome(recording);
    await removeRecording();
    return recording;
  }

  /** Ends the recording with `changes`, which include `endMs`, unless it has ended; then saves it. */
  const finishRecording = changes =>
    enqueueTask(async () => {
      if (isInProgress()) await updateRecording(changes);
      await releaseDevices();
      return getRecording() && saveEndedRecording();
    });

  return {
    store,
    /** Every time in a recording, and every time that is compared with one, is on this clock. */
    clock,
    getRecording,
    assertNotRecording,
    updateRecording,
    finishRecording,
    readPoints: () => storage.readPoints(getRecording().pointCount),

    /**
     * `handlers` has `restoreRecording(recording)`, called at launch before the first fix;
     * `trackPoint(recording, point)`, which returns the fields that change; `saveOutcome(recording)`, called
     * after the activity is saved and again after a kill; and `getScreenTarget(recording)`.
     */
    registerKind: (kind, handlers) => void (handlersByKind[kind] = handlers),

    /** Rejects with `locationRefused`, whose `details.permission` names the cause. */
    async requestPermission() {
      const permission = await locationProvider.requestPermission();
      if (permission !== 'granted') {
        throw new CodedError('locationRefused', `Location is "${permission}".`, {permission});
      }
    },

    /** `details` is the JSON state of the kind's handlers. With `isGpsOff` only the clock runs. */
    startRecording: ({kind, name, startMs, isGpsOff = false, details}) =>
      enqueueTask(async () => {
        assertNotRecording();
        const nowMs = clock.getNowMs();
        const recording = {
          id: createUuid(),
          kind,
          name,
          isGpsOff,
          details,
          ...createStopwatch(nowMs),
          createdMs: nowMs,
          startMs: startMs ?? nowMs,
          pointCount: 0,
          lastFix: null,
          odometer: INITIAL_ODOMETER,
        };
        activateRecording({recording});
        await Promise.all([updateRecording(), acquireDevices()]);
      }),

    pauseRecording: () =>
      updateRecording({pausedAtMs: getRecording().pausedAtMs ?? clock.getNowMs()}),

    resumeRecording() {
      filterFix = createFixFilter();
      return updateRecording({...resumeStopwatch(getRecording(), clock.getNowMs()), lastFix: null});
    },

    /** Completes a save that a kill interrupted. If it fails again, the live screen offers a retry. */
    async saveIfEnded(kind) {
      if (getRecording()?.kind === kind && !isInProgress())
        await finishRecording().catch(services.logger.createErrorHandler('recorder:finish'));
    },

    discardRecording: () =>
      enqueueTask(async () => {
        await releaseDevices();
        if (getRecording()) await removeRecording();
      }),

    async start() {
      const state = await storage.restoreRecording();
      if (!state) return void storageGuard.releaseSpace();
      activateRecording({...state, isResuming: !state.recording.isGpsOff});
      await handlersByKind[state.recording.kind].restoreRecording(state.recording);
      // Not awaited, because the system may show a permission prompt.
      acquireDevices();
    },

    handleForeground: acquireDevices,

    async stop() {
      if (!getRecording()) return;
      await Promise.all([watch.stopWatching(), flushWrites()]);
      releaseSignOut();
    },
  };
}
