import {CodedError} from '../../CodedError.js';
import {RACE_PLAN_LIMITS} from '../../schemas/racePlan.js';
import {MIN_HUMAN_PACE_S_PER_KM, computeMedian, computePaceSPerKm} from '../core/index.js';
import {normalizeLabel} from '../course/index.js';
import {BLANK_CELL, countItems, findBest, isTextCell} from './cells.js';
import {MAX_TIME_MISFIT, findHintedKind} from './cutoffColumn.js';
import {findDistanceColumn, readDistances} from './distanceColumn.js';
import {transposeRows} from './layouts.js';
import {createNameComparator, matchStations} from './matchStations.js';
import {buildColumns, findNameColumn, hasTopic, readTable} from './readTable.js';
import {DAY_S, resolveTimes} from './timeColumn.js';
import {PATTERNS, isHeaderTerm} from './vocabulary.js';

const SAME_STATION_SHARE = 0.01;
const MAX_NAMED_OFFSET_SHARE = 0.08;
const FINISH_TOLERANCE_SHARE = 0.04;
const MAX_RESULT_ROW_COUNT = 30;
const MAX_PACE_S_PER_KM = 5400;

/** The rows that are on the course, as `{index, name, checkpointId, distanceShare}`. The finish has share 1. */
function locateRows(columns, {race, checkpoints}) {
  const nameColumn = findNameColumn(columns);
  const distance = findDistanceColumn(columns, race);
  const hasDistances = distance?.cost < 0.5 || (distance && hasTopic(distance.column, 'distance'));
  const distancesM = hasDistances ? readDistances({...distance, race}).distancesM : [];
  const lastM = distancesM.at(-1);
  const totalM =
    Math.abs(lastM / race.distanceM - 1) <= FINISH_TOLERANCE_SHARE ? lastM : race.distanceM;
  const rows = columns[0].cells.map((_, index) => {
    const {text, key} = (nameColumn ?? distance?.column)?.cells[index] ?? BLANK_CELL;
    const share = distancesM[index] == null ? null : distancesM[index] / totalM;
    return {index, name: text, key, share};
  });

  const compareNames = createNameComparator();
  const isNamedFinish = row => row === rows.at(-1) && PATTERNS.finish.test(row.key);
  const matches = matchStations(rows, checkpoints, (row, checkpoint) => {
    if (row.share === 0 || row.share === 1 || isNamedFinish(row)) return 0;
    const similarity = compareNames(row.name, checkpoint.name);
    if (row.share === null) return similarity;
    const offset = Math.abs(row.share - checkpoint.distanceM / race.distanceM);
    if (offset > MAX_NAMED_OFFSET_SHARE) return 0;
    return similarity + Math.max(0, 0.3 * (1 - offset / SAME_STATION_SHARE));
  });
  // Without distances, a last row after that of the last checkpoint is the finish.
  const endsAtFinish = matches.includes(checkpoints.at(-1)) && rows.at(-1)?.share === null;
  return rows.flatMap((row, index) => {
    const match = matches[index];
    const isFinish = isNamedFinish(row) || (endsAtFinish && row === rows.at(-1));
    const distanceShare = match ? match.distanceM / race.distanceM : isFinish ? 1 : row.share;
    if (!(distanceShare > 0 && distanceShare <= 1)) return [];
    const name = normalizeLabel(row.name, RACE_PLAN_LIMITS.maxCheckpointNameLength);
    return {index, name, checkpointId: match?.id ?? null, distanceShare};
  });
}

/** The first time of each row that has one. "25:30" is minutes and seconds where hours would be absurd. */
function listEntries({column, nextColumn, rows, race}) {
  const departureCells = nextColumn && hasTopic(nextColumn, 'departure') ? nextColumn.cells : [];
  const entries = rows.flatMap(row => {
    const {times} = column.cells[row.index];
    if (!times[0] || /^0+:00:00$/.test(column.cells[row.index].text)) return [];
    return {
      row,
      time: times[0],
      lastTime: times[1] ?? departureCells[row.index]?.times[0],
      distanceM: row.distanceShare * race.distanceM,
    };
  });
  const shortEntries = entries.filter(({time}) => !time.hasSeconds && !time.kind);
  const isInMinutes =
    (shortEntries.length < entries.length || findHintedKind(column) !== 'clock') &&
    computeMedian(
      shortEntries.map(entry => computePaceSPerKm(entry.time.valueS, entry.distanceM)),
    ) > MAX_PACE_S_PER_KM;
  return entries.map(entry =>
    isInMinutes && shortEntries.includes(entry)
      ? {...entry, time: {...entry.time, valueS: entry.time.valueS / 60, kind: 'elapsed'}}
      : entry,
  );
}

function accumulateEntries(entries) {
  let valueS = 0;
  return entries.map(entry => {
    valueS += entry.time.valueS;
    return {...entry, time: {...entry.time, valueS, kind: 'elapsed'}};
  });
}

/** `{column, rank, timesByRow}` for a column of clock, elapsed or leg times; [] if it is none of these. */
function readSeries({column, nextColumn, rows, race}) {
  const listed = listEntries({column, nextColumn, rows, race});
  if (listed.length === 0 || hasTopic(column, 'rate', 'cutoff', 'stop')) return [];
  const canBeLegs =
    listed.length === rows.length && listed.every(({time}) => time.kind !== 'clock');
  const candidates = [listed, ...(canBeLegs ? [accumulateEntries(listed)] : [])].map(entries =>
    resolveTimes({entries, race, hintedKind: findHintedKind(column)}),
  );
  const best = findBest(candidates, candidate => -candidate.misfit);
  const paceSPerKm = computePaceSPerKm(best.values.at(-1).elapsedS, listed.at(-1).distanceM);
  if (best.misfit > MAX_TIME_MISFIT || paceSPerKm < MIN_HUMAN_PACE_S_PER_KM) return [];
  const timesByRow = new Map(
    listed.map(({row, time, lastTime}, index) => {
      const {elapsedS} = best.values[index];
      const stopS = lastTime ? (lastTime.valueS - time.valueS + DAY_S) % DAY_S : Infinity;
      return [row, {elapsedS, stopS: stopS <= RACE_PLAN_LIMITS.maxStopMinutes * 60 ? stopS : null}];
    }),
  );
  // Elapsed times are preferred: they hold for any wave or edition, and have no summed rounding.
  const rank = best !== candidates[0] ? 0 : best.kind === 'clock' ? 1 : 2;
  return {column, rank, timesByRow};
}

/** A time that is not after the previous one is a timing error, and is left out. */
function buildFinisher(name, series) {
  const arrivals = findBest(series, ({column, rank, timesByRow}) =>
    hasTopic(column, 'departure') ? 0 : timesByRow.size + rank / 10,
  );
  const splits = [];
  for (const [row, {elapsedS}] of arrivals.timesByRow) {
    if (elapsedS <= (splits.at(-1)?.elapsedS ?? 0) || elapsedS > RACE_PLAN_LIMITS.maxDurationS)
      continue;
    const {index, ...station} = row;
    const [stopS] = series.flatMap(({timesByRow}) => timesByRow.get(row)?.stopS ?? []);
    splits.push({...station, elapsedS, departureS: stopS === undefined ? null : elapsedS + stopS});
  }
  const finishS = splits.at(-1)?.distanceShare === 1 ? splits.pop().elapsedS : null;
  return {name, finishS, splits: splits.filter(split => split.distanceShare < 1)};
}

function readColumns(columns, context) {
  if (columns.length < 2 || columns[0].cells.length === 0) return null;
  const rows = locateRows(columns, context);
  const series = columns.flatMap(column =>
    readSeries({column, nextColumn: columns[column.index + 1], rows, race: context.race}),
  );
  // Columns such as "Time of day", "Elapsed" and "Out" describe one runner; other headers are runners' names.
  const isDescribed = ({column}) =>
    column.header.isBlank || isHeaderTerm(column.header.key) || hasTopic(column, 'departure');
  const described = series.filter(isDescribed);
  const getName = ({column}) =>
    normalizeLabel(column.header.text, RACE_PLAN_LIMITS.maxCheckpointNameLength);
  const finishers =
    2 * described.length >= series.length && described.length > 0
      ? [buildFinisher(null, described)]
      : series.map(item => buildFinisher(getName(item), [item]));
  const score = Math.max(0, ...finishers.map(({splits}) => splits.length && splits.length + 1));
  return score > 0 ? {finishers: finishers.filter(({splits}) => splits.length > 0), score} : null;
}

/** A result list, with one runner per row, as one column per runner under that runner's name. */
function transposeResults(textRows, getCell) {
  const rows = transposeRows(textRows.slice(0, MAX_RESULT_ROW_COUNT));
  const countCells = (row, isCounted) => countItems(row.slice(1), text => isCounted(getCell(text)));
  const timeRows = rows.filter(row => countCells(row, cell => cell.times.length > 0) > 0);
  const names = findBest(rows, row => countCells(row, isTextCell) && row.slice(1).join('').length);
  // The finish time often stands before the splits.
  const finishRow = timeRows.find(([label]) => {
    const {key} = getCell(label);
    return PATTERNS.finish.test(key) || /^(time|temps|zeit|tiempo|tempo|total|result)$/.test(key);
  });
  const stationRows = [
    ...timeRows.filter(row => row !== finishRow),
    ...(finishRow ? [['Finish', ...finishRow.slice(1)]] : []),
  ];
  return (names ?? []).map((name, index) => ({
    index,
    header: getCell(index === 0 ? '' : name),
    cells: stationRows.map(row => getCell(row[index])),
  }));
}

/**
 * Reads the splits of one or more runners, with a row or a column per timing point, and matches them to
 * `checkpoints`, which are in course order. Returns `{finishers: [{name, finishS, splits}]}`; `name` can be
 * null, as is `finishS` for a runner who did not finish. A split is `{name, checkpointId, distanceShare,
 * elapsedS, departureS}`, where `checkpointId` and `departureS` can be null.
 */
export function readSplitsTable({text, ...context}) {
  const reading = readTable(text, (textRows, getCell) =>
    findBest(
      [buildColumns, transposeResults].map(getColumns =>
        readColumns(getColumns(textRows, getCell), context),
      ),
      candidate => candidate?.score ?? 0,
    ),
  );
  if (!reading)
    throw new CodedError('splitsUnreadable', 'No time belongs to a point of the course.');
  return {finishers: reading.finishers};
}
