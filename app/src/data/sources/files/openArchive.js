import {
  CodedError,
  FILE_LIMITS,
  assertFileSize,
  createInflater,
  detectFormat,
  gunzipInSteps,
  inflateEntryInSteps,
  joinChunks,
  locateZipData,
  readZipDirectory,
  runSteps,
  sumBy,
} from '@ridgepace/shared';

const MEGABYTE = 2 ** 20;
// Garmin's export has two levels, and may have been zipped again.
const MAX_DEPTH = 3;
// TCX, the most repetitive format, shrinks about 25 times.
const MAX_INFLATION_RATIO = 100;
const MIN_INFLATION_LIMIT_BYTES = 128 * MEGABYTE;
const MAX_INNER_ARCHIVE_BYTES = 4096 * MEGABYTE;
// A larger inner archive is inflated into a temporary file.
const MAX_IN_MEMORY_BYTES = 8 * MEGABYTE;
// One read then covers an entry's header and its first bytes.
const MIN_READ_LENGTH = 2048;
const HEAD_LENGTH = 1024;

const createBytesReader = bytes => ({
  sizeBytes: bytes.length,
  readRange: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** What an archive and those inside it have used of their common limits. */
function createUsage(sizeBytes) {
  const maxBytes = Math.max(MIN_INFLATION_LIMIT_BYTES, MAX_INFLATION_RATIO * sizeBytes);
  const {maxEntryCount} = FILE_LIMITS;
  let totalBytes = 0;
  let totalEntryCount = 0;
  return {
    addBytes(byteCount, maxByteCount = Infinity) {
      if ((totalBytes += byteCount) <= maxBytes && byteCount <= maxByteCount) return;
      throw new CodedError('archiveTooLarge', `${sizeBytes} bytes inflate to over ${totalBytes}.`);
    },
    addEntries(entryCount) {
      if ((totalEntryCount += entryCount) <= maxEntryCount) return;
      const message = `The archives have over ${maxEntryCount} entries.`;
      throw new CodedError('archiveTooManyEntries', message, {maxEntryCount});
    },
  };
}

function createBufferedRead(reader) {
  let block = {offset: 0, bytes: new Uint8Array(0)};
  return async function readRange({offset, length}) {
    if (length > MIN_READ_LENGTH) return reader.readRange(offset, length);
    if (offset < block.offset || offset + length > block.offset + block.bytes.length) {
      block = {offset, bytes: await reader.readRange(offset, MIN_READ_LENGTH)};
    }
    return block.bytes.subarray(offset - block.offset, offset - block.offset + length);
  };
}

/** Opens the ZIP behind `reader`, a `{sizeBytes, readRange}`, by reading only its directory. */
export async function openArchive(
  job,
  reader,
  {depth = 1, usage = createUsage(reader.sizeBytes)} = {},
) {
  const readRange = createBufferedRead(reader);
  async function runRangeReader(rangeReader) {
    let step = rangeReader.next();
    while (!step.done) {
      await job.reportProgress();
      step = rangeReader.next(await readRange(step.value));
    }
    return step.value;
  }
  const locateEntry = entry => runRangeReader(locateZipData(entry, reader.sizeBytes));

  /** The content of `entry`, also unpacked if it is a gzip file. */
  async function readEntry(entry) {
    assertFileSize(Math.max(entry.sizeBytes, entry.compressedSizeBytes));
    const rawBytes = await readRange(await locateEntry(entry));
    // Entries can overlap, so even stored ones count.
    usage.addBytes(rawBytes.length);
    const bytes = await job.runSteps(inflateEntryInSteps(entry, rawBytes, usage.addBytes));
    return detectFormat(bytes) === 'gzip'
      ? job.runSteps(gunzipInSteps(bytes, usage.addBytes))
      : bytes;
  }

  /** The first bytes of `entry`. There are none if they lie in a long uncompressed block. */
  async function peekEntry(entry) {
    const {offset, length} = await locateEntry(entry);
    const rawBytes = await readRange({offset, length: Math.min(length, HEAD_LENGTH)});
    if (!entry.isDeflated) return rawBytes;
    const chunks = [];
    runSteps(createInflater({onData: chunk => chunks.push(chunk)})(rawBytes, false));
    const bytes = joinChunks(chunks);
    usage.addBytes(bytes.length);
    return bytes.subarray(0, HEAD_LENGTH);
  }

  async function inflateToFile(entry, file) {
    const {offset, length} = await locateEntry(entry);
    const chunks = [];
    const pushInSteps = createInflater({maxBytes: Infinity, onData: chunk => chunks.push(chunk)});
    for (let readLength = 0; readLength < length; readLength += MEGABYTE) {
      const remainingLength = length - readLength;
      const input = await readRange({
        offset: offset + readLength,
        length: Math.min(MEGABYTE, remainingLength),
      });
      const steps = pushInSteps(input, remainingLength <= MEGABYTE);
      while (!steps.next().done) {
        const pendingLength = sumBy(chunks, chunk => chunk.length);
        if (file.sizeBytes + pendingLength > entry.sizeBytes) {
          throw new CodedError('fileDamaged', `The entry exceeds its size of ${entry.sizeBytes}.`);
        }
        if (pendingLength >= MEGABYTE) await file.appendBytes(joinChunks(chunks.splice(0)));
        await job.reportProgress();
      }
    }
    if (chunks.length > 0) await file.appendBytes(joinChunks(chunks));
  }

  /** Opens the ZIP in `entry` for the duration of `processArchive(archive)`. */
  async function withInnerArchive(entry, processArchive) {
    if (depth >= MAX_DEPTH) {
      throw new CodedError('archiveTooDeep', `Archives are nested more than ${MAX_DEPTH} deep.`);
    }
    const processReader = async innerReader =>
      processArchive(await openArchive(job, innerReader, {depth: depth + 1, usage}));
    if (!entry.isSupported || (entry.isDeflated && entry.sizeBytes <= MAX_IN_MEMORY_BYTES)) {
      return processReader(createBytesReader(await readEntry(entry)));
    }
    usage.addBytes(
      entry.isDeflated ? entry.sizeBytes : entry.compressedSizeBytes,
      MAX_INNER_ARCHIVE_BYTES,
    );
    if (!entry.isDeflated) {
      const {offset, length} = await locateEntry(entry);
      return processReader({
        sizeBytes: length,
        readRange: (innerOffset, innerLength) =>
          reader.readRange(offset + innerOffset, innerLength),
      });
    }
    const file = await job.services.filePicker.createTemporaryFile();
    try {
      await inflateToFile(entry, file);
      return await processReader(file);
    } finally {
      await file.close();
    }
  }

  const entries = await runRangeReader(readZipDirectory(reader.sizeBytes));
  usage.addEntries(entries.length);
  return {entries, readEntry, peekEntry, withInnerArchive};
}
