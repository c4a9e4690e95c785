import fs from 'node:fs';
import {expect, test} from 'vitest';
import {
  INITIAL_RACE_PROGRESS,
  advanceRaceProgress,
  createCourseMatcher,
  createFixFilter,
  createRaceProfile,
  parseCourse,
} from '@ridgepace/shared';
import {simulateRun} from '../builders/simulatedRun.js';
import {parseTrack} from '../builders/tracks.js';
import {getCorpusPath} from '../support/corpus.js';
import {createLapTrials} from '../support/createLapTrials.js';

const readGpxFile = name => fs.readFileSync(getCorpusPath('gpx', `${name}.gpx`));

function readFixes(name) {
  const {timesMs, lats, lons} = parseTrack(readGpxFile(name));
  return timesMs.map((timeMs, index) => ({
    timeMs,
    lat: lats[index],
    lon: lons[index],
    accuracyM: 10,
  }));
}

/** `jumpKms` lists where progress changed by more than 300 m from one fix to the next. */
function replayFixes(course, fixes) {
  const {matchPosition} = createCourseMatcher(course);
  const summary = {jumpKms: [], alertCount: 0};
  let previous = {progressM: 0, isOffCourse: false};
  for (const result of fixes.map(matchPosition)) {
    if (Math.abs(result.progressM - previous.progressM) > 300)
      summary.jumpKms.push(Math.floor(previous.progressM / 1000));
    if (result.isOffCourse && !previous.isOffCourse) summary.alertCount++;
    previous = result;
  }
  return {...summary, remainingM: course.distanceM - previous.progressM};
}

test.each([
  ['tnf100-beijing-2017-recording', 'tnf100-beijing-2017', []],
  // After km 41 this runner takes other streets than the course file, and rejoins it 630 m further on.
  ['berlin-marathon-recording', 'berlin-marathon', [41]],
  ['dorney-lake-marathon-recording', 'dorney-lake-marathon-recording', []],
])('%s follows its course to the finish, raw and filtered', (name, courseName, expectedJumpKms) => {
  const course = parseCourse(readGpxFile(courseName));
  const rawFixes = readFixes(name);
  for (const fixes of [rawFixes, rawFixes.flatMap(createFixFilter())]) {
    const {jumpKms, remainingM, alertCount} = replayFixes(course, fixes);
    expect(jumpKms).toEqual(expectedJumpKms);
    expect(remainingM).toBeLessThanOrEqual(300);
    expect(alertCount).toBeLessThanOrEqual(2);
  }
});

test.each([
  'javelina-jundred-2021',
  'leadville-100-2026',
  'ultra-trail-australia-100',
  'utmb-2025',
])('a simulated runner with GPS noise and half-hour gaps stays within 300 m on %s', name => {
  const course = parseCourse(readGpxFile(name));
  const {matchPosition} = createCourseMatcher(course);
  const errorsM = simulateRun(course, {speedMPerS: 2.5})
    .filter((_, index) => index % 2000 < 1640)
    .map(fix => Math.abs(matchPosition(fix).progressM - fix.actualM));
  expect(Math.max(...errorsM)).toBeLessThan(300);
});

/** A recording from time 0, with the progress of its uninterrupted replay as `actualM`. */
function readMatchedRecording(name, courseName) {
  const course = parseCourse(readGpxFile(courseName));
  const {matchPosition} = createCourseMatcher(course);
  const accepted = readFixes(name).flatMap(createFixFilter());
  const fixes = accepted.map(fix => ({
    ...fix,
    timeMs: fix.timeMs - accepted[0].timeMs,
    actualM: matchPosition(fix).progressM,
  }));
  return {course, fixes};
}

test.each([
  ['tnf100-beijing-2017-recording', 'tnf100-beijing-2017', 0],
  ['dorney-lake-marathon-recording', 'dorney-lake-marathon-recording', 4],
])('%s keeps its pass after gaps and late starts', (name, courseName, maxLateWrongCount) => {
  const {course, fixes} = readMatchedRecording(name, courseName);
  const {countGapErrors, countLateStartErrors} = createLapTrials(course, fixes);
  expect([10, 30, 90].map(minutes => countGapErrors(minutes).wrongCount)).toEqual([0, 0, 0]);
  const {wrongCount, unflaggedCount} = countLateStartErrors();
  expect(wrongCount).toBeLessThanOrEqual(maxLateWrongCount);
  expect(unflaggedCount).toBe(0);
});

// Model-labelled: where the TNF100 runner stood for more than five minutes, at least 5 km apart.
const TNF_STOPS_M = [22_023, 35_192, 44_200, 61_800, 67_796, 73_326, 81_282];

test('TNF100 arrivals follow the stops with checkpoint distances up to 1.5 km off', () => {
  const {course, fixes} = readMatchedRecording(
    'tnf100-beijing-2017-recording',
    'tnf100-beijing-2017',
  );
  const plan = {race: course, profile: createRaceProfile(course, course)};
  const errorsS = [-1500, -1000, -500, 500, 1000, 1500].flatMap(shiftM => {
    const checkpoints = TNF_STOPS_M.map((stopM, id) => ({id, distanceM: stopM + shiftM}));
    const {arrivalsMs} = fixes.reduce(
      (progress, point) =>
        advanceRaceProgress(progress, {
          plan: {...plan, checkpoints},
          startMs: 0,
          point,
          matchedM: point.actualM,
        }),
      INITIAL_RACE_PROGRESS,
    );
    return TNF_STOPS_M.map(
      (stopM, id) =>
        Math.abs(arrivalsMs[id] - fixes.find(fix => fix.actualM >= stopM - 10).timeMs) / 1000,
    );
  });
  // One arrival is timed from a shorter stop 190 m earlier, which counts as the same station.
  expect(errorsS.filter(errorS => errorS > 60)).toHaveLength(1);
  expect(Math.max(...errorsS)).toBeLessThan(360);
});
