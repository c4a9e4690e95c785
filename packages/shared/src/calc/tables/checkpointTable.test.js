import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {HOUR_S} from '../core/index.js';
import {assignColumnRole, decodeTableFile, readCheckpointTable} from './index.js';

// Friday evening.
const race = buildRace({
  distanceM: 100_000,
  date: '2026-08-28',
  startTime: '18:00',
  utcOffsets: [{fromMs: 0, offsetMinutes: 120}],
});
const readLines = (lines, options) =>
  readCheckpointTable({text: lines.join('\n'), race, ...options});
const summarizeStations = ({checkpoints, finish}) =>
  [...checkpoints, finish]
    .filter(Boolean)
    .map(({name, distanceM, cutoffS}) => [name, distanceM / 1000, cutoffS && cutoffS / HOUR_S]);
const listIssueCodes = table => table.issues.map(issue => issue.code);

describe('layouts', () => {
  const ROWS = [
    ['Aid station', 'Altitude', 'Leg', 'Km', 'Cut-off', 'Crew'],
    ['Start', '1 036', '0', '0', 'Fri 18:00', 'Yes'],
    ['CP 1 Mill', '811', '12,5', '12,5', '', 'No'],
    ['Ibex Pass', '2 410', '28', '40,5', 'Sat 03:30', 'Yes'],
    ['Blue Lake', '1 568', '30,1', '70,6', 'Sat 11:00', 'No'],
    ['Old Town', '1 036', '29,4', '100', 'Sat 19:00', 'Yes'],
  ];
  const joinRows = separator => ROWS.map(row => row.join(separator));

  test.each([
    ['tabs', joinRows('\t')],
    ['semicolons, a title and empty rows', ['Ridge 100;2026', ';;', ...joinRows(';'), '', ';;']],
    ['quoted commas', ROWS.map(row => row.map(cell => `"${cell}"`).join())],
    ['Markdown', joinRows(' | ').map((line, index) => `| ${line} |${index ? '' : '\n|--|--|'}`)],
    ['aligned columns', ROWS.map(row => row.map(cell => cell.padEnd(14)).join(''))],
    ['single spaces', ['Ridge 100 2026', ...joinRows(' '), 'Page 1 of 2']],
    ['one cell per line', joinRows('\n')],
    ['one cell per line, without empty ones', ROWS.flat().filter(Boolean)],
    ['one station per column', ROWS[0].map((_, index) => ROWS.map(row => row[index]).join('\t'))],
    [
      'a repeated header and a total',
      [0, 1, 2, 0, 3, 4, 5].map(index => ROWS[index].join('\t')).concat('Total\t\t100'),
    ],
  ])('reads %s', (_, lines) => {
    const table = readLines(lines);
    expect(summarizeStations(table)).toEqual([
      ['CP 1 Mill', 12.5, null],
      ['Ibex Pass', 40.5, 9.5],
      ['Blue Lake', 70.6, 17],
      ['Old Town', 100, 25],
    ]);
    expect(table.checkpoints.map(station => station.hasCrewAccess)).toEqual([false, true, false]);
    expect(table.issues).toEqual([]);
  });

  test.each([
    ['sentences', ['Mill (km 20)', 'Pass - km 45, cutoff 5am, crew'], ['Mill', 'Pass']],
    ['wrapped names', ['Name\tkm', 'Mill\n(water)\t20', 'Pass\t45'], ['Mill (water)', 'Pass']],
    ['distances alone', ['km 20', 'km 45'], [null, null]],
  ])('reads %s', (_, lines, names) => {
    expect(readLines(lines).checkpoints).toMatchObject([
      {name: names[0], distanceM: 20_000},
      {name: names[1], distanceM: 45_000},
    ]);
  });

  test('reads lines that begin with the distance and end with the day and services', () => {
    const table = readLines([
      'Mileage Aid Station Cutoff Crew Access',
      '20 Mill 2:00 AM Saturday Yes (Drop Bag)',
      '40.5 Blue Lake No',
      '62.1 Park (Finish) 7:00 PM Saturday Yes',
    ]);
    expect(table).toMatchObject({
      checkpoints: [
        {
          name: 'Mill',
          distanceM: 32_187,
          cutoffS: 8 * HOUR_S,
          hasCrewAccess: true,
          hasDropBag: true,
        },
        {name: 'Blue Lake', cutoffS: null, hasCrewAccess: false, hasDropBag: false},
      ],
      finish: {cutoffS: 25 * HOUR_S},
    });
  });
});

test.each([
  ['3:30', '19:00'],
  ['9:30', '25:00'],
  ['09:30:00', '25:00:00'],
  ['3:30 a.m.', '7 PM'],
  ['sam. 03h30', 'sam. 19h'],
  ['Sa 03.30 Uhr', '19 Uhr'],
  ['0330', '1900'],
  ['29/08 03:30', '29.08.2026 19:00'],
  ['8/29/26 3:30 AM', 'Aug 29, 7:00 PM'],
  ['2026-08-29T03:30:00', '2026-08-29 19:00'],
  ['Day 2 03:30', '19:00 (+1)'],
  ['21:00 – 03:30', 'Sat 04:00 - Sat 19:00'],
  ['03:30 (9h30)', '19:00 (25h)'],
  ['9.5 hrs', '25 hours'],
  ['9,5', '25'],
  ['9h 30m', '1d 01:00'],
  ['29日(土) 3:30', '29日 19時00分'],
  ['27:30', '43:00'],
])('reads the cut-offs "%s" and "%s"', (first, last) => {
  const table = readLines(['Name\tkm\tCut-off', `Pass\t40\t${first}`, `Finish\t100\t${last}`]);
  expect(summarizeStations(table).map(station => station[2])).toEqual([9.5, 25]);
  expect(table.issues).toEqual([]);
});

test.each([
  ['Services', 'Water, crew, drop bags', 'Pacers. No crew'],
  ['Crew / Drop bag / Pacer', 'Y / Y / N', 'N / N / Y'],
  ['Access', 'C, D', 'P'],
  ['Crew;Drop bag;Pacer', '✓;●;×', '–;;x'],
])('reads facilities under "%s"', (header, first, second) => {
  const table = readLines([`Name;km;${header}`, `Mill;30;${first}`, `Pass;70;${second}`]);
  expect(table.checkpoints).toMatchObject([
    {hasCrewAccess: true, hasDropBag: true, hasPacer: false},
    {hasCrewAccess: false, hasDropBag: false, hasPacer: true},
  ]);
});

test('sums the distances to the next station, and takes the later of two cut-offs', () => {
  const table = readLines([
    '#,Station,To next,Opens,Cutoff in,Cutoff out',
    '1,Start,40,,,',
    '2,Mill,25,21:00,03:00,03:30',
    '3,Pass,35,23:30,09:30,10:00',
    '4,Finish,,03:00,19:00,19:00',
  ]);
  expect(summarizeStations(table)).toEqual([
    ['Mill', 40, 9.5],
    ['Pass', 65, 16],
    ['Finish', 100, 25],
  ]);
});

describe('doubts', () => {
  test.each([
    ['unitAmbiguous', 'Name;Distance', 'Mill;20', 'Pass;55'],
    ['rowsSkipped', 'Name;km', 'Mill;20', 'Hut;soon', 'Pass;55'],
    ['rowsSkipped', 'Name;Leg km;Crew', 'Mill;#REF!;x', 'Hut;40;', 'Pass;20;x'],
    ['rowsSkipped', 'Name;Leg km', 'Mill;30', 'Hut;', 'Pass;20'],
    [
      'cutoffsDisagree',
      'Name;km;Closes;Limit',
      'Mill;20;22:00;4:00',
      'Pass;40;03:30;9:30',
      'Finish;100;19:00;26:00',
    ],
    ['distanceUnordered', 'Name;km', 'Mill;20', 'Hut;65', 'Pass;55', 'Lake;80', 'Finish;100'],
    ['finishAmbiguous', 'Name;km', 'Mill;20', 'Pass;98'],
    ['cutoffGuessed', 'Name;km;Time', 'Mill;40;Sat 03:30', 'Finish;100;Sat 19:00'],
    ['dayMismatch', 'Name;km;Cut-off', 'Mill;40;Tue 03:30', 'Finish;100;Tue 19:00'],
    ['dayMismatch', 'Name;km;Cut-off', 'Mill;10;5 pm', 'Finish;100;4 pm'],
    ['startMismatch', 'Name;km;Cut-off', 'Start;0;Fri 16:00', 'Mill;40;Sat 03:30'],
    ['startMismatch', 'Name;km;Cut-off', 'Start;0;Mon 16:00', 'Mill;40;Tue 03:30'],
    ['cutoffUnread', 'Name;km;Cut-off', 'Mill;40;see page 4', 'Finish;100;Sat 19:00'],
    ['cutoffUnordered', 'Name;km;Cut-off', 'Mill;40;3:30 am', 'Pass;50;2:30 am', 'Finish;100;7 pm'],
    ['garbledText', 'Name;km', 'Fl\ufffdg\ufffdre;20', 'Pass;55'],
  ])('reports %s', (code, ...lines) => {
    expect(listIssueCodes(readLines(lines))).toEqual([code]);
  });

  test('the runner’s choices replace the guesses', () => {
    const lines = ['Name;Distance;Cutoff;Tent', 'Mill;20;;x', 'Pass;55;16:00;'];
    const options = {race: {...race, startTime: '02:00'}};
    const guessed = readLines(lines, options);
    expect(listIssueCodes(guessed)).toEqual(['unitAmbiguous', 'timeKindAmbiguous']);
    const indexes = assignColumnRole(guessed.indexes, 3, 'hasDropBag');
    const choices = {indexes, unit: 'km', timeKind: 'clock'};
    expect(readLines(lines, {...options, choices})).toMatchObject({
      issues: [],
      checkpoints: [{distanceM: 20_000, hasDropBag: true}, {cutoffS: 14 * HOUR_S}],
    });
  });
});

describe('refusals', () => {
  const listRows = count => Array.from({length: count}, (_, index) => `Hut;${(index + 1) / 2}`);

  test.each([
    ['tableUnreadable', () => readLines(['Aid stations will be announced soon.'])],
    ['tooManyCheckpoints', () => readLines(listRows(150))],
    ['tableTooLarge', () => readLines(listRows(5000))],
    ['tableNotText', () => decodeTableFile(Uint8Array.of(0x50, 0x4b, 3, 4, 0, 0))],
  ])('throws %s', (code, readInput) => {
    expect(readInput).toThrow(expect.objectContaining({code}));
  });

  test('any text gives stations that can be stored, or a coded error', () => {
    const cells = fc.constantFrom(
      ...[
        '',
        '-',
        'Mill',
        'km',
        'Cut-off',
        'Stop',
        'Crew',
        'x',
        '"',
        '0',
        '7',
        '-3',
        '40,5',
        '1e9',
      ],
      ...['Sat', '3:30', '999:00', '12 pm', 'Day 9 1:00'],
    );
    const rows = fc.array(fc.array(cells, {maxLength: 5}), {maxLength: 8});
    fc.assert(
      fc.property(rows, fc.constantFrom('\t', ',', ' ', '  ', '\n'), (grid, separator) => {
        let stations;
        try {
          stations = readLines(grid.map(row => row.join(separator))).checkpoints;
        } catch (error) {
          expect(error).toMatchObject({code: 'tableUnreadable'});
        }
        for (const {distanceM, cutoffS} of stations ?? []) {
          expect(distanceM).toBeGreaterThan(0);
          expect(cutoffS ?? 1).toBeGreaterThan(0);
        }
      }),
      {numRuns: 500},
    );
  });
});
