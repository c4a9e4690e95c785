import {useTranslation} from 'react-i18next';
import {Column, Row, Text} from '../../components/index.js';
import {formatDate, formatDurationWithUnits, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';

export function MonthTotals({month: {startDate, activities, distanceM, elevGainM, movingTimeS}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDistance, formatElevation} = useUnitFormatters();
  const [leadTotal, ...otherTotals] = [
    distanceM > 0 && formatDistance(distanceM),
    formatDurationWithUnits(movingTimeS),
    elevGainM > 0 && t('activities.gain', {elevation: formatElevation(elevGainM)}),
  ].filter(Boolean);

  return (
    <Column testID="month-header" gap="xs" style={styles.header}>
      <Row justify="space-between">
        <Text role="heading" aria-level={2} variant="label" color="textMuted">
          {formatDate(startDate, 'monthYear')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('activities.history.count', {count: activities.length})}
        </Text>
      </Row>
      <Row isWrapping gap="none" align="baseline" justify="space-between" style={styles.totals}>
        <Text variant="heading">{leadTotal}</Text>
        <Text variant="captionStrong" color="textMuted">
          {joinDetails(otherTotals)}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  header: {paddingTop: spacing.lg, paddingBottom: spacing.md},
  totals: {columnGap: spacing.md},
}));
