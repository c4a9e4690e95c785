import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, LoadingState} from '../index.js';

/** The content of a live screen whose `recording` has ended or no longer exists. */
export function EndedRecordingState({recording, isSaving, onSave}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (isSaving) return <LoadingState height={320} message={t('live.saving')} />;
  return recording ? (
    <EmptyState
      icon={HardDrive}
      tone="danger"
      title={t('live.unsaved.title')}
      message={t('live.unsaved.message')}
    >
      <Button label={t('live.unsaved.action')} onPress={() => onSave()} />
    </EmptyState>
  ) : (
    <EmptyState icon={CircleCheck} title={t('live.idle.title')} message={t('live.idle.message')}>
      <Button
        variant="secondary"
        label={t('live.idle.action')}
        onPress={() => navigation.popTo('Tabs', {screen: 'History'})}
      />
    </EmptyState>
  );
}
