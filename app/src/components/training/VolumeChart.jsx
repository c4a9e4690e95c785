import {getWeekStartDate, sumBy} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDate} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';
import {BarChart} from '../charts/BarChart.jsx';
import {Column, Metric, MetricRow, Row, Text} from '../index.js';
import {PHASE_COLORS, getPhaseGroup} from './planColors.js';
import {PriorityMark} from './PriorityMark.jsx';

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

/** Over each week that has one of `races`, the highest priority among them. */
function RaceMarks({weeks, races}) {
  const {spacing} = useTheme();
  return (
    <Row aria-hidden gap="none" style={{marginBottom: -spacing.md}}>
      {weeks.map(({weekStartDate}) => {
        const [priority] = races
          .filter(({date}) => getWeekStartDate(date) === weekStartDate)
          .map(race => race.priority)
          .sort();
        return (
          <Column key={weekStartDate} flex={1} align="center" style={{minWidth: 0}}>
            {priority && <PriorityMark priority={priority} size={18} />}
          </Column>
        );
      })}
    </Row>
  );
}

const listStrength = week => week.planSessions.filter(({kind}) => kind === 'strength');
const sumDurations = planSessions => sumBy(planSessions, ({targetDurationS}) => targetDurationS);

/**
 * Weekly distance by phase, or strength time for that `format`. Weeks before `currentWeekStartDate` show
 * what was done. The optional `races` are marked with their priority.
 */
export function VolumeChart({weeks, format, races, currentWeekStartDate, ...selectionProps}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue} = useUnitFormatters();
  const findPeak = field => Math.max(...weeks.map(week => week[field]));
  const hasRuns = format !== 'strength';
  const labelledIndexes = AXIS_LABEL_FRACTIONS.map(fraction => Math.floor(fraction * weeks.length));

  const bars = weeks.map((week, index) => {
    const planned = hasRuns ? week.plannedM : sumDurations(listStrength(week));
    const done = hasRuns
      ? week.doneM
      : sumDurations(listStrength(week).filter(planSession => planSession.done));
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
              value={String(weeks.flatMap(listStrength).length)}
            />
            <Metric
              label={t('training.metrics.peakWeek')}
              unit={t('common.duration.symbols.minutes')}
              value={String(Math.round(Math.max(...bars.map(bar => bar.backgroundValue)) / 60))}
            />
          </>
        )}
      </MetricRow>
      {races && <RaceMarks weeks={weeks} races={races} />}
      <BarChart bars={bars} height={104} label={t('training.overview.chart')} {...selectionProps} />
      <PhaseLegend weeks={weeks} />
    </Column>
  );
}
