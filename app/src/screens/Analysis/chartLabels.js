import {findNearestPoint} from '@ridgepace/shared';
import {describeClimb, describeStation} from '../../i18n/analysis/describeLocations.js';
import {i18n} from '../../i18n/index.js';

/** The `markers` and `summits` of `buildTimeChartLayout`. The stations at which the most time went come first. */
export function listChartLabels({stations, stationTable, climbs}, {formatElevation}) {
  function getCostS({id}) {
    const {leg, stop} = stationTable.rows.find(row => row.id === id);
    return Math.max(Math.abs(leg?.differenceS ?? 0), stop?.differenceS ?? 0);
  }
  return {
    markers: stations
      .slice(0, -1)
      .sort((left, right) => getCostS(right) - getCostS(left))
      .map(({distanceM, name}) => ({distanceM, label: name})),
    summits: [...climbs]
      .sort((left, right) => right.gainM - left.gainM)
      .map(({fromM, toM, gainM}) => ({
        distanceM: (fromM + toM) / 2,
        label: i18n.t('analysis.chart.climbGain', {gain: formatElevation(gainM)}),
      })),
  };
}

/** Where `distanceM` is, by station or climb. */
export function describeCursor(distanceM, {stations, climbs}, formatters) {
  const station = findNearestPoint(stations, distanceM);
  if (station)
    return i18n.t('analysis.chart.atStation', {name: describeStation(station, formatters)});
  const climb = climbs.find(({fromM, toM}) => distanceM >= fromM && distanceM <= toM);
  if (climb) return i18n.t('analysis.chart.onClimb', {climb: describeClimb(climb, formatters)});
  const next = stations.find(other => other.distanceM > distanceM);
  return i18n.t('analysis.chart.beforeStation', {name: describeStation(next, formatters)});
}
