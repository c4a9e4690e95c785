import {useState} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clampNumber} from '@ridgepace/shared';
import {Row} from '../Layout.jsx';
import {Metric} from '../Metric.jsx';

const ACCESSIBILITY_STEPS = {increment: 0.05, decrement: -0.05};
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map(name => ({name}));

/**
 * Follows a tap, a drag or a screen reader's swipe over `renderPlot(cursorShare)`, and shows
 * `getReadout(cursorShare)`, a list of Metric props, above it. `cursorShare` is 0 to 1 across the plot,
 * which starts `plotLeft` points from the left edge, and null before the first touch.
 */
export function ChartScrubber({plotLeft, plotWidth, description, getReadout, renderPlot, testID}) {
  const [cursorShare, setCursorShare] = useState(null);
  const readout = getReadout(cursorShare);

  const moveCursor = share => setCursorShare(clampNumber(share, 0, 1));
  const followPointer = ({x}) => moveCursor((x - plotLeft) / (plotWidth || 1));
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
    <>
      <Row isWrapping gap="sm" align="flex-start" testID={testID}>
        {readout.map((metric, index) => (
          <Metric key={index} variant="subheading" style={{minWidth: '30%'}} {...metric} />
        ))}
      </Row>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          // iOS derives no trait from role="slider", so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={description}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * (cursorShare ?? 0))}
          aria-valuetext={readout.map(({label, value}) => `${label} ${value}`).join(', ')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            moveCursor((cursorShare ?? 0) + (ACCESSIBILITY_STEPS[nativeEvent.actionName] ?? 0))
          }
        >
          {renderPlot(cursorShare)}
        </View>
      </GestureDetector>
    </>
  );
}
