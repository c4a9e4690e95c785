import {CAFFEINE_LIMIT} from '@ridgepace/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import Info from 'lucide-react-native/icons/info';
import Pill from 'lucide-react-native/icons/pill';
import {useTranslation} from 'react-i18next';
import {ContourBackdrop} from '../../components/charts/ContourLines.jsx';
import {
  Column,
  Divider,
  HeroCard,
  IconLabel,
  Metric,
  MetricRow,
  ProgressBar,
  Text,
} from '../../components/index.js';
import {LeadCount} from '../../components/packing/LeadCount.jsx';
import {formatDurationWithUnits, formatNumber} from '../../i18n/formatters.js';
import {formatGrams} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

/** The hourly rates that result from the runner's food, against the `settings`. */
export function RatesHero({settings, packing: {supplies, durationS}, assessment}) {
  const {t} = useTranslation();
  const {formatVolume} = useUnitFormatters();
  const {rates, productRates, peakCaffeineMg} = assessment;
  const formatMilligrams = amount => t('food.rates.milligrams', {amount: formatNumber(amount)});
  const renderRate = (name, label, formatRate) => (
    <Metric
      label={label}
      value={formatRate(rates[name])}
      hint={
        formatRate(rates[name]) !== formatRate(settings[name]) &&
        t('food.rates.setting', {rate: formatRate(settings[name])})
      }
      style={{flexGrow: 1}}
    />
  );
  const notes = [
    supplies.gelCount > 0 && {icon: Info, label: t('food.rates.plainGels')},
    productRates.sodiumMgPerH > 0 && {
      icon: Pill,
      label: t(supplies.saltG > 0 ? 'food.rates.saltShare' : 'food.rates.noSalt', {
        rate: formatMilligrams(productRates.sodiumMgPerH),
      }),
    },
    peakCaffeineMg > 0 && {
      icon: Coffee,
      color: peakCaffeineMg > CAFFEINE_LIMIT.amountMg ? 'warning' : undefined,
      label: t(
        durationS > CAFFEINE_LIMIT.windowS ? 'food.rates.caffeinePeak' : 'food.rates.caffeine',
        {amount: formatMilligrams(peakCaffeineMg)},
      ),
    },
  ].filter(Boolean);
  return (
    <HeroCard testID="hourly-rates" artwork={<ContourBackdrop />}>
      <Column gap="sm">
        <LeadCount
          testID="carbs-rate"
          caption={t('food.rates.title', {time: formatDurationWithUnits(durationS)})}
          count={rates.carbsGPerH}
          unit={t('food.rates.carbs')}
        />
        <ProgressBar
          label={t('food.rates.progress')}
          fraction={rates.carbsGPerH / settings.carbsGPerH}
        />
        <Text variant="caption" color="textMuted">
          {t('food.rates.setting', {rate: formatGrams(settings.carbsGPerH, 0)})}
        </Text>
      </Column>
      <MetricRow justify="flex-start" gap="md">
        {renderRate('waterMlPerH', t('food.rates.fluid'), formatVolume)}
        {renderRate('sodiumMgPerH', t('food.rates.sodium'), formatMilligrams)}
      </MetricRow>
      {notes.length > 0 && (
        <>
          <Divider />
          <Column gap="sm">
            {notes.map(note => (
              <IconLabel key={note.label} {...note} />
            ))}
          </Column>
        </>
      )}
    </HeroCard>
  );
}
