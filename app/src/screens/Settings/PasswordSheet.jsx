import {zodResolver} from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {PasswordField} from '../../components/account/CredentialFields.jsx';
import {credentialSchemas} from '../../components/account/credentialSchemas.js';
import {
  Button,
  EditorSheet,
  Notice,
  Sheet,
  Text,
  showToast,
  useAction,
} from '../../components/index.js';
import {useAccountActions, useIsLinkVerified} from '../../data/account/useAccount.js';
import {useSessionState} from '../../data/contexts.js';

const verifiedSchema = z.object({password: credentialSchemas.newPassword});
const unverifiedSchema = verifiedSchema.extend({currentPassword: credentialSchemas.password});

function LinkRequest({email, ...buttonProps}) {
  const {t} = useTranslation();
  const account = useAccountActions();
  const [isSent, setIsSent] = useState(false);
  const [sendLink, isSending] = useAction(async () => {
    await account.sendMagicLink(email);
    setIsSent(true);
  });
  if (!isSent) return <Button {...buttonProps} isPending={isSending} onPress={sendLink} />;
  return (
    <Notice role="status" icon={MailCheck} message={t('account.magicLink.sentMessage', {email})}>
      <Button
        variant="link"
        label={t('account.link.resend')}
        isPending={isSending}
        onPress={sendLink}
      />
    </Notice>
  );
}

export function PasswordSheet({onClose}) {
  const {t} = useTranslation();
  const account = useAccountActions();
  const {email, hasPassword} = useSessionState().user ?? {};
  const isVerified = useIsLinkVerified();
  const form = useForm({
    resolver: zodResolver(isVerified ? verifiedSchema : unverifiedSchema),
    defaultValues: {currentPassword: '', password: ''},
  });

  async function savePassword({password, currentPassword}) {
    try {
      await account.setPassword(password, currentPassword);
      showToast(t('account.password.saved'));
    } catch (error) {
      if (error.code !== 'invalidCredentials') throw error;
      const message = t(currentPassword ? 'account.password.wrong' : 'account.validation.password');
      form.setError('currentPassword', {message}, {shouldFocus: true});
      return false;
    }
  }

  if (!isVerified && !hasPassword) {
    return (
      <Sheet title={t('account.password.set')} onClose={onClose}>
        <Text color="textMuted">{t('account.password.verifyHint', {email})}</Text>
        <LinkRequest email={email} label={t('account.magicLink.send')} />
      </Sheet>
    );
  }
  return (
    <EditorSheet
      form={form}
      title={t('account.password.set')}
      onSave={savePassword}
      onClose={onClose}
    >
      {submitForm => (
        <>
          <Text color="textMuted">
            {t(hasPassword ? 'account.password.replaceHint' : 'account.password.createHint')}
          </Text>
          {!isVerified && (
            <PasswordField
              control={form.control}
              name="currentPassword"
              label={t('account.password.currentLabel')}
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus('password')}
            />
          )}
          <PasswordField
            isNew
            control={form.control}
            label={t('account.password.newLabel')}
            onSubmitEditing={submitForm}
          />
          {!isVerified && (
            <LinkRequest email={email} variant="link" label={t('account.password.forgot')} />
          )}
        </>
      )}
    </EditorSheet>
  );
}
