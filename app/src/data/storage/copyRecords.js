import {listBlobFieldNames, recordTypes} from '@ridgepace/shared';

// Small, because the tracks of one batch are in memory together.
const BATCH_SIZE = 20;

/** Resolves to `[fieldName, text]` for each blob field. A damaged blob must not cost its record. */
function readBlobTexts(database, type, record) {
  const readText = reference =>
    database
      .readBlob(reference)
      .catch(error => (error.code === 'blobUnreadable' ? null : Promise.reject(error)));
  return Promise.all(
    listBlobFieldNames(record).map(async name => [name, await readText(record[name])]),
  );
}

async function copyBatch({source, target}, type, records) {
  const blobTexts = await Promise.all(records.map(record => readBlobTexts(source, type, record)));
  await target.runTransaction(transaction => {
    for (const [index, record] of records.entries()) {
      const references = blobTexts[index].map(([name, text]) => [
        name,
        text === null ? null : transaction.createBlob(text),
      ]);
      transaction.saveRecord(type, {...record, ...Object.fromEntries(references)});
    }
  });
}

/**
 * Copies the records that sync, and the ranking row ids, between two accounts' databases. A record that
 * `target` already has stays as it is, so an interrupted copy can be repeated.
 */
export async function copyRecords({source, target}) {
  for (const [type, {isSynced}] of Object.entries(recordTypes)) {
    const existingIds = new Set(await target.listRecordIds(type));
    const records = (await source.loadAllRecords(type)).filter(
      record => (isSynced(record) || type === 'rankingUpload') && !existingIds.has(record.id),
    );
    for (let index = 0; index < records.length; index += BATCH_SIZE) {
      await copyBatch({source, target}, type, records.slice(index, index + BATCH_SIZE));
    }
  }
}
