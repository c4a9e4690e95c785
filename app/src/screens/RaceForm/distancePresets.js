import {convertToMetric} from '@ridgepace/shared';

export const DISTANCE_PRESETS = [
  {code: '10k', distanceM: 10_000},
  {code: 'halfMarathon', distanceM: 21_097.5},
  {code: 'marathon', distanceM: 42_195},
  {code: '50k', distanceM: 50_000},
  {code: '50mi', distanceM: convertToMetric(50, 'distance', 'mi')},
  {code: '100k', distanceM: 100_000},
  {code: '100mi', distanceM: convertToMetric(100, 'distance', 'mi')},
];
