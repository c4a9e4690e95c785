import {MINUTE_MS} from '@ridgepace/shared';
import {useCallback, useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import {buildTrail} from './recordedTrail.js';
import {useRuntime, useServices} from '../../contexts.js';
import {subscribeToForeground} from '../../../lib/subscribeToForeground.js';
import {getSlotId} from '../../training/planSessionIds.js';
import {useClockValue} from '../../useClock.js';

/** The recorder's state. Fixes cause no render while the app is in the background. */
export function useRecorderState() {
  const {store} = useRuntime().recorder;
  const subscribe = useCallback(
    listener => {
      const subscriptions = [
        store.subscribe(() => AppState.currentState !== 'background' && listener()),
        subscribeToForeground(listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}

/** Whether the run of `sessionId`, or for null a free run, is being recorded. */
export function useIsRunLive(sessionId) {
  const {store} = useRuntime().recorder;
  return useStore(
    store,
    state => getSlotId(state.recording?.details.sessionId) === getSlotId(sessionId),
  );
}

export function useRecordedTrail() {
  const {overview, recentPoints} = useRecorderState();
  return useMemo(() => buildTrail(overview, recentPoints), [overview, recentPoints]);
}

/** Asks for the notification permission, and returns whether it is refused. */
export function useAreAlertsBlocked() {
  const {logger, notificationScheduler} = useServices();
  const [permission, setPermission] = useState(null);
  useEffect(() => {
    const showResult = request =>
      request.then(setPermission, logger.createErrorHandler('recorder:alertPermission'));
    showResult(notificationScheduler.requestPermission());
    return subscribeToForeground(() => showResult(notificationScheduler.getPermission()));
  }, [logger, notificationScheduler]);
  return permission === 'denied';
}

/** The race clock's time. Live screens read it instead of `useNowMs`. */
export const useRaceNowMs = (intervalMs = MINUTE_MS) =>
  useClockValue(useRuntime().recorder.clock, Number, intervalMs);

/** The current time, to the second, and never before the last fix of `recording`. */
export const useRecordingNowMs = recording =>
  Math.max(useRaceNowMs(1000), recording.lastFix?.timeMs ?? 0, recording.resumedAtMs);
