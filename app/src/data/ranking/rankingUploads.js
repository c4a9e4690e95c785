import {isSameValue, rankingEndpoints} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {findOtherPhoneTime, getResultTime} from './rankedTimes.js';

/** The time that the server should hold for an upload, or null when it should hold none. */
function getExpectedTime(database, {id: raceId, sentTime}) {
  const time = getResultTime(database, raceId);
  if (!time || sentTime) return time;
  const isUploadedElsewhere =
    database.getRecord('rankingEntry', raceId).isUploaded ||
    findOtherPhoneTime(database, {raceId, raceKey: time.raceKey});
  return isUploadedElsewhere ? null : time;
}

/**
 * The requested uploads whose rows on the server must be deleted, corrected or added, in that order,
 * because the server may refuse an addition for a day. Only deletions are possible without `canSave`.
 */
export function listPendingUploads(database, {canSave}) {
  const uploads = database.listRecords('rankingUpload').filter(upload => upload.isRequested);
  const deletions = uploads.filter(upload => !getExpectedTime(database, upload));
  const saves = uploads.filter(upload => {
    const time = getExpectedTime(database, upload);
    return canSave && time && !isSameValue(time, upload.sentTime);
  });
  return [
    ...deletions,
    ...saves.filter(upload => upload.sentTime),
    ...saves.filter(upload => !upload.sentTime),
  ];
}

export const isAddition = (database, upload) =>
  !upload.sentTime && Boolean(getExpectedTime(database, upload));

export async function sendUpload({api, database}, upload) {
  const {id, rowId} = upload;
  const time = getExpectedTime(database, upload);
  // An upload without `sentTime` may still have a row, if its response was lost.
  if (time) await api.callEndpoint(rankingEndpoints.saveTime, {params: {rowId}, body: time});
  else await api.callEndpoint(rankingEndpoints.deleteTime, {params: {rowId}});

  await database.runTransaction(transaction => {
    if (time) transaction.saveRecord('rankingUpload', {...upload, sentTime: time});
    else transaction.deleteRecord('rankingUpload', id);
    if (time) transaction.saveRecord('rankedTime', {id, time});
    else if (upload.sentTime) transaction.deleteRecord('rankedTime', id);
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
