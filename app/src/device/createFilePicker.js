import {fromBase64} from '@exodus/bytes/base64.js';
import {wrapError} from '@ridgepace/shared';
import {yieldToEventLoop} from '../lib/yieldToEventLoop.js';

// react-native-fs does not decode the percent-escapes in a URI, so the copy has a fixed ASCII name.
const COPY_NAME = 'picked-file';

// A multiple of 4, so that each chunk decodes on its own.
const BASE64_CHUNK_LENGTH = 1024 * 1024;

/** Yields to the event loop between chunks, because decoding a large file takes seconds. */
async function decodeBase64(text) {
  const bytes = new Uint8Array((text.length / 4) * 3);
  let byteCount = 0;
  for (let index = 0; index < text.length; index += BASE64_CHUNK_LENGTH) {
    if (index > 0) await yieldToEventLoop();
    const chunk = fromBase64(text.slice(index, index + BASE64_CHUNK_LENGTH));
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  }
  return bytes.subarray(0, byteCount);
}

function throwUnreadableError(cause) {
  throw wrapError('fileUnreadable', cause);
}

/**
 * `pickFiles` resolves to `[{name, sizeBytes, readBytes}]`, or to [] on cancel. `sizeBytes` is null when
 * the document provider does not report it, so `readBytes({assertSize})` passes the real size to
 * `assertSize` before it reads. Each file can be read once, because iOS moves it to make the copy.
 */
export function createFilePicker({documentPicker, fileSystem, logger}) {
  async function readBytes(uri, {assertSize} = {}) {
    const [copy] = await documentPicker
      .keepLocalCopy({files: [{uri, fileName: COPY_NAME}], destination: 'cachesDirectory'})
      .catch(throwUnreadableError);
    if (copy.status !== 'success') throwUnreadableError({message: copy.copyError});
    try {
      const {size} = await fileSystem.stat(copy.localUri).catch(throwUnreadableError);
      assertSize?.(size);
      return await decodeBase64(
        await fileSystem.readFile(copy.localUri, 'base64').catch(throwUnreadableError),
      );
    } finally {
      // Each copy has its own directory. One that cannot be removed is left to the system's cache cleanup.
      await fileSystem
        .unlink(copy.localUri.slice(0, -COPY_NAME.length - 1))
        .catch(logger.createErrorHandler('filePicker:removeCopy'));
    }
  }

  return {
    async pickFiles({allowMultiple = false} = {}) {
      const {pick, types, errorCodes, isErrorWithCode} = documentPicker;
      try {
        // GPX has no reliable UTI or MIME type, so every file is offered and judged by its content.
        const documents = await pick({type: [types.allFiles], allowMultiSelection: allowMultiple});
        return documents.map(({uri, name, size}) => ({
          name: name ?? uri.split('/').at(-1),
          sizeBytes: size,
          readBytes: options => readBytes(uri, options),
        }));
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
        throw wrapError('filePickerFailed', error);
      }
    },
  };
}
