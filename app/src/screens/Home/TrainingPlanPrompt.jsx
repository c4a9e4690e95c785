import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../components/index.js';
import {useActivePlan} from '../../data/training/useTraining.js';

const MIN_DAY_COUNT = 14;

/** Replaces today's workout while there is no training plan and the race of `entry` is far enough for one. */
export function TrainingPlanPrompt({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {plan} = useActivePlan();
  if (plan || entry.dayCount < MIN_DAY_COUNT) return null;
  return (
    <ListGroup>
      <ListRow
        icon={CalendarDays}
        title={t('home.trainingPrompt.title')}
        subtitle={t('home.trainingPrompt.message')}
        onPress={() => navigation.navigate('PlanSetup')}
      />
    </ListGroup>
  );
}
