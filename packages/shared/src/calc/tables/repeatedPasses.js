// Tables of out-and-back and lap courses, in which one row holds every pass of a station.
import {BLANK_CELL, countItems, isTextCell} from './cells.js';
import {hasTopic} from './readTable.js';
import {PATTERNS} from './vocabulary.js';

/** The values in a cell such as "4.1 / 29.1", or else the cell itself. */
function splitCell(cell, getCell) {
  const parts = cell.plainText.split(/[/&]|[,;] /).map(text => getCell(text));
  return parts.some(isTextCell) ? [cell] : parts;
}

/** Joins columns such as "Outbound mile" and "Inbound mile". Each of a group's `rows` has one cell per pass. */
function groupColumns(columns, getCell) {
  const columnsByStem = new Map();
  for (const column of columns) {
    const stem = hasTopic(column, 'pass')
      ? column.header.key.replace(PATTERNS.pass, '').trim()
      : column;
    columnsByStem.set(stem, [...(columnsByStem.get(stem) ?? []), column]);
  }
  return [...columnsByStem.values()].map(members => ({
    header: getCell(members.map(({header}) => header.text).join(' / ')),
    cells: members.at(-1).cells,
    rows: members[0].cells.map((cell, index) =>
      members.length > 1 ? members.map(({cells}) => cells[index]) : splitCell(cell, getCell),
    ),
  }));
}

/** Unlike miles beside kilometres, or legs beside totals, every second pass lies beyond every first one. */
function hasPassDistances(group) {
  const [firsts, seconds] = [0, 1].map(passIndex =>
    group.rows.flatMap(cells => (cells.length > 1 && cells[passIndex].number?.value) || []),
  );
  return (
    hasTopic(group, 'distance', 'pass') &&
    !hasTopic(group, 'cutoff', 'leg', 'otherNumber') &&
    seconds.length > 1 &&
    Math.min(...seconds) >= Math.max(...firsts)
  );
}

/** `columns` with two in place of one such as "Distance (mi / km)" or "Leg / total". */
function splitDistancePairs(columns, getCell) {
  return columns
    .flatMap(column => {
      if (!hasTopic(column, 'distance', 'cumulative')) return column;
      const rows = column.cells.map(cell => splitCell(cell, getCell));
      const pairCount = countItems(rows, parts => parts.length === 2 && parts[1].number);
      if (2 * pairCount <= rows.length) return column;
      return [0, -1].map(partIndex => ({...column, cells: rows.map(parts => parts.at(partIndex))}));
    })
    .map((column, index) => ({...column, index}));
}

/** `columns` with one row per pass, in course order. A lone time belongs to the last pass. */
export function expandPasses(columns, getCell) {
  const groups = groupColumns(columns, getCell);
  const distanceRows = groups.find(hasPassDistances)?.rows;
  if (!distanceRows) return splitDistancePairs(columns, getCell);
  const passes = distanceRows
    .flatMap((cells, rowIndex) =>
      cells.flatMap(({number}, passIndex) => (number ? {...number, rowIndex, passIndex} : [])),
    )
    .sort((left, right) => left.value - right.value)
    .filter((pass, index, sorted) => pass.value !== sorted[index - 1]?.value);

  function selectCell({rows, cells}, {rowIndex, passIndex, value}) {
    const [parts, distances] = [rows[rowIndex], distanceRows[rowIndex]];
    if (parts.length === distances.length) {
      // A turnaround can be listed in both directions.
      const isOwn = (part, index) => !part.isBlank && distances[index].number?.value === value;
      return parts.find(isOwn) ?? BLANK_CELL;
    }
    const isLastPass = passIndex === distances.findLastIndex(cell => cell.number);
    return isLastPass || cells[rowIndex].times.length === 0 ? cells[rowIndex] : BLANK_CELL;
  }
  return groups.map((group, index) => ({
    index,
    header: group.header,
    cells: passes.map(pass => selectCell(group, pass)),
  }));
}
