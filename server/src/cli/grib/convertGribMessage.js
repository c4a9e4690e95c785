import {CodedError, MINUTE_MS} from '@ridgepace/shared';
import {normalizeDegrees} from '../../services/weather/tiles.js';

const STANDARD_GRAVITY = 9.80665;
// Both modes scan each row from west to east.
const SCANNING_MODES = {northToSouth: 0, southToNorth: 64};

const FIELD_NAMES = {
  '2t': 'temperature',
  '10u': 'windU',
  '10v': 'windV',
  tp: 'precipitation',
  orog: 'terrain',
  h: 'terrain',
  HSURF: 'terrain',
  z: 'terrain',
};

// To °C, m/s, mm and m, by field name and GRIB units.
const CONVERSIONS = {
  'temperature K': {offset: -273.15},
  'windU m s**-1': {},
  'windV m s**-1': {},
  'precipitation kg m**-2': {},
  'precipitation m': {scale: 1000},
  'terrain m': {},
  'terrain m**2 s**-2': {scale: 1 / STANDARD_GRAVITY},
};

export const createGribError = (sourceName, message) =>
  new CodedError('invalidGribFile', `${sourceName}: ${message}`);

const listIndexes = count => Array.from({length: count}, (_, index) => index);

function describeGrid({Ni, Nj, firstLat, lastLat, firstLon, lastLon}) {
  return {
    south: Math.min(firstLat, lastLat),
    west: normalizeDegrees(firstLon),
    latStep: Math.abs(lastLat - firstLat) / (Nj - 1),
    lonStep: (normalizeDegrees(lastLon - firstLon) || 360) / (Ni - 1),
    rowCount: Nj,
    columnCount: Ni,
  };
}

/** The rows (from the south) and columns (from the west) that are within one step of `bounds`. */
function selectGridLines(grid, bounds) {
  const rows = listIndexes(grid.rowCount);
  const columns = listIndexes(grid.columnCount);
  if (!bounds) return {rows, columns};
  const {latStep, lonStep} = grid;
  const getLat = row => grid.south + row * latStep;
  const getEastOffset = column =>
    normalizeDegrees(grid.west + (column + 1) * lonStep - bounds.west);
  const width = normalizeDegrees(bounds.east - bounds.west) || 360;
  const insideColumns = columns.filter(column => getEastOffset(column) <= width + 2 * lonStep);
  const isGlobal = (grid.columnCount + 0.5) * lonStep > 360;
  return {
    rows: rows.filter(
      row => getLat(row) >= bounds.south - latStep && getLat(row) <= bounds.north + latStep,
    ),
    // On a global grid the selection can run past the last column into the first.
    columns: isGlobal
      ? insideColumns
          .filter(column => (column + 0.5) * lonStep < 360)
          .sort((left, right) => getEastOffset(left) - getEastOffset(right))
      : columns.slice(insideColumns[0], insideColumns.at(-1) + 1),
  };
}

/** Throws unless the message with these ecCodes `keys` can be converted. */
export function assertSupportedMessage(sourceName, keys) {
  const {shortName, gridType, scanningMode, units, Ni, Nj} = keys;
  const refuseMessage = description => {
    throw createGribError(sourceName, `field ${shortName} has ${description}.`);
  };
  if (gridType !== 'regular_ll') refuseMessage(`gridType ${gridType}; expected regular_ll`);
  if (!Object.values(SCANNING_MODES).includes(scanningMode)) {
    refuseMessage(`scanningMode ${scanningMode}; expected 0 or 64`);
  }
  if (!(Ni > 1 && Nj > 1)) refuseMessage(`${Ni} × ${Nj} grid points; expected at least 2 × 2`);
  if (!CONVERSIONS[`${FIELD_NAMES[shortName]} ${units}`]) refuseMessage(`unknown units "${units}"`);
}

/** Converts a message's ecCodes `keys` and `values` to a field for `storeForecast`, cropped to `bounds`. */
export function convertGribMessage({sourceName, keys, values}, bounds) {
  const grid = describeGrid(keys);
  const {rows, columns} = selectGridLines(grid, bounds);
  if (rows.length === 0 || columns.length === 0) {
    throw createGribError(sourceName, 'the grid has no point inside the bounding box.');
  }
  const name = FIELD_NAMES[keys.shortName];
  const {scale = 1, offset = 0} = CONVERSIONS[`${name} ${keys.units}`];
  const croppedValues = new Float32Array(rows.length * columns.length);
  let index = 0;
  for (const row of rows) {
    const scanRow =
      keys.scanningMode === SCANNING_MODES.southToNorth ? row : grid.rowCount - 1 - row;
    for (const column of columns) {
      croppedValues[index++] = values[scanRow * grid.columnCount + column] * scale + offset;
    }
  }

  // dataDate is YYYYMMDD and dataTime is HHMM, both as integers; Date.UTC truncates the quotients.
  const {dataDate, dataTime} = keys;
  const month = Math.floor(dataDate / 100) % 100;
  const runMs = Date.UTC(
    dataDate / 10_000,
    month - 1,
    dataDate % 100,
    dataTime / 100,
    dataTime % 100,
  );
  return {
    sourceName,
    centre: keys.centre,
    grid: {
      ...grid,
      south: grid.south + rows[0] * grid.latStep,
      west: normalizeDegrees(grid.west + columns[0] * grid.lonStep),
      rowCount: rows.length,
      columnCount: columns.length,
    },
    runMs,
    name,
    fromMs: runMs + keys.startMinutes * MINUTE_MS,
    validMs: runMs + keys.endMinutes * MINUTE_MS,
    values: croppedValues,
  };
}
