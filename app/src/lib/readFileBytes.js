import {assertFileSize} from '@ridgepace/shared';

/** Reads a picked file, after checking that its size is within the limit. */
export async function readFileBytes(file) {
  assertFileSize(file.sizeBytes);
  return file.readBytes({assertSize: assertFileSize});
}
