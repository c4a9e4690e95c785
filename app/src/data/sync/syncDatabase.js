import {CodedError, SYNC_PROTOCOL_VERSION, syncEndpoints} from '@ridgepace/shared';
import {mergeDeferredChanges, pullChanges} from './pullChanges.js';
import {pushOutbox} from './pushOutbox.js';
import {getSyncProgress, setSyncProgress} from './syncProgress.js';

const ENQUEUE_BATCH_SIZE = 500;

const preparedDatabases = new WeakSet();

/** Runs once per launch, because only an upgrade of the app changes its outcome. */
async function prepareSync({api, database}) {
  if (preparedDatabases.has(database)) return;
  const {version} = await api
    .callEndpoint(syncEndpoints.getProtocol)
    .catch(error => (error.code === 'notFound' ? {version: 1} : Promise.reject(error)));
  if (version < SYNC_PROTOCOL_VERSION) {
    throw new CodedError(
      'serverOutdated',
      `The server has sync protocol ${version}, not ${SYNC_PROTOCOL_VERSION}.`,
    );
  }
  await mergeDeferredChanges({api, database});
  preparedDatabases.add(database);
}

async function exchangeChanges({api, database}) {
  const statuses = await pushOutbox({api, database});
  await pullChanges({api, database});
  return statuses;
}

/** The cursor is reset last, so that the server refuses an interrupted run's next request too. */
async function enqueueAllCopies(database) {
  const {baseRevision} = getSyncProgress(database);
  const recordRefs = await database.listCopyRefs();
  for (let index = 0; index < recordRefs.length; index += ENQUEUE_BATCH_SIZE) {
    await database.runTransaction(transaction => {
      for (const recordRef of recordRefs.slice(index, index + ENQUEUE_BATCH_SIZE)) {
        transaction.enqueueCopy(recordRef, baseRevision);
      }
    });
  }
  await database.runTransaction(transaction =>
    setSyncProgress(transaction, {cursor: 0, baseRevision, knownRevision: 0}),
  );
}

/**
 * Pushes, then pulls, and resolves to the statuses of `pushOutbox`. If the server was restored from a
 * backup that lacks a revision known here, every record and deletion is uploaded again.
 */
export async function syncDatabase({api, database}) {
  await prepareSync({api, database});
  try {
    return await exchangeChanges({api, database});
  } catch (error) {
    if (error.code !== 'revisionUnknown') throw error;
    await enqueueAllCopies(database);
    return exchangeChanges({api, database});
  }
}
