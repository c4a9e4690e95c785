import {getRaceStartMs} from '../core/index.js';
import {addBaseline, createBaselineCurve} from './baseline.js';
import {listNamedClimbs} from './climbs.js';
import {measureHeat} from './conditions.js';
import {measureFade} from './fade.js';
import {findCollapse, measurePacing} from './pacing.js';
import {buildLegSegments, summarizeSlopeLegs} from './stations/legSegments.js';
import {buildStationTable} from './stations/stationTable.js';
import {measureStops} from './stops.js';
import {applyTarget} from './target.js';
import {measureTerrain} from './terrain.js';
import {buildTimeCurve} from './timeCurve.js';
import {findConcentratedLoss, sumTimeCategories} from './timeDifferences.js';

// From this length, tables show whole minutes, and an untimed stop can make a leg look like a collapse.
const LONG_RACE_S = 5 * 3600;
const MIN_LOCATING_STATION_COUNT = 4;

/** The recording's pacing or, where that misses a quarter, the legs'. */
function selectPacing(segments, legs, isLevel) {
  const [recorded, byLeg] = [segments, legs].map(list => list && measurePacing(list, isLevel));
  const isComplete = pacing => pacing?.firstQuarter && pacing.lastQuarter;
  if (recorded && (isComplete(recorded) || !isComplete(byLeg)))
    return {...recorded, isByLeg: false};
  return {...byLeg, fastestStretch: null, slowestStretch: null, isByLeg: true};
}

/** The difference from the target at each station or, with few stations, at each known point. */
function listDifferences(curve, stationTable) {
  const rows = stationTable?.rows.filter(({leg, stop}) => leg ?? stop) ?? [];
  const points =
    rows.length >= MIN_LOCATING_STATION_COUNT
      ? rows.flatMap(({distanceM, arrival, stop}) =>
          [{plannedS: 0, differenceS: 0}, stop].filter(Boolean).map(({plannedS, differenceS}) => ({
            distanceM,
            targetS: arrival.plannedS + plannedS,
            differenceS: arrival.differenceS + differenceS,
          })),
        )
      : curve
          .filter(({isKnown}) => isKnown)
          .map(({distanceM, targetS, elapsedS}) => ({
            distanceM,
            targetS,
            differenceS: elapsedS - targetS,
          }));
  return [{distanceM: 0, targetS: 0, differenceS: 0}, ...points];
}

/** The findings that need times along the course, or null with neither a recording nor a timed station. */
export function analyzeSplits({race, result, course, splits, terrain, target, outcome}) {
  const {stations} = target;
  const {startDelayS = 0, surplusS = 0, startMs = getRaceStartMs(race)} = splits ?? {};
  const [segments, legs] = [
    splits?.segments ?? null,
    buildLegSegments(terrain, stations, startDelayS),
  ].map(list => list && addBaseline(list, startDelayS));
  const finest = segments ?? legs;
  if (!finest) return null;
  if (segments) applyTarget(segments, target);

  const isLong = outcome.elapsedS >= LONG_RACE_S;
  const precisionS = isLong ? 60 : 1;
  const timing = {segments, stations, startDelayS, surplusS, precisionS};
  const getBaselineS = createBaselineCurve(finest, startDelayS);
  const curve = buildTimeCurve({...timing, terrain, getBaselineS});
  const stationTable = stations.length > 1 ? buildStationTable(timing) : null;
  const fade = measureFade(curve);
  const {isEffortKnown, distanceM, elapsedS} = outcome;
  const hasUntimedStops =
    isLong && !segments && stations.slice(0, -1).some(({stopS}) => stopS === null);
  return {
    precisionS,
    curve,
    stationTable,
    hasUntimedStops,
    fade,
    pacing: selectPacing(segments, legs, terrain.isLevel || !isEffortKnown),
    terrain: segments && measureTerrain(segments, fade),
    slopeLegs: segments ? null : summarizeSlopeLegs(legs, stationTable),
    climbs: listNamedClimbs({race, course, climbs: terrain.climbs, stations, segments, distanceM}),
    stops: measureStops({splits, segments, target, elapsedS}),
    heat: isEffortKnown ? measureHeat(finest, startMs, result.temperatures ?? []) : null,
    collapse: isEffortKnown && !hasUntimedStops ? findCollapse(finest) : null,
    concentratedLoss: findConcentratedLoss(listDifferences(curve, stationTable)),
    timeCategories: segments && sumTimeCategories(timing),
    recording: splits && {
      startDelayS,
      surplusS,
      fromM: splits.recordedFromM,
      toM: splits.recordedToM,
    },
  };
}
