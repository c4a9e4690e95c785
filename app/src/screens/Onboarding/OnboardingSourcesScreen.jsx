import {useTranslation} from 'react-i18next';
import {Button, useAction} from '../../components/index.js';
import {FileImportCard} from '../../components/sources/FileImportCard.jsx';
import {SourceConnections} from '../../components/sources/SourceConnections.jsx';
import {useAccountActions} from '../../data/account/useAccount.js';
import {useFileImportStatus} from '../../data/sources/files/useFileImport.js';
import {useSources} from '../../data/sources/useSources.js';
import {OnboardingStep} from './OnboardingStep.jsx';

export function OnboardingSourcesScreen({navigation}) {
  const {t} = useTranslation();
  const {hasConnectedSource} = useSources();
  const [skipImport] = useAction(useAccountActions().completeOnboarding);
  const hasFiles = useFileImportStatus() !== 'idle';
  const footer =
    hasConnectedSource || hasFiles ? (
      <Button
        label={t('common.continue')}
        onPress={() => navigation.navigate('OnboardingImport')}
      />
    ) : (
      <Button variant="secondary" label={t('common.skip')} onPress={skipImport} />
    );
  return (
    <OnboardingStep name="sources" footer={footer}>
      <SourceConnections />
      <FileImportCard />
    </OnboardingStep>
  );
}
