// Parsers for the cells of an activity list. Each returns null for an empty cell and NaN for an invalid one.
import {HOUR_S, normalizeTypedText} from '../core/index.js';

const MAX_CELL_LENGTH = 200;
const PLAIN_NUMBER_PATTERN = /^\d+(\.\d\d?)?$/;
// Either a number with three decimals or a grouped integer.
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_PATTERNS = {
  '.': /^(\d+|\d{1,3}(,\d\d\d?)*,\d{3})?(\.\d+)?(e[-+]?\d+)?$/i,
  ',': /^(\d+|\d{1,3}(\.\d{3})+)?(,\d+)?(e[-+]?\d+)?$/i,
};
const DURATION_PATTERN = /^(?:(\d+):)?(\d\d?):([0-5]\d)([.,]\d+)?(?: ?([ap])\.? ?m\.?)?$/i;

const cleanCell = (cell = '') =>
  normalizeTypedText(cell.trim().slice(0, MAX_CELL_LENGTH)).replace(/^(-+|#?n\/a)$/i, '');

/** `cell` in lower case, without markup or Latin accents, for comparing it with a pattern. */
export const foldCell = cell =>
  cleanCell(cell)
    .replace(/<[^<>]*>/g, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[\s_]+/g, ' ')
    .toLowerCase();

const cleanNumberCell = cell => cleanCell(cell).replace(/[ '’]/g, '');

/** The decimal mark that `digits` implies, or null if it fits both or neither. */
function inferDecimalMark(digits) {
  const marks = ['.', ','].filter(mark => NUMBER_PATTERNS[mark].test(digits));
  return marks.length === 1 ? marks[0] : (/^0([.,])/.exec(digits)?.[1] ?? null);
}

/** The decimal mark of the first of `cells` that shows it, or null. It is independent of the language. */
export function findDecimalMark(cells) {
  const cell = cells.find(text => /[.,]/.test(text) && inferDecimalMark(cleanNumberCell(text)));
  return cell ? inferDecimalMark(cleanNumberCell(cell)) : null;
}

/** `decimalMark` decides a cell such as `2.310`; without one it is a grouped integer. */
export function parseListNumber(cell, decimalMark) {
  if (!cell) return null;
  if (PLAIN_NUMBER_PATTERN.test(cell)) return Number(cell);
  const digits = cleanNumberCell(cell);
  if (!digits) return null;
  if (AMBIGUOUS_NUMBER_PATTERN.test(digits)) {
    return Number(digits.replace(/[.,]/, mark => (mark === decimalMark ? '.' : '')));
  }
  const mark = inferDecimalMark(digits) ?? '.';
  if (!NUMBER_PATTERNS[mark].test(digits)) return NaN;
  return Number(digits.replace(/[.,]/g, separator => (separator === mark ? '.' : '')));
}

/**
 * Seconds in `1:02:03.5`, and in what spreadsheets make of it: `02:03.5` and `12:54:00 AM`. `1:02` is
 * invalid, because it can be hours or minutes.
 */
export function parseListDuration(cell) {
  const text = cleanCell(cell);
  if (!text) return null;
  const [, hours, minutes, seconds, fraction = '', period] = DURATION_PATTERN.exec(text) ?? [];
  if (!hours && !fraction) return NaN;
  const hourCount = period ? (hours % 12) + (/p/i.test(period) ? 12 : 0) : (hours ?? 0);
  return hourCount * HOUR_S + minutes * 60 + Number(seconds + fraction.replace(',', '.'));
}
