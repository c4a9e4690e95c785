import {View} from 'react-native';
import {Icon, Text} from '../../components/index.js';
import {defineStyles} from '../../theme/index.js';

const NODE_SIZE = 26;
const NODE_TOP = 14;

/**
 * Content beside the timeline's rail. `above` and `below` are the legs that the rail stands for on
 * each side of `node`, which is `{label}` or `{icon}`. A leg in the dark has a coloured rail.
 */
export function TimelineRow({above, below, node, children}) {
  const styles = useStyles();
  const getRailStyle = leg => leg && [styles.rail, leg.headlamp === 'needed' && styles.darkRail];
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.gutter}>
        <View style={[styles.upperRail, getRailStyle(above)]} />
        {node && (
          <View style={styles.node}>
            {node.icon ? (
              <Icon icon={node.icon} color="background" size={14} />
            ) : (
              <Text variant="small" color="background" allowFontScaling={false}>
                {node.label}
              </Text>
            )}
          </View>
        )}
        <View style={[styles.fill, getRailStyle(below)]} />
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  row: {flexDirection: 'row', gap: spacing.sm},
  fill: {flex: 1},
  gutter: {width: NODE_SIZE, alignItems: 'center'},
  upperRail: {height: NODE_TOP},
  rail: {width: 3, backgroundColor: colors.border},
  darkRail: {backgroundColor: colors.info},
  node: {
    alignItems: 'center',
    justifyContent: 'center',
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
