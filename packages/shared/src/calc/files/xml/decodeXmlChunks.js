import {TextDecoder} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer/sniffer';
import {CodedError} from '../../../CodedError.js';
import {FILE_LIMITS, MEGABYTE, createComplexityError} from '../fileLimits.js';

export const CHUNK_SIZE_BYTES = 64 * 1024;
const MAX_PENDING_LENGTH = FILE_LIMITS.maxTokenMegabytes * MEGABYTE;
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
 * Yields the text of `bytes` as `{text, fraction}`. Each chunk but the last ends with the "<"
 * of a piece of markup, so saxen buffers only that character: it counts lines from the start of its
 * buffer, and scans the buffer again on every write.
 */
export function* decodeXmlChunks(bytes) {
  const encoding = getEncoding(bytes, {defaultEncoding: 'utf-8'});
  if (encoding === 'replacement') {
    throw new CodedError('fileUnknownFormat', 'The declared encoding is not supported.');
  }
  const decoder = new TextDecoder(encoding);
  // After the first chunk, `pendingText` starts with the "<" that has already been yielded.
  let pendingText = '';
  let startIndex = 0;
  for (let offset = 0, isLast = false; !isLast;) {
    if (pendingText.length > MAX_PENDING_LENGTH) throw createComplexityError('maxTokenMegabytes');
    // Growing with the pending text keeps the time linear for a token of any length.
    const endOffset =
      offset +
      Math.max(
        CHUNK_SIZE_BYTES,
        Math.min(pendingText.length, MAX_PENDING_LENGTH - pendingText.length),
      );
    isLast = endOffset >= bytes.length;
    pendingText += decoder.decode(bytes.subarray(offset, endOffset), {stream: !isLast});
    offset = endOffset;
    const endIndex = isLast ? pendingText.length : findLastMarkupIndex(pendingText) + 1;
    if (endIndex === startIndex && !isLast) continue;
    const text = pendingText.slice(startIndex, endIndex);
    yield {text, fraction: isLast ? 1 : offset / bytes.length};
    pendingText = pendingText.slice(endIndex - 1);
    startIndex = 1;
  }
}

/** The number of the line on which the chunk with `chunkIndex` starts. Only an error needs it. */
export function findChunkLine(bytes, chunkIndex) {
  const chunks = decodeXmlChunks(bytes);
  let line = 1;
  for (let index = 0; index < chunkIndex; index++) {
    const {text} = chunks.next().value;
    const lineEnd = text.includes('\n') ? '\n' : '\r';
    for (
      let offset = text.indexOf(lineEnd);
      offset >= 0;
      offset = text.indexOf(lineEnd, offset + 1)
    )
      line++;
  }
  return line;
}
