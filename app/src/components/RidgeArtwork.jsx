import {View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useId} from 'react';
import {useTheme} from '../theme/index.js';

const FAR_RIDGE = 'M0 96 38 66 66 82 112 34 150 70 178 56 222 92 300 60 338 30 372 58 400 46';
const NEAR_RIDGE =
  'M0 150 46 128 78 138 132 92 162 112 204 76 222 84 258 42 296 96 322 86 362 124 400 112';
const CLOSE_BELOW = 'V180H0Z';

/** The brand illustration, for a HeroCard without a course to draw. */
export function RidgeArtwork({height = 170}) {
  const {colors} = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  const fill = `url(#${gradientId})`;
  return (
    <View aria-hidden style={{height}}>
      <Svg width="100%" height="100%" viewBox="0 0 400 180" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={FAR_RIDGE + CLOSE_BELOW} fill={fill} opacity={0.45} />
        <Path d={NEAR_RIDGE + CLOSE_BELOW} fill={fill} />
        <Path
          d={NEAR_RIDGE}
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={204} cy={76} r={14} fill={colors.accent} opacity={0.25} />
        <Circle cx={204} cy={76} r={7} fill={colors.accent} />
      </Svg>
    </View>
  );
}
