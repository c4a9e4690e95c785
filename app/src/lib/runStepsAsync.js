import {yieldToEventLoop} from './yieldToEventLoop.js';

// Long enough that waiting for the next frame adds little, and short enough that a tap feels immediate.
const TIME_SLICE_MS = 50;

/**
 * Resolves to the result of `steps`, a generator that may yield its completed fraction. After each time
 * slice it calls `onProgress` with the latest one and yields to the event loop. Resolves to null if `signal` aborts.
 */
export async function runStepsAsync(steps, {clock, onProgress, signal}) {
  let sliceStartMs = clock.getNowMs();
  let fraction = 0;
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    fraction = step.value ?? fraction;
    if (Math.abs(clock.getNowMs() - sliceStartMs) < TIME_SLICE_MS) continue;
    onProgress?.(fraction);
    await yieldToEventLoop();
    if (signal?.aborted) return null;
    sliceStartMs = clock.getNowMs();
  }
  return step.value;
}
