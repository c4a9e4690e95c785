import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GRADE_BOUNDS_PCT} from '@ridgepace/shared';
import {formatNumber} from '../../i18n/formatters.js';
import {defineStyles, useTheme} from '../../theme/index.js';
import {Column, Row} from '../Layout.jsx';
import {ChartLabel} from './ChartLabel.jsx';
import {PIN_SIZE} from './profileLayout.js';

export const AXIS_MARGINS = {marginLeft: 42, marginBottom: 22};
const LABEL_WIDTH = 56;

/** The number that links a place on the profile to a row of a list. */
export function ProfilePin({label, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, style]}>
      <ChartLabel color="background">{label}</ChartLabel>
    </View>
  );
}

/** Axis labels, which lie in AXIS_MARGINS around the plot, and the pins along its top edge. */
export const ProfileLabels = memo(function ProfileLabels({layout, unitLabels}) {
  const styles = useStyles();
  return (
    <>
      {layout.elevationTicks.map(({value, offset}) => (
        <ChartLabel key={value} align="right" style={[styles.elevationLabel, {top: offset - 8}]}>
          {formatNumber(value)}
        </ChartLabel>
      ))}
      {layout.distanceTicks.map(({value, offset}) => (
        <ChartLabel key={value} style={[styles.distanceLabel, {left: offset - LABEL_WIDTH / 2}]}>
          {value === 0 ? `0 ${unitLabels.distance}` : value}
        </ChartLabel>
      ))}
      {layout.pins.map(({label, pinX}, index) => (
        <ProfilePin
          key={index}
          label={label}
          style={[styles.topPin, {left: pinX - PIN_SIZE / 2}]}
        />
      ))}
    </>
  );
});

export function GradeLegend() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Row accessible role="img" aria-label={t('races.profile.legendDescription')} align="flex-start">
      <ChartLabel>{t('races.profile.legend')}</ChartLabel>
      <Column flex={1} gap="xs">
        <View style={styles.legendBar}>
          {colors.grades.map(color => (
            <View key={color} style={[styles.legendSwatch, {backgroundColor: color}]} />
          ))}
        </View>
        <Row gap="none" style={{paddingHorizontal: `${50 / colors.grades.length}%`}}>
          {GRADE_BOUNDS_PCT.map(boundPct => (
            <ChartLabel key={boundPct} style={styles.legendLabel}>
              {String(boundPct).replace('-', '−')}
            </ChartLabel>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const useStyles = defineStyles(({colors, radii}) => ({
  elevationLabel: {position: 'absolute', left: -LABEL_WIDTH - 6, width: LABEL_WIDTH},
  distanceLabel: {position: 'absolute', bottom: -AXIS_MARGINS.marginBottom, width: LABEL_WIDTH},
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  topPin: {position: 'absolute', top: 0},
  legendBar: {flexDirection: 'row', gap: 2, marginTop: 5},
  legendSwatch: {flex: 1, height: 6, borderRadius: radii.pill},
  legendLabel: {flex: 1},
}));
