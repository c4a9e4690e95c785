import {CodedError} from '../../CodedError.js';
import {mapInSteps, sumBy} from '../core/index.js';
import {parseDateColumn} from './listDates.js';
import {buildListRow} from './listRows.js';
import {findDecimalMark, parseListNumber} from './listValues.js';
import {createLabelClassifier} from './sportLabels.js';

const ID_HEADER_PATTERN = /(^|[^a-z])id([^a-z]|$)|identif|идентиф/;
const RACE_HEADER_PATTERN = /^(competi(tion|cion|cao|zione)|wettkampf|wettbewerb|wedstrijd|gara)$/;
const FILE_NAME_PATTERN = /^\s*activities\/[^/]+$/;
// Lists from 2019 end with the file name.
const OLD_COLUMN_COUNT = 10;
const FIGURE_NAMES = [
  'distanceM',
  'movingTimeS',
  'elapsedTimeS',
  'elevGainM',
  'elevLossM',
  'heartRateBpm',
];
const ENGLISH_HEADERS = {
  startMs: /^(activity )?date$/,
  name: /^(activity )?name$/,
  elapsedTimeS: /^elapsed time$/,
  movingTimeS: /^moving time$/,
  elevGainM: /^elevation gain$/,
  elevLossM: /^elevation loss$/,
  heartRateBpm: /^average heart rate$/,
  fileName: /^filename$/,
};

export const isStravaList = ({headers, rows}) =>
  headers.includes('activity date') ||
  findFileColumn(rows) >= 0 ||
  ((ID_HEADER_PATTERN.test(headers[0]) || /^\d{6,}$/.test(rows[0]?.cells[0])) &&
    headers.lastIndexOf(headers[6]) > 6);

function findFileColumn(rows) {
  const findIndex = ({cells}) => cells.findIndex(cell => FILE_NAME_PATTERN.test(cell));
  const row = rows.find(candidate => findIndex(candidate) >= 0);
  return row ? findIndex(row) : -1;
}

function findEnglishColumns({headers, rows}) {
  const entries = Object.entries(ENGLISH_HEADERS).map(([name, pattern]) => [
    name,
    headers.findLastIndex(header => pattern.test(header)),
  ]);
  const label = headers.indexOf(headers.includes('activity type') ? 'activity type' : 'type');
  // Of the two Distance columns, the one in metres has the larger values.
  const [first, last] = [headers.indexOf('distance'), headers.lastIndexOf('distance')];
  const sumColumn = index =>
    sumBy(rows.slice(0, 100), ({cells}) => parseListNumber(cells[index]) || 0);
  const distanceM = sumColumn(first) > 10 * sumColumn(last) ? first : last;
  return {
    ...Object.fromEntries(entries),
    label,
    distanceM,
    hasOneDistance: first === last || sumColumn(last) === 0,
  };
}

/** Translated headers vary, but the columns keep their offsets from the repeated Distance. */
function findTranslatedColumns({headers, rows}) {
  const fileColumn = findFileColumn(rows);
  const columns = {startMs: 1, name: 2, label: 3};
  if (headers.length <= OLD_COLUMN_COUNT + 1) {
    return {...columns, elapsedTimeS: 5, distanceM: 6, fileName: fileColumn, hasOneDistance: true};
  }
  const repeatedColumn = headers.indexOf(headers[6], 7);
  const distanceM = repeatedColumn >= 0 ? repeatedColumn : fileColumn + 5;
  const fileName = distanceM - 5;
  // Column 7 is repeated too: it is the maximum heart rate or, in older lists, the relative effort.
  const secondColumn = headers.indexOf(headers[7], 8);
  const isUnchanged =
    (rows.length === 0 || rows.some(({cells}) => /[^\d\s.,]/.test(cells[columns.label] ?? ''))) &&
    fileName >= OLD_COLUMN_COUNT - 1 &&
    [-1, fileName].includes(fileColumn) &&
    (fileName < OLD_COLUMN_COUNT || [-1, distanceM + 13, distanceM + 20].includes(secondColumn));
  if (!isUnchanged) return {};
  return {
    ...columns,
    fileName,
    elapsedTimeS: distanceM - 2,
    movingTimeS: distanceM - 1,
    distanceM,
    elevGainM: distanceM + 3,
    elevLossM: distanceM + 4,
    heartRateBpm: distanceM + 14,
  };
}

/** A list with one Distance has it in kilometres or in metres; no activity averages 0.1 km/s. */
function findDistanceScale(figures) {
  const metreCount = figures.filter(
    row => row.distanceM > 0.1 * (row.elapsedTimeS ?? row.movingTimeS),
  ).length;
  return 2 * metreCount > figures.filter(row => row.distanceM > 0).length ? 1 : 1000;
}

/** The rows of Strava's `activities.csv`. Its dates are UTC. */
export function* readStravaListInSteps(table, {nowMs, dateOrder}) {
  const {headers, rows} = table;
  const isEnglish =
    headers.includes('activity date') || (headers[1] === 'date' && headers[5] === 'elapsed time');
  const columns = isEnglish ? findEnglishColumns(table) : findTranslatedColumns(table);
  if (!['startMs', 'label', 'distanceM'].every(name => columns[name] >= 0)) {
    throw new CodedError('listColumnsMissing', 'The date, type or distance column is missing.');
  }
  const raceColumn = headers.findIndex(header => RACE_HEADER_PATTERN.test(header));
  const listCells = name => rows.map(({cells}) => cells[columns[name]]);
  const startsMs = parseDateColumn(listCells('startMs'), dateOrder);
  const decimalMark = findDecimalMark(FIGURE_NAMES.flatMap(listCells));
  const figures = yield* mapInSteps(rows, ({cells}) =>
    Object.fromEntries(
      FIGURE_NAMES.map(name => [name, parseListNumber(cells[columns[name]], decimalMark)]),
    ),
  );
  const distanceScale = columns.hasOneDistance ? findDistanceScale(figures) : 1;
  const classifyLabel = createLabelClassifier();
  const getTitle = name => table.titles[columns[name] >= 0 ? columns[name] : columns.elapsedTimeS];

  return yield* mapInSteps([...rows.entries()], ([index, {cells, rowNumber}]) => {
    const getCell = name => cells[columns[name]];
    const label = getCell('label')?.trim() ?? '';
    const {sport, isIndoor} = classifyLabel(label);
    const fileName = getCell('fileName')?.trim() || null;
    const values = {...figures[index], startMs: startsMs[index]};
    values.distanceM &&= values.distanceM * distanceScale;
    if (Number.isNaN(values.elevLossM)) values.elevLossM = null;
    const flags = {
      isIndoor,
      isUnmeasured: columns.fileName >= 0 && !fileName,
      isRace: /^\s*(1|true)/i.test(cells[raceColumn]),
    };
    const row = {values, label, name: getCell('name'), flags, fileName, rowNumber, getCell};
    return {
      ...buildListRow({...row, getTitle, sport: sport ?? (isEnglish ? 'other' : null)}, nowMs),
      isPartial: !(columns.movingTimeS >= 0),
    };
  });
}
