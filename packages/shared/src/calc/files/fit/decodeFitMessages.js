// A FIT file is a header, a run of messages and a checksum; another file may follow. A definition message
// gives the layout of the later data messages with its local type. The checksum is not verified: a file
// from a watch whose battery died has none, and is still worth reading.
import {TextDecoder} from '@exodus/bytes/encoding.js';
import {createDataView} from '../createDataView.js';
import {detectFormat} from '../detectFormat.js';
import {MESSAGE_TYPES, STRING_FIELD_NAMES, TIMESTAMP_FIELD_NUMBER} from './fitProfile.js';

const MIN_HEADER_SIZE = 12;
const MIN_PADDING_LENGTH = 16;
const CHECKSUM_SIZE = 2;
const BYTES_PER_STEP = 64 * 1024;
const COMPRESSED_TIME_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_DATA_FLAG = 0x20;
// By base type number. 0 marks strings, floats and 64-bit types, which no numeric field of ours has.
const INTEGER_SIZES = [1, 1, 1, 2, 2, 4, 4, 0, 0, 0, 1, 2, 4, 1];
const SIGNED_FIELD_NAMES = ['lat', 'lon'];
const FIELD_KINDS = {uint8: 1, uint16: 2, uint32: 4, sint32: 5, string: 6};

/** A member of FIELD_KINDS, or undefined. A field may be an array of its type, or shorter than it. */
function getFieldKind(name, size, baseType) {
  if (STRING_FIELD_NAMES.includes(name)) return FIELD_KINDS.string;
  const valueSize = Math.min(size, INTEGER_SIZES[baseType & 0x1f]);
  if (SIGNED_FIELD_NAMES.includes(name)) return valueSize === 4 ? FIELD_KINDS.sint32 : undefined;
  return FIELD_KINDS[`uint${8 * valueSize}`];
}

/** Parses the definition whose header is at `offset`. Returns null if it is invalid or passes `endOffset`. */
function parseDefinition(bytes, view, offset, endOffset) {
  const fieldsOffset = offset + 6;
  if (fieldsOffset > endOffset || bytes[offset + 2] > 1) return null;
  const isLittleEndian = bytes[offset + 2] === 0;
  const type = MESSAGE_TYPES[view.getUint16(offset + 3, isLittleEndian)];
  const fields = [];
  let size = 0;
  let nextOffset = fieldsOffset;
  for (let count = bytes[offset + 5]; count > 0; count--, nextOffset += 3) {
    const fieldNumber = bytes[nextOffset];
    const fieldSize = bytes[nextOffset + 1];
    const name = fieldNumber === TIMESTAMP_FIELD_NUMBER ? 'timestamp' : type?.fields[fieldNumber];
    const kind = name && fieldSize > 0 && getFieldKind(name, fieldSize, bytes[nextOffset + 2]);
    if (kind && fields.every(field => field.name !== name))
      fields.push({name, kind, offset: size, size: fieldSize});
    size += fieldSize;
  }
  if (bytes[offset] & DEVELOPER_DATA_FLAG) {
    for (let count = bytes[nextOffset++]; count > 0; count--, nextOffset += 3) {
      size += bytes[nextOffset + 1];
    }
  }
  return nextOffset > endOffset
    ? null
    : {name: type?.name, isLittleEndian, fields, size, nextOffset};
}

function decodeString(bytes) {
  const endIndex = bytes.indexOf(0);
  return new TextDecoder().decode(endIndex < 0 ? bytes : bytes.subarray(0, endIndex));
}

/** The fields of the data message at `dataOffset`. A type's largest value means that the field is absent. */
function parseFields(bytes, view, dataOffset, {fields, isLittleEndian}) {
  const message = {};
  for (let index = 0; index < fields.length; index++) {
    const field = fields[index];
    const {kind} = field;
    const offset = dataOffset + field.offset;
    let value;
    if (kind === FIELD_KINDS.uint32) {
      if ((value = view.getUint32(offset, isLittleEndian)) === 0xffffffff) continue;
    } else if (kind === FIELD_KINDS.sint32) {
      if ((value = view.getInt32(offset, isLittleEndian)) === 0x7fffffff) continue;
    } else if (kind === FIELD_KINDS.uint8) {
      if ((value = bytes[offset]) === 0xff) continue;
    } else if (kind === FIELD_KINDS.uint16) {
      if ((value = view.getUint16(offset, isLittleEndian)) === 0xffff) continue;
    } else {
      value = decodeString(bytes.subarray(offset, offset + field.size));
    }
    message[field.name] = value;
  }
  return message;
}

/** Decodes the messages from `startOffset` to `endOffset`. Returns false if damage stops it before that. */
function* decodeRangeInSteps(bytes, startOffset, endOffset, onMessage) {
  const view = createDataView(bytes);
  const definitions = [];
  let timestamp;
  let stepEndOffset = startOffset;
  for (let offset = startOffset; offset < endOffset;) {
    if (offset >= stepEndOffset) {
      yield offset / bytes.length;
      stepEndOffset = offset + BYTES_PER_STEP;
    }
    const header = bytes[offset];
    const hasCompressedTime = (header & COMPRESSED_TIME_FLAG) !== 0;
    if (!hasCompressedTime && header & DEFINITION_FLAG) {
      const definition = parseDefinition(bytes, view, offset, endOffset);
      if (definition === null) return false;
      definitions[header & 0x0f] = definition;
      offset = definition.nextOffset;
      continue;
    }
    const definition = definitions[hasCompressedTime ? (header >> 5) & 0x03 : header & 0x0f];
    if (definition === undefined || offset + 1 + definition.size > endOffset) return false;
    const message = parseFields(bytes, view, offset + 1, definition);
    // A compressed header holds the low five bits of a time less than 32 s after the previous one.
    if (hasCompressedTime) message.timestamp = timestamp + ((header - timestamp) & 0x1f);
    timestamp = message.timestamp ?? timestamp;
    if (definition.name !== undefined) onMessage(definition.name, message);
    offset += 1 + definition.size;
  }
  return true;
}

/** The length of an unclosed file without the zeros that fill its last block, which would pass for records. */
function findWrittenLength(bytes) {
  let length = bytes.length;
  while (bytes[length - 1] === 0) length--;
  return bytes.length - length >= MIN_PADDING_LENGTH ? length : bytes.length;
}

/**
 * Calls `onMessage(name, fields)` for each message of MESSAGE_TYPES. Returns false if the file is cut off,
 * damaged or was never closed, after passing on the messages before that place.
 */
export function* decodeFitMessagesInSteps(bytes, onMessage) {
  let offset = 0;
  while (detectFormat(bytes.subarray(offset, offset + MIN_HEADER_SIZE)) === 'fit') {
    const dataSize = createDataView(bytes).getUint32(offset + 4, true);
    const startOffset = offset + Math.max(MIN_HEADER_SIZE, bytes[offset]);
    // A watch writes the data size when it closes the file.
    const isClosed = dataSize > 0 && startOffset + dataSize <= bytes.length;
    const endOffset = isClosed ? startOffset + dataSize : findWrittenLength(bytes);
    const isIntact = yield* decodeRangeInSteps(bytes, startOffset, endOffset, onMessage);
    if (!isIntact || !isClosed) return false;
    offset = endOffset + CHECKSUM_SIZE;
  }
  return true;
}
