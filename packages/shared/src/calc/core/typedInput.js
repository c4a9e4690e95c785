// Parsers for values as runners type them. Each returns `{value}` or `{errorCode}`.

const GROUPED_INTEGER_PATTERN = /^[-+]?[1-9]\d{0,2}([., '’])\d{3}(\1\d{3})*$/;
const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;

// Copied text often carries a zero-width space or a direction mark.
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// The digits of Arabic and Persian keypads. Both ranges begin at a multiple of 16.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Removes invisible characters. NFKC maps full-width characters and no-break spaces to ASCII. */
export const normalizeTypedText = text =>
  text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(ARABIC_DIGIT_PATTERN, digit => digit.charCodeAt(0) % 16)
    .replaceAll('\u066b', '.')
    .replaceAll('−', '-')
    .trim();

/** Accepts `42.2`, `42,2` and `3 000`. */
export function parseDecimal(text) {
  const digits = normalizeTypedText(text).replace(/(\d) (?=\d{3}(\D|$))/g, '$1');
  return DECIMAL_PATTERN.test(digits)
    ? {value: Number(digits.replace(',', '.'))}
    : {errorCode: 'notNumber'};
}

/** Accepts `3000`, `3 000`, `3,000` and `3.000`. */
export function parseWholeNumber(text) {
  const digits = normalizeTypedText(text);
  if (GROUPED_INTEGER_PATTERN.test(digits)) return {value: Number(digits.replace(/[^\d-]/g, ''))};
  const result = parseDecimal(digits);
  return result.errorCode || Number.isInteger(result.value)
    ? result
    : {errorCode: 'notWholeNumber'};
}
