import {CodedError} from '../../CodedError.js';
import {RACE_PLAN_LIMITS} from '../../schemas/racePlan.js';
import {HOUR_S, clampNumber, parseWholeNumber} from '../core/index.js';
import {normalizeLabel} from '../course/index.js';
import {findCutoffFaults} from '../racePlan/cutoffs.js';
import {BLANK_CELL, countItems} from './cells.js';
import {inferColumnRoles, parseFlag, parseStopMinutes, readServices} from './columnRoles.js';
import {findCutoffColumn, parseCutoffTime, readCutoffs} from './cutoffColumn.js';
import {readDistances} from './distanceColumn.js';
import {buildColumns, readTable} from './readTable.js';
import {expandPasses} from './repeatedPasses.js';
import {FLAG_NAMES, PATTERNS} from './vocabulary.js';

// Shares of the race's distance from which the last row is the finish: if it is named so, probably, certainly.
const FINISH_SHARES = {named: 0.75, probable: 0.97, certain: 0.995};
const MAX_START_DIFFERENCE_S = 1800;
const SAMPLE_COUNT = 3;
const LEG_SEPARATOR_PATTERN = /\s(?:[-–—>]|->|to|à|bis)\s|[→～]/;

/** Where `cells` name a chain of legs, as in "Mill – Pass" and "Pass – Lake", the stations at their ends. */
function findLegEnds(cells, getCell) {
  const legs = cells.map(cell => cell.text.split(LEG_SEPARATOR_PATTERN).map(text => getCell(text)));
  const isLinked = (leg, index) => leg.length > 1 && leg[0].key === legs[index - 1]?.[1]?.key;
  return 2 * countItems(legs, isLinked) >= legs.length ? legs.map(leg => leg.at(-1)) : cells;
}

/** Rows as `{index, name, distanceM}`: the `start`, the others by distance, and those without a distance. */
function listRows({nameCells, distancesM, race}) {
  const rows = distancesM.map((distanceM, index) => {
    const {text, key} = nameCells[index] ?? BLANK_CELL;
    const name = normalizeLabel(text.normalize(), RACE_PLAN_LIMITS.maxCheckpointNameLength);
    const isFinish =
      index === distancesM.length - 1 &&
      PATTERNS.finish.test(key) &&
      distancesM[index - 1] < race.distanceM;
    return {index, name, key, distanceM: distanceM ?? (isFinish ? race.distanceM : null)};
  });
  const isNamedStart = ({index, key}) =>
    index === 0 && (PATTERNS.start.test(key) || key === rows.at(-1).key);
  const isStart = row => row.distanceM === 0 || (row.distanceM === null && isNamedStart(row));
  const placedRows = rows.filter(row => row.distanceM > 0);
  return {
    start: rows.find(isStart),
    skippedRows: rows.filter(row => !(row.distanceM > 0) && !isStart(row)),
    unorderedRow: placedRows.find((row, index) => row.distanceM < placedRows[index - 1]?.distanceM),
    rows: placedRows.sort((left, right) => left.distanceM - right.distanceM),
  };
}

function assessFinish({rows, start}, race) {
  const {key, distanceM} = rows.at(-1);
  const isNamed = PATTERNS.finish.test(key) || (key !== '' && key === start?.key);
  const share = distanceM / race.distanceM;
  const isCertain = share >= (isNamed ? FINISH_SHARES.named : FINISH_SHARES.certain);
  return {isNamed, isCertain, isFinish: isCertain || share >= FINISH_SHARES.probable};
}

/** The checkpoint fields of each row, only for the columns that the table has. */
function createFieldReader(getColumn, getCell) {
  const nameRemarks = getColumn('name') && {
    header: BLANK_CELL,
    cells: getColumn('name').cells.map(cell => getCell(/\((.*)\)/.exec(cell.plainText)?.[1])),
  };
  const servicesByColumn = [nameRemarks, getColumn('note'), getColumn('services')]
    .filter(Boolean)
    .map(column => readServices(column, getCell));
  const {maxStopMinutes, maxNoteLength} = RACE_PLAN_LIMITS;
  const parsers = [
    ...FLAG_NAMES.map(name => [name, name, parseFlag]),
    ['stop', 'stopMinutes', cell => clampNumber(parseStopMinutes(cell), 0, maxStopMinutes)],
    ['note', 'note', cell => (cell.isBlank ? '' : cell.text.slice(0, maxNoteLength))],
    ['altitude', 'altitude', cell => parseAltitude(cell)],
  ].filter(([role]) => getColumn(role));
  return index =>
    Object.assign(
      {},
      ...servicesByColumn.map(services => services[index]),
      ...parsers.map(([role, name, parseValue]) => ({
        [name]: parseValue(getColumn(role).cells[index]),
      })),
    );
}

/** In metres or feet. "1,036" has a thousands separator. */
const parseAltitude = ({plainText, number}) =>
  number && (parseWholeNumber(plainText.replace(/\D+$/, '')).value ?? number.value);

function hasOtherStartTime(cell, race) {
  const time = cell && /[1-9]/.test(cell.text) && parseCutoffTime(cell.plainText);
  const [hours, minutes] = race.startTime.split(':').map(Number);
  return time && Math.abs(time.valueS - hours * HOUR_S - minutes * 60) > MAX_START_DIFFERENCE_S;
}

function readStations({columns, indexes, getCell, race, choices}) {
  const getColumn = role => columns[indexes[role]];
  const role = getColumn('distance') ? 'distance' : 'leg';
  const distances =
    getColumn(role) && readDistances({column: getColumn(role), role, race, unit: choices.unit});
  const nameCells = findLegEnds(getColumn('name')?.cells ?? [], getCell);
  const placement = distances && listRows({...distances, nameCells, race});
  if (!placement?.rows.length)
    return {checkpoints: [], finish: null, issues: [{code: 'noDistance'}]};

  const {rows, start, skippedRows, unorderedRow} = placement;
  const unusedColumns = columns.filter(({index}) => !Object.values(indexes).includes(index));
  const inferred = !choices.indexes && findCutoffColumn({columns: unusedColumns, rows, race});
  const column = inferred ? columns[inferred.index] : getColumn('cutoff');
  const cutoffs =
    column && readCutoffs({column, columns, rows, race, chosenKind: choices.timeKind});
  const readFields = createFieldReader(getColumn, getCell);
  const stations = rows.map(row => {
    const {cutoff, elapsedS} = cutoffs?.valuesByRow.get(row) ?? {};
    const isValid = elapsedS > 0 && elapsedS <= RACE_PLAN_LIMITS.maxDurationS;
    return {
      name: row.name,
      distanceM: row.distanceM,
      cutoffS: isValid ? elapsedS : null,
      ...(column && {cutoff: isValid ? cutoff : null}),
      ...readFields(row.index),
    };
  });

  const {isFinish, isCertain, isNamed} = assessFinish(placement, race);
  const hasFinishRow = choices.hasFinishRow ?? isFinish;
  const isFinishDoubtful =
    choices.hasFinishRow === undefined && !isCertain && (isFinish || isNamed);
  const getCutoffText = row => column?.cells[row.index].text ?? '';
  const unreadRow = rows.find(
    (row, index) => stations[index].cutoffS === null && /[1-9]/.test(getCutoffText(row)),
  );
  const [fault] = findCutoffFaults(stations);
  const issues = [
    distances.isUnitAmbiguous && {code: 'unitAmbiguous'},
    skippedRows.length > 0 && {
      code: 'rowsSkipped',
      count: skippedRows.length,
      name: skippedRows[0].name ?? getColumn(role).cells[skippedRows[0].index].text,
    },
    unorderedRow && {code: 'distanceUnordered', name: unorderedRow.name},
    isFinishDoubtful && {code: 'finishAmbiguous', name: rows.at(-1).name},
    inferred?.isGuess && {code: 'cutoffGuessed'},
    inferred?.conflictingRow && {code: 'cutoffsDisagree', name: inferred.conflictingRow.name},
    cutoffs?.isAmbiguous && {code: 'timeKindAmbiguous'},
    cutoffs?.kind === 'clock' && hasOtherStartTime(column.cells[start?.index], race)
      ? {code: 'startMismatch', text: getCutoffText(start)}
      : cutoffs?.hasDayMismatch && {code: 'dayMismatch'},
    unreadRow && {code: 'cutoffUnread', name: unreadRow.name, text: getCutoffText(unreadRow)},
    fault && {code: 'cutoffUnordered', name: stations[fault.index].name},
  ];
  return {
    indexes: {...indexes, ...(column && {cutoff: column.index})},
    unit: distances.unit,
    timeKind: cutoffs?.kind ?? null,
    checkpoints: hasFinishRow ? stations.slice(0, -1) : stations,
    finish: hasFinishRow ? stations.at(-1) : null,
    issues: issues.filter(Boolean),
  };
}

function readLayout(race, textRows, getCell) {
  const columns = expandPasses(buildColumns(textRows, getCell), getCell);
  const {indexes, cost} = inferColumnRoles(columns, race);
  const distanceColumn = columns[indexes.distance ?? indexes.leg];
  if (!distanceColumn) return columns.length > 1 ? {columns, indexes, getCell, score: 0} : null;
  const rowCount = distanceColumn.cells.filter(cell => cell.number).length;
  const doubt = Math.max(0, cost - 0.4) + ('name' in indexes ? 0 : 0.5);
  return {columns, indexes, getCell, score: rowCount / (1 + doubt)};
}

/**
 * Reads an organiser's table, or an exported plan, from pasted or CSV `text`. Returns
 * - `checkpoints` and `finish` (or null): `{name, distanceM, cutoffS}` in the table's own distances, with the
 *   record fields for which the table has a column, and its `altitude`;
 * - `columns` as `{index, header, samples, role}`, and `issues` as `{code, …}` for what is doubtful;
 * - `indexes` (column by role), `unit` and `timeKind`. `choices` overrides these three and `hasFinishRow`.
 */
export function readCheckpointTable({text, race, choices = {}}) {
  const layout = readTable(text, (textRows, getCell) => readLayout(race, textRows, getCell));
  if (!layout) throw new CodedError('tableUnreadable', 'No layout of the text has rows of values.');
  const indexes = choices.indexes ?? layout.indexes;
  const table = {indexes, ...readStations({...layout, indexes, race, choices})};
  const {maxCheckpointCount: maximum} = RACE_PLAN_LIMITS;
  if (table.checkpoints.length > maximum) {
    throw new CodedError('tooManyCheckpoints', `The table has over ${maximum} rows.`, {maximum});
  }
  return {
    ...table,
    issues: text.includes('\ufffd') ? [{code: 'garbledText'}, ...table.issues] : table.issues,
    columns: layout.columns
      .map(({index, header, cells}) => ({
        index,
        header: header.plainText,
        samples: cells.flatMap(cell => (cell.isBlank ? [] : cell.plainText)).slice(0, SAMPLE_COUNT),
        role: Object.keys(table.indexes).find(role => table.indexes[role] === index) ?? null,
      }))
      .filter(column => column.header || column.samples.length > 0),
  };
}
