// The runner's edits, as operations on the draft of a transaction.
import {
  CodedError,
  MAX_RECORD_LENGTH,
  expandFieldGroups,
  isSameValue,
  pickFields,
} from '@ridgepace/shared';
import {attachStoredValue, getOutboxId, getStoredValue, storedTypes} from './storedRecords.js';

export const getOutboxEntry = (draft, type, id) => draft.getRecord('outbox', getOutboxId(type, id));

function parseRecord(type, fields) {
  const result = storedTypes[type].schema.safeParse(fields);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new CodedError('invalidRecord', `${type}.${path.join('.')} is invalid: ${message}`);
  }
  if (JSON.stringify(result.data).length > MAX_RECORD_LENGTH) {
    throw new CodedError(
      'invalidRecord',
      `${type} "${fields.id}" exceeds ${MAX_RECORD_LENGTH} characters.`,
    );
  }
  return result.data;
}

/** The field `id` stands for the record's existence: a creation and a deletion both edit it. */
export function enqueueEdits(draft, type, recordId, fieldNames) {
  const id = getOutboxId(type, recordId);
  const entry = draft.getRecord('outbox', id);
  const edits = {...entry?.edits};
  for (const name of expandFieldGroups(type, fieldNames)) edits[name] = draft.editStamp;
  const isDeletion = !draft.getRecord(type, recordId);
  draft.setRecord('outbox', id, {...entry, id, type, recordId, isDeletion, edits});
}

/** Only `overridingNames` replace the fields of a record with this id that another phone has created. */
export function applyCreation(draft, type, fields, overridingNames = ['id']) {
  if (draft.getRecord(type, fields.id)) return;
  const record = parseRecord(type, fields);
  // A record created after an unsent deletion must replace every field that the server still holds.
  const isReplacement = getOutboxEntry(draft, type, record.id)?.isDeletion;
  draft.setRecord(type, record.id, record);
  if (storedTypes[type].isSynced(record)) {
    enqueueEdits(draft, type, record.id, isReplacement ? Object.keys(record) : overridingNames);
  }
}

export function applySave(draft, type, fields) {
  const previous = draft.getRecord(type, fields.id);
  if (!previous) return applyCreation(draft, type, fields, Object.keys(fields));
  const record = parseRecord(type, {...previous, ...fields});
  const editedNames = Object.keys(record).filter(
    name => !isSameValue(previous[name], record[name]),
  );
  if (editedNames.length === 0) return;
  // Unchanged fields keep their identity, so that memoised values derived from them stay valid.
  const edited = pickFields(record, editedNames);
  const storedValue = {...getStoredValue(previous), ...edited};
  draft.setRecord(type, record.id, attachStoredValue({...previous, ...edited}, storedValue));
  if (storedTypes[type].isSynced(record)) enqueueEdits(draft, type, record.id, editedNames);
}

export function applyDeletion(draft, type, id) {
  const previous = draft.getRecord(type, id);
  if (!previous) return;
  draft.setRecord(type, id, null);
  if (storedTypes[type].isSynced(previous)) enqueueEdits(draft, type, id, ['id']);
}
