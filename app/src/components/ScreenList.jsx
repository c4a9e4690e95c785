import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';
import {useTheme} from '../theme/index.js';

/** A virtualised list with the padding of a scrolling Screen. */
export function ScreenList({renderItem, ...props}) {
  const {spacing} = useTheme();
  // FlashList records the indexes to draw while it renders. After an interrupted render of longer `data`,
  // it asks for items that the committed `data` lacks.
  const renderExistingItem = useCallback(
    cell => (cell.item === undefined ? null : renderItem(cell)),
    [renderItem],
  );
  return (
    <FlashList
      tabIndex={0}
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{
        padding: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.xxl,
      }}
      renderItem={renderExistingItem}
      {...props}
    />
  );
}
