import {assertGpxSize} from '@ridgepace/shared';

/** Reads a picked file, after checking that its size is within the limit. */
export async function readGpxBytes(file) {
  assertGpxSize(file.sizeBytes);
  return file.readBytes({assertSize: assertGpxSize});
}
