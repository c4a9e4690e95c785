// Arguments: a seed, the number of mutations per sample, and the size of the hostile files in megabytes.
// Every input must give finite numbers or a CodedError. Prints the outcomes and the longest CPU time as JSON.
// Run it with --max-old-space-size to cap the memory.
import assert from 'node:assert';
import {
  CodedError,
  createRaceProfile,
  decodeCourse,
  decodeTrack,
  encodeCourse,
  encodeTrack,
  parseCourse,
  peekFitFile,
  recountActivityInSteps,
  runSteps,
  summarizeTrack,
} from '@ridgepace/shared';
import {gzipSync, zipSync} from 'fflate';
import {createRandom} from '../../dev/seed/random.js';
import {
  buildFileId,
  buildFitCourse,
  buildRecord,
  buildSession,
  buildTimerEvent,
  encodeFit,
} from '../builders/fit.js';
import {buildGpx, buildMultiTrackGpx, buildPhasePoints} from '../builders/gpx.js';
import {buildGeoJson, buildKml} from '../builders/mapFormats.js';
import {buildTcx, buildTcxCourse} from '../builders/tcx.js';
import {listFileActivities, parseTrack} from '../builders/tracks.js';
import {HOSTILE_FILES} from './hostileFiles.js';

const [seed, mutationCount, hostileMegabytes] = process.argv.slice(2).map(Number);
const random = createRandom(seed);
const drawInteger = count => Math.floor(random() * count);
const drawItem = items => items[drawInteger(items.length)];

function assertFinite(value) {
  if (typeof value === 'object') Object.values(value ?? {}).forEach(assertFinite);
  else
    assert(
      typeof value !== 'undefined' && (typeof value !== 'number' || Number.isFinite(value)),
      `Unexpected ${value}.`,
    );
}

function checkCourseBlob(text) {
  const course = decodeCourse(text);
  assertFinite([
    course.lats,
    course.profile,
    [0, 700, Infinity].map(createRaceProfile(course, course).getPointAt),
  ]);
}

function checkTrackBlob(text) {
  const track = decodeTrack(text);
  const activity = {fields: summarizeTrack(track), track};
  assertFinite([activity, runSteps(recountActivityInSteps(activity, {isOnFootOnly: false}))]);
}

// What a reader accepts must also be readable once it is stored.
function checkCourseFile(bytes) {
  const course = parseCourse(bytes);
  assertFinite(course);
  assert.doesNotThrow(() => checkCourseBlob(encodeCourse(course)));
}

function checkActivityFile(bytes) {
  peekFitFile(bytes.subarray(0, 512));
  for (const {fields, track} of listFileActivities(bytes)) {
    assertFinite(fields);
    assert(
      fields.movingTimeS > 0 && fields.movingTimeS <= fields.elapsedTimeS && fields.distanceM >= 0,
      JSON.stringify(fields),
    );
    if (track) assert.doesNotThrow(() => checkTrackBlob(encodeTrack(track)));
  }
}

const run = {durationS: 360, speedMPerS: 3, climbMPerS: 0.1, intervalS: 60};
const points = buildPhasePoints(
  [run, {...run, durationS: 180, speedMPerS: 12}, run],
  Date.UTC(2026, 4, 1),
).map(point => ({...point, heartRateBpm: 150}));
const halves = [points.slice(0, 10), points.slice(9)];
const course = {name: 'Trail', points, waypoints: [{...points[3], name: 'Hut', type: 3}]};
const fitBytes = encodeFit([
  buildFileId(4),
  ...points.map(buildRecord),
  buildTimerEvent(points[2].timeMs, false),
  buildTimerEvent(points[3].timeMs, true),
  ...halves.map(half => buildSession(half, {distanceM: 2000, elevGainM: 50})),
]);
const BOTH_CHECKS = [checkActivityFile, checkCourseFile];
const SAMPLES = {
  gpx: [buildMultiTrackGpx(halves.map(half => ({points: half, type: 'running'}))), BOTH_CHECKS],
  tcx: [
    buildTcx({laps: halves.map(half => ({points: half, distanceM: 2000, timerTimeS: 450}))}),
    BOTH_CHECKS,
  ],
  fit: [fitBytes, BOTH_CHECKS],
  gzip: [gzipSync(fitBytes, {mtime: 0}), [checkActivityFile]],
  zip: [
    zipSync({'a.fit': fitBytes, 'b.fit': [fitBytes, {level: 0}]}, {mtime: '2026-05-01'}),
    [checkActivityFile],
  ],
  fitCourse: [buildFitCourse(course), [checkCourseFile]],
  tcxCourse: [buildTcxCourse(course), [checkCourseFile]],
  kml: [buildKml({...course, hasTrack: true}), [checkCourseFile]],
  geoJson: [buildGeoJson(course), [checkCourseFile]],
  courseBlob: [
    encodeCourse(parseCourse(Buffer.from(buildGpx(course)))),
    [bytes => checkCourseBlob(String(bytes))],
  ],
  trackBlob: [
    encodeTrack(parseTrack(buildGpx({points, type: 'running'}))),
    [bytes => checkTrackBlob(String(bytes))],
  ],
};

const NUMBERS = [
  '',
  '0',
  '-1',
  '90',
  '-180',
  '9999',
  '1e9',
  '1e15',
  '1e308',
  '-1e308',
  '1e999',
  'NaN',
  'null',
  '"1"',
  '[]',
];

function replaceMatch(text, pattern, getReplacement) {
  const matches = [...text.matchAll(pattern)];
  const match = drawItem(matches);
  return match
    ? text.slice(0, match.index) +
        getReplacement(matches) +
        text.slice(match.index + match[0].length)
    : text;
}

// Each takes the file as Latin-1 text, and a random index into it.
const MUTATIONS = [
  (text, index) =>
    text.slice(0, index) + String.fromCharCode(drawInteger(256)) + text.slice(index + 1),
  (text, index) =>
    text.slice(0, index) + drawItem(['\0', '\xff']).repeat(4) + text.slice(index + 4),
  (text, index) => text.slice(0, index) + text.slice(drawInteger(text.length)),
  (text, index) => text.slice(0, index),
  text => replaceMatch(text, /-?[\d.]+/g, () => drawItem(NUMBERS)),
  text => replaceMatch(text, /-?[\d.]+/g, matches => drawItem(matches)[0]),
  text =>
    replaceMatch(text, /<([\w:]+)>[^<]*<\/\1>/g, matches => drawItem(['', drawItem(matches)[0]])),
  text =>
    replaceMatch(
      text,
      /<([\w:]+)(?=[ >])/g,
      matches => `<${drawItem(matches)[1]}/>${drawItem(matches)[0]}`,
    ),
];

function mutateContent(content) {
  let text = Buffer.from(content).toString('latin1');
  for (let count = 1 + drawInteger(3); count > 0; count--) {
    text = drawItem(MUTATIONS)(text, drawInteger(text.length));
  }
  return Buffer.from(text, 'latin1');
}

const results = {};

function recordOutcome(name, checkInput, bytes) {
  const result = (results[name] ??= {outcomes: [], maxCpuMs: 0});
  const startUsage = process.cpuUsage();
  let outcome = 'accepted';
  try {
    checkInput(bytes);
  } catch (error) {
    if (!(error instanceof CodedError)) {
      throw new Error(
        `Input "${name}" failed. It starts, in base64: ${bytes.toString('base64', 0, 8192)}`,
        {cause: error},
      );
    }
    outcome = error.code;
  }
  if (!result.outcomes.includes(outcome)) result.outcomes.push(outcome);
  result.maxCpuMs = Math.max(result.maxCpuMs, Math.round(process.cpuUsage(startUsage).user / 1000));
}

for (const [name, [content, checks]] of Object.entries(SAMPLES)) {
  for (let index = 0; index < mutationCount; index++) {
    recordOutcome(name, checks[index % checks.length], mutateContent(content));
  }
}
for (const [name, buildFile] of hostileMegabytes > 0 ? Object.entries(HOSTILE_FILES) : []) {
  const bytes = Buffer.from(buildFile(hostileMegabytes * 2 ** 20));
  for (const checkInput of BOTH_CHECKS) recordOutcome(name, checkInput, bytes);
}
console.log(JSON.stringify(results));
