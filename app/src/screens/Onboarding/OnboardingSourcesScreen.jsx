import FileUp from 'lucide-react-native/icons/file-up';
import {useTranslation} from 'react-i18next';
import {Button, Notice, useAction} from '../../components/index.js';
import {SourceConnections} from '../../components/sources/SourceConnections.jsx';
import {useAccountActions} from '../../data/account/useAccount.js';
import {useSources} from '../../data/sources/useSources.js';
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
      <Notice
        icon={FileUp}
        title={t('account.onboarding.sources.alternativeTitle')}
        message={t('account.onboarding.sources.alternativeMessage')}
      />
    </OnboardingStep>
  );
}
