import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ListRow,
  LoadingState,
  requestConfirmation,
  useAction,
} from '../index.js';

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

/** For a recording started by mistake. It asks, calls `onDiscard` and leaves the screen. */
export function DiscardRow({onDiscard}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [discardRecording] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('live.discard.title'),
      message: t('live.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('live.keepGoing'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDiscard();
    navigation.goBack();
  });
  return (
    <ListRow
      icon={Trash2}
      color="danger"
      title={t('live.discard.action')}
      trailing={false}
      onPress={discardRecording}
    />
  );
}
