// Bounds the work on a very long text, and leaves room for white space that collapses.
const MAX_SCANNED_LENGTH = 10_000;

/** One line of at most `maxLength` UTF-16 code units, or null when nothing is left. */
export function normalizeLabel(text, maxLength) {
  const line = text
    .trimStart()
    .slice(0, MAX_SCANNED_LENGTH)
    .replace(/[^!-~\u00a1-\uffff]+/g, ' ')
    .trim();
  return (
    line
      .slice(0, maxLength)
      .replace(/[\ud800-\udbff]$/, '')
      .trimEnd() || null
  );
}
