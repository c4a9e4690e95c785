import {zodResolver} from '@hookform/resolvers/zod';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useRecordTransfer, useTransferDismissal} from '../../data/account/useAccount.js';
import {Button, EditorSheet, Notice, Row, Text, showToast, useAction} from '../index.js';
import {PasswordField} from './CredentialFields.jsx';
import {credentialSchemas} from './credentialSchemas.js';
import {EraseRecordsButton} from './EraseRecordsButton.jsx';

const resolver = zodResolver(z.object({password: credentialSchemas.password}));

function CreatorPasswordSheet({onSubmit, onClose}) {
  const {t} = useTranslation();
  const form = useForm({resolver, defaultValues: {password: ''}});

  async function submitPassword({password}) {
    try {
      await onSubmit(password);
    } catch (error) {
      if (error.code !== 'invalidCredentials') throw error;
      form.setError(
        'password',
        {message: t('account.transfer.wrongPassword')},
        {shouldFocus: true},
      );
      return false;
    }
  }

  return (
    <EditorSheet
      form={form}
      title={t('account.transfer.action')}
      submitLabel={t('account.transfer.confirm')}
      onSave={submitPassword}
      onClose={onClose}
    >
      {submitForm => (
        <>
          <Text color="textMuted">{t('account.transfer.passwordHint')}</Text>
          <PasswordField
            control={form.control}
            label={t('account.transfer.passwordLabel')}
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </EditorSheet>
  );
}

/** Renders nothing unless this phone has the records of an account that cannot sign in again. */
export function RecordTransferNotice() {
  const {t} = useTranslation();
  const {transferSource, transferRecords} = useRecordTransfer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function runTransfer(password) {
    await transferRecords(password);
    showToast(t('account.transfer.done'));
  }
  const [startTransfer, isTransferring] = useAction(() => runTransfer());
  const {isDismissed, setIsDismissed} = useTransferDismissal();
  const [dismissNotice] = useAction(() => setIsDismissed(true));

  if (!transferSource || isDismissed) return null;
  const {isClaimed, isTransferable} = transferSource;
  return (
    <Notice
      icon={ArchiveRestore}
      title={t('account.transfer.title')}
      message={t(isTransferable ? 'account.transfer.message' : 'account.transfer.expiredMessage')}
    >
      <Row isWrapping gap="xl" style={{rowGap: 0}}>
        {isTransferable && (
          <Button
            variant="link"
            label={t('account.transfer.action')}
            isPending={isTransferring}
            onPress={isClaimed ? () => setIsSheetOpen(true) : startTransfer}
          />
        )}
        <EraseRecordsButton />
        <Button variant="link" label={t('account.transfer.dismiss')} onPress={dismissNotice} />
      </Row>
      {isSheetOpen && (
        <CreatorPasswordSheet onSubmit={runTransfer} onClose={() => setIsSheetOpen(false)} />
      )}
    </Notice>
  );
}
