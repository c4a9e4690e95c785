import {describe, expect, test} from 'vitest';
import {generateCourse} from '../../../../../dev/seed/generateCourse.js';
import {buildCheckpoint} from '../../../../../test/builders/racePlan.js';
import {buildRace} from '../../../../../test/builders/records.js';
import {createRaceProfile} from '../course/index.js';
import {mergeCheckpointTable, readCheckpointTable, readSplitsTable} from './index.js';

const race = buildRace({
  distanceM: 50_000,
  date: '2026-08-28',
  startTime: '18:00',
  utcOffsets: [{fromMs: 0, offsetMinutes: 120}],
});

describe('mergeCheckpointTable', () => {
  const mergeLines = (lines, options) =>
    mergeCheckpointTable({
      table: readCheckpointTable({text: lines.join('\n'), race}),
      race,
      course: null,
      checkpoints: [],
      ...options,
    });

  test.each([
    [52, false, 52_000, 26_000],
    [52, true, 50_000, 25_000],
    [80, false, 50_000, 26_000],
  ])(
    'a table of %i km, keepsRaceDistance %s',
    (totalKm, keepsRaceDistance, raceDistanceM, distanceM) => {
      expect(
        mergeLines(['Name;km', 'Mill;26', `Finish;${totalKm}`], {keepsRaceDistance}),
      ).toMatchObject({
        raceDistanceM,
        savedCheckpoints: [{distanceM, raceDistanceM}],
      });
    },
  );

  test('a station goes to its waypoint, and the others follow in proportion', () => {
    const course = {
      ...generateCourse({distanceM: 50_000}),
      waypoints: [{name: 'Old Mill aid station', passDistancesM: [20_800]}],
    };
    const {savedCheckpoints} = mergeLines(['Name;km', 'Hut;10', 'Old Mill;20', 'Finish;50'], {
      course,
    });
    expect(savedCheckpoints).toMatchObject([
      {distanceM: expect.closeTo(10_400, -2), courseShare: null},
      {distanceM: expect.closeTo(20_800, -2), courseShare: expect.closeTo(0.416)},
    ]);
  });

  test('a station on a climb goes to its listed altitude', () => {
    const course = generateCourse({distanceM: 50_000, elevGainM: 5000, waypointCount: 0});
    const getElevationM = distanceM =>
      createRaceProfile(race, course).getPointAt(distanceM).elevationM;
    const listedM = Array.from({length: 30}, (_, index) => 10_000 + 1000 * index).find(
      distanceM => getElevationM(distanceM + 400) - getElevationM(distanceM) > 80,
    );
    const buildRow = (name, distanceM, actualM = distanceM) =>
      `${name};${distanceM / 1000};${Math.round(getElevationM(actualM))}`;
    const rows = [
      buildRow('Hut', 5000),
      buildRow('Mill', listedM, listedM + 400),
      buildRow('Lake', 45_000),
    ];
    const [hut, mill] = mergeLines(['Name;km;Altitude', ...rows], {course}).savedCheckpoints;
    expect(hut.distanceM).toBe(5000);
    expect(Math.abs(getElevationM(mill.distanceM) - getElevationM(listedM + 400))).toBeLessThan(21);
  });

  test('a revised table updates moved and renamed stations, and keeps what it does not state', () => {
    const checkpoints = [
      buildCheckpoint(10, {name: 'Water station', note: 'Fill both flasks'}),
      buildCheckpoint(20, {name: 'Mill', note: 'Dry socks', stopMinutes: 10}),
      buildCheckpoint(30, {name: 'Water station'}),
      buildCheckpoint(45, {name: 'Gate'}),
    ];
    const lines = [
      'Name;km;Notes',
      'Water station;11;',
      'Moulin;20,2;Soup',
      'Water station;32;',
      'Lake;40;',
    ];
    const {savedCheckpoints, unlistedCheckpoints} = mergeLines(lines, {checkpoints});
    expect(savedCheckpoints).toMatchObject([
      {id: 'checkpoint-10', distanceM: 11_000, note: 'Fill both flasks'},
      {id: 'checkpoint-20', name: 'Moulin', note: 'Dry socks\nSoup'},
      {id: 'checkpoint-30', distanceM: 32_000},
      {id: undefined, name: 'Lake'},
    ]);
    expect(Object.keys(savedCheckpoints[1])).not.toEqual(expect.arrayContaining(['stopMinutes']));
    expect(unlistedCheckpoints).toEqual([checkpoints[3]]);
    expect(mergeLines(lines, {checkpoints: savedCheckpoints}).savedCheckpoints).toEqual(
      savedCheckpoints,
    );
  });

  test('the runner’s own spreadsheet gives back stops, switches and notes as text', () => {
    const checkpoints = [buildCheckpoint(20, {name: '=Mill', note: 'Old'})];
    const lines = [
      'Checkpoint,Distance (km),Arrival,Leave by,Cut-off,Margin,Stop (min),Water,Crew,Drop bag,Pacer,Water (ml),Note',
      'Start,0,Fri 18:00,,,,,,,,,900,',
      `'=Mill,20,Fri 21:00,Fri 21:15,,,15,No,No,Yes,Yes,1400,"'+1 gel, ""cold""\nCall the crew"`,
      'Finish,50,Sat 03:00,,,,,,,,,,',
    ];
    expect(mergeLines(lines, {checkpoints}).savedCheckpoints).toMatchObject([
      {
        name: '=Mill',
        cutoff: null,
        stopMinutes: 15,
        hasWater: false,
        hasCrewAccess: false,
        hasDropBag: true,
        hasPacer: true,
        note: '+1 gel, "cold"\nCall the crew',
      },
    ]);
  });
});

describe('readSplitsTable', () => {
  const checkpoints = [
    buildCheckpoint(10, {name: 'Old Mill'}),
    buildCheckpoint(30, {name: 'Ibex Pass'}),
  ];
  const readFinishers = (lines, options) =>
    readSplitsTable({text: lines.join('\n'), race, checkpoints, ...options}).finishers;
  const FINISHER = {
    finishS: 32_400,
    splits: [
      {checkpointId: 'checkpoint-10', elapsedS: 5400},
      {checkpointId: 'checkpoint-30', elapsedS: 18_000},
    ],
  };

  test.each([
    ['elapsed times', 'Old Mill 1:30:00', 'Ibex Pass 5:00:00', 'Town 9:00:00'],
    ['clock times', 'Start\t18:00', 'Mill\t19:30', 'Ibex\t23:00', 'Finish\t03:00'],
    ['leg times', 'Point;Split', 'Old Mill;1:30', 'Ibex Pass;3:30', 'Finish;4:00'],
    ['distances', '10 km\t1:30:00', '30 km\t5:00:00', '50 km\t9:00:00'],
    [
      'a timing site’s page for another edition',
      'Point\tKm\tRank\tPace\tPassage\tRace time',
      'Old Mill\t10.2\t412\t8:49\tSat. 07:30\t01:30:00',
      'Ibex Pass\t30.5\t388\t10:20\tSat. 11:00\t05:00:00',
      'Town\t51\t301\t11:42\tSat. 15:00\t09:00:00',
    ],
  ])('reads %s', (_, ...lines) => {
    expect(readFinishers(lines)).toMatchObject([{name: null, ...FINISHER}]);
  });

  test.each([
    [
      'column',
      'Station,Runner A,Runner B',
      'Old Mill,1:30,2:00',
      'Ibex Pass,5:00,6:30',
      'Finish,9:00,',
    ],
    [
      'row',
      'Place,Name,Time,Old Mill,Ibex Pass',
      '1,Runner A,9:00:00,1:30:00,5:00:00',
      '2,Runner B,DNF,2:00:00,6:30:00',
    ],
  ])('reads one runner per %s', (_, ...lines) => {
    expect(readFinishers(lines)).toMatchObject([
      {name: 'Runner A', ...FINISHER},
      {name: 'Runner B', finishS: null, splits: [{elapsedS: 7200}, {elapsedS: 23_400}]},
    ]);
  });

  test('reads times in and out', () => {
    const lines = ['Station;In;Out', 'Old Mill;19:30;19:35', 'Ibex Pass;23:00;', 'Finish;03:00;'];
    expect(readFinishers(lines)[0].splits).toMatchObject([{departureS: 5700}, {departureS: null}]);
  });

  test('reads road splits in minutes, without checkpoints', () => {
    const lines = ['Split\tTime', '5K\t25:30', '10K\t51:10', '20K\t1:43:00', 'Finish\t1:48:40'];
    const options = {
      race: {...race, distanceM: 21_097, elevGainM: 0, elevLossM: 0},
      checkpoints: [],
    };
    expect(readFinishers(lines, options)).toMatchObject([
      {finishS: 6520, splits: [{name: '5K', elapsedS: 1530}, {elapsedS: 3070}, {elapsedS: 6180}]},
    ]);
  });

  test('refuses times that belong to no point of the course', () => {
    expect(() => readFinishers(['Harbour 1:30', 'Bridge 5:00'])).toThrow(
      expect.objectContaining({code: 'splitsUnreadable'}),
    );
  });
});
