import {ACTIVITY_KINDS} from '@ridgepace/shared';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {KIND_ICONS} from '../../components/activities/kindIcons.js';
import {
  Button,
  ChipGroup,
  Column,
  EmptyState,
  ErrorState,
  HeroCard,
  IconButton,
  LoadingState,
  RidgeArtwork,
  Screen,
  Text,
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
    <HeroCard artwork={<RidgeArtwork />}>
      <Column gap="sm">
        <Text role="heading" aria-level={2} variant="heading">
          {t('activities.history.emptyTitle')}
        </Text>
        <Text color="textMuted">{t('activities.history.emptyMessage')}</Text>
      </Column>
      <Column gap="sm">
        <Button
          label={t('sources.import.title')}
          onPress={() => navigation.navigate('ImportActivities')}
        />
        <Button
          variant="secondary"
          label={t('sources.import.manualTitle')}
          onPress={() => navigation.navigate('ActivityForm')}
        />
      </Column>
    </HeroCard>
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
