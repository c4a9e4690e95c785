// The layout shared by the split and nutrition tables: a distance column and three value columns.
import {convertFromMetric} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUnitFormatters} from '../i18n/useUnitFormatters.js';
import {defineStyles} from '../theme/index.js';
import {DenseText, Text} from './Text.jsx';

export function TableCell({align = 'flex-end', children}) {
  const styles = useStyles();
  return <View style={[styles.cell, {alignItems: align}]}>{children}</View>;
}

/** `columns` holds `{label, align}` for the value columns. Each row has its own accessibility label. */
export function DistanceTableHeader({columns}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {units} = useUnitFormatters();
  return (
    <View aria-hidden style={[styles.cells, styles.header]}>
      <DenseText>
        <Text variant="small" color="textMuted" style={styles.distance}>
          {t(`prediction.splits.unit.${units}`)}
        </Text>
        {columns.map(({label, align}) => (
          <TableCell key={label} align={align}>
            <Text variant="small" color="textMuted">
              {label}
            </Text>
          </TableCell>
        ))}
      </DenseText>
    </View>
  );
}

/** `description` is read after the distance by a screen reader; `note` spans the row below its cells. */
export function DistanceTableRow({distanceM, caption, description, note, children, ...props}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {units} = useUnitFormatters();
  const distance = Number(convertFromMetric(distanceM, 'distance', units).toFixed(2));
  return (
    <View
      accessible
      role="group"
      aria-label={t(`prediction.splits.rowLabel.${units}`, {distance, description})}
      style={styles.row}
      {...props}
    >
      <DenseText>
        <View style={styles.cells}>
          <View style={styles.distance}>
            <Text variant="bodyStrong">{distance}</Text>
            {caption ? (
              <Text variant="caption" color="textMuted">
                {caption}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
      </DenseText>
      {note}
    </View>
  );
}

const useStyles = defineStyles(({colors, spacing}) => ({
  header: {paddingVertical: spacing.sm},
  row: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  cells: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  distance: {flex: 2},
  cell: {flex: 3},
}));
