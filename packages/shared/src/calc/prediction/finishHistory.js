import {listFinishes} from './finishes.js';
import {computeRaceTimes} from './finishTimes.js';

/**
 * The latest `maxCount` of `totalCount` finishes, newest first, each with its times as of its start.
 * `differenceS` and `differencePct` are positive for a finish behind the estimate, and 0 without one.
 */
export function listFinishHistory(inputs, maxCount) {
  const allFinishes = listFinishes(inputs.results).reverse();
  const finishes = allFinishes.slice(0, maxCount).map(({race, finishS}) => {
    const times = computeRaceTimes({...inputs, race});
    const estimatedS = times.finishEstimate?.estimatedS ?? finishS;
    const differenceS = finishS - estimatedS;
    return {race, finishS, ...times, differenceS, differencePct: (100 * differenceS) / estimatedS};
  });
  return {finishes, totalCount: allFinishes.length};
}
