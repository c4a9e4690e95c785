import {expect, test} from 'vitest';
import {
  buildFileId,
  buildRecord,
  buildSport,
  encodeFit,
} from '../../../../../../test/builders/fit.js';
import {buildGpx, buildLinePoints} from '../../../../../../test/builders/gpx.js';
import {buildTcx} from '../../../../../../test/builders/tcx.js';
import {listFileActivities} from '../../../../../../test/builders/tracks.js';

// 201 points, 15 m and 5 s apart.
const points = buildLinePoints({
  distanceM: 3000,
  stepM: 15,
  startMs: Date.UTC(2026, 4, 1, 7),
  durationS: 1000,
});
const records = points.map(buildRecord);
const listFields = content => listFileActivities(content).map(activity => activity.fields);

test('a file cut off by a dead battery keeps its complete records', () => {
  // Removes the checksum and 3 bytes of the last record, and clears the data size.
  const bytes = encodeFit([buildFileId(4), buildSport(17), ...records])
    .slice(0, -5)
    .fill(0, 4, 8);
  expect(listFields(bytes)).toMatchObject([{kind: 'hike', distanceM: 2985, movingTimeS: 995}]);
});

test('the zeros after an unclosed file are not records', () => {
  const bytes = encodeFit([buildFileId(4), ...records])
    .slice(0, -2)
    .fill(0, 4, 8);
  expect(listFields(Buffer.concat([bytes, Buffer.alloc(4096)]))).toMatchObject([
    {distanceM: 3000, elapsedTimeS: 1000},
  ]);
});

test('GPX that is cut anywhere in a point, or padded with zeros, keeps the points before it', () => {
  const text = buildGpx({points});
  const [fromIndex, toIndex] = [...text.matchAll(/<trkpt/g)].slice(11).map(match => match.index);
  for (let length = fromIndex; length <= toIndex; length++) {
    const hasTime = text.slice(fromIndex, length).includes('</time>');
    expect(listFields(text.slice(0, length) + '\0'.repeat(length % 2 ? 512 : 0))).toMatchObject([
      {distanceM: hasTime ? 165 : 150, movingTimeS: hasTime ? 55 : 50, isTruncated: true},
    ]);
  }
});

test('TCX that is cut inside its last lap keeps its pace', () => {
  const text = buildTcx({points: points.slice(0, 186), distanceM: 3000, timerTimeS: 1000});
  expect(listFields(text.slice(0, text.indexOf('</Track>')))).toMatchObject([
    {distanceM: 3000, movingTimeS: 1000, isTruncated: true},
  ]);
});
