import {PIN_SIZE} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Path} from 'react-native-svg';
import {ChartLabel} from '../../components/charts/ChartLabel.jsx';
import {ProfilePin} from '../../components/charts/ProfilePin.jsx';
import {useMeasuredWidth} from '../../components/charts/useMeasuredWidth.js';
import {Card, Column, Metric, Row, Text} from '../../components/index.js';
import {RATINGS, RATING_SCALES} from '../../components/mental/ratingScales.js';
import {formatDate, formatNumber} from '../../i18n/formatters.js';
import {useTheme} from '../../theme/index.js';

const RATING_SPACING = 28;
const PLOT_LEFT = 24;
const PADDING = 10;

function ScaleLine({scale, path}) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={useTheme().colors[scale.color]}
      strokeWidth={2.5}
      strokeDasharray={scale.dashPattern}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function TrendPlot({trend: {days, raceMarkers}, width, top}) {
  const {colors} = useTheme();
  const getX = fraction => PLOT_LEFT + fraction * (width - PLOT_LEFT - PADDING);
  const getY = rating => top + (RATINGS.length - rating) * RATING_SPACING;
  return (
    <>
      <Svg width={width} height={getY(1) + PADDING}>
        {RATINGS.map(getY).map(y => (
          <Line key={y} x1={PLOT_LEFT - 6} x2={width} y1={y} y2={y} stroke={colors.border} />
        ))}
        {raceMarkers.map(({race, fraction}) => (
          <Path key={race.id} d={`M${getX(fraction)} 0V${getY(1)}`} stroke={colors.controlBorder} />
        ))}
        {RATING_SCALES.map(scale => {
          const points = days.map(day => [getX(day.fraction), getY(day[scale.name])]);
          return (
            <G key={scale.name}>
              <ScaleLine scale={scale} path={`M${points.join('L')}`} />
              {points.map(([x, y]) => (
                <Circle key={x} cx={x} cy={y} r={3} fill={colors[scale.color]} />
              ))}
            </G>
          );
        })}
      </Svg>
      {RATINGS.map(rating => (
        <ChartLabel key={rating} style={{position: 'absolute', left: 0, top: getY(rating) - 8}}>
          {rating}
        </ChartLabel>
      ))}
      {raceMarkers.map(({race, fraction}, index) => (
        <ProfilePin
          key={race.id}
          label={index + 1}
          style={{position: 'absolute', top: 0, left: getX(fraction) - PIN_SIZE / 2}}
        />
      ))}
    </>
  );
}

/** Mood and confidence over time, with a numbered pin for each race. */
export function MentalTrendCard({trend, style}) {
  const {t} = useTranslation();
  const [width, handleLayout] = useMeasuredWidth();
  const [from, to] = [trend.fromDate, trend.toDate].map(date => formatDate(date, 'dayMonth'));
  const top = PADDING + (trend.raceMarkers.length > 0 ? PIN_SIZE : 0);
  return (
    <Card testID="mental-trend" style={style}>
      <Row align="stretch">
        {RATING_SCALES.map(scale => (
          <Column key={scale.name} flex={1} gap="xs" justify="flex-end">
            <Metric
              label={t(`mental.trend.${scale.name}`)}
              value={formatNumber(trend.means[scale.name], 1)}
              variant="title"
              color={scale.color}
            />
            <Svg aria-hidden width={48} height={4}>
              <ScaleLine scale={scale} path="M2 2H46" />
            </Svg>
          </Column>
        ))}
      </Row>
      <View accessible role="img" aria-label={t('mental.trend.description', {from, to})}>
        <View
          testID="mental-plot"
          style={{height: top + (RATINGS.length - 1) * RATING_SPACING + PADDING}}
          onLayout={handleLayout}
        >
          {width > 0 && <TrendPlot trend={trend} width={width} top={top} />}
        </View>
        <Row justify="space-between" style={{marginLeft: PLOT_LEFT - 6}}>
          <ChartLabel>{from}</ChartLabel>
          <ChartLabel>{to}</ChartLabel>
        </Row>
      </View>
      {trend.raceMarkers.map(({race: {id, name, date}}, index) => (
        <Row key={id} gap="sm">
          <ProfilePin label={index + 1} />
          <Text variant="caption">
            {t('results.raceAndDate', {name, date: formatDate(date, 'dayMonth')})}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
