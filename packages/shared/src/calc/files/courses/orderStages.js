import {sumBy} from '../../core/index.js';
import {listSegmentIndexes, measureStepM, selectSegmentsInSteps} from '../../track/pointList.js';

// The search takes quadratic time.
const MAX_STAGE_COUNT = 300;
// The file's order stands unless it has a gap this long, and another order removes most of its gaps.
const MIN_GAP_M = 100;
const MAX_REMAINING_GAP_SHARE = 0.25;
// Where several stages meet, the file's order and direction win unless another is nearer by this much.
const PREFERENCE_M = 25;

const reverseStage = ({first, last, isReversed, indexes}) => ({
  first: last,
  last: first,
  isReversed: !isReversed,
  indexes,
});

const listGapsM = (points, stages) =>
  stages.slice(1).map((stage, index) => measureStepM(points, stages[index].last, stage.first));

/** Starts from the first stage, and keeps adding the nearest one at either end, in either direction. */
function* chainStagesInSteps(points, [firstStage, ...remaining]) {
  const chain = [firstStage];
  while (remaining.length > 0) {
    let best = {gapM: Infinity};
    for (const isAppended of [true, false]) {
      for (const isReversed of [false, true]) {
        remaining.forEach((storedStage, index) => {
          const stage = isReversed ? reverseStage(storedStage) : storedStage;
          const gapM = isAppended
            ? measureStepM(points, chain.at(-1).last, stage.first)
            : measureStepM(points, stage.last, chain[0].first);
          if (gapM < best.gapM - PREFERENCE_M) best = {gapM, stage, index, isAppended};
        });
      }
    }
    remaining.splice(best.index, 1);
    chain.splice(best.isAppended ? chain.length : 0, 0, best.stage);
    yield;
  }
  const isMostlyReversed = 2 * chain.filter(stage => stage.isReversed).length > chain.length;
  return isMostlyReversed ? chain.reverse().map(reverseStage) : chain;
}

/** `points` with its segments end to end, whatever their order and direction in the file. */
export function* orderStagesInSteps(points) {
  const stageCount = points.segmentStarts.length;
  if (stageCount === 1 || stageCount > MAX_STAGE_COUNT) return points;
  const stages = listSegmentIndexes(points).map(indexes => ({
    first: indexes[0],
    last: indexes.at(-1),
    isReversed: false,
    indexes,
  }));
  const storedGapsM = listGapsM(points, stages);
  if (Math.max(...storedGapsM) < MIN_GAP_M) return points;
  const chain = yield* chainStagesInSteps(points, stages);
  if (
    sumBy(listGapsM(points, chain), Number) >
    MAX_REMAINING_GAP_SHARE * sumBy(storedGapsM, Number)
  )
    return points;
  const segments = chain.map(({indexes, isReversed}) => (isReversed ? indexes.reverse() : indexes));
  return yield* selectSegmentsInSteps(points, segments);
}
