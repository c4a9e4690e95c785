import fs from 'node:fs/promises';
import path from 'node:path';
import {runWithErrorCode} from '@ridgepace/shared';

/** The file at `filePath`, as the file picker would return it. */
export async function openLocalFile(filePath) {
  const {size} = await runWithErrorCode('fileUnreadable', () => fs.stat(filePath));
  return {
    name: path.basename(filePath),
    sizeBytes: size,
    readBytes: () => runWithErrorCode('fileUnreadable', () => fs.readFile(filePath)),
    async readRange(offset, length) {
      const handle = await fs.open(filePath);
      const {buffer} = await handle
        .read(Buffer.alloc(length), 0, length, offset)
        .finally(() => handle.close());
      return buffer;
    },
  };
}
