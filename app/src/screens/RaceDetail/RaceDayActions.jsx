import {useNavigation} from '@react-navigation/native';
import {getRaceStartMs} from '@ridgepace/shared';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {Button, Column, Row} from '../../components/index.js';
import {useResultOffer} from '../../data/live/race/useLiveRace.js';
import {StartLiveButton} from './StartLiveButton.jsx';
import {StartWithoutGpsButton} from './StartWithoutGpsButton.jsx';

/** Start live, and Enter result or View analysis. The one that is due is filled; before race day Race plan is. */
export function RaceDayActions({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {race, result, status} = entry;
  const offer = useResultOffer(race);
  const hasOffer = offer?.endMs > getRaceStartMs(race);
  const phase = hasOffer ? 'over' : entry.phase;
  // After a mistaken ending, a race without GPS can continue without it.
  const isGpsOptional = phase === 'racing' || offer?.activityId === null;
  const entryKey = hasOffer ? 'results.confirm' : 'results.enter';
  const openScreen = routeName => navigation.navigate(routeName, {raceId: race.id});
  const getAppearance = duePhase => ({
    variant: phase === duePhase ? 'primary' : 'secondary',
    isCompact: phase === 'planning',
    style: {flexGrow: 1},
  });
  return (
    <Column gap="sm">
      {phase === 'planning' && (
        <Button icon={Route} label={t('racePlan.title')} onPress={() => openScreen('RacePlan')} />
      )}
      <Row isWrapping gap="sm">
        <StartLiveButton race={race} {...getAppearance('racing')} />
        <Button
          icon={result ? null : Timer}
          label={t(result ? 'analysis.open' : entryKey)}
          onPress={() => openScreen(result ? 'Analysis' : 'ResultEntry')}
          {...getAppearance('over')}
        />
      </Row>
      {status === 'planned' && isGpsOptional && <StartWithoutGpsButton race={race} />}
    </Column>
  );
}
