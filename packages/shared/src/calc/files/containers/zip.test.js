import {expect, test} from 'vitest';
import {locateZipData, readZipDirectory, runRangeReader} from './zip.js';

/** Little-endian bytes of `[byteCount, value]` pairs. */
const encodeFields = (...fields) =>
  Buffer.from(
    fields.flatMap(([byteCount, value = 0]) =>
      Array.from({length: byteCount}, (_, index) => Math.floor(value / 256 ** index) % 256),
    ),
  );

test('finds an entry beyond 4 GB from the last bytes of a ZIP64 archive', () => {
  const headerOffset = 5e9;
  const name = Buffer.from('été.fit');
  const localHeader = encodeFields([4, 0x04034b50], [22], [2, name.length], [2]);
  const entryBytes = Buffer.concat([localHeader, name, Buffer.from('data')]);
  const directory = Buffer.concat([
    encodeFields(
      [4, 0x02014b50],
      [16],
      [4, 4],
      [4, 4],
      [2, name.length],
      [2, 17],
      [10],
      [4, 0xffffffff],
    ),
    name,
    // Another extra field precedes the ZIP64 one.
    encodeFields([2, 0x5455], [2, 1], [1], [2, 1], [2, 8], [8, headerOffset]),
  ]);
  const directoryOffset = headerOffset + entryBytes.length;
  const tail = Buffer.concat([
    Buffer.alloc(70_000),
    entryBytes,
    directory,
    encodeFields([4, 0x06064b50], [36], [8, directory.length], [8, directoryOffset]),
    encodeFields([4, 0x07064b50], [4], [8, directoryOffset + directory.length], [4, 1]),
    encodeFields([4, 0x06054b50], [18]),
  ]);
  const tailOffset = headerOffset - 70_000;
  const sizeBytes = tailOffset + tail.length;
  const readRange = ({offset, length}) => tail.subarray(offset - tailOffset).subarray(0, length);

  const entries = runRangeReader(readZipDirectory(sizeBytes), readRange);
  expect(entries).toMatchObject([{name: 'été.fit', sizeBytes: 4, headerOffset, isSupported: true}]);
  expect(String(readRange(runRangeReader(locateZipData(entries[0], sizeBytes), readRange)))).toBe(
    'data',
  );
});
