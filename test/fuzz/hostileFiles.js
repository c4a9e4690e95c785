// Files built to exhaust time or memory. Each function takes the size in bytes to aim for.
import {gzipSync} from 'node:zlib';
import {zipSync} from 'fflate';
import {buildFileId, buildRecord, buildSession, encodeFit} from '../builders/fit.js';

const POINT = '<trkpt lat="45" lon="6"><ele>1</ele><time>2026-05-01T07:00:00Z</time></trkpt>';

export const fillFile = (head, unit, tail) => sizeBytes =>
  Buffer.concat([
    Buffer.from(head),
    Buffer.alloc(sizeBytes - (sizeBytes % unit.length), unit),
    Buffer.from(tail),
  ]);

/** Like `fillFile`, with a different text of `buildUnit(index)` each time. */
const fillFileDistinctly = (head, buildUnit, tail) => sizeBytes => {
  const bytes = Buffer.alloc(sizeBytes + 1000);
  let offset = bytes.write(head);
  for (let index = 0; offset < sizeBytes; index++) offset += bytes.write(buildUnit(index), offset);
  return bytes.subarray(0, offset + bytes.write(tail, offset));
};

/** An unclosed FIT file that repeats the data of `message`, which is `dataSize` bytes long. */
function fillFit(message, dataSize) {
  const head = encodeFit([buildFileId(4), message])
    .slice(0, -2)
    .fill(0, 4, 8);
  return fillFile(head, head.slice(-dataSize - 1), '');
}

export const HOSTILE_FILES = {
  'a long name': fillFile('<gpx><trk><name>', 'a ', '</name></trk></gpx>'),
  'a name in many parts': fillFile('<gpx><trk><name>', '<![CDATA[a]]>', '</name></trk></gpx>'),
  entities: fillFile('<gpx><trk><name>', '&#127939;&amp;', '</name></trk></gpx>'),
  'line ends': fillFile('<gpx>', '\n', '</gpx>'),
  'only line ends': fillFile('', '\n', ''),
  tags: fillFileDistinctly('<gpx>', index => `<t${index}/>`, '</gpx>'),
  attributes: fillFileDistinctly('<gpx><trk><trkpt', index => ` a${index}=""`, '/></trk></gpx>'),
  'an unclosed tag': fillFile('<gpx><trk', ' a="<"', ''),
  tracks: fillFile('<gpx>', '<trk/>', '</gpx>'),
  segments: fillFile('<gpx><trk>', `<trkseg>${POINT}${POINT}</trkseg>`, '</trk></gpx>'),
  laps: fillFile('<TrainingCenterDatabase><Activity>', '<Lap/>', ''),
  'KML coordinates': fillFile('<kml><LineString><coordinates>', '6,45 ', '</coordinates>'),
  'JSON nesting': sizeBytes => fillFile('', '[', '')(sizeBytes / 8),
  'JSON objects': sizeBytes =>
    fillFile('{"type":"FeatureCollection","features":[', '{},', '{}]}')(sizeBytes / 8),
  'FIT records': fillFit(buildRecord({lat: 45, lon: 6, timeMs: 1.7e12}), 19),
  'FIT sessions': fillFit(buildSession([], {startMs: 1.7e12, elapsedTimeS: 60}), 23),
  'a gzip bomb': () => Buffer.concat(Array(1000).fill(gzipSync(Buffer.alloc(2 ** 22)))),
  'data after a gzip stream': fillFile(gzipSync('<gpx/>'), '\0', ''),
  'ZIP entries': () =>
    zipSync(
      Object.fromEntries(
        Array.from({length: 5000}, (_, index) => [`${index}.gpx`, new Uint8Array(1)]),
      ),
      {level: 0},
    ),
};
