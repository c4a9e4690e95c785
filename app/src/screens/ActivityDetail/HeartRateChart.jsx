import {buildHeartRateLayout} from '@ridgepace/shared';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AXIS_MARGINS, AxisLabels} from '../../components/charts/AxisLabels.jsx';
import {ChartCursor} from '../../components/charts/ChartCursor.jsx';
import {ChartScrubber} from '../../components/charts/ChartScrubber.jsx';
import {useMeasuredWidth} from '../../components/charts/useMeasuredWidth.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';

const HEIGHT = 130;
const PLOT_STYLE = {height: HEIGHT, ...AXIS_MARGINS, pointerEvents: 'none'};

/** Heart rate over distance, for a `curve` of `buildHeartRateCurveInSteps`. */
export function HeartRateChart({curve, averageBpm}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {units, formatDistance} = useUnitFormatters();
  const [width, handleLayout] = useMeasuredWidth();
  const layout = useMemo(
    () => (width > 0 ? buildHeartRateLayout({curve, units, width, height: HEIGHT}) : null),
    [curve, units, width],
  );
  const findSample = share =>
    curve.samples.findLast(sample => sample.distanceM <= share * curve.distanceM) ??
    curve.samples[0];
  const describeRate = (name, bpm) => ({
    label: t(`activities.heartRate.${name}`),
    unit: t('activities.heartRate.unit'),
    value: String(Math.round(bpm)),
  });

  function getReadout(share) {
    if (share === null) {
      return [
        averageBpm && describeRate('average', averageBpm),
        describeRate('maximum', curve.maxBpm),
      ].filter(Boolean);
    }
    const {distanceM, bpm} = findSample(share);
    return [
      {label: t('activities.metrics.distance'), value: formatDistance(distanceM)},
      describeRate('title', bpm),
    ];
  }

  const renderPlot = share => (
    <View style={PLOT_STYLE} onLayout={handleLayout}>
      {layout && (
        <>
          <Svg width={width} height={HEIGHT}>
            <Path
              d={layout.heartRateTicks.map(({offset}) => `M0 ${offset}H${width}`).join('')}
              stroke={colors.border}
            />
            <Path d={layout.areaPath} fill={colors.danger} opacity={0.14} />
            <Path
              d={layout.linePath}
              fill="none"
              stroke={colors.danger}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
          <AxisLabels
            verticalTicks={layout.heartRateTicks}
            formatVerticalTick={tick => tick.value}
            distanceTicks={layout.distanceTicks}
          />
          {share !== null && <ChartCursor {...layout.locateSample(findSample(share))} />}
        </>
      )}
    </View>
  );

  return (
    <ChartScrubber
      testID="heart-rate-readout"
      plotLeft={AXIS_MARGINS.marginLeft}
      plotWidth={width}
      description={t('activities.heartRate.description')}
      getReadout={getReadout}
      renderPlot={renderPlot}
    />
  );
}
