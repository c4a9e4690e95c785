import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {Section, Text} from '../../components/index.js';
import {useDeleteRace} from '../../components/races/useDeleteRace.js';
import {defineStyles} from '../../theme/index.js';
import {RenameRaceRow} from './RenameRaceRow.jsx';
import {SwipeableRaceRow} from './SwipeableRaceRow.jsx';
import {useRaceRenaming} from './useRaceRenaming.js';

function listSectionItems(section, entries) {
  const rows = entries.map(entry => ({key: `race:${entry.race.id}`, section, entry}));
  return rows.length > 0 ? [{key: section, section}, ...rows] : [];
}

export function RaceList({targets, past}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const deleteRace = useDeleteRace();
  const renaming = useRaceRenaming();
  const listRef = useRef(null);
  const items = useMemo(
    () => [...listSectionItems('target', targets), ...listSectionItems('past', past)],
    [targets, past],
  );

  const renamedIndex = items.findIndex(({entry}) => entry?.race.id === renaming.raceId);
  useEffect(() => {
    if (renamedIndex < 0) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToIndex({index: renamedIndex, viewPosition: 0.3, animated: true}),
    );
    return () => subscription.remove();
  }, [renamedIndex]);

  function renderContent({section, entry}, index) {
    if (!entry) return <Section title={t(`races.list.${section}`)} />;
    if (index === renamedIndex) return <RenameRaceRow renaming={renaming} />;
    return (
      <SwipeableRaceRow
        entry={entry}
        isTarget={section === 'target'}
        onOpen={() => navigation.navigate('RaceDetail', {raceId: entry.race.id})}
        onRename={() => renaming.startRenaming(entry.race)}
        onDelete={() => deleteRace(entry)}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => (item.entry ? 'race' : 'header')}
      renderItem={({item, index}) => (
        <View style={[styles.item, !item.entry && index > 0 && styles.laterHeader]}>
          {renderContent(item, index)}
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
          {t('races.list.swipeHint')}
        </Text>
      }
    />
  );
}

const useStyles = defineStyles(({spacing}) => ({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  item: {paddingBottom: spacing.sm},
  laterHeader: {paddingTop: spacing.md},
  hint: {padding: spacing.md},
}));
