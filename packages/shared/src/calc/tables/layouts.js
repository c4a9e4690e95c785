import Papa from 'papaparse';
import {countItems, findBest} from './cells.js';
import {splitAtNames, splitAtPeriod, splitAtSpaces} from './tokenLayouts.js';
import {PATTERNS, isHeaderTerm} from './vocabulary.js';

// Commas that all stand between digits are decimal marks.
const DELIMITER_PATTERNS = {'\t': /\t/, '|': /\|/, ';': /;/, ',': /\D,|,\D/};
// A line break in the first cell of a web table, before a remark such as "(water only)".
const WRAPPED_NAME_PATTERN = /^([^\t\n]+)\n(?=\([^\t\n]*\t)/gm;
const MIN_ALIGNED_LINE_SHARE = 0.7;

function splitAtDelimiter(text, delimiter) {
  const {data, errors} = Papa.parse(text, {delimiter});
  // Text from a web page is not quoted, and can have a quotation mark at the start of a cell.
  const rows = errors.length > 0 ? Papa.parse(text, {delimiter, fastMode: true}).data : data;
  return delimiter === '|' ? rows.map(row => row.map(cell => cell.replaceAll('**', ''))) : rows;
}

/** Cells two or more spaces apart. In a row with empty cells, each goes to the column that it overlaps most. */
function splitAtGaps(lines) {
  const rows = lines.filter(line => line.trim()).map(line => [...line.matchAll(/\S+(?:\s\S+)*/g)]);
  if (countItems(rows, row => row.length > 1) < MIN_ALIGNED_LINE_SHARE * rows.length) return [];
  // Mail and notes turn each tab into a fixed number of spaces, which aligns nothing.
  const gaps = lines.flatMap(line => line.trim().match(/\s{2,}/g) ?? []);
  const shortestGap = findBest([...new Set(gaps)], gap => -gap.length);
  if (
    gaps.every(gap => gap.length % shortestGap.length === 0) &&
    2 * countItems(gaps, gap => gap === shortestGap) > gaps.length
  ) {
    return lines.map(line => line.split(shortestGap));
  }
  const columns = findBest(rows, row => row.length);
  const getEnd = match => match.index + match[0].length;
  return rows.map(row => {
    if (row.length === columns.length) return row.map(match => match[0]);
    const texts = columns.map(() => '');
    let nextIndex = 0;
    row.forEach((match, index) => {
      const column = findBest(
        columns.slice(nextIndex, columns.length - row.length + index + 1),
        other => Math.min(getEnd(match), getEnd(other)) - Math.max(match.index, other.index),
      );
      nextIndex = columns.indexOf(column) + 1;
      texts[nextIndex - 1] = match[0];
    });
    return texts;
  });
}

/** One paragraph per station: a heading, then lines such as "Distance: 11.2 miles". */
function splitAtLabels(lines, getCell) {
  const fields = lines
    .filter(line => line.trim())
    .map(line => {
      const [, label, value] = /^([^:：\d]+)[:：](.+)/.exec(line) ?? [];
      return {line, label: getCell(label).key, value};
    });
  const labels = [...new Set(fields.map(field => field.label))].filter(
    label =>
      label && (isHeaderTerm(label) || countItems(fields, field => field.label === label) > 1),
  );
  const rows = [];
  for (const {line, label, value} of labels.length > 0 ? fields : []) {
    const index = labels.indexOf(label) + 1;
    const isSentence = index === 0 && /[.!]\s*$/.test(line);
    if (isSentence) continue;
    if (index === 0 || rows.length === 0 || rows.at(-1)[index]) rows.push(['', ...labels].fill(''));
    rows.at(-1)[index] = index > 0 ? value : line.replace(/^\D*\d+ ?: /, '');
  }
  return [['', ...labels], ...rows];
}

/** One sentence with all the distances, such as "Water at 5, 10 and 15 km". */
function splitSentence(lines, getCell) {
  const [line = '', otherLine] = lines.filter(candidate =>
    /\p{Nd}/u.test(candidate.replace(/\b20\d\d\b/, '')),
  );
  const texts = (!otherLine && !/\d[:h]\d|[\t;|]/.test(line) && line.match(/\d+([.,]\d+)?/g)) || [];
  const values = texts.map(text => getCell(text).number?.value);
  if (values.length < 3 || values.some((value, index) => value <= values[index - 1])) return [];
  const unit = /km|mi(les?)?\b/i.exec(line)?.[0] ?? '';
  return [['#', unit], ...texts.map((text, index) => [String(index + 1), text])];
}

export function transposeRows(rows) {
  const filledRows = rows.filter(row => countItems(row, text => text.trim()) > 1);
  const widestRow = findBest(filledRows, row => row.length) ?? [];
  return widestRow.map((_, index) => filledRows.map(row => row[index] ?? ''));
}

/** Yields the ways to cut `text` into rows of cell texts, in groups, the most explicit first. */
export function* listLayouts(text, getCell) {
  const isDistanceRow = ([label, ...texts]) =>
    texts.length > 2 &&
    !/\d/.test(label) &&
    PATTERNS.distance.test(getCell(label).key) &&
    texts.every(other => getCell(other).number);
  function* transposeIfWide(rows) {
    const rowCount = countItems(rows, row => row.length > 1);
    if (rows.some(row => row.length >= rowCount && isDistanceRow(row))) yield [transposeRows(rows)];
  }
  const lines = text.trimEnd().split('\n');
  yield [splitSentence(lines, getCell)];
  for (const delimiter of Object.keys(DELIMITER_PATTERNS)) {
    const delimitedCount = countItems(lines, line => DELIMITER_PATTERNS[delimiter].test(line));
    if (2 * delimitedCount <= countItems(lines, line => line.includes(delimiter))) continue;
    const rows = splitAtDelimiter(text.replace(WRAPPED_NAME_PATTERN, '$1 '), delimiter);
    yield* transposeIfWide(rows);
    yield [rows];
  }
  const alignedRows = splitAtGaps(lines);
  yield* transposeIfWide(alignedRows);
  yield [alignedRows, splitAtLabels(lines, getCell)];
  yield [splitAtNames(lines, getCell), splitAtPeriod(lines, getCell)];
  // "1 036" is one number in a French table, and two in others.
  const joinThousands = line => line.replace(/(?<=\s\d{1,2}) (?=\d{3}(\s|$))/g, '\u00a0');
  yield [splitAtSpaces(lines, getCell), splitAtSpaces(lines.map(joinThousands), getCell)];
}
