import {useTranslation} from 'react-i18next';
import {useRecordTransfer} from '../../data/account/useAccount.js';
import {Button, requestConfirmation, useAction} from '../index.js';

/** Erases this phone's records of an account that cannot sign in again. */
export function EraseRecordsButton() {
  const {t} = useTranslation();
  const {transferSource, eraseRecords} = useRecordTransfer();
  const [confirmErasure, isErasing] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.erasure.title'),
      message: t('account.erasure.message'),
      confirmLabel: t('account.erasure.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await eraseRecords(transferSource);
  });
  return (
    <Button
      variant="link"
      label={t('account.erasure.action')}
      isPending={isErasing}
      onPress={confirmErasure}
    />
  );
}
