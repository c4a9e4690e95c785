// Imports lists and archives that are built to exhaust time or memory, and prints the first outcome and the
// CPU time of each as JSON. The argument is their size in megabytes. Run it with --max-old-space-size.
import {gzipSync} from 'node:zlib';
import {zipSync} from 'fflate';
import {createFakeDevices} from '../../dev/fakes/createFakeDevices.js';
import {createImportRuntime} from '../../dev/fakes/createImportRuntime.js';
import {buildStravaList} from '../builders/activityLists.js';
import {fillFile} from './hostileFiles.js';

const sizeBytes = Number(process.argv[2]) * 2 ** 20;
const fillList = unit => () => fillFile(`${buildStravaList([])}\n`, unit, '')(sizeBytes);
const fillSummaries = unit => () =>
  fillFile('[{"summarizedActivitiesExport":[', unit, '0]}]')(4 * sizeBytes);

/** A ZIP whose directory lists the one entry `content` `count` times. */
function buildOverlappingZip(name, content, count) {
  const bytes = Buffer.from(zipSync({[name]: content}, {level: 0}));
  const end = bytes.subarray(-22);
  const directoryOffset = end.readUInt32LE(16);
  const header = bytes.subarray(directoryOffset, -22);
  end.writeUInt32LE(count * header.length, 12);
  return Buffer.concat([
    bytes.subarray(0, directoryOffset),
    Buffer.alloc(count * header.length, header),
    end,
  ]);
}

const HOSTILE_EXPORTS = {
  'line ends': fillList('\n'),
  'Windows line ends': fillList('\r\n'),
  commas: fillList(','),
  quotes: fillList('"'),
  'quoted cells': fillList('"a",'),
  'stray quotes': fillList('"a" b'),
  'invalid rows': fillList(`1,never,,Run${',x'.repeat(100)}\n`),
  'JSON objects': fillSummaries('{},'),
  'JSON nesting': fillSummaries('['),
  'overlapping entries': () =>
    buildOverlappingZip('a.fit.gz', gzipSync(Buffer.alloc(sizeBytes)), 10_000),
  'nested entries': () =>
    buildOverlappingZip('a.zip', buildOverlappingZip('a.jpg', Buffer.alloc(1), 50_000), 1000),
};

const results = {};
for (const [name, buildBytes] of Object.entries(HOSTILE_EXPORTS)) {
  const services = createFakeDevices({});
  const {files} = (await createImportRuntime(services)).sources;
  services.filePicker.queueFiles([{name, bytes: buildBytes()}]);
  const startUsage = process.cpuUsage();
  await files.importFiles();
  const [{status, error}] = files.store.getState().outcomes;
  results[name] = {
    outcome: error?.code ?? status,
    cpuMs: Math.round(process.cpuUsage(startUsage).user / 1000),
  };
}
console.log(JSON.stringify(results));
