import {MINUTE_MS} from '@ridgepace/shared';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';
import {i18n} from '../../../i18n/index.js';
import {createWatchdog} from './createWatchdog.js';

const MAX_FIX_AGE_MS = MINUTE_MS;

/**
 * Delivers fixes to `onFix`, in the time of `raceClock`. `onStatusChange` receives the location
 * permission, 'foregroundOnly' when the system refuses background operation, or 'failed' after any other error.
 */
export function createLocationWatch({services, raceClock, onFix, onStatusChange}) {
  const {clock, locationProvider, logger} = services;
  const enqueueTask = createSerialQueue();
  const watchdog = createWatchdog(services);
  let target = null;
  let lastEventUptimeMs = -Infinity;

  /** A fix has the system's time or the satellites', which differ once the phone's clock is set wrongly. */
  function convertToRaceMs(timeMs) {
    const nowMs = raceClock.getNowMs();
    const [ageMs] = [nowMs - timeMs, raceClock.convertToSystemMs(nowMs) - timeMs].sort(
      (left, right) => Math.abs(left) - Math.abs(right),
    );
    return Math.abs(ageMs) <= MAX_FIX_AGE_MS ? nowMs - ageMs : nowMs;
  }

  function handleFix(fix) {
    if (!target) return;
    lastEventUptimeMs = clock.getUptimeMs();
    watchdog.handleFix(target);
    onFix({...fix, timeMs: convertToRaceMs(fix.timeMs)});
  }

  async function requestUpdates() {
    let permission = await locationProvider.getPermission();
    // "Allow once" on iOS ends with the process.
    if (permission === 'undetermined') permission = await locationProvider.requestPermission();
    onStatusChange(permission);
    // Location can be turned on without opening the app, so the watch must already be waiting.
    if (permission !== 'granted' && permission !== 'disabled') return;
    const isSilent = clock.getUptimeMs() - lastEventUptimeMs > MAX_FIX_AGE_MS;
    if (isSilent) lastEventUptimeMs = clock.getUptimeMs();
    const hasStarted = await locationProvider.startUpdates({
      onFix: handleFix,
      onPermissionLost: onStatusChange,
      onStartPossible: () => target && startWatching(target),
      shouldReplaceWatch: isSilent && permission === 'granted',
      notification: i18n.t('live.service', {returnObjects: true}),
    });
    if (!hasStarted && target) await watchdog.shortenTimeout(target);
  }

  /** Also repairs a running watch. `screenTarget` is the `{route, ...params}` that the watchdog opens. */
  function startWatching(screenTarget) {
    target = screenTarget;
    watchdog.resetTimeout(target);
    return enqueueTask(requestUpdates).catch(error => {
      logger.logError('recorder:startUpdates', error);
      onStatusChange(error.code === 'backgroundRefused' ? 'foregroundOnly' : 'failed');
    });
  }

  return {
    startWatching,
    /** Never rejects, because a failure must not prevent saving. */
    stopWatching() {
      target = null;
      return enqueueTask(locationProvider.stopUpdates).catch(
        logger.createErrorHandler('recorder:stopUpdates'),
      );
    },
    cancelWatchdog: watchdog.cancelAlerts,
  };
}
