import {expect, test, vi} from 'vitest';
import {pickCourses} from '../../app/src/data/races/pickCourse.js';
import {describeError} from '../../app/src/i18n/describeError.js';
import {buildGpx, buildLinePoints} from '../builders/gpx.js';
import {createFakeDevices} from '../../dev/fakes/createFakeDevices.js';
import {createFakeFilePicker} from '../../dev/fakes/filePicker.js';
import {createStrictLogger} from '../../dev/fakes/logger.js';

const gpxText = buildGpx({
  name: 'Crêtes',
  points: buildLinePoints({distanceM: 2000, elevGainM: 80}),
});
const courseFile = {
  name: 'COURSE.GPX',
  bytes: Buffer.from(gpxText.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
};

// Every step of a parse appears to take a second.
let nowMs = 0;
const clock = {getNowMs: () => (nowMs += 1000)};

function createPickerOverFakes(files, platform = 'android') {
  const filePicker = createFakeFilePicker({platform, logger: createStrictLogger({clock})});
  filePicker.queueFiles(files);
  return {filePicker, ...filePicker.libraries};
}

test('offers every file type, judges the file by its bytes and removes its copy', async () => {
  const {filePicker, documentPicker} = createPickerOverFakes([courseFile]);
  vi.spyOn(documentPicker, 'pick');
  expect((await pickCourses({filePicker, clock}))[0]).toMatchObject({
    fileName: 'COURSE.GPX',
    name: 'Crêtes',
    elevGainM: 80,
  });
  expect(documentPicker.pick).toHaveBeenCalledWith({type: ['*/*'], allowMultiSelection: false});
  expect(filePicker.listCachedPaths()).toEqual([]);
});

test('reads several files at once, whatever their names', async () => {
  const documents = ['Trail des Crêtes 100%.gpx', null].map((name, index) => ({
    name,
    bytes: Buffer.from([index, 255]),
  }));
  const files = await createPickerOverFakes(documents).filePicker.pickFiles({allowMultiple: true});
  expect(files.map(file => file.name)).toEqual(['Trail des Crêtes 100%.gpx', '1']);
  const contents = await Promise.all(files.map(file => file.readBytes()));
  expect(contents.map(bytes => [...bytes])).toEqual([
    [0, 255],
    [1, 255],
  ]);
});

test.each(['ios', 'android'])(
  'on %s, a file is readable until its last reader closes',
  async platform => {
    const {filePicker} = createPickerOverFakes([], platform);
    const file = filePicker.createFile({
      uri: filePicker.addDocument({bytes: Buffer.from([1, 2, 3])}),
    });
    const reader = await file.open();
    expect([...(await file.readBytes()), ...(await file.readBytes())]).toEqual([1, 2, 3, 1, 2, 3]);
    expect([...(await reader.readRange(1, 10))]).toEqual([2, 3]);
    expect(await reader.readRange(3, 10)).toHaveLength(0);
    await reader.close();
    expect(filePicker.listCachedPaths()).toEqual([]);
  },
);

test.each([
  ['content://com.android.externalstorage.documents/document/export.zip', 0],
  ['content://com.example.cloud/export.zip', 1],
])('a 5 GB file at %s is read by range from %i copies', async (uri, copyCount) => {
  const readRange = vi.fn((offset, length) => new Uint8Array(length));
  const {filePicker} = createPickerOverFakes([{uri, sizeBytes: 5e9, readRange}]);
  const reader = await (await filePicker.pickFiles())[0].open();
  await reader.readRange(5e9 - 22, 100);
  expect(readRange.mock.calls).toEqual([[5e9 - 22, 22]]);
  expect(filePicker.listCachedPaths()).toHaveLength(copyCount);
});

test('a cancel, which iOS reports as a plain object, is no error', async () => {
  const {filePicker, documentPicker} = createPickerOverFakes([]);
  expect(await pickCourses({filePicker, clock})).toEqual([]);
  vi.spyOn(documentPicker, 'pick').mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  await expect(pickCourses({filePicker, clock})).rejects.toHaveProperty('code', 'filePickerFailed');
});

test('reports a copy that resolves with an error status, and a failed read', async () => {
  const {filePicker, documentPicker, fileSystem} = createPickerOverFakes([courseFile]);
  vi.spyOn(documentPicker, 'keepLocalCopy').mockResolvedValueOnce([
    {status: 'error', copyError: 'No space'},
  ]);
  await expect(pickCourses({filePicker, clock})).rejects.toHaveProperty('code', 'fileUnreadable');
  filePicker.queueFiles([courseFile]);
  vi.spyOn(fileSystem, 'readFile').mockRejectedValueOnce(new Error('ENOENT'));
  await expect(pickCourses({filePicker, clock})).rejects.toHaveProperty('code', 'fileUnreadable');
  expect(filePicker.listCachedPaths()).toEqual([]);
});

test.each([false, true])('does not read an oversize file; isSizeHidden: %s', async isSizeHidden => {
  const readRange = vi.fn();
  const {filePicker} = createPickerOverFakes([{sizeBytes: 65 * 2 ** 20, isSizeHidden, readRange}]);
  expect(await pickCourses({filePicker, clock}).catch(describeError)).toMatch('larger than 64 MB');
  expect(readRange).not.toHaveBeenCalled();
  expect(filePicker.listCachedPaths()).toEqual([]);
});

test('a large file reports rising progress, lets timers run and can be aborted', async () => {
  const points = buildLinePoints({distanceM: 60_000, stepM: 4, elevGainM: 900});
  const bytes = Buffer.from(buildGpx({points}));
  const {filePicker} = createPickerOverFakes([{...courseFile, bytes}]);
  const fractions = [];
  const onProgress = fraction => setTimeout(() => fractions.push(fraction), 0);
  expect((await pickCourses({filePicker, clock}, {onProgress}))[0]).toMatchObject({
    distanceM: expect.closeTo(60_000, -1),
    elevGainM: 900,
  });
  expect(fractions.length).toBeGreaterThan(12);
  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
  expect([fractions[0] < 0.1, fractions.at(-1) > 0.9]).toEqual([true, true]);

  filePicker.queueFiles([{...courseFile, bytes}]);
  const abortController = new AbortController();
  const abortParse = vi.fn(() => abortController.abort());
  const options = {onProgress: abortParse, signal: abortController.signal};
  expect(await pickCourses({filePicker, clock}, options)).toEqual([]);
  expect(abortParse).toHaveBeenCalledOnce();
});

test.each([
  ['ios', 'file:///Documents/database.sqlite'],
  ['ios', 'file:///Documents/Inbox/../database.sqlite'],
  ['ios', `ridgepace-files:${encodeURIComponent('[{"uri":"content://mail/1"}]')}`],
  ['ios', `ridgepace-files:${encodeURIComponent('file:///Documents/database.sqlite')}`],
  ['android', `ridgepace-files:${encodeURIComponent('[{"uri":"file:///data/database"}]')}`],
  ['android', 'ridgepace-files:%'],
  ['android', 'ridgepace://sign-in?token=1'],
])('%s receives no file from the link %s', async (platform, url) => {
  const {fileReceiver, linking, logger} = createFakeDevices({platform});
  logger.allowErrors('files:receive');
  const names = [];
  fileReceiver.subscribeToFiles(files => names.push(...files.map(file => file.name)));
  linking.deliverUrl(url);
  fileReceiver.deliverFiles([{name: 'Crête #1.gpx', bytes: new Uint8Array(1)}]);
  await expect.poll(() => names).toEqual(['Crête #1.gpx']);
});

test.each([
  ['ios', false],
  ['ios', true],
  ['android', false],
  ['android', true],
])('files that %s shares together are one delivery (isLaunch: %s)', async (platform, isLaunch) => {
  const {fileReceiver} = createFakeDevices({platform});
  const names = ['Crête 100%.fit', 'b.fit'];
  const files = names.map(name => ({name, bytes: new Uint8Array(1)}));
  const deliveries = [];
  if (isLaunch) fileReceiver.deliverFiles(files, {isLaunch});
  fileReceiver.subscribeToFiles(received => deliveries.push(received.map(file => file.name)));
  if (!isLaunch) fileReceiver.deliverFiles(files);
  await expect.poll(() => deliveries).toEqual([names]);
});
