import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../theme/index.js';

const SUMMITS = [
  {x: 10, y: 0, phase: 0.6},
  {x: 405, y: 55, phase: 2.4},
];
const RING_COUNT = 7;
const RING_SPACING = 17;
const RING_POINT_COUNT = 72;
const BACKDROP_STYLE = {position: 'absolute', top: 0, width: '100%', aspectRatio: 2};

function buildRingPath({x, y, phase}, ringIndex) {
  const points = Array.from({length: RING_POINT_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / RING_POINT_COUNT;
    const distortion =
      0.11 * Math.sin(3 * angle + phase + ringIndex / 6) +
      0.05 * Math.sin(5 * angle - ringIndex / 4);
    const radius = (ringIndex + 1) * RING_SPACING * (1 + distortion);
    return [x + 1.45 * radius * Math.cos(angle), y + radius * Math.sin(angle)]
      .map(value => value.toFixed(1))
      .join(' ');
  });
  return `M${points.join('L')}Z`;
}

const RING_PATHS = Array.from({length: RING_COUNT}, (_, ringIndex) =>
  SUMMITS.map(summit => buildRingPath(summit, ringIndex)).join(''),
);

/** Decorative map contours that fill the parent view. */
export const ContourLines = memo(function ContourLines() {
  const {colors} = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 400 200"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      {RING_PATHS.map((ringPath, ringIndex) => (
        <Path
          key={ringIndex}
          d={ringPath}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.2 - 0.025 * ringIndex}
        />
      ))}
    </Svg>
  );
});

/** Contour lines behind the top of a HeroCard. They take no space in the layout. */
export function ContourBackdrop() {
  return (
    <View aria-hidden style={BACKDROP_STYLE}>
      <ContourLines />
    </View>
  );
}
