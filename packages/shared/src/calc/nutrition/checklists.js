// A bullet, a box or "1." before an item. A bare number is a quantity, as in "2 headlamps".
const LIST_MARKER_PATTERN = /^(?:[•·▪◦●☐☑✓✔]\s*|[-–—*]\s+|\[[ x]?\]\s*|\d{1,3}[.)]\s+)+/i;

/** Names are equal regardless of case and of how accents are encoded. */
export const getNameKey = name => name.normalize('NFKC').toLowerCase();

/** The item names in typed or pasted `text`: one per line, without list markers. */
export const parseChecklistText = text =>
  text
    .split(/[\r\n\u2028\u2029]+/)
    .map(line => line.replace(/\s+/g, ' ').trim().replace(LIST_MARKER_PATTERN, ''))
    .filter(Boolean);

/**
 * Maps the id of each of `sourceBags` to that of one of `targetBags`: the nearest by `courseShare`
 * with the same name, else the nearest that is still free. Bags are `{id, name, courseShare}`.
 */
export function matchBags(sourceBags, targetBags) {
  const pairs = sourceBags.flatMap(source =>
    targetBags.map(target => ({
      source,
      target,
      cost:
        Math.abs(source.courseShare - target.courseShare) +
        (getNameKey(source.name) === getNameKey(target.name) ? 0 : 1),
    })),
  );
  const targetIds = new Map();
  const usedIds = new Set();
  for (const {source, target} of pairs.sort((first, second) => first.cost - second.cost)) {
    if (targetIds.has(source.id) || usedIds.has(target.id)) continue;
    targetIds.set(source.id, target.id);
    usedIds.add(target.id);
  }
  return targetIds;
}
