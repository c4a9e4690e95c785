import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  HeroCard,
  LoadingState,
  RidgeArtwork,
  Screen,
  Text,
} from '../../components/index.js';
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
        <HeroCard artwork={<RidgeArtwork />}>
          <Column gap="sm">
            <Text role="heading" aria-level={2} variant="heading">
              {t('training.empty.title')}
            </Text>
            <Text color="textMuted">{t('training.empty.message')}</Text>
          </Column>
          <Button
            label={t('training.empty.create')}
            onPress={() => navigation.navigate('PlanSetup')}
          />
        </HeroCard>
      )}
      <FreeRunSection />
    </Screen>
  );
}
