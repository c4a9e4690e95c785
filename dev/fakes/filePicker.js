import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {createFilePicker} from '../../app/src/device/createFilePicker.js';

const DOWNLOADS_URI = 'content://com.android.providers.downloads.documents/document';

/** File content that grows by `appendBytes`. */
function createContent(...chunks) {
  const content = {
    sizeBytes: chunks[0]?.length ?? 0,
    appendBytes(bytes) {
      chunks.push(bytes);
      content.sizeBytes += bytes.length;
    },
    readRange(offset, length) {
      const bytes = new Uint8Array(length);
      let chunkOffset = 0;
      for (const chunk of chunks) {
        const startIndex = Math.max(0, offset - chunkOffset);
        const part = chunk.subarray(startIndex, Math.max(0, offset + length - chunkOffset));
        if (part.length > 0) bytes.set(part, chunkOffset + startIndex - offset);
        chunkOffset += chunk.length;
      }
      return bytes;
    },
  };
  return content;
}

/** @react-native-documents/picker, react-native-fs and react-native-file-access over `contentsByPath`. */
function createFakeFileLibraries({platform, contentsByPath, pickDocuments}) {
  const convertToPath = uri => uri.replace('file://', '');
  let directoryCount = 0;

  function getContent(uri) {
    const content = contentsByPath.get(convertToPath(uri));
    if (!content) throw new Error(`ENOENT: no such file or directory, open '${uri}'`);
    return content;
  }

  async function readBase64(uri, offset, length, isPadded) {
    const {sizeBytes, readRange} = getContent(uri);
    const part = await readRange(offset, Math.max(0, Math.min(length, sizeBytes - offset)));
    const bytes = new Uint8Array(isPadded ? length : part.length);
    bytes.set(part);
    return toBase64(bytes);
  }

  const documentPicker = {
    types: {allFiles: '*/*'},
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    isErrorWithCode: error => 'code' in error,
    async pick({allowMultiSelection}) {
      const documents = await pickDocuments({allowMultiple: allowMultiSelection});
      // iOS rejects with a plain object.
      return documents.length > 0 ? documents : Promise.reject({code: 'OPERATION_CANCELED'});
    },
    async keepLocalCopy({files: [{uri, fileName}]}) {
      const content = contentsByPath.get(convertToPath(uri));
      if (!content) return [{status: 'error', sourceUri: uri, copyError: 'No such file'}];
      if (platform === 'ios') contentsByPath.delete(convertToPath(uri));
      const path = `/cache/${directoryCount++}/${fileName}`;
      contentsByPath.set(path, content);
      return [{status: 'success', sourceUri: uri, localUri: `file://${encodeURI(path)}`}];
    },
  };
  const fileSystem = {
    CachesDirectoryPath: '/cache',
    stat: async uri => ({size: getContent(uri).sizeBytes}),
    readFile: async uri => readBase64(uri, 0, Infinity, false),
    writeFile: async (path, text) => void contentsByPath.set(path, createContent(fromBase64(text))),
    appendFile: async (path, text) => getContent(path).appendBytes(fromBase64(text)),
    async unlink(uri) {
      for (const path of contentsByPath.keys()) {
        if (`${path}/`.startsWith(`${convertToPath(uri)}/`)) contentsByPath.delete(path);
      }
    },
  };
  const rangeFileSystem = {
    readFileChunk: async (uri, offset, length) =>
      readBase64(uri, offset, length, platform === 'android'),
  };
  return {documentPicker, fileSystem, rangeFileSystem};
}

/**
 * The real adapter over fake `libraries`. It picks the files passed to `queueFiles`, or else those of
 * `chooseFiles`. Each is `{name, bytes}` or, to stay out of memory, `{name, sizeBytes, readRange}`.
 */
export function createFakeFilePicker({platform, logger, chooseFiles}) {
  const contentsByPath = new Map();
  const selections = [];
  let documentCount = 0;

  /** Stores a file outside the app's cache and returns its URI. */
  function addDocument({uri, bytes, sizeBytes, readRange}) {
    uri ??= `${platform === 'ios' ? 'file:///inbox' : DOWNLOADS_URI}/${documentCount++}`;
    const content = bytes ? createContent(bytes) : {sizeBytes, readRange};
    contentsByPath.set(uri.replace('file://', ''), content);
    return uri;
  }

  async function pickDocuments(options) {
    const files = selections.shift() ?? (await chooseFiles?.(options)) ?? [];
    return files.map(file => ({
      uri: addDocument(file),
      name: file.name,
      size: file.isSizeHidden ? null : (file.sizeBytes ?? file.bytes.length),
    }));
  }

  const libraries = createFakeFileLibraries({platform, contentsByPath, pickDocuments});
  return {
    ...createFilePicker({...libraries, logger}),
    libraries,
    addDocument,
    queueFiles: files => selections.push(files),
    listCachedPaths: () => [...contentsByPath.keys()].filter(path => path.startsWith('/cache/')),
  };
}
