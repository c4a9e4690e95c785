import {CodedError, wrapError} from '../../CodedError.js';
import {decodeText} from '../core/index.js';
import {startSegment} from '../track/pointList.js';
import {FILE_LIMITS, assertFileSize, createComplexityError} from './fileLimits.js';
import {
  addLine,
  addWaypoint,
  createDocument,
  discardZeroElevations,
  isValidPosition,
  parseLabel,
} from './trackDocument.js';

const TYPE_PATTERN =
  /^(Feature(Collection)?|GeometryCollection|(Multi)?(Point|LineString|Polygon))$/;

const getItems = value => (Array.isArray(value) ? value : []);

function parseJson(bytes) {
  try {
    return JSON.parse(decodeText(bytes));
  } catch (error) {
    throw wrapError('fileDamaged', error);
  }
}

function parsePosition(coordinates) {
  const [lon, lat, elevationM] = getItems(coordinates);
  if (!Number.isFinite(lat) || !Number.isFinite(lon) || !isValidPosition(lat, lon)) {
    throw new CodedError('fileDamaged', 'A GeoJSON position is not [longitude, latitude].');
  }
  return {lat, lon, elevationM: Number.isFinite(elevationM) ? elevationM : NaN};
}

function appendSegment(line, positions) {
  startSegment(line);
  for (const coordinates of getItems(positions)) {
    const {lat, lon, elevationM} = parsePosition(coordinates);
    line.lats.push(lat);
    line.lons.push(lon);
    line.elevationsM.push(elevationM);
  }
}

/** `properties` are those of the enclosing feature. `title` and `marker-symbol` are simplestyle's names. */
function readObject(document, object, properties, depth) {
  if (depth > FILE_LIMITS.maxDepth) throw createComplexityError('maxDepth');
  const {type, coordinates} = object ?? {};
  const name = parseLabel(properties?.name ?? properties?.Name ?? properties?.title);
  if (type === 'Feature') {
    readObject(document, object.geometry, object.properties, depth + 1);
  } else if (type === 'FeatureCollection' || type === 'GeometryCollection') {
    for (const child of getItems(object.features ?? object.geometries)) {
      readObject(document, child, properties, depth + 1);
    }
  } else if (type === 'LineString' || type === 'MultiLineString') {
    const line = addLine(document, {name});
    const segments = type === 'LineString' ? [coordinates] : getItems(coordinates);
    for (const positions of segments) appendSegment(line, positions);
  } else if (type === 'Point') {
    const {lat, lon} = parsePosition(coordinates);
    addWaypoint(document, {
      name,
      description: parseLabel(properties?.description ?? properties?.desc),
      symbol: parseLabel(properties?.sym ?? properties?.['marker-symbol']),
      type: parseLabel(properties?.type),
      lat,
      lon,
    });
  }
}

export function* readGeoJsonInSteps(bytes) {
  assertFileSize(bytes.length, FILE_LIMITS.maxJsonMegabytes);
  const root = parseJson(bytes);
  yield 1;
  if (typeof root?.type !== 'string' || !TYPE_PATTERN.test(root.type)) {
    throw new CodedError('fileUnknownFormat', 'The JSON value has no GeoJSON type.');
  }
  const document = {...createDocument(), name: parseLabel(root.name)};
  readObject(document, root, null, 1);
  return discardZeroElevations(document);
}
