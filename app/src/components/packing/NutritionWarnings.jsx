import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Notice} from '../index.js';

/** With `settings`, a rate above its setting is explained by the heat rule. */
export function NutritionWarnings({warnings, settings}) {
  const {t} = useTranslation();
  const {formatVolume} = useUnitFormatters();
  return warnings.map(({name, direction, rate, limit}) => {
    const formatRate = name === 'waterMlPerH' ? formatVolume : formatNumber;
    const message = t(`nutrition.warnings.${name}.${direction}`, {
      context: rate > settings?.[name] ? 'heat' : undefined,
      rate: formatRate(rate),
      limit: formatRate(limit),
    });
    return <Notice key={name} tone="warning" message={message} />;
  });
}
