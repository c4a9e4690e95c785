import {
  applyActivityFlag,
  buildActivityId,
  isSameRecording,
  selectMissingFields,
} from '@ridgepace/shared';

export const getImportedActivityId = externalId => buildActivityId('manual', externalId);

/**
 * Saves `items`, each `{fields, trackText, externalId, isCompletion}`, in one transaction. An activity that
 * is already stored only receives what it lacks, and an item with `isCompletion` creates none. Resolves to
 * the status of each: 'imported', 'completed' if it gained a track, or 'duplicate'.
 */
export async function saveImportedActivities(database, items) {
  const ids = items.map(item => getImportedActivityId(item.externalId));
  const storedRecords = await database.readRecords(ids.map(id => ({type: 'activity', id})));
  const recordsById = new Map(ids.map((id, index) => [id, storedRecords[index]]));

  function saveItem(transaction, {fields, trackText, externalId, isCompletion}, id) {
    const stored = recordsById.get(id);
    if (!stored) {
      if (isCompletion) return 'duplicate';
      const track = trackText ? transaction.createBlob(trackText) : null;
      recordsById.set(id, {...fields, id, source: 'manual', externalId, track});
      transaction.createRecord('activity', recordsById.get(id));
      return 'imported';
    }
    const flag = database.getRecord('activityFlag', id);
    const changes = selectMissingFields(applyActivityFlag(stored, flag), fields);
    if (trackText && !stored.track && isSameRecording(stored, fields)) {
      changes.track = transaction.createBlob(trackText);
    }
    recordsById.set(id, {...stored, ...changes});
    if (Object.keys(changes).length > 0) transaction.saveRecord('activity', {...changes, id});
    return changes.track ? 'completed' : 'duplicate';
  }

  let statuses;
  await database.runTransaction(transaction => {
    statuses = items.map((item, index) => saveItem(transaction, item, ids[index]));
  });
  return statuses;
}
