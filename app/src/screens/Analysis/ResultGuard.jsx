import {useNavigation, useRoute} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen} from '../../components/index.js';
import {MissingRaceScreen} from '../../components/MissingRecordScreens.jsx';
import {useRaceWithResult} from '../../data/results/useRaceAnalysis.js';

/** Renders `Content` with the route's `race` and `result`, or a screen that says which one is missing. */
export function ResultGuard({Content}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {raceId} = useRoute().params;
  const {race, result} = useRaceWithResult(raceId);
  if (!race) return <MissingRaceScreen />;
  if (result) return <Content race={race} result={result} />;
  return (
    <Screen title={t('analysis.title')} subtitle={race.name}>
      <EmptyState
        icon={Timer}
        title={t('analysis.noResult.title')}
        message={t('analysis.noResult.message')}
      >
        <Button
          label={t('results.enter')}
          onPress={() => navigation.navigate('ResultEntry', {raceId})}
        />
      </EmptyState>
    </Screen>
  );
}
