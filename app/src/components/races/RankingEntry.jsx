import {useNavigation} from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../data/profile/useProfile.js';
import {useRaceRanking} from '../../data/ranking/useRanking.js';
import {ListGroup, ListRow} from '../index.js';

export function RankingRow({race}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {uploadStatus} = useRaceRanking(race);
  return (
    <ListRow
      icon={Trophy}
      title={t('ranking.title')}
      subtitle={t(`ranking.entry.${uploadStatus}`)}
      onPress={() => navigation.navigate('Ranking', {raceId: race.id})}
    />
  );
}

/** The link to a race's ranking as a card. Renders nothing while the runner is opted out. */
export function RankingEntry({race}) {
  if (!useProfile().rankingOptIn) return null;
  return (
    <ListGroup>
      <RankingRow race={race} />
    </ListGroup>
  );
}
