import {useNavigation} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {Button, Row} from '../../components/index.js';
import {StartLiveButton} from './StartLiveButton.jsx';

const BUTTON_STYLE = {flexGrow: 1};
const selectVariant = isMainAction => (isMainAction ? 'primary' : 'secondary');

/** Start live, Enter result or View analysis. The one that fits `today` is the filled button. */
export function RaceDayActions({entry: {race, result, status}, today}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLive = status === 'live';
  return (
    <Row isWrapping gap="sm">
      <StartLiveButton
        race={race}
        variant={selectVariant(isLive || race.date === today)}
        style={BUTTON_STYLE}
      />
      <Button
        variant={selectVariant(!isLive && (result || race.date < today))}
        icon={result ? null : Timer}
        label={t(result ? 'analysis.open' : 'results.enter')}
        style={BUTTON_STYLE}
        onPress={() => navigation.navigate(result ? 'Analysis' : 'ResultEntry', {raceId: race.id})}
      />
    </Row>
  );
}
