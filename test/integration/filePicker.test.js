import {expect, test, vi} from 'vitest';
import {pickCourse} from '../../app/src/data/races/pickCourse.js';
import {createFilePicker} from '../../app/src/device/createFilePicker.js';
import {describeError} from '../../app/src/i18n/describeError.js';
import {buildGpx, buildLinePoints} from '../builders/gpx.js';
import {createStrictLogger} from '../../dev/fakes/logger.js';

const gpxText = buildGpx({
  name: 'Crêtes',
  points: buildLinePoints({distanceM: 2000, elevGainM: 80}),
});
const courseDocument = {
  uri: 'content://downloads/document/msf%3A17',
  name: 'COURSE.GPX',
  type: 'application/octet-stream',
  content: Buffer.from(gpxText.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
  size: gpxText.length,
};
const OVERSIZE_BYTES = 65 * 2 ** 20;

// Every step of a parse appears to take a second.
let nowMs = 0;
const clock = {getNowMs: () => (nowMs += 1000)};

/** The real adapter over fakes of @react-native-documents/picker and react-native-fs. */
function createPickerOverFakes(documents) {
  const cachedFiles = new Map();
  const convertToPath = uri => uri.replace('file://', '');
  const documentPicker = {
    types: {allFiles: '*/*'},
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    isErrorWithCode: error => 'code' in error,
    pick: vi.fn(async () => documents),
    keepLocalCopy: vi.fn(async ({files: [{uri, fileName}]}) => {
      const filePath = `/cache/${crypto.randomUUID()}/${fileName}`;
      cachedFiles.set(filePath, documents.find(document => document.uri === uri).content);
      return [{status: 'success', sourceUri: uri, localUri: `file://${encodeURI(filePath)}`}];
    }),
  };
  const fileSystem = {
    stat: async uri => ({size: cachedFiles.get(convertToPath(uri)).length}),
    readFile: vi.fn(async (uri, encoding) =>
      cachedFiles.get(convertToPath(uri)).toString(encoding),
    ),
    async unlink(uri) {
      for (const filePath of cachedFiles.keys()) {
        if (filePath.startsWith(`${convertToPath(uri)}/`)) cachedFiles.delete(filePath);
      }
    },
  };
  return {
    filePicker: createFilePicker({
      documentPicker,
      fileSystem,
      logger: createStrictLogger({clock: {getNowMs: Date.now}}),
    }),
    documentPicker,
    fileSystem,
    cachedFiles,
  };
}

test('offers every file type, judges the file by its bytes and removes its copy', async () => {
  const {filePicker, documentPicker, cachedFiles} = createPickerOverFakes([courseDocument]);
  expect(await pickCourse({filePicker, clock})).toMatchObject({
    fileName: 'COURSE.GPX',
    name: 'Crêtes',
    elevGainM: 80,
  });
  expect(documentPicker.pick).toHaveBeenCalledWith({type: ['*/*'], allowMultiSelection: false});
  expect(cachedFiles.size).toBe(0);
});

test('reads several files at once, whatever their names', async () => {
  const documents = ['Trail des Crêtes 100%.gpx', null].map((name, index) => ({
    uri: `content://files/${index}`,
    name,
    content: Buffer.from([index, 255]),
    size: 2,
  }));
  const files = await createPickerOverFakes(documents).filePicker.pickFiles({allowMultiple: true});
  expect(files.map(file => file.name)).toEqual(['Trail des Crêtes 100%.gpx', '1']);
  const contents = await Promise.all(files.map(file => file.readBytes()));
  expect(contents.map(bytes => [...bytes])).toEqual([
    [0, 255],
    [1, 255],
  ]);
});

test('a cancel, which iOS reports as a plain object, is no error', async () => {
  const {filePicker, documentPicker} = createPickerOverFakes([]);
  documentPicker.pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect(await pickCourse({filePicker, clock})).toBeNull();
  documentPicker.pick.mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  await expect(pickCourse({filePicker, clock})).rejects.toHaveProperty('code', 'filePickerFailed');
});

test('reports a copy that resolves with an error status, and a failed read', async () => {
  const {filePicker, documentPicker, fileSystem, cachedFiles} = createPickerOverFakes([
    courseDocument,
  ]);
  documentPicker.keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError: 'No space'}]);
  await expect(pickCourse({filePicker, clock})).rejects.toHaveProperty('code', 'fileUnreadable');
  fileSystem.readFile.mockRejectedValueOnce(new Error('ENOENT'));
  await expect(pickCourse({filePicker, clock})).rejects.toHaveProperty('code', 'fileUnreadable');
  expect(cachedFiles.size).toBe(0);
});

test.each([OVERSIZE_BYTES, null])(
  'does not read an oversize file whose reported size is %s',
  async size => {
    const {filePicker, fileSystem, cachedFiles} = createPickerOverFakes([
      {...courseDocument, size, content: {length: OVERSIZE_BYTES}},
    ]);
    expect(await pickCourse({filePicker, clock}).catch(describeError)).toMatch('larger than 64 MB');
    expect(fileSystem.readFile).not.toHaveBeenCalled();
    expect(cachedFiles.size).toBe(0);
  },
);

test('a large file reports rising progress, lets timers run and can be aborted', async () => {
  const points = buildLinePoints({distanceM: 60_000, stepM: 4, elevGainM: 900});
  const content = Buffer.from(buildGpx({points}));
  const {filePicker} = createPickerOverFakes([{...courseDocument, content, size: content.length}]);
  const fractions = [];
  const onProgress = fraction => setTimeout(() => fractions.push(fraction), 0);
  expect(await pickCourse({filePicker, clock}, {onProgress})).toMatchObject({
    distanceM: expect.closeTo(60_000, -1),
    elevGainM: 900,
  });
  expect(fractions.length).toBeGreaterThan(12);
  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
  expect([fractions[0] < 0.1, fractions.at(-1) > 0.9]).toEqual([true, true]);

  const abortController = new AbortController();
  const abortParse = vi.fn(() => abortController.abort());
  const options = {onProgress: abortParse, signal: abortController.signal};
  expect(await pickCourse({filePicker, clock}, options)).toBeNull();
  expect(abortParse).toHaveBeenCalledOnce();
});
