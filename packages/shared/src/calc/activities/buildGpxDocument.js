import escapeHtml from 'escape-html';
import {runSteps} from '../core/index.js';

const LINES_PER_STEP = 1024;

// The complement of XML 1.0's Char production. It includes unpaired surrogates.
const ILLEGAL_XML_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

// GPX coordinates are xsd:decimal, which has no exponent notation.
function formatDecimal(value, fractionDigits) {
  const text = value.toFixed(fractionDigits);
  return text.endsWith('0') ? text.replace(/\.?0+$/, '') : text;
}

const formatPosition = (lat, lon) =>
  `lat="${formatDecimal(lat, 7)}" lon="${formatDecimal(lon, 7)}"`;

const buildTextElement = (tagName, text) =>
  text ? `<${tagName}>${escapeHtml(text.replace(ILLEGAL_XML_PATTERN, ''))}</${tagName}>` : '';

const buildElevationElement = elevationM =>
  Number.isFinite(elevationM) ? `<ele>${formatDecimal(elevationM, 2)}</ele>` : '';

function buildWaypointElement({name, description, lat, lon, elevationM, type}) {
  const children =
    buildElevationElement(elevationM) +
    buildTextElement('name', name) +
    buildTextElement('desc', description) +
    buildTextElement('type', type);
  return `<wpt ${formatPosition(lat, lon)}>${children}</wpt>`;
}

export function* buildGpxDocumentInSteps({
  name,
  type,
  lats,
  lons,
  elevationsM,
  timesMs,
  segmentStarts,
  waypoints = [],
}) {
  const segmentStartIndexes = new Set(segmentStarts);
  function buildPointLine(index) {
    const segmentBreak = index > 0 && segmentStartIndexes.has(index) ? '</trkseg>\n<trkseg>\n' : '';
    const elevation = buildElevationElement(elevationsM?.[index]);
    const time = timesMs ? `<time>${new Date(timesMs[index]).toISOString()}</time>` : '';
    const position = formatPosition(lats[index], lons[index]);
    return `${segmentBreak}<trkpt ${position}>${elevation}${time}</trkpt>`;
  }
  const pointBlocks = [];
  for (let startIndex = 0; startIndex < lats.length; startIndex += LINES_PER_STEP) {
    yield;
    const length = Math.min(LINES_PER_STEP, lats.length - startIndex);
    pointBlocks.push(
      Array.from({length}, (_, offset) => buildPointLine(startIndex + offset)).join('\n'),
    );
  }
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Ridgepace" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${buildTextElement('name', name)}</metadata>`,
    ...waypoints.map(buildWaypointElement),
    `<trk>${buildTextElement('name', name)}${buildTextElement('type', type)}`,
    '<trkseg>',
    ...pointBlocks,
    '</trkseg>',
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

/** A GPX 1.1 document with one track. `segmentStarts` holds the first point index of each segment. */
export const buildGpxDocument = content => runSteps(buildGpxDocumentInSteps(content));
