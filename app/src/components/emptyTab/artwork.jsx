// Illustrations in the style of RidgeArtwork: a white line, lime fills and one lime position marker.
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme/index.js';

const STROKE = {fill: 'none', strokeWidth: 3, strokeLinejoin: 'round', strokeLinecap: 'round'};
const COVERED_COURSE = 'M44 152C84 160 92 112 128 118S170 164 204 146 196 100 222 88';
const REMAINING_COURSE = 'M222 88C252 74 268 122 300 112S314 78 340 74';
const FINISH_FLAG = 'M340 74V28L372 40 340 52';
const WEEK_HEIGHTS = [38, 52, 66, 46, 80, 96, 112, 72, 132, 84, 50];
const PEAK_WEEK_INDEX = WEEK_HEIGHTS.indexOf(Math.max(...WEEK_HEIGHTS));
// Each route is drawn around the centre of its card. The last card is in front.
const ROUTE_CARDS = [
  {
    transform: 'translate(90 118) rotate(-9) scale(0.74)',
    route: 'M-38 34-24 12-30-4-8 0 2-18 18-12 22-30 38-36',
  },
  {
    transform: 'translate(310 118) rotate(9) scale(0.74)',
    route: 'M-36 36-16 22-8 6-24-10-12-32 12-36 34-20 26 2 8-2-8 6',
  },
  {
    transform: 'translate(200 102)',
    route: 'M-38 8-34-16-16-20-8-38 12-32 30-34 28-12 40 6 26 18 20 36-2 28-22 34-24 16Z',
  },
];

function ArtworkFrame({height, marker, children}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={{flexGrow: 1, minHeight: height}}>
      <Svg width="100%" height="100%" viewBox="0 0 400 180" style={StyleSheet.absoluteFill}>
        {children}
        <Circle {...marker} r={14} fill={colors.accent} opacity={0.25} />
        <Circle {...marker} r={7} fill={colors.accent} />
      </Svg>
    </View>
  );
}

export function CourseArtwork({height}) {
  const {colors} = useTheme();
  return (
    <ArtworkFrame height={height} marker={{cx: 222, cy: 88}}>
      <Path d={COVERED_COURSE} stroke={colors.text} {...STROKE} />
      <Path d={REMAINING_COURSE} stroke={colors.text} strokeDasharray="1 8" {...STROKE} />
      <Path d={FINISH_FLAG} stroke={colors.accent} {...STROKE} fill={colors.accent} />
      <Circle cx={44} cy={152} r={6} fill={colors.text} />
    </ArtworkFrame>
  );
}

export function TrainingArtwork({height}) {
  const {colors} = useTheme();
  const bars = WEEK_HEIGHTS.map((barHeight, index) => ({
    x: 29 + 32 * index,
    y: 180 - barHeight,
    width: 22,
    height: barHeight,
  }));
  const peak = bars[PEAK_WEEK_INDEX];
  return (
    <ArtworkFrame height={height} marker={{cx: peak.x + peak.width / 2, cy: peak.y - 20}}>
      {bars.map(bar => (
        <Rect
          key={bar.x}
          {...bar}
          rx={6}
          fill={bar === peak ? colors.text : colors.accent}
          opacity={bar === peak ? 1 : bar.height / 260}
        />
      ))}
    </ArtworkFrame>
  );
}

export function RoutesArtwork({height}) {
  const {colors} = useTheme();
  return (
    <ArtworkFrame height={height} marker={{cx: 162, cy: 110}}>
      {ROUTE_CARDS.map(({transform, route}, index) => (
        <G key={route} transform={transform}>
          <Rect
            x={-66}
            y={-66}
            width={132}
            height={132}
            rx={28}
            fill={colors.surface}
            stroke={colors.border}
          />
          <Path
            d={route}
            stroke={index === ROUTE_CARDS.length - 1 ? colors.text : colors.accent}
            {...STROKE}
          />
        </G>
      ))}
    </ArtworkFrame>
  );
}
