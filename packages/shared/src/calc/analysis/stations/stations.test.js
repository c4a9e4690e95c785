import {describe, expect, it} from 'vitest';
import {generateCourse} from '../../../../../../dev/seed/generateCourse.js';
import {buildRace} from '../../../../../../test/builders/records.js';
import {buildCheckpoints, planStart} from '../../../../../../test/builders/startPlan.js';
import {buildLegTrack, filterTrack} from '../../../../../../test/builders/tracks.js';
import {
  analyzeRace,
  assignLegNotes,
  buildCourse,
  computeStationBounds,
  getRaceStartMs,
  isSameCourse,
  measureSplits,
  readSplitsTable,
} from '../../../index.js';

const race = buildRace({distanceM: 60_000, elevGainM: 0, elevLossM: 0});
const startMs = getRaceStartMs(race);
const checkpoints = buildCheckpoints([
  ['Mill', 15, 5],
  ['Bridge', 30, 10],
  ['Lake', 45, 5],
]);
const startPlan = planStart({race, checkpoints, goalS: 420 * 60});
[90, 190, 305].forEach(
  (minutes, index) => (startPlan.schedule.stations[index].arrivalS = minutes * 60),
);
const result = {finishS: 460 * 60};
// In at 85, 188 and 330 min, for 5, 30 and 4 min.
const track = buildLegTrack(
  startMs,
  [85, 5, 98, 30, 112, 4, 126].map((minutes, index) => ({
    distanceM: index % 2 ? 0 : 15_000,
    durationS: minutes * 60,
  })),
);

const analyzeResult = inputs => analyzeRace({race, result, checkpoints, startPlan, ...inputs});
const buildPassage = (stationId, source, ...minutes) => {
  const [arrivalMs = null, departureMs = null] = minutes.map(
    value => value && startMs + value * 60_000,
  );
  return {stationId, source, arrivalMs, departureMs};
};
const pasteSplits = (text, stations = checkpoints) => ({
  ...result,
  officialSplits: readSplitsTable({text, race, checkpoints: stations}).finishers[0].splits,
});
const OFFICIAL_TEXT =
  'Point\tkm\tTime\nMill\t15\t1:25:00\nBridge\t30\t3:08:00\nLake\t45\t5:30:00\nFinish\t60\t7:40:00';

/** Each row as its name and the differences, in minutes, of its arrival, leg and stop. */
const listDifferences = ({stationTable}) =>
  stationTable.rows.map(({id, name, arrival, leg, stop}) => [
    name ?? id,
    ...[arrival, leg, stop].map(part => (part?.differenceS == null ? null : part.differenceS / 60)),
  ]);
const FULL_TABLE = [
  ['Mill', -5, -5, 0],
  ['Bridge', -2, 3, 20],
  ['Lake', 25, 7, -1],
  ['finish', 40, 16, null],
];

describe('the station table', () => {
  const passageRecords = [
    buildPassage('Mill', 'gps', 85, 90),
    buildPassage('Bridge', 'crew', 188, 218),
    buildPassage('Lake', 'tap', 330, 334),
  ];

  it.each([
    ['passages', {passageRecords}],
    ['a recording', {splits: measureSplits({race, result, track})}],
  ])('has arrivals, legs and stops from %s, and marks the three costliest', (_, inputs) => {
    const analysis = analyzeResult(inputs);
    expect(listDifferences(analysis)).toEqual(FULL_TABLE);
    const {totals, costliest} = analysis.stationTable;
    expect(totals).toEqual({legS: 21 * 60, stopS: 19 * 60, surplusS: 0, totalS: 40 * 60});
    expect(costliest.map(({kind, id}) => `${kind} ${id}`)).toEqual([
      'stop Bridge',
      'leg finish',
      'leg Lake',
    ]);
    expect(analysis.limiters.find(({code}) => code === 'stops').costS).toBeCloseTo(19 * 60, -2);
  });

  it('counts each stop in the next leg of official splits, and still finds the pace and the fade', () => {
    const analysis = analyzeResult({result: pasteSplits(OFFICIAL_TEXT)});
    expect(listDifferences(analysis).map(row => row[2])).toEqual([-5, 3, 27, 15]);
    expect(analysis).toMatchObject({
      stops: null,
      fade: {firstHalfS: 188 * 60, secondHalfS: 272 * 60, level: 'heavy'},
      pacing: {firstQuarter: {paceSPerKm: 340}, lastQuarter: {paceSPerKm: 520}},
      limiters: [{code: 'fastStart'}],
    });
  });

  it('takes its stations from official splits when the race has neither checkpoints nor a target', () => {
    const analysis = analyzeRace({race, result: pasteSplits(OFFICIAL_TEXT, [])});
    expect(analysis.stationTable.rows.map(row => row.name)).toEqual([
      'Mill',
      'Bridge',
      'Lake',
      null,
    ]);
    expect(analysis.stationTable.totals.totalS).toBe(0);
  });

  it('completes a recording that ends early with official splits', () => {
    const splits = measureSplits({
      race,
      result,
      track: filterTrack(track, ({distanceM}) => distanceM < 22_000),
    });
    expect(analyzeResult({splits}).fade).toBeNull();
    const analysis = analyzeResult({splits, result: pasteSplits(OFFICIAL_TEXT)});
    expect(listDifferences(analysis).map(row => row[1])).toEqual([-5, -2, 25, 40]);
    expect(analysis.fade.firstHalfS).toBe(188 * 60);
  });

  it('spans a station whose time is impossible, and uses a departure without an arrival', () => {
    const records = [buildPassage('Mill', 'crew', 12), buildPassage('Bridge', 'crew', null, 218)];
    expect(listDifferences(analyzeResult({passageRecords: records}))).toEqual([
      ['Mill', null, null, null],
      ['Bridge', 18, 18, 0],
      ['Lake', null, null, null],
      ['finish', 40, 22, null],
    ]);
  });

  it('keeps the arrival when only the departure is impossible', () => {
    const records = [buildPassage('Lake', 'crew', 330, 455)];
    expect(listDifferences(analyzeResult({passageRecords: records}))[2]).toEqual([
      'Lake',
      25,
      25,
      null,
    ]);
  });

  it('keeps the planned times when checkpoints are deleted, replaced or added afterwards', () => {
    const edited = buildCheckpoints([
      ['Old mill', 15.1, 45],
      ['Lake', 45],
      ['Farm', 52],
    ]);
    const {rows} = analyzeResult({checkpoints: edited, passageRecords}).stationTable;
    expect(rows.map(({name, arrival}) => [name, arrival.plannedS / 60])).toEqual([
      ['Old mill', 90],
      ['Bridge', 190],
      ['Lake', 305],
      ['Farm', expect.closeTo(310 + (110 * 7) / 15, -0.5)],
      [null, 420],
    ]);
  });

  it('ends a DNF at its station, or without a time at the last timed one', () => {
    const analyzeDnf = fields =>
      analyzeResult({result: fields, passageRecords: passageRecords.slice(0, 2)});
    const atStation = analyzeDnf({dnfKm: 30.2, dnfElapsedS: 240 * 60});
    expect(listDifferences(atStation).at(-1)).toEqual(['Bridge', -2, 3, 52]);
    expect(atStation.differenceS).toBe(50 * 60);
    expect(analyzeDnf({dnfKm: 40})).toMatchObject({
      reachedM: 40_000,
      distanceM: 30_000,
      differenceS: -120,
    });
  });

  it('names the cut-off that the pace of a DNF would have missed', () => {
    const limited = checkpoints.with(2, {
      ...checkpoints[2],
      cutoff: {kind: 'elapsed', elapsedS: 400 * 60},
    });
    const explainDnf = minutes =>
      analyzeResult({
        result: {dnfKm: 40, dnfElapsedS: minutes * 60},
        startPlan: planStart({race, checkpoints: limited, goalS: 510 * 60}),
      }).abandon;
    expect([explainDnf(360).code, explainDnf(330).confidence]).toEqual(['cutoff', 'common']);
  });
});

it.each([-300, 300])('draws no spike for a planned stop made %i m from its station', offsetM => {
  const legs = [
    {distanceM: 30_000 + offsetM, durationS: 190 * 60},
    {distanceM: 0, durationS: 600},
    {distanceM: 30_000 - offsetM, durationS: 260 * 60},
  ];
  const {curve} = analyzeResult({
    splits: measureSplits({race, result, track: buildLegTrack(startMs, legs)}),
  });
  const differencesS = curve
    .filter(({distanceM}) => Math.abs(distanceM - 30_000) <= 1000)
    .map(({elapsedS, targetS}) => elapsedS - targetS);
  // The stop took the planned 10 min, which is the height that a spike would have.
  expect(Math.max(...differencesS) - Math.min(...differencesS)).toBeLessThan(300);
});

describe('leg notes', () => {
  it('follow their station by id or name, or else the middle of their leg', () => {
    const notes = [
      {stationId: 'Lake', stationName: 'Pond', fromShare: 0, toShare: 0.1},
      {stationId: 'old', stationName: 'MILL', fromShare: 0.24, toShare: 0.3},
      {stationId: 'old', stationName: 'Farm', fromShare: 0.3, toShare: 0.52},
    ];
    expect(assignLegNotes(notes, checkpoints, 60_000)).toEqual([
      [notes[1]],
      [notes[2]],
      [notes[0]],
    ]);
  });

  it('belong to one course in one direction', () => {
    const course = generateCourse({distanceM: 60_000, elevGainM: 1000, shape: 'loop'});
    const [lats, lons] = [course.lats, course.lons].map(values => [...values].reverse());
    const reversed = buildCourse({lats, lons, elevationsM: lats.map(() => 100)});
    const isSame = (fields, otherCourse = null) =>
      isSameCourse(
        {race, course},
        {race: {...race, id: 'other', name: 'Other', ...fields}, course: otherCourse},
      );
    expect([
      isSame({}, course),
      isSame({seriesId: race.id}),
      isSame({name: 'Ridge 50 km 2026'}),
    ]).toEqual([true, true, true]);
    expect([
      isSame({}),
      isSame({name: race.name}, reversed),
      isSame({name: race.name, distanceM: 25_000}),
    ]).toEqual([false, false, false]);
  });
});

it('drops a passage faster than 3:20 per km from a DNF without a time', () => {
  const getArrivalS = minutes =>
    analyzeResult({result: {dnfKm: 20}, passageRecords: [buildPassage('Mill', 'tap', minutes)]})
      .stations[0].arrivalS;
  // 15 km in 45 min is 3:00 per km, and in 51 min 3:24.
  expect([45, 51].map(getArrivalS)).toEqual([null, 3060]);
});

it('bounds the correction of a station to the times that the table accepts', () => {
  const inputs = {result: pasteSplits(OFFICIAL_TEXT)};
  const {stations} = analyzeResult(inputs);
  // 15 km at 5 m/s take 50 min, after Mill at 85 min and before Lake at 330 min.
  expect(computeStationBounds(stations, stations[1])).toEqual({fromS: 135 * 60, toS: 280 * 60});
  const isEveryStationTimed = minutes =>
    analyzeResult({
      ...inputs,
      passageRecords: [buildPassage('Bridge', 'correction', minutes)],
    }).stations.every(({arrivalS}) => arrivalS !== null);
  expect([134, 135, 280, 281].map(isEveryStationTimed)).toEqual([false, true, true, false]);
});
