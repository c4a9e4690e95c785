import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import {useTranslation} from 'react-i18next';
import {classifyWeather} from '@ridgepace/shared';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Icon} from '../Icon.jsx';
import {Row} from '../Layout.jsx';
import {Text} from '../Text.jsx';

const CONDITION_ICONS = {
  dry: DropletOff,
  lightRain: CloudDrizzle,
  rain: CloudRain,
  heavyRain: CloudRain,
  snow: CloudSnow,
};

function WeatherValue({icon, iconColor = 'textMuted', ...textProps}) {
  return (
    <Row gap="xs">
      <Icon icon={icon} color={iconColor} size={16} />
      <Text {...textProps} />
    </Row>
  );
}

/** Temperature, wind and precipitation on one wrapping line; "Weather unavailable" without `forecast`. */
export function WeatherSummary({forecast}) {
  const {t} = useTranslation();
  const {formatSpeed, formatTemperature} = useUnitFormatters();
  if (!forecast) {
    return (
      <WeatherValue icon={CloudOff} color="textMuted">
        {t('weather.unavailable')}
      </WeatherValue>
    );
  }

  const condition = classifyWeather(forecast);
  const temperature = formatTemperature(forecast.temperatureC);
  const speed = forecast.windSpeedMPerS == null ? null : formatSpeed(forecast.windSpeedMPerS);
  const conditionText = condition && t(`weather.conditions.${condition}`);
  const labelParts = [temperature, speed && t('weather.wind', {speed}), conditionText];
  return (
    <Row
      accessible
      isWrapping
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={{rowGap: 0}}
    >
      <WeatherValue icon={Thermometer} variant="bodyStrong">
        {temperature}
      </WeatherValue>
      {speed && <WeatherValue icon={Wind}>{speed}</WeatherValue>}
      {condition && (
        <WeatherValue
          icon={CONDITION_ICONS[condition]}
          iconColor={condition === 'dry' ? 'textMuted' : 'info'}
        >
          {conditionText}
        </WeatherValue>
      )}
    </Row>
  );
}
