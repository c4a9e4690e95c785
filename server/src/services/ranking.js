import {
  RANKING_PAGE_SIZE,
  canonicalizeRaceKey,
  clampNumber,
  isPossibleTime,
  planHistogram,
} from '@ridgepace/shared';
import {ApiError} from '../ApiError.js';
import * as repository from '../repositories/communityTimes.js';
import {countAttempt} from './account/attemptLimits.js';

// The histogram spans the 1st to 99th percentile, so that one mistyped time does not flatten it.
const QUANTILE_FRACTIONS = [0, 0.01, 0.5, 0.99];
const MAX_SIMILAR_RACE_COUNT = 4;
// Distances, articles and other words that do not tell races apart.
const COMMON_WORD_PATTERN =
  /^(\d.*|[a-z]{1,2}|the|and|de[lrs]|les|trails?|ultra|marathon|half|run|race|miles?)$/;

/** Only a new row counts against the limit of `userId`. The counter holds nothing about the row. */
export async function saveCommunityTime(context, {userId, rowId}, time) {
  const {pool} = context;
  if (!isPossibleTime(time)) {
    throw new ApiError(422, 'impossibleTime', 'finishS is below the minimum for raceKey.');
  }
  if (!(await repository.selectHasTime(pool, rowId))) {
    await countAttempt(context, 'rankingTimeByUser', userId);
  }
  await repository.upsertTime(pool, rowId, {
    ...time,
    raceKey: canonicalizeRaceKey(time.raceKey),
    raceName: time.raceKey.split(':')[0],
  });
}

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

export async function getRankingSummary({pool}, query) {
  const raceKey = canonicalizeRaceKey(query.raceKey);
  const {quantilesS, ...counts} = await repository.selectStatistics(pool, {
    raceKey,
    finishS: query.finishS,
    fractions: QUANTILE_FRACTIONS,
  });
  if (!quantilesS) return {...counts, fastestS: null, medianS: null, histogram: null};
  const [fastestS, lowS, medianS, highS] = quantilesS;
  const histogram = await buildHistogram(pool, {raceKey, lowS, highS});
  return {...counts, fastestS, medianS, histogram};
}

export async function listRankedTimes({pool}, {raceKey, pageIndex}) {
  const page = {offset: pageIndex * RANKING_PAGE_SIZE, limit: RANKING_PAGE_SIZE};
  return {
    times: await repository.selectRankedTimes(pool, {
      raceKey: canonicalizeRaceKey(raceKey),
      ...page,
    }),
  };
}

export async function listSimilarRaces({pool}, {raceKey}) {
  const [name, year] = raceKey.split(':');
  const words = [...new Set(name.split(' '))];
  const races = await repository.selectSimilarRaces(pool, {
    raceKey: canonicalizeRaceKey(raceKey),
    year,
    words,
    requiredWords: words.filter(word => !COMMON_WORD_PATTERN.test(word)),
    limit: MAX_SIMILAR_RACE_COUNT,
  });
  return {races};
}
