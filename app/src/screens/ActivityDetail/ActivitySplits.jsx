import {getGradeIndex} from '@ridgepace/shared';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, DenseText, Row, Section, Text} from '../../components/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles, useTheme} from '../../theme/index.js';

const COLLAPSED_ROW_COUNT = 12;

function PaceRow({distance, pace, rise, barStyle, isHeader, ...props}) {
  const styles = useStyles();
  const variant = isHeader ? 'small' : 'caption';
  return (
    <DenseText>
      <Row gap="sm" {...props}>
        <Text variant={variant} color="textMuted" style={styles.distanceCell}>
          {distance}
        </Text>
        <Text
          variant={isHeader ? variant : 'bodyStrong'}
          color={isHeader ? 'textMuted' : 'text'}
          style={styles.figureCell}
        >
          {pace}
        </Text>
        <View style={styles.barCell}>{!isHeader && <View style={[styles.bar, barStyle]} />}</View>
        <Text variant={variant} color="textMuted" align="right" style={styles.figureCell}>
          {rise}
        </Text>
      </Row>
    </DenseText>
  );
}

/** Moving pace per kilometre or mile. As in a race's splits, a slower one has a longer bar. */
export function ActivitySplits({splits}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {units, unitLabels, ...formatters} = useUnitFormatters();
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (splits.length < 2) return null;

  const slowestPaceSPerKm = Math.max(...splits.map(split => split.paceSPerKm));
  const getBarStyle = ({paceSPerKm, gradePct}) => ({
    width: `${(100 * paceSPerKm) / slowestPaceSPerKm}%`,
    backgroundColor: gradePct === null ? colors.accent : colors.grades[getGradeIndex(gradePct)],
  });
  const visibleSplits = isExpanded ? splits : splits.slice(0, COLLAPSED_ROW_COUNT);
  const formatRise = riseM =>
    formatters
      .formatElevationValue(riseM)
      .replace(/^(?=[1-9])/, '+')
      .replace('-', '−');

  return (
    <Section title={t('activities.splits.title')}>
      <Card style={styles.card}>
        <PaceRow
          isHeader
          accessible
          distance={t(`prediction.splits.unit.${units}`)}
          pace={t('activities.metrics.pace')}
          rise={
            splits[0].riseM !== null && t('activities.splits.rise', {unit: unitLabels.elevation})
          }
        />
        {visibleSplits.map(({endM, paceSPerKm, riseM}, index) => (
          <PaceRow
            key={endM}
            accessible
            testID="activity-split"
            distance={formatters.formatDistanceValue(endM, index === splits.length - 1 ? 1 : 0)}
            pace={formatters.formatPaceValue(paceSPerKm)}
            rise={riseM === null ? null : formatRise(riseM)}
            barStyle={getBarStyle(splits[index])}
          />
        ))}
        {visibleSplits.length < splits.length && (
          <Button
            variant="link"
            label={t('activities.splits.showAll', {splitCount: splits.length})}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}

const useStyles = defineStyles(({radii, spacing}) => ({
  card: {gap: spacing.sm},
  distanceCell: {minWidth: 36},
  figureCell: {minWidth: 52},
  barCell: {flex: 1},
  bar: {height: 10, borderRadius: radii.pill},
}));
