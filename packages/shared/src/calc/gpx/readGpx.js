import {Parser} from 'saxen';
import {CodedError} from '../../CodedError.js';
import {scaleSteps} from '../core/index.js';
import {decodeXmlChunks} from './decodeXmlChunks.js';
import {assertNoBinarySignature, createRootElementError} from './formatErrors.js';
import {GPX_LIMITS, assertGpxSize} from './gpxLimits.js';
import {decodeXmlText, normalizeLabel, parseGpxNumber, parseGpxTime} from './gpxValues.js';
import {createPointList, removeNullIslandPointsInSteps} from './pointList.js';

const {maxDepth, maxPointCount} = GPX_LIMITS;
/** The share of a whole parse that reading the XML takes, for progress reports. */
export const XML_TIME_SHARE = 0.85;
const MAX_LABEL_LENGTH = 200;
const WAYPOINT_FIELDS = new Map([
  ['name', 'name'],
  ['desc', 'description'],
  ['sym', 'symbol'],
  ['type', 'type'],
]);
const TRUNCATION_MESSAGE_PATTERN = /^(unclosed|unexpected end)/;

function createSyntaxError(message, getLine) {
  if (TRUNCATION_MESSAGE_PATTERN.test(message)) {
    return new CodedError('gpxTruncated', `The text ends before </gpx>: ${message}.`);
  }
  const line = getLine();
  return new CodedError('gpxMalformed', `Invalid XML on line ${line}: ${message}.`, {line});
}

/** Devices write points without a position until they have a fix; any other invalid value is an error. */
function assertPositionIsAbsent({lat = '', lon = ''}, getLine) {
  if (/^(nan|null|\s)*$/i.test(lat + lon)) return;
  const line = getLine();
  throw new CodedError(
    'gpxInvalidCoordinates',
    `Invalid lat "${lat.slice(0, 40)}" or lon "${lon.slice(0, 40)}" on line ${line}.`,
    {line},
  );
}

/** XML allows white space around an attribute's "=", but saxen drops such attributes. */
function removeAttributeSpacing(text) {
  const hasSpacing = ['lat =', 'lon =', 'lat= ', 'lon= '].some(part => text.includes(part));
  return hasSpacing ? text.replace(/\b(lat|lon) *= *(?=["'])/g, '$1=') : text;
}

// The handlers run several times per point without a JIT, so their state is in local variables.
function* parseGpxInSteps(bytes, shouldReadTimes) {
  const track = createPointList();
  const route = createPointList();
  const metadata = {name: null};
  const waypoints = [];
  const localNames = new Map();
  let headText = null;
  let chunkFirstLine = 1;
  let hasRoot = false;
  let isStopped = false;
  let depth = 0;
  let pointCount = 0;
  // The open child of <gpx>: `track`, `route`, `metadata`, a waypoint or null.
  let section = null;
  let pointDepth = -1;
  let pointIndex = 0;
  let fieldName = null;
  let fieldText = '';

  function readPosition(attributes, getContext) {
    if (++pointCount > maxPointCount) {
      throw new CodedError('gpxTooManyPoints', `pointCount exceeds ${maxPointCount}.`, {
        maxPointCount,
      });
    }
    const lat = parseGpxNumber(attributes.lat);
    const lon = parseGpxNumber(attributes.lon);
    if (lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180) return {lat, lon};
    assertPositionIsAbsent(attributes, () => chunkFirstLine + getContext().line);
    return null;
  }

  function startSegment() {
    const {lats, segmentStarts} = section;
    if (segmentStarts.at(-1) !== lats.length) segmentStarts.push(lats.length);
  }

  function openRoot(name) {
    if (name === 'gpx') {
      hasRoot = true;
    } else if (hasRoot) {
      isStopped = true;
      parser.stop();
    } else throw createRootElementError(name);
  }

  function openSection(name, getAttributes, getContext) {
    section = null;
    if (name === 'trk' || name === 'rte') {
      section = name === 'trk' ? track : route;
      startSegment();
    } else if (name === 'wpt') {
      const position = readPosition(getAttributes(), getContext);
      section = position && {name: null, description: null, symbol: null, type: null, ...position};
      if (section) waypoints.push(section);
    } else if (name === 'metadata' || name === 'name') {
      // GPX 1.0 has <name> directly under the root.
      section = metadata;
      if (name === 'name') fieldName = name;
    }
  }

  function handleOpenTag(qualifiedName, getAttributes, decodeEntities, isEmpty, getContext) {
    if (++depth > maxDepth) {
      throw new CodedError('gpxTooDeep', `Element depth exceeds ${maxDepth}.`, {maxDepth});
    }
    let name = localNames.get(qualifiedName);
    if (name === undefined) {
      name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
      localNames.set(qualifiedName, name);
    }
    if (pointDepth > 0) {
      if (depth === pointDepth + 1 && (name === 'ele' || (shouldReadTimes && name === 'time'))) {
        fieldName = name;
      }
    } else if (depth === 1) openRoot(name);
    else if (depth === 2) openSection(name, getAttributes, getContext);
    else if (section === track ? name === 'trkpt' : section === route && name === 'rtept') {
      const position = readPosition(getAttributes(), getContext);
      if (position === null) return;
      pointDepth = depth;
      pointIndex = section.lats.length;
      section.lats[pointIndex] = position.lat;
      section.lons[pointIndex] = position.lon;
      section.elevationsM[pointIndex] = NaN;
      if (shouldReadTimes) section.timesMs[pointIndex] = NaN;
    } else if (depth === 3 && section !== null) {
      if (name === 'trkseg' && section === track) startSegment();
      else fieldName = WAYPOINT_FIELDS.get(name) ?? null;
    }
  }

  function handleCloseTag() {
    if (fieldName !== null) {
      if (fieldName === 'ele') section.elevationsM[pointIndex] = parseGpxNumber(fieldText);
      else if (fieldName === 'time') section.timesMs[pointIndex] = parseGpxTime(fieldText);
      else section[fieldName] ??= normalizeLabel(fieldText, MAX_LABEL_LENGTH);
      fieldName = null;
      fieldText = '';
    }
    if (depth-- === pointDepth) pointDepth = -1;
  }

  const parser = new Parser()
    .on('openTag', handleOpenTag)
    .on('closeTag', handleCloseTag)
    .on('text', content => {
      if (fieldName !== null) fieldText += content.includes('&') ? decodeXmlText(content) : content;
    })
    .on('cdata', content => {
      if (fieldName !== null) fieldText += content;
    })
    .on('error', ({message}, getContext) => {
      // A file cut inside its opening tag never opens the root.
      if (!hasRoot && !/<(\w+:)?gpx\s[^>]*$/.test(headText)) {
        throw createRootElementError(null);
      }
      // Download scripts sometimes append markup after </gpx>.
      if (!hasRoot || depth > 0) {
        throw createSyntaxError(message, () => chunkFirstLine + getContext().line);
      }
    });
  for (const {text, firstLine, fraction} of decodeXmlChunks(bytes)) {
    if (headText === null && !/\S/.test(text)) {
      throw new CodedError('gpxEmpty', 'The file has no content.');
    }
    headText ??= text.slice(0, 4096);
    chunkFirstLine = firstLine;
    parser.write(removeAttributeSpacing(text));
    if (isStopped) break;
    yield fraction;
  }
  if (!isStopped) parser.end();
  return {track, route, metadata, waypoints};
}

/**
 * Reads the tracks of a GPX file, or its routes when it has no track, joined in file order:
 * `{name, type, isRoute, lats, lons, elevationsM, timesMs, segmentStarts, waypoints}`.
 * A missing elevation or time is NaN. `timesMs` is empty without `shouldReadTimes`.
 */
export function* readGpxInSteps(bytes, {shouldReadTimes = false} = {}) {
  assertGpxSize(bytes.length);
  assertNoBinarySignature(bytes);
  const {track, route, metadata, waypoints} = yield* parseGpxInSteps(bytes, shouldReadTimes);
  const isRoute = track.lats.length < 2;
  const points = yield* scaleSteps(removeNullIslandPointsInSteps(isRoute ? route : track), 1, 1);
  const pointCount = points.lats.length;
  if (pointCount < 2) {
    throw new CodedError('gpxTooFewPoints', 'The file has fewer than 2 track or route points.');
  }
  return {
    ...points,
    name: points.name ?? metadata.name,
    segmentStarts: points.segmentStarts.filter(index => index < pointCount),
    isRoute,
    waypoints,
  };
}
