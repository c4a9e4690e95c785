import {setTimeout as delay} from 'node:timers/promises';
import pLimit from 'p-limit';

const MAX_BATCH_SIZE = 100;

// Node accepts one connection per turn of its event loop, so without a pause a crowd still joins in batches of one.
export const JOIN_BATCH_OPTIONS = {pauseMs: 20};

/**
 * Returns `enqueueItem(item)`, which resolves to that item's element of `runBatch(items)`. One batch runs at
 * a time, and the next collects what arrives meanwhile and, unless it is full, for `pauseMs` afterwards. So
 * batches grow with the load, and an item that finds the queue idle does not wait.
 */
export function createBatchQueue(runBatch, {pauseMs = 0} = {}) {
  const enqueueTask = pLimit(1);
  let openBatch = null;
  let lastEndMs = -Infinity;

  async function runItems(items) {
    const remainingMs = lastEndMs + pauseMs - performance.now();
    if (remainingMs > 0 && items.length < MAX_BATCH_SIZE) await delay(remainingMs);
    if (openBatch?.items === items) openBatch = null;
    try {
      return await runBatch(items);
    } finally {
      lastEndMs = performance.now();
    }
  }

  return async function enqueueItem(item) {
    if (!openBatch || openBatch.items.length === MAX_BATCH_SIZE) {
      const items = [];
      openBatch = {items, results: enqueueTask(runItems, items)};
    }
    const index = openBatch.items.push(item) - 1;
    return (await openBatch.results)[index];
  };
}
