import fs from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';
import {HOUR_MS, getRaceStartMs, parseCourse} from '@ridgepace/shared';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {listCourseFixes} from '../builders/liveRace.js';
import {parseTrack} from '../builders/tracks.js';
import {getCorpusPath} from '../support/corpus.js';
import {createManualClock, launchRecordingPhone} from '../support/recordingPhone.js';

const RACE = {id: 'race', name: 'Race', date: '2027-06-12', startTime: '07:00', type: 'trail'};
const readGpxFile = name => fs.readFileSync(getCorpusPath('gpx', `${name}.gpx`));

async function startRace(courseName) {
  const course = parseCourse(readGpxFile(courseName));
  const phone = await launchRecordingPhone({
    records: [createRaceSeedRecord(RACE, course)],
    clock: createManualClock(getRaceStartMs(RACE)),
  });
  onTestFinished(phone.stopApp);
  await phone.startRace(RACE.id);
  return {course, phone, endRace: phone.runtime.liveRace.endRace};
}

test.each([
  ['berlin-marathon-recording', 'berlin-marathon'],
  ['tnf100-beijing-2017-recording', 'tnf100-beijing-2017'],
  ['dorney-lake-marathon-recording', 'dorney-lake-marathon-recording'],
])('%s keeps its time after a walk of 600 m in 15 minutes', async (name, courseName) => {
  const {phone, endRace} = await startRace(courseName);
  const {clock, locationProvider} = phone.services;
  const {timesMs, lats, lons, elevationsM} = parseTrack(readGpxFile(name));
  let heldCount = 0;
  timesMs.forEach((timeMs, index) => {
    clock.advanceTime(timeMs - (timesMs[index - 1] ?? timeMs));
    locationProvider.emitFix({lat: lats[index], lon: lons[index], elevationM: elevationsM[index]});
    if (['ride', 'jump'].includes(phone.getRecording().details.guard.hold?.reason)) heldCount++;
  });
  await phone.emitFixes(
    Array.from({length: 180}, (_, index) => ({lat: lats.at(-1) + index * 3e-5, lon: lons.at(-1)})),
  );
  const {finishS, question} = await endRace('finished');
  expect({heldCount, question}).toEqual({heldCount: 0, question: null});
  expect(Math.abs(finishS - (timesMs.at(-1) - timesMs[0]) / 1000)).toBeLessThan(30);
});

test('a drop at km 35 of the Templiers stays there after 3 h without GPS', async () => {
  const {course, phone, endRace} = await startRace('grand-trail-des-templiers');
  await phone.emitFixes(listCourseFixes(course, {toM: 35_000, stepM: 10}));
  phone.services.clock.advanceTime(3 * HOUR_MS);
  await phone.emitFixes(listCourseFixes(course, {fromM: course.distanceM - 800, stepM: 5}));
  expect((await endRace('abandoned')).reached.distanceM).toBeCloseTo(35_000, -2);
});

test('the Berlin sweep bus adds nothing to km 20', async () => {
  const {course, phone, endRace} = await startRace('berlin-marathon');
  await phone.emitFixes(listCourseFixes(course, {toM: 20_000, stepM: 20}));
  await phone.emitFixes(listCourseFixes(course, {fromM: 20_000, stepM: 41.7}));
  expect((await endRace('abandoned')).reached).toEqual({
    distanceM: expect.closeTo(20_000, -2.3),
    elapsedS: expect.closeTo(5005, -1.5),
  });
  expect((await phone.readLiveActivities())[0].distanceM).toBeCloseTo(20_000, -2.7);
});
