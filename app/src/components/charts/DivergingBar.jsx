import {View} from 'react-native';
import {defineStyles, useTheme} from '../../theme/index.js';

/** A bar from zero to the time difference `value`, on an axis that spans all `values` and zero. */
export function DivergingBar({value, values}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const minimum = Math.min(0, ...values);
  const span = Math.max(0, ...values) - minimum || 1;
  const toPercent = length => `${(100 * length) / span}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.bar,
          {
            left: toPercent(Math.min(0, value) - minimum),
            width: toPercent(Math.abs(value)),
            backgroundColor: value < 0 ? colors.accent : colors.grades[4],
          },
        ]}
      />
      <View style={[styles.zero, {left: toPercent(-minimum)}]} />
    </View>
  );
}

const useStyles = defineStyles(({colors, radii}) => ({
  track: {height: 8, borderRadius: radii.sm / 4, backgroundColor: colors.surfaceMuted},
  bar: {position: 'absolute', height: 8, borderRadius: radii.sm / 4},
  zero: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 14,
    marginLeft: -1,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
