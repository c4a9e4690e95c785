import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {runWithErrorCode, wrapError} from '@ridgepace/shared';
import {yieldToEventLoop} from '../lib/yieldToEventLoop.js';

// react-native-fs does not decode the percent-escapes in a URI, so the copy has a fixed ASCII name.
const COPY_NAME = 'picked-file';

// These Android providers serve seekable files. Another may serve a pipe, of which `readFileChunk`
// returns what has arrived, padded with zeros.
const SEEKABLE_URI_PATTERN =
  /^content:\/\/com\.android\.(externalstorage|providers\.(downloads|media))\.documents\//;
// A larger file is read in place where that is possible, because its copy may not fit on the phone.
const MAX_COPY_BYTES = 128 * 2 ** 20;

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
 * A file is `{name, sizeBytes, readBytes, open}`. `sizeBytes` is null when the document provider does not
 * report it, so `readBytes({assertSize})` passes the real size to `assertSize` before it reads. `open`
 * resolves to a reader, `{sizeBytes, readRange, close}`. A file cannot be read after its last reader has
 * closed, because iOS moves it to make the copy.
 *
 * `rangeFileSystem` is react-native-file-access: react-native-fs has no working ranged read.
 */
export function createFilePicker({documentPicker, fileSystem, rangeFileSystem, logger}) {
  let temporaryFileCount = 0;

  // A path that cannot be removed is left to the system's cache cleanup.
  const removePath = path =>
    fileSystem.unlink(path).catch(logger.createErrorHandler('filePicker:removeCopy'));

  async function readRange({path, sizeBytes}, offset, length) {
    // Android pads a read past the end with zeros.
    const availableLength = Math.min(length, sizeBytes - offset);
    if (availableLength <= 0) return new Uint8Array(0);
    return decodeBase64(
      await rangeFileSystem
        .readFileChunk(path, offset, availableLength, 'base64')
        .catch(throwUnreadableError),
    );
  }

  async function copyToCache(uri) {
    const [copy] = await documentPicker
      .keepLocalCopy({files: [{uri, fileName: COPY_NAME}], destination: 'cachesDirectory'})
      .catch(throwUnreadableError);
    if (copy.status !== 'success') throwUnreadableError({message: copy.copyError});
    // Each copy has its own directory.
    const removeCopy = () => removePath(copy.localUri.slice(0, -COPY_NAME.length - 1));
    try {
      const {size} = await fileSystem.stat(copy.localUri);
      return {path: copy.localUri, sizeBytes: size, removeCopy};
    } catch (error) {
      await removeCopy();
      return throwUnreadableError(error);
    }
  }

  function createFile({uri, name, size = null}) {
    const isReadInPlace = size > MAX_COPY_BYTES && SEEKABLE_URI_PATTERN.test(uri);
    let locationPromise;
    let readerCount = 0;

    async function open() {
      if (readerCount++ === 0) {
        locationPromise = isReadInPlace ? {path: uri, sizeBytes: size} : copyToCache(uri);
      }
      try {
        const location = await locationPromise;
        return {
          path: location.path,
          sizeBytes: location.sizeBytes,
          readRange: (offset, length) => readRange(location, offset, length),
          close: async () => (--readerCount === 0 ? location.removeCopy?.() : undefined),
        };
      } catch (error) {
        readerCount--;
        throw error;
      }
    }

    async function readBytes({assertSize} = {}) {
      const {path, sizeBytes, close} = await open();
      try {
        assertSize?.(sizeBytes);
        return await decodeBase64(
          await fileSystem.readFile(path, 'base64').catch(throwUnreadableError),
        );
      } finally {
        await close();
      }
    }

    return {name: name ?? uri.split('/').at(-1), sizeBytes: size, open, readBytes};
  }

  return {
    /** The file at a `content:` or `file:` URI. `name` and `size` are optional. */
    createFile,

    /** Resolves to the chosen files, or to [] on cancel. */
    async pickFiles({allowMultiple = false} = {}) {
      const {pick, types, errorCodes, isErrorWithCode} = documentPicker;
      try {
        // Track files have no reliable UTI or MIME type, so every file is offered and judged by its content.
        const documents = await pick({type: [types.allFiles], allowMultiSelection: allowMultiple});
        return documents.map(createFile);
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
        throw wrapError('filePickerFailed', error);
      }
    },

    /** Resolves to the reader of an empty file in the cache, with `appendBytes`. Closing deletes it. */
    async createTemporaryFile() {
      // The names repeat after a launch, so a file that a killed process left is overwritten.
      const path = `${fileSystem.CachesDirectoryPath}/temporary-${temporaryFileCount++}`;
      await runWithErrorCode('cacheWriteFailed', () => fileSystem.writeFile(path, '', 'base64'));
      const file = {
        path,
        sizeBytes: 0,
        async appendBytes(bytes) {
          await runWithErrorCode('cacheWriteFailed', () =>
            fileSystem.appendFile(path, toBase64(bytes), 'base64'),
          );
          file.sizeBytes += bytes.length;
        },
        readRange: (offset, length) => readRange(file, offset, length),
        close: () => removePath(path),
      };
      return file;
    },
  };
}
