import {MINUTE_MS} from '@ridgepace/shared';
import {i18n} from '../../../i18n/index.js';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';

// It repeats, because a runner can miss one. Android can drop the alarm of a dead process and defer a job,
// so the two alternate.
const TIMEOUTS_MS = [10, 15, 30, 60].map(minutes => minutes * MINUTE_MS);
const IDS = ['', 2, 3, 4].map(suffix => `recording:watchdog${suffix}`);
const RESET_INTERVAL_MS = 3 * MINUTE_MS;
const SHORT_TIMEOUT_MS = 20_000;

/**
 * Neither platform restarts a killed recording. These notifications are postponed for as long as fixes
 * arrive, and then ask the runner to open the app. `target` is the `{route, ...params}` that they open.
 */
export function createWatchdog({clock, logger, notificationScheduler}) {
  const enqueueTask = createSerialQueue();
  const runTask = task => enqueueTask(task).catch(logger.createErrorHandler('recorder:watchdog'));
  let resetAtMs = -Infinity;

  // Scheduling replaces a pending notification, so a kill at any moment leaves one.
  const scheduleAlerts = (target, timeoutsMs) =>
    runTask(async () => {
      await notificationScheduler.dismissNotifications(IDS);
      for (const [index, id] of IDS.entries()) {
        await notificationScheduler.scheduleNotification({
          id,
          title: i18n.t('live.watchdog.title'),
          body: i18n.t('live.watchdog.body'),
          timeMs: clock.getNowMs() + timeoutsMs[index],
          data: target,
          channel: 'alerts',
          isDeferrable: index % 2 === 1,
        });
      }
    });

  function resetTimeout(target) {
    resetAtMs = clock.getNowMs();
    return scheduleAlerts(target, TIMEOUTS_MS);
  }

  return {
    resetTimeout,

    handleFix(target) {
      // Alarms follow the system clock, so a step in either direction moves them.
      if (Math.abs(clock.getNowMs() - resetAtMs) >= RESET_INTERVAL_MS) resetTimeout(target);
    },

    /** Alerts within seconds, unless a fix arrives. */
    shortenTimeout(target) {
      resetAtMs = -Infinity;
      return scheduleAlerts(target, [SHORT_TIMEOUT_MS, ...TIMEOUTS_MS]);
    },

    cancelAlerts: () => runTask(() => notificationScheduler.cancelNotifications(IDS)),
  };
}
