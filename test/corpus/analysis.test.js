// The expected figures come from a separate calculation on the unthinned points, with nearest-point
// matching. The tolerances cover the difference between the two methods.
import {describe, expect, it} from 'vitest';
import {sumBy} from '@ridgepace/shared';
import {filterTrack} from '../builders/tracks.js';
import {analyzeRecording} from './analyzeRecording.js';

const TNF100 = {name: 'tnf100-beijing-2017', raceFields: {date: '2017-04-15', type: 'ultra'}};
const BERLIN = {
  name: 'berlin-marathon',
  raceFields: {date: '2022-09-25', type: 'road', distanceM: 42_195, elevGainM: 73, elevLossM: 73},
};

function expectWithinPct(actual, expected, tolerancePct) {
  expect(Math.abs(actual / expected - 1) * 100, `${actual} against ${expected}`).toBeLessThan(
    tolerancePct,
  );
}

const joinParagraphs = paragraphs => paragraphs.join(' ').replaceAll('\u00a0', ' ');

describe.each([true, false])('hasCourse: %s', hasCourse => {
  it('finds the slow descents and the stops of TNF100', () => {
    const {analysis, text} = analyzeRecording({
      ...TNF100,
      hasCourse,
      result: {finishS: 78_693},
      times: {prediction: {predictedS: 64_800}},
    });
    const {fade, pacing, stops, terrain, limiters, timeCategories} = analysis;
    expectWithinPct(fade.firstHalfS, 35_918, 1);
    expectWithinPct(pacing.firstQuarter.paceSPerKm, 409, 2);
    expectWithinPct(pacing.lastQuarter.paceSPerKm, 506, 2);
    // The effort of one stretch depends on the elevation source; the expected value uses the course's.
    if (hasCourse) expectWithinPct(pacing.slowestStretch.paceSPerKm, 590, 2);
    expectWithinPct(stops.stoppedS, 7680, 5);
    expectWithinPct(terrain.climbing.verticalMPerH, 480, 4);
    expectWithinPct(terrain.descending.paceSPerKm, 693, 2);
    expect(sumBy(timeCategories, category => category.differenceS)).toBeCloseTo(13_893, 0);
    expect(terrain.descending.ratio).toBeGreaterThan(1.03);
    // 128 minutes of stops are within the usual 10% of 21 h 52 min.
    expect(limiters.filter(limiter => limiter.code !== 'descending')).toEqual([]);
    expect(joinParagraphs(text.sections.fatigue)).toContain('the longest stop was 27 min at 44.');
  });

  it('calls the evenly paced Berlin marathon well run, despite its noisy elevation', () => {
    const {analysis, text} = analyzeRecording({...BERLIN, hasCourse, result: {finishS: 10_291}});
    expectWithinPct(analysis.fade.firstHalfS, 5115, 1);
    expectWithinPct(analysis.pacing.firstQuarter.paceSPerKm, 240, 1);
    expect(analysis.timeCategories.map(category => category.code)).toEqual(['flat', 'stop']);
    expect(analysis).toMatchObject({limiters: [], stops: {count: 0}});
    expect(text.summary).toContain('A well-run race');
  });
});

it('covers only the first 60 km of TNF100 after a DNF there', () => {
  const {analysis, text} = analyzeRecording({
    ...TNF100,
    result: {dnfKm: 60},
    editTrack: track => filterTrack(track, ({elapsedS}) => elapsedS <= 46_560),
  });
  expectWithinPct(analysis.elapsedS, 46_527, 0.2);
  expectWithinPct(analysis.fade.firstHalfS, 21_787, 0.5);
  expectWithinPct(analysis.terrain.descending.paceSPerKm, 645, 2);
  expect(analysis.curve.at(-1).distanceM).toBeCloseTo(60_000);
  // The real runner went on to finish, and the data must not suggest otherwise.
  expect(joinParagraphs(text.sections.abandon)).toMatch(
    /You covered 60\.0 km of 92\.7 km.*No limiter stands out/,
  );
});

it('treats the hours after a flat battery as unrecorded', () => {
  const {analysis} = analyzeRecording({
    ...TNF100,
    result: {finishS: 78_693},
    editTrack: track => filterTrack(track, ({elapsedS}) => elapsedS <= 46_560),
  });
  expectWithinPct(analysis.timeCategories.at(-1).actualS, 78_693 - 46_560, 0.1);
  expectWithinPct(analysis.fade.firstHalfS, 35_918, 1);
});
