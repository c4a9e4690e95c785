import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {buildNearbyGeometry, convertToMetric} from '@ridgepace/shared';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles, useTheme} from '../../theme/index.js';
import {useMeasuredWidth} from '../charts/useMeasuredWidth.js';
import {Text} from '../Text.jsx';

// In metres and in feet.
const SCALE_LENGTHS = {km: 200, mi: 500};

/** A few hundred metres around `position`, north up and with a scale: enough to find the course again. */
export function NearbyMap({line, trail, position, height}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {units, formatElevation} = useUnitFormatters();
  const [width, handleLayout] = useMeasuredWidth();
  const {buildPath, pointsPerM} = buildNearbyGeometry(position, {width, height});
  const scaleM = convertToMetric(SCALE_LENGTHS[units], 'elevation', units);
  const marker = {cx: width / 2, cy: height / 2, fill: colors.accent};
  return (
    <View
      accessible
      role="img"
      aria-label={t('live.map.nearby')}
      style={{height, backgroundColor: colors.surfaceMuted}}
      onLayout={handleLayout}
    >
      <Svg width={width} height={height}>
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          {line && <Path d={buildPath(line)} stroke={colors.text} strokeWidth={4} />}
          {trail && <Path d={buildPath(trail)} stroke={colors.accent} strokeWidth={4} />}
        </G>
        <Circle {...marker} r={18} opacity={0.25} />
        <Circle {...marker} r={8} stroke={colors.surface} strokeWidth={2} />
      </Svg>
      <View style={styles.scale}>
        <Text variant="small" color="textMuted">
          {formatElevation(scaleM)}
        </Text>
        <View style={[styles.scaleBar, {width: scaleM * pointsPerM}]} />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({colors, spacing}) => ({
  scale: {position: 'absolute', right: spacing.xl, bottom: spacing.sm, alignItems: 'flex-end'},
  scaleBar: {height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textMuted},
}));
