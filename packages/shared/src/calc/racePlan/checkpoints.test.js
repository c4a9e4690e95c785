import {describe, expect, test} from 'vitest';
import {generateCourse} from '../../../../../dev/seed/generateCourse.js';
import {buildCheckpoint, planRace} from '../../../../../test/builders/racePlan.js';
import {buildRace} from '../../../../../test/builders/records.js';
import {createRaceProfile, parseCourse} from '../course/index.js';
import {buildWatchGpx} from '../watch/index.js';
import {estimateCutoffS, inferCutoffDayOffset, listWaypointChoices} from './index.js';

describe('listWaypointChoices', () => {
  const race = buildRace({distanceM: 33_000});
  const course = {
    distanceM: 30_000,
    waypoints: [
      {name: 'Start', passDistancesM: [20]},
      {name: 'Base camp', symbol: 'Aid Station', passDistancesM: [0, 10_000, 20_000, 29_990]},
      {name: 'Waterfall', passDistancesM: [4000]},
      {name: '', type: 'WATER', passDistancesM: [5000]},
    ],
  };

  test('offers each pass between the start and the finish, in race distance', () => {
    expect(listWaypointChoices({race, course, checkpoints: []})).toMatchObject([
      {
        name: 'Base camp',
        isLikelyAidStation: true,
        passes: [{distanceM: 11_000}, {distanceM: 22_000}],
      },
      {name: 'Waterfall', isLikelyAidStation: false},
      {name: null, isLikelyAidStation: true},
    ]);
  });

  test('recognises an added pass after it was renamed or moved', () => {
    const checkpoints = [
      buildCheckpoint(22, {courseShare: 2 / 3}),
      buildCheckpoint(4.9, {name: 'Waterfall'}),
    ];
    const passes = listWaypointChoices({race, course, checkpoints}).flatMap(
      choice => choice.passes,
    );
    expect(passes.map(pass => pass.isAdded)).toEqual([false, true, true, false]);
  });
});

test.each([
  [21, '22:00', 0],
  [31, '00:00', 1],
  [82, '13:15', 1],
  [128, '02:30', 2],
  [171, '16:30', 2],
  [1, '17:00', 1],
])(
  'in a mountain 100-miler from 18:00, km %i closing at %s is on day %i',
  (distanceKm, time, expected) => {
    const race = buildRace({
      startTime: '18:00',
      distanceM: 171_000,
      elevGainM: 10_000,
      elevLossM: 10_000,
    });
    const expectedS = estimateCutoffS({
      race,
      profile: createRaceProfile(race),
      checkpoints: [],
      distanceM: distanceKm * 1000,
    });
    expect(inferCutoffDayOffset({race, time, expectedS})).toBe(expected);
  },
);

test('the watch GPX imports again with its totals and its checkpoint names as text', () => {
  const course = generateCourse({distanceM: 20_000, elevGainM: 1200});
  const race = buildRace({name: 'Tom & "Jerry"', distanceM: 20_000});
  const checkpoints = [
    buildCheckpoint(7, {name: '<b>A & B</b>'}),
    buildCheckpoint(15, {name: 'Flégère ]]> 山'}),
  ];
  const {legs} = planRace({race, course, checkpoints, estimatedS: 10_000});
  const imported = parseCourse(
    new TextEncoder().encode(buildWatchGpx({race, course, legs, finishName: 'Finish'})),
  );
  expect(imported).toMatchObject({
    name: 'Tom & "Jerry"',
    distanceM: expect.closeTo(20_000, -2),
    elevGainM: expect.closeTo(1200, -2),
    waypoints: [
      // The course is a loop, so it first passes its finish at the start.
      {name: 'Finish', distanceM: 0},
      {name: '<b>A & B</b>', distanceM: expect.closeTo(7000, -2)},
      {name: 'Flégère ]]> 山', distanceM: expect.closeTo(15_000, -2)},
    ],
  });
});
