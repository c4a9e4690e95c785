import {findFloorIndex, interpolateSeries} from '../core/index.js';
import {listSplitDistances} from '../course/index.js';
import {isUnrecorded} from './pacing.js';

const CATEGORY_CODES = ['climb', 'descent', 'flat', 'unknown', 'stop', 'gap'];

/**
 * The time in each category as `{code, actualS, differenceS}`, against an even effort pace of
 * `targetSPerKm` without stops. The differences sum to the total difference.
 */
export function sumTimeCategories(segments, unallocatedS, targetSPerKm) {
  const categories = new Map(
    CATEGORY_CODES.map(code => [code, {code, actualS: 0, differenceS: 0}]),
  );
  function addTime(code, actualS, effortKm) {
    const category = categories.get(code);
    category.actualS += actualS;
    category.differenceS += actualS - effortKm * targetSPerKm;
  }
  addTime('gap', unallocatedS, 0);
  for (const {terrain, durationsS, shares, effortKm} of segments) {
    addTime(terrain, durationsS.moving, effortKm * (1 - shares.gap));
    addTime('stop', durationsS.stop, 0);
    addTime('gap', durationsS.gap, effortKm * shares.gap);
  }
  return [...categories.values()].filter(
    ({code, actualS, differenceS}) => code === 'stop' || actualS >= 1 || differenceS <= -1,
  );
}

/** Cumulative actual, target and baseline times at the start and at the end of each segment. */
export function buildTimeCurve(segments, targetSPerKm) {
  let targetS = 0;
  const points = segments.map(segment => ({
    distanceM: segment.toM,
    elevationM: segment.elevationM,
    elapsedS: segment.elapsedS,
    targetS: (targetS += segment.effortKm * targetSPerKm),
    baselineS: segment.baselineElapsedS,
    isRecorded: !isUnrecorded(segment),
  }));
  // The times at both ends come from the result, also where the recording does not reach them.
  points.at(-1).isRecorded = true;
  const start = {distanceM: 0, elapsedS: 0, targetS: 0, baselineS: 0, isRecorded: true};
  return [{...start, elevationM: points[0].elevationM}, ...points];
}

/**
 * One row `{distanceM, splitS, elapsedS, differenceS}` per kilometre or mile of `curve`. A time that
 * falls in a recording gap is null.
 */
export function listActualSplits(curve, units) {
  const [distancesM, elapsedTimesS, targetTimesS] = ['distanceM', 'elapsedS', 'targetS'].map(name =>
    curve.map(point => point[name]),
  );
  let previousS = 0;
  return listSplitDistances(distancesM.at(-1), units).map(distanceM => {
    const index = findFloorIndex(distancesM, distanceM);
    const {isRecorded} = curve[index + 1] ?? curve[index];
    const elapsedS = isRecorded ? interpolateSeries(distancesM, elapsedTimesS, distanceM) : null;
    const splitS = isRecorded && previousS !== null ? elapsedS - previousS : null;
    previousS = elapsedS;
    const targetS = interpolateSeries(distancesM, targetTimesS, distanceM);
    return {distanceM, splitS, elapsedS, differenceS: isRecorded ? elapsedS - targetS : null};
  });
}
