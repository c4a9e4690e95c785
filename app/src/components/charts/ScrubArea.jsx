import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

const STEP_DIRECTIONS = {increment: 1, decrement: -1};
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_DIRECTIONS).map(name => ({name}));

/**
 * Makes a plot one slider. A tap or drag calls `onScrub(x)`, and a screen reader's swipe calls
 * `onStep(direction)` with 1 or -1. `share`, from 0 to 1, and `valueText` describe the selection.
 */
export function ScrubArea({label, share, valueText, onScrub, onStep, ...props}) {
  const followPointer = ({x}) => onScrub(x);
  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      // A vertical drag is left to the scroll view.
      activeOffsetX: [-6, 6],
      failOffsetY: [-12, 12],
      onUpdate: followPointer,
    }),
    useTapGesture({disableReanimated: true, maxDistance: 6, onActivate: followPointer}),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // iOS derives no trait from role="slider", so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * share)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          onStep(STEP_DIRECTIONS[nativeEvent.actionName] ?? 0)
        }
        {...props}
      />
    </GestureDetector>
  );
}
