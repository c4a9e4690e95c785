import {assertTableSize, decodeTableFile} from '@ridgepace/shared';

/** The text of a picked CSV or text file. */
export async function readTableFile(file) {
  assertTableSize(file.sizeBytes);
  return decodeTableFile(await file.readBytes({assertSize: assertTableSize}));
}
