import {STRENGTH_WARM_UP_S, isLongDay} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatStepDuration, getStepCode} from '../../i18n/describePlanSession.js';
import {joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles, useTheme} from '../../theme/index.js';
import {Column, Row, Section, Text} from '../index.js';
import {KIND_COLORS} from './planColors.js';

function StepLine({title, amount, hint}) {
  return (
    <Column accessible gap="none">
      <Row justify="space-between" align="flex-start">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodyStrong" align="right">
          {amount}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {hint}
      </Text>
    </Column>
  );
}

function StepBlock({color = 'controlBorder', children}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Row align="stretch" style={styles.block}>
      <View style={[styles.bar, {backgroundColor: colors[color]}]} />
      <Column flex={1} gap="sm">
        {children}
      </Column>
    </Row>
  );
}

function RunStepList({planSession}) {
  const {t} = useTranslation();
  const {formatDistance, formatElevation, formatPace} = useUnitFormatters();
  const workout = isLongDay(planSession) ? 'longDay' : planSession.workout;

  function renderLine(step, index) {
    const {durationS, distanceM, elevGainM, paceSPerKm} = step;
    const code = getStepCode(step);
    const effortKeys = [`training.workouts.${workout}.efforts.${code}`, `training.efforts.${code}`];
    return (
      <StepLine
        key={index}
        title={t(`training.steps.${code}`)}
        amount={durationS ? formatStepDuration(durationS) : formatDistance(distanceM)}
        hint={joinDetails([
          paceSPerKm && formatPace(paceSPerKm),
          elevGainM && t('training.session.gain', {gain: formatElevation(elevGainM)}),
          t(effortKeys, {context: planSession.venue ?? (elevGainM ? 'hills' : undefined)}),
        ])}
      />
    );
  }

  return planSession.steps.map((step, index) => (
    <StepBlock
      key={index}
      color={['warmUp', 'coolDown'].includes(step.kind) ? undefined : KIND_COLORS[planSession.kind]}
    >
      {step.kind === 'repeat' && (
        <Text variant="label" color={KIND_COLORS[planSession.kind]}>
          {t('training.session.repeat', {count: step.repeatCount})}
        </Text>
      )}
      {(step.steps ?? [step]).map(renderLine)}
    </StepBlock>
  ));
}

function Exercises({exercises}) {
  const {t} = useTranslation();
  return (
    <>
      <StepBlock>
        <StepLine
          title={t('training.steps.warmUp')}
          amount={formatStepDuration(STRENGTH_WARM_UP_S)}
          hint={t('training.session.strengthWarmUp')}
        />
      </StepBlock>
      {exercises.map(({code, sets, workS, restS, isPerSide, isProgressed}) => (
        <StepBlock key={code} color="accent">
          <StepLine
            title={t(`exercises.${code}.name`)}
            amount={t('training.session.sets', {sets, work: formatStepDuration(workS)})}
            hint={joinDetails([
              isPerSide && t('training.session.perSide'),
              t('training.session.rest', {rest: formatStepDuration(restS)}),
              isProgressed && t(`exercises.${code}.progression`),
            ])}
          />
        </StepBlock>
      ))}
      <Text variant="caption" color="textMuted">
        {t('training.session.strengthAdvice')}
      </Text>
    </>
  );
}

export function WorkoutSteps({planSession}) {
  const {t} = useTranslation();
  if (!planSession.steps?.length && !planSession.exercises) return null;
  return (
    <Section title={t('training.session.steps')}>
      {planSession.steps && <RunStepList planSession={planSession} />}
      {planSession.exercises && <Exercises exercises={planSession.exercises} />}
    </Section>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  block: {padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surfaceMuted},
  bar: {width: 4, borderRadius: radii.pill},
}));
