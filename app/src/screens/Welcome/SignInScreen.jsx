import {zodResolver} from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {EmailField, PasswordField} from '../../components/account/CredentialFields.jsx';
import {credentialSchemas, setCredentialError} from '../../components/account/credentialSchemas.js';
import {PrivacyPolicyLink} from '../../components/account/PrivacyPolicyLink.jsx';
import {
  Button,
  Column,
  Divider,
  Row,
  Screen,
  Text,
  useAction,
  useDiscardGuard,
} from '../../components/index.js';
import {useAccountActions} from '../../data/account/useAccount.js';

const FORM_SCHEMAS = {
  signIn: z.object({email: credentialSchemas.email, password: credentialSchemas.password}),
  signUp: z.object({email: credentialSchemas.email, password: credentialSchemas.newPassword}),
};

function AlternativeDivider() {
  const {t} = useTranslation();
  const line = (
    <Column flex={1}>
      <Divider />
    </Column>
  );
  return (
    <Row>
      {line}
      <Text variant="label" color="textMuted">
        {t('account.magicLink.or')}
      </Text>
      {line}
    </Row>
  );
}

/** Signs in or, with `params.isNewAccount`, creates the account. Switching keeps what was typed. */
export function SignInScreen({navigation, route: {params}}) {
  const {t} = useTranslation();
  const account = useAccountActions();
  const isNewAccount = Boolean(params?.isNewAccount);
  const mode = isNewAccount ? 'signUp' : 'signIn';
  const {control, formState, clearErrors, getValues, handleSubmit, setError, setFocus, trigger} =
    useForm({
      resolver: zodResolver(FORM_SCHEMAS[mode]),
      defaultValues: {email: params?.email ?? '', password: ''},
    });
  useDiscardGuard(formState.isDirty);

  const [submitForm, isSubmitting] = useAction(
    handleSubmit(values =>
      account[mode](values).catch(error => setCredentialError(setError, error)),
    ),
  );
  const [sendMagicLink, isSendingLink] = useAction(async () => {
    clearErrors();
    if (!(await trigger('email', {shouldFocus: true}))) return;
    const email = credentialSchemas.email.parse(getValues('email'));
    await account.sendMagicLink(email);
    navigation.navigate('MagicLinkSent', {email});
  });

  function switchMode() {
    clearErrors();
    navigation.setParams({isNewAccount: !isNewAccount});
  }

  return (
    <Screen title={t(`account.${mode}.action`)}>
      <Text color="textMuted">{t(`account.${mode}.introduction`)}</Text>
      <EmailField
        control={control}
        enterKeyHint="next"
        onChange={() => clearErrors('email')}
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} isNew={isNewAccount} onSubmitEditing={submitForm} />
      <Button label={t(`account.${mode}.action`)} isPending={isSubmitting} onPress={submitForm} />
      <AlternativeDivider />
      <Column gap="sm" style={{flexGrow: 1}}>
        <Button
          variant="secondary"
          icon={Mail}
          label={t('account.magicLink.send')}
          isPending={isSendingLink}
          onPress={sendMagicLink}
        />
        <Text variant="caption" color="textMuted" align="center">
          {t(`account.${mode}.magicLinkHint`)}
        </Text>
      </Column>
      <Column gap="xs">
        <Button variant="link" label={t(`account.${mode}.switchMode`)} onPress={switchMode} />
        {isNewAccount && <PrivacyPolicyLink />}
      </Column>
    </Screen>
  );
}
