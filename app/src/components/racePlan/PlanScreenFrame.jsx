import {useNavigation} from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRaceSchedules} from '../../data/racePlan/useRaceSchedules.js';
import {useRecord} from '../../data/useRecords.js';
import {Button, EmptyState, ErrorState, LoadingState, Screen} from '../index.js';
import {MissingRaceScreen} from '../MissingRecordScreens.jsx';
import {GoalTimeSheet} from './GoalTimeSheet.jsx';

function MissingTimeState({planning}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  return (
    <EmptyState
      icon={Hourglass}
      title={t('prediction.needsData.title')}
      message={t('racePlan.needsTime')}
    >
      <Button label={t('racePlan.goal.set')} onPress={() => setIsEditingGoal(true)} />
      <Button
        variant="secondary"
        label={t('prediction.needsData.import')}
        onPress={() => navigation.navigate('ImportActivities')}
      />
      <Button
        variant="secondary"
        label={t('results.past.add')}
        onPress={() => navigation.navigate('PastResult')}
      />
      {isEditingGoal && (
        <GoalTimeSheet planning={planning} onClose={() => setIsEditingGoal(false)} />
      )}
    </EmptyState>
  );
}

/**
 * Loads a race and renders `Content` with `planning`, the result of `useRaceSchedules`. Until the race,
 * its course and, with `needsTime`, a finish time are available, it renders the matching state instead.
 */
export function PlanScreenFrame({raceId, title, needsTime, Content}) {
  const race = useRecord('race', raceId);
  const planning = useRaceSchedules(race);
  if (!race) return <MissingRaceScreen />;

  function renderFallback() {
    if (planning.error)
      return <ErrorState error={planning.error} onRetry={planning.reloadCourse} />;
    if (planning.isLoading) return <LoadingState />;
    return needsTime && !planning.schedules ? <MissingTimeState planning={planning} /> : null;
  }

  const fallback = renderFallback();
  const screenProps = {title, subtitle: race.name};
  return fallback ? (
    <Screen {...screenProps}>{fallback}</Screen>
  ) : (
    <Content key={raceId} planning={planning} screenProps={screenProps} />
  );
}
