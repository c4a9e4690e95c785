import {useNavigation} from '@react-navigation/native';
import {isOpenSession} from '@ridgepace/shared';
import Flag from 'lucide-react-native/icons/flag';
import Plane from 'lucide-react-native/icons/plane';
import Thermometer from 'lucide-react-native/icons/thermometer';
import {useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Row, Text} from '../../components/index.js';
import {AgendaRow, PlanSessionRow} from '../../components/training/AgendaRow.jsx';
import {StartWorkoutButton} from '../../components/training/StartWorkoutButton.jsx';
import {getSlotId} from '../../data/training/planSessionIds.js';
import {describeTotals} from '../../i18n/describePlanSession.js';
import {formatDate} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';

// Leaves part of what precedes the selected day in view.
const SCROLL_MARGIN = 220;
const ABSENCE_ICONS = {ill: Thermometer, away: Plane};

function AgendaDay({day, today, activitiesBySessionId, onOpenSession, onOpenAbsence, ref}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatters = useUnitFormatters();
  const {date, planSessions, races, activities, absence} = day;
  const isRestDay = !absence && planSessions.length + races.length + activities.length === 0;
  const dueSession = date === today && planSessions.find(isOpenSession);
  const dateColor = date === today ? 'accent' : 'textMuted';

  return (
    <Row ref={ref} align="flex-start">
      <Column
        accessible
        gap="none"
        align="center"
        style={[styles.date, !isRestDay && styles.dateBesideRow]}
      >
        <Text
          variant="heading"
          color={isRestDay || date <= today ? dateColor : 'text'}
          maxFontSizeMultiplier={1.2}
        >
          {formatDate(date, 'day')}
        </Text>
        <Text variant="label" color={dateColor} maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'weekday')}
        </Text>
      </Column>
      <Column flex={1} gap="sm">
        {absence && (
          <AgendaRow
            testID={`absence-${date}`}
            icon={ABSENCE_ICONS[absence.reason]}
            title={t(`training.absence.reasons.${absence.reason}.name`)}
            details={[
              t('training.absence.until', {date: formatDate(absence.toDate, 'weekdayDayMonth')}),
            ]}
            onPress={() => onOpenAbsence(absence)}
          />
        )}
        {races.map(race => (
          <AgendaRow
            key={race.id}
            isHighlighted
            icon={Flag}
            color="accent"
            title={race.name}
            details={[t('training.calendar.raceDay'), describeTotals(race, formatters)]}
            onPress={() => navigation.navigate('RaceDetail', {raceId: race.id})}
          />
        ))}
        {planSessions.map(planSession => (
          <PlanSessionRow
            key={getSlotId(planSession.id)}
            {...{planSession, today}}
            activity={activitiesBySessionId.get(planSession.id)}
            onPress={() => onOpenSession(planSession.id)}
          >
            {planSession === dueSession && (
              <StartWorkoutButton planSession={planSession} isCompact />
            )}
          </PlanSessionRow>
        ))}
        {activities.map(activity => (
          <AgendaRow
            key={activity.id}
            isDone
            title={activity.name ?? t(`training.calendar.extra.${activity.kind}`)}
            details={[describeTotals(activity, formatters)]}
            onPress={() => navigation.navigate('ActivityDetail', {activityId: activity.id})}
          />
        ))}
        {isRestDay && (
          <Column justify="center" style={styles.restDay}>
            <Text color="textMuted">{t('training.calendar.restDay')}</Text>
          </Column>
        )}
      </Column>
    </Row>
  );
}

/** `ref` receives `scrollToDate(date, scrollView)`. */
export function Agenda({days, ref, ...dayProps}) {
  const {t} = useTranslation();
  const dayViewsRef = useRef({});

  useImperativeHandle(ref, () => ({
    scrollToDate: (date, scrollView) =>
      dayViewsRef.current[date]?.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
        scrollView.scrollTo({y: Math.max(0, top - SCROLL_MARGIN)}),
      ),
  }));

  if (days.length === 0) return null;
  const [from, to] = [days[0], days.at(-1)].map(day => formatDate(day.date, 'dayMonth'));
  return (
    <Column>
      <Text role="heading" aria-level={2} variant="label" color="textMuted">
        {from === to ? from : t('training.calendar.dateRange', {from, to})}
      </Text>
      {days.map(day => (
        <AgendaDay
          key={day.date}
          ref={view => void (dayViewsRef.current[day.date] = view)}
          day={day}
          {...dayProps}
        />
      ))}
    </Column>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  date: {width: 44},
  dateBesideRow: {paddingTop: spacing.sm},
  restDay: {
    minHeight: 45,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
