import {createStorageReserve} from '../../app/src/device/createStorageReserve.js';

const STATE_KEY = 'reserveFiles';
const DEFAULT_FREE_BYTES = 32e9;

/** The real adapter over a fake react-native-fs, which shares `keyValueStorage.freeBytes` with the database. */
export function createFakeStorageReserve({deviceState, keyValueStorage}) {
  // By path. A directory has the size 0.
  const getSizes = () => deviceState.get(STATE_KEY) ?? {};
  const listPaths = parent => Object.keys(getSizes()).filter(path => path.startsWith(`${parent}/`));
  const setFreeBytes = (freeBytes = DEFAULT_FREE_BYTES) =>
    void (keyValueStorage.freeBytes = freeBytes);
  if (!Number.isFinite(keyValueStorage.freeBytes)) setFreeBytes();

  function assertExists(path) {
    if (!(path in getSizes())) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }

  function resizeFile(path, sizeBytes) {
    const {[path]: previousBytes = 0, ...otherSizes} = getSizes();
    const freeBytes = keyValueStorage.freeBytes + previousBytes - (sizeBytes ?? 0);
    if (freeBytes < 0) throw new Error('ENOSPC (No space left on device)');
    setFreeBytes(freeBytes);
    deviceState.set(
      STATE_KEY,
      sizeBytes === null ? otherSizes : {...otherSizes, [path]: sizeBytes},
    );
  }

  const fileSystem = {
    DocumentDirectoryPath: '/documents',
    getFSInfo: async () => ({freeSpace: keyValueStorage.freeBytes}),
    exists: async path => path in getSizes(),
    mkdir: async path => resizeFile(path, 0),
    async readdir(path) {
      assertExists(path);
      return listPaths(path).map(child => child.slice(path.length + 1));
    },
    async writeFile(path, base64) {
      assertExists(path.slice(0, path.lastIndexOf('/')));
      resizeFile(path, (base64.length / 4) * 3);
    },
    async unlink(path) {
      assertExists(path);
      for (const removedPath of [...listPaths(path), path]) resizeFile(removedPath, null);
    },
  };
  return {...createStorageReserve({fileSystem}), setFreeBytes};
}
