import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';
import {Button, Column, requestConfirmation, useAction} from '../../components/index.js';
import {useAccountActions, useAccountData} from '../../data/account/useAccount.js';

export function SessionButtons({user: {email}}) {
  const {t} = useTranslation();
  const account = useAccountActions();
  const {flushChanges} = useAccountData();

  const [signOut, isSigningOut] = useAction(async () => {
    const count = await flushChanges();
    const isConfirmed = await requestConfirmation(
      count > 0
        ? {
            title: t('account.signOut.unsyncedTitle', {count}),
            message: t('account.signOut.unsyncedMessage', {email}),
            confirmLabel: t('account.signOut.unsyncedAction'),
            isDestructive: true,
          }
        : {
            title: t('account.signOut.title'),
            message: t('account.signOut.message', {email}),
            confirmLabel: t('account.signOut.action'),
          },
    );
    if (isConfirmed) await account.signOut();
  });

  const [deleteAccount, isDeleting] = useAction(async () => {
    const isClaimed = await account.fetchIsClaimed();
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.title'),
      message: t(isClaimed ? 'account.deletion.claimedMessage' : 'account.deletion.message', {
        email,
      }),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await account.deleteAccount();
  });

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('account.signOut.action')}
        isPending={isSigningOut}
        onPress={signOut}
      />
      <Button
        variant="danger"
        label={t('account.deletion.action')}
        isPending={isDeleting}
        onPress={deleteAccount}
      />
    </Column>
  );
}
