import fs from 'node:fs';
import {describe, expect, test} from 'vitest';
import {createRaceProfile, listMainClimbs, parseCourse} from '@ridgepace/shared';
import {readCourses} from '../../app/src/data/races/pickCourse.js';
import {createFakeClock} from '../../dev/fakes/clock.js';
import {listFileActivities} from '../builders/tracks.js';
import {getCorpusPath} from '../support/corpus.js';

const readGpxFile = name => fs.readFileSync(getCorpusPath('gpx', name));
const manifest = JSON.parse(readGpxFile('manifest.json'));

const CODES_BY_REASON = {
  'fewer than 2 points with elevation': 'fileNoElevation',
  'fewer than 2 track or route points': 'fileTooFewPoints',
  'distance below 1 km': 'courseTooShort',
};

async function readCorpusCourse(name) {
  const file = {name, readBytes: async () => readGpxFile(name)};
  const courses = await readCourses({clock: createFakeClock()}, file);
  expect(courses).toHaveLength(1);
  return courses[0];
}

function expectReferenceTotals(totals, {distanceM, referenceGainM}) {
  expect(Math.abs(totals.distanceM - distanceM)).toBeLessThanOrEqual(0.01 * distanceM);
  expect(Math.abs(totals.elevGainM - referenceGainM)).toBeLessThanOrEqual(
    Math.max(30, 0.1 * referenceGainM),
  );
}

describe('as a race course', () => {
  test.each(manifest.filter(entry => entry.expected === 'accept'))('accepts $file', async entry => {
    const course = await readCorpusCourse(entry.file);
    expectReferenceTotals(course, entry);
    expect(course.waypoints).toHaveLength(entry.waypointCount);
  });

  test.each(manifest.filter(entry => entry.expected === 'reject'))('refuses $file', async entry => {
    await expect(readCorpusCourse(entry.file)).rejects.toHaveProperty(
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
    const [{fields: summary, isPlannedRoute}] = listFileActivities(readGpxFile(entry.file));
    // The reference gain counts altitude noise, so a published gain comes first.
    const referenceGainM = entry.publishedGainM ?? entry.referenceGainM;
    const driftM = summary.omittedParts.find(part => part.reason === 'drift')?.distanceM ?? 0;
    expectReferenceTotals(summary, {distanceM: entry.distanceM - driftM, referenceGainM});
    // The one recording with long stops is 3.8% longer than its course.
    expect(driftM).toBeLessThan(0.038 * entry.distanceM);
    expect(isPlannedRoute).toBe(false);
    const [minShare, maxShare] = entry.features.includes('road') ? [0.99, 1] : [0.85, 0.97];
    expect(summary.movingTimeS / summary.elapsedTimeS).toBeGreaterThanOrEqual(minShare);
    expect(summary.movingTimeS / summary.elapsedTimeS).toBeLessThanOrEqual(maxShare);
  });

  test.each([
    ['marathon-des-etoiles-de-la-baie.gpx', true],
    ['kosci-30.gpx', true],
    ['grand-trail-des-templiers.gpx', true],
    ['valencia-marathon.gpx', true],
    ['sparnatrail-33k.gpx', true],
    ['transgrancanaria-2015.gpx', false],
    ['gpxpy-korita-zbevnica.gpx', false],
  ])('%s is a planned route: %s', (name, expected) => {
    expect(listFileActivities(readGpxFile(name))[0].isPlannedRoute).toBe(expected);
  });
});
