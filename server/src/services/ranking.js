import {RANKING_PAGE_SIZE, clampNumber, planHistogram} from '@ridgepace/shared';
import * as repository from '../repositories/communityTimes.js';

// The histogram spans the 1st to 99th percentile, so that one mistyped time does not flatten it.
const QUANTILE_FRACTIONS = [0, 0.01, 0.5, 0.99];

export const saveCommunityTime = ({pool}, rowId, time) => repository.upsertTime(pool, rowId, time);
export const deleteCommunityTime = ({pool}, rowId) => repository.deleteTime(pool, rowId);

/** Times outside `lowS` to `highS` count in the first or last bin. */
async function buildHistogram(pool, {raceKey, lowS, highS}) {
  const {fromS, binWidthS, binCount} = planHistogram(lowS, highS);
  const counts = Array(binCount).fill(0);
  for (const bin of await repository.selectBinCounts(pool, {raceKey, fromS, binWidthS})) {
    counts[clampNumber(bin.binIndex, 0, binCount - 1)] += bin.timeCount;
  }
  return {fromS, binWidthS, counts};
}

export async function getRankingSummary({pool}, {raceKey, finishS}) {
  const {quantilesS, ...counts} = await repository.selectStatistics(pool, {
    raceKey,
    finishS,
    fractions: QUANTILE_FRACTIONS,
  });
  if (!quantilesS) return {...counts, fastestS: null, medianS: null, histogram: null};
  const [fastestS, lowS, medianS, highS] = quantilesS;
  const histogram = await buildHistogram(pool, {raceKey, lowS, highS});
  return {...counts, fastestS, medianS, histogram};
}

export async function listRankedTimes({pool}, {raceKey, pageIndex}) {
  const page = {offset: pageIndex * RANKING_PAGE_SIZE, limit: RANKING_PAGE_SIZE};
  return {times: await repository.selectRankedTimes(pool, {raceKey, ...page})};
}
