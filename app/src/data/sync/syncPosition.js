const CURSOR_NAME = 'syncCursor';
const REVISIONS_NAME = 'syncRevisions';

/**
 * The phone's position in the server's history:
 * - `cursor`: where the next pull starts.
 * - `baseRevision`: the cursor of the last complete pull. The phone has every change up to it.
 * - `knownRevision`: the latest revision that the phone has pushed or pulled.
 */
export function getSyncPosition(database) {
  const cursor = database.getLocalValue(CURSOR_NAME) ?? 0;
  return {
    cursor,
    baseRevision: cursor,
    knownRevision: cursor,
    ...database.getLocalValue(REVISIONS_NAME),
  };
}

export function setSyncPosition(transaction, {cursor, baseRevision, knownRevision}) {
  transaction.setLocalValue(CURSOR_NAME, cursor);
  transaction.setLocalValue(REVISIONS_NAME, {baseRevision, knownRevision});
}
