import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createRandom} from '../../../../../dev/seed/random.js';
import {buildFitActivity} from '../../../../../test/builders/fit.js';
import {buildGpx, buildPhasePoints} from '../../../../../test/builders/gpx.js';
import {listFileActivities} from '../../../../../test/builders/tracks.js';
import {
  INITIAL_TRAVEL,
  advanceTravel,
  buildLine,
  buildTrack,
  decodeTrack,
  encodeTrack,
  isGapOnFoot,
  listTravelParts,
  recountActivityInSteps,
  runSteps,
  summarizeTrack,
} from '../../index.js';

const startMs = Date.UTC(2026, 4, 1, 7);
const run = {durationS: 1000, speedMPerS: 3};
const drive = {durationS: 400, speedMPerS: 10};
const lift = {durationS: 400, speedMPerS: 5, climbMPerS: 2};
const buildGap = (durationS, speedMPerS, climbMPerS) => ({
  durationS,
  intervalS: durationS,
  speedMPerS,
  climbMPerS,
});
const repeatPhases = (count, ...phases) => Array(count).fill(phases).flat();
const parsePoints = points => listFileActivities(buildGpx({points, type: 'running'}))[0];
const parsePhases = phases => parsePoints(buildPhasePoints(phases, startMs));
const recountActivity = (activity, isOnFootOnly) =>
  runSteps(recountActivityInSteps(activity, {isOnFootOnly}));

test.each([
  ['a drive after the run', [run, run, {durationS: 120}, drive], ['vehicle', 4000, 400, 0]],
  ['a drive to the start', [drive, run, run], ['vehicle', 4000, 400, 0]],
  [
    'a motorway with few points',
    [run, {...drive, speedMPerS: 30, intervalS: 20}, run],
    ['vehicle', 12_000, 400, 0],
  ],
  [
    'a bus that stops at every light',
    [run, ...repeatPhases(5, {durationS: 40, speedMPerS: 11}, {durationS: 40}), drive, run],
    ['vehicle', 6200, 800, 0],
  ],
  ['a ferry without fixes', [run, buildGap(900, 4.5), run], ['vehicle', 4050, 900, 0]],
  ['a ferry at 20 km/h', [run, {durationS: 900, speedMPerS: 5.6}, run], ['vehicle', 5040, 900, 0]],
  [
    'a long ride home, partly too fast for anyone',
    [run, run, {durationS: 2000, speedMPerS: 5.5}, {durationS: 60}, drive],
    ['vehicle', 15_000, 2460, 0],
  ],
  ['a cable car', [run, lift, run], ['lift', 2000, 400, 800]],
  [
    'a slow chairlift',
    [run, {durationS: 600, speedMPerS: 2.2, climbMPerS: 0.8}, run],
    ['lift', 1320, 600, 480],
  ],
  ['a cable car down', [run, {...lift, climbMPerS: -2}, run], ['lift', 2000, 400, 0]],
  ['a lift without fixes', [run, buildGap(600, 2, 1), run], ['lift', 1200, 600, 600]],
])('%s is left out of a 6 km run', (label, phases, [reason, distanceM, durationS, elevGainM]) => {
  expect(parsePhases(phases).fields).toMatchObject({
    distanceM: 6000,
    movingTimeS: 2000,
    elevGainM: 0,
    elevLossM: 0,
    omittedParts: [{reason, distanceM, durationS, elevGainM}],
  });
});

test.each([
  [
    '20 × 400 m in 60 s',
    repeatPhases(20, {durationS: 60, speedMPerS: 20 / 3}, {durationS: 60, speedMPerS: 2}),
    10_400,
  ],
  ['10 km in 29:10', [{durationS: 1750, speedMPerS: 40 / 7}], 10_000],
  ['5 km in 16:40 between jogs', [run, {durationS: 1000, speedMPerS: 5}, run], 11_000],
  ['3 × 2,200 m in 6:40', repeatPhases(3, run, {durationS: 400, speedMPerS: 5.5}), 15_600],
  ['a fast road descent', [run, {durationS: 600, speedMPerS: 5.6, climbMPerS: -0.3}, run], 9360],
  ['a lost signal', [run, buildGap(900, 3), run], 8700],
  [
    'a lost signal on the first descent',
    [{...run, speedMPerS: 1, climbMPerS: 0.2}, buildGap(500, 4, -0.4), run],
    6000,
  ],
  ['a vertical kilometre in 33:20', [{durationS: 2000, speedMPerS: 1, climbMPerS: 0.5}], 2000],
  ['an altimeter that settles', [run, {...run, durationS: 40, climbMPerS: 4}, run], 6120],
])('%s counts in full', (label, phases, distanceM) => {
  expect(parsePhases(phases).fields).toMatchObject({distanceM, omittedParts: []});
});

test.each([
  ['a run with a lower heart rate', 'running', 95, 6000],
  ['a run with a higher heart rate', 'running', 175, 10_500],
  ['a run without a heart rate', 'running', null, 10_500],
  ['a hike', 'hiking', null, 2400],
])('1,000 s at 16 km/h in %s', (label, type, fastBpm, expectedM) => {
  const onFoot = type === 'hiking' ? {...run, speedMPerS: 1.2} : run;
  const points = buildPhasePoints([onFoot, {...run, speedMPerS: 4.5}, onFoot], startMs).map(
    (point, index) => ({
      ...point,
      heartRateBpm: fastBpm && (index > 200 && index <= 400 ? fastBpm : 145),
    }),
  );
  expect(listFileActivities(buildGpx({points, type}))[0].fields.distanceM).toBe(expectedM);
});

test('drift during half an hour at an aid station adds no distance', () => {
  const random = createRandom(3);
  let eastDegrees = 0;
  const points = buildPhasePoints([run, {durationS: 1800}, run], startMs).map((point, index) => {
    eastDegrees = index > 200 && index < 560 ? 0.8 * eastDegrees + (random() - 0.5) / 8000 : 0;
    return {...point, lon: 6 + eastDegrees};
  });
  const activity = parsePoints(points);
  expect(activity.fields).toMatchObject({
    distanceM: expect.closeTo(6000, -2),
    movingTimeS: expect.closeTo(2000, -2),
    elapsedTimeS: 3800,
    omittedParts: [{reason: 'drift'}],
  });
  expect(recountActivity(activity, false).fields.distanceM).toBeGreaterThan(6700);
});

test('a ride comes off the totals that the watch states, and can be put back', () => {
  const session = {distanceM: 8100, elevGainM: 830, elevLossM: 25};
  const [activity] = listFileActivities(
    buildFitActivity({points: buildPhasePoints([run, lift, run], startMs), session}),
  );
  expect(activity.fields).toMatchObject({distanceM: 6100, elevGainM: 30, movingTimeS: 2000});
  expect(recountActivity(activity, false).fields).toMatchObject({
    ...session,
    movingTimeS: 2400,
    omittedParts: [],
  });
});

test('whatever is left out survives the blob, and putting it back gives the whole recording', () => {
  const phase = fc.constantFrom(
    {...run, durationS: 200},
    {...run, durationS: 30},
    {durationS: 90},
    drive,
    lift,
    buildGap(600, 5),
  );
  fc.assert(
    fc.property(
      fc.array(phase, {minLength: 1, maxLength: 7}),
      fc.array(fc.nat(300), {maxLength: 3}),
      (phases, segmentStarts) => {
        const points = buildPhasePoints(phases, startMs);
        const track = buildTrack({
          ...buildLine(points),
          timesMs: points.map(point => point.timeMs),
          elevationsM: points.map(point => point.elevationM),
          segmentStarts,
        });
        const onFoot = recountActivity({fields: summarizeTrack(track), track}, true);
        const restored = recountActivity(
          {...onFoot, track: decodeTrack(encodeTrack(onFoot.track))},
          false,
        );
        expect(restored.track).toMatchObject({
          timesMs: track.timesMs,
          segmentStarts: track.segmentStarts,
        });
        expect(restored.fields.distanceM).toBeCloseTo(track.distancesM.at(-1), -0.5);
      },
    ),
  );
});

test('fix by fix, a bus is first a suspicion and then a ride from where it was boarded', () => {
  const points = buildPhasePoints([run, {durationS: 300, speedMPerS: 8.5}, run], startMs);
  const getTravel = elapsedS =>
    points.slice(0, elapsedS / 5 + 1).reduce(advanceTravel, INITIAL_TRAVEL);
  const ride = {reason: 'vehicle', fromMs: startMs + 1_000_000, toMs: startMs + 1_300_000};
  expect(getTravel(1000)).toMatchObject({ride: null, suspectSinceMs: null});
  // At 2.5 m/s over the limit, the allowance of 300 m lasts 120 s.
  expect(getTravel(1110)).toMatchObject({ride: null, suspectSinceMs: ride.fromMs});
  expect(getTravel(1130)).toMatchObject({ride: {fromMs: ride.fromMs}, suspectSinceMs: null});
  expect(getTravel(1410).ride).toEqual(ride);
  expect(getTravel(1420).ride).toBeNull();
  expect(listTravelParts(JSON.parse(JSON.stringify(getTravel(2300))))).toEqual([ride]);
  // 1.25 × 3 m/s for an hour is 13.5 km.
  expect(
    [13_400, 13_600].map(distanceM => isGapOnFoot(getTravel(2300), {distanceM, durationS: 3600})),
  ).toEqual([true, false]);
});

test.each([
  ['noise, at an even pace', 3, 3, 1, 0, 30],
  // The 100 m mean leaves 4.55 m of each ripple.
  ['real ground, slower up than down', 2.5, 3.75, 1, 180, 185],
  ['a small part of a hilly run', 3, 3, 3, 175, 185],
])(
  'forty 6 m ripples that are %s',
  (label, climbSpeed, descentSpeed, hillCount, minGainM, maxGainM) => {
    const buildSlope = (speedMPerS, riseM) => ({
      durationS: 225 / speedMPerS,
      speedMPerS,
      climbMPerS: (riseM * speedMPerS) / 225,
    });
    const ripples = repeatPhases(40, buildSlope(climbSpeed, 6), buildSlope(descentSpeed, -6));
    const hill = [
      {...run, climbMPerS: 0.3},
      {...run, climbMPerS: -0.3},
    ];
    // Smoothing takes 3 m off the hill's 300.
    const rippleGainM =
      parsePhases([...ripples, ...repeatPhases(hillCount, ...hill)]).fields.elevGainM -
      297 * hillCount;
    expect(rippleGainM).toBeGreaterThanOrEqual(minGainM - 3);
    expect(rippleGainM).toBeLessThanOrEqual(maxGainM);
  },
);
