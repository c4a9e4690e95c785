import {useTranslation} from 'react-i18next';
import {Button, useAction} from '../../components/index.js';
import {ImportProgressList} from '../../components/sources/ImportProgressList.jsx';
import {useAccountActions} from '../../data/account/useAccount.js';
import {OnboardingStep} from './OnboardingStep.jsx';

export function OnboardingImportScreen() {
  const {t} = useTranslation();
  const [completeOnboarding] = useAction(useAccountActions().completeOnboarding);
  return (
    <OnboardingStep
      name="import"
      footer={<Button label={t('common.done')} onPress={completeOnboarding} />}
    >
      <ImportProgressList />
    </OnboardingStep>
  );
}
