import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {EmptyTabHero} from '../../components/emptyTab/EmptyTabHero.jsx';
import {Button, RidgeArtwork} from '../../components/index.js';

/** Leads Home when there is no upcoming race. */
export function NoRaceHero({hasPastRaces}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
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
