// A long computation is written once, as "steps": a generator that returns its result. A caller on the UI
// thread can pause between steps. A step that reads a file yields the share of the bytes read, from 0 to 1.

/** A loop over points yields after this many, which take a few milliseconds without a JIT. */
export const POINTS_PER_STEP = 8192;

/** Runs `steps` to completion and returns the result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** `items.map(mapItem)` with one step per item. */
export function* mapInSteps(items, mapItem) {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield;
  }
  return results;
}
