import {decode as decodeEntities} from 'saxen';

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
const ASTRAL_REFERENCE_PATTERN = /&#(\d{5,6}|x[\da-f]{5});/gi;

/** NaN for absent, blank or non-numeric `text`. Some exporters write a decimal comma. */
export function parseGpxNumber(text = '') {
  return +text || (text.trim() === '' ? NaN : +text.replace(',', '.'));
}

/** Epoch milliseconds, or NaN. GPX defines a time without an offset as UTC. */
export function parseGpxTime(text) {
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

/** One line of at most `maxLength` UTF-16 code units, or null when nothing is left. */
export function normalizeLabel(text, maxLength) {
  const line = text.replace(/[^!-~\u00a1-\uffff]+/g, ' ').trim();
  return (
    line
      .slice(0, maxLength)
      .replace(/[\ud800-\udbff]$/, '')
      .trimEnd() || null
  );
}
