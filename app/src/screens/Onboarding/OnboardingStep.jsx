import {useTranslation} from 'react-i18next';
import {Column, ProgressBar, Screen, Text} from '../../components/index.js';
import {useTheme} from '../../theme/index.js';

const STEP_NAMES = ['details', 'sources', 'import'];

/** The frame of one onboarding screen. `name` is an element of STEP_NAMES. */
export function OnboardingStep({name, footer, children}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const stepNumber = STEP_NAMES.indexOf(name) + 1;
  const label = t('account.onboarding.step', {stepNumber, stepCount: STEP_NAMES.length});
  return (
    <Screen footer={footer}>
      <Column gap="sm" style={{paddingTop: stepNumber === 1 ? spacing.xl : 0}}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <ProgressBar fraction={stepNumber / STEP_NAMES.length} label={label} />
      </Column>
      <Column gap="sm" style={{paddingVertical: spacing.sm}}>
        <Text role="heading" aria-level={1} variant="title">
          {t(`account.onboarding.${name}.title`)}
        </Text>
        <Text color="textMuted">{t(`account.onboarding.${name}.message`)}</Text>
      </Column>
      {children}
    </Screen>
  );
}
