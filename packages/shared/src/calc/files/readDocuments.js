import {CodedError} from '../../CodedError.js';
import {gunzipInSteps, inflateEntryInSteps} from './containers/inflate.js';
import {locateZipData, readZipDirectory, runRangeReader} from './containers/zip.js';
import {detectFormat, isBlank} from './detectFormat.js';
import {assertFileSize, assertPointCount} from './fileLimits.js';
import {readFitInSteps} from './fit/readFit.js';
import {readGeoJsonInSteps} from './readGeoJson.js';
import {readXmlInSteps} from './xml/readXml.js';

// Each takes `(bytes, {isCourse})` and returns a track document. For a course it may skip times and heart rates.
const READERS_BY_FORMAT = {fit: readFitInSteps, xml: readXmlInSteps, json: readGeoJsonInSteps};

// Pictures and documents beside the track files are not worth inflating.
const ATTACHMENT_NAME_PATTERN = /\.(jpe?g|png|gif|webp|heic|mp4|mov|pdf|dae)$/i;
const NO_TRACK_FILE_CODES = ['fileEmpty', 'fileUnknownFormat', 'fileIsWebPage'];
const MAX_READ_ENTRY_COUNT = 200;

/** `usage` holds the sizes so far, because the limits apply to all files of an archive together. */
function* readDocumentInSteps(fileBytes, options, usage) {
  const bytes = detectFormat(fileBytes) === 'gzip' ? yield* gunzipInSteps(fileBytes) : fileBytes;
  assertFileSize((usage.sizeBytes += Math.max(bytes.length, fileBytes.length)));
  if (isBlank(bytes)) throw new CodedError('fileEmpty', 'The file has no content.');
  const readInSteps = READERS_BY_FORMAT[detectFormat(bytes)];
  if (!readInSteps) throw new CodedError('fileUnknownFormat', 'No reader knows the first bytes.');
  const document = yield* readInSteps(bytes, options);
  usage.pointCount += document.waypoints.length;
  for (const line of document.lines) usage.pointCount += Math.max(1, line.lats.length);
  assertPointCount(usage.pointCount);
  return document;
}

function* readArchiveInSteps(bytes, options, usage) {
  const readRange = ({offset, length}) => bytes.subarray(offset, offset + length);
  const entries = runRangeReader(readZipDirectory(bytes.length), readRange).filter(
    entry => !ATTACHMENT_NAME_PATTERN.test(entry.name),
  );
  if (entries.length > MAX_READ_ENTRY_COUNT) {
    throw new CodedError('archiveTooManyEntries', `The archive has ${entries.length} entries.`, {
      maxEntryCount: MAX_READ_ENTRY_COUNT,
    });
  }
  const documents = [];
  for (const entry of entries) {
    const rawBytes = readRange(runRangeReader(locateZipData(entry, bytes.length), readRange));
    const entryBytes = yield* inflateEntryInSteps(entry, rawBytes);
    try {
      documents.push(yield* readDocumentInSteps(entryBytes, options, usage));
    } catch (error) {
      if (!NO_TRACK_FILE_CODES.includes(error.code)) throw error;
    }
  }
  if (documents.length === 0) {
    throw new CodedError(
      'archiveNoTrackFile',
      `None of ${entries.length} entries is a track file.`,
    );
  }
  return documents;
}

/** The track documents in `bytes`: one for a plain or gzipped file, and one per track file of a ZIP. */
export function* readDocumentsInSteps(bytes, options) {
  assertFileSize(bytes.length);
  const usage = {sizeBytes: 0, pointCount: 0};
  return detectFormat(bytes) === 'zip'
    ? yield* readArchiveInSteps(bytes, options, usage)
    : [yield* readDocumentInSteps(bytes, options, usage)];
}
