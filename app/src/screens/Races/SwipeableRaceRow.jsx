import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon, Text} from '../../components/index.js';
import {TONES} from '../../components/tones.js';
import {defineStyles, useTheme} from '../../theme/index.js';
import {RaceRow} from './RaceRow.jsx';

function SwipeAction({icon, label, tone}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View aria-hidden style={[styles.action, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={foreground} />
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

/** One swipe performs the action: to the left `onRename`, to the right `onDelete`. */
export function SwipeableRaceRow({onOpen, onRename, onDelete, ...rowProps}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef(null);
  // With a mouse or trackpad the release that ends a swipe also counts as a press.
  const hasDraggedRef = useRef(false);
  const renameLabel = t('races.list.rename');
  const deleteLabel = t('common.delete');
  const accessibilityHandlers = {activate: onOpen, rename: onRename, delete: onDelete};

  function handleTouchStart() {
    hasDraggedRef.current = false;
    return false;
  }

  function handleSwipe(direction) {
    swipeableRef.current?.close();
    if (direction === 'left') onRename();
    else onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      childrenContainerStyle={styles.cover}
      overshootFriction={4}
      renderLeftActions={() => <SwipeAction icon={Trash} label={deleteLabel} tone="danger" />}
      renderRightActions={() => <SwipeAction icon={Pencil} label={renameLabel} tone="accent" />}
      onSwipeableOpenStartDrag={() => (hasDraggedRef.current = true)}
      onSwipeableWillOpen={handleSwipe}
    >
      <View onStartShouldSetResponderCapture={handleTouchStart}>
        <RaceRow
          {...rowProps}
          accessibilityActions={[
            {name: 'activate'},
            {name: 'rename', label: renameLabel},
            {name: 'delete', label: deleteLabel},
          ]}
          onAccessibilityAction={({nativeEvent}) =>
            accessibilityHandlers[nativeEvent.actionName]?.()
          }
          onPress={() => !hasDraggedRef.current && onOpen()}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  container: {borderRadius: radii.md},
  // Keeps the actions from showing through the row while a press dims it.
  cover: {borderRadius: radii.md, backgroundColor: colors.background},
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 92,
    margin: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
}));
