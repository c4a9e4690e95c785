import {useTranslation} from 'react-i18next';
import {Button, Text, useAction} from '../../components/index.js';
import {useAccountActions} from '../../data/account/useAccount.js';
import {useSources} from '../../data/sources/useSources.js';
import {SourceConnections} from '../Sources/SourceConnections.jsx';
import {OnboardingStep} from './OnboardingStep.jsx';

export function OnboardingSourcesScreen({navigation}) {
  const {t} = useTranslation();
  const {hasConnectedSource} = useSources();
  const [skipImport] = useAction(useAccountActions().completeOnboarding);
  const footer = hasConnectedSource ? (
    <Button label={t('common.continue')} onPress={() => navigation.navigate('OnboardingImport')} />
  ) : (
    <Button variant="secondary" label={t('common.skip')} onPress={skipImport} />
  );
  return (
    <OnboardingStep name="sources" footer={footer}>
      <SourceConnections />
      <Text variant="caption" color="textMuted">
        {t('account.onboarding.sources.alternative')}
      </Text>
    </OnboardingStep>
  );
}
