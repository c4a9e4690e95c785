// Parsers for values as runners type them. Each returns `{value}` or `{errorCode}`.

const GROUPED_INTEGER_PATTERN = /^-?[1-9]\d{0,2}([., '’])\d{3}(\1\d{3})*$/;
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

// NFKC maps full-width digits and no-break spaces to ASCII.
const normalizeText = text => text.normalize('NFKC').replace('−', '-').trim();

/** Accepts `42.2`, `42,2` and `3 000`. */
export function parseDecimal(text) {
  const digits = normalizeText(text).replace(/(\d) (?=\d{3}(\D|$))/g, '$1');
  return DECIMAL_PATTERN.test(digits)
    ? {value: Number(digits.replace(',', '.'))}
    : {errorCode: 'notNumber'};
}

/** Accepts `3000`, `3 000`, `3,000` and `3.000`. */
export function parseWholeNumber(text) {
  const digits = normalizeText(text);
  if (GROUPED_INTEGER_PATTERN.test(digits)) return {value: Number(digits.replace(/[^\d-]/g, ''))};
  const result = parseDecimal(digits);
  return result.errorCode || Number.isInteger(result.value)
    ? result
    : {errorCode: 'notWholeNumber'};
}
