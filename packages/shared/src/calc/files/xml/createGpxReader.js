import {startSegment} from '../../track/pointList.js';
import {FILE_LIMITS, assertPointCount} from '../fileLimits.js';
import {
  addLine,
  addWaypoint,
  createDocument,
  isValidPosition,
  parseLabel,
} from '../trackDocument.js';
import {assertPositionIsAbsent, parseXmlNumber, parseXmlTime} from './xmlValues.js';

const {maxPointCount} = FILE_LIMITS;
const LINE_FIELDS = new Map([
  ['name', 'name'],
  ['type', 'sport'],
]);
const FIELDS_BY_SECTION = new Map([
  ['trk', LINE_FIELDS],
  ['rte', LINE_FIELDS],
  ['metadata', new Map([['name', 'name']])],
  [
    'wpt',
    new Map(Object.entries({name: 'name', desc: 'description', sym: 'symbol', type: 'type'})),
  ],
]);

// Runkeeper names the sport only in the track's name, as in "Cycling 8/21/20 2:53 pm".
const DATED_NAME_PATTERN = /^(\D+) \d\d?\/\d\d?\/\d\d \d/;

export function createGpxReader({isCourse, path, getLine}) {
  const document = createDocument();
  // What the open child of <gpx> fills: a line, a waypoint, the document or null.
  let section = null;
  let pointName = null;
  let pointCount = 0;
  let pointDepth = Infinity;
  let pointIndex = 0;
  let fileSport = null;

  const readElevation = text => (section.elevationsM[pointIndex] = parseXmlNumber(text));
  const readTime = text => (section.timesMs[pointIndex] = parseXmlTime(text));
  const readHeartRate = text => (section.heartRatesBpm[pointIndex] = parseXmlNumber(text));
  const createLabelReader = field => field && (text => (section[field] ??= parseLabel(text)));

  function readPosition({lat: latText = '', lon: lonText = ''}) {
    if (++pointCount > maxPointCount) assertPointCount(pointCount);
    const lat = parseXmlNumber(latText);
    const lon = parseXmlNumber(lonText);
    if (isValidPosition(lat, lon)) return {lat, lon};
    assertPositionIsAbsent(`${latText} ${lonText}`, getLine);
    return null;
  }

  function openSection(name, getAttributes) {
    pointName = null;
    section = document;
    if (name === 'trk' || name === 'rte') {
      pointName = `${name}pt`;
      section = addLine(document, {isRoute: name === 'rte'});
    } else if (name === 'wpt') {
      const position = readPosition(getAttributes());
      section = position && addWaypoint(document, position);
    }
    // GPX 1.0 has <name> directly under the root.
    return name === 'name' ? createLabelReader('name') : undefined;
  }

  function openElement(name, depth, getAttributes) {
    if (depth > pointDepth) {
      if (name === 'ele') return depth === pointDepth + 1 ? readElevation : undefined;
      if (isCourse) return undefined;
      if (name === 'time') return depth === pointDepth + 1 ? readTime : undefined;
      return name === 'hr' || name === 'heartrate' ? readHeartRate : undefined;
    }
    pointDepth = Infinity;
    if (depth === 2) return openSection(name, getAttributes);
    if (name === pointName) {
      const position = readPosition(getAttributes());
      pointDepth = depth;
      pointIndex = section.lats.length;
      section.lats[pointIndex] = position === null ? NaN : position.lat;
      section.lons[pointIndex] = position === null ? NaN : position.lon;
      section.elevationsM[pointIndex] = NaN;
      if (!isCourse) section.timesMs[pointIndex] = section.heartRatesBpm[pointIndex] = NaN;
    } else if (depth === 1) {
      document.creator = parseLabel(getAttributes().creator);
    } else if (depth === 3 && section !== null) {
      if (name === 'trkseg' && pointName !== null) startSegment(section);
      return createLabelReader(FIELDS_BY_SECTION.get(path[2])?.get(name));
    } else if (depth === 4 && name === 'activity') {
      // The extensions of OsmAnd and Locus Map.
      if (path[2] === 'metadata') return text => (fileSport = parseLabel(text));
      if (path[2] === 'trk') return createLabelReader('sport');
    }
    return undefined;
  }

  function finishDocument() {
    const isRunkeeper = /runkeeper/i.test(document.creator);
    for (const line of document.lines) {
      line.sport ??= (isRunkeeper && DATED_NAME_PATTERN.exec(line.name)?.[1]) || fileSport;
    }
    return document;
  }

  return {openElement, finishDocument};
}
