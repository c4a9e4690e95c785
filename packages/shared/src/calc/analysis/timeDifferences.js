// Where the difference from the target arose: by kind of ground, and along the course.
import {findMaximumBy} from './pacing.js';
import {roundDifference} from './target.js';

const CATEGORY_CODES = [
  'climb',
  'descent',
  'flat',
  'unknown',
  'stop',
  'gap',
  'startDelay',
  'surplus',
];
const MAX_SEARCHED_POINT_COUNT = 80;
// A loss is concentrated if this much of it arose in that much of the planned time.
const CONCENTRATION = {lossShare: 2 / 3, timeShare: 0.45};

/**
 * The time in each category as `{code, actualS, differenceS, roundedS}`, for `segments` with a target. The
 * differences sum to the total difference, and the `roundedS` to that total at `precisionS`. A category too
 * small to show counts in the largest.
 */
export function sumTimeCategories({segments, startDelayS, surplusS, precisionS}) {
  const categories = new Map(
    CATEGORY_CODES.map(code => [code, {code, actualS: 0, differenceS: 0}]),
  );
  function addTime(code, actualS, targetS) {
    const category = categories.get(code);
    category.actualS += actualS;
    category.differenceS += actualS - targetS;
  }
  addTime('startDelay', startDelayS, 0);
  addTime('surplus', -surplusS, 0);
  for (const {terrain, durationsS, shares, targetS, targetStopS} of segments) {
    addTime(terrain, durationsS.moving, (targetS - targetStopS) * (1 - shares.gap));
    addTime('stop', durationsS.stop, targetStopS * (1 - shares.gap));
    addTime('gap', durationsS.gap, targetS * shares.gap);
  }
  // The text repeats the figure for the stops, so the other categories absorb the rounding.
  let totalS = 0;
  for (const code of new Set(['stop', ...CATEGORY_CODES])) {
    const category = categories.get(code);
    const previousS = roundDifference(totalS, precisionS);
    totalS += category.differenceS;
    category.roundedS = roundDifference(totalS, precisionS) - previousS;
  }
  const isListed = ({code, actualS, roundedS}) =>
    code === 'stop' || actualS >= precisionS || roundedS !== 0;
  const all = [...categories.values()];
  const largest = findMaximumBy(all, category => category.actualS);
  for (const {actualS, differenceS} of all.filter(category => !isListed(category)))
    addTime(largest.code, actualS, actualS - differenceS);
  return all.filter(isListed);
}

/**
 * The shortest stretch `{fromM, toM, lossS, targetS}` that holds most of the time lost, or null if the loss is spread
 * along the course. Each of `points` is `{distanceM, targetS, differenceS}`.
 */
export function findConcentratedLoss(points) {
  const stride = Math.ceil(points.length / MAX_SEARCHED_POINT_COUNT);
  const searched = points.filter(
    (point, index) => index % stride === 0 || point.distanceM === 0 || point === points.at(-1),
  );
  const stretches = searched.flatMap((from, index) =>
    searched.slice(index + 1).map(to => ({
      fromM: from.distanceM,
      toM: to.distanceM,
      lossS: to.differenceS - from.differenceS,
      targetS: to.targetS - from.targetS,
    })),
  );
  const maxLossS = stretches.reduce((maximumS, {lossS}) => Math.max(maximumS, lossS), 0);
  const [shortest = null] = stretches
    .filter(
      ({lossS, targetS}) =>
        lossS > CONCENTRATION.lossShare * maxLossS &&
        targetS <= CONCENTRATION.timeShare * points.at(-1).targetS,
    )
    .sort((left, right) => left.targetS - right.targetS);
  return shortest;
}
