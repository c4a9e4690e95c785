import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {PasswordField} from '../../components/account/CredentialFields.jsx';
import {credentialSchemas} from '../../components/account/credentialSchemas.js';
import {EditorSheet, Text, showToast} from '../../components/index.js';
import {useAccountActions} from '../../data/account/useAccount.js';
import {useSessionState} from '../../data/contexts.js';

const resolver = zodResolver(z.object({password: credentialSchemas.newPassword}));

export function PasswordSheet({onClose}) {
  const {t} = useTranslation();
  const account = useAccountActions();
  const {user} = useSessionState();
  const form = useForm({resolver, defaultValues: {password: ''}});

  async function savePassword({password}) {
    await account.setPassword(password);
    showToast(t('account.password.saved'));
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
            {t(user?.hasPassword ? 'account.password.replaceHint' : 'account.password.createHint')}
          </Text>
          <PasswordField
            isNew
            control={form.control}
            label={t('account.password.newLabel')}
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </EditorSheet>
  );
}
