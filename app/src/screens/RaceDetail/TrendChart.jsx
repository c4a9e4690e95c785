import {buildTrendLayout, getLocalDate} from '@ridgepace/shared';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, Line, LinearGradient, Path, Stop} from 'react-native-svg';
import {AXIS_MARGINS, AxisLabels} from '../../components/charts/AxisLabels.jsx';
import {ChartLabel} from '../../components/charts/ChartLabel.jsx';
import {ChartScrubber} from '../../components/charts/ChartScrubber.jsx';
import {useMeasuredWidth} from '../../components/charts/useMeasuredWidth.js';
import {Row} from '../../components/index.js';
import {formatTimeDifference, getDifferenceColor} from '../../i18n/analysis/analysisFormatters.js';
import {formatDate, formatHoursMinutes} from '../../i18n/formatters.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {useTheme} from '../../theme/index.js';

const HEIGHT = 140;
const CURSOR_RADIUS = 6;

const formatWeek = ({asOfMs}) => formatDate(getLocalDate(asOfMs), 'dayMonth');

function TrendPlot({layout: {fillPath, linePath, ticks}, width, cursor}) {
  const {colors} = useTheme();
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id="trendFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.22} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {ticks.map(({offset}) => (
          <Line key={offset} x2={width} y1={offset} y2={offset} stroke={colors.border} />
        ))}
        <Path d={fillPath} fill="url(#trendFill)" />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle
          cx={cursor.x}
          cy={cursor.y}
          r={CURSOR_RADIUS}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={3}
        />
      </Svg>
      <AxisLabels
        verticalTicks={ticks}
        formatVerticalTick={({timeS}) => formatHoursMinutes(timeS)}
        distanceTicks={[]}
      />
    </>
  );
}

/** The estimate in each of `weeks`, which can be read week by week. */
export function TrendChart({weeks}) {
  const {t} = useTranslation();
  const [width, handleLayout] = useMeasuredWidth();
  const layout = useMemo(() => buildTrendLayout({weeks, width, height: HEIGHT}), [weeks, width]);
  const [first] = weeks;

  const findPoint = share => {
    const {asOfMs} = weeks[Math.round((share ?? 1) * (weeks.length - 1))];
    return layout.points.findLast(point => point.asOfMs <= asOfMs);
  };

  function getReadout(share) {
    const point = findPoint(share);
    const differenceS = point.estimatedS - first.estimatedS;
    const isCurrent = point.asOfMs === weeks.at(-1).asOfMs;
    return [
      {
        label: isCurrent ? t('prediction.trend.now') : formatWeek(point),
        value: formatFinishTime(point.estimatedS),
      },
      {
        label: t('prediction.trend.since', {date: formatWeek(first)}),
        value: formatTimeDifference(differenceS),
        color: getDifferenceColor(differenceS),
      },
    ];
  }

  const renderPlot = share => (
    <View style={styles.chart}>
      <View testID="trend-plot" style={{height: HEIGHT}} onLayout={handleLayout}>
        {width > 0 && <TrendPlot layout={layout} width={width} cursor={findPoint(share)} />}
      </View>
      <Row justify="space-between">
        <ChartLabel>{formatWeek(first)}</ChartLabel>
        <ChartLabel>{t('prediction.trend.now')}</ChartLabel>
      </Row>
    </View>
  );

  return (
    <ChartScrubber
      testID="trend-readout"
      plotLeft={AXIS_MARGINS.marginLeft}
      plotWidth={width}
      description={t('prediction.trend.description')}
      getReadout={getReadout}
      renderPlot={renderPlot}
    />
  );
}

const styles = StyleSheet.create({
  chart: {marginLeft: AXIS_MARGINS.marginLeft, pointerEvents: 'none'},
});
