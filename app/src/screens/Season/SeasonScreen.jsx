import {getWeekStartDate} from '@ridgepace/shared';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Button, Column, EmptyState, HeroCard, Screen, Text} from '../../components/index.js';
import {VolumeChart} from '../../components/training/VolumeChart.jsx';
import {usePlanCalendar} from '../../data/training/usePlanCalendar.js';
import {useSeasonRaces} from '../../data/training/useSeason.js';
import {useActivePlan} from '../../data/training/useTraining.js';
import {useToday} from '../../data/useClock.js';
import {SeasonRace} from './SeasonRace.jsx';

function SeasonContent({plan}) {
  const {t} = useTranslation();
  const today = useToday();
  const {race, weeks} = usePlanCalendar(plan);
  const races = useSeasonRaces(weeks);
  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <Text variant="label" color="accent">
            {t('training.season.raceCount', {count: races.length})}
          </Text>
          <Text role="heading" aria-level={2} variant="heading">
            {race ? t('training.season.towards', {name: race.name}) : t('training.setup.noRace')}
          </Text>
        </Column>
        <VolumeChart
          {...{weeks, races}}
          format={plan.format}
          currentWeekStartDate={getWeekStartDate(today)}
        />
      </HeroCard>
      {races.map(seasonRace => (
        <SeasonRace key={seasonRace.id} race={seasonRace} />
      ))}
    </>
  );
}

export function SeasonScreen({navigation}) {
  const {t} = useTranslation();
  const {plan} = useActivePlan();
  return (
    <Screen title={t('training.season.title')}>
      {plan ? (
        <>
          <SeasonContent plan={plan} />
          <Button
            icon={Plus}
            label={t('training.setup.addRace')}
            onPress={() => navigation.navigate('RaceForm')}
          />
        </>
      ) : (
        <EmptyState
          icon={CalendarRange}
          title={t('training.empty.title')}
          message={t('training.empty.message')}
        >
          <Button
            label={t('training.empty.create')}
            onPress={() => navigation.navigate('PlanSetup')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
