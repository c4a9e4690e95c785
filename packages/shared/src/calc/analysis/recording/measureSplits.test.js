import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {buildRace} from '../../../../../../test/builders/records.js';
import {planStart} from '../../../../../../test/builders/startPlan.js';
import {buildLegTrack, filterTrack} from '../../../../../../test/builders/tracks.js';
import {
  analyzeRace,
  buildCourse,
  clampNumber,
  getRaceStartMs,
  joinTracks,
  listActualSplits,
  measureSplits,
  sumBy,
} from '../../../index.js';

// 20 km due north on the flat, run at 5:00 per km.
const race = buildRace({distanceM: 20_000, elevGainM: 0, elevLossM: 0, type: 'road'});
const startMs = getRaceStartMs(race);
const RACE_LEG = {distanceM: 20_000, durationS: 6000};
const HALF_LEG = {distanceM: 10_000, durationS: 3000};
const evenTrack = buildLegTrack(startMs, [RACE_LEG]);
const raceCourse = buildCourse(evenTrack);
const buildWaitingTrack = durationS =>
  buildLegTrack(startMs - durationS * 1000, [{distanceM: 0, durationS}, RACE_LEG]);

describe.each([
  ['with a course', raceCourse],
  ['without a course', null],
])('splits %s', (_, course) => {
  function analyzeTrack(track, result = {finishS: 6000}) {
    const splits = measureSplits({race, result, course, track});
    const startPlan = planStart({race, goalS: 5400, predictedS: 5400});
    const analysis = analyzeRace({race, result, course, splits, startPlan});
    if (!splits) return analysis;
    const categories = analysis.timeCategories.map(({code, actualS}) => [code, actualS]);
    return {
      ...analysis,
      secondsByCategory: {gap: 0, ...Object.fromEntries(categories)},
      rows: listActualSplits(analysis.curve, 'km'),
    };
  }
  const expectSeconds = (actualS, expectedS, toleranceS = 20) =>
    expect(Math.abs(actualS - expectedS), `${actualS} s`).toBeLessThanOrEqual(toleranceS);

  it('gives the time of every kilometre and mile', () => {
    const {rows, curve} = analyzeTrack(evenTrack);
    expect(rows.map(row => Math.round(row.splitS))).toEqual(Array(20).fill(300));
    // The goal's first half takes 0.5 − 0.08 × ln 1.5 × 0.25 × 0.925 of 5,400 s.
    expect(rows[9].differenceS).toBeCloseTo(3000 - 2659.5, 0);
    expect(listActualSplits(curve, 'mi')[0].splitS).toBeCloseTo(482.8, 0);
  });

  it('leaves out a warm-up, the wait at the start and the walk after the finish', () => {
    const {rows, secondsByCategory} = analyzeTrack(
      buildLegTrack(startMs - 1_500_000, [
        {distanceM: 1000, durationS: 420},
        {distanceM: -1000, durationS: 420},
        {distanceM: 0, durationS: 660},
        RACE_LEG,
        {distanceM: 0, durationS: 300},
        {distanceM: 600, durationS: 600},
      ]),
    );
    expectSeconds(rows[9].elapsedS, 3000);
    expectSeconds(secondsByCategory.stop, 0);
  });

  it('scales a recording that measures 5% long', () => {
    const distancesM = evenTrack.distancesM.map(distanceM => distanceM * 1.05);
    expectSeconds(analyzeTrack({...evenTrack, distancesM}).rows[14].elapsedS, 4500, 1);
  });

  it('uses distances alone when the track has no positions', () => {
    const {rows} = analyzeTrack({...evenTrack, lats: null, lons: null, elevationsM: null});
    expectSeconds(rows[4].elapsedS, 1500, 1);
  });

  it('counts a halt of two minutes or more as a stop, also when the watch paused', () => {
    const legs = [HALF_LEG, {distanceM: 0, durationS: 600}, HALF_LEG];
    const track = buildLegTrack(startMs, legs);
    const pausedTrack = filterTrack(track, ({elapsedS}) => elapsedS <= 3000 || elapsedS >= 3600);
    for (const {stops} of [track, pausedTrack].map(item => analyzeTrack(item, {finishS: 6600}))) {
      expect(stops.count).toBe(1);
      expect(stops.longest.distanceM).toBeCloseTo(10_000, -2);
      expectSeconds(stops.stoppedS, 600);
    }
    const briefTrack = buildLegTrack(startMs, legs.with(1, {distanceM: 0, durationS: 90}));
    expect(analyzeTrack(briefTrack, {finishS: 6090}).stops.count).toBe(0);
  });

  it('does not count a very steep climb as a stop', () => {
    const track = buildLegTrack(startMs, [
      HALF_LEG,
      {distanceM: 100, durationS: 600},
      {distanceM: 9900, durationS: 3000},
    ]);
    const elevationsM = track.distancesM.map(
      distanceM => 0.6 * clampNumber(distanceM - 10_000, 0, 100),
    );
    expect(analyzeTrack(track, {finishS: 6600}).stops.count).toBe(1);
    expect(analyzeTrack({...track, elevationsM}, {finishS: 6600}).stops.count).toBe(0);
  });

  it.each([
    ['in the middle', 2400, 3600, 14],
    ['at the end', 4500, Infinity, 9],
    ['at the start', -1, 1500, 9],
  ])('reports a gap %s as unknown, not as a stop', (__, fromS, toS, recordedRowIndex) => {
    const {rows, secondsByCategory, limiters} = analyzeTrack(
      filterTrack(evenTrack, ({elapsedS}) => elapsedS <= fromS || elapsedS >= toS),
    );
    expectSeconds(secondsByCategory.gap, Math.min(6000, toS) - fromS);
    expect(secondsByCategory.stop).toBe(0);
    expectSeconds(rows[recordedRowIndex].elapsedS, (recordedRowIndex + 1) * 300);
    expect(rows[Math.round(fromS / 300) + 1].elapsedS).toBeNull();
    expect(limiters).toEqual([]);
  });

  it('does not compare the halves when a gap hides the halfway time', () => {
    const track = filterTrack(evenTrack, ({elapsedS}) => Math.abs(elapsedS - 3000) > 600);
    expect(analyzeTrack(track).fade).toBeNull();
  });

  it.each([
    [600, 'before the recording', evenTrack],
    [600, 'in the recording', buildWaitingTrack(600)],
    [1500, 'in the recording', buildWaitingTrack(1500)],
    [1500, 'after the start time', buildLegTrack(startMs + 1_500_000, [RACE_LEG])],
  ])('keeps a wait of %i s %s out of the splits, stops and halves', (waitS, __, track) => {
    const {secondsByCategory, fade, rows, stops} = analyzeTrack(track, {finishS: 6000 + waitS});
    expectSeconds(secondsByCategory.startDelay, waitS, 1);
    expectSeconds(rows[0].splitS, 300, 1);
    expect([stops.count, fade.ratio]).toEqual([0, expect.closeTo(1, 2)]);
  });

  it('puts the long unrecorded time of a DNF at its end', () => {
    const track = filterTrack(evenTrack, ({elapsedS}) => elapsedS <= 5400);
    const {recording, secondsByCategory} = analyzeTrack(track, {dnfKm: 18, dnfElapsedS: 6400});
    expect(recording.startDelayS).toBe(0);
    expectSeconds(secondsByCategory.gap, 1000);
  });

  it('keeps the recording’s own splits when the typed time is a little shorter', () => {
    const {rows, recording} = analyzeTrack(evenTrack, {finishS: 5880});
    for (const {splitS} of rows) expectSeconds(splitS, 300, 1);
    expectSeconds(recording.surplusS, 120);
  });

  it('joins two files, in any order and with an overlap', () => {
    const parts = [({elapsedS}) => elapsedS >= 2000, ({elapsedS}) => elapsedS <= 2100];
    const {rows} = analyzeTrack(joinTracks(parts.map(isKept => filterTrack(evenTrack, isKept))));
    for (const {splitS} of rows) expectSeconds(splitS, 300, 6);
  });

  it('ends a DNF without a time where the recording reaches its distance', () => {
    const {distanceM, elapsedS, predictedS} = analyzeTrack(evenTrack, {dnfKm: 12});
    expect(distanceM).toBeCloseTo(12_000);
    expectSeconds(elapsedS, 3600);
    expect(predictedS).toBeCloseTo(3240);
  });

  it.each([
    ['a much shorter run', buildLegTrack(startMs, [{distanceM: 12_000, durationS: 6000}]), 6000],
    ['a warm-up', buildLegTrack(startMs, [{distanceM: 2000, durationS: 700}]), 6000],
    ['a much shorter finish time', evenTrack, 3000],
    ['a finish time that is 12% short', evenTrack, 5280],
    ['a finish time that is 18% long', evenTrack, 7080],
    ['a much longer finish time', evenTrack, 9000],
    ['two points', filterTrack(evenTrack, ({elapsedS}) => elapsedS % 6000 === 0), 6000],
    ['a watch left on a table', buildLegTrack(startMs, [{distanceM: 0, durationS: 6000}]), 6000],
  ])('has totals only for %s', (__, track, finishS) => {
    expect(analyzeTrack(track, {finishS}).hasSplits).toBe(false);
  });

  it('gives finite figures that sum to the result for any recording', () => {
    const leg = fc.record({
      distanceM: fc.oneof(fc.constant(0), fc.integer({min: -500, max: 9000})),
      durationS: fc.integer({min: 10, max: 3000}),
    });
    const input = fc.record({
      legs: fc.array(leg, {minLength: 3, maxLength: 8}),
      gapS: fc.tuple(fc.nat(6000), fc.nat(2000)),
      timeErrorS: fc.integer({min: -20, max: 2000}),
      outcome: fc.constantFrom('finish', 'dnf', 'timedDnf'),
    });
    let measuredCount = 0;
    fc.assert(
      fc.property(input, ({legs, gapS, timeErrorS, outcome}) => {
        const track = filterTrack(
          buildLegTrack(startMs, legs),
          ({elapsedS}) => elapsedS <= gapS[0] || elapsedS >= gapS[0] + gapS[1],
        );
        const timeS = sumBy(legs, item => item.durationS) + timeErrorS;
        const dnfKm = Math.abs(sumBy(legs, item => item.distanceM)) / 1000;
        const results = {
          finish: {finishS: timeS},
          dnf: {dnfKm},
          timedDnf: {dnfKm, dnfElapsedS: timeS},
        };
        const analysis = analyzeTrack(track, results[outcome]);
        const nonFiniteKeys = [];
        JSON.stringify(analysis, (key, value) => {
          if (typeof value === 'number' && !Number.isFinite(value)) nonFiniteKeys.push(key);
          return value;
        });
        expect(nonFiniteKeys).toEqual([]);
        if (!analysis.hasSplits) return;
        measuredCount++;
        const totalS = sumBy(analysis.timeCategories, category => category.differenceS);
        expectSeconds(totalS, analysis.differenceS, 2);
      }),
      {numRuns: 100},
    );
    expect(measuredCount).toBeGreaterThan(15);
  });
});
