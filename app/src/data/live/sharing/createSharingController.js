import {createStore} from 'zustand/vanilla';
import {
  MINUTE_MS,
  SHARE_DURATION_MS,
  locateCheckpoints,
  sharingEndpoints,
  sumBy,
  wrapError,
} from '@ridgepace/shared';
import {getProfile} from '../../profile/getProfile.js';
import {isSharedUntilFinish} from '../../raceLinks/raceLinkState.js';
import {listCheckpoints} from '../../racePlan/racePlanRecords.js';
import {loadCourse} from '../../races/loadCourse.js';
import {i18n} from '../../../i18n/index.js';
import {createPublisher} from './createPublisher.js';
import {createRunnerSocket} from './createRunnerSocket.js';
import {createShareOutbox, findActiveShare} from './createShareOutbox.js';
import {MAX_TARGET_OVERRUN, replaceExpiryNotifications} from './expiryNotifications.js';
import {
  buildSharedCourse,
  buildSharedPosition,
  buildSharedRace,
  buildSharedTiming,
  buildSharedTrack,
  listSharedPeriods,
} from './sharedPayloads.js';

function summarizeOutbox(state) {
  return {
    activeShare: findActiveShare(state),
    endedShare: state.endedShare,
    queuedCount: sumBy(state.shares, share => share.lastSequence - share.sentSequence),
    isStopQueued: state.shares.some(share => share.stopReason),
  };
}

/** Shares the runner's position. `store` holds the fields of `summarizeOutbox` and `isOnline`. */
export function createSharingController({api, database, recorder, services, session}) {
  const {clock} = recorder;
  const {config, logger, notificationScheduler, shareSheet} = services;
  const outbox = createShareOutbox(database.createScopedStorage('sharing'), logger);
  const store = createStore(() => ({...summarizeOutbox(outbox.store.getState()), isOnline: true}));
  outbox.store.subscribe(state => store.setState(summarizeOutbox(state)));
  const publisher = createPublisher({
    outbox,
    services,
    socket: createRunnerSocket({apiUrl: config.apiUrl, session}),
    onConnectivityChange: isOnline => store.setState({isOnline}),
  });
  let lastStopRequest = null;
  let notifiedClockOffsetMs = 0;
  let expiryTimer;
  let unsubscribeFromDatabase;

  // Sharing does not depend on notifications: the live screen shows the same warnings.
  function updateNotifications() {
    notifiedClockOffsetMs = clock.convertToSystemMs(0);
    return replaceExpiryNotifications(
      {notificationScheduler, clock},
      store.getState().activeShare,
    ).catch(logger.createErrorHandler('sharing:notifications'));
  }

  const describeRace = (race, visits) =>
    buildSharedRace({
      race,
      checkpoints: locateCheckpoints(listCheckpoints(database, race.id), visits),
      units: getProfile(database).units,
      nowMs: clock.getNowMs(),
    });

  async function openShareSheet() {
    const {activeShare} = store.getState();
    if (!activeShare) return;
    const values = {name: activeShare.race.name};
    await shareSheet.shareText({
      title: i18n.t('sharing.invitation.title', values),
      message: `${i18n.t('sharing.invitation.message', values)} ${activeShare.url}`,
    });
  }

  /** When the links that a new one follows were shared. Switching sharing off forgets them. */
  function listEarlierPeriods(raceId) {
    const {activeShare, endedShare} = store.getState();
    if (activeShare?.raceId === raceId) return listSharedPeriods(activeShare, clock.getNowMs());
    return (endedShare?.raceId === raceId && endedShare.periods) || [];
  }

  /** Creates a link, replacing the current one, and opens the share sheet. It needs the network. */
  async function startSharing({race, targetS, startMs}) {
    const stopRequestAtStart = lastStopRequest;
    const sharedFromMs = Math.floor(clock.getNowMs());
    const expiresAtMs = sharedFromMs + SHARE_DURATION_MS;
    // Followers can do without the course, so an unreadable one does not prevent sharing.
    const course = buildSharedCourse(
      race,
      await loadCourse(database, race).catch(logger.createErrorHandler('sharing:loadCourse', null)),
    );
    const earlierPeriods = listEarlierPeriods(race.id);
    const points =
      earlierPeriods.length > 0 && recorder.getRecording()
        ? await recorder.readPoints().catch(logger.createErrorHandler('sharing:readTrack', []))
        : [];
    const track = buildSharedTrack(points, earlierPeriods);
    const isUntilFinish = isSharedUntilFinish(database, race.id);
    const body = {raceId: race.id, sharedFromMs, race: describeRace(race), isUntilFinish};
    const {shareId, url} = await api
      .callEndpoint(sharingEndpoints.createShare, {body: {...body, course, track}})
      .catch(error => {
        throw error.code === 'network' ? wrapError('sharingNeedsSignal', error) : error;
      });

    await outbox.addShare({
      ...body,
      id: shareId,
      url,
      expiresAtMs,
      earlierPeriods,
      firstSharedMs: sharedFromMs,
      // The runner may have finished while the request was in flight.
      stopReason: lastStopRequest === stopRequestAtStart ? null : lastStopRequest.reason,
    });
    store.setState({isOnline: true});
    publisher.flushOutbox();
    if (!store.getState().activeShare) return;
    const isWithinLink = targetS > 0 && startMs + targetS * 1000 * MAX_TARGET_OVERRUN < expiresAtMs;
    if (!isWithinLink)
      await notificationScheduler
        .requestPermission()
        .catch(logger.createErrorHandler('sharing:requestPermission'));
    await updateNotifications();
    await openShareSheet();
  }

  /** Resolves once the stop is stored. Followers are not told that a race was abandoned. */
  async function stopSharing(reason) {
    lastStopRequest = {reason: reason === 'finished' ? 'finished' : 'stopped'};
    await outbox.queueStop(lastStopRequest.reason);
    publisher.flushOutbox();
    await updateNotifications();
  }

  async function stopIfExpired() {
    const {activeShare} = store.getState();
    if (!(clock.getNowMs() >= activeShare?.expiresAtMs)) return;
    if (isSharedUntilFinish(database, activeShare.raceId)) return;
    await outbox.queueStop('expired');
    publisher.flushOutbox();
  }

  function stopIfRaceDeleted() {
    const {activeShare} = store.getState();
    if (activeShare && !database.getRecord('race', activeShare.raceId)) stopSharing('stopped');
  }

  function buildOutboxEntry(share, update) {
    const race = database.getRecord('race', share.raceId);
    const position = race && buildSharedPosition(share, update);
    if (!position) return null;
    const sharedRace = describeRace(race, update.visits);
    return {
      position,
      race: sharedRace,
      timing: buildSharedTiming(share, sharedRace, {
        ...update.computeTiming(),
        effortShare: update.effortShare,
      }),
      isUntilFinish: isSharedUntilFinish(database, race.id),
    };
  }

  /**
   * Takes every accepted fix, as `{lat, lon, timeMs, progressM, effortShare, visits, isCorrection,
   * computeTiming}`, and resolves once it is stored or skipped. `computeTiming()` returns `{startMs, projectedFinishMs,
   * checkpointTimesMs}`, and runs only for a stored fix. These calls drive sending, reconnection and
   * expiry, because Android can suspend timers while the screen is locked.
   */
  async function publishPosition(update) {
    publisher.abortStalledAttempt();
    stopIfExpired();
    if (clock.convertToSystemMs(0) !== notifiedClockOffsetMs) updateNotifications();
    const isQueued = await outbox.addPosition(share => buildOutboxEntry(share, update));
    if (isQueued || store.getState().isStopQueued) publisher.flushOutbox();
  }

  function resumeSending() {
    publisher.abortStalledAttempt();
    stopIfExpired();
    publisher.flushOutbox();
  }

  return {
    store,
    startSharing,
    stopSharing,
    publishPosition,
    openShareSheet,
    flushOutbox: publisher.flushOutbox,
    handleForeground: resumeSending,
    async start() {
      await outbox.restoreState();
      unsubscribeFromDatabase = database.store.subscribe(stopIfRaceDeleted);
      expiryTimer = setInterval(stopIfExpired, MINUTE_MS);
      stopIfRaceDeleted();
      resumeSending();
    },
    stop() {
      unsubscribeFromDatabase?.();
      clearInterval(expiryTimer);
      publisher.close();
      return outbox.waitUntilIdle();
    },
  };
}
