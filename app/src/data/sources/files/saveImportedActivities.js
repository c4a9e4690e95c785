import {
  EDITABLE_ACTIVITY_FIELDS,
  addRecordedValues,
  applyActivityFlag,
  buildActivityId,
  pickFields,
  selectImprovedFields,
} from '@ridgepace/shared';
import {recoverEdits} from '../../activities/recoverEdits.js';

export const getImportedActivityId = externalId => buildActivityId('manual', externalId);

/**
 * Saves `items`, each `{fields, trackText, externalId, isCompletion, canRestore}`, in one transaction. An
 * activity that is already stored only receives what improves it. An item with `isCompletion` creates none,
 * and only one with `canRestore` creates an activity that the runner has deleted. Resolves to the status of
 * each: 'imported', 'completed' if it gained a track, 'duplicate' or 'deleted'.
 */
export async function saveImportedActivities(runtime, items) {
  const {database} = runtime;
  const ids = items.map(item => getImportedActivityId(item.externalId));
  const storedRecords = await database.readRecords(ids.map(id => ({type: 'activity', id})));
  const recordsById = new Map(ids.map((id, index) => [id, storedRecords[index]]));
  await recoverEdits(runtime, storedRecords.filter(Boolean));

  function saveItem(transaction, {fields, trackText = null, externalId, ...item}, id) {
    const stored = recordsById.get(id);
    const flag = database.getRecord('activityFlag', id);
    if (!stored) {
      if (item.isCompletion) return 'duplicate';
      if (flag?.isDeleted && !item.canRestore) return 'deleted';
      if (flag?.isDeleted) transaction.deleteRecord('activityFlag', id);
      const track = trackText && transaction.createBlob(trackText);
      const recordedValues = pickFields(fields, EDITABLE_ACTIVITY_FIELDS);
      recordsById.set(id, {...fields, id, source: 'manual', externalId, track, recordedValues});
      transaction.createRecord('activity', recordsById.get(id));
      return 'imported';
    }
    const member = applyActivityFlag(stored, flag);
    const improvedFields = selectImprovedFields(member, {...fields, track: trackText});
    if (Object.keys(improvedFields).length === 0) return 'duplicate';
    const changes = addRecordedValues(member, improvedFields);
    if (changes.track) changes.track = transaction.createBlob(trackText);
    recordsById.set(id, {...stored, ...changes});
    transaction.saveRecord('activity', {...changes, id});
    return changes.track ? 'completed' : 'duplicate';
  }

  let statuses;
  await database.runTransaction(transaction => {
    statuses = items.map((item, index) => saveItem(transaction, item, ids[index]));
  });
  return statuses;
}
