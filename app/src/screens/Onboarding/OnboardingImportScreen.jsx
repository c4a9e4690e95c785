import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, useAction} from '../../components/index.js';
import {FileImportCard} from '../../components/sources/FileImportCard.jsx';
import {ImportProgressList} from '../../components/sources/ImportProgressList.jsx';
import {useAccountActions} from '../../data/account/useAccount.js';
import {useFileImportStatus} from '../../data/sources/files/useFileImport.js';
import {OnboardingStep} from './OnboardingStep.jsx';
import {TrainingTotalsCard} from './TrainingTotalsCard.jsx';

export function OnboardingImportScreen() {
  const {t} = useTranslation();
  const [completeOnboarding] = useAction(useAccountActions().completeOnboarding);
  // The step before has shown the outcome of a finished import.
  const [hasFiles] = useState(useFileImportStatus() === 'importing');
  return (
    <OnboardingStep
      name="import"
      footer={<Button label={t('common.done')} onPress={completeOnboarding} />}
    >
      <TrainingTotalsCard />
      {hasFiles && <FileImportCard />}
      <ImportProgressList />
    </OnboardingStep>
  );
}
