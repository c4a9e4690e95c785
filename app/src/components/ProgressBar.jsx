import {clampNumber} from '@ridgepace/shared';
import {View} from 'react-native';
import {useTheme} from '../theme/index.js';

/** `fraction` is 0 to 1; `label` is the accessibility label. */
export function ProgressBar({fraction, label, height = 6}) {
  const {colors, radii} = useTheme();
  const percent = Math.round(clampNumber(fraction || 0, 0, 1) * 100);
  const shape = {height, borderRadius: radii.pill};
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, {alignSelf: 'stretch', backgroundColor: colors.border}]}
    >
      <View style={[shape, {width: `${percent}%`, backgroundColor: colors.accent}]} />
    </View>
  );
}
