import {useTranslation} from 'react-i18next';
import {Card, Column, LoadingState, Row, Text} from '../../components/index.js';
import {ForecastAge} from '../../components/weather/ForecastAge.jsx';
import {WeatherSummary} from '../../components/weather/WeatherSummary.jsx';
import {formatScheduleTime} from '../../i18n/formatters.js';
import {getStationName} from '../../i18n/racePlan/planLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

function WeatherRow({race, row: {kind, checkpoint, elevationM, timeMs, forecast}}) {
  const {t} = useTranslation();
  const {formatElevation} = useUnitFormatters();
  const name =
    kind === 'station'
      ? getStationName(checkpoint)
      : t(`live.weather.${kind}`, {elevation: formatElevation(elevationM)});
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="captionStrong" color="textMuted" numberOfLines={1}>
          {name}
        </Text>
        {kind !== 'here' && (
          <Text variant="caption" color="textMuted" style={{flexShrink: 0}}>
            {formatScheduleTime(race, timeMs)}
          </Text>
        )}
      </Row>
      <WeatherSummary forecast={forecast} />
    </Column>
  );
}

export function LiveWeatherCard({race, weather: {status, rows, fetchedAtMs}}) {
  const {t} = useTranslation();
  return (
    <Card testID="live-weather">
      <Text role="heading" aria-level={2} variant="label" color="textMuted">
        {t('live.weather.title')}
      </Text>
      {status === 'loading' && <LoadingState height={21} />}
      {status === 'unavailable' && <WeatherSummary forecast={null} />}
      {status === 'ready' &&
        rows.map((row, index) => <WeatherRow key={index} race={race} row={row} />)}
      <ForecastAge fetchedAtMs={fetchedAtMs} />
    </Card>
  );
}
