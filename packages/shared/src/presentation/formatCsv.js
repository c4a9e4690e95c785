import Papa from 'papaparse';

// Papa's own pattern misses a formula in a cell of several lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/**
 * CSV text of `rows` for a spreadsheet. A string that would be run as a formula gets a leading
 * apostrophe. Strings are quoted, because some locales also split at semicolons, and the byte order
 * mark makes Excel read UTF-8.
 */
export function formatCsv(rows) {
  const needsQuotes = value => typeof value === 'string' && value !== '';
  return `\ufeff${Papa.unparse(rows, {quotes: needsQuotes, escapeFormulae: FORMULA_PATTERN})}\r\n`;
}
