import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {getWeekStartDate} from '@ridgepace/shared';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DenseText,
  IconButton,
  Row,
  Screen,
  Section,
  requestConfirmation,
  useAction,
} from '../../components/index.js';
import {AdaptationNotice} from '../../components/training/AdaptationNotice.jsx';
import {ReminderSettings} from '../../components/training/ReminderSettings.jsx';
import {WorkoutSheet} from '../../components/training/WorkoutSheet.jsx';
import {useOpenPlanSession} from '../../data/training/useOpenPlanSession.js';
import {usePlanCalendar} from '../../data/training/usePlanCalendar.js';
import {useTrainingActions} from '../../data/training/useTraining.js';
import {useToday} from '../../data/useClock.js';
import {useTheme} from '../../theme/index.js';
import {AbsenceSheet} from './AbsenceSheet.jsx';
import {AddWorkoutSheet} from './AddWorkoutSheet.jsx';
import {Agenda} from './Agenda.jsx';
import {FreeRunSection} from './FreeRunSection.jsx';
import {PlanOverview} from './PlanOverview.jsx';
import {ReadinessSection} from './ReadinessSection.jsx';
import {WeekCard} from './WeekCard.jsx';

/** The route's `sessionId` parameter names the open workout, so that a reminder can open one. */
export function ActivePlan({plan}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const navigation = useNavigation();
  const {params} = useRoute();
  const isFocused = useIsFocused();
  const today = useToday();
  const {resetPlan} = useTrainingActions();
  const {race, weeks, activitiesBySessionId, listDays} = usePlanCalendar(plan);
  const [isAdding, setIsAdding] = useState(false);
  const [editedAbsence, setEditedAbsence] = useState(null);
  const [pickedDate, setPickedDate] = useState(null);
  const scrollRef = useRef(null);
  const agendaRef = useRef(null);

  const selectedDate = pickedDate ?? today;
  const firstOpenDate = selectedDate > today ? selectedDate : today;
  const weekIndex = Math.max(
    0,
    weeks.findLastIndex(week => week.weekStartDate <= selectedDate),
  );
  const week = weeks[weekIndex];
  const days = listDays(week);
  const showPlanSession = sessionId => navigation.setParams({sessionId});
  const closePlanSession = () => showPlanSession(undefined);
  const openSession = useOpenPlanSession(params?.sessionId, closePlanSession);
  const selectWeek = date => setPickedDate(date === getWeekStartDate(today) ? null : date);

  function openWeek(date) {
    selectWeek(date);
    scrollRef.current.scrollTo({y: 0});
  }

  /** Opens the week of a coming `date` to which the runner has added something. */
  function revealDate(date) {
    const weekStartDate = getWeekStartDate(date);
    if (date >= today && weekStartDate !== week.weekStartDate) openWeek(weekStartDate);
  }

  function selectDate(date) {
    setPickedDate(date);
    agendaRef.current.scrollToDate(date, scrollRef.current);
  }

  const [confirmReset, isResetting] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('training.reset.title'),
      message: t('training.reset.message'),
      confirmLabel: t('training.reset.action'),
      isDestructive: true,
    });
    if (isConfirmed) await resetPlan();
  });

  return (
    <Screen
      title={t('common.tabs.Training')}
      scrollRef={scrollRef}
      headerActions={
        <>
          {getWeekStartDate(selectedDate) !== getWeekStartDate(today) && (
            <DenseText>
              <Button
                style={{paddingHorizontal: spacing.md}}
                variant="muted"
                isCompact
                label={t('training.calendar.today')}
                onPress={() => setPickedDate(null)}
              />
            </DenseText>
          )}
          <IconButton
            icon={SlidersHorizontal}
            label={t('training.setup.editTitle')}
            onPress={() => navigation.navigate('PlanSetup')}
          />
        </>
      }
    >
      <AdaptationNotice plan={plan} />
      <WeekCard
        {...{weeks, weekIndex, days, race, today, selectedDate}}
        onSelectWeek={selectWeek}
        onSelectDate={selectDate}
      />
      <Agenda
        ref={agendaRef}
        days={days.filter(day => day.date >= plan.startDate || day.planSessions.length > 0)}
        {...{today, activitiesBySessionId}}
        onOpenSession={showPlanSession}
        onOpenAbsence={setEditedAbsence}
      />
      <Row isWrapping gap="sm">
        <Button
          isCompact
          variant="muted"
          icon={Plus}
          label={t('training.add.action')}
          style={{flexGrow: 1}}
          onPress={() => setIsAdding(true)}
        />
        <Button
          isCompact
          variant="muted"
          icon={CalendarOff}
          label={t('training.absence.action')}
          style={{flexGrow: 1}}
          onPress={() =>
            setEditedAbsence({
              reason: selectedDate > today ? 'away' : 'ill',
              fromDate: selectedDate,
              toDate: selectedDate,
            })
          }
        />
      </Row>
      <ReadinessSection race={race} />
      <PlanOverview {...{plan, weeks, today}} openWeekIndex={weekIndex} onOpenWeek={openWeek} />
      <FreeRunSection />
      <Section title={t('training.reminders.title')}>
        <ReminderSettings />
      </Section>
      <Button
        variant="danger"
        icon={RotateCcw}
        label={t('training.reset.action')}
        isPending={isResetting}
        onPress={confirmReset}
      />
      {isAdding && (
        <AddWorkoutSheet
          initialDate={firstOpenDate}
          lastWeek={weeks.at(-1)}
          onAdd={revealDate}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedAbsence && (
        <AbsenceSheet
          absence={editedAbsence}
          onAdd={revealDate}
          onClose={() => setEditedAbsence(null)}
        />
      )}
      {openSession && isFocused && (
        <WorkoutSheet key={params.sessionId} planSession={openSession} onClose={closePlanSession} />
      )}
    </Screen>
  );
}
