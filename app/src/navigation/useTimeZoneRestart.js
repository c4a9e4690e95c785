import {useEffect} from 'react';
import {requestConfirmation} from '../components/index.js';
import {useRuntime} from '../data/contexts.js';
import {i18n} from '../i18n/index.js';
import {subscribeToForeground} from '../lib/subscribeToForeground.js';

/** After travel, offers the restart that moves dates and reminders to local time. A recording defers it. */
export function useTimeZoneRestart() {
  const {recorder, services} = useRuntime();
  const {clock} = services;
  useEffect(
    () =>
      subscribeToForeground(async () => {
        if (recorder.getRecording() || !clock.isTimeZoneStale()) return;
        if (await requestConfirmation(i18n.t('device.timeZone', {returnObjects: true})))
          clock.restartRuntime();
      }),
    [recorder, clock],
  );
}
