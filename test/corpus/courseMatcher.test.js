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

/** `maxJumpM` leaves out the step that ends a detour, which `detourCount` counts instead. */
function replayFixes(course, fixes) {
  const {matchPosition} = createCourseMatcher(course);
  const summary = {maxJumpM: 0, maxRejoinM: 0, detourCount: 0};
  let previous = {progressM: 0, isOffCourse: false};
  for (const result of fixes.map(matchPosition)) {
    const name = previous.isOffCourse ? 'maxRejoinM' : 'maxJumpM';
    summary[name] = Math.max(summary[name], Math.abs(result.progressM - previous.progressM));
    if (result.isOffCourse && !previous.isOffCourse) summary.detourCount++;
    previous = result;
  }
  return {...summary, remainingM: course.distanceM - previous.progressM};
}

const RECORDINGS = [
  {courseName: 'tnf100-beijing-2017', name: 'tnf100-beijing-2017-recording', maxRejoinM: 300},
  // In its last 2 km this recording takes other streets than the course file, for about 600 m.
  {courseName: 'berlin-marathon', name: 'berlin-marathon-recording', maxRejoinM: 700},
  {
    courseName: 'dorney-lake-marathon-recording',
    name: 'dorney-lake-marathon-recording',
    maxRejoinM: 0,
  },
];

test.each(RECORDINGS)(
  '$name reaches the finish without a jump, raw and filtered',
  ({courseName, name, maxRejoinM}) => {
    const course = parseCourse(readGpxFile(courseName));
    const rawFixes = readFixes(name);
    for (const fixes of [rawFixes, rawFixes.flatMap(createFixFilter())]) {
      const summary = replayFixes(course, fixes);
      expect(summary.maxJumpM).toBeLessThanOrEqual(300);
      expect(summary.maxRejoinM).toBeLessThanOrEqual(maxRejoinM);
      expect(summary.remainingM).toBeLessThanOrEqual(300);
      expect(summary.detourCount).toBeLessThanOrEqual(2);
    }
  },
);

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
