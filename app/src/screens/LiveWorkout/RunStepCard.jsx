import {getActiveS, measureRunStep} from '@ridgepace/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {Card, Column, Metric, Notice, ProgressBar, Row, Text} from '../../components/index.js';
import {describeRunStep} from '../../i18n/describePlanSession.js';
import {formatDuration} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';

export function RunStepCard({recording, nowMs}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const formatters = useUnitFormatters();
  const {steps, cursor} = recording.details;
  const [step, nextStep] = steps.slice(cursor.stepIndex);
  if (!step) {
    return (
      <Notice
        tone="accent"
        icon={CircleCheck}
        title={t('workouts.run.complete.title')}
        message={t('workouts.run.complete.message')}
      />
    );
  }

  const {title, target} = describeRunStep(step, formatters);
  const {remainingS, remainingM, fraction} = measureRunStep(step, cursor, {
    activeS: Math.max(cursor.fromS, getActiveS(recording, nowMs)),
    distanceM: recording.odometer.distanceM,
  });
  const remaining =
    remainingS === undefined
      ? {unit: formatters.unitLabels.distance, value: formatters.formatDistanceValue(remainingM, 2)}
      : {value: formatDuration(remainingS)};
  return (
    <Card testID="run-step" style={{gap: spacing.sm}}>
      <Row align="flex-start">
        <Column flex={1} gap="xs">
          <Text variant="caption" color="textMuted">
            {t('workouts.run.step', {number: cursor.stepIndex + 1, total: steps.length})}
          </Text>
          <Text role="heading" aria-level={2} accessibilityLiveRegion="polite" variant="heading">
            {title}
          </Text>
          {target && <Text variant="bodyStrong">{target}</Text>}
        </Column>
        <Metric
          variant="title"
          color="accent"
          align="flex-end"
          label={t('workouts.run.left')}
          {...remaining}
        />
      </Row>
      <ProgressBar label={title} fraction={fraction} height={8} />
      {nextStep && (
        <Text color="textMuted">
          {t('workouts.run.next', describeRunStep(nextStep, formatters))}
        </Text>
      )}
    </Card>
  );
}
