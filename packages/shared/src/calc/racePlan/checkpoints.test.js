import {describe, expect, test} from 'vitest';
import {generateCourse} from '../../../../../dev/seed/generateCourse.js';
import {buildCheckpoint, planRace} from '../../../../../test/builders/racePlan.js';
import {buildRace} from '../../../../../test/builders/records.js';
import {METRES_PER_DEGREE} from '../core/index.js';
import {buildCourse, createRaceProfile} from '../course/index.js';
import {parseCourse} from '../files/index.js';
import {buildWatchGpx} from '../watch/index.js';
import {
  estimateCutoffS,
  inferCutoffDayOffset,
  listWaypointChoices,
  partitionCheckpoints,
  relocateCheckpoints,
} from './index.js';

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

test('a station from a table keeps its share of a changed race distance, however often it is resolved', () => {
  const race = buildRace({distanceM: 98_000});
  const {onCourse} = partitionCheckpoints(race, [buildCheckpoint(50, {raceDistanceM: 100_000})]);
  expect(partitionCheckpoints(race, onCourse).onCourse).toMatchObject([{distanceM: 49_000}]);
});

describe('relocateCheckpoints', () => {
  const KM_PER_DEGREE = METRES_PER_DEGREE / 1000;
  const toPosition = ([eastKm, northKm]) => ({
    lat: northKm / KM_PER_DEGREE,
    lon: 10 + eastKm / KM_PER_DEGREE,
  });
  function buildVersion(corners, waypoints = {}) {
    const positions = corners.map(toPosition);
    const course = buildCourse({
      lats: positions.map(({lat}) => lat),
      lons: positions.map(({lon}) => lon),
      elevationsM: positions.map(() => 100),
      waypoints: Object.entries(waypoints).map(([name, corner]) => ({name, ...toPosition(corner)})),
    });
    return {course, race: buildRace({distanceM: Math.round(course.distanceM)})};
  }
  const parseCorners = text => text.split(' ').map(pair => pair.split(',').map(Number));
  const from = buildVersion(parseCorners('0,0 0,20 0,0'), {Hut: [0, 10]});
  const checkpoints = [
    buildCheckpoint(6.5),
    buildCheckpoint(10, {name: 'Renamed', courseShare: 0.25}),
    buildCheckpoint(15),
    buildCheckpoint(30, {name: 'Hut', courseShare: 0.75}),
  ];
  const listChanges = to =>
    relocateCheckpoints({checkpoints, from, to}).map(({distanceM, needsReview}) =>
      needsReview ? 'review' : Math.round(distanceM / 100) / 10,
    );
  // The same out-and-back, with a detour of 4 km each way that bypasses km 6 to 7.
  const detour = parseCorners('0,0 0,6 2,6 2,7 0,7 0,20 0,7 2,7 2,6 0,6 0,0');

  test('checkpoints keep their coordinates and their pass, or ask for a review', () => {
    expect(listChanges(buildVersion(detour))).toEqual(['review', 14, 19, 34]);
  });

  test('a checkpoint follows its waypoint to a new location', () => {
    expect(listChanges(buildVersion(detour, {Hut: [0, 11]}))).toEqual(['review', 15, 19, 33]);
  });

  test('after a wrong file, the right one’s waypoint ends the review, and coordinates do not', () => {
    const doubtful = ['Hut', 'Gate'].map((name, index) =>
      buildCheckpoint(9 + index * 6, {name, needsReview: true}),
    );
    const to = buildVersion(detour, {Hut: [0, 11]});
    expect(relocateCheckpoints({checkpoints: doubtful, from, to})).toMatchObject([
      {distanceM: expect.closeTo(15_000, -2), needsReview: false},
      {needsReview: true},
    ]);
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
