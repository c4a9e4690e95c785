import {View} from 'react-native';
import {defineStyles} from '../../theme/index.js';

const DOT_SIZE = 14;

/** Marks the point `x`, `y` of a line chart with a dot and a vertical line. */
export function ChartCursor({x, y}) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.line, {left: x}]} />
      <View style={[styles.dot, {left: x, top: y}]} />
    </>
  );
}

const useStyles = defineStyles(({colors, radii}) => ({
  line: {position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.text},
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    backgroundColor: colors.text,
    borderColor: colors.surface,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
}));
