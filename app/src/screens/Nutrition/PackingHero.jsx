import {HEAT_RULE, countServings, isHotTemperature, needsSolidFood} from '@ridgepace/shared';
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
import {LeadCount} from '../../components/packing/LeadCount.jsx';
import {ForecastStatus} from '../../components/weather/ForecastStatus.jsx';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {formatGrams, summarizeFood, summarizeSupplies} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function PackingHero({race, packing, weather, hasLocation}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {supplies, durationS} = packing;
  const reserve = summarizeSupplies(packing.reserve, formatters);
  const count = countServings(supplies);
  const hasProducts = supplies.products.length > 0;
  const [heatKey, heatC] = isHotTemperature(race.expectedHighC)
    ? ['nutrition.packing.expectedHeat', race.expectedHighC]
    : ['nutrition.packing.heat', HEAT_RULE.minTemperatureC];
  const gelKey = needsSolidFood(durationS)
    ? 'nutrition.packing.gelsOrFood'
    : 'nutrition.packing.gels';
  return (
    <HeroCard testID="packing-list" artwork={<ContourBackdrop />}>
      <Column gap="none">
        <LeadCount
          testID="packing-gels"
          caption={t('nutrition.packing.title', {time: formatDurationWithUnits(durationS)})}
          count={count}
          unit={t(hasProducts ? 'nutrition.packing.servings' : gelKey, {count})}
        />
        {hasProducts && <Text>{summarizeFood(supplies)}</Text>}
      </Column>
      <MetricRow justify="flex-start" gap="xl">
        <Metric
          label={t('nutrition.packing.water')}
          value={formatters.formatVolume(supplies.waterMl)}
          hint={t(
            supplies.drinkMl > 0
              ? 'nutrition.packing.waterHintWithDrinks'
              : 'nutrition.packing.waterHint',
          )}
          style={{flexGrow: 1}}
        />
        <Metric
          label={t('nutrition.salt')}
          value={formatGrams(supplies.saltG)}
          hint={t(hasProducts ? 'nutrition.packing.saltBesideFood' : 'nutrition.packing.sodium', {
            weight: formatGrams(supplies.sodiumMg / 1000),
          })}
          style={{flexGrow: 1}}
        />
      </MetricRow>
      <Divider />
      <Column gap="sm">
        {reserve ? (
          <IconLabel
            icon={Plus}
            variant="body"
            label={t('nutrition.packing.reserve', {
              time: formatDurationWithUnits(packing.reserveUntilS),
            })}
            hint={reserve}
          />
        ) : null}
        {packing.hasHeat && (
          <IconLabel
            icon={ThermometerSun}
            color="warning"
            label={t(heatKey, {
              temperature: formatters.formatTemperature(heatC),
            })}
          />
        )}
        {hasLocation && (
          <Row gap="sm">
            <Icon icon={CloudSun} color="textMuted" size={16} />
            <ForecastStatus weather={weather} />
          </Row>
        )}
      </Column>
    </HeroCard>
  );
}
