import {PIN_SIZE} from '@ridgepace/shared';
import {View} from 'react-native';
import {defineStyles} from '../../theme/index.js';
import {ChartLabel} from './ChartLabel.jsx';

/** The number that links a point on the profile to a row of a list. */
export function ProfilePin({label, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, style]}>
      <ChartLabel color="background">{label}</ChartLabel>
    </View>
  );
}

const useStyles = defineStyles(({colors, radii}) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
