import fs from 'node:fs';
import {expect, test} from 'vitest';
import {
  METRES_PER_DEGREE,
  createCourseMatcher,
  createFixFilter,
  parseCourse,
  parseRecording,
} from '@ridgepace/shared';
import {createRandom} from '../../dev/seed/random.js';
import {listCourseFixes} from '../builders/liveRace.js';
import {getCorpusPath} from '../support/corpus.js';

const readGpxFile = name => fs.readFileSync(getCorpusPath('gpx', `${name}.gpx`));

function readFixes(name) {
  const {timesMs, lats, lons} = parseRecording(readGpxFile(name)).track;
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
  const random = createRandom(5);
  const addNoise = degrees => degrees + (30 * (random() - 0.5)) / METRES_PER_DEGREE;
  const fixes = listCourseFixes(course, {stepM: 10});
  const errorsM = fixes.flatMap(({lat, lon}, index) => {
    if (index % 2000 >= 1640) return [];
    const {progressM} = matchPosition({
      lat: addNoise(lat),
      lon: addNoise(lon),
      timeMs: index * 5000,
    });
    return Math.abs(progressM - (course.distanceM * index) / (fixes.length - 1));
  });
  expect(Math.max(...errorsM)).toBeLessThan(300);
});
