import fs from 'node:fs';
import {
  buildGpxDocument,
  computeActivityEffortPace,
  moveActivityStart,
  parseActivities,
} from '@ridgepace/shared';
import {describe, expect, test} from 'vitest';
import {readCourses} from '../../app/src/data/races/pickCourse.js';
import {createFakeClock} from '../../dev/fakes/clock.js';
import {listFileActivities} from '../builders/tracks.js';
import {getCorpusPath} from '../support/corpus.js';

const readCorpusFile = name => fs.readFileSync(getCorpusPath('files', name));
const manifest = JSON.parse(readCorpusFile('manifest.json'));
const selectEntries = (entries, expected) => entries.filter(entry => entry.expected === expected);

const CODES_BY_REASON = {
  dateImplausible: 'recordingDateImplausible',
  noElevation: 'fileNoElevation',
  noLine: 'fileTooFewPoints',
  tooShort: 'courseTooShort',
  truncated: 'fileTruncated',
};

const readActivities = name => parseActivities(readCorpusFile(name), {nowMs: Date.UTC(2027, 0, 8)});
const readCorpusCourses = name =>
  readCourses({clock: createFakeClock()}, {name, readBytes: async () => readCorpusFile(name)});

function expectWithin(actual, expected, tolerance) {
  expect(Math.abs(actual - expected), `${actual} against ${expected}`).toBeLessThanOrEqual(
    tolerance,
  );
}

const expectComputedGain = (actualM, expectedM) =>
  expectWithin(actualM, expectedM, Math.max(10, 0.05 * expectedM));

function expectActivity({fields}, expected, totalsFrom) {
  const {referenceGainM = null, meanHeartRateBpm = null} = expected.fromRecords ?? {};
  expect(fields.startAt).toBe(expected.startAt);
  expect(fields.kind === 'hike').toBe(expected.sport === 'hiking');
  if (expected.sport === 'running' && expected.subSport === 'trail')
    expect(fields.kind).toBe('trail');
  if (expected.isIndoor !== null) expect(fields.isIndoor).toBe(expected.isIndoor);
  expectWithin(
    fields.distanceM,
    expected.distanceM,
    totalsFrom === 'records' ? 0.005 * expected.distanceM : 1,
  );
  expectWithin(fields.elapsedTimeS, expected.elapsedTimeS, 1);
  // The timer also counts standing, so it only bounds the moving time.
  const timerTimeS = expected.timerTimeS ?? expected.elapsedTimeS;
  expect(fields.movingTimeS).toBeLessThanOrEqual(Math.ceil(timerTimeS));
  expect(fields.movingTimeS).toBeGreaterThan(0.75 * timerTimeS);
  if (expected.elevGainM !== null) expect(fields.elevGainM).toBe(expected.elevGainM);
  else if (referenceGainM !== null) expectComputedGain(fields.elevGainM, referenceGainM);
  else expect(fields.isElevationUnknown).toBe(true);
  expectWithin(fields.averageHeartRateBpm, expected.averageHeartRateBpm ?? meanHeartRateBpm, 1);
}

/** A stated total would hide a fault of the filters that the GPX of the same run depends on. */
function expectSamePaceAsGpx({fields, track}) {
  const [copy] = listFileActivities(buildGpxDocument({...track, type: 'running'}));
  expectWithin(computeActivityEffortPace(copy.fields) / computeActivityEffortPace(fields), 1, 0.08);
}

describe('activities', () => {
  test.each(selectEntries(manifest.activities, 'accept'))('accepts $file', entry => {
    const {activities, skipped} = readActivities(entry.file);
    expect(activities).toHaveLength(entry.activities.length);
    expect(skipped).toHaveLength(entry.skippedSports.length);
    activities.forEach((activity, index) => {
      expectActivity(activity, entry.activities[index], entry.totalsFrom);
      expect(activity.fields.omittedParts).toEqual([]);
      if (activity.track?.lats) expectSamePaceAsGpx(activity);
      expect(activity).toMatchObject({isPlannedRoute: false, correctedStartAt: null});
    });
  });

  test.each(selectEntries(manifest.activities, 'skip'))('skips $file', ({file, reason}) => {
    expect(readActivities(file)).toMatchObject({activities: [], skipped: [{reason}]});
  });

  test.each(selectEntries(manifest.activities, 'reject'))('refuses $file', ({file, reason}) => {
    expect(() => readActivities(file)).toThrow(
      expect.objectContaining({code: CODES_BY_REASON[reason]}),
    );
  });
});

describe('courses', () => {
  test.each(selectEntries(manifest.courses, 'accept'))('accepts $file', async entry => {
    const [course, ...others] = await readCorpusCourses(entry.file);
    expect(others).toEqual([]);
    expectWithin(course.distanceM, entry.distanceM, 0.005 * entry.distanceM);
    expectComputedGain(course.elevGainM, entry.referenceGainM);
    expect(course.waypoints).toHaveLength(entry.waypointCount);
  });

  test.each(selectEntries(manifest.courses, 'reject'))('refuses $file', async ({file, reason}) => {
    await expect(readCorpusCourses(file)).rejects.toHaveProperty('code', CODES_BY_REASON[reason]);
  });
});

test.each(manifest.field)('reads $file', async ({file, kind, expectedValues}) => {
  const acceptCorrection = activity =>
    activity.correctedStartAt ? moveActivityStart(activity, activity.correctedStartAt) : activity;
  const results =
    kind === 'course'
      ? (await readCorpusCourses(file)).map(course => ({...course, finishLat: course.lats.at(-1)}))
      : readActivities(file).activities.map(activity => acceptCorrection(activity).fields);
  expect(results).toHaveLength(expectedValues.length);
  expectedValues.forEach((values, index) => {
    for (const [name, value] of Object.entries(values)) {
      if (/[MS]$/.test(name)) expectWithin(results[index][name], value, 0.03 * value);
      else expect(results[index][name]).toBe(value);
    }
  });
});
