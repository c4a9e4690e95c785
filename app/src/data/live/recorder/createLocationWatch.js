import {MINUTE_MS} from '@ridgepace/shared';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';
import {i18n} from '../../../i18n/index.js';

const WATCHDOG_ID = 'recording:watchdog';
const WATCHDOG_TIMEOUT_MS = 10 * MINUTE_MS;
const WATCHDOG_RESET_INTERVAL_MS = 3 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/**
 * Delivers fixes to `onFix`. `onStatusChange` receives the location permission, 'foregroundOnly' when
 * the system refuses background operation, or 'failed' after any other error. Neither platform restarts a
 * killed recording, so a watchdog notification is postponed for as long as fixes arrive, and then asks
 * the runner to open the app.
 */
export function createLocationWatch({services, onFix, onStatusChange}) {
  const {clock, locationProvider, logger, notificationScheduler} = services;
  const enqueueTask = createSerialQueue();
  let pressData = null;
  let watchdogResetMs = -Infinity;

  // A failure of these system calls must not prevent recording or saving.
  const runOptionalTask = task =>
    enqueueTask(task).catch(logger.createErrorHandler('recorder:systemCall'));

  const cancelWatchdog = () =>
    runOptionalTask(() => notificationScheduler.cancelNotifications([WATCHDOG_ID]));

  function resetWatchdog() {
    watchdogResetMs = clock.getNowMs();
    // Scheduling replaces a pending notification, but not one that has been shown.
    cancelWatchdog();
    runOptionalTask(
      () =>
        pressData &&
        notificationScheduler.scheduleNotification({
          id: WATCHDOG_ID,
          title: i18n.t('live.watchdog.title'),
          body: i18n.t('live.watchdog.body'),
          timeMs: clock.getNowMs() + WATCHDOG_TIMEOUT_MS,
          data: pressData,
          channel: 'alerts',
        }),
    );
  }

  function handleFix(fix) {
    if (!pressData) return;
    const nowMs = clock.getNowMs();
    if (nowMs - watchdogResetMs >= WATCHDOG_RESET_INTERVAL_MS) resetWatchdog();
    // Satellite time differs from a manually set clock, and elapsed time is measured on the latter.
    onFix(Math.abs(fix.timeMs - nowMs) <= MAX_CLOCK_SKEW_MS ? fix : {...fix, timeMs: nowMs});
  }

  async function requestUpdates() {
    const permission = await locationProvider.getPermission();
    onStatusChange(permission);
    if (permission !== 'granted') return;
    await locationProvider.startUpdates({
      onFix: handleFix,
      onPermissionLost: onStatusChange,
      notification: i18n.t('live.service', {returnObjects: true}),
    });
  }

  return {
    /** Also restarts a running watch. `target` is the `{route, ...params}` that the watchdog opens. */
    startWatching(target) {
      pressData = target;
      resetWatchdog();
      return enqueueTask(requestUpdates).catch(error => {
        logger.logError('recorder:startUpdates', error);
        onStatusChange(error.code === 'backgroundRefused' ? 'foregroundOnly' : 'failed');
      });
    },
    stopWatching() {
      pressData = null;
      return runOptionalTask(locationProvider.stopUpdates);
    },
    cancelWatchdog,
  };
}
