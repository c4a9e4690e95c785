import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {TrainingArtwork} from '../../components/emptyTab/artwork.jsx';
import {EmptyTabHero} from '../../components/emptyTab/EmptyTabHero.jsx';
import {Button, LoadingState, Screen} from '../../components/index.js';
import {useSyncStatus} from '../../data/sync/useSyncStatus.js';
import {FreeRunSection} from './FreeRunSection.jsx';

export function NoPlan() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isRestoring} = useSyncStatus();
  return (
    <Screen title={t('common.tabs.Training')}>
      {isRestoring ? (
        <LoadingState height={380} message={t('training.empty.restoring')} />
      ) : (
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
      )}
      <FreeRunSection />
    </Screen>
  );
}
