import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {TrainingArtwork} from '../../components/emptyTab/artwork.jsx';
import {EmptyTabHero} from '../../components/emptyTab/EmptyTabHero.jsx';
import {Button, Screen} from '../../components/index.js';
import {FreeRunSection} from './FreeRunSection.jsx';

export function NoPlan() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.tabs.Training')}>
      <EmptyTabHero
        Artwork={TrainingArtwork}
        title={t('training.empty.title')}
        message={t('training.empty.message')}
      >
        <Button
          icon={Plus}
          label={t('training.empty.create')}
          onPress={() => navigation.navigate('PlanSetup')}
        />
      </EmptyTabHero>
      <FreeRunSection />
    </Screen>
  );
}
