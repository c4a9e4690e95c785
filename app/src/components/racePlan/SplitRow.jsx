import {getGradeIndex} from '@ridgepace/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDuration, formatDurationWithUnits} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles, useTheme} from '../../theme/index.js';
import {DistanceTableHeader, DistanceTableRow, TableCell} from '../DistanceTable.jsx';
import {Badge, Text} from '../index.js';

export function SplitTableHeader({hasHills}) {
  const {t} = useTranslation();
  const {unitLabels} = useUnitFormatters();
  return (
    <DistanceTableHeader
      columns={[
        {label: t('prediction.splits.split'), align: 'flex-start'},
        hasHills && {label: t('prediction.splits.elevation', {unit: unitLabels.elevation})},
        {label: t('prediction.splits.elapsed')},
      ].filter(Boolean)}
    />
  );
}

export function SplitRow({split, hasHills, slowestPaceSPerKm}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {formatElevationValue, unitLabels} = useUnitFormatters();
  const values = {
    split: formatDuration(split.splitS),
    elapsed: formatDuration(split.cumS),
    gain: formatElevationValue(split.gainM),
    loss: formatElevationValue(split.lossM),
    unit: unitLabels.elevation,
  };
  const names = split.checkpoints.map(checkpoint => checkpoint.name).join(', ');
  const note =
    split.stopS > 0
      ? t('prediction.splits.withStop', {names, stop: formatDurationWithUnits(split.stopS)})
      : names;
  const hills = ['gain', 'loss']
    .filter(name => values[name] !== '0')
    .map(name => t(`prediction.splits.${name}`, values));
  const barStyle = {
    width: `${(100 * split.paceSPerKm) / slowestPaceSPerKm}%`,
    backgroundColor: colors.grades[getGradeIndex(split.gradePct)],
  };
  return (
    <DistanceTableRow
      testID="split-row"
      distanceM={split.distanceM}
      description={t('prediction.splits.description', {...values, note})}
      note={note ? <Badge tone="accent" icon={MapPin} label={note} /> : null}
    >
      <TableCell align="flex-start">
        <Text variant="bodyStrong">{values.split}</Text>
        <View style={[styles.bar, barStyle]} />
      </TableCell>
      {hasHills && (
        <TableCell>
          <Text variant="caption" color="textMuted" align="right">
            {hills.join(' ') || t('common.noValue')}
          </Text>
        </TableCell>
      )}
      <TableCell>
        <Text variant="bodyStrong">{values.elapsed}</Text>
      </TableCell>
    </DistanceTableRow>
  );
}

const useStyles = defineStyles(({radii}) => ({
  bar: {height: 4, marginTop: 2, borderRadius: radii.pill},
}));
