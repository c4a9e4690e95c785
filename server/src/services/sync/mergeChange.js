const MAX_WRITERS_PER_RECORD = 64;

/**
 * Merges a pushed change into the stored row, which may be undefined. An edit whose stamp was
 * applied before is ignored, so a repeated request cannot undo another device's later edit.
 */
export function mergeChange(storedRow, {record, edits}) {
  const storedRecord = storedRow?.record ?? null;
  const sequences = new Map(storedRow?.writerSequences);
  const newEdits = Object.entries(edits).filter(
    ([, stamp]) => stamp.sequence > (sequences.get(stamp.writerId) ?? 0),
  );
  for (const [, {writerId, sequence}] of newEdits) {
    const latestSequence = Math.max(sequence, sequences.get(writerId) ?? 0);
    sequences.delete(writerId);
    sequences.set(writerId, latestSequence);
  }
  const writerSequences = [...sequences].slice(-MAX_WRITERS_PER_RECORD);

  if (newEdits.length === 0) return {record: storedRecord, writerSequences};
  if (!record || !storedRecord) return {record, writerSequences};
  const editedFields = newEdits
    .filter(([field]) => Object.hasOwn(record, field))
    .map(([field]) => [field, record[field]]);
  return {record: {...storedRecord, ...Object.fromEntries(editedFields)}, writerSequences};
}
