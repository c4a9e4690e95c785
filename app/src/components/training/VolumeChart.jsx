import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDate} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';
import {BarChart} from '../charts/BarChart.jsx';
import {Column, Metric, MetricRow, Row, Text} from '../index.js';
import {PHASE_COLORS, getPhaseGroup} from './planColors.js';

// Away from the edges, so that a label is not cut off.
const AXIS_LABEL_FRACTIONS = [0.12, 0.5, 0.88];

function PhaseLegend({weeks}) {
  const {t} = useTranslation();
  const {colors, radii, spacing} = useTheme();
  return (
    <Row isWrapping style={{rowGap: spacing.xs}}>
      {Object.entries(PHASE_COLORS)
        .filter(([phase]) => weeks.some(week => getPhaseGroup(week.phase) === phase))
        .map(([phase, color]) => (
          <Row key={phase} gap="xs">
            <View
              style={{
                width: 8,
                height: 8,
                borderRadius: radii.pill,
                backgroundColor: colors[color],
              }}
            />
            <Text variant="caption" color="textMuted">
              {t(`training.phases.${phase}.name`)}
            </Text>
          </Row>
        ))}
    </Row>
  );
}

/** Weekly distance by phase, or time for a plan without runs. Weeks before `currentWeekStartDate` show what was done. */
export function VolumeChart({weeks, currentWeekStartDate, ...selectionProps}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue} = useUnitFormatters();
  const findPeak = field => Math.max(...weeks.map(week => week[field]));
  const hasRuns = findPeak('plannedM') > 0;
  const labelledIndexes = AXIS_LABEL_FRACTIONS.map(fraction => Math.floor(fraction * weeks.length));

  const bars = weeks.map((week, index) => {
    const planned = hasRuns ? week.plannedM : week.plannedDurationS;
    const done = hasRuns
      ? week.doneM
      : (planned * week.doneCount) / (week.planSessions.length || 1);
    return {
      key: week.weekStartDate,
      value: week.weekStartDate < currentWeekStartDate ? done : planned,
      backgroundValue: planned,
      color: PHASE_COLORS[getPhaseGroup(week.phase)] ?? PHASE_COLORS.recovery,
      label: labelledIndexes.includes(index)
        ? formatDate(week.weekStartDate, 'dayMonth')
        : undefined,
      description: t('training.calendar.weekNumber', {number: index + 1, total: weeks.length}),
    };
  });

  return (
    <Column>
      <MetricRow>
        <Metric label={t('training.metrics.weeks')} value={String(weeks.length)} />
        {hasRuns ? (
          <>
            <Metric
              label={t('training.metrics.peakWeek')}
              unit={unitLabels.distance}
              value={formatDistanceValue(findPeak('plannedM'), 0)}
            />
            <Metric
              label={t('training.metrics.longestRun')}
              unit={unitLabels.distance}
              value={formatDistanceValue(findPeak('longRunM'))}
            />
          </>
        ) : (
          <>
            <Metric
              label={t('training.metrics.workouts')}
              value={String(weeks.flatMap(week => week.planSessions).length)}
            />
            <Metric
              label={t('training.metrics.peakWeek')}
              unit={t('common.duration.symbols.minutes')}
              value={String(Math.round(findPeak('plannedDurationS') / 60))}
            />
          </>
        )}
      </MetricRow>
      <BarChart bars={bars} height={104} label={t('training.overview.chart')} {...selectionProps} />
      <PhaseLegend weeks={weeks} />
    </Column>
  );
}
