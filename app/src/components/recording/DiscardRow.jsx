import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {requestConfirmation} from '../Confirmation.jsx';
import {ListRow} from '../ListRow.jsx';
import {useAction} from '../useAction.js';
import {useScreenExit} from '../useScreenExit.js';

/** For a recording started by mistake. It asks, calls `onDiscard` and leaves the screen. */
export function DiscardRow({onDiscard}) {
  const {t} = useTranslation();
  const exit = useScreenExit();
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
    exit.goBack();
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
