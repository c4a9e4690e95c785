import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Text} from '../../components/index.js';
import {useTheme} from '../../theme/index.js';

const SIZE = 212;
const STROKE_WIDTH = 14;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH};

/** A ring filled to `fraction` in the `color` token, around `label` and `timeText`. */
export function CountdownRing({fraction, color, label, timeText}) {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors[color]} strokeOpacity={0.18} />
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
        />
      </Svg>
      <Text variant="subheading" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text role="timer" variant="display">
        {timeText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
});
