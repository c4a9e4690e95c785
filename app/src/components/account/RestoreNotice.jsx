import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {useRestoreStatus} from '../../data/account/useAccount.js';
import {Button, Notice} from '../index.js';

/** Says that a screen lacks data because the first sync has failed or, with `showsProgress`, is running. */
export function RestoreNotice({showsProgress = false}) {
  const {t} = useTranslation();
  const {isRestoring, error, isRetrying, retryRestore} = useRestoreStatus();
  if (isRestoring && showsProgress) {
    return <Notice icon={CloudDownload} message={t('account.restore.running')} />;
  }
  if (!error) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t('account.restore.failedTitle')}
      message={t('account.restore.incomplete')}
    >
      <Button
        variant="link"
        label={t('common.retry')}
        isPending={isRetrying}
        onPress={retryRestore}
      />
    </Notice>
  );
}
