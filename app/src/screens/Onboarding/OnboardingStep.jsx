import {useTranslation} from 'react-i18next';
import {ContourBackdrop} from '../../components/charts/ContourLines.jsx';
import {Column, HeroCard, ProgressBar, Screen, Text} from '../../components/index.js';

const STEP_NAMES = ['details', 'sources', 'import'];

/** The frame of one onboarding screen. `name` is an element of STEP_NAMES. */
export function OnboardingStep({name, footer, children}) {
  const {t} = useTranslation();
  const stepNumber = STEP_NAMES.indexOf(name) + 1;
  const label = t('account.onboarding.step', {stepNumber, stepCount: STEP_NAMES.length});
  return (
    <Screen title={label} footer={footer}>
      <HeroCard artwork={<ContourBackdrop />}>
        <Column gap="sm">
          <Text role="heading" aria-level={2} variant="title">
            {t(`account.onboarding.${name}.title`)}
          </Text>
          <Text color="textMuted">{t(`account.onboarding.${name}.message`)}</Text>
        </Column>
        <ProgressBar fraction={stepNumber / STEP_NAMES.length} label={label} />
      </HeroCard>
      {children}
    </Screen>
  );
}
