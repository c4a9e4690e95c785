import {convertToMetric} from '../core/index.js';
import {countItems, findBest} from './cells.js';
import {hasTopic} from './readTable.js';

const UNIT_SIZES_M = {km: 1000, mi: convertToMetric(1, 'distance', 'mi'), m: 1};
const MAX_DECREASE_SHARE = 0.15;
// Tables often stop before the finish, but seldom go beyond it.
const OVERSHOOT_WEIGHT = 3;
const CLOSE_MISFIT = 0.05;
const MAX_RATIO = 1.05;

const listValues = ({cells}) => cells.flatMap(cell => cell.number?.value ?? []);

/** Row numbers, as opposed to a quantity. */
export function isIndexColumn(column) {
  const values = listValues(column);
  return (
    values.length > 2 &&
    values[0] <= 1 &&
    values.every((value, index) => value === values[0] + index)
  );
}

function findStatedUnit(column) {
  const cellUnit = column.cells.find(cell => cell.number?.unit)?.number.unit;
  if (cellUnit) return cellUnit;
  const [isKm, isMi] = ['kilometres', 'miles'].map(topic => hasTopic(column, topic));
  return isKm === isMi ? null : isKm ? 'km' : 'mi';
}

/** The distance from the start of each row, in the column's unit, or null. `role` is 'distance' or 'leg'. */
function listTotals(column, role) {
  const values = column.cells.map(cell => cell.number?.value ?? null);
  if (role === 'distance') {
    // A smaller number in the last row belongs to a footnote.
    const isFootnote = values.length > 3 && values.at(-1) < values.at(-3);
    return isFootnote ? [...values.slice(0, -1), null] : values;
  }
  let total = 0;
  const legs = hasTopic(column, 'next') ? [0, ...values.slice(0, -1)] : values;
  return legs.map(value => (value === null ? null : (total += value)));
}

/**
 * Reads `column` as `{distancesM, unit, isUnitAmbiguous, misfit}`. Unless it is chosen or stated, the
 * unit is the one whose total is nearest to the race's distance.
 */
export function readDistances({column, role, race, unit: chosenUnit}) {
  const totals = listTotals(column, role);
  const lastTotal = totals.findLast(total => total !== null) ?? 0;
  const getRatio = unit => (lastTotal * UNIT_SIZES_M[unit]) / race.distanceM;
  const getMisfit = unit =>
    Math.abs(Math.log(getRatio(unit))) * (getRatio(unit) > 1 ? OVERSHOOT_WEIGHT : 1);
  const statedUnit = chosenUnit ?? findStatedUnit(column);
  // British tables write miles as "m".
  const units = {km: ['km'], mi: ['mi'], m: ['m', 'mi']}[statedUnit] ?? Object.keys(UNIT_SIZES_M);
  const unit = findBest(units, candidate => -getMisfit(candidate)) ?? units[0];
  return {
    distancesM: totals.map(total => total && Math.round(total * UNIT_SIZES_M[unit])),
    unit,
    isUnitAmbiguous: !statedUnit && getMisfit(unit) > CLOSE_MISFIT && getRatio('mi') < MAX_RATIO,
    misfit: getMisfit(unit),
  };
}

function assessColumn(column, race) {
  const values = listValues(column);
  const statedUnit = findStatedUnit(column);
  const isNamed = hasTopic(column, 'distance') || ['km', 'mi'].includes(statedUnit);
  if (
    2 * values.length < column.cells.length ||
    (statedUnit && !UNIT_SIZES_M[statedUnit]) ||
    hasTopic(column, 'altitude', 'otherNumber', 'rate') ||
    (!isNamed && (hasTopic(column, 'cutoff', 'stop') || isIndexColumn(column)))
  ) {
    return [];
  }
  const decreaseCount = countItems(values, (value, index) => value <= values[index - 1]);
  const isRising = decreaseCount <= MAX_DECREASE_SHARE * values.length;
  const isLeg = hasTopic(column, 'leg', 'next') && !hasTopic(column, 'cumulative');
  const penalties = {
    distance: (isRising ? 0 : 0.5) + (isLeg ? 0.3 : 0),
    leg: 0.1 + (isRising && !isLeg ? 1 : 0),
  };
  return Object.entries(penalties).flatMap(([role, penalty]) => {
    const {misfit, unit} = readDistances({column, role, race});
    const isLabelled = isNamed || hasTopic(column, 'cumulative', 'leg');
    const cost = misfit + penalty + (isLabelled ? 0 : 0.3) + (unit === 'm' ? 0.3 : 0);
    return Number.isFinite(cost) ? {column, role, cost} : [];
  });
}

/** `{column, role, cost}` for the column that rises, or else sums, to about the race's distance. */
export const findDistanceColumn = (columns, race) =>
  findBest(
    columns.flatMap(column => assessColumn(column, race)),
    candidate => -candidate.cost,
  );
