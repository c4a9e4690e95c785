import {buildTimeChartLayout, findNearestPoint} from '@ridgepace/shared';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {AXIS_MARGINS, AxisLabels} from '../../components/charts/AxisLabels.jsx';
import {ChartCursor} from '../../components/charts/ChartCursor.jsx';
import {ChartLabel} from '../../components/charts/ChartLabel.jsx';
import {ChartScrubber} from '../../components/charts/ChartScrubber.jsx';
import {useMeasuredWidth} from '../../components/charts/useMeasuredWidth.js';
import {Text} from '../../components/index.js';
import {
  formatExactDifference,
  getDifferenceColor,
  prefixSign,
} from '../../i18n/analysis/analysisFormatters.js';
import {formatDuration, formatDurationWithUnits} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';
import {describeCursor, listChartLabels} from './chartLabels.js';

const HEIGHT = 220;
const PLOT_STYLE = {height: HEIGHT, ...AXIS_MARGINS, pointerEvents: 'none'};
const CURSOR_TEXT_STYLE = {marginBottom: 8};

function TimePlot({layout, width}) {
  const {colors} = useTheme();
  const formatTimeTick = ({differenceMinutes}) =>
    differenceMinutes === 0
      ? formatDurationWithUnits(0)
      : prefixSign(differenceMinutes, Math.abs(differenceMinutes));
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        {layout.profilePath && <Path d={layout.profilePath} fill={colors.border} opacity={0.8} />}
        <Path d={layout.aheadPath} fill={colors.accent} opacity={0.25} />
        <Path d={layout.behindPath} fill={colors.grades[4]} opacity={0.22} />
        {layout.timeTicks.map(({differenceMinutes, offset}) => (
          <Line
            key={offset}
            x2={width}
            y1={offset}
            y2={offset}
            stroke={colors.controlBorder}
            opacity={differenceMinutes === 0 ? 1 : 0.2}
          />
        ))}
        {layout.markerLines.map(({x, top, bottom, isLabelled}, index) => (
          <Line
            key={index}
            x1={x}
            x2={x}
            y1={top}
            y2={bottom}
            stroke={colors.controlBorder}
            strokeDasharray="2 3"
            opacity={isLabelled ? 0.9 : 0.25}
          />
        ))}
        <Path
          d={layout.linePath}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      {layout.labels.map(({label, ...box}, index) => (
        <ChartLabel key={index} numberOfLines={1} style={{position: 'absolute', ...box}}>
          {label}
        </ChartLabel>
      ))}
      <AxisLabels
        verticalTicks={layout.timeTicks}
        formatVerticalTick={formatTimeTick}
        distanceTicks={layout.distanceTicks}
      />
    </>
  );
}

/** Time gained and lost against the field `referenceName` of the analysis's curve, over the elevation profile. */
export function TimeChart({analysis, referenceName}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {curve, stations, climbs} = analysis;
  const [width, handleLayout] = useMeasuredWidth();
  const layout = useMemo(
    () =>
      width > 0 &&
      buildTimeChartLayout({
        ...listChartLabels(analysis, formatters),
        curve: analysis.curve,
        units: formatters.units,
        referenceName,
        width,
        height: HEIGHT,
      }),
    [analysis, referenceName, formatters, width],
  );

  function findPoint(share) {
    const knownPoints = curve.filter(point => point.isKnown);
    return findNearestPoint(knownPoints, (share ?? 1) * analysis.distanceM, Infinity);
  }

  function getReadout(share) {
    const point = findPoint(share);
    const differenceS = point.elapsedS - point[referenceName];
    return [
      {label: t('analysis.metrics.distance'), value: formatters.formatDistance(point.distanceM)},
      {label: t('analysis.metrics.elapsed'), value: formatDuration(point.elapsedS)},
      {
        label: t('analysis.metrics.difference'),
        value: formatExactDifference(differenceS),
        color: getDifferenceColor(differenceS),
      },
    ];
  }

  function renderPlot(share) {
    const cursor = layout && share !== null && layout.locatePoint(findPoint(share));
    return (
      <>
        {stations.length + climbs.length > 1 && (
          <Text variant="captionStrong" numberOfLines={1} style={CURSOR_TEXT_STYLE}>
            {describeCursor(findPoint(share).distanceM, analysis, formatters)}
          </Text>
        )}
        <View testID="time-plot" style={PLOT_STYLE} onLayout={handleLayout}>
          {layout && <TimePlot layout={layout} width={width} />}
          {cursor && <ChartCursor {...cursor} />}
        </View>
      </>
    );
  }

  return (
    <ChartScrubber
      testID="time-readout"
      plotLeft={AXIS_MARGINS.marginLeft}
      plotWidth={width}
      description={t('analysis.chart.description')}
      getReadout={getReadout}
      renderPlot={renderPlot}
    />
  );
}
