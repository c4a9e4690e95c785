import {ACTIVITY_KINDS} from '@ridgepace/shared';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {KIND_ICONS} from '../../components/activities/kindIcons.js';
import {RoutesArtwork} from '../../components/emptyTab/artwork.jsx';
import {EmptyTabHero} from '../../components/emptyTab/EmptyTabHero.jsx';
import {
  Button,
  ChipGroup,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Screen,
} from '../../components/index.js';
import {useAllActivities} from '../../data/activities/useActivities.js';
import {defineStyles} from '../../theme/index.js';
import {HistoryList} from './HistoryList.jsx';
import {ImportStatusBanner} from './ImportStatusBanner.jsx';

const ALL_KINDS = 'all';

const hasStravaMember = activity => activity.members.some(member => member.source === 'strava');

function EmptyHistory({navigation}) {
  const {t} = useTranslation();
  return (
    <EmptyTabHero
      Artwork={RoutesArtwork}
      title={t('activities.history.emptyTitle')}
      message={t('activities.history.emptyMessage')}
    >
      <Button
        icon={Download}
        label={t('sources.import.title')}
        onPress={() => navigation.navigate('ImportActivities')}
      />
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('sources.import.manualTitle')}
        onPress={() => navigation.navigate('ActivityForm')}
      />
    </EmptyTabHero>
  );
}

export function HistoryScreen({navigation}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {activities, isLoading, error, reloadActivities} = useAllActivities();
  const [kind, setKind] = useState(ALL_KINDS);
  const visibleActivities = useMemo(
    () => activities.filter(activity => kind === ALL_KINDS || activity.kind === kind),
    [activities, kind],
  );

  if (activities.length === 0 && !isLoading && !error) {
    return (
      <Screen title={t('common.tabs.History')}>
        <ImportStatusBanner />
        <EmptyHistory navigation={navigation} />
      </Screen>
    );
  }

  function renderFooter() {
    if (error) return <ErrorState error={error} onRetry={reloadActivities} />;
    if (isLoading) return <LoadingState />;
    if (visibleActivities.length > 0) return null;
    return (
      <EmptyState icon={KIND_ICONS[kind]} title={t(`activities.history.emptyKinds.${kind}`)}>
        <Button
          variant="secondary"
          label={t('activities.history.showAll')}
          onPress={() => setKind(ALL_KINDS)}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      isScrollable={false}
      title={t('common.tabs.History')}
      subtitle={activities.some(hasStravaMember) && t('sources.strava.attribution')}
      headerActions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('sources.import.title')}
          onPress={() => navigation.navigate('ImportActivities')}
        />
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        <ChipGroup
          label={t('activities.history.filter')}
          options={[ALL_KINDS, ...ACTIVITY_KINDS].map(value => ({
            value,
            label: t(`activities.shortKinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      </ScrollView>
      <HistoryList key={kind} activities={visibleActivities} footer={renderFooter()} />
    </Screen>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  filterBar: {flexGrow: 0, flexShrink: 0},
  filters: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
}));
