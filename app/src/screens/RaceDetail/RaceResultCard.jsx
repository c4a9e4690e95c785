import {useNavigation} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/index.js';
import {ResultSummaryCard} from '../../components/races/ResultSummaryCard.jsx';
import {useToday} from '../../data/useClock.js';
import {useRecord} from '../../data/useRecords.js';

/** The result of `race` with a link to its analysis, or the button to enter one. */
export function RaceResultCard({race}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const result = useRecord('raceResult', race.id);
  if (result) {
    return (
      <ResultSummaryCard
        testID="race-result"
        race={race}
        result={result}
        caption={t('results.yourResult')}
      />
    );
  }
  return (
    <Button
      variant={race.date < today ? 'primary' : 'secondary'}
      icon={Timer}
      label={t('results.enter')}
      onPress={() => navigation.navigate('ResultEntry', {raceId: race.id})}
    />
  );
}
