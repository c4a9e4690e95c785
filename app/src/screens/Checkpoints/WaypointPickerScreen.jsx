import {filterWaypointChoices} from '@ridgepace/shared';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  Icon,
  Screen,
  Section,
  SegmentedControl,
  TextField,
  useAction,
  useDiscardGuard,
  useScreenExit,
} from '../../components/index.js';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {ScreenList} from '../../components/ScreenList.jsx';
import {useRacePlanActions} from '../../data/racePlan/useRacePlanActions.js';
import {useWaypointChoices} from '../../data/racePlan/useWaypointChoices.js';
import {useTheme} from '../../theme/index.js';
import {WaypointRow, listAvailablePasses} from './WaypointRow.jsx';

// A list up to this length needs neither the search field nor the filter.
const MAX_UNFILTERED_COUNT = 12;
const FILTERS = ['aidStations', 'all'];

function WaypointPickerContent({planning, screenProps}) {
  const {t} = useTranslation();
  const exit = useScreenExit();
  const {spacing} = useTheme();
  const choices = useWaypointChoices(planning);
  const {saveCheckpoints} = useRacePlanActions(planning.race.id);
  const [selectedKeys, setSelectedKeys] = useState(new Set());
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('aidStations');
  const allowLeaving = useDiscardGuard(selectedKeys.size > 0);

  const isLongList = choices.length > MAX_UNFILTERED_COUNT;
  const choicesByFilter = {
    all: choices,
    aidStations: choices.filter(choice => choice.isLikelyAidStation),
  };
  const aidStationCount = choicesByFilter.aidStations.length;
  const hasFilter = isLongList && !query && aidStationCount > 0 && aidStationCount < choices.length;
  const visibleChoices = hasFilter
    ? choicesByFilter[filter]
    : filterWaypointChoices(choices, query);
  const visiblePasses = visibleChoices.flatMap(listAvailablePasses);
  const areAllSelected = visiblePasses.every(pass => selectedKeys.has(pass.key));

  function selectPasses(passes, isSelected) {
    const keys = new Set(selectedKeys);
    for (const {key} of passes) keys[isSelected ? 'add' : 'delete'](key);
    setSelectedKeys(keys);
  }

  const [addCheckpoints, isSaving] = useAction(async () => {
    const checkpoints = choices.flatMap(choice =>
      listAvailablePasses(choice)
        .filter(pass => selectedKeys.has(pass.key))
        .map(({distanceM, courseShare}) => ({
          name: choice.name ?? t('racePlan.waypoints.unnamed'),
          distanceM,
          courseShare,
        })),
    );
    await saveCheckpoints(checkpoints);
    allowLeaving();
    exit.goBack();
  });

  const header = (
    <Column style={{paddingBottom: spacing.sm}}>
      {isLongList && (
        <TextField
          label={t('racePlan.waypoints.search')}
          trailing={<Icon icon={Search} color="textMuted" />}
          enterKeyHint="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {hasFilter && (
        <SegmentedControl
          label={t('racePlan.waypoints.filter')}
          options={FILTERS.map(value => ({
            value,
            label: t(`racePlan.waypoints.filters.${value}`, {total: choicesByFilter[value].length}),
          }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      {visibleChoices.length > 0 && (
        <Section
          title={t('racePlan.waypoints.count', {count: visibleChoices.length})}
          action={
            visiblePasses.length > 0 && {
              label: t(
                areAllSelected ? 'racePlan.waypoints.clear' : 'racePlan.waypoints.selectAll',
              ),
              onPress: () => selectPasses(visiblePasses, !areAllSelected),
            }
          }
        />
      )}
    </Column>
  );

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      footer={
        <Button
          label={t('racePlan.waypoints.add', {count: selectedKeys.size})}
          isDisabled={selectedKeys.size === 0}
          isPending={isSaving}
          onPress={addCheckpoints}
        />
      }
    >
      <ScreenList
        data={visibleChoices}
        keyExtractor={choice => choice.passes[0].key}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('racePlan.waypoints.emptyTitle')}
            message={t('racePlan.waypoints.emptyMessage')}
          />
        }
        renderItem={({item}) => (
          <WaypointRow choice={item} selectedKeys={selectedKeys} onSelect={selectPasses} />
        )}
      />
    </Screen>
  );
}

export function WaypointPickerScreen({route}) {
  const {t} = useTranslation();
  return (
    <PlanScreenFrame
      {...route.params}
      title={t('racePlan.waypoints.title')}
      Content={WaypointPickerContent}
    />
  );
}
