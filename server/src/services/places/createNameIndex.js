export const PREFIX_LENGTH = 2;

/** One string per bucket takes a fraction of the memory of an object per name. */
function packBucket({names, itemIndexes}) {
  let endOffset = 1;
  return {
    // Decoding it again stores ASCII text in one byte per character.
    content: Buffer.from(`| ${names.join('| ')}|`).toString(),
    endOffsets: new Uint32Array(names.map(name => (endOffset += name.length + 2))),
    itemIndexes: new Uint32Array(itemIndexes),
  };
}

/**
 * `entries` yields `{name, itemIndex}` with a normalised name; an item may have several. A name is
 * indexed under each of its words, or only the first `maxWordCount`.
 */
export function createNameIndex(entries, maxWordCount) {
  const buckets = new Map();
  for (const {name, itemIndex} of entries) {
    for (const word of name.split(' ', maxWordCount)) {
      const prefix = word.slice(0, PREFIX_LENGTH);
      if (!buckets.has(prefix)) buckets.set(prefix, {names: [], itemIndexes: []});
      const {names, itemIndexes} = buckets.get(prefix);
      names.push(name);
      itemIndexes.push(itemIndex);
    }
  }
  for (const [prefix, bucket] of buckets) buckets.set(prefix, packBucket(bucket));

  /** Returns `{itemIndex, isNameStart, isWordEnd, isNameEnd}` for each word that starts with `text`. */
  return function findMatches(text) {
    const {
      content = '',
      endOffsets,
      itemIndexes,
    } = buckets.get(text.slice(0, PREFIX_LENGTH).trim()) ?? {};
    const pattern = ` ${text}`;
    const matches = [];
    let nameIndex = 0;
    let offset = -1;
    while ((offset = content.indexOf(pattern, offset + 1)) !== -1) {
      while (endOffsets[nameIndex] <= offset) nameIndex++;
      const nextCharacter = content[offset + pattern.length];
      matches.push({
        itemIndex: itemIndexes[nameIndex],
        isNameStart: content[offset - 1] === '|',
        isWordEnd: nextCharacter === '|' || nextCharacter === ' ',
        isNameEnd: nextCharacter === '|',
      });
    }
    return matches;
  };
}
