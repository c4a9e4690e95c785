import {startSegment} from '../../track/pointList.js';
import {assertPointCount} from '../fileLimits.js';
import {
  addLine,
  addWaypoint,
  createDocument,
  discardZeroElevations,
  isValidPosition,
  parseLabel,
} from '../trackDocument.js';
import {assertPositionIsAbsent, parseXmlNumber} from './xmlValues.js';

/** Equal for the two forms of one line, which may be written with different numbers of decimals. */
const buildLineKey = ({lats, lons}) =>
  [0, lats.length >> 1, lats.length - 1]
    .flatMap(index => [lats[index], lons[index]])
    .map(degrees => degrees?.toFixed(3))
    .join();

/** Reads lines and points. KML serves only for courses, so times are not read. */
export function createKmlReader({path, getLine}) {
  const document = createDocument();
  const trackLines = new Set();
  // The open placemark's labels, and the lines and waypoints that take them. Either can come first.
  let labels = {};
  const labelsByItem = new Map();
  let line = null;
  let pointCount = 0;

  function parsePosition(text, separator) {
    assertPointCount(++pointCount);
    const [lon, lat, elevationM = NaN] = text.split(separator, 3).map(part => parseXmlNumber(part));
    if (isValidPosition(lat, lon)) return {lat, lon, elevationM};
    assertPositionIsAbsent(text, getLine);
    return null;
  }

  function appendPosition(position) {
    if (position === null || line === null) return;
    line.lats.push(position.lat);
    line.lons.push(position.lon);
    line.elevationsM.push(position.elevationM);
  }

  function readLineString(text) {
    // Some programs put spaces beside the commas of a tuple.
    const tuples = text
      .replace(/\s+/g, ' ')
      .replace(/ ?, | ,/g, ',')
      .trim();
    for (const tuple of tuples.split(' ')) appendPosition(parsePosition(tuple, ','));
  }

  const readTrackPoint = text => appendPosition(parsePosition(text.trim(), /[\s,]+/));

  function readPoint(text) {
    const position = parsePosition(text, ',');
    if (position === null) return;
    labelsByItem.set(addWaypoint(document, {lat: position.lat, lon: position.lon}), labels);
  }

  /** The geometries of one form in a placemark are the segments of one line. */
  function openGeometry(isTrack) {
    if (line === null || trackLines.has(line) !== isTrack) line = addLine(document);
    if (isTrack) trackLines.add(line);
    labelsByItem.set(line, labels);
    startSegment(line);
  }

  function openElement(name, depth) {
    const parentName = path[depth - 1];
    if (name === 'placemark') {
      labels = {};
      line = null;
    } else if (name === 'linestring' || name === 'track') {
      openGeometry(name === 'track');
    } else if (name === 'coord' && parentName === 'track') {
      return readTrackPoint;
    } else if (name === 'coordinates' && (parentName === 'linestring' || parentName === 'point')) {
      return parentName === 'point' ? readPoint : readLineString;
    } else if (parentName === 'placemark' && (name === 'name' || name === 'description')) {
      return text => (labels[name] = parseLabel(text));
    } else if (parentName === 'document' && name === 'name') {
      return text => (document.name ??= parseLabel(text));
    }
    return undefined;
  }

  function finishDocument() {
    for (const [item, itemLabels] of labelsByItem) Object.assign(item, itemLabels);
    // A line that is present as both LineString and gx:Track counts once.
    const trackKeys = new Set([...trackLines].map(buildLineKey));
    const lines = document.lines.filter(
      item => trackLines.has(item) || !trackKeys.has(buildLineKey(item)),
    );
    return discardZeroElevations({...document, lines});
  }

  return {openElement, finishDocument};
}
