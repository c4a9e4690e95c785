import Papa from 'papaparse';
import {CodedError} from '../../CodedError.js';
import {decodeText} from '../core/index.js';
import {isGarminList, readGarminListInSteps} from './garminList.js';
import {isGarminSummaries, readGarminSummariesInSteps} from './garminSummaries.js';
import {MAX_ROW_COUNT, assertCharacterCountsInSteps, assertListLimit} from './listLimits.js';
import {foldCell} from './listValues.js';
import {isStravaList, readStravaListInSteps} from './stravaList.js';

const MAX_DELIMITER_COUNT = 5_000_000;
const MAX_OTHER_COUNTS = {'"': 1_500_000, '\r': 1_000_000};
const MAX_CSV_LENGTH = 16 * 2 ** 20;
const PREVIEW_LENGTH = 32 * 1024;
const PREVIEW_ROW_COUNT = 30;
const MIN_HEADER_CELL_COUNT = 4;
const MIN_ROW_CELL_COUNT = 3;
const DELIMITERS = [',', ';', '\t', '|'];

const CSV_READERS = [
  {isMatch: isStravaList, readInSteps: readStravaListInSteps},
  {isMatch: isGarminList, readInSteps: readGarminListInSteps},
];

function hasFilledCells(cells, minCount) {
  let count = 0;
  return cells.some(cell => cell.trim() && ++count >= minCount);
}

/** `{headers, rows}` without the titles, notes, blank lines and repeated headers of an edited sheet. */
function parseTable(text, delimiter, maxRowCount) {
  const {data, errors} = Papa.parse(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    fastMode: false,
  });
  const headerIndex = data.findIndex(cells => hasFilledCells(cells, MIN_HEADER_CELL_COUNT));
  const headerCells = data[headerIndex] ?? [];
  const firstColumn = headerCells.findIndex(cell => cell.trim());
  const rows = data
    .map((cells, index) => ({
      cells: firstColumn > 0 ? cells.slice(firstColumn) : cells,
      rowNumber: index + 1,
    }))
    .slice(headerIndex + 1)
    .filter(
      ({cells}) =>
        hasFilledCells(cells, MIN_ROW_CELL_COUNT) && cells[0] !== headerCells[firstColumn],
    );
  // A spreadsheet numbers a repeated header, as in "Distance2" or "Distance.1".
  const headers = headerCells
    .slice(firstColumn)
    .map(cell => foldCell(cell).replace(/[. ]?\d+$/, ''));
  return {
    delimiter,
    headers,
    titles: headerCells.slice(firstColumn),
    rows,
    lineCount: data.length,
    hasOpenQuote: errors.some(({code}) => code === 'MissingQuotes'),
  };
}

/**
 * Reads Strava's or Garmin's list of activities, or returns null if `bytes` is neither. Each row is
 * `{label, sport, startAt, fields, fileName, isPartial, error}`:
 * - `sport` is 'run', 'trail', 'hike', 'other' or, if `label` is unknown, null;
 * - `fields` are the activity's, without `kind` and `startAt`, and without figures if one is invalid;
 * - `isPartial` marks a list too old to have moving time and gain.
 *
 * The codes `listUnitsUnknown` and `listDateOrderUnknown` ask for the options `units` and `dateOrder`.
 */
export function* readActivityListInSteps(bytes, options) {
  const normalizeLines = text => text.replace(/\r\n?/g, '\n');
  const previewText = normalizeLines(decodeText(bytes.subarray(0, PREVIEW_LENGTH)));
  if (isGarminSummaries(previewText)) {
    return yield* readGarminSummariesInSteps(decodeText(bytes), options);
  }
  const preview = DELIMITERS.map(delimiter =>
    parseTable(previewText, delimiter, PREVIEW_ROW_COUNT),
  ).reduce((best, table) => (table.headers.length > best.headers.length ? table : best));
  const reader = CSV_READERS.find(({isMatch}) => isMatch(preview));
  if (!reader) return null;
  if (preview.headers.some(header => header.includes('\ufffd'))) {
    throw new CodedError('listEncodingUnsupported', 'The header is not valid UTF-8.');
  }
  assertListLimit('sizeBytes', bytes.length, MAX_CSV_LENGTH);
  const text = decodeText(bytes);
  yield* assertCharacterCountsInSteps(text, {
    [preview.delimiter]: MAX_DELIMITER_COUNT,
    ...MAX_OTHER_COUNTS,
  });
  const table = parseTable(normalizeLines(text), preview.delimiter, MAX_ROW_COUNT + 1);
  assertListLimit('rowCount', table.lineCount, MAX_ROW_COUNT);
  // An unclosed quote turns every later row into one cell.
  if (table.hasOpenQuote)
    throw new CodedError('listDamaged', 'A quoted cell has no closing quote.');
  yield;
  const rows = yield* reader.readInSteps(table, options);
  // A row of totals or units has no date, file or sport of ours.
  return rows.filter(
    ({startAt, fileName, sport}) => startAt || fileName || (sport && sport !== 'other'),
  );
}
