/** Returns `enqueueTask(task)`, which runs asynchronous tasks one at a time, in call order. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(() => task());
    // The caller receives the rejection through `result`; the queue only needs the ordering.
    tail = Promise.allSettled([result]);
    return result;
  };
}
