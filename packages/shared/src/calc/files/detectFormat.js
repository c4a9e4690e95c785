const SIGNATURES = [
  {format: 'fit', offset: 8, text: '.FIT'},
  {format: 'gzip', offset: 0, text: '\x1f\x8b'},
  {format: 'zip', offset: 0, text: 'PK\x03\x04'},
  // An archive without entries.
  {format: 'zip', offset: 0, text: 'PK\x05\x06'},
];
const FORMATS_BY_FIRST_CHARACTER = {'<': 'xml', '{': 'json', '[': 'json'};
// White space, byte order marks and the zero bytes of UTF-16.
const PADDING_BYTES = new Set([0x00, 0x09, 0x0a, 0x0d, 0x20, 0xef, 0xbb, 0xbf, 0xfe, 0xff]);
const MAX_PADDING_LENGTH = 128 * 1024;

const findFirstContentByte = bytes =>
  bytes.subarray(0, MAX_PADDING_LENGTH).find(byte => !PADDING_BYTES.has(byte));

export const isBlank = bytes => findFirstContentByte(bytes) === undefined;

/** 'fit', 'gzip', 'zip', 'xml', 'json' or null, from the first bytes of a file. */
export function detectFormat(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  return (
    SIGNATURES.find(({offset, text}) => header.startsWith(text, offset))?.format ??
    FORMATS_BY_FIRST_CHARACTER[String.fromCharCode(findFirstContentByte(bytes))] ??
    null
  );
}
