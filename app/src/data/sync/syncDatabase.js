import {pullChanges} from './pullChanges.js';
import {pushOutbox} from './pushOutbox.js';
import {getSyncPosition, setSyncPosition} from './syncPosition.js';

const ENQUEUE_BATCH_SIZE = 500;

async function exchangeChanges({api, database}) {
  const outcome = await pushOutbox({api, database});
  await pullChanges({api, database});
  return outcome;
}

/** The position is reset last, so that the server refuses an interrupted run's next request too. */
async function enqueueAllCopies(database) {
  const {baseRevision} = getSyncPosition(database);
  const recordRefs = await database.listCopyRefs();
  for (let index = 0; index < recordRefs.length; index += ENQUEUE_BATCH_SIZE) {
    await database.runTransaction(transaction => {
      for (const recordRef of recordRefs.slice(index, index + ENQUEUE_BATCH_SIZE)) {
        transaction.enqueueCopy(recordRef, baseRevision);
      }
    });
  }
  await database.runTransaction(transaction =>
    setSyncPosition(transaction, {cursor: 0, baseRevision, knownRevision: 0}),
  );
}

/**
 * Pushes, then pulls, and resolves to `{isStorageFull}`. If the server was restored from a backup that
 * lacks a revision known here, every record and deletion is uploaded again.
 */
export async function syncDatabase({api, database}) {
  try {
    return await exchangeChanges({api, database});
  } catch (error) {
    if (error.code !== 'revisionUnknown') throw error;
    await enqueueAllCopies(database);
    return exchangeChanges({api, database});
  }
}
