import Mountain from 'lucide-react-native/icons/mountain';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, IconButton, LoadingState, Screen} from '../../components/index.js';
import {useRaceGroups} from '../../data/races/useRaceGroups.js';
import {useSyncStatus} from '../../data/sync/useSyncStatus.js';
import {RaceList} from './RaceList.jsx';

function NoRaces({onAddRace}) {
  const {t} = useTranslation();
  const {isRestoring} = useSyncStatus();
  if (isRestoring) return <LoadingState height={320} message={t('races.restoring')} />;
  return (
    <EmptyState
      icon={Mountain}
      title={t('races.list.emptyTitle')}
      message={t('races.list.emptyMessage')}
    >
      <Button variant="secondary" label={t('races.addFirst')} onPress={onAddRace} />
    </EmptyState>
  );
}

export function RacesScreen({navigation}) {
  const {t} = useTranslation();
  const {targets, past, today} = useRaceGroups();
  const hasRaces = targets.length + past.length > 0;
  const addRace = () => navigation.navigate('RaceForm');
  return (
    <Screen
      title={t('common.tabs.Races')}
      isScrollable={!hasRaces}
      headerActions={
        <IconButton variant="primary" icon={Plus} label={t('races.add')} onPress={addRace} />
      }
    >
      {hasRaces ? (
        <RaceList targets={targets} past={past} today={today} />
      ) : (
        <NoRaces onAddRace={addRace} />
      )}
    </Screen>
  );
}
