import {classifyTerrain} from '../core/index.js';
import {getTerrainCalibration, replayCalibration} from './calibration.js';
import {selectReference} from './reference.js';
import {computeBasePlanS, computeBasePredictionS} from './timeModels.js';

// Half-widths in percent, indexed by the number of calibrated races of the terrain class.
const PREDICTION_RANGES_PCT = [12, 10, 8, 6, 4];
const PLAN_RANGES_PCT = [20, 18, 16, 15];
const ROAD_PLAN_RANGE_PCT = 10;
const DISTINCT_PLAN_TIME_RATIO = 1.03;

function buildRange(timeS, rangePct) {
  return {
    lowS: Math.round(timeS * (1 - rangePct / 100)),
    highS: Math.round(timeS * (1 + rangePct / 100)),
    rangePct,
  };
}

export function buildPredictionRange(predictedS, calibratedRaceCount) {
  return buildRange(
    predictedS,
    PREDICTION_RANGES_PCT[calibratedRaceCount] ?? PREDICTION_RANGES_PCT.at(-1),
  );
}

export function buildPlanRange(race, plannedS, calibratedRaceCount) {
  const trailRangePct = PLAN_RANGES_PCT[calibratedRaceCount] ?? PLAN_RANGES_PCT.at(-1);
  return buildRange(plannedS, race.type === 'road' ? ROAD_PLAN_RANGE_PCT : trailRangePct);
}

export function buildPlanTime(race, plannedS, {factor, calibratedRaceCount}) {
  return {
    plannedS,
    ...buildPlanRange(race, plannedS, calibratedRaceCount),
    factor,
    calibratedRaceCount,
  };
}

function applyTimeModels({
  race,
  activities,
  results,
  nowMs,
  selection = selectReference({activities, nowMs}),
}) {
  const {reference} = selection;
  if (!reference) return {prediction: null, estimate: null, ...selection};

  const factors = replayCalibration({results, activities, nowMs});
  const terrainClass = classifyTerrain(race);
  const calibration = getTerrainCalibration(factors.prediction, terrainClass);
  const planCalibration = getTerrainCalibration(factors.planTime, terrainClass);
  const predictedS = Math.round(computeBasePredictionS(race, reference) * calibration.factor);
  const plannedS = Math.round(computeBasePlanS(race, reference) * planCalibration.factor);
  return {
    prediction: {
      predictedS,
      ...buildPredictionRange(predictedS, calibration.calibratedRaceCount),
      ...calibration,
    },
    estimate: buildPlanTime(race, plannedS, planCalibration),
    ...selection,
  };
}

/** `{predictedS, lowS, highS, rangePct, factor, calibratedRaceCount}`, or null with too little training. */
export function predictFinishTime({race, activities, results, nowMs}) {
  return applyTimeModels({race, activities, results, nowMs}).prediction;
}

/**
 * The fatigue model's `{plannedS, lowS, highS, rangePct, factor, calibratedRaceCount}`, or null with too
 * little training. It can be shorter than the prediction; `computeRaceTimes` plans with the longer one.
 */
export function estimatePlanTime({race, activities, results, nowMs}) {
  return applyTimeModels({race, activities, results, nowMs}).estimate;
}

/**
 * `{prediction, planTime, reference, qualifyingCount}`; the first three are null with too little
 * training. `planTime` is the longer of the estimate and the prediction.
 */
export function computeRaceTimes(inputs) {
  const {estimate, ...times} = applyTimeModels(inputs);
  if (!estimate) return {...times, planTime: null};
  const plannedS = Math.max(estimate.plannedS, times.prediction.predictedS);
  return {...times, planTime: buildPlanTime(inputs.race, plannedS, estimate)};
}

/** `plannedS` if it exceeds `predictedS` by enough to be shown with it, else null. */
export const selectDistinctPlanS = ({predictedS, plannedS}) =>
  plannedS > predictedS * DISTINCT_PLAN_TIME_RATIO ? plannedS : null;

/** `selectDistinctPlanS` for the result of `computeRaceTimes`. */
export const getDistinctPlanS = ({prediction, planTime}) =>
  selectDistinctPlanS({...prediction, ...planTime});

export const isPlanTimeDistinct = times => getDistinctPlanS(times) !== null;
