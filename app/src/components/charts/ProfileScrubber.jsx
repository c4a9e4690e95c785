import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clampNumber} from '@ridgepace/shared';
import {formatNumber} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Row} from '../Layout.jsx';
import {Metric} from '../Metric.jsx';
import {AXIS_MARGINS} from './ProfileLabels.jsx';

const ACCESSIBILITY_STEPS = {increment: 0.05, decrement: -0.05};
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map(name => ({name}));

function useReadout(profile, point) {
  const {t} = useTranslation();
  const {formatDistance, formatElevation} = useUnitFormatters();
  const values = point
    ? {
        distance: formatDistance(point.distanceM),
        elevation: formatElevation(point.elevationM),
        grade: t('races.percent', {value: formatNumber(point.gradePct).replace('-', '−')}),
      }
    : {
        start: formatElevation(profile.getPointAt(0).elevationM),
        lowest: formatElevation(profile.minElevationM),
        highest: formatElevation(profile.maxElevationM),
      };
  return Object.entries(values).map(([name, value]) => ({
    label: t(`races.profile.${name}`),
    value,
  }));
}

/** Follows a tap, a drag or a screen reader's swipe over `renderPlot(cursorM)`, and shows the values there. */
export function ProfileScrubber({profile, plotWidth, description, renderPlot}) {
  const [cursorShare, setCursorShare] = useState(null);
  const point = cursorShare === null ? null : profile.getPointAt(cursorShare * profile.distanceM);
  const readout = useReadout(profile, point);

  const moveCursor = share => setCursorShare(clampNumber(share, 0, 1));
  const followPointer = ({x}) => moveCursor((x - AXIS_MARGINS.marginLeft) / (plotWidth || 1));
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
      <Row gap="sm" align="flex-start" testID="profile-readout">
        {readout.map((metric, index) => (
          <Metric key={index} variant="subheading" flex={1} {...metric} />
        ))}
      </Row>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="slider"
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
          {renderPlot(point?.distanceM)}
        </View>
      </GestureDetector>
    </>
  );
}
