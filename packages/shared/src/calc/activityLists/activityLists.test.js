import fc from 'fast-check';
import Papa from 'papaparse';
import {describe, expect, test} from 'vitest';
import {buildGarminSummaries, buildStravaList} from '../../../../../test/builders/activityLists.js';
import {CodedError} from '../../CodedError.js';
import {activityRecordTypes} from '../../schemas/activities.js';
import {runSteps} from '../core/index.js';
import {readActivityListInSteps} from './index.js';

const nowMs = Date.UTC(2027, 0, 1);
const startMs = Date.UTC(2026, 4, 3, 7);
const readList = (text, options) =>
  runSteps(readActivityListInSteps(Buffer.from(text), {nowMs, ...options}));
const expectCode = (operation, code) => expect(operation).toThrow(expect.objectContaining({code}));

const GARMIN_LIST = `Activity Type,Date,Favorite,Title,Distance,Calories,Time,Avg HR,Avg Run Cadence,Max Run Cadence,Avg Pace,Best Pace,Total Ascent,Total Descent,Avg Stride Length,Moving Time,Elapsed Time
Trail Running,2026-08-22 04:00:03,false,Long,"100.00","9,100",25:00:00,124,120,180,15:00,4:10,"5,000","4,000",0.56,24:10:00,25:00:00
Treadmill Running,2026-08-10 06:31:00,false,Easy,"2.00",140,00:10:00.5,--,170,175,5:00,4:30,--,--,1.18,00:10:00,00:10:00.5
Track Running,2026-08-09 06:31:00,false,Laps,"5,200",340,00:26:00,150,170,175,5:00,4:30,0,0,1.18,00:26:00,00:26:00
Cycling,2026-08-08 18:00:00,false,Ride,"40.00",900,01:20:00,130,--,--,30.0,50.1,300,300,--,01:20:00,01:20:00`;

describe("Strava's list", () => {
  test.each([false, true])('gives the metric figures; isTranslated: %s', isTranslated => {
    const run = {startMs, name: 'Ridge, "long"', distanceM: 32_140.6, movingTimeS: 14_210};
    const activities = [
      {
        ...run,
        elapsedTimeS: 15_890,
        elevGainM: 1842,
        heartRateBpm: 141.2,
        fileName: 'activities/1.fit',
      },
      {startMs, elevGainM: ''},
    ];
    expect(readList(buildStravaList(activities, {isTranslated}))).toMatchObject([
      {
        startAt: '2026-05-03T07:00:00.000Z',
        fileName: 'activities/1.fit',
        fields: {
          name: run.name,
          distanceM: 32_140.6,
          movingTimeS: 14_210,
          elapsedTimeS: 15_890,
          elevGainM: 1842,
          averageHeartRateBpm: 141,
          isUnmeasured: false,
        },
      },
      {fields: {isUnmeasured: true, isElevationUnknown: true, averageHeartRateBpm: null}},
    ]);
  });

  test.each([
    'Jul 4, 2026, 4:20:09\u202fPM',
    '4 Jul 2026, 16:20:09',
    '04.07.2026, 16:20:09',
    '4 juil. 2026, 16:20:09',
    '4 de jul. de 2026, 16:20:09',
    '4 jul 2026, 4:20:09 p. m.',
    '4 lug 2026, 16:20:09',
    '4 июл. 2026 г., 16:20:09',
    '4.7.2026 klo 16.20.09',
    '2026/07/04 16:20:09',
    '2026年7月4日 下午4:20:09',
    '2026. 7. 4. 오후 4:20:09',
    '2026-07-04T18:20:09+02:00',
    '46207.68065972',
  ])('reads the date %s', date => {
    expect(readList(buildStravaList([{date}]))[0].startAt).toBe('2026-07-04T16:20:09.000Z');
  });

  test('takes the date order from any row that shows it, and asks otherwise', () => {
    const readStart = (dates, options) =>
      readList(buildStravaList(dates.map(date => ({date}))), options)[0].startAt;
    expect(readStart(['3/4/26 12:05 AM', '3/13/26 7:00'])).toBe('2026-03-04T00:05:00.000Z');
    expect(readStart(['3/4/26 0:05', '13/3/26 7:00'])).toBe('2026-04-03T00:05:00.000Z');
    expectCode(() => readStart(['3/4/26 0:05']), 'listDateOrderUnknown');
    expect(readStart(['3/4/26 0:05'], {dateOrder: 'monthFirst'})).toMatch('2026-03-04');
  });

  test.each([
    [
      'run',
      ['Lauf', 'Course à pied', 'Carrera', 'Corsa', 'Hardlopen', 'Löpning', 'Забег', 'ランニング'],
    ],
    ['trail', ['Trail Run', 'Traillauf', 'Corrida em trilha']],
    ['hike', ['Wanderung', 'Randonnée', 'Senderismo', 'Escursione', 'Trilha', 'ハイキング']],
    [
      'other',
      ['Skilanglauf', 'Ski de randonnée', 'Vélo', 'Radfahrt', 'Marche', 'Wandeling', 'Caminata'],
    ],
    [null, ['Τρέξιμο']],
  ])('knows the labels of %s', (sport, types) => {
    const text = buildStravaList(
      types.map(type => ({startMs, type})),
      {isTranslated: true},
    );
    expect(readList(text).map(row => row.sport)).toEqual(types.map(() => sport));
  });

  test('with a column removed, is read by its English headers and refused in translation', () => {
    const readWithoutSpeed = isTranslated => {
      const {data} = Papa.parse(buildStravaList([{startMs}], {isTranslated}));
      return readList(Papa.unparse(data.map(cells => cells.toSpliced(18, 1))));
    };
    expect(readWithoutSpeed(false)[0].fields).toMatchObject({distanceM: 10_000, elevGainM: 50});
    expectCode(() => readWithoutSpeed(true), 'listColumnsMissing');
  });

  test.each(['6075.0', '6.075'])('with ten columns, reads the distance %s as 6,075 m', distance => {
    const text = `id,date,name,type,description,elapsed_time,distance,commute,gear,filename
1988225457,2018-11-27 19:11:32,Evening,Run,"",1868.0,${distance},false,,activities/2.fit.gz`;
    expect(readList(text)).toMatchObject([
      {isPartial: true, fields: {distanceM: 6075, movingTimeS: 1868}},
    ]);
  });
});

describe("Garmin's list", () => {
  test('has local dates, grouped metres and stadium runs in metres', () => {
    expect(readList(GARMIN_LIST)).toMatchObject([
      {
        sport: 'trail',
        startAt: new Date(2026, 7, 22, 4, 0, 3).toISOString(),
        fields: {
          distanceM: 100_000,
          movingTimeS: 87_000,
          elapsedTimeS: 90_000,
          elevGainM: 5000,
          elevLossM: 4000,
        },
      },
      {sport: 'run', fields: {distanceM: 2000, isIndoor: true, isElevationUnknown: true}},
      {sport: 'run', fields: {distanceM: 5200, averageHeartRateBpm: 150}},
      {sport: 'other'},
    ]);
  });

  test('in German and without elevation columns has an unknown gain', () => {
    const text = `Aktivitätstyp,Datum,Favorit,Titel,Distanz,Kalorien,Zeit,Ø HF,Ø Schrittfrequenz,Max. Schrittfrequenz,Ø Pace,Beste Pace,Ø Schrittlänge,Schritte
Laufband,2026-01-05 18:00:00,false,Locker,"6,00",400,00:30:00,141,170,176,5:00,4:40,"1,18",5.100`;
    expect(readList(text)[0].fields).toMatchObject({
      distanceM: 6000,
      movingTimeS: 1800,
      averageHeartRateBpm: 141,
      isIndoor: true,
      isElevationUnknown: true,
    });
  });

  test('finds miles and feet from the stride length, and asks without it', () => {
    const replaceStrides = (long, short) =>
      GARMIN_LIST.replace('0.56', long).replaceAll('1.18', short);
    const expectedFields = {distanceM: 160_934.4, elevGainM: 1524};
    expect(readList(replaceStrides('0.89', '1.89'))[0].fields).toMatchObject(expectedFields);
    expectCode(() => readList(replaceStrides('--', '--')), 'listUnitsUnknown');
    expect(readList(replaceStrides('--', '--'), {units: 'mi'})[0].fields).toMatchObject(
      expectedFields,
    );
  });

  test.each([
    [
      'semicolons and decimal commas',
      text =>
        text.replace(
          /"[^"]*"|[,.]/g,
          part =>
            ({',': ';', '.': ','})[part] ??
            part.replace(/[,.]/g, mark => (mark === ',' ? '.' : ',')),
        ),
    ],
    [
      'a title, blank rows and CRLF',
      text => `My runs,,\n\n${text}\n,,,\n`.replaceAll('\n', '\r\n'),
    ],
    ['UTF-16', text => Buffer.from(`\ufeff${text}`, 'utf16le')],
    [
      'times of day',
      text => text.replaceAll('00:26:00', '12:26:00 AM').replaceAll('00:10:00.5', '10:00.5'),
    ],
    ['unknown headers', text => text.replace(/^.*/, 'Α,Β,Γ,Δ,Ε,Ζ,Η,HR,Ι,Κ,Λ,Μ,Ν,Ξ,Ο,Π,Ρ')],
  ])('gives the same rows with %s', (title, resaveText) => {
    expect(readList(resaveText(GARMIN_LIST))).toEqual(readList(GARMIN_LIST));
  });

  test.each([
    [
      '24:10:00',
      '0:10:00',
      {code: 'listRowTooFast', details: {distance: '100.00', time: '0:10:00'}},
    ],
    ['24:10:00', '24:10', {details: {column: 'Moving Time', value: '24:10'}}],
    ['"5,000"', '2.31', {details: {column: 'Total Ascent', value: '2.31'}}],
    ['2026-08-22 04:00:03', '########', {details: {rowNumber: 2, column: 'Date'}}],
  ])(
    'names the cell in which %s became %s, and reads the other rows',
    (cell, damagedCell, error) => {
      const rows = readList(GARMIN_LIST.replace(cell, damagedCell));
      expect(rows.map(row => row.error && {...row.error})).toMatchObject([error, null, null, null]);
    },
  );
});

test("Garmin's summaries are in centimetres and milliseconds", () => {
  const race = {startMs, type: 'trail_running', elevationGain: 310_500, eventTypeId: 1};
  expect(readList(buildGarminSummaries([race, {startMs, type: 'multi_sport'}]))).toMatchObject([
    {sport: 'trail', fields: {distanceM: 10_000, movingTimeS: 3000, elevGainM: 3105, isRace: true}},
    {sport: null},
  ]);
});

test.each(['', 'Name,Distance,Cut-off,Crew\nCol,12.5,10:30,yes', '{"type": "Feature"}'])(
  '%j is no list',
  text => {
    expect(readList(text)).toBeNull();
  },
);

test.each([
  ['listTooLarge', () => GARMIN_LIST + '\n'.repeat(200_000)],
  ['listTooLarge', () => `[{"summarizedActivitiesExport": ${'['.repeat(300_000)}`],
  ['listDamaged', () => buildGarminSummaries([{startMs}]).slice(0, -9)],
  ['listDamaged', () => buildStravaList([{startMs}]).slice(0, -1)],
  ['listEncodingUnsupported', () => Buffer.from(GARMIN_LIST.replace('Time', 'Durée'), 'latin1')],
])('refuses with %s', (code, buildText) => expectCode(() => readList(buildText()), code));

test('a damaged list gives valid records or a coded error', () => {
  const texts = [GARMIN_LIST, buildStravaList([{startMs}]), buildGarminSummaries([{startMs}])];
  const editArbitrary = fc.tuple(
    fc.nat(),
    fc.nat(12),
    fc.string({unit: fc.constantFrom(...'09,.:"\n-e[{ ')}),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...texts),
      fc.array(editArbitrary, {maxLength: 4}),
      (original, edits) => {
        const text = edits.reduce((result, [offset, length, insertion]) => {
          const index = offset % result.length;
          return result.slice(0, index) + insertion + result.slice(index + length);
        }, original);
        let rows = null;
        try {
          rows = readList(text);
        } catch (error) {
          if (!(error instanceof CodedError)) throw error;
        }
        for (const {fields, startAt} of rows?.filter(row => row.fields && !row.error) ?? []) {
          activityRecordTypes.activity.schema.parse({
            ...fields,
            startAt,
            id: 'a',
            source: 'manual',
            kind: 'run',
          });
        }
      },
    ),
    {numRuns: 500},
  );
});
