import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PASSWORD_LIMITS} from '@ridgepace/shared';
import {FormTextField, IconButton} from '../index.js';

export function EmailField(props) {
  const {t} = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField({isNew, ...props}) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t('account.password.label')}
      hint={isNew ? t('account.password.hint', PASSWORD_LIMITS) : null}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      trailing={
        <IconButton
          variant="link"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'account.password.hide' : 'account.password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
