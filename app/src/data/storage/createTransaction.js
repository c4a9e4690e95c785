import {CodedError, MAX_RECORD_LENGTH, isSameValue, splitBlobText} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {getOutboxId, storedTypes} from './storedRecords.js';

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

function enqueueEdits(draft, type, recordId, fieldNames, isDeletion) {
  const id = getOutboxId(type, recordId);
  const groupedNames = storedTypes[type].fieldGroups
    .filter(group => group.some(name => fieldNames.includes(name)))
    .flat();
  const entry = draft.getRecord('outbox', id);
  const edits = {...entry?.edits};
  for (const name of [...fieldNames, ...groupedNames]) edits[name] = draft.editStamp;
  draft.setRecord('outbox', id, {...entry, id, type, recordId, isDeletion, edits});
}

function enqueueCopy(draft, {type, id: recordId, isDeleted}, baseRevision) {
  const record = draft.getRecord(type, recordId);
  if (!(record ? storedTypes[type].isSynced(record) : isDeleted)) return;
  const id = getOutboxId(type, recordId);
  const newEntry = {id, type, recordId, isDeletion: !record, edits: {}, baseRevision};
  draft.setRecord('outbox', id, {...newEntry, ...draft.getRecord('outbox', id)});
}

function applySave(draft, type, fields) {
  const previous = draft.getRecord(type, fields.id);
  const record = parseRecord(type, {...previous, ...fields});
  // A record created after an unsent deletion must replace every field that the server still holds.
  const isReplacement = draft.getRecord('outbox', getOutboxId(type, record.id))?.isDeletion;
  const editedNames = Object.keys(record).filter(name =>
    previous ? !isSameValue(previous[name], record[name]) : isReplacement || name in fields,
  );
  if (editedNames.length === 0) return;
  // Unchanged fields keep their identity, so that memoised values derived from them stay valid.
  const edited = Object.fromEntries(editedNames.map(name => [name, record[name]]));
  draft.setRecord(type, record.id, previous ? {...previous, ...edited} : record);
  if (storedTypes[type].isSynced(record)) enqueueEdits(draft, type, record.id, editedNames, false);
}

function applyDeletion(draft, type, id) {
  const previous = draft.getRecord(type, id);
  if (!previous) return;
  draft.setRecord(type, id, null);
  if (storedTypes[type].isSynced(previous)) enqueueEdits(draft, type, id, ['id'], true);
}

/** Unsent local edits win over a pulled record, because they will reach the server later. */
function applyPulledRecord(draft, type, id, pulledRecord) {
  const entry = draft.getRecord('outbox', getOutboxId(type, id));
  const localRecord = draft.getRecord(type, id);
  if (entry?.isDeletion || entry?.baseRevision !== undefined) return;
  if (entry && localRecord && !pulledRecord) return;
  const unsentFields =
    entry && localRecord ? Object.keys(entry.edits).map(name => [name, localRecord[name]]) : [];
  const record = pulledRecord && {...pulledRecord, ...Object.fromEntries(unsentFields)};
  if (!isSameValue(record, localRecord)) draft.setRecord(type, id, record);
}

function applyAcknowledgement(draft, sentEntry) {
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

/** Collects writes as operations on a draft. `loadedRecords` is used to find child records. */
export function createTransaction(loadedRecords) {
  const recordRefs = [];
  const operations = [];
  const blobChunks = new Map();

  function addOperation(type, id, operation) {
    if (!storedTypes[type]) throw new Error(`Unknown record type "${type}".`);
    recordRefs.push({type, id}, {type: 'outbox', id: getOutboxId(type, id)});
    operations.push(operation);
  }

  const transaction = {
    /** Creates the record `fields.id`, or merges `fields` into it. */
    saveRecord: (type, fields) =>
      addOperation(type, fields.id, draft => applySave(draft, type, fields)),

    /** Deletes the record, its blobs and its child records. */
    deleteRecord(type, id) {
      addOperation(type, id, draft => applyDeletion(draft, type, id));
      for (const [childType, {parent}] of Object.entries(storedTypes)) {
        if (parent?.type !== type) continue;
        for (const child of loadedRecords[childType].values()) {
          if (child[parent.field] === id) transaction.deleteRecord(childType, child.id);
        }
      }
    },

    setLocalValue: (name, value) => transaction.saveRecord('localValue', {id: name, value}),

    /** Returns the reference to save in a blob field of exactly one record in this transaction. */
    createBlob(text, id = createUuid()) {
      const chunks = splitBlobText(text);
      blobChunks.set(id, chunks);
      return {id, chunkCount: chunks.length};
    },

    mergePulledRecord: (type, id, record) =>
      addOperation(type, id, draft => applyPulledRecord(draft, type, id, record)),
    /** Queues the whole record, or its deletion, at an `recordRef` from `listCopyRefs`. */
    enqueueCopy: (recordRef, baseRevision) =>
      addOperation(recordRef.type, recordRef.id, draft =>
        enqueueCopy(draft, recordRef, baseRevision),
      ),
    acknowledgeOutboxEntry: entry =>
      addOperation('outbox', entry.id, draft => applyAcknowledgement(draft, entry)),
  };
  return {transaction, recordRefs, operations, blobChunks};
}
