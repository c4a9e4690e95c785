import {clampNumber, classifyTerrain} from '../core/index.js';
import {listFinishes} from './finishes.js';
import {findPreRaceReference} from './preRaceTraining.js';
import {computeBasePredictionS} from './timeModels.js';
import {createTrainingHistory} from './trainingHistory.js';

const RESULT_WEIGHT = 0.3;
const MIN_FACTOR = 0.6;
const MAX_FACTOR = 1.6;
// Half-widths in percent, indexed by the number of calibrated races of the terrain class.
const RANGES_PCT = [12, 10, 8, 6, 4];

export function getTerrainCalibration(factors, terrainClass) {
  const calibratedRaceCount = factors[`${terrainClass}Races`];
  return {
    factor: factors[`${terrainClass}Factor`],
    calibratedRaceCount,
    rangePct: RANGES_PCT[calibratedRaceCount] ?? RANGES_PCT.at(-1),
  };
}

/** `finishes` are in date order. One without a reference does not calibrate. */
export function replayFinishes(history, finishes, nowMs) {
  const factors = {flatFactor: 1, mountainFactor: 1, flatRaces: 0, mountainRaces: 0};
  for (const finish of finishes) {
    const reference = findPreRaceReference(history, finish, nowMs);
    if (!reference) continue;
    const terrainClass = classifyTerrain(finish.race);
    const timeRatio = finish.finishS / computeBasePredictionS(finish.race, reference);
    factors[`${terrainClass}Factor`] = clampNumber(
      (1 - RESULT_WEIGHT) * factors[`${terrainClass}Factor`] + RESULT_WEIGHT * timeRatio,
      MIN_FACTOR,
      MAX_FACTOR,
    );
    factors[`${terrainClass}Races`] += 1;
  }
  return factors;
}

/** `{flatFactor, mountainFactor, flatRaces, mountainRaces}`: each finish against the activities before it. */
export function replayCalibration({results = [], activities, nowMs}) {
  return replayFinishes(createTrainingHistory({activities, results}), listFinishes(results), nowMs);
}
