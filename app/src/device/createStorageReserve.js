import {runWithErrorCode} from '@ridgepace/shared';
import {createSerialQueue} from '../lib/createSerialQueue.js';

// 18 MB hold a recording of 100 hours and its unsent positions, with SQLite's write-ahead log.
const BLOCK_COUNT = 24;
const BLOCK_BYTES = 750_000;
// The reserve itself must not fill the disk.
const MIN_FREE_BYTES = 4 * BLOCK_BYTES;

/**
 * Disk space that is held in files, to be given up block by block once the disk is full. A reserve
 * inside the database would not serve, because SQLite needs free space to log a deletion.
 */
export function createStorageReserve({fileSystem}) {
  // The system empties the cache directory when space is short.
  const directory = `${fileSystem.DocumentDirectoryPath}/storage-reserve`;
  const enqueueTask = createSerialQueue();
  const runTask = task => runWithErrorCode('storageWriteFailed', () => enqueueTask(task));
  const getFreeBytes = async () => (await fileSystem.getFSInfo()).freeSpace;

  const countBlocks = async () =>
    (await fileSystem.exists(directory)) ? (await fileSystem.readdir(directory)).length : 0;

  return {
    getFreeBytes,

    /** Fills the reserve as far as there is room, and resolves to whether it is complete. */
    reserveSpace: () =>
      runTask(async () => {
        for (let index = await countBlocks(); index < BLOCK_COUNT; index++) {
          if ((await getFreeBytes()) < MIN_FREE_BYTES + BLOCK_BYTES) return false;
          await fileSystem.mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
          const zeros = 'AAAA'.repeat(BLOCK_BYTES / 3);
          await fileSystem.writeFile(`${directory}/${index}`, zeros, 'base64');
        }
        return true;
      }),

    /** Resolves to false if no block is left. */
    releaseBlock: () =>
      runTask(async () => {
        const blockCount = await countBlocks();
        if (blockCount > 0) await fileSystem.unlink(`${directory}/${blockCount - 1}`);
        return blockCount > 0;
      }),

    releaseSpace: () =>
      runTask(async () => {
        if (await fileSystem.exists(directory)) await fileSystem.unlink(directory);
      }),
  };
}
