import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {useProfile, useUpdateProfile} from '../../data/profile/useProfile.js';
import {useReminders} from '../../data/training/useTraining.js';
import {useTheme} from '../../theme/index.js';
import {
  Button,
  Column,
  DateTimeField,
  ListGroup,
  Notice,
  SwitchRow,
  useErrorToast,
  useAction,
} from '../index.js';

export function ReminderSettings() {
  const showErrorToast = useErrorToast();
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const {reminderTime} = useProfile();
  const updateProfile = useUpdateProfile();
  const {isOn, isDenied, error, setRemindersEnabled, retryReminders, openSettings} = useReminders();
  const [switchReminders] = useAction(setRemindersEnabled);
  const [openPhoneSettings] = useAction(() => openSettings());

  return (
    <Column gap="sm">
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={t('training.reminders.switch')}
          subtitle={t('training.reminders.hint')}
          isOn={isOn}
          onChange={switchReminders}
        />
        {isOn && (
          <Column style={{paddingTop: spacing.md, paddingBottom: spacing.lg}}>
            <DateTimeField
              mode="time"
              label={t('training.reminders.time')}
              value={reminderTime}
              onChange={time => updateProfile({reminderTime: time}).catch(showErrorToast)}
            />
          </Column>
        )}
      </ListGroup>
      {isDenied && (
        <Notice
          tone="warning"
          title={t('training.reminders.deniedTitle')}
          message={t('training.reminders.deniedMessage')}
        >
          <Button variant="link" label={t('common.openSettings')} onPress={openPhoneSettings} />
        </Notice>
      )}
      {error && (
        <Notice tone="danger" message={t('training.reminders.failed')}>
          <Button variant="link" label={t('common.retry')} onPress={retryReminders} />
        </Notice>
      )}
    </Column>
  );
}
