// A ZIP is read by range, so that a large one never passes through memory. A "range reader" is a generator
// that yields `{offset, length}` and is resumed with those bytes, which a caller may fetch asynchronously.
import {TextDecoder} from '@exodus/bytes/encoding.js';
import {CodedError} from '../../../CodedError.js';
import {createDataView} from '../createDataView.js';
import {FILE_LIMITS, MEGABYTE} from '../fileLimits.js';

// Each record's signature and the length of its fixed part.
const END_RECORD = {signature: 0x06054b50, length: 22};
const ZIP64_LOCATOR = {signature: 0x07064b50, length: 20};
const ZIP64_END_RECORD = {signature: 0x06064b50, length: 56};
const DIRECTORY_HEADER = {signature: 0x02014b50, length: 46};
const LOCAL_HEADER = {signature: 0x04034b50, length: 30};

const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const ENCRYPTED_FLAG = 1;
// Directories, and the metadata that macOS adds.
const IGNORED_NAME_PATTERN = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

const getUint64 = (view, offset) =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

const hasRecord = (view, offset, {signature}) =>
  offset >= 0 && view.getUint32(offset, true) === signature;

function assertIntact(condition, offset) {
  if (!condition) throw new CodedError('fileDamaged', `Invalid ZIP record at offset ${offset}.`);
}

function* readRecord(offset, record, sizeBytes) {
  assertIntact(offset + record.length <= sizeBytes, offset);
  const view = createDataView(yield {offset, length: record.length});
  assertIntact(hasRecord(view, 0, record), offset);
  return view;
}

function* locateDirectory(sizeBytes) {
  const length = Math.min(sizeBytes, ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = createDataView(yield {offset: sizeBytes - length, length});
  let endOffset = length - END_RECORD.length;
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset--;
  if (endOffset < 0) throw new CodedError('fileTruncated', 'The ZIP has no end record.');

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      offset: tail.getUint32(endOffset + 16, true),
      length: tail.getUint32(endOffset + 12, true),
    };
  }
  const end = yield* readRecord(getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD, sizeBytes);
  return {offset: getUint64(end, 48), length: getUint64(end, 40)};
}

/** The ZIP64 extra field holds, in this order, the values that do not fit their 32-bit field. */
function applyZip64Values(entry, view, extraOffset, extraEndOffset) {
  let offset = extraOffset;
  while (offset + 4 <= extraEndOffset && view.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const name of ['sizeBytes', 'compressedSizeBytes', 'headerOffset']) {
    if (entry[name] !== ZIP64_PLACEHOLDER || offset + 8 > extraEndOffset) continue;
    entry[name] = getUint64(view, offset);
    offset += 8;
  }
}

/** Appends the entries whose headers lie wholly in `block`, and returns the number of bytes that they take. */
function parseDirectoryBlock(block, blockOffset, entries) {
  const view = createDataView(block);
  const decoder = new TextDecoder();
  let offset = 0;
  while (offset + DIRECTORY_HEADER.length <= block.length) {
    assertIntact(hasRecord(view, offset, DIRECTORY_HEADER), blockOffset + offset);
    const nameOffset = offset + DIRECTORY_HEADER.length;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    const nextOffset = commentOffset + view.getUint16(offset + 32, true);
    if (nextOffset > block.length) break;
    const method = view.getUint16(offset + 10, true);
    const isEncrypted = (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0;
    const entry = {
      name: decoder.decode(block.subarray(nameOffset, extraOffset)).replaceAll('\\', '/'),
      sizeBytes: view.getUint32(offset + 24, true),
      compressedSizeBytes: view.getUint32(offset + 20, true),
      isDeflated: method === DEFLATE_METHOD,
      isSupported: !isEncrypted && (method === DEFLATE_METHOD || method === STORED_METHOD),
      headerOffset: view.getUint32(offset + 42, true),
    };
    if (commentOffset > extraOffset) applyZip64Values(entry, view, extraOffset, commentOffset);
    if (!IGNORED_NAME_PATTERN.test(entry.name)) entries.push(entry);
    offset = nextOffset;
  }
  return offset;
}

/**
 * A range reader for the files in a ZIP of `sizeBytes`, each
 * `{name, sizeBytes, compressedSizeBytes, isDeflated, isSupported, headerOffset}`.
 */
export function* readZipDirectory(sizeBytes) {
  const {maxEntryCount, maxMegabytes} = FILE_LIMITS;
  const directory = yield* locateDirectory(sizeBytes);
  const endOffset = directory.offset + directory.length;
  assertIntact(endOffset <= sizeBytes, directory.offset);
  const entries = [];
  for (let {offset} = directory; offset < endOffset;) {
    const block = yield {offset, length: Math.min(MEGABYTE, endOffset - offset)};
    const parsedLength = parseDirectoryBlock(block, offset, entries);
    assertIntact(parsedLength > 0, offset);
    offset += parsedLength;
    if (entries.length > maxEntryCount || directory.length > maxMegabytes * MEGABYTE) {
      throw new CodedError(
        'archiveTooManyEntries',
        `The ZIP directory exceeds ${maxEntryCount} entries or ${maxMegabytes} MB.`,
        {maxEntryCount},
      );
    }
  }
  return entries;
}

/** A range reader for the `{offset, length}` of the raw data of `entry` in a ZIP of `sizeBytes`. */
export function* locateZipData({headerOffset, compressedSizeBytes}, sizeBytes) {
  const header = yield* readRecord(headerOffset, LOCAL_HEADER, sizeBytes);
  const offset =
    headerOffset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  assertIntact(offset + compressedSizeBytes <= sizeBytes, headerOffset);
  return {offset, length: compressedSizeBytes};
}

/** The result of a range `reader`, for a `readRange` that is synchronous. */
export function runRangeReader(reader, readRange) {
  let step = reader.next();
  while (!step.done) step = reader.next(readRange(step.value));
  return step.value;
}
