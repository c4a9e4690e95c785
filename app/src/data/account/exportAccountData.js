import {
  decodeCourse,
  decodeTrack,
  getLocalDate,
  listBlobFieldNames,
  recordTypes,
  sumBy,
} from '@ridgepace/shared';

const EXPORT_FORMAT_VERSION = 1;
const WRITE_BUFFER_LENGTH = 500_000;
const DEVICE_STATE_TYPES = ['localValue', 'raceCache', 'rankingUpload'];
const BLOB_DECODERS = {course: decodeCourse, track: decodeTrack};

async function readDecodedBlob(database, fieldName, reference) {
  try {
    const text = await database.readBlob(reference);
    return BLOB_DECODERS[fieldName]?.(text) ?? text;
  } catch (error) {
    // One damaged track must not block the export of everything else.
    if (error.code !== 'blobUnreadable' && error.code !== 'storageTooNew') throw error;
    return {error: error.code};
  }
}

async function serializeRecord(database, record) {
  const blobs = {};
  for (const name of listBlobFieldNames(record)) {
    blobs[name] = await readDecodedBlob(database, name, record[name]);
  }
  return JSON.stringify({...record, ...blobs});
}

/** Writes in parts, because years of decoded tracks do not fit in one string. */
async function writeDocument({database, metadata, appendText, onProgress}) {
  const types = Object.keys(recordTypes).filter(type => !DEVICE_STATE_TYPES.includes(type));
  const recordLists = await Promise.all(types.map(type => database.loadAllRecords(type)));
  const totalCount = sumBy(recordLists, records => records.length);
  let writtenCount = 0;
  let buffer = `{"metadata":${JSON.stringify(metadata)},"records":{`;

  for (const [typeIndex, type] of types.entries()) {
    buffer += `${typeIndex > 0 ? ',' : ''}\n"${type}":[`;
    for (const [index, record] of recordLists[typeIndex].entries()) {
      buffer += `${index > 0 ? ',' : ''}\n${await serializeRecord(database, record)}`;
      writtenCount++;
      if (buffer.length < WRITE_BUFFER_LENGTH) continue;
      await appendText(buffer);
      buffer = '';
      onProgress?.(writtenCount / totalCount);
    }
    buffer += ']';
  }
  await appendText(`${buffer}}}\n`);
}

/** Shares every record, with decoded courses and tracks, as one JSON file. `onProgress` takes 0 to 1. */
export function exportAccountData({database, services, session}, onProgress) {
  const nowMs = services.clock.getNowMs();
  const metadata = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    email: session.store.getState().user.email,
  };
  return services.shareSheet.shareFile({
    fileName: `ridgepace-${getLocalDate(nowMs)}.json`,
    mimeType: 'application/json',
    writeContent: appendText => writeDocument({database, metadata, appendText, onProgress}),
  });
}
