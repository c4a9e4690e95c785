import {useIsFocused, useNavigation} from '@react-navigation/native';
import {isOpenSession, pairDoneSessions} from '@ridgepace/shared';
import Moon from 'lucide-react-native/icons/moon';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../components/index.js';
import {SessionRow} from '../../components/training/AgendaRow.jsx';
import {StartWorkoutButton} from '../../components/training/StartWorkoutButton.jsx';
import {WorkoutSheet} from '../../components/training/WorkoutSheet.jsx';
import {useActivities} from '../../data/activities/useActivities.js';
import {useLiveRaceId} from '../../data/liveRace/useLiveRaceId.js';
import {useActivePlan} from '../../data/training/useTraining.js';
import {useToday} from '../../data/useClock.js';
import {getWorkoutName} from '../../i18n/describeSession.js';
import {formatDate} from '../../i18n/formatters.js';

export function TodayWorkoutSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const today = useToday();
  const {plan, sessions} = useActivePlan();
  const activities = useActivities();
  const isRacing = useLiveRaceId() !== null;
  const [openSessionId, setOpenSessionId] = useState(null);
  const todaySessions = sessions.filter(session => session.date === today);
  const isRaceDay = [plan?.basis?.race, ...(plan?.basis?.otherRaces ?? [])].some(
    race => race?.date === today,
  );
  if (!plan || isRacing || (isRaceDay && todaySessions.length === 0)) return null;

  const {activitiesBySessionId} = pairDoneSessions({
    sessions: todaySessions,
    activities,
    fromDate: today,
  });
  const nextSession = sessions.find(session => session.date >= today && isOpenSession(session));
  const openSession = sessions.find(session => session.id === openSessionId);
  return (
    <Section
      isProminent
      testID="today-workout"
      title={t('training.calendar.today')}
      action={{label: t('training.home.openPlan'), onPress: () => navigation.navigate('Training')}}
    >
      {todaySessions.map(session => (
        <SessionRow
          key={session.id}
          {...{session, today}}
          activity={activitiesBySessionId.get(session.id)}
          onPress={() => setOpenSessionId(session.id)}
        >
          {session === nextSession && (
            <StartWorkoutButton session={session} variant="secondary" isCompact />
          )}
        </SessionRow>
      ))}
      {todaySessions.length === 0 && (
        <ListGroup>
          <ListRow
            icon={Moon}
            title={t('training.calendar.restDay')}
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
        <WorkoutSheet session={openSession} onClose={() => setOpenSessionId(null)} />
      )}
    </Section>
  );
}
