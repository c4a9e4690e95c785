import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {EmptyTabHero} from '../../components/emptyTab/EmptyTabHero.jsx';
import {Button, ListGroup, ListRow, LoadingState, RidgeArtwork} from '../../components/index.js';
import {useSyncStatus} from '../../data/sync/useSyncStatus.js';

/** Leads Home when there is no upcoming race. */
export function NoRaceHero({hasPastRaces}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isRestoring} = useSyncStatus();
  if (isRestoring && !hasPastRaces) {
    return <LoadingState height={440} message={t('races.restoring')} />;
  }
  const textKey = hasPastRaces ? 'home.noUpcomingRace' : 'home.empty';
  return (
    <EmptyTabHero
      Artwork={RidgeArtwork}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      <Button
        icon={Plus}
        label={t(hasPastRaces ? 'home.addNextRace' : 'races.addFirst')}
        onPress={() => navigation.navigate('RaceForm')}
      />
      <Button
        variant="secondary"
        icon={Download}
        label={t('home.importActivities')}
        onPress={() => navigation.navigate('ImportActivities')}
      />
    </EmptyTabHero>
  );
}

export function ResultPrompt({race}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={Flag}
        title={t('home.resultPrompt.title', {name: race.name})}
        subtitle={t('home.resultPrompt.message')}
        onPress={() => navigation.navigate('ResultEntry', {raceId: race.id})}
      />
    </ListGroup>
  );
}
