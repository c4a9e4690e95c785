// A long computation is written once, as "steps": a generator that yields its completed fraction, from
// 0 to 1, and returns its result. A caller on the UI thread can pause between steps.

/** A loop over points yields after this many, which take a few milliseconds without a JIT. */
export const POINTS_PER_STEP = 8192;

/** Runs `steps` to completion and returns the result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs `steps` as the part from `fromFraction` to `toFraction` of a longer computation. */
export function* scaleSteps(steps, fromFraction, toFraction) {
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    yield fromFraction + step.value * (toFraction - fromFraction);
  }
  return step.value;
}

/** `items.map(mapItem)` with one step per item. */
export function* mapInSteps(items, mapItem) {
  const results = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield results.length / items.length;
  }
  return results;
}
