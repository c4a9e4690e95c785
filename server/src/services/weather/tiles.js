// A grid is `{south, west, latStep, lonStep, rowCount, columnCount}`, in degrees. Fields are stored
// in square tiles small enough for PostgreSQL to keep inline, so a course reads few pages.
const TILE_SIZE = 20;
export const SAMPLE_BYTE_LENGTH = Float32Array.BYTES_PER_ELEMENT;
export const TILE_BYTE_LENGTH = TILE_SIZE * TILE_SIZE * SAMPLE_BYTE_LENGTH;

const countTiles = pointCount => Math.ceil(pointCount / TILE_SIZE);
const getTileIndex = (grid, row, column) =>
  Math.floor(row / TILE_SIZE) * countTiles(grid.columnCount) + Math.floor(column / TILE_SIZE);
const getByteOffset = (row, column) =>
  ((row % TILE_SIZE) * TILE_SIZE + (column % TILE_SIZE)) * SAMPLE_BYTE_LENGTH;

/** `degrees` as an angle in [0, 360). */
export const normalizeDegrees = degrees => ((degrees % 360) + 360) % 360;

/** Packs `values` (row by row, from the south-west corner) into consecutive tiles. */
export function packTiles(grid, values) {
  const {rowCount, columnCount} = grid;
  const tiles = Buffer.alloc(countTiles(rowCount) * countTiles(columnCount) * TILE_BYTE_LENGTH);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      tiles.writeFloatLE(
        values[row * columnCount + column],
        getTileIndex(grid, row, column) * TILE_BYTE_LENGTH + getByteOffset(row, column),
      );
    }
  }
  return tiles;
}

/** The address `{key, tileIndex, byteOffset}` of the nearest grid point, or null outside the grid. */
export function locateGridPoint(grid, {lat, lon}) {
  const row = Math.round((lat - grid.south) / grid.latStep);
  const column = Math.floor(normalizeDegrees(lon - grid.west + grid.lonStep / 2) / grid.lonStep);
  if (row < 0 || row >= grid.rowCount || column >= grid.columnCount) return null;
  return {
    key: row * grid.columnCount + column,
    tileIndex: getTileIndex(grid, row, column),
    byteOffset: getByteOffset(row, column),
  };
}
