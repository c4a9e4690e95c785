import {
  buildRaceKey,
  classifyTerrain,
  communityTimeSchema,
  isSameValue,
  rankingEndpoints,
} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';

/** The time that the server should hold for `upload`, or null when it should hold none. */
function getExpectedTime(database, upload) {
  const [race, result, entry] = ['race', 'raceResult', 'rankingEntry'].map(type =>
    database.getRecord(type, upload.id),
  );
  const isUploadedElsewhere = entry?.isUploaded && !upload.sentTime;
  if (!race || !result || !entry || isUploadedElsewhere) return null;
  const time = {
    raceKey: buildRaceKey(entry.publicName, race.date),
    finishS: result.finishS,
    terrainClass: classifyTerrain(race),
  };
  // A DNF has no finish time and fails the schema.
  return communityTimeSchema.safeParse(time).data ?? null;
}

/** A requested upload whose row on the server must be saved, corrected or deleted. */
export function findPendingUpload(database) {
  return database.listRecords('rankingUpload').find(upload => {
    if (!upload.isRequested) return false;
    const time = getExpectedTime(database, upload);
    return !time || !isSameValue(time, upload.sentTime);
  });
}

export async function sendUpload({api, database}, upload) {
  const {id, rowId} = upload;
  const time = getExpectedTime(database, upload);
  // An upload without `sentTime` may still have a row, if its response was lost.
  if (time) await api.callEndpoint(rankingEndpoints.saveTime, {params: {rowId}, body: time});
  else await api.callEndpoint(rankingEndpoints.deleteTime, {params: {rowId}});

  await database.runTransaction(transaction => {
    if (time) transaction.saveRecord('rankingUpload', {...upload, sentTime: time});
    else transaction.deleteRecord('rankingUpload', id);
    if ((time || upload.sentTime) && database.getRecord('rankingEntry', id)) {
      transaction.saveRecord('rankingEntry', {id, isUploaded: Boolean(time)});
    }
  });
}

/** Saves the race's public name and, with `shouldUpload`, queues its finish time. */
export function saveRankingEntry(database, {raceId, publicName, shouldUpload}) {
  return database.runTransaction(transaction => {
    transaction.saveRecord('rankingEntry', {id: raceId, publicName});
    if (!shouldUpload) return;
    const rowId = database.getRecord('rankingUpload', raceId)?.rowId ?? createUuid();
    transaction.saveRecord('rankingUpload', {id: raceId, rowId, isRequested: true});
  });
}

/** Each `rowId` is kept, so that a later upload replaces a row whose response was lost. */
export async function cancelQueuedUploads(database) {
  const queuedUploads = database
    .listRecords('rankingUpload')
    .filter(upload => upload.isRequested && !upload.sentTime);
  if (queuedUploads.length === 0) return;
  await database.runTransaction(transaction => {
    for (const {id, rowId} of queuedUploads) {
      transaction.saveRecord('rankingUpload', {id, rowId, isRequested: false});
    }
  });
}
