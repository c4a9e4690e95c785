// The expected figures come from a separate calculation on the unthinned points, with nearest-point
// matching. The tolerances cover the difference between the two methods.
import {joinTracks, listActualSplits} from '@ridgepace/shared';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {buildDebrief} from '../builders/debrief.js';
import {buildCheckpoints} from '../builders/startPlan.js';
import {filterTrack} from '../builders/tracks.js';
import {
  applyDamage,
  checkDebrief,
  damageArbitrary,
  joinDebriefText,
} from '../support/checkDebrief.js';
import {listFinishers} from './listFinishers.js';
import {loadRecordedRace} from './loadRecordedRace.js';

const MARATHON = {type: 'road', distanceM: 42_195, elevGainM: 73, elevLossM: 73};
const TNF100 = {
  ...loadRecordedRace('tnf100-beijing-2017', {type: 'ultra'}),
  result: {finishS: 78_693},
};
const BERLIN = {...loadRecordedRace('berlin-marathon', MARATHON), result: {finishS: 10_291}};
const DORNEY_LAKE = loadRecordedRace(
  'dorney-lake-marathon',
  MARATHON,
  'dorney-lake-marathon-recording',
);

function expectWithinPct(actual, expected, tolerancePct) {
  expect(Math.abs(actual / expected - 1) * 100, `${actual} against ${expected}`).toBeLessThan(
    tolerancePct,
  );
}

const cutTrack = ({track}, fromKm, toKm = Infinity) =>
  filterTrack(track, ({distanceM}) => distanceM >= fromKm * 1000 && distanceM <= toKm * 1000);
const listSplitTimes = ({analysis}) =>
  listActualSplits(analysis.curve, 'km').map(row => row.splitS);

describe.each([true, false])('hasCourse: %s', hasCourse => {
  const debriefRace = (recorded, changes) =>
    buildDebrief({...recorded, ...(!hasCourse && {course: null}), ...changes});

  it('finds the slow descents and the stops of TNF100', () => {
    const {analysis, text} = debriefRace(TNF100);
    const {fade, pacing, stops, terrain, limiters} = analysis;
    expectWithinPct(fade.firstHalfS, 35_918, 1);
    expectWithinPct(pacing.firstQuarter.paceSPerKm, 409, 2);
    expectWithinPct(pacing.lastQuarter.paceSPerKm, 506, 2);
    // The effort of one stretch depends on the elevation source; the expected value uses the course's.
    if (hasCourse) expectWithinPct(pacing.slowestStretch.paceSPerKm, 590, 2);
    expectWithinPct(stops.stoppedS, 7680, 5);
    expectWithinPct(terrain.climbing.verticalMPerH, 480, 4);
    expectWithinPct(terrain.descending.paceSPerKm, 693, 2);
    expect(terrain.descending.ratio).toBeGreaterThan(1.03);
    // Over 21.86 h the usual share is 4.37%, or 3,440 s.
    expect(limiters[0]).toMatchObject({code: 'stops', costS: expect.closeTo(7680 - 3440, -3)});
    expect(joinDebriefText(text)).toContain('the longest stop was 27 min at 44.');
  });

  it('calls the evenly paced Berlin marathon well run, despite its noisy elevation', () => {
    const {analysis, text} = debriefRace(BERLIN);
    expectWithinPct(analysis.fade.firstHalfS, 5115, 1);
    expectWithinPct(analysis.pacing.firstQuarter.paceSPerKm, 240, 1);
    expect(analysis.timeCategories.map(category => category.code)).toEqual(['flat', 'stop']);
    expect(analysis).toMatchObject({limiters: [], stops: {count: 0}});
    expect(text.summary).toContain('A well-run race');
    expect(joinDebriefText(text)).toContain('You held your opening pace');
  });

  it('does not call TNF100 well run when it is hours over its target', () => {
    const race = {...TNF100.race, distanceM: 100_000};
    const {text} = debriefRace(TNF100, {race, times: {estimatedS: 51_273}});
    expect(text.summary).toMatch(/^You lost time over much of the course.*time at stops/);
  });

  it('does not blame fuel for the steep descent at km 16 of TNF100', () => {
    const {analysis} = debriefRace(TNF100, {result: {...TNF100.result, reportedGelCount: 20}});
    expect(analysis).toMatchObject({intake: {isLow: true}, collapse: null});
  });

  it.each([
    ['Berlin', BERLIN, 5, 220],
    ['TNF100', TNF100, 45, 360],
  ])('reports the first part of %s as not recorded', (_, recorded, fromKm, minSplitS) => {
    const track = cutTrack(recorded, fromKm);
    const debrief = debriefRace(recorded, {track});
    expect(debrief.text.recordingNote).toMatch(/^The first 4/);
    expect(Math.min(...listSplitTimes(debrief).slice(0, -1).filter(Boolean))).toBeGreaterThan(
      minSplitS,
    );
    const gap = debrief.analysis.timeCategories.find(({code}) => code === 'gap');
    expectWithinPct(gap.actualS, (track.timesMs[0] - recorded.track.timesMs[0]) / 1000, 0.5);
  });

  it('joins two files of TNF100', () => {
    const track = joinTracks([cutTrack(TNF100, 46), cutTrack(TNF100, 0, 45.5)]);
    const {analysis, text} = debriefRace(TNF100, {track});
    expect(text.recordingNote).toBeNull();
    expectWithinPct(analysis.fade.firstHalfS, 35_918, 1);
    expectWithinPct(analysis.pacing.lastQuarter.paceSPerKm, 506, 2);
  });

  it('refuses Berlin for 2:31:31 and 3:21:31, and keeps its splits for 2:49:31 and 3:01:31', () => {
    for (const finishS of [9091, 12_091])
      expect(debriefRace(BERLIN, {result: {finishS}}).analysis.hasSplits).toBe(false);
    const ownTimesS = listSplitTimes(debriefRace(BERLIN)).slice(0, 41);
    for (const finishS of [10_171, 10_891]) {
      const debrief = debriefRace(BERLIN, {result: {finishS}});
      expect(listSplitTimes(debrief).slice(0, 41)).toEqual(
        ownTimesS.map(timeS => expect.closeTo(timeS, -1.3)),
      );
      expect(debrief.analysis.fade.ratio).toBeGreaterThan(1.01);
    }
  });
});

it('covers only the first 60 km of TNF100 after a DNF there', () => {
  const track = filterTrack(TNF100.track, ({elapsedS}) => elapsedS <= 46_560);
  const {analysis, text} = buildDebrief({...TNF100, track, result: {dnfKm: 60}});
  expectWithinPct(analysis.elapsedS, 46_527, 0.2);
  expectWithinPct(analysis.fade.firstHalfS, 21_787, 0.5);
  expectWithinPct(analysis.terrain.descending.paceSPerKm, 645, 2);
  expect(analysis.curve.at(-1).distanceM).toBeCloseTo(60_000);
  expect(joinDebriefText(text)).toContain('You covered 60.0 km of 92.7 km');
});

it('treats the hours after a flat battery as unrecorded', () => {
  const track = filterTrack(TNF100.track, ({elapsedS}) => elapsedS <= 46_560);
  const {analysis} = buildDebrief({...TNF100, track});
  expectWithinPct(analysis.timeCategories.at(-1).actualS, 78_693 - 46_560, 0.1);
  expectWithinPct(analysis.fade.firstHalfS, 35_918, 1);
});

// The lowest pace is 15% under the fastest kilometre, or effort kilometre, of the whole file.
it.each([
  ['Berlin', BERLIN, 195, 120],
  ['the laps of Dorney Lake', DORNEY_LAKE, 200, 120],
  ['TNF100', TNF100, 250, 60],
])('gives a sound debrief for any cut of %s', (_, recorded, minPaceSPerKm, numRuns) => {
  const distanceKm = recorded.race.distanceM / 1000;
  const checkpoints = buildCheckpoints(
    [0.12, 0.24, 0.48, 0.73, 0.9].map((share, index) => [
      `Point ${index}`,
      share * distanceKm,
      index,
    ]),
  );
  let measuredCount = 0;
  fc.assert(
    fc.property(damageArbitrary, damage => {
      const debrief = buildDebrief(applyDamage({...recorded, checkpoints}, damage));
      checkDebrief(debrief, minPaceSPerKm);
      measuredCount += debrief.analysis.hasSplits;
    }),
    {numRuns, endOnFailure: true},
  );
  expect(measuredCount).toBeGreaterThan(numRuns / 2);
});

it.each([
  ['UTMB', {raceId: 1, courseName: 'utmb-2025'}],
  ['Western States', {raceId: 2, courseName: 'western-states-2025'}],
  ['Boston', {raceId: 7}],
])('gives a sound debrief, with pace and fade, from the official splits of %s', (_, source) => {
  listFinishers(source).forEach((finisher, index) => {
    const goalS = 60 * Math.round((finisher.result.finishS * [0.8, 0.95, 1.05][index % 3]) / 60);
    const debrief = buildDebrief({...finisher, times: {goalS}});
    checkDebrief(debrief);
    const {stationTable, fade, pacing} = debrief.analysis;
    expect(stationTable.rows.filter(row => !row.leg)).toEqual([]);
    expect([fade, pacing.firstQuarter, pacing.lastQuarter]).not.toContain(null);
  });
});
