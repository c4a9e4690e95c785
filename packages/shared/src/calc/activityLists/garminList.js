import {CodedError} from '../../CodedError.js';
import {computeMedian, convertToMetric, mapInSteps} from '../core/index.js';
import {formatWallClock, parseDateColumn} from './listDates.js';
import {buildListRow} from './listRows.js';
import {findDecimalMark, parseListDuration, parseListNumber} from './listValues.js';
import {createLabelClassifier} from './sportLabels.js';

// Every language starts with these columns. The others depend on the sports in the list.
const LEADING_COLUMNS = {label: 0, startMs: 1, name: 3, distanceM: 4, timerTimeS: 6};
const ENGLISH_HEADERS = {
  label: 'activity type',
  startMs: 'date',
  name: 'title',
  distanceM: 'distance',
  timerTimeS: 'time',
};
// Stems as `foldCell` returns them.
const HEADER_PATTERNS = {
  heartRateBpm: /\b(hr|hf|hs|fc)\b|herzfr|cardia|hartslag|puls|tetno|syke|чсс|пульс|心拍|心率|심박/,
  cadence:
    /run cadence|schrittfrequenz|caden.*(course|carrera|corsa|corrida)|loopcadans|ピッチ|步[频頻]/,
  strideM:
    /stride|schrittlange|foulee|zancada|passada|lunghezza.*passo|(stap|pas)lengte|stegl|歩幅|步[幅长長]/,
  elevGainM:
    /ascen|elev.* gain|anstieg|aufstieg|positi|gain d|ganancia|ascesa|salita|subida|stijging|stigning|wznios|nousu|подъем|上昇|[爬上]升|상승/,
  elevLossM:
    /descen|elev.* loss|abstieg|negati|perte d.alt|altura perdida|discesa|descida|daling|спуск|下降|하강/,
  movingTimeS:
    /moving time|zeit in bewegung|(temps|duree) de deplacement|t(i)?empo.*movim|tijd bewogen|移[動动][時时][間间]/,
  elapsedTimeS: /elapsed|verstr[ie]|ecoule|transcurrido|trascorso|(de|trans)corrido|経過時間/,
};
const MAXIMUM_PATTERN = /\bma(x|ks|ssim)|最[大高]/;
const PACE_PATTERN = /^\d\d?:\d\d$/;
const DURATION_PATTERN = /^\d+:\d\d:\d\d/;
const UNIT_TOLERANCE = 0.2;
// Runs in a stadium are listed in metres, whatever the unit of the others.
const MIN_STADIUM_DISTANCE_M = 100;

const hasEnglishHeaders = headers => headers.includes('activity type') && headers.includes('date');

export const isGarminList = ({headers, rows}) =>
  hasEnglishHeaders(headers) ||
  rows.some(
    ({cells}) =>
      /^\D+$/.test(cells[0]) &&
      /\d\D+\d+\D+\d|^\d{5}/.test(cells[1]?.slice(0, 40)) &&
      /^\D*$/.test(cells[2]) &&
      /\d:\d\d/.test(cells[6]),
  );

/** For unknown headers: gain follows the two paces, and the last two adjacent durations are the times. */
function findColumnsByShape(rows) {
  const findPair = (cells, pattern) =>
    cells.findLastIndex((cell, index) => pattern.test(cell) && pattern.test(cells[index + 1]));
  const {cells = []} = rows.find(row => findPair(row.cells.slice(0, 16), PACE_PATTERN) >= 0) ?? {};
  const paceIndex = findPair(cells.slice(0, 16), PACE_PATTERN);
  const timeIndex = findPair(cells, DURATION_PATTERN);
  return {
    ...(paceIndex >= 0 && {elevGainM: paceIndex + 2, elevLossM: paceIndex + 3}),
    ...(paceIndex >= 0 && {cadence: paceIndex - 2, strideM: paceIndex + 4}),
    ...(timeIndex > paceIndex && {movingTimeS: timeIndex, elapsedTimeS: timeIndex + 1}),
  };
}

function findColumns({headers, rows}) {
  const isEnglish = hasEnglishHeaders(headers);
  const namedColumns = [
    ...Object.entries(isEnglish ? ENGLISH_HEADERS : {}).map(([name, header]) => [
      name,
      headers.indexOf(header),
    ]),
    ...Object.entries(HEADER_PATTERNS).map(([name, pattern]) => [
      name,
      headers.findIndex(header => pattern.test(header) && !MAXIMUM_PATTERN.test(header)),
    ]),
  ];
  const foundColumns = namedColumns.filter(([, index]) => index >= 0);
  const columns = Object.fromEntries(foundColumns);
  if (isEnglish) return columns;
  const {elevGainM, elevLossM, ...otherColumns} = findColumnsByShape(rows);
  // A list of treadmill runs has no elevation, so another known column follows the paces.
  const hasElevation = foundColumns.every(
    ([name, index]) => index !== elevGainM || name === 'elevGainM',
  );
  return {
    ...LEADING_COLUMNS,
    ...otherColumns,
    ...(hasElevation && {elevGainM, elevLossM}),
    ...columns,
  };
}

/** The list names no unit, but stride length is always in metres: stride × steps ÷ distance gives it. */
function inferUnits(figures) {
  const unitSizeM = computeMedian(
    figures
      .map(row => (row.strideM * row.cadence * row.timerTimeS) / 60 / row.distance)
      .filter(ratio => ratio > 100 && Number.isFinite(ratio)),
  );
  const units = ['km', 'mi'].find(
    name => Math.abs(unitSizeM / convertToMetric(1, 'distance', name) - 1) <= UNIT_TOLERANCE,
  );
  const example = figures.find(row => row.distance > 0);
  if (units || !example) return units ?? 'km';
  throw new CodedError('listUnitsUnknown', `The size of the distance unit is ${unitSizeM} m.`, {
    distance: example.distance,
    time: example.getCell('timerTimeS')?.trim().slice(0, 12),
  });
}

function parseFigures(getCell, decimalMark) {
  const parseNumber = name => parseListNumber(getCell(name), decimalMark);
  // A fraction is what remains of a grouped `2.310` in a spreadsheet with the other decimal mark.
  const parseElevation = name => {
    const value = parseListNumber(getCell(name), null);
    return value % 1 === 0 ? value : NaN;
  };
  return {
    distance: parseNumber('distanceM'),
    strideM: parseNumber('strideM'),
    cadence: parseNumber('cadence'),
    heartRateBpm: parseNumber('heartRateBpm'),
    gain: parseElevation('elevGainM'),
    loss: parseElevation('elevLossM'),
    timerTimeS: parseListDuration(getCell('timerTimeS')),
    movingTimeS: parseListDuration(getCell('movingTimeS')),
    elapsedTimeS: parseListDuration(getCell('elapsedTimeS')),
  };
}

function convertFigures(row, units) {
  const convertValue = (value, quantity) => value && convertToMetric(value, quantity, units);
  const isInMetres =
    row.isStadium && row.distance >= Math.max(MIN_STADIUM_DISTANCE_M, row.timerTimeS / 60);
  const hasMovingTime = row.movingTimeS !== null && row.movingTimeS !== 0;
  return {
    distanceM: isInMetres ? row.distance : convertValue(row.distance, 'distance'),
    movingTimeS: hasMovingTime ? row.movingTimeS : row.timerTimeS,
    elapsedTimeS: row.elapsedTimeS,
    elevGainM: convertValue(row.gain, 'elevation'),
    elevLossM: convertValue(row.loss, 'elevation'),
    heartRateBpm: row.heartRateBpm,
  };
}

/** The rows of Garmin Connect's `Activities.csv`. Its dates are local to each activity, with no zone. */
export function* readGarminListInSteps(table, {nowMs, dateOrder, units}) {
  const columns = findColumns(table);
  columns.movingTimeS ??= columns.timerTimeS;
  columns.timerTimeS ??= columns.movingTimeS;
  if (columns.distanceM === undefined || columns.timerTimeS === undefined) {
    throw new CodedError('listColumnsMissing', 'The distance or time column is missing.');
  }
  const listCells = name => table.rows.map(({cells}) => cells[columns[name]]);
  const wallClocksMs = parseDateColumn(listCells('startMs'), dateOrder);
  const decimalMark = findDecimalMark(['distanceM', 'strideM'].flatMap(listCells));
  const classifyLabel = createLabelClassifier();
  const getTitle = name => table.titles[columns[name]];
  const rows = yield* mapInSteps(table.rows, ({cells, rowNumber}) => {
    const getCell = name => cells[columns[name]];
    const label = getCell('label')?.trim() ?? '';
    return {
      rowNumber,
      getCell,
      label,
      ...classifyLabel(label),
      ...parseFigures(getCell, decimalMark),
    };
  });
  units ??= inferUnits(rows.filter(({sport}) => sport && sport !== 'other'));

  const unknownSport = hasEnglishHeaders(table.headers) ? 'other' : null;
  return yield* mapInSteps([...rows.entries()], ([index, row]) => {
    const wallClock = formatWallClock(wallClocksMs[index]);
    return buildListRow(
      {
        ...row,
        getTitle,
        sport: row.sport ?? unknownSport,
        name: row.getCell('name'),
        values: {
          ...convertFigures(row, units),
          startMs: Date.parse(wallClock),
        },
        flags: {isIndoor: row.isIndoor, localStart: wallClock?.slice(0, 16)},
      },
      nowMs,
    );
  });
}
