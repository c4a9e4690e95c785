import {pickFields, selectMergedFields} from '@ridgepace/shared';

const MAX_WRITERS_PER_RECORD = 64;
// The key in `fieldRevisions` that applies to every field without its own.
const OTHER_FIELDS_KEY = '*';
const ABSENT_ROW = {record: null, writerSequences: [], revision: 0};

/**
 * Merges a phone's whole copy after a database restore. The copy includes every change up to
 * `baseRevision`, so it replaces exactly the stored fields that were set at or before that revision.
 */
function mergeCopy(row, {record, baseRevision}) {
  const {fieldRevisions} = row;
  const laterEntries = Object.entries(fieldRevisions).filter(
    ([, revision]) => revision > baseRevision,
  );
  const mergedRevisions = {[OTHER_FIELDS_KEY]: baseRevision, ...Object.fromEntries(laterEntries)};
  if (!record || !row.record) {
    return laterEntries.length > 0 ? row : {...row, record, fieldRevisions: mergedRevisions};
  }
  const getRevision = name => fieldRevisions[name] ?? fieldRevisions[OTHER_FIELDS_KEY];
  const replacedNames = Object.keys(record).filter(
    name => !Object.hasOwn(row.record, name) || getRevision(name) <= baseRevision,
  );
  // A copy says nothing about a field that it lacks, so another phone's copy may still replace that.
  for (const name of Object.keys(row.record)) {
    if (!Object.hasOwn(record, name)) mergedRevisions[name] = getRevision(name);
  }
  return {
    ...row,
    record: {...row.record, ...pickFields(record, replacedNames)},
    fieldRevisions: mergedRevisions,
  };
}

/** `writerSequences` once the edit `stamps` count as applied. */
export function addStamps(writerSequences, stamps) {
  const sequences = new Map(writerSequences);
  for (const {writerId, sequence} of stamps) {
    const latestSequence = Math.max(sequence, sequences.get(writerId) ?? 0);
    sequences.delete(writerId);
    sequences.set(writerId, latestSequence);
  }
  return [...sequences].slice(-MAX_WRITERS_PER_RECORD);
}

/** Ignores an edit whose stamp was applied before, so a repeated request cannot undo a later edit. */
function mergeEdits(row, {type, record, edits}, revision) {
  const sequences = new Map(row.writerSequences);
  const newEdits = Object.entries(edits).filter(
    ([, stamp]) => stamp.sequence > (sequences.get(stamp.writerId) ?? 0),
  );
  if (newEdits.length === 0) return row;
  const stamps = newEdits.map(([, stamp]) => stamp);
  const writerSequences = addStamps(row.writerSequences, stamps);

  if (!record) return {record, writerSequences, fieldRevisions: {[OTHER_FIELDS_KEY]: revision}};
  const names = newEdits.map(([name]) => name);
  const editedFields = selectMergedFields(type, {
    source: record,
    target: row.record ?? record,
    names,
  });
  const editedRevisions = Object.keys(editedFields).map(name => [name, revision]);
  return {
    record: row.record ? {...row.record, ...editedFields} : record,
    writerSequences,
    fieldRevisions: {...row.fieldRevisions, ...Object.fromEntries(editedRevisions)},
  };
}

/**
 * Merges a pushed change, as `revision`, into the stored row, if any. Returns
 * `{record, writerSequences, fieldRevisions}`.
 */
export function mergeChange(change, revision, storedRow = ABSENT_ROW) {
  const row = {
    record: storedRow.record,
    writerSequences: storedRow.writerSequences,
    fieldRevisions: storedRow.fieldRevisions ?? {[OTHER_FIELDS_KEY]: storedRow.revision},
  };
  return mergeEdits(
    change.baseRevision === undefined ? row : mergeCopy(row, change),
    change,
    revision,
  );
}
