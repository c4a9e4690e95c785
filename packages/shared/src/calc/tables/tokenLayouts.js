// Layouts without a separator, as copied from a PDF or with one cell per line. Empty cells leave no
// trace in them, so the cells of a row are assigned to columns by their type.
import {UNIT_SOURCE, countItems, findBest, isDayCell} from './cells.js';
import {TIME_SOURCE} from './timeCells.js';
import {FLAG_NAMES, PATTERNS} from './vocabulary.js';

const MAX_PERIOD = 20;
const MIN_PERIOD_AGREEMENT = 0.8;
const MARK_PATTERN = /^(y|n|x|yes|no|oui|non|ja|nein|s[ií]|[^\p{L}\p{N}&+]{1,2})\*?$/iu;
const LABEL_PATTERN = /(^|\s)(cp|as|vp|aid|station|checkpoint|ravito|highway|hwy|route|lap|loop)$/i;
// The punctuation of "Mill (mile 6), 10:30" and "Mill - km 6".
const PROSE_PATTERN =
  /\(((?:km|mile) [\d.,]+|[\d.,]+ ?(?:km|mi|miles))\),?|(?<=\d|[ap]m), |[-–:,] (?=(?:km|mile) \d)/gi;
const BULLET_PATTERN = /^\s*[•·▪◦●*–-]\s/;
const NAME_EDGE_PATTERN = /^[-–—:] | [-–—]$|\s?:$/g;
const FULL_WIDTH_PATTERN = /[\u3000\uff01-\uff5e]+/g;
const MAX_WRAPPED_WORD_COUNT = 4;
const TOKEN_PATTERN = new RegExp(
  String.raw`(?:(?:${TIME_SOURCE})(?: uhr)?|[\d.,\u00a0\u202f]+ (?:${UNIT_SOURCE})|(?:km|mile) [\d.,]+)(?![^ \t])|[^ \t]+`,
  'gi',
);

function getType(cell) {
  if (cell.number) return 'number';
  if (cell.times.length > 0) return 'time';
  if (cell.isBlank) return 'blank';
  return MARK_PATTERN.test(cell.plainText) ? 'mark' : 'text';
}

// A number of four digits alone is the year in a title.
const isQuantity = cell => cell.number && !/^20\d\d$/.test(cell.text);

const isValue = cell => ['number', 'time'].includes(getType(cell));

/** Joins a time with its day, which stands before or after it. */
function joinDays(cells, joinCells) {
  const isTime = cell => cell.times.length > 0 || /^\d\d?\.?\d\d$/.test(cell.text);
  const isDayLast = cells[cells.findIndex(isDayCell) - 1]?.times.length > 0;
  const joined = [];
  for (let cell of cells) {
    const isJoined = previous =>
      previous &&
      (isDayLast ? isDayCell(cell) && isTime(previous) : isTime(cell) && isDayCell(previous));
    while (isJoined(joined.at(-1))) cell = joinCells(joined.pop(), cell);
    joined.push(cell);
  }
  return joined;
}

/** The cells of a line: any leading numbers, its name, then numbers, times, marks and other text. */
function splitLine(line, getCell) {
  const plainLine = line
    .replace(FULL_WIDTH_PATTERN, text => text.normalize('NFKC'))
    .replace(BULLET_PATTERN, '')
    .replace(PROSE_PATTERN, ' $1 ');
  const tokens = (plainLine.match(TOKEN_PATTERN) ?? []).map(token => getCell(token));
  const joinCells = (...cells) => getCell(cells.map(cell => cell.text).join(' '));
  const nameIndex = tokens.findIndex(cell => !isValue(cell));
  if (nameIndex < 0) return tokens;
  const endsName = (cell, index) =>
    index > nameIndex &&
    (isValue(cell)
      ? !(
          /^\d+$/.test(cell.text) &&
          LABEL_PATTERN.test(tokens[index - 1].text) &&
          tokens.some(other => other !== cell && other.number)
        )
      : nameIndex > 0 && /^(y|n|yes|no)\W*$/i.test(cell.text));
  const endIndex = [...tokens, null].findIndex((cell, index) => !cell || endsName(cell, index));
  const values = [];
  for (const cell of joinDays(tokens.slice(endIndex), joinCells)) {
    const previous = values.at(-1);
    const continuesText =
      previous &&
      getType(cell) === 'text' &&
      (getType(previous) === 'text' || previous.key === 'no');
    values.push(continuesText ? joinCells(values.pop(), cell) : cell);
  }
  return [
    ...tokens.slice(0, nameIndex),
    getCell(joinCells(...tokens.slice(nameIndex, endIndex)).text.replace(NAME_EDGE_PATTERN, '')),
    ...values,
  ];
}

// A column of marks can also hold words, such as "Hike in only".
const getColumnType = cell => getType(cell).replace('mark', 'text');

/** Puts the cells of each row in the columns of the same type in the fullest row. */
function alignByType(rows) {
  const countNumbers = row => countItems(row, cell => cell.number);
  const counts = rows.map(countNumbers);
  const usualCount = findBest([...new Set(counts)], count =>
    countItems(counts, other => other === count),
  );
  const template = findBest(
    rows.filter(row => countNumbers(row) === usualCount),
    row => countItems(row, cell => !cell.isBlank),
  ).map(getColumnType);
  return rows.map(row => {
    const cells = [...row];
    // A surplus whole number belongs to the name, as in "Gate 2" or "Rifugio 5 Torri".
    const nameIndex = row.findIndex(cell => !cell.number);
    const [name, number, rest] = row.slice(nameIndex);
    if (countNumbers(row) > usualCount && /^[1-9]\d?$/.test(number?.text)) {
      const parts = [name, number, ...(rest && getType(rest) === 'text' ? [rest] : [])];
      cells.splice(nameIndex, parts.length, {...name, text: parts.map(({text}) => text).join(' ')});
    }
    const texts = template.map(() => '');
    let nextIndex = 0;
    for (const cell of cells) {
      const index = cell.isBlank ? nextIndex : template.indexOf(getColumnType(cell), nextIndex);
      if (index < 0 || index >= template.length) continue;
      texts[index] = cell.text;
      nextIndex = index + 1;
    }
    return texts;
  });
}

/** Header cells from the terms in `headerKey`, where their number equals that of the columns of their type. */
function inferHeader(rows, headerKey, getCell) {
  const types = rows[0].map((_, index) => {
    const cellTypes = rows.map(row => getType(getCell(row[index])));
    return ['number', 'time', 'mark'].find(type => cellTypes.includes(type));
  });
  const listTerms = topics =>
    topics
      .map(topic => PATTERNS[topic].exec(headerKey))
      .filter(Boolean)
      .sort((left, right) => left.index - right.index)
      .map(match => match[0]);
  const units = listTerms(['kilometres', 'miles']);
  const termsByType = {mark: listTerms(FLAG_NAMES), time: listTerms(['cutoff', 'otherTime'])};
  return types.map((type, index) => {
    if (index === types.indexOf(undefined)) return listTerms(['name'])[0] ?? (headerKey && '#');
    if (type === 'number') return units.length === 1 ? units[0] : '';
    const countColumns = endIndex => countItems(types.slice(0, endIndex), other => other === type);
    const terms = termsByType[type];
    return terms?.length === countColumns(types.length) ? terms[countColumns(index)] : '';
  });
}

/** A PDF breaks a long name, and the row's values follow its last part. */
function joinWrappedNames(lines, getCell) {
  const joined = [];
  let isInTable = false;
  let prefix = '';
  for (const line of lines) {
    const {key} = getCell(line);
    const isNamePart =
      !/\d/.test(key) &&
      key.split(' ').length <= MAX_WRAPPED_WORD_COUNT &&
      !['distance', 'cutoff', ...FLAG_NAMES].some(topic => PATTERNS[topic].test(key));
    if (isInTable && isNamePart) {
      if (key) prefix += `${line} `;
      continue;
    }
    isInTable ||= splitLine(line, getCell).some((cell, index) => index > 0 && isQuantity(cell));
    joined.push(prefix + line);
    prefix = '';
  }
  return joined;
}

export function splitAtSpaces(wrappedLines, getCell) {
  const lines = joinWrappedNames(wrappedLines, getCell);
  const rows = lines.map(line => splitLine(line, getCell));
  const hasNumber = row => row.some(isQuantity);
  const headerIndex = lines.findIndex(
    (line, index) => !hasNumber(rows[index]) && PATTERNS.distance.test(getCell(line).key),
  );
  const isDataRow = row =>
    row.length > (row[0] && isDayCell(row[0]) ? 2 : 1) &&
    (hasNumber(row) || row.at(-1).times.length > 0 || PATTERNS.finish.test(row[0].key));
  const dataRows = rows.slice(headerIndex + 1).filter(isDataRow);
  if (dataRows.length === 0) return [];
  const aligned = alignByType(dataRows);
  return [inferHeader(aligned, getCell(lines[headerIndex]).key, getCell), ...aligned];
}

/** One cell per line, where a row begins at a text that a number or a time follows. */
export function splitAtNames(lines, getCell) {
  const cells = lines.map(line => getCell(line));
  const filledIndexes = cells.flatMap((cell, index) => (cell.text ? index : []));
  const valueType = cells.some(cell => cell.number) ? 'number' : 'time';
  const hasType = (index, type) => index !== undefined && getType(cells[index]) === type;
  const startIndexes = filledIndexes.filter(
    (index, order) => hasType(index, 'text') && hasType(filledIndexes[order + 1], valueType),
  );
  if (startIndexes.length < 2) return [];
  const rows = startIndexes.map((index, order) => cells.slice(index, startIndexes[order + 1]));
  // Rows of one length have kept their empty cells.
  const isRegular = rows.slice(0, -1).every(row => row.length === rows[0].length);
  const keepCells = row => (isRegular ? row : row.filter(cell => cell.text));
  const listTexts = row => keepCells(row).map(cell => cell.text);
  const textRows = isRegular ? rows.map(listTexts) : alignByType(rows.map(keepCells));
  const labels = listTexts(cells.slice(0, startIndexes[0]));
  const header =
    labels.length >= textRows[0].length
      ? labels.slice(-textRows[0].length)
      : inferHeader(textRows, getCell(labels.join(' ')).key, getCell);
  return [header, ...textRows];
}

/** One cell per line, cut where the numbers repeat. The last line ends a row. */
export function splitAtPeriod(lines, getCell) {
  const numberIndexes = new Set(
    lines.flatMap((line, index) => (getCell(line).number ? index : [])),
  );
  // A list of distances has no other column, so its rows are numbered.
  if (numberIndexes.size >= countItems(lines, line => line.trim()) - 1) {
    return [...numberIndexes].map((lineIndex, index) => [String(index + 1), lines[lineIndex]]);
  }
  const isPeriod = length => {
    const indexes = [...numberIndexes].filter(index => index + length < lines.length);
    const repeatedCount = countItems(indexes, index => numberIndexes.has(index + length));
    return repeatedCount > MIN_PERIOD_AGREEMENT * indexes.length;
  };
  const period = Array.from({length: MAX_PERIOD - 1}, (_, index) => index + 2).find(isPeriod);
  if (!period) return [];
  const offset = lines.length % period;
  return Array.from({length: Math.floor(lines.length / period)}, (_, index) =>
    lines.slice(offset + index * period, offset + (index + 1) * period),
  );
}
