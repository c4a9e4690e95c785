import {normalizeTypedText, parseDecimal} from '../core/index.js';
import {normalizeName} from '../ranking/normalizeName.js';
import {parseTimes} from './timeCells.js';
import {listWeekdayIndexes} from './vocabulary.js';

export const UNIT_SOURCE = 'kms?|k|kilomet(?:er|re)s?|miles?|mi|hm|m|ft|feet';
const NUMBER_PATTERN = new RegExp(
  String.raw`^(?:(km|pk|mile|mi)\.? ?)?[~≈]?([-+]?\d[\d ]*(?:[.,]\d+)?|\.\d+) ?(${UNIT_SOURCE}|['’]|min)?\.?\**(?: ?(?:\(.*\)|/.*(?:km|mi|miles)))?$`,
  'i',
);
const NUMBER_LIST_PATTERN = /^\d+([.,]\d+)?(( ?[/&] ?|[,;] )\d+([.,]\d+)?)+$/;
const DATE_PATTERN = /^\d{1,4}([/-]\d{1,4}){1,2},?$/;
const BLANK_PATTERN = /^([-–—_/.?:]*|n\/?a|none|null|tb[acd])$/i;

function getUnit(symbol = '') {
  if (/^(k|pk)/i.test(symbol)) return 'km';
  if (/^mi(l|$)/i.test(symbol)) return 'mi';
  return symbol.toLowerCase() || null;
}

/** `{value, unit}` for text such as "10,7 km" or "Mile 12", else null. */
function parseNumber(text) {
  const [, prefix, digits, suffix] = NUMBER_PATTERN.exec(text) ?? [];
  const value = digits && parseDecimal(digits).value;
  return value === undefined ? null : {value, unit: getUnit(prefix ?? suffix)};
}

function parseCell(rawText) {
  // Spreadsheet exports put an apostrophe before text that would be run as a formula.
  const text = rawText.trim().replace(/^'(?=[=+\-@])/, '');
  const plainText = normalizeTypedText(text).replace(/\s+/g, ' ');
  const number = parseNumber(plainText);
  return {
    text,
    plainText,
    key: normalizeName(plainText),
    isBlank: BLANK_PATTERN.test(plainText),
    number,
    times: number || !/\d|noon|mid|minuit/i.test(plainText) ? [] : parseTimes(plainText),
  };
}

export const BLANK_CELL = parseCell('');

/** A memoised `parseCell`, because each candidate layout of a table has mostly the same cells. */
export function createCellParser() {
  const cellsByText = new Map();
  return function getCell(text = '') {
    if (!cellsByText.has(text)) cellsByText.set(text, parseCell(text));
    return cellsByText.get(text);
  };
}

export const hasValue = cell =>
  Boolean(cell.number) || cell.times.length > 0 || NUMBER_LIST_PATTERN.test(cell.plainText);

export const isTextCell = cell => !cell.isBlank && !hasValue(cell);

/** A weekday or a numeric date. */
export const isDayCell = ({key, text}) =>
  (key !== '' && listWeekdayIndexes(key).length > 0) || DATE_PATTERN.test(text);

export const countItems = (items, isCounted) => items.filter(isCounted).length;

/** The first of `items` with the highest score, or undefined. */
export function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
