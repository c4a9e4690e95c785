// Every reader returns a track document, whatever the file's format.
import {createPointList} from '../track/pointList.js';
import {normalizeLabel} from '../course/normalizeLabel.js';
import {FILE_LIMITS, createComplexityError} from './fileLimits.js';

const MAX_LABEL_LENGTH = 200;

export const createDocument = () => ({
  name: null,
  // The program that wrote the file, and the watch that recorded it.
  creator: null,
  deviceName: null,
  // The file is cut off or damaged, and the document holds what precedes that.
  isPartial: false,
  // The file holds other data, such as sleep or settings.
  isOtherData: false,
  lines: [],
  waypoints: [],
});

/**
 * Adds a line, which is a point list with a `name` and a `sport` in the file's words. `isRoute` marks a
 * plan. `totals` is null, or what the file states for one whole activity, each value possibly undefined:
 * `{startMs, distanceM, timerTimeS, elapsedTimeS, elevGainM, elevLossM, averageHeartRateBpm}`.
 */
export function addLine(document, fields) {
  if (document.lines.length >= FILE_LIMITS.maxLineCount)
    throw createComplexityError('maxLineCount');
  const line = {
    name: null,
    sport: null,
    isRoute: false,
    totals: null,
    ...createPointList(),
    ...fields,
  };
  document.lines.push(line);
  return line;
}

export function addWaypoint(document, fields) {
  const waypoint = {name: null, description: null, symbol: null, type: null, ...fields};
  document.waypoints.push(waypoint);
  return waypoint;
}

export const parseLabel = text =>
  typeof text === 'string' ? normalizeLabel(text, MAX_LABEL_LENGTH) : null;

export const isValidPosition = (lat, lon) => lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;

/** In KML and GeoJSON, an altitude of 0 throughout a line means that it is unknown. */
export function discardZeroElevations(document) {
  for (const line of document.lines) {
    if (!line.elevationsM.some(Boolean)) line.elevationsM.fill(NaN);
  }
  return document;
}
