import {computeMedian} from '../core/index.js';
import {countItems, isWeekdayCell} from './cells.js';
import {hasTopic} from './readTable.js';
import {parseTimes} from './timeCells.js';
import {resolveTimes} from './timeColumn.js';

export const MAX_TIME_MISFIT = 0.45;

export const findHintedKind = column => ['elapsed', 'clock'].find(kind => hasTopic(column, kind));

/** A cell with opening hours, or with times in and out, closes at its last time. */
export const parseCutoffTime = text => parseTimes(text, true).at(-1);

const isDayColumn = ({cells}) =>
  cells.some(isWeekdayCell) && cells.every(cell => cell.isBlank || isWeekdayCell(cell));

/** The result of `resolveTimes` with `valuesByRow`, or null if no row has a time. A row is `{index, distanceM}`. */
export function readCutoffs({column, columns, rows, race, chosenKind}) {
  const dayColumn = columns.find(
    other => Math.abs(other.index - column.index) === 1 && isDayColumn(other),
  );
  const readTime = ({index}) =>
    parseCutoffTime(`${dayColumn?.cells[index].key ?? ''} ${column.cells[index].plainText}`.trim());
  const entries = rows
    .map(row => ({row, distanceM: row.distanceM, time: readTime(row)}))
    .filter(({row, time}) => time && column.cells[row.index].text !== '0');
  if (entries.length === 0) return null;
  const times = resolveTimes({entries, race, chosenKind, hintedKind: findHintedKind(column)});
  return {
    ...times,
    valuesByRow: new Map(entries.map(({row}, index) => [row, times.values[index]])),
  };
}

/** Positive if `right` is later than `left` in the rows that both fill, or else fills more rows. */
function compareLateness(left, right) {
  const differencesS = [...right.valuesByRow]
    .filter(([row]) => left.valuesByRow.has(row))
    .map(([row, {elapsedS}]) => elapsedS - left.valuesByRow.get(row).elapsedS);
  return computeMedian(differencesS) || right.values.length - left.values.length;
}

/** The first row in which two columns that state the same cut-offs, as clock and elapsed times, differ. */
function findConflictingRow(left, right) {
  const rows = [...left.valuesByRow.keys()].filter(row => right.valuesByRow.has(row));
  const conflicts = rows.filter(
    row => left.valuesByRow.get(row).elapsedS !== right.valuesByRow.get(row).elapsedS,
  );
  return 2 * conflicts.length < rows.length ? conflicts[0] : undefined;
}

/** `{index, isGuess, conflictingRow}` for the latest of the columns headed as cut-offs, or else of any unexplained times. */
export function findCutoffColumn({columns, rows, race}) {
  const hasTimes = ({cells}) =>
    2 * countItems(cells, cell => cell.times.length > 0) >=
    countItems(cells, cell => !cell.isBlank);
  const readColumns = candidates =>
    candidates.flatMap(column => {
      const cutoffs = readCutoffs({column, columns, rows, race});
      return cutoffs ? {index: column.index, ...cutoffs} : [];
    });
  const namedColumns = columns.filter(column => hasTopic(column, 'cutoff'));
  const [named, other] = readColumns(namedColumns).sort(compareLateness);
  if (namedColumns.length > 0)
    return {
      index: (named ?? namedColumns[0]).index,
      conflictingRow: other && findConflictingRow(named, other),
    };
  const [latest] = readColumns(
    columns.filter(column => hasTimes(column) && !hasTopic(column, 'otherTime', 'rate', 'leg')),
  )
    .filter(({misfit}) => misfit <= MAX_TIME_MISFIT)
    .sort(compareLateness);
  return latest && {index: latest.index, isGuess: true};
}
