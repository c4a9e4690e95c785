import {TextDecoder} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer/sniffer';
import {createRootElementError} from './formatErrors.js';

export const CHUNK_SIZE_BYTES = 64 * 1024;
const SECTION_DELIMITERS = [
  ['<!--', '-->'],
  ['<![CDATA[', ']]>'],
  ['<?', '?>'],
];

/** Index of the last "<" that is not inside a comment, CDATA section or processing instruction. */
function findLastMarkupIndex(text) {
  const lastIndex = text.lastIndexOf('<');
  if (!text.includes('!') && !text.includes('?')) return lastIndex;
  const pattern = /<[!?]/g;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const {index} = match;
    const delimiters = SECTION_DELIMITERS.find(([opening]) => text.startsWith(opening, index));
    if (!delimiters) continue;
    const closingIndex = text.indexOf(delimiters[1], index);
    if (closingIndex < 0 || closingIndex > lastIndex) return index;
    pattern.lastIndex = closingIndex;
  }
  return lastIndex;
}

/**
 * Yields the text of `bytes` as `{text, firstLine, fraction}`. Each chunk but the last ends with the "<"
 * of a piece of markup, so saxen buffers only that character: it counts lines from the start of its
 * buffer, and scans the buffer again on every write.
 */
export function* decodeXmlChunks(bytes) {
  const encoding = getEncoding(bytes, {defaultEncoding: 'utf-8'});
  if (encoding === 'replacement') throw createRootElementError(null);
  const decoder = new TextDecoder(encoding);
  // After the first chunk, `pendingText` starts with the "<" that has already been yielded.
  let pendingText = '';
  let startIndex = 0;
  let firstLine = 1;
  for (let offset = 0, isLast = false; !isLast;) {
    // Growing with the pending text keeps the time linear for a token of any length.
    const endOffset = offset + Math.max(CHUNK_SIZE_BYTES, pendingText.length);
    isLast = endOffset >= bytes.length;
    pendingText += decoder.decode(bytes.subarray(offset, endOffset), {stream: !isLast});
    offset = endOffset;
    const endIndex = isLast ? pendingText.length : findLastMarkupIndex(pendingText) + 1;
    if (endIndex === startIndex && !isLast) continue;
    const text = pendingText.slice(startIndex, endIndex);
    yield {text, firstLine, fraction: isLast ? 1 : offset / bytes.length};
    pendingText = pendingText.slice(endIndex - 1);
    startIndex = 1;
    firstLine += text.split(text.includes('\n') ? '\n' : '\r').length - 1;
  }
}
