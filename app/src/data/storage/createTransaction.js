import {splitBlobText} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {applyCreation, applyDeletion, applySave} from './editOperations.js';
import {getOutboxId, storedTypes} from './storedRecords.js';
import {
  applyAcknowledgement,
  applyPulledRecord,
  enqueueCopy,
  enqueueRestoration,
} from './syncOperations.js';

/** `{type, id}` of each of `loadedRecords` whose parent is the record `{type, id}`. */
export function listChildRefs(loadedRecords, {type, id}) {
  return Object.entries(storedTypes)
    .filter(([, {parent}]) => parent?.type === type)
    .flatMap(([childType, {parent}]) =>
      [...loadedRecords[childType].values()]
        .filter(child => child[parent.field] === id)
        .map(child => ({type: childType, id: child.id})),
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

    /** Creates the record `fields.id`, unless this or another phone already has. */
    createRecord: (type, fields) =>
      addOperation(type, fields.id, draft => applyCreation(draft, type, fields)),

    /** Deletes the record, its blobs and its child records. */
    deleteRecord(type, id) {
      addOperation(type, id, draft => applyDeletion(draft, type, id));
      for (const child of listChildRefs(loadedRecords, {type, id})) {
        transaction.deleteRecord(child.type, child.id);
      }
    },

    setLocalValue: (name, value) => transaction.saveRecord('localValue', {id: name, value}),

    /** Returns the reference to save in a blob field of exactly one record in this transaction. */
    createBlob(text, id = createUuid()) {
      const chunks = splitBlobText(text);
      blobChunks.set(id, chunks);
      return {id, chunkCount: chunks.length};
    },

    mergePulledRecord(type, id, record) {
      addOperation(type, id, draft => applyPulledRecord(draft, type, id, record));
      if (!record) transaction.restoreEditedRecord({type, id});
    },
    /** Unsent edits of a record that another phone has deleted restore it together with its children. */
    restoreEditedRecord(editedRef) {
      for (const recordRef of [editedRef, ...listChildRefs(loadedRecords, editedRef)]) {
        addOperation(recordRef.type, recordRef.id, draft =>
          enqueueRestoration(draft, recordRef, editedRef),
        );
      }
    },
    /** Queues the whole record, or its deletion, for a `recordRef` from `listCopyRefs`. */
    enqueueCopy: (recordRef, baseRevision) =>
      addOperation(recordRef.type, recordRef.id, draft =>
        enqueueCopy(draft, recordRef, baseRevision),
      ),
    acknowledgeOutboxEntry: entry =>
      addOperation('outbox', entry.id, draft => applyAcknowledgement(draft, entry)),
  };
  return {transaction, recordRefs, operations, blobChunks};
}
