import {decode as decodeEntities} from 'saxen';
import {CodedError} from '../../../CodedError.js';

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
const ASTRAL_REFERENCE_PATTERN = /&#(\d{5,6}|x[\da-f]{5});/gi;

/** NaN for absent, blank or non-numeric `text`. Some exporters write a decimal comma. */
export function parseXmlNumber(text = '') {
  return +text || (text.trim() === '' ? NaN : +text.replace(',', '.'));
}

/** Epoch milliseconds, or NaN. A time without an offset is UTC, as GPX defines it. */
export function parseXmlTime(text) {
  const match = TIMESTAMP_PATTERN.exec(text.trim());
  if (!match) return NaN;
  const offset = match[4] ? `${match[4]}:${match[5] ?? '00'}` : 'Z';
  const fractionMs = match[3] ? Math.round(`0.${match[3]}` * 1000) : 0;
  return Date.parse(`${match[1]}T${match[2]}${offset}`) + fractionMs;
}

/** saxen truncates character references to 16 bits, so those of emoji are resolved first. */
export function decodeXmlText(text) {
  return decodeEntities(
    text.replace(ASTRAL_REFERENCE_PATTERN, (reference, digits) =>
      String.fromCodePoint(Number(`0${digits}`)),
    ),
  );
}

/** Devices write points without a position until they have a fix; any other invalid text is an error. */
export function assertPositionIsAbsent(text, getLine) {
  if (/^(nan|null|\s)*$/i.test(text.trim().slice(0, 80))) return;
  const line = getLine();
  throw new CodedError(
    'fileInvalidCoordinates',
    `Invalid position "${text.slice(0, 80)}" on line ${line}.`,
    {line},
  );
}
