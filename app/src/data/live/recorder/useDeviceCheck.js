import {useCallback, useEffect, useState} from 'react';
import {subscribeToForeground} from '../../../lib/subscribeToForeground.js';
import {useServices} from '../../contexts.js';
import {useAsyncValue} from '../../useAsyncValue.js';
import {DEVICE_CHECKS} from './deviceChecks.js';

/**
 * One of DEVICE_CHECKS, read without a dialog at mount and at each return to the foreground. `status` is
 * null while it is unknown. `requestChange` shows the system's dialog or opens its settings.
 */
export function useDeviceCheck(name) {
  const services = useServices();
  const [status, setStatus] = useState(null);
  const reloadStatus = useCallback(
    () =>
      DEVICE_CHECKS[name]
        .readStatus(services)
        .then(setStatus, services.logger.createErrorHandler('recorder:deviceCheck')),
    [name, services],
  );
  useEffect(() => {
    reloadStatus();
    return subscribeToForeground(reloadStatus);
  }, [reloadStatus]);

  return {
    status,
    isMissing: status !== null && status !== 'granted',
    requestChange: () => DEVICE_CHECKS[name].requestChange(services).then(reloadStatus),
  };
}

/** The function that opens the phone maker's own power manager, or null if there is none. */
export function useVendorBatterySettings() {
  const {hasVendorSettings, openVendorSettings} = useServices().batterySettings;
  return useAsyncValue(hasVendorSettings).value ? openVendorSettings : null;
}
