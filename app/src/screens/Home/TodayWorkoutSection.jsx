import {useIsFocused, useNavigation} from '@react-navigation/native';
import {findAbsence, isOpenSession, pairDoneSessions} from '@ridgepace/shared';
import Moon from 'lucide-react-native/icons/moon';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../components/index.js';
import {AdaptationNotice} from '../../components/training/AdaptationNotice.jsx';
import {PlanSessionRow} from '../../components/training/AgendaRow.jsx';
import {StartWorkoutButton} from '../../components/training/StartWorkoutButton.jsx';
import {WorkoutSheet} from '../../components/training/WorkoutSheet.jsx';
import {useActivities} from '../../data/activities/useActivities.js';
import {useLiveRaceId} from '../../data/live/race/useLiveRaceId.js';
import {getSlotId} from '../../data/training/planSessionIds.js';
import {useOpenPlanSession} from '../../data/training/useOpenPlanSession.js';
import {useActivePlan} from '../../data/training/useTraining.js';
import {useToday} from '../../data/useClock.js';
import {useRecords} from '../../data/useRecords.js';
import {getWorkoutName} from '../../i18n/describePlanSession.js';
import {formatDate} from '../../i18n/formatters.js';

export function TodayWorkoutSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const today = useToday();
  const {plan, planSessions} = useActivePlan();
  const activities = useActivities();
  const absence = findAbsence(useRecords('absence'), today);
  const isRacing = useLiveRaceId() !== null;
  const [openSessionId, setOpenSessionId] = useState(null);
  const closePlanSession = () => setOpenSessionId(null);
  const openSession = useOpenPlanSession(openSessionId, closePlanSession);
  const todaySessions = planSessions.filter(planSession => planSession.date === today);
  const isRaceDay = [plan?.basis?.race, ...(plan?.basis?.otherRaces ?? [])].some(
    race => race?.date === today,
  );
  if (!plan || isRacing || (isRaceDay && todaySessions.length === 0)) return null;

  const {activitiesBySessionId} = pairDoneSessions({
    planSessions: todaySessions,
    activities,
    fromDate: today,
  });
  const nextSession = planSessions.find(
    planSession => planSession.date >= today && isOpenSession(planSession),
  );
  return (
    <Section
      isProminent
      testID="today-workout"
      title={t('training.calendar.today')}
      action={{label: t('training.home.openPlan'), onPress: () => navigation.navigate('Training')}}
    >
      <AdaptationNotice plan={plan} />
      {todaySessions.map(planSession => (
        <PlanSessionRow
          key={getSlotId(planSession.id)}
          {...{planSession, today}}
          activity={activitiesBySessionId.get(planSession.id)}
          onPress={() => setOpenSessionId(planSession.id)}
        >
          {planSession === nextSession && (
            <StartWorkoutButton planSession={planSession} variant="secondary" isCompact />
          )}
        </PlanSessionRow>
      ))}
      {todaySessions.length === 0 && (
        <ListGroup>
          <ListRow
            icon={Moon}
            title={t(
              absence
                ? `training.absence.reasons.${absence.reason}.name`
                : 'training.calendar.restDay',
            )}
            subtitle={
              nextSession &&
              t('training.home.next', {
                workout: getWorkoutName(nextSession),
                date: formatDate(nextSession.date, 'weekdayDayMonth'),
              })
            }
            onPress={nextSession && (() => setOpenSessionId(nextSession.id))}
          />
        </ListGroup>
      )}
      {openSession && isFocused && (
        <WorkoutSheet planSession={openSession} onClose={closePlanSession} />
      )}
    </Section>
  );
}
