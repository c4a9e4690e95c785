// What sync does to records and outbox entries, as operations on the draft of a transaction.
import {isSameValue, selectMergedFields} from '@ridgepace/shared';
import {enqueueEdits, getOutboxEntry} from './editOperations.js';
import {getOutboxId, getStoredValue, parseStoredValue, storedTypes} from './storedRecords.js';

export function enqueueCopy(draft, {type, id: recordId, isDeleted}, baseRevision) {
  const record = draft.getRecord(type, recordId);
  if (!(record ? storedTypes[type].isSynced(record) : isDeleted)) return;
  const id = getOutboxId(type, recordId);
  const newEntry = {id, type, recordId, isDeletion: !record, edits: {}, baseRevision};
  draft.setRecord('outbox', id, {...newEntry, ...draft.getRecord('outbox', id)});
}

/** Unsent local edits win over a pulled record, because they will reach the server later. */
export function applyPulledRecord(draft, type, id, pulledValue) {
  const entry = getOutboxEntry(draft, type, id);
  const localValue = getStoredValue(draft.getRecord(type, id));
  if (entry?.isDeletion || entry?.baseRevision !== undefined) return;
  let value = pulledValue;
  if (entry && localValue) {
    if (!pulledValue) return;
    const names = Object.keys(entry.edits);
    value = {
      ...pulledValue,
      ...selectMergedFields(type, {source: localValue, target: pulledValue, names}),
    };
  }
  if (isSameValue(value, localValue)) return;
  draft.setRecord(type, id, parseStoredValue(storedTypes[type].schema, value));
}

/** Queues the creation of the record `{type, id}` if `editedRef`, itself or its parent, has unsent edits. */
export function enqueueRestoration(draft, {type, id}, editedRef) {
  const entry = getOutboxEntry(draft, editedRef.type, editedRef.id);
  if (!entry || entry.isDeletion || Object.keys(entry.edits).length === 0) return;
  const record = draft.getRecord(type, id);
  if (record && storedTypes[type].isSynced(record)) enqueueEdits(draft, type, id, ['id']);
}

export function applyAcknowledgement(draft, sentEntry) {
  const entry = draft.getRecord('outbox', sentEntry.id);
  if (!entry) return;
  const unsentEdits = Object.entries(entry.edits).filter(
    ([name, stamp]) => !isSameValue(stamp, sentEntry.edits[name]),
  );
  draft.setRecord(
    'outbox',
    entry.id,
    unsentEdits.length
      ? {...entry, edits: Object.fromEntries(unsentEdits), baseRevision: undefined}
      : null,
  );
}
