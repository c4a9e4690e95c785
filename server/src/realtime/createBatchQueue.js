import pLimit from 'p-limit';

const MAX_BATCH_SIZE = 100;

/**
 * Returns `enqueueItem(item)`, which resolves to that item's element of `runBatch(items)`. One batch runs at
 * a time and the next collects what arrives meanwhile, so batches add no delay and grow with the load.
 */
export function createBatchQueue(runBatch) {
  const enqueueTask = pLimit(1);
  let openBatch = null;

  function runItems(items) {
    if (openBatch?.items === items) openBatch = null;
    return runBatch(items);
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
