import {countCalendarDays} from '@ridgepace/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {
  Column,
  HeroCard,
  IconButton,
  Metric,
  MetricRow,
  ProgressBar,
  Row,
  Text,
} from '../../components/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {DaySelector} from './DaySelector.jsx';

function WeekTotals({week, hasStarted}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatElevation} = useUnitFormatters();
  const formatProgress = (done, planned) =>
    hasStarted ? t('training.calendar.progress', {done, planned}) : String(planned);
  const sessionCount = week.planSessions.length;
  // A beginner's runs are set by time, so their distance is only an estimate.
  const hasDistance = week.plannedM > 0 && week.phase !== 'runWalk';
  if (sessionCount === 0) return null;
  return (
    <Column>
      <MetricRow>
        {hasDistance && (
          <Metric
            testID="week-distance"
            label={t('training.metrics.distance')}
            unit={unitLabels.distance}
            value={formatProgress(
              formatDistanceValue(week.doneM),
              formatDistanceValue(week.plannedM),
            )}
          />
        )}
        <Metric
          testID="week-workouts"
          label={t('training.metrics.workouts')}
          value={formatProgress(week.doneCount, sessionCount)}
        />
      </MetricRow>
      <ProgressBar
        label={t('training.calendar.progressLabel')}
        fraction={hasDistance ? week.doneM / week.plannedM : week.doneCount / sessionCount}
      />
      <Text variant="caption" color="textMuted">
        {t(week.plannedGainM > 0 ? 'training.calendar.focusWithGain' : 'training.calendar.focus', {
          focus: t(
            `training.phases.${week.phase}.${week.plannedM > 0 ? 'focus' : 'strengthFocus'}`,
          ),
          gain: formatElevation(week.plannedGainM),
        })}
      </Text>
    </Column>
  );
}

export function WeekCard({weeks, weekIndex, race, today, onSelectWeek, ...selectorProps}) {
  const {t} = useTranslation();
  const week = weeks[weekIndex];
  // The heading of a race week refers to that week's race, which may precede the target.
  const countdownRace =
    selectorProps.days.flatMap(day => day.races).find(({date}) => date >= today) ?? race;
  const renderArrow = (offset, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      variant="secondary"
      isDisabled={!weeks[weekIndex + offset]}
      onPress={() => onSelectWeek(weeks[weekIndex + offset].weekStartDate)}
    />
  );

  return (
    <HeroCard>
      <Column gap="xs">
        <Row gap="sm">
          <Column flex={1} gap="xs">
            <Text variant="label" color="accent">
              {t('training.calendar.weekNumber', {number: weekIndex + 1, total: weeks.length})}
            </Text>
            <Text role="heading" aria-level={2} variant="heading">
              {t(`training.phases.${week.phase ?? 'rest'}.name`)}
            </Text>
          </Column>
          {renderArrow(-1, ChevronLeft, t('training.calendar.previousWeek'))}
          {renderArrow(1, ChevronRight, t('training.calendar.nextWeek'))}
        </Row>
        {countdownRace?.date >= today && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {t('training.calendar.countdown', {
              count: countCalendarDays(today, countdownRace.date),
              name: countdownRace.name,
            })}
          </Text>
        )}
      </Column>
      <DaySelector today={today} {...selectorProps} />
      <WeekTotals week={week} hasStarted={week.weekStartDate <= today} />
    </HeroCard>
  );
}
