import {countItems, isTextCell} from './cells.js';
import {findDistanceColumn, isIndexColumn} from './distanceColumn.js';
import {findNameColumn, hasTopic} from './readTable.js';
import {FLAG_NAMES, PATTERNS} from './vocabulary.js';

/** What a column of a checkpoint table can hold. 'services' lists several facilities in one cell. */
export const COLUMN_ROLES = [
  ...['name', 'distance', 'leg', 'cutoff', ...FLAG_NAMES],
  ...['services', 'stop', 'note', 'altitude'],
];

const SERVICE_LETTERS = {hasCrewAccess: /\bc\b/, hasDropBag: /\b(d|db|b)\b/, hasPacer: /\bp\b/};
const SERVICE_NAMES = Object.keys(SERVICE_LETTERS);
const NEGATIVE_MARK_PATTERN = /^(×|✕|✖|✗|✘|❌|🚫|☐|無|否|不可)/;
const NEGATED_PATTERN = new RegExp(`^(?:${PATTERNS.negation.source})`);

export const parseFlag = ({isBlank, key, text}) =>
  !isBlank && !NEGATED_PATTERN.test(key) && !NEGATIVE_MARK_PATTERN.test(text);

const mentionsService = cell => SERVICE_NAMES.some(name => PATTERNS[name].test(cell.key));

/** The flags that a column such as "Crew, drop bag", "C / D / P" or "Y / N / Y" gives each row. */
export function readServices(column, getCell) {
  const headerNames = SERVICE_NAMES.filter(name => hasTopic(column, name)).sort(
    (left, right) =>
      column.header.key.search(PATTERNS[left]) - column.header.key.search(PATTERNS[right]),
  );
  const isLetterList = ({key}) => /^(db|[bcdfmpw])( (db|[a-z]))*$/.test(key);
  const isMentioned = (name, cell) =>
    (isLetterList(cell) ? SERVICE_LETTERS[name] : PATTERNS[name]).test(cell.key);
  const names = SERVICE_NAMES.filter(
    name => headerNames.includes(name) || column.cells.some(cell => isMentioned(name, cell)),
  );
  return column.cells.map(cell => {
    const parts = cell.plainText.split(/[,;/.+]/).map(text => getCell(text));
    function readFlag(name) {
      const isAnswer =
        name === headerNames[0] &&
        !isMentioned(name, cell) &&
        /^(y|yes|oui|ja|si)\b/.test(cell.key);
      if (isAnswer) return true;
      if (mentionsService(cell) || isLetterList(cell)) {
        return parts.some(part => isMentioned(name, part) && !PATTERNS.negation.test(part.key));
      }
      if (!headerNames.includes(name)) return false;
      return parseFlag(
        parts.length === headerNames.length ? parts[headerNames.indexOf(name)] : cell,
      );
    }
    return Object.fromEntries(names.map(name => [name, readFlag(name)]));
  });
}

/** Minutes, from "10", "10 min" or "0:10". */
export const parseStopMinutes = cell =>
  Math.round(cell.number?.value ?? (cell.times[0]?.valueS ?? 0) / 60);

function inferRole(column) {
  const cells = column.cells.filter(cell => !cell.isBlank);
  const isMostly = isCounted => 2 * countItems(cells, isCounted) >= cells.length;
  if (isMostly(cell => isTextCell(cell) || /^[01]$/.test(cell.text))) {
    const flagNames = FLAG_NAMES.filter(name => hasTopic(column, name));
    if (hasTopic(column, 'note')) return 'note';
    const isCombined =
      flagNames[0] === 'hasCrewAccess' && cells.some(cell => PATTERNS.hasDropBag.test(cell.key));
    if (flagNames.length > 1 || isCombined) return 'services';
    // "Water only" marks a kind of station, and "Water (ml)" an amount.
    if (flagNames.length === 1 && !/\b(only|ml|oz)\b/.test(column.header.key)) return flagNames[0];
    if (hasTopic(column, 'services') || cells.some(mentionsService)) return 'services';
  }
  if (hasTopic(column, 'stop') && !isIndexColumn(column)) {
    if (isMostly(cell => !isTextCell(cell) && (cell.number || parseStopMinutes(cell) < 60))) {
      return 'stop';
    }
  }
  const isAltitude =
    hasTopic(column, 'altitude') && !/gain|loss|meter|[+]/i.test(column.header.text);
  return isAltitude && cells.length > 0 && isMostly(cell => cell.number) ? 'altitude' : null;
}

/** Column indexes by role, for every role but 'cutoff', and the `cost` of the distance column. */
export function inferColumnRoles(columns, race) {
  const distance = findDistanceColumn(columns, race);
  const nameColumn = findNameColumn(columns);
  const indexes = {};
  if (distance) indexes[distance.role] = distance.column.index;
  if (nameColumn) indexes.name = nameColumn.index;
  for (const column of columns) {
    const role = column !== nameColumn && column !== distance?.column && inferRole(column);
    if (role) indexes[role] ??= column.index;
  }
  return {indexes, cost: distance?.cost ?? Infinity};
}

/** `indexes` with column `index` in `role` only, or in none for a null `role`. */
export function assignColumnRole(indexes, index, role) {
  const replacedRoles = role === 'distance' || role === 'leg' ? ['distance', 'leg'] : [];
  const keptEntries = Object.entries(indexes).filter(
    ([otherRole, otherIndex]) => otherIndex !== index && !replacedRoles.includes(otherRole),
  );
  return {...Object.fromEntries(keptEntries), ...(role && {[role]: index})};
}
