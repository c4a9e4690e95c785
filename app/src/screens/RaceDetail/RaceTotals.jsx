import {useTranslation} from 'react-i18next';
import {Metric, MetricRow} from '../../components/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function RaceTotals({race}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatElevationValue} = useUnitFormatters();
  const [gain, loss] = [race.elevGainM, race.elevLossM].map(value => formatElevationValue(value));
  const elevations = gain === loss ? {gainAndLoss: gain} : {gain, loss};
  const totals = [
    {name: 'distance', unit: unitLabels.distance, value: formatDistanceValue(race.distanceM)},
    ...Object.entries(elevations).map(([name, value]) => ({
      name,
      unit: unitLabels.elevation,
      value,
    })),
  ];
  return (
    <MetricRow>
      {totals.map(({name, ...metric}) => (
        <Metric
          key={name}
          testID={`race-${name}`}
          label={t(`races.metrics.${name}`)}
          style={{flexGrow: 1}}
          {...metric}
        />
      ))}
    </MetricRow>
  );
}
