import {GRADE_BOUNDS_PCT} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {defineStyles, useTheme} from '../../theme/index.js';
import {Column, Row} from '../Layout.jsx';
import {ChartLabel} from './ChartLabel.jsx';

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

const useStyles = defineStyles(({radii}) => ({
  legendBar: {flexDirection: 'row', gap: 2, marginTop: 5},
  legendSwatch: {flex: 1, height: 6, borderRadius: radii.pill},
  legendLabel: {flex: 1},
}));
