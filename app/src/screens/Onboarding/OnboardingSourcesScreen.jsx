import {useTranslation} from 'react-i18next';
import {Button, Column, useAction} from '../../components/index.js';
import {FileImportCard} from '../../components/sources/FileImportCard.jsx';
import {SourceConnections} from '../../components/sources/SourceConnections.jsx';
import {useAccountActions} from '../../data/account/useAccount.js';
import {useFileImportStatus} from '../../data/sources/files/useFileImport.js';
import {useSources} from '../../data/sources/useSources.js';
import {useRecords} from '../../data/useRecords.js';
import {OnboardingStep} from './OnboardingStep.jsx';
import {PastResultCard} from './PastResultCard.jsx';

export function OnboardingSourcesScreen({navigation}) {
  const {t} = useTranslation();
  const {hasConnectedSource} = useSources();
  const resultCount = useRecords('raceResult').length;
  const [skipImport] = useAction(useAccountActions().completeOnboarding);
  const hasFiles = useFileImportStatus() !== 'idle';
  const hasImport = hasConnectedSource || hasFiles;
  const hasEvidence = hasImport || resultCount > 0;
  const footer = (
    <Button
      variant={hasEvidence ? 'primary' : 'secondary'}
      label={t(hasEvidence ? 'common.continue' : 'common.skip')}
      onPress={hasImport ? () => navigation.navigate('OnboardingImport') : skipImport}
    />
  );
  return (
    <OnboardingStep name="sources" footer={footer}>
      <Column gap="sm">
        <SourceConnections />
        <PastResultCard resultCount={resultCount} />
        <FileImportCard />
      </Column>
    </OnboardingStep>
  );
}
