import fs from 'node:fs';
import {describe, expect, test} from 'vitest';
import {
  createRaceProfile,
  listMainClimbs,
  parseCourse,
  parseRecording,
  summarizeTrack,
} from '@ridgepace/shared';
import {pickCourse} from '../../app/src/data/races/pickCourse.js';
import {createFakeClock} from '../../dev/fakes/clock.js';
import {createFakeFilePicker} from '../../dev/fakes/filePicker.js';
import {getCorpusPath} from '../support/corpus.js';

const readGpxFile = name => fs.readFileSync(getCorpusPath('gpx', name));
const manifest = JSON.parse(readGpxFile('manifest.json'));

const CODES_BY_REASON = {
  'fewer than 2 points with elevation': 'gpxNoElevation',
  'fewer than 2 track or route points': 'gpxTooFewPoints',
  'distance below 1 km': 'courseTooShort',
};

function pickCorpusCourse(name) {
  const filePicker = createFakeFilePicker({});
  filePicker.queueFiles([{name, bytes: readGpxFile(name)}]);
  return pickCourse({filePicker, clock: createFakeClock()});
}

function expectReferenceTotals(totals, {distanceM, referenceGainM}) {
  expect(Math.abs(totals.distanceM - distanceM)).toBeLessThanOrEqual(0.01 * distanceM);
  expect(Math.abs(totals.elevGainM - referenceGainM)).toBeLessThanOrEqual(
    Math.max(30, 0.1 * referenceGainM),
  );
}

describe('as a race course', () => {
  test.each(manifest.filter(entry => entry.expected === 'accept'))('accepts $file', async entry => {
    const course = await pickCorpusCourse(entry.file);
    expectReferenceTotals(course, entry);
    expect(course.waypoints).toHaveLength(entry.waypointCount);
  });

  test.each(manifest.filter(entry => entry.expected === 'reject'))('refuses $file', async entry => {
    await expect(pickCorpusCourse(entry.file)).rejects.toHaveProperty(
      'code',
      CODES_BY_REASON[entry.rejectReason.split(' (')[0]],
    );
  });

  test('a course split into three tracks has the totals of the unsplit file', () => {
    const whole = parseCourse(readGpxFile('sierre-zinal-2026.gpx'));
    expect(parseCourse(readGpxFile('derived-sierre-zinal-2026-three-tracks.gpx'))).toMatchObject({
      distanceM: expect.closeTo(whole.distanceM, 3),
      elevGainM: whole.elevGainM,
      elevLossM: whole.elevLossM,
    });
  });

  test('a file in ISO-8859-1 gives the same course and names as in UTF-8', () => {
    expect(
      parseCourse(readGpxFile('derived-marathon-des-etoiles-de-la-baie-iso-8859-1.gpx')),
    ).toEqual(parseCourse(readGpxFile('marathon-des-etoiles-de-la-baie.gpx')));
  });

  test.each([
    ['berlin-marathon.gpx', 0],
    ['javelina-jundred-2021.gpx', 5],
    ['utmb-2025.gpx', 10],
  ])('%s has %i main climbs', (name, climbCount) => {
    const course = parseCourse(readGpxFile(name));
    expect(listMainClimbs(course, createRaceProfile(course, course))).toHaveLength(climbCount);
  });
});

describe('as a recording', () => {
  test.each(manifest.filter(entry => entry.kind === 'recording'))('summarizes $file', entry => {
    const summary = summarizeTrack(parseRecording(readGpxFile(entry.file)).track);
    expectReferenceTotals(summary, entry);
    const [minShare, maxShare] = entry.features.includes('road') ? [0.99, 1] : [0.85, 0.97];
    expect(summary.movingTimeS / summary.elapsedTimeS).toBeGreaterThanOrEqual(minShare);
    expect(summary.movingTimeS / summary.elapsedTimeS).toBeLessThanOrEqual(maxShare);
  });
});
