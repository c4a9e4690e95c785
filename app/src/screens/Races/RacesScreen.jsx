import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {CourseArtwork} from '../../components/emptyTab/artwork.jsx';
import {EmptyTabHero} from '../../components/emptyTab/EmptyTabHero.jsx';
import {Button, IconButton, Screen} from '../../components/index.js';
import {useRaceGroups} from '../../data/races/useRaceGroups.js';
import {RaceList} from './RaceList.jsx';

function NoRaces({onAddRace}) {
  const {t} = useTranslation();
  return (
    <EmptyTabHero
      Artwork={CourseArtwork}
      title={t('races.list.emptyTitle')}
      message={t('races.list.emptyMessage')}
    >
      <Button icon={Plus} label={t('races.addFirst')} onPress={onAddRace} />
    </EmptyTabHero>
  );
}

export function RacesScreen({navigation}) {
  const {t} = useTranslation();
  const {targets, past} = useRaceGroups();
  const hasRaces = targets.length + past.length > 0;
  const addRace = () => navigation.navigate('RaceForm');
  return (
    <Screen
      title={t('common.tabs.Races')}
      isScrollable={!hasRaces}
      headerActions={
        <IconButton
          variant={hasRaces ? 'primary' : 'muted'}
          icon={Plus}
          label={t('races.add')}
          onPress={addRace}
        />
      }
    >
      {hasRaces ? <RaceList targets={targets} past={past} /> : <NoRaces onAddRace={addRace} />}
    </Screen>
  );
}
