import {useTranslation} from 'react-i18next';
import {Text} from '../index.js';
import {ForecastAge} from './ForecastAge.jsx';

export function ForecastStatus({weather: {status, fetchedAtMs}}) {
  const {t} = useTranslation();
  if (status === 'ready') return <ForecastAge fetchedAtMs={fetchedAtMs} />;
  return (
    <Text variant="caption" color="textMuted">
      {t(status === 'loading' ? 'racePlan.forecastLoading' : 'weather.unavailable')}
    </Text>
  );
}
