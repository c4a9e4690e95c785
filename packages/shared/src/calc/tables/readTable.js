import {CodedError} from '../../CodedError.js';
import {decodeText} from '../core/index.js';
import {BLANK_CELL, countItems, createCellParser, findBest, hasValue, isTextCell} from './cells.js';
import {listLayouts} from './layouts.js';
import {FLAG_NAMES, PATTERNS, isHeaderTerm} from './vocabulary.js';

const MAX_TABLE_LENGTH = 100_000;
const MAX_LINE_COUNT = 1500;
const MAX_LINE_LENGTH = 4000;
const MAX_COLUMN_COUNT = 120;
const MAX_NAME_LENGTH = 45;
// A layout is taken at once if its reading accounts for this share of the lines that have a digit.
const CONVINCING_LINE_SHARE = 0.6;
const TOTAL_ROW_PATTERN = /^(totals?|totale|totaux|gesamt|summe|sum)$/;
const PAGE_NUMBER_PATTERN = /^\s*(page|seite|p[aá]gina) \d+( ?(\/|of|sur|von|de|di) ?\d+)?\s*$/i;
const CODE_PATTERN = /^[a-z]{0,3} ?\d+$/;

export function assertTableSize(length) {
  if (length > MAX_TABLE_LENGTH) {
    throw new CodedError('tableTooLarge', `Length ${length} exceeds ${MAX_TABLE_LENGTH}.`);
  }
}

export function decodeTableFile(bytes) {
  const text = decodeText(bytes);
  if (text.startsWith('%PDF') || text.includes('\0')) {
    throw new CodedError('tableNotText', 'The file is a PDF or contains NUL characters.');
  }
  return text;
}

/**
 * Separates titles and the header from the data. Returns columns, each `{index, header, cells}`, where
 * `header` is a cell.
 */
export function buildColumns(textRows, getCell) {
  const allRows = textRows.map(row => row.slice(0, MAX_COLUMN_COUNT).map(text => getCell(text)));
  const countFilled = row => countItems(row, cell => !cell.isBlank);
  const isDataRow = row => countFilled(row) > 1 && row.some(hasValue);
  const [firstIndex, lastIndex] = [allRows.findIndex(isDataRow), allRows.findLastIndex(isDataRow)];
  // A lone cell is a title or a footnote, unless it is in an otherwise empty row among the data.
  const rows = allRows.filter(
    (row, index) =>
      countFilled(row) > (row.length > 1 && index > firstIndex && index < lastIndex ? 0 : 1),
  );
  const valueRows = rows.filter(row => row.some(hasValue));
  if (valueRows.length === 0) return [];
  const indexes = [...findBest(valueRows, row => row.length).keys()];
  const valueIndexes = indexes.filter(
    index =>
      2 * countItems(valueRows, row => hasValue(row[index] ?? BLANK_CELL)) >= valueRows.length,
  );
  const countInValueColumns = (row, isCounted) =>
    countItems(valueIndexes, index => isCounted(row[index] ?? BLANK_CELL));
  const isLabelRow = row =>
    countInValueColumns(row, isTextCell) > countInValueColumns(row, cell => cell.number);
  const countTerms = row => countItems(row, cell => isHeaderTerm(cell.key));

  const middleIndex = rows.indexOf(valueRows[valueRows.length >> 1]);
  const mainHeader = findBest(rows.slice(0, middleIndex).filter(isLabelRow).reverse(), countTerms);
  const isSameRow = (left, right) => left.every((cell, index) => cell.key === right?.[index]?.key);
  const headerIndex = rows.findIndex(row => isSameRow(row, mainHeader));
  const isSecondLine = row =>
    row && isLabelRow(row) && !row.some(hasValue) && (row[0].isBlank || countTerms(row) > 0);
  const headerRows = mainHeader
    ? [mainHeader, ...[rows[headerIndex + 1]].filter(isSecondLine)]
    : [];
  // Unlike a title, a row that groups the columns begins with an empty cell.
  const groupRows = [rows[headerIndex - 1]].filter(row => isSecondLine(row) && row[0].isBlank);
  const isRepeatedHeader = row => headerRows.some(header => isSameRow(row, header));
  const dataRows = rows
    .slice(mainHeader ? headerIndex + headerRows.length : 0)
    .filter(row => !isRepeatedHeader(row) && !TOTAL_ROW_PATTERN.test(row.find(isTextCell)?.key));
  // A selection that begins in the header leaves out its empty first cell.
  const shift = Number(
    mainHeader?.length === indexes.length - 1 &&
      !valueIndexes.includes(0) &&
      PATTERNS.distance.test(mainHeader[0].key),
  );
  return indexes.map(index => ({
    index,
    header: getCell(
      [...groupRows, ...headerRows].map(row => row[index - shift]?.text ?? '').join(' '),
    ),
    cells: dataRows.map(row => row[index] ?? BLANK_CELL),
  }));
}

export const hasTopic = (column, ...topics) =>
  topics.some(topic => PATTERNS[topic].test(column.header.key));

export function findNameColumn(columns) {
  const listNames = ({cells}) => cells.filter(cell => isTextCell(cell) && cell.key.length > 1);
  function scoreColumn(column) {
    const names = listNames(column);
    const getShare = isCounted => countItems(names, isCounted) / column.cells.length;
    return (
      new Set(names.map(cell => cell.key)).size / column.cells.length +
      (hasTopic(column, 'name') ? 0.6 : 0) -
      (hasTopic(column, 'note', 'services', ...FLAG_NAMES) ? 1 : 0) -
      // In a table of legs, "From" is the previous station.
      (/^(from|de|von|desde|da)$/.test(column.header.key) ? 0.5 : 0) -
      0.8 * getShare(cell => CODE_PATTERN.test(cell.key) || cell.key.length > MAX_NAME_LENGTH) -
      0.03 * column.index
    );
  }
  const candidates = columns.filter(column => 2 * listNames(column).length > column.cells.length);
  return findBest(
    candidates.filter(column => scoreColumn(column) > 0),
    scoreColumn,
  );
}

/**
 * The best result of `readLayout(textRows, getCell)` over the layouts of `text`. A result is null or
 * has a `score`: the number of rows understood, reduced for each doubt.
 */
export function readTable(text, readLayout) {
  assertTableSize(text.length);
  const lines = text
    .replace(/^\ufeff/, '')
    .split(/\r\n|[\n\r\u2028]/)
    .filter(line => !PAGE_NUMBER_PATTERN.test(line));
  if (
    countItems(lines, line => /\S/.test(line)) > MAX_LINE_COUNT ||
    lines.some(line => line.length > MAX_LINE_LENGTH)
  ) {
    throw new CodedError(
      'tableTooLarge',
      `The text has over ${MAX_LINE_COUNT} lines, or a line over ${MAX_LINE_LENGTH} characters.`,
    );
  }
  const convincingScore = CONVINCING_LINE_SHARE * countItems(lines, line => /\p{Nd}/u.test(line));
  if (convincingScore === 0) return null;
  const getCell = createCellParser();
  let best = null;
  for (const layouts of listLayouts(lines.join('\n'), getCell)) {
    const readings = [best, ...layouts.map(textRows => readLayout(textRows, getCell))];
    best = findBest(readings, reading => reading?.score ?? -1);
    if (best?.score >= convincingScore) break;
  }
  return best;
}
