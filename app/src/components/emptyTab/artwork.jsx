// Illustrations in the style of RidgeArtwork: a white line, lime fills and one lime position marker.
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme/index.js';

const STROKE = {fill: 'none', strokeWidth: 3, strokeLinejoin: 'round', strokeLinecap: 'round'};
const COVERED_COURSE = 'M44 152C84 160 92 112 128 118S170 164 204 146 196 100 222 88';
const REMAINING_COURSE = 'M222 88C252 74 268 122 300 112S314 78 340 74';
const FINISH_FLAG = 'M340 74V28L372 40 340 52';
const WEEK_HEIGHTS = [38, 52, 66, 46, 80, 96, 112, 72, 132, 84, 50];
const PEAK_WEEK_INDEX = WEEK_HEIGHTS.indexOf(Math.max(...WEEK_HEIGHTS));
const LATEST_ROUTE = 'M200 150C168 140 132 118 146 86S170 30 206 34 232 66 252 84 244 138 200 150Z';
const EARLIER_ROUTES = [
  'M200 150C160 172 120 160 88 164S28 140 42 108 74 54 104 70 130 134 200 150Z',
  'M200 150C240 170 290 172 324 156S376 110 354 80 306 40 290 72 270 132 200 150Z',
];

function ArtworkFrame({height, marker, children}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={{height}}>
      <Svg width="100%" height="100%" viewBox="0 0 400 180">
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
    <ArtworkFrame height={height} marker={{cx: 200, cy: 150}}>
      {EARLIER_ROUTES.map(route => (
        <Path key={route} d={route} stroke={colors.accent} opacity={0.35} {...STROKE} />
      ))}
      <Path d={LATEST_ROUTE} stroke={colors.text} {...STROKE} />
    </ArtworkFrame>
  );
}
