import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen, showToast, useAction} from '../../components/index.js';
import {useAccountActions} from '../../data/account/useAccount.js';

export function MagicLinkSentScreen({navigation, route}) {
  const {t} = useTranslation();
  const account = useAccountActions();
  const {email} = route.params;
  const [resendLink, isSending] = useAction(async () => {
    await account.sendMagicLink(email);
    showToast(t('account.link.sent', {email}));
  });
  return (
    <Screen>
      <EmptyState
        icon={MailCheck}
        title={t('account.magicLink.sentTitle')}
        message={t('account.magicLink.sentMessage', {email})}
      >
        <Button
          variant="secondary"
          label={t('account.link.resend')}
          isPending={isSending}
          onPress={resendLink}
        />
        <Button
          variant="link"
          label={t('account.link.changeAddress')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Screen>
  );
}
