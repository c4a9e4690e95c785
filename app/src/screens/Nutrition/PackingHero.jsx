import {HEAT_RULE, needsSolidFood} from '@ridgepace/shared';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Plus from 'lucide-react-native/icons/plus';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import {useTranslation} from 'react-i18next';
import {ContourBackdrop} from '../../components/charts/ContourLines.jsx';
import {
  Column,
  Divider,
  HeroCard,
  Icon,
  IconLabel,
  Metric,
  MetricRow,
  Row,
  Text,
} from '../../components/index.js';
import {ForecastStatus} from '../../components/weather/ForecastStatus.jsx';
import {formatDurationWithUnits, formatNumber} from '../../i18n/formatters.js';
import {formatGrams, summarizeSupplies} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function PackingHero({packing, weather}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {supplies, durationS} = packing;
  const reserve = summarizeSupplies(packing.reserve, formatters);
  const gelKey = needsSolidFood(durationS)
    ? 'nutrition.packing.gelsOrFood'
    : 'nutrition.packing.gels';
  return (
    <HeroCard testID="packing-list" artwork={<ContourBackdrop />}>
      <Column accessible gap="none">
        <Text variant="caption" color="textMuted">
          {t('nutrition.packing.title', {time: formatDurationWithUnits(durationS)})}
        </Text>
        <Row gap="sm" align="baseline">
          <Text testID="packing-gels" variant="display" color="accent" style={{flexShrink: 0}}>
            {formatNumber(supplies.gelCount)}
          </Text>
          <Text variant="subheading">{t(gelKey, {count: supplies.gelCount})}</Text>
        </Row>
      </Column>
      <MetricRow justify="flex-start" gap="xl">
        <Metric
          label={t('nutrition.packing.water')}
          value={formatters.formatVolume(supplies.waterMl)}
          hint={t('nutrition.packing.waterHint')}
          style={{flexGrow: 1}}
        />
        <Metric
          label={t('nutrition.salt')}
          value={formatGrams(supplies.saltG)}
          hint={t('nutrition.packing.sodium', {weight: formatGrams(supplies.sodiumMg / 1000)})}
          style={{flexGrow: 1}}
        />
      </MetricRow>
      <Divider />
      <Column gap="sm">
        {reserve ? (
          <IconLabel
            icon={Plus}
            variant="bodyStrong"
            label={reserve}
            hint={t('nutrition.packing.reserve', {
              time: formatDurationWithUnits(packing.reserveUntilS),
            })}
          />
        ) : null}
        {packing.hasHeat && (
          <IconLabel
            icon={ThermometerSun}
            color="warning"
            label={t('nutrition.packing.heat', {
              temperature: formatters.formatTemperature(HEAT_RULE.minTemperatureC),
            })}
          />
        )}
        <Row gap="sm">
          <Icon icon={CloudSun} color="textMuted" size={16} />
          <ForecastStatus weather={weather} />
        </Row>
      </Column>
    </HeroCard>
  );
}
