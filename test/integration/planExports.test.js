import FitParser from 'fit-file-parser';
import Papa from 'papaparse';
import {afterEach, expect, test, vi} from 'vitest';
import {
  DEFAULT_REGIONAL_SETTINGS,
  HOUR_S,
  parseCourse,
  readCheckpointTable,
  sumBy,
} from '@ridgepace/shared';
import {createShareSheet} from '../../app/src/device/createShareSheet.js';
import {buildCrewSheetFile} from '../../app/src/exports/crewSheet/crewSheetFile.js';
import {html} from '../../app/src/exports/crewSheet/html.js';
import {buildPlanCsvFile} from '../../app/src/exports/planCsvFile.js';
import {buildWatchFitFile, buildWatchGpxFile} from '../../app/src/exports/watchFiles.js';
import {applyRegionalSettings} from '../../app/src/i18n/formatters.js';
import {createFakeRegion} from '../../dev/fakes/smallDevices.js';
import {
  FORMULA_NOTE,
  START_MS,
  buildView,
  checkpoints,
  course,
  race,
} from '../builders/planView.js';

function selectRegion(countryCode) {
  const region = createFakeRegion(new Map());
  region.setRegion({countryCode, uses24HourClock: countryCode !== 'US'});
  applyRegionalSettings(region.readSettings());
}

const normalizeSpaces = text => text.replace(/\s/g, ' ');
const listMatches = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => normalizeSpaces(match[1]));
const readCsvRows = view =>
  Papa.parse(buildPlanCsvFile(view).text, {header: true, skipEmptyLines: true}).data;
const readFit = async view =>
  new FitParser({force: false, mode: 'list'}).parseAsync(
    Buffer.from((await buildWatchFitFile(view)).bytes),
  );

afterEach(() => applyRegionalSettings(DEFAULT_REGIONAL_SETTINGS));

test.each([
  ['GB', 'h23', 'Sun 09:00', 'Sat 30 Oct 2027, 18:00'],
  ['US', 'h12', 'Sun 9:00 am', 'Sat, Oct 30, 2027, 6:00 pm'],
])(
  'in %s, the plan, crew sheet, CSV, GPX and FIT give the same times',
  async (countryCode, hourCycle, expectedFinish, expectedStart) => {
    selectRegion(countryCode);
    const view = buildView();
    const {legs} = view.plan;
    const {format} = new Intl.DateTimeFormat('en-GB', {
      timeZone: 'Europe/Paris',
      weekday: 'short',
      hour: hourCycle === 'h23' ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle,
    });
    const arrivalTimesMs = legs.map(leg => START_MS + leg.arrivalS * 1000);
    const expected = arrivalTimesMs.map(timeMs =>
      normalizeSpaces(format(timeMs + 30_000)).replace(',', ''),
    );
    expect(expected.at(-1)).toBe(expectedFinish);

    expect(legs.map(leg => normalizeSpaces(view.labels.formatClock(leg.arrivalS)))).toEqual(
      expected,
    );
    const crewSheet = buildCrewSheetFile(view).text;
    expect(normalizeSpaces(crewSheet)).toContain(expectedStart);
    expect(listMatches(crewSheet, /class="time">(.*?)</g).slice(1)).toEqual(expected);
    expect(readCsvRows(view).map(row => row.Arrival)).toEqual(['', ...expected]);
    expect(listMatches(buildWatchGpxFile(view).text, /Arrive (.*?)(?:\s·|<)/g)).toEqual(expected);
    const {course_points: points} = await readFit(view);
    expect(points.map(point => point.timestamp.getTime())).toEqual(arrivalTimesMs);
    expect(points.map(point => point.name.split(' ').at(-1))).toEqual(
      expected.map(text => text.slice(4).replace(/ ([ap])m/, '$1')),
    );
  },
);

test('the FIT course runs at the target, waits at a stop, and keeps the time in short names', async () => {
  const view = buildView();
  const {records, course_points: points, laps} = await readFit(view);
  expect(points.map(({name, type}) => [name.slice(0, -6), type])).toEqual([
    ['Champex', 'water'],
    ['Les Conta', 'food'],
    ['+Flégèr', 'food'],
    ['Finish', 'generic'],
  ]);
  expect(laps).toMatchObject([{total_timer_time: 16 * HOUR_S, total_distance: 82_000}]);

  const getElapsedS = record => (record.timestamp - START_MS) / 1000;
  expect(
    [records[0], records.at(-1)].map(record => [getElapsedS(record), record.distance]),
  ).toEqual([
    [0, 0],
    [16 * HOUR_S, 82_000],
  ]);
  expect(records.at(-1).position_lat).toBeCloseTo(course.lats.at(-1), 5);
  const steps = records.slice(1).map((record, index) => ({
    durationS: getElapsedS(record) - getElapsedS(records[index]),
    distanceM: record.distance - records[index].distance,
  }));
  expect(
    steps.filter(
      ({durationS, distanceM}) =>
        durationS <= 0 || durationS > 300 || distanceM < 0 || distanceM > 52,
    ),
  ).toEqual([{durationS: 45 * 60, distanceM: 0}]);
});

test('the watch GPX ends with the finish', () => {
  const {text} = buildWatchGpxFile(buildView());
  expect(listMatches(text, /<wpt .*?<name>(.*?)</g)).toEqual([
    ...checkpoints.map(({name}) => name),
    'Finish',
  ]);
  expect(parseCourse(new TextEncoder().encode(text)).name).toBe(race.name);
});

test("the CSV keeps the runner's text as text, and its legs sum to the totals", () => {
  const view = buildView();
  const rows = readCsvRows(view);
  expect(rows[2].Note).toBe(`'${FORMULA_NOTE}`);
  expect(rows[3].Checkpoint).toBe("'+Flégère 山小屋");
  const {supplies} = view.plan.packing;
  const sumColumn = name => sumBy(rows, row => parseFloat(row[name] || 0));
  expect(
    ['Next leg food', 'Next leg water (ml)', 'Next leg salt (g)', 'Next leg (km)'].map(sumColumn),
  ).toEqual(
    [supplies.products[0].count, supplies.waterMl, supplies.saltG, 82].map(total =>
      expect.closeTo(total, 6),
    ),
  );
});

test.each([
  ['GB', 'km', 'file'],
  ['US', 'mi', 'file'],
  ['US', 'km', 'cells'],
])(
  'in %s and %s, the CSV pastes back (%s) with the same checkpoints',
  (countryCode, units, form) => {
    selectRegion(countryCode);
    const view = buildView({units});
    const text =
      form === 'file'
        ? buildPlanCsvFile(view).text
        : Papa.unparse(readCsvRows(view), {delimiter: '\t'});
    const table = readCheckpointTable({text, race});
    expect(table.checkpoints).toMatchObject(
      checkpoints.map(({id, distanceM, ...fields}) => ({
        ...fields,
        distanceM: expect.closeTo(distanceM, -0.5),
      })),
    );
    expect(table.finish.cutoff).toEqual({kind: 'clock', dayOffset: 1, time: '19:00'});
    expect(table.issues).toEqual([]);
  },
);

test('the crew sheet has goals, notes, meals and bags, as text', () => {
  const text = normalizeSpaces(buildCrewSheetFile(buildView()).text);
  for (const expected of [
    '&lt;b&gt;crew&lt;/b&gt;',
    'Eats here: 2 × Crew soup',
    'Whistle',
    'Goal A: Sun 07:00',
    'Goal C: Sun 13:00',
    // 20 h is the estimate's 90th percentile, but the long stop leaves 19 h 20 min for running.
    'Odds: about 8 in 10',
    'Pacer',
    '&lt;u&gt;Socks&lt;/u&gt;',
    '× &lt;i&gt;Bar',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toMatch(/<[biu]>|undefined|NaN|null|false/);
});

test('no export gives a margin for a cut-off after the time limit', () => {
  const cutoff = {kind: 'elapsed', elapsedS: 60 * HOUR_S};
  const view = buildView({checkpoints: [{...checkpoints[0], cutoff}]});
  expect(readCsvRows(view).map(row => row['Margin (min)'])).toEqual(['', '', '600']);
  expect(buildCrewSheetFile(view).text).toContain('Check this cut-off');
});

test('the crew sheet names the smallest margin, and a slow day that lies beyond the goal’s range', () => {
  const view = buildView({
    checkpoints: [
      {
        ...checkpoints[0],
        distanceM: 2000,
        stopMinutes: 0,
        cutoff: {kind: 'elapsed', elapsedS: HOUR_S},
      },
    ],
    goalS: 12 * HOUR_S,
  });
  const text = normalizeSpaces(buildCrewSheetFile(view).text);
  expect(text).toMatch(/Smallest margin: \+\d\d min at Champex/);
  expect(text).toMatch(/on a slow day of 2\d h/);
});

test('the share sheet writes bytes unchanged', async () => {
  const files = new Map();
  const fileSystem = {
    CachesDirectoryPath: '/cache',
    exists: async () => false,
    mkdir: async () => {},
    writeFile: async (path, content, encoding) =>
      void files.set(path, Buffer.from(content, encoding)),
  };
  const share = {open: vi.fn()};
  const file = await buildWatchFitFile(buildView());
  await createShareSheet({share, fileSystem}).shareFile(file);
  const filePath = '/cache/exports/Trail-de-l-Echaillon.fit';
  expect(files.get(filePath).equals(file.bytes)).toBe(true);
  expect(share.open).toHaveBeenCalledWith({
    url: `file://${filePath}`,
    type: 'application/vnd.ant.fit',
    failOnCancel: false,
  });
});

test('the html tag escapes text in elements and attributes, and keeps nested markup', () => {
  const name = `"<b>A & B's</b>`;
  const escaped = '&quot;&lt;b&gt;A &amp; B&#39;s&lt;/b&gt;';
  const children = [html`<i>${name}</i>`, null, false, 0];
  expect(html`<p title="${name}">${children}</p>`.text).toBe(
    `<p title="${escaped}"><i>${escaped}</i>0</p>`,
  );
});
