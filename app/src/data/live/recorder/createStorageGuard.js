import {createSerialQueue} from '../../../lib/createSerialQueue.js';

/**
 * Holds the storage reserve for a recording. `onStatusChange` receives 'available', 'low' while the
 * reserve is incomplete, or 'full' while writes fail.
 */
export function createStorageGuard({services: {logger, storageReserve}, onStatusChange}) {
  // Concurrent failures would each cost a block.
  const enqueueTask = createSerialQueue();
  let isReserveComplete = true;
  let hasWriteFailed = false;

  function reportStatus() {
    if (hasWriteFailed) onStatusChange('full');
    else onStatusChange(isReserveComplete ? 'available' : 'low');
  }

  const handleError = logger.createErrorHandler('recorder:reserve', false);

  // None of these rejects.
  return {
    async reserveSpace() {
      isReserveComplete = await storageReserve.reserveSpace().catch(handleError);
      reportStatus();
    },

    releaseSpace: () => storageReserve.releaseSpace().catch(handleError),

    /** Repeats `writeValues` with one more block of the reserve, until it succeeds or none is left. */
    runWrite: writeValues =>
      enqueueTask(async () => {
        do {
          hasWriteFailed = await writeValues().then(
            () => false,
            logger.createErrorHandler('recorder:write', true),
          );
          if (hasWriteFailed) isReserveComplete = false;
        } while (hasWriteFailed && (await storageReserve.releaseBlock().catch(handleError)));
        reportStatus();
      }),
  };
}
