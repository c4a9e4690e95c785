import {useTranslation} from 'react-i18next';
import {useServices} from '../../data/contexts.js';
import {Button, useAction} from '../index.js';

/** Opens the server's privacy page, unless the build sets PRIVACY_POLICY_URL. */
export function PrivacyPolicyLink() {
  const {t} = useTranslation();
  const {config, linking} = useServices();
  const policyUrl = config.privacyPolicyUrl || `${config.apiUrl.replace(/\/$/, '')}/privacy`;
  const [openPolicy] = useAction(() => linking.openUrl(policyUrl));
  return (
    <Button role="link" variant="link" label={t('account.privacyPolicy')} onPress={openPolicy} />
  );
}
