import {useTranslation} from 'react-i18next';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@ridgepace/shared';
import {useNowMs} from '../../data/useClock.js';
import {Text} from '../Text.jsx';

const AGE_UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
];

/** "Forecast updated 3 h ago". Renders nothing without `fetchedAtMs`. */
export function ForecastAge({fetchedAtMs}) {
  const {t} = useTranslation();
  const ageMs = useNowMs() - fetchedAtMs;
  if (fetchedAtMs == null) return null;
  const [unitName, unitMs] = AGE_UNITS.find(([, sizeMs]) => ageMs >= sizeMs) ?? [];
  return (
    <Text variant="caption" color={ageMs >= DAY_MS ? 'warning' : 'textMuted'}>
      {unitName
        ? t(`weather.age.${unitName}`, {count: Math.floor(ageMs / unitMs)})
        : t('weather.age.now')}
    </Text>
  );
}
