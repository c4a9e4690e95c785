// A long computation is written once, as "steps": a generator that yields its completed fraction, from
// 0 to 1, and returns its result. A caller on the UI thread can pause between steps.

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
