import {HOUR_S, computePaceSPerKm, sumBy} from '../../core/index.js';
import {findMaximumBy} from '../pacing.js';
import {createSegments} from '../raceTerrain.js';

/**
 * The legs between the timed `stations` as segments, or null with fewer than two. The moving time of a leg
 * includes every stop whose length is unknown.
 */
export function buildLegSegments(terrain, stations, startDelayS) {
  const timed = stations
    .filter(
      ({arrivalS, stopS, isEstimated}, index) =>
        arrivalS !== null && (!isEstimated || stopS !== null || index === stations.length - 1),
    )
    .filter(({distanceM}, index, list) => distanceM !== list[index + 1]?.distanceM);
  if (timed.length < 2) return null;
  let departureS = startDelayS;
  return createSegments(
    terrain,
    timed.map(station => station.distanceM),
  ).map((segment, index) => {
    const {arrivalS, stopS} = timed[index];
    segment.durationsS.moving = arrivalS - departureS;
    segment.shares.moving = 1;
    segment.elapsedS = arrivalS;
    departureS = arrivalS + stopS;
    return segment;
  });
}

/**
 * The uphill and the downhill `legs`, each `{count, differenceS, fastest}` or null. They say nothing about
 * ability: stations lie in valleys, so the long stops fall in the uphill legs.
 */
export function summarizeSlopeLegs(legs, {rows}) {
  function summarizeLegs(terrain, getSpeed) {
    const part = legs
      .filter(leg => leg.terrain === terrain)
      .map(({toM, distanceM, riseM, durationsS}) => ({
        fromM: toM - distanceM,
        toM,
        paceSPerKm: computePaceSPerKm(durationsS.moving, distanceM),
        verticalMPerH: (HOUR_S * riseM) / durationsS.moving,
      }));
    if (part.length === 0) return null;
    const isInPart = ({distanceM}) =>
      part.some(leg => distanceM > leg.fromM + 1 && distanceM <= leg.toM);
    return {
      count: part.length,
      differenceS: sumBy(rows.filter(isInPart), ({leg}) => leg?.differenceS ?? 0),
      fastest: findMaximumBy(part, getSpeed),
    };
  }
  return {
    climbing: summarizeLegs('climb', leg => leg.verticalMPerH),
    descending: summarizeLegs('descent', leg => -leg.paceSPerKm),
  };
}
