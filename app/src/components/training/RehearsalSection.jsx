import {useNavigation} from '@react-navigation/native';
import {isLongDay} from '@ridgepace/shared';
import Backpack from 'lucide-react-native/icons/backpack';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {
  useRaceDarknessS,
  useRehearsalFood,
  useRehearsedRace,
} from '../../data/training/useRehearsal.js';
import {formatDurationWithUnits, joinDetails} from '../../i18n/formatters.js';
import {summarizeFood} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ListGroup, ListRow, Section} from '../index.js';

const KIT_WORKOUTS = ['fuellingLong', 'rehearsalDay', 'nightRehearsalDay'];
const NIGHT_WORKOUTS = ['nightDay', 'nightRehearsalDay'];

function FoodRow({race, durationS, onPress}) {
  const {t} = useTranslation();
  const {formatVolume} = useUnitFormatters();
  const supplies = useRehearsalFood(race, durationS);
  return (
    <ListRow
      icon={Utensils}
      title={t('training.rehearsal.food')}
      subtitle={joinDetails([
        summarizeFood(supplies),
        supplies.waterMl > 0 &&
          t('training.rehearsal.drink', {volume: formatVolume(supplies.waterMl)}),
      ])}
      onPress={onPress}
    />
  );
}

function NightRow({race, onPress}) {
  const {t} = useTranslation();
  const darknessS = useRaceDarknessS(race);
  return (
    <ListRow
      icon={Moon}
      title={t('training.rehearsal.night')}
      subtitle={
        darknessS > 0
          ? t('training.rehearsal.darkness', {duration: formatDurationWithUnits(darknessS)})
          : t('training.rehearsal.unknownDarkness')
      }
      onPress={onPress}
    />
  );
}

/** What a long day or a nutrition rehearsal takes from the race plan. `onLeave` is called before another screen opens. */
export function RehearsalSection({planSession, onLeave}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {workout, date, targetDurationS} = planSession;
  const race = useRehearsedRace(date);
  if (!race || !(isLongDay(planSession) || KIT_WORKOUTS.includes(workout))) return null;

  function openRoute(routeName) {
    onLeave();
    navigation.navigate(routeName, {raceId: race.id});
  }

  return (
    <Section title={t('training.rehearsal.title')}>
      <ListGroup>
        <FoodRow race={race} durationS={targetDurationS} onPress={() => openRoute('Nutrition')} />
        {KIT_WORKOUTS.includes(workout) && (
          <ListRow
            icon={Backpack}
            title={t('training.rehearsal.kit')}
            subtitle={t('training.rehearsal.kitHint')}
            onPress={() => openRoute('Kit')}
          />
        )}
        {NIGHT_WORKOUTS.includes(workout) && (
          <NightRow race={race} onPress={() => openRoute('RacePlan')} />
        )}
      </ListGroup>
    </Section>
  );
}
