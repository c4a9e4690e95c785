import {classifyTerrain, getRaceStartMs} from '../core/index.js';
import {countDaysToRace} from '../course/index.js';
import {computeRaceTimes, getTerrainCalibration, replayCalibration} from '../prediction/index.js';

/** The next race without a result. One of `terrainClass` is preferred, because only its time changes. */
function findNextRace({races, results, nowMs}, terrainClass) {
  const upcoming = races
    .filter(
      race =>
        countDaysToRace(race, nowMs) >= 0 && !results.some(result => result.race.id === race.id),
    )
    .sort((left, right) => getRaceStartMs(left) - getRaceStartMs(right));
  return upcoming.find(race => classifyTerrain(race) === terrainClass) ?? upcoming[0] ?? null;
}

/**
 * What the result of `race` changes: a replay without it (`before`) against one with it (`after`). Each
 * is `{factor, calibratedRaceCount, rangePct, nextPredictedS, nextEstimatedS}`; either time can be null.
 */
export function computeCalibrationEffect({race, races, results, activities, nowMs}) {
  const terrainClass = classifyTerrain(race);
  const nextRace = findNextRace({races, results, nowMs}, terrainClass);
  const [before, after] = [results.filter(result => result.race.id !== race.id), results].map(
    replayedResults => {
      const inputs = {results: replayedResults, activities, nowMs};
      const calibration = getTerrainCalibration(replayCalibration(inputs), terrainClass);
      const times = nextRace && computeRaceTimes({race: nextRace, ...inputs});
      return {
        ...calibration,
        nextPredictedS: times?.prediction?.predictedS ?? null,
        nextEstimatedS: times?.finishEstimate?.estimatedS ?? null,
      };
    },
  );
  const hasCalibrated = after.calibratedRaceCount > before.calibratedRaceCount;
  const hasLaterFinish = results.some(result => result.finishS && result.race.date > race.date);
  return {terrainClass, nextRace, hasCalibrated, hasLaterFinish, before, after};
}
