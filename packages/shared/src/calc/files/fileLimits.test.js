import {execFileSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {decodeCourse, decodeTrack} from '../../index.js';

const FUZZER_PATH = fileURLToPath(
  new URL('../../../../../test/fuzz/fuzzReaders.js', import.meta.url),
);

// `npm run bench fileLimits` tries 60 MB files in 256 MB.
test('mutated and hostile input gives a result or a coded error, within 128 MB and 100 s', () => {
  const fuzzerArguments = [fc.readConfigureGlobal().seed, 200, 6];
  const output = execFileSync(
    process.execPath,
    ['--max-old-space-size=128', FUZZER_PATH, ...fuzzerArguments],
    {timeout: 100_000},
  );
  const expectOutcomes = (...codes) => ({outcomes: expect.arrayContaining(codes)});
  expect(JSON.parse(output)).toMatchObject({
    gpx: expectOutcomes('accepted', 'fileMalformed'),
    tcx: expectOutcomes('accepted', 'fileInvalidCoordinates'),
    kml: expectOutcomes('accepted', 'fileInvalidCoordinates'),
    fit: expectOutcomes('accepted', 'fileTruncated'),
    zip: expectOutcomes('accepted', 'fileDamaged'),
    geoJson: expectOutcomes('accepted', 'fileDamaged'),
    courseBlob: expectOutcomes('accepted', 'blobUnreadable'),
    trackBlob: expectOutcomes('accepted', 'blobUnreadable'),
    attributes: expectOutcomes('fileTooComplex'),
    laps: expectOutcomes('fileTooManyPoints'),
    'a gzip bomb': expectOutcomes('fileTooLarge'),
    'ZIP entries': expectOutcomes('archiveTooManyEntries'),
  });
});

const VERSION_1_TRACK =
  '{"version":1,"timesMs":[1777618800000,5000],"distancesM":[0,1500],"elevationsM":null,"lats":[45000000,135],"lons":[6000000,0],"segmentStarts":[0]}';

test('reads a track blob that has no heart rates or omitted parts', () => {
  expect(decodeTrack(VERSION_1_TRACK)).toMatchObject({
    distancesM: [0, 15],
    lats: [45, 45.000135],
    heartRatesBpm: null,
    omittedParts: [],
  });
});

test.each([
  ['invalid JSON', '{', '['],
  ['a missing value', ',135', ''],
  ['a renamed series', '"lons"', '"loms"'],
  ['an impossible latitude', '45000000', '95000000'],
  ['a falling distance', '1500', '-500'],
])('a blob with %s is unreadable', (label, original, replacement) => {
  for (const decodeBlob of [decodeTrack, decodeCourse]) {
    expect(() => decodeBlob(VERSION_1_TRACK.replace(original, replacement))).toThrow(
      expect.objectContaining({code: 'blobUnreadable'}),
    );
  }
});
