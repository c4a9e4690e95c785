// Names for use inside a sentence. `analysis` is a result of `analyzeRace`.
import {FINISH_ID, START_ID, findNearestPoint} from '@ridgepace/shared';
import {i18n} from '../index.js';

const START = {id: START_ID, name: null, distanceM: 0};
// The end of a stretch is named after a station only if it is at that station.
const STRETCH_END_RADIUS_M = 100;

const isLine = ({id}) => id === START_ID || id === FINISH_ID;

/** The name of a row of the station table. */
export function getRowName(row, formatters) {
  if (isLine(row)) return i18n.t(row.id === START_ID ? 'racePlan.start' : 'racePlan.finish');
  return row.name ?? formatters.formatDistance(row.distanceM);
}

export const describeStation = (station, formatters) =>
  isLine(station) ? i18n.t(`analysis.locations.${station.id}`) : getRowName(station, formatters);

/** `text` with the station in or around the stretch, if the race has one. */
function addNearbyStation(text, {fromM, toM}, {stations}) {
  const named = stations.filter(({name}) => name);
  const station = named.find(({distanceM}) => distanceM >= fromM) ?? named.at(-1);
  if (!station) return text;
  const sideKey = station.distanceM < fromM ? 'after' : 'before';
  const isInside = station.distanceM >= fromM && station.distanceM <= toM;
  return i18n.t(`analysis.locations.${isInside ? 'around' : sideKey}`, {text, name: station.name});
}

/** "Champex-Lac", or "121.5 km (before Champex-Lac)". */
export function describeLocation(distanceM, analysis, formatters) {
  const station = distanceM === 0 ? START : findNearestPoint(analysis.stations, distanceM);
  if (station) return describeStation(station, formatters);
  const stretch = {fromM: distanceM, toM: distanceM};
  return addNearbyStation(formatters.formatDistance(distanceM), stretch, analysis);
}

/** "La Fouly to Champex-Lac", or "116.5 to 121.5 km (before Champex-Lac)". */
export function describeStretch(stretch, analysis, formatters) {
  const ends = [stretch.fromM, stretch.toM].map(distanceM =>
    findNearestPoint([START, ...analysis.stations], distanceM, STRETCH_END_RADIUS_M),
  );
  if (ends.every(Boolean) && ends[0] !== ends[1]) {
    const [from, to] = ends.map(station => describeStation(station, formatters));
    return i18n.t('analysis.stretch', {from, to});
  }
  const text = i18n.t('analysis.stretch', {
    from: formatters.formatDistanceValue(stretch.fromM),
    to: formatters.formatDistance(stretch.toM),
  });
  return addNearbyStation(text, stretch, analysis);
}

/** ", with any stop at Courmayeur" for a `leg` whose time includes that stop, and otherwise an empty string. */
export function describeIncludedStop(leg, {hasUntimedStops, stations}, formatters) {
  const station = stations.find(({distanceM}) => distanceM === leg.fromM);
  return hasUntimedStops && station?.stopS === null
    ? i18n.t('analysis.includedStop', {name: describeStation(station, formatters)})
    : '';
}

/** "the 740 m climb to Grand Col Ferret". */
export function describeClimb({topName, footName, gainM, fromM}, formatters) {
  const unnamedKey = footName ? 'after' : 'from';
  return i18n.t(`analysis.locations.climb.${topName ? 'to' : unnamedKey}`, {
    name:
      topName ??
      footName ??
      describeStation(findNearestPoint([START], fromM) ?? {distanceM: fromM}, formatters),
    gain: formatters.formatElevation(gainM),
  });
}
