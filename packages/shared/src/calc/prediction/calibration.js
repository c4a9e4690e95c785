import {clampNumber, classifyTerrain, computeEffortKm, getRaceStartMs} from '../core/index.js';
import {selectPreRaceReference} from './reference.js';
import {computeBasePlanS, computeBasePredictionS, scaleTimeByEffort} from './timeModels.js';

const RESULT_WEIGHT = 0.3;
const MIN_FACTOR = 0.6;
const MAX_FACTOR = 1.6;

const createFactors = () => ({flatFactor: 1, mountainFactor: 1, flatRaces: 0, mountainRaces: 0});

export function getTerrainCalibration(factors, terrainClass) {
  return {
    factor: factors[`${terrainClass}Factor`],
    calibratedRaceCount: factors[`${terrainClass}Races`],
  };
}

/** Ratio by which the times in a saved `prediction` change after the race's totals were corrected. */
export function computeCourseCorrection(race, prediction) {
  return prediction.effortKm ? scaleTimeByEffort(1, prediction.effortKm, computeEffortKm(race)) : 1;
}

function updateFactor(factors, terrainClass, timeRatio) {
  const factorBefore = factors[`${terrainClass}Factor`];
  const factorAfter = clampNumber(
    (1 - RESULT_WEIGHT) * factorBefore + RESULT_WEIGHT * timeRatio,
    MIN_FACTOR,
    MAX_FACTOR,
  );
  factors[`${terrainClass}Factor`] = factorAfter;
  factors[`${terrainClass}Races`] += 1;
  return {factorBefore, factorAfter};
}

/** Finished races that have a reference, in an order that does not depend on the order of `results`. */
function listCalibratingFinishes({results, activities, nowMs}) {
  return results
    .filter(({finishS, dnfKm}) => finishS > 0 && !(dnfKm > 0))
    .flatMap(({race, finishS, prediction}) => {
      const reference = prediction?.refTimeS
        ? prediction
        : selectPreRaceReference({race, activities, nowMs}).reference;
      if (!reference) return [];
      return {
        race,
        finishS,
        prediction,
        startMs: getRaceStartMs(race),
        baseTimeS: computeBasePredictionS(race, reference),
        basePlanS: computeBasePlanS(race, reference),
      };
    })
    .sort(
      (left, right) =>
        left.startMs - right.startMs ||
        left.finishS - right.finishS ||
        left.baseTimeS - right.baseTimeS,
    );
}

/**
 * Derives the terrain factors from `results`, each `{race, finishS, dnfKm, prediction}`. `prediction`
 * is the saved pre-race record; without it the reference comes from the activities before that race.
 * `steps` has one entry per race that calibrated, oldest first.
 */
export function replayCalibration({results = [], activities = [], nowMs}) {
  const factors = {prediction: createFactors(), planTime: createFactors()};
  const steps = listCalibratingFinishes({results, activities, nowMs}).map(finish => {
    const {race, finishS, prediction, baseTimeS, basePlanS} = finish;
    const terrainClass = classifyTerrain(race);
    const change = updateFactor(factors.prediction, terrainClass, finishS / baseTimeS);
    const planChange = updateFactor(factors.planTime, terrainClass, finishS / basePlanS);
    const selectTimeS = (savedS, replayedS) =>
      Math.round(savedS ? savedS * computeCourseCorrection(race, prediction) : replayedS);
    const predictedS = selectTimeS(prediction?.predictedS, baseTimeS * change.factorBefore);
    const plannedS = Math.max(
      predictedS,
      selectTimeS(prediction?.plannedS, basePlanS * planChange.factorBefore),
    );
    return {race, finishS, terrainClass, baseTimeS, predictedS, plannedS, ...change};
  });
  return {...factors, steps};
}

/** Positive when the race took longer than predicted. */
export const computePredictionErrorPct = ({finishS, predictedS}) =>
  100 * (finishS / predictedS - 1);
