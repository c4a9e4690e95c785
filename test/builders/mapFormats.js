// Points are those of gpx.js.
import {formatElement} from './gpx.js';

const listCoordinates = ({lat, lon, elevationM = 0}) => [lon, lat, elevationM];

/** With `hasTrack`, the line is present a second time as a gx:Track. */
export function buildKml({name, points, waypoints = [], hasTrack}) {
  const formatPlacemark = (label, geometry) =>
    `<Placemark>${geometry}${formatElement('name', label)}</Placemark>\n`;
  const formatGeometry = (tagName, items) =>
    `<${tagName}><coordinates>\n${items.map(listCoordinates).join('\n')}\n</coordinates></${tagName}>`;
  const trackPoints = points.map(
    point => `<gx:coord>${listCoordinates(point).join(' ')}</gx:coord>`,
  );
  const placemarks = [
    formatPlacemark(name, formatGeometry('LineString', points)),
    hasTrack && formatPlacemark(name, `<gx:Track>${trackPoints.join('')}</gx:Track>`),
    formatPlacemark(
      'Car park',
      `<Polygon>${formatGeometry('LinearRing', points.slice(0, 3))}</Polygon>`,
    ),
    ...waypoints.map(waypoint =>
      formatPlacemark(waypoint.name, formatGeometry('Point', [waypoint])),
    ),
  ];
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.filter(Boolean).join('')}</Document></kml>`;
}

export function buildGeoJson({name, points, waypoints = []}) {
  const buildFeature = (label, type, coordinates) => ({
    type: 'Feature',
    properties: {name: label},
    geometry: {type, coordinates},
  });
  return JSON.stringify({
    type: 'FeatureCollection',
    features: [
      buildFeature(name, 'LineString', points.map(listCoordinates)),
      ...waypoints.map(waypoint => buildFeature(waypoint.name, 'Point', listCoordinates(waypoint))),
    ],
  });
}
