import {useTranslation} from 'react-i18next';
import {Metric, MetricRow} from '../../components/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function RaceTotals({race}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatElevationValue} = useUnitFormatters();
  const totals = [
    {name: 'distance', unit: unitLabels.distance, value: formatDistanceValue(race.distanceM)},
    {name: 'gain', unit: unitLabels.elevation, value: formatElevationValue(race.elevGainM)},
    {name: 'loss', unit: unitLabels.elevation, value: formatElevationValue(race.elevLossM)},
  ];
  return (
    <MetricRow>
      {totals.map(({name, ...metric}) => (
        <Metric key={name} testID={`race-${name}`} label={t(`races.metrics.${name}`)} {...metric} />
      ))}
    </MetricRow>
  );
}
