const CURSOR_NAME = 'syncCursor';
const REVISIONS_NAME = 'syncRevisions';

/**
 * How far the phone has read the server's history:
 * - `cursor`: where the next pull starts.
 * - `baseRevision`: the cursor of the last complete pull. The phone has every change up to it.
 * - `knownRevision`: the latest revision that the phone has pushed or pulled.
 */
export function getSyncProgress(database) {
  return {
    cursor: database.getLocalValue(CURSOR_NAME) ?? 0,
    ...(database.getLocalValue(REVISIONS_NAME) ?? {baseRevision: 0, knownRevision: 0}),
  };
}

export function setSyncProgress(transaction, {cursor, baseRevision, knownRevision}) {
  transaction.setLocalValue(CURSOR_NAME, cursor);
  transaction.setLocalValue(REVISIONS_NAME, {baseRevision, knownRevision});
}
