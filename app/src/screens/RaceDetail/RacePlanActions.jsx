import {useNavigation} from '@react-navigation/native';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../components/index.js';
import {RankingRow} from '../../components/races/RankingEntry.jsx';
import {useProfile} from '../../data/profile/useProfile.js';
import {useCheckpoints} from '../../data/racePlan/useRacePlanRecords.js';
import {ConditionsRow} from './ConditionsRow.jsx';

/** The race's tools. Before race day Race plan is the hero's main button instead of a row. */
export function RacePlanActions({entry: {race, phase}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const checkpoints = useCheckpoints(race.id);
  const {rankingOptIn} = useProfile();
  return (
    <ListGroup>
      {phase !== 'planning' && (
        <ListRow
          icon={Route}
          aria-label={t('racePlan.title')}
          title={t('racePlan.title')}
          subtitle={t('racePlan.teaser', {count: checkpoints.length})}
          onPress={() => navigation.navigate('RacePlan', {raceId: race.id})}
        />
      )}
      <ListRow
        icon={Utensils}
        aria-label={t('nutrition.title')}
        title={t('nutrition.title')}
        subtitle={t('nutrition.teaser')}
        onPress={() => navigation.navigate('Nutrition', {raceId: race.id})}
      />
      <ConditionsRow race={race} />
      {!race.course && (
        <ListRow
          icon={Mountain}
          aria-label={t('races.detail.addCourse')}
          title={t('races.detail.addCourse')}
          subtitle={t('races.detail.courseTeaser')}
          onPress={() => navigation.navigate('RaceForm', {raceId: race.id})}
        />
      )}
      {rankingOptIn && <RankingRow race={race} />}
    </ListGroup>
  );
}
