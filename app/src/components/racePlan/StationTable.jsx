// A table with one line per station: its name, then narrow columns of times.
import {View} from 'react-native';
import {defineStyles} from '../../theme/index.js';
import {DenseText, Icon, Text, Touchable} from '../index.js';

/** `labels` head the name and then each value column. Each row has its own accessibility label. */
export function StationTableHeader({labels: [nameLabel, ...labels]}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cells, styles.header]}>
      <DenseText>
        <Text variant="small" color="textMuted" style={styles.name}>
          {nameLabel}
        </Text>
        {labels.map((label, index) => (
          <Text key={index} variant="small" color="textMuted" align="right" style={styles.value}>
            {label}
          </Text>
        ))}
      </DenseText>
    </View>
  );
}

/** Each of `cells` is `{value, caption, color}` or, for an empty one, null. `isCompact` shortens long texts. */
export function StationTableRow({
  name,
  caption,
  icons = [],
  cells,
  description,
  isCompact,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  const lineCount = isCompact ? 1 : undefined;
  return (
    <Container
      accessible
      role={props.onPress ? 'button' : 'group'}
      aria-label={description}
      style={[styles.cells, styles.row]}
      {...props}
    >
      <DenseText>
        <View style={styles.name}>
          <Text variant="captionStrong" numberOfLines={lineCount}>
            {name}
          </Text>
          <View style={styles.caption}>
            <Text variant="caption" color="textMuted" numberOfLines={lineCount}>
              {caption}
            </Text>
            {icons.map((icon, index) => (
              <Icon key={index} icon={icon} color="accent" size={12} />
            ))}
          </View>
        </View>
        {cells.map((cell, index) => (
          <View key={index} style={styles.value}>
            <Text variant="captionStrong" color={cell?.color} align="right">
              {cell?.value}
            </Text>
            <Text variant="caption" color="textMuted" align="right">
              {cell?.caption}
            </Text>
          </View>
        ))}
      </DenseText>
    </Container>
  );
}

const useStyles = defineStyles(({colors, spacing}) => ({
  cells: {flexDirection: 'row'},
  header: {alignItems: 'flex-end', paddingVertical: spacing.sm},
  row: {paddingTop: spacing.xs, paddingBottom: 3, borderTopWidth: 1, borderTopColor: colors.border},
  name: {flex: 1},
  caption: {flexDirection: 'row', alignItems: 'center', gap: 2},
  value: {width: '17%', flexShrink: 0},
}));
