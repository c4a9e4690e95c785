import {FlashList} from '@shopify/flash-list';
import {useTheme} from '../theme/index.js';

/** A virtualised list with the padding of a scrolling Screen. */
export function ScreenList(props) {
  const {spacing} = useTheme();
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
      {...props}
    />
  );
}
