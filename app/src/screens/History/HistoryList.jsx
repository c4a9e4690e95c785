import {useScrollToTop} from '@react-navigation/native';
import {summarizeActivityMonths} from '@ridgepace/shared';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useRef} from 'react';
import {defineStyles} from '../../theme/index.js';
import {HistoryItem} from './HistoryItem.jsx';
import {ImportStatusBanner} from './ImportStatusBanner.jsx';
import {MonthTotals} from './MonthTotals.jsx';

// With position keeping, a new activity would arrive above the visible top of the list.
const POSITION_KEEPING = {disabled: true};

const getItemType = item => (item.activities ? 'month' : 'activity');
const getItemKey = item => item.id ?? item.startDate;
const renderItem = ({item}) =>
  item.activities ? <MonthTotals month={item} /> : <HistoryItem activity={item} />;

/** `activities`, newest first, under a header for each month. */
export function HistoryList({activities, footer}) {
  const styles = useStyles();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const items = useMemo(
    () => summarizeActivityMonths(activities).flatMap(month => [month, ...month.activities]),
    [activities],
  );
  return (
    <FlashList
      ref={listRef}
      testID="history-list"
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={POSITION_KEEPING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={ImportStatusBanner}
      ListFooterComponent={footer}
    />
  );
}

const useStyles = defineStyles(({spacing}) => ({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xl},
}));
