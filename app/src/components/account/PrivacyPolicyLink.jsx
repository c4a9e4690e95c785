import {useTranslation} from 'react-i18next';
import {useServices} from '../../data/contexts.js';
import {Button, useAction} from '../index.js';

/** Renders nothing in a build without PRIVACY_POLICY_URL. */
export function PrivacyPolicyLink() {
  const {t} = useTranslation();
  const {config, linking} = useServices();
  const [openPolicy] = useAction(() => linking.openUrl(config.privacyPolicyUrl));
  if (!config.privacyPolicyUrl) return null;
  return (
    <Button role="link" variant="link" label={t('account.privacyPolicy')} onPress={openPolicy} />
  );
}
