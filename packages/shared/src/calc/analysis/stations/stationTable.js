import {roundToMultiple, sumBy} from '../../core/index.js';
import {START_ID} from '../../passages/index.js';
import {roundDifference} from '../target.js';

const MARKED_COST_COUNT = 3;
const MIN_MARKED_COST_S = 20;

/** The planned and actual time of one moment, rounded so that their difference is the rounded one. */
function roundMoment(plannedS, actualS, precisionS) {
  const roundedS = roundToMultiple(plannedS, precisionS);
  const differenceS = actualS === null ? null : roundDifference(actualS - roundedS, precisionS);
  return {
    plannedS: roundedS,
    actualS: actualS === null ? null : roundedS + differenceS,
    differenceS,
  };
}

const subtractMoments = (to, from) => ({
  plannedS: to.plannedS - from.plannedS,
  actualS: to.actualS - from.actualS,
  differenceS: to.differenceS - from.differenceS,
});

/**
 * `{rows, totals, costliest}` for the timed and planned `stations`. A row has `arrival`, `leg` and `stop`, each
 * `{plannedS, actualS, differenceS}`. A leg begins at the last known time, at `fromM`, and it or the stop is null
 * if unknown. Times are rounded before they are subtracted, so `totals` sums to the difference at the end.
 */
export function buildStationTable({stations, precisionS, startDelayS, surplusS}) {
  const start = {id: START_ID, name: null, distanceM: 0, plannedArrivalS: 0, plannedStopS: 0};
  const hasWait = startDelayS >= Math.max(precisionS, MIN_MARKED_COST_S);
  const listed = hasWait ? [{...start, arrivalS: 0, stopS: startDelayS}, ...stations] : stations;
  let previous = {distanceM: 0, ...roundMoment(0, 0, precisionS)};
  const rows = listed.map(station => {
    const {id, name, distanceM, source, isEstimated, plannedArrivalS, arrivalS, stopS} = station;
    const arrival = roundMoment(plannedArrivalS, arrivalS, precisionS);
    const row = {id, name, distanceM, source, isEstimated, arrival, leg: null, stop: null};
    if (arrivalS === null) return row;
    const legEndS = arrivalS + (station === stations.at(-1) ? surplusS : 0);
    const legEnd = roundMoment(plannedArrivalS, legEndS, precisionS);
    if (id !== START_ID)
      row.leg = {fromM: previous.distanceM, ...subtractMoments(legEnd, previous)};
    previous = {distanceM, ...legEnd};
    if (stopS === null) return row;
    const departure = roundMoment(
      plannedArrivalS + station.plannedStopS,
      arrivalS + stopS,
      precisionS,
    );
    previous = {distanceM, ...departure};
    return {...row, stop: subtractMoments(departure, arrival)};
  });
  const costs = ['leg', 'stop'].flatMap(kind =>
    rows.flatMap(row => (row[kind] ? {kind, id: row.id, toM: row.distanceM, ...row[kind]} : [])),
  );
  const [legS, stopS] = ['leg', 'stop'].map(kind =>
    sumBy(rows, row => row[kind]?.differenceS ?? 0),
  );
  const {arrival, stop} = rows.at(-1);
  const totalS = arrival.differenceS + (stop?.differenceS ?? 0);
  costs.sort((left, right) => right.differenceS - left.differenceS);
  return {
    rows,
    totals: {legS, stopS, surplusS: totalS - legS - stopS, totalS},
    costliest: costs
      .filter(cost => cost.differenceS >= MIN_MARKED_COST_S)
      .slice(0, MARKED_COST_COUNT),
    bestLeg:
      costs.findLast(cost => cost.kind === 'leg' && cost.differenceS <= -MIN_MARKED_COST_S) ?? null,
  };
}
