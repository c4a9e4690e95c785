import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecordTransferNotice} from '../../components/account/RecordTransferNotice.jsx';
import {
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Section,
  useAction,
} from '../../components/index.js';
import {useAccountData, useTransferDismissal} from '../../data/account/useAccount.js';
import {useSyncStatus} from '../../data/sync/useSyncStatus.js';
import {describeError} from '../../i18n/describeError.js';
import {formatDateTime} from '../../i18n/formatters.js';

const STATE_ICONS = {
  synced: CloudCheck,
  syncing: CloudUpload,
  waiting: CloudUpload,
  failed: CloudOff,
  emailUnconfirmed: CloudOff,
};

function SyncRow() {
  const {t} = useTranslation();
  const {status, error, unsyncedCount, lastSyncMs, syncNow} = useSyncStatus();
  const state = status === 'synced' && unsyncedCount > 0 ? 'waiting' : status;
  const isOff = state === 'emailUnconfirmed';
  const details = [
    state === 'failed' && describeError(error),
    unsyncedCount > 0 && t('sync.unsynced', {count: unsyncedCount}),
    lastSyncMs && t('sync.lastSync', {time: formatDateTime(lastSyncMs, 'dayMonth')}),
  ];
  return (
    <ListRow
      testID="sync-status"
      icon={STATE_ICONS[state]}
      title={t(`sync.states.${state}`)}
      subtitle={isOff ? t('sync.confirmFirst') : details.filter(Boolean).join('\n')}
      trailing={
        !isOff && (
          <IconButton
            icon={RefreshCw}
            label={t('sync.syncNow')}
            isDisabled={state === 'syncing'}
            onPress={() => syncNow()}
          />
        )
      }
    />
  );
}

function ExportRow() {
  const {t} = useTranslation();
  const {exportData} = useAccountData();
  const [fraction, setFraction] = useState(0);
  const [startExport, isExporting] = useAction(() => {
    setFraction(0);
    return exportData(setFraction);
  });
  return (
    <ListRow
      icon={Download}
      aria-label={t('account.export.title')}
      aria-busy={isExporting}
      title={t('account.export.title')}
      subtitle={
        isExporting
          ? t('account.export.progress', {percent: Math.round(fraction * 100)})
          : t('account.export.description')
      }
      onPress={startExport}
    />
  );
}

export function BackupSection() {
  const {t} = useTranslation();
  const {unreadableCount} = useSyncStatus();
  const {isDismissed, setIsDismissed} = useTransferDismissal();
  const [showTransferNotice] = useAction(() => setIsDismissed(false));
  return (
    <Section title={t('account.settings.data')}>
      <ListGroup>
        <SyncRow />
        <ExportRow />
        {isDismissed && (
          <ListRow
            icon={ArchiveRestore}
            title={t('account.transfer.row')}
            onPress={showTransferNotice}
          />
        )}
      </ListGroup>
      <RecordTransferNotice />
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={t('sync.unreadable', {count: unreadableCount})}
          message={t('sync.unreadableHint')}
        />
      )}
    </Section>
  );
}
