import {computeMedian} from '../core/index.js';
import {countItems, isDayCell} from './cells.js';
import {hasTopic} from './readTable.js';
import {parseTimes} from './timeCells.js';
import {DAY_S, resolveTimes} from './timeColumn.js';

export const MAX_TIME_MISFIT = 0.45;

export const findHintedKind = column => ['elapsed', 'clock'].find(kind => hasTopic(column, kind));

/** A `closing` time without a day is the first such time after `opening`. */
function inheritDay(opening, closing) {
  if (!closing || closing.day || !opening?.day) return closing;
  return {...opening, valueS: closing.valueS + (closing.valueS < opening.valueS ? DAY_S : 0)};
}

/** A cell with opening hours, or with times in and out, closes at its last time. */
export function parseCutoffTime(text) {
  const times = parseTimes(text, true);
  return inheritDay(times[0], times.at(-1));
}

const isTimeColumn = column => column?.cells.some(cell => cell.times.length > 0);

const isDayColumn = column =>
  column &&
  !isTimeColumn(column) &&
  (hasTopic(column, 'day')
    ? !hasTopic(column, 'clock')
    : column.cells.some(isDayCell) && column.cells.every(cell => cell.isBlank || isDayCell(cell)));

/** Returns `readTime(rowIndex)`. The day can have a column of its own, also before that of an opening time. */
function createTimeReader(column, columns) {
  const [beforePrevious, previous, next, afterNext] = [-2, -1, 1, 2].map(offset =>
    columns.find(({index}) => index === column.index + offset),
  );
  const dayColumn = [!isTimeColumn(afterNext) && next, previous].find(isDayColumn);
  const followsOpening = isTimeColumn(previous) && isDayColumn(beforePrevious);
  // The finish has a time in, but none out.
  const followsArrival =
    previous &&
    hasTopic(column, 'departure') &&
    hasTopic(previous, 'time') &&
    !hasTopic(previous, 'otherTime');
  const readPrevious = (followsOpening || followsArrival) && createTimeReader(previous, columns);
  return function readTime(rowIndex) {
    const {isBlank, plainText} = column.cells[rowIndex];
    if (isBlank || plainText === '0') return followsArrival ? readPrevious(rowIndex) : undefined;
    const dayText = dayColumn?.cells[rowIndex].plainText.replace(/^\d$/, 'day $&') ?? '';
    const time = parseCutoffTime(`${dayText} ${plainText}`.trim());
    return followsOpening ? inheritDay(readPrevious(rowIndex), time) : time;
  };
}

/** The result of `resolveTimes` with `valuesByRow`, or null if no row has a time. A row is `{index, distanceM}`. */
export function readCutoffs({column, columns, rows, race, chosenKind}) {
  const readTime = createTimeReader(column, columns);
  const entries = rows
    .map(row => ({row, distanceM: row.distanceM, time: readTime(row.index)}))
    .filter(entry => entry.time);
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
  const namedColumns = columns.filter(column => hasTopic(column, 'cutoff') && !isDayColumn(column));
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
