import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {PasswordField} from '../../components/account/CredentialFields.jsx';
import {credentialSchemas, setCredentialError} from '../../components/account/credentialSchemas.js';
import {Button, EditorSheet, Notice, Text, showToast, useAction} from '../../components/index.js';
import {useAccountActions} from '../../data/account/useAccount.js';
import {useSessionState} from '../../data/contexts.js';

function SignInSheet({email, onClose}) {
  const {t} = useTranslation();
  const account = useAccountActions();
  const form = useForm({
    defaultValues: {password: ''},
    resolver: zodResolver(z.object({password: credentialSchemas.password})),
  });
  const [sendLink, isSending] = useAction(async () => {
    await account.sendMagicLink(email);
    showToast(t('live.signedOut.linkSent'));
  });
  const signIn = ({password}) =>
    account.signIn({email, password}).catch(error => {
      setCredentialError(form.setError, error);
      return false;
    });
  return (
    <EditorSheet
      form={form}
      title={t('live.signedOut.action')}
      submitLabel={t('live.signedOut.submit')}
      onSave={signIn}
      onClose={onClose}
    >
      {submitForm => (
        <>
          <Text color="textMuted">{t('live.signedOut.explanation', {email})}</Text>
          <PasswordField control={form.control} onSubmitEditing={submitForm} />
          <Button
            variant="link"
            label={t('live.signedOut.sendLink')}
            isPending={isSending}
            onPress={sendLink}
          />
        </>
      )}
    </EditorSheet>
  );
}

/** Offers to sign in again, without ending the race, once the server has ended the session. */
export function SignInNotice() {
  const {t} = useTranslation();
  const {isRefused, user} = useSessionState();
  const [isOpen, setIsOpen] = useState(false);
  if (!isRefused) return null;
  return (
    <>
      <Notice
        tone="warning"
        title={t('live.signedOut.title')}
        message={t('live.signedOut.message')}
      >
        <Button variant="link" label={t('live.signedOut.action')} onPress={() => setIsOpen(true)} />
      </Notice>
      {isOpen && <SignInSheet email={user.email} onClose={() => setIsOpen(false)} />}
    </>
  );
}
