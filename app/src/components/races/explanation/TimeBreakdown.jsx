import {computePaceSPerKm, resolveConditions, sumBy} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatTimeDifference} from '../../../i18n/analysis/analysisFormatters.js';
import {formatDurationWithUnits} from '../../../i18n/formatters.js';
import {useUnitFormatters} from '../../../i18n/useUnitFormatters.js';
import {defineStyles, useTheme} from '../../../theme/index.js';
import {Card, Column, Divider, Row, Section, Text} from '../../index.js';

const FITNESS_DISTANCE_M = 10_000;

/** The stretch from `fromS` to `toS` of an axis that ends at `axisS`. */
function StepBar({fromS, toS, axisS}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const formatShare = timeS => `${(100 * timeS) / axisS}%`;
  const additionColor = fromS === 0 ? colors.text : colors.grades[4];
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.bar,
          {
            right: formatShare(axisS - Math.max(fromS, toS)),
            width: formatShare(Math.abs(toS - fromS)),
            backgroundColor: toS < fromS ? colors.accent : additionColor,
          },
        ]}
      />
    </View>
  );
}

function LabelledValue({label, value, variant}) {
  return (
    <Row isWrapping gap="none" justify="space-between" style={useStyles().labelRow}>
      <Text variant={variant}>{label}</Text>
      <Text variant={variant}>{value}</Text>
    </Row>
  );
}

/** The `steps` of an explanation as a waterfall that ends at the estimate. */
export function TimeBreakdown({explanation: {race, steps, fitnessS}}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {ground, highC, altitudeM} = resolveConditions(race);
  const totalsS = steps.map((_, index) => sumBy(steps.slice(0, index + 1), step => step.durationS));
  const values = {
    distance: formatters.formatDistance(race.distanceM),
    pace: formatters.formatPace(computePaceSPerKm(fitnessS, FITNESS_DISTANCE_M)),
    gain: formatters.formatElevation(race.elevGainM),
    temperature: formatters.formatTemperature(highC),
    altitude: formatters.formatElevation(altitudeM),
  };

  function describeStep({name, durationS}, part) {
    const isFlatTrail = race.type !== 'road' && race.elevGainM + race.elevLossM === 0;
    const contexts = {climbing: isFlatTrail ? 'flat' : race.type, ground};
    const context = contexts[name] ?? (durationS < 0 ? 'faster' : undefined);
    return t(`prediction.why.steps.${name}.${part}`, {...values, context});
  }

  return (
    <Section title={t('prediction.why.steps.title')}>
      <Card testID="time-breakdown">
        {steps.map((step, index) => (
          <Column key={step.name} accessible gap="xs" testID="time-step">
            <Column gap="none">
              <LabelledValue
                variant="bodyStrong"
                label={describeStep(step, 'title')}
                value={(index === 0 ? formatDurationWithUnits : formatTimeDifference)(
                  step.durationS,
                )}
              />
              <Text variant="caption" color="textMuted">
                {describeStep(step, 'hint')}
              </Text>
            </Column>
            <StepBar
              fromS={totalsS[index - 1] ?? 0}
              toS={totalsS[index]}
              axisS={Math.max(...totalsS)}
            />
          </Column>
        ))}
        <Divider />
        <LabelledValue
          variant="subheading"
          label={t('prediction.estimate.title')}
          value={formatDurationWithUnits(totalsS.at(-1))}
        />
      </Card>
    </Section>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  labelRow: {columnGap: spacing.md},
  track: {
    height: 8,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  bar: {position: 'absolute', height: 8, minWidth: 4, borderRadius: radii.pill},
}));
