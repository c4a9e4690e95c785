import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../data/contexts.js';
import {useAreAlertsBlocked, useRecorderState} from '../../data/live/recorder/useRecording.js';
import {Button, Notice, useAction} from '../index.js';
import {BatteryNotice} from './BatteryNotices.jsx';

function SettingsButton() {
  const {t} = useTranslation();
  const {linking} = useServices();
  const [openSettings] = useAction(() => linking.openSettings());
  return <Button variant="link" label={t('common.openSettings')} onPress={openSettings} />;
}

/** Whatever keeps the recording from receiving or storing positions. */
export function RecordingNotices({hasBatteryNotice = true}) {
  const {t} = useTranslation();
  const {locationStatus, storageStatus, isResuming} = useRecorderState();
  return (
    <>
      {locationStatus !== 'granted' && (
        <Notice
          tone="danger"
          title={t(`live.location.${locationStatus}.title`)}
          message={t(`live.location.${locationStatus}.message`)}
        >
          <SettingsButton />
        </Notice>
      )}
      {locationStatus === 'granted' && isResuming && <Notice message={t('device.resuming')} />}
      {storageStatus !== 'available' && (
        <Notice
          tone={storageStatus === 'full' ? 'danger' : 'warning'}
          title={t(`device.storage.${storageStatus}.title`)}
          message={t(`device.storage.${storageStatus}.message`)}
        />
      )}
      {hasBatteryNotice && <BatteryNotice />}
    </>
  );
}

/** Asks for the notification permission, and shows `message` while it is refused. */
export function BlockedAlertsNotice({message}) {
  return (
    useAreAlertsBlocked() && (
      <Notice tone="warning" icon={BellOff} message={message}>
        <SettingsButton />
      </Notice>
    )
  );
}
