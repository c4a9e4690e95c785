import {zodResolver} from '@hookform/resolvers/zod';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useAccountActions} from '../../data/account/useAccount.js';
import {useSessionState} from '../../data/contexts.js';
import {Button, EditorSheet, Notice, Row, showToast, useAction} from '../index.js';
import {EmailField} from './CredentialFields.jsx';
import {credentialSchemas, setCredentialError} from './credentialSchemas.js';

const resolver = zodResolver(z.object({email: credentialSchemas.email}));

function ChangeEmailSheet({currentEmail, onClose}) {
  const {t} = useTranslation();
  const account = useAccountActions();
  const form = useForm({resolver, defaultValues: {email: currentEmail}});

  async function changeEmail({email}) {
    try {
      await account.sendConfirmationLink(email);
      showToast(t('account.link.sent', {email}));
    } catch (error) {
      setCredentialError(form.setError, error);
      return false;
    }
  }

  return (
    <EditorSheet
      form={form}
      title={t('account.link.changeAddress')}
      submitLabel={t('account.confirmation.send')}
      onSave={changeEmail}
      onClose={onClose}
    >
      {submitForm => (
        <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submitForm} />
      )}
    </EditorSheet>
  );
}

/** Renders nothing once the address is confirmed. */
export function EmailConfirmationNotice() {
  const {t} = useTranslation();
  const account = useAccountActions();
  const {user} = useSessionState();
  const [isEditing, setIsEditing] = useState(false);
  const [resendLink, isSending] = useAction(async () => {
    await account.sendConfirmationLink(user.email);
    showToast(t('account.link.sent', {email: user.email}));
  });

  if (!user || user.isEmailConfirmed) return null;
  const {email, hasConfirmationLink = true} = user;
  return (
    <Notice
      tone="warning"
      icon={MailWarning}
      title={t('account.confirmation.title')}
      message={t(
        hasConfirmationLink ? 'account.confirmation.message' : 'account.confirmation.unsentMessage',
        {email},
      )}
    >
      <Row isWrapping gap="xl" style={{rowGap: 0}}>
        <Button
          variant="link"
          label={t(hasConfirmationLink ? 'account.link.resend' : 'account.confirmation.send')}
          isPending={isSending}
          onPress={resendLink}
        />
        <Button
          variant="link"
          label={t('account.link.changeAddress')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <ChangeEmailSheet currentEmail={email} onClose={() => setIsEditing(false)} />}
    </Notice>
  );
}
