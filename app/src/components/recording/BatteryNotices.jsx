import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import {useTranslation} from 'react-i18next';
import {useDeviceCheck, useVendorBatterySettings} from '../../data/live/recorder/useDeviceCheck.js';
import {Button, Column, Notice, Text, useAction} from '../index.js';

/** Shown while Android may stop the recording of a locked phone. */
export function BatteryNotice() {
  const {t} = useTranslation();
  const {isMissing, requestChange} = useDeviceCheck('battery');
  const [openSettings] = useAction(requestChange);
  return (
    isMissing && (
      <Notice tone="warning" icon={BatteryWarning} message={t('device.battery.restricted')}>
        <Button variant="link" label={t('device.battery.open')} onPress={openSettings} />
      </Notice>
    )
  );
}

/** Invites the runner to lock the phone, unless that may stop the recording. */
export function LockHint() {
  const {t} = useTranslation();
  const {status} = useDeviceCheck('battery');
  const vendorAction = useVendorBatterySettings();
  const [openVendorSettings] = useAction(() => vendorAction());
  if (status !== 'granted') return null;
  return (
    <Column gap="none">
      <Text variant="caption" color="textMuted" align="center">
        {t(vendorAction ? 'device.battery.vendorHint' : 'live.lockHint')}
      </Text>
      {vendorAction && (
        <Button
          variant="link"
          label={t('device.battery.openVendor')}
          onPress={openVendorSettings}
        />
      )}
    </Column>
  );
}
