import {Gunzip, Inflate} from 'fflate';
import {CodedError, wrapError} from '../../../CodedError.js';
import {FILE_LIMITS, MEGABYTE, assertFileSize} from '../fileLimits.js';

// DEFLATE expands at most 1,032 times, so one step gives at most 8 MB.
const INPUT_STEP_BYTES = 8 * 1024;
// fflate copies all unconsumed input on each push, so data after the end of a stream takes quadratic time.
const MAX_IDLE_BYTES = 256 * 1024;

/**
 * Returns the steps `pushInSteps(chunk, isLast)`, which inflate the next `chunk` of a raw DEFLATE or gzip
 * stream and pass the output to `onData`. They throw once the output exceeds `maxBytes`.
 */
export function createInflater({isGzip, maxBytes = FILE_LIMITS.maxMegabytes * MEGABYTE, onData}) {
  const outputs = [];
  const stream = new (isGzip ? Gunzip : Inflate)(output => outputs.push(output));
  let sizeBytes = 0;
  let idleBytes = 0;

  return function* pushInSteps(chunk, isLast) {
    let offset = 0;
    do {
      const input = chunk.subarray(offset, (offset += INPUT_STEP_BYTES));
      try {
        stream.push(input, isLast && offset >= chunk.length);
      } catch (error) {
        throw wrapError('fileDamaged', error);
      }
      idleBytes += input.length;
      for (const output of outputs.splice(0).filter(({length}) => length > 0)) {
        assertFileSize((sizeBytes += output.length), maxBytes / MEGABYTE);
        idleBytes = 0;
        onData(output);
      }
      if (idleBytes > MAX_IDLE_BYTES) {
        throw new CodedError('fileDamaged', `${idleBytes} compressed bytes gave no output.`);
      }
      yield;
    } while (offset < chunk.length);
  };
}

export function joinChunks(chunks) {
  const output = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}

/** `countBytes(length)`, if given, is called for each chunk of output, and can throw to end the work. */
function* inflateInSteps(bytes, isGzip, countBytes) {
  const chunks = [];
  function onData(chunk) {
    countBytes?.(chunk.length);
    chunks.push(chunk);
  }
  yield* createInflater({isGzip, onData})(bytes, true);
  return joinChunks(chunks);
}

export const gunzipInSteps = (bytes, countBytes) => inflateInSteps(bytes, true, countBytes);

/** The content of the ZIP `entry` whose data is `rawBytes`. */
export function* inflateEntryInSteps(entry, rawBytes, countBytes) {
  if (!entry.isSupported) {
    throw new CodedError('archiveUnsupported', 'The entry is encrypted or not DEFLATE-compressed.');
  }
  assertFileSize(entry.sizeBytes);
  const bytes = entry.isDeflated ? yield* inflateInSteps(rawBytes, false, countBytes) : rawBytes;
  if (bytes.length !== entry.sizeBytes) {
    throw new CodedError('fileDamaged', `Read ${bytes.length} bytes; expected ${entry.sizeBytes}.`);
  }
  return bytes;
}
