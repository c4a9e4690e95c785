import fs from 'node:fs';
import {expect, test} from 'vitest';
import {inspectActivities} from '../../dev/inspect/inspectActivities.js';
import {getCorpusPath} from '../support/corpus.js';

const manifest = JSON.parse(fs.readFileSync(getCorpusPath('files', 'manifest.json'), 'utf8'));

function convertToActivity(row) {
  const runKind = row.isTrail ? 'trail' : expect.stringMatching(/run|trail/);
  return {
    startAt: new Date(row.startAt ?? row.localStart).toISOString(),
    name: row.name,
    kind: row.sport === 'hiking' ? 'hike' : runKind,
    isIndoor: row.isIndoor ?? row.name === 'Treadmill',
    distanceM: expect.closeTo(row.distanceM, 0),
    movingTimeS: Math.round(row.movingTimeS),
    elapsedTimeS: Math.round(row.elapsedTimeS),
    elevGainM: expect.closeTo(row.elevGainM ?? 0, 0),
    isElevationUnknown: row.elevGainM === null,
    averageHeartRateBpm: row.averageHeartRateBpm,
  };
}

test.each(manifest.exports)('$file', async ({file, rows}) => {
  const activities = rows.filter(row => row.expected === 'accept').map(convertToActivity);
  const result = await inspectActivities({filePath: getCorpusPath('files', file)});
  expect(result).toMatchObject({
    activities: activities.toSorted((left, right) => left.startAt.localeCompare(right.startAt)),
    skippedCount: rows.length - activities.length,
  });
  expect(result.failures).toBeUndefined();
});
