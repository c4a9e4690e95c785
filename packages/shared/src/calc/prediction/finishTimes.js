import {classifyTerrain, computeEffortKm, getRaceStartMs} from '../core/index.js';
import {getTerrainCalibration, replayFinishes} from './calibration.js';
import {REFERENCE_RULES} from './classifyRuns.js';
import {estimateFinishTime} from './finishEstimate.js';
import {splitResults} from './finishes.js';
import {listMissingSources, listUnsyncedSources, summarizeTraining} from './preRaceTraining.js';
import {computeBasePredictionS} from './timeModels.js';
import {createTrainingHistory} from './trainingHistory.js';

/** A new race is dated today by default, so until midnight today's runs can still complete its minimum. */
function selectWindow(history, entry, nowMs) {
  const window = history.getPreRaceWindow(entry, nowMs);
  if (entry.hasResult || window.qualifyingCount >= REFERENCE_RULES.minActivityCount) return window;
  const race = {...entry.race, startTime: '23:59'};
  const isRaceDay = nowMs > window.asOfMs && nowMs < getRaceStartMs(race);
  return isRaceDay ? history.getPreRaceWindow({race}, nowMs) : window;
}

/** What is known about the runner for the inputs of `computeRaceTimes`. */
export function collectEvidence({race, activities, results, nowMs}) {
  const history = createTrainingHistory({activities, results});
  const {entry, finishes} = splitResults({race, results, nowMs});
  const window = selectWindow(history, entry, nowMs);
  const training = entry.training ?? summarizeTraining(history, entry, window);
  return {race, history, entry, finishes, window, training, asOfMs: window.asOfMs, nowMs};
}

function predictFinishTime({race, history, finishes, training, nowMs}) {
  const factors = replayFinishes(history, finishes, nowMs);
  const calibration = getTerrainCalibration(factors, classifyTerrain(race));
  const baseTimeS = computeBasePredictionS(race, training.reference);
  const predictedS = Math.round(baseTimeS * calibration.factor);
  return {
    predictedS,
    lowS: Math.round(predictedS * (1 - calibration.rangePct / 100)),
    highS: Math.round(predictedS * (1 + calibration.rangePct / 100)),
    ...calibration,
  };
}

function deriveTimes(evidence) {
  const {reference, qualifyingCount} = evidence.training;
  return {
    prediction: reference && predictFinishTime(evidence),
    finishEstimate: estimateFinishTime(evidence).finishEstimate,
    reference,
    qualifyingCount,
    recordingErrorCount: evidence.window.recordingErrors.length,
  };
}

/**
 * The times of `race` as the screens show them, from what is known at `nowMs` or, if that is earlier,
 * at its start. `results` is `[{race, finishS, dnfKm}]` in any order; preRaceTraining.js lists their
 * optional fields, and conditionFactors.js reads those of a race.
 *
 * Returns `{prediction, finishEstimate, reference, qualifyingCount, recordingErrorCount}`. `prediction`
 * and `reference` are null with fewer than three qualifying workouts, and `finishEstimate` is null
 * without any evidence.
 */
export function computeRaceTimes({race, activities, results, nowMs}) {
  return deriveTimes(collectEvidence({race, activities, results, nowMs}));
}

/** The training before `race` as JSON, which can be passed back as the `training` of its result. */
export function summarizePreRaceTraining(inputs) {
  const {training} = collectEvidence(inputs);
  return {...training, reference: training.reference && {...training.reference, activity: null}};
}

/**
 * The `prediction` record of `race`, or null without a prediction. The saved record is returned
 * unchanged while it stands in for a source that is gone.
 */
export function buildPredictionRecord(inputs) {
  const evidence = collectEvidence(inputs);
  const {race, entry, window, training, nowMs} = evidence;
  if (listMissingSources(entry, window).length > 0) return entry.prediction;
  const {prediction, finishEstimate} = deriveTimes(evidence);
  if (!prediction) return null;
  const {predictedS, lowS, highS, calibratedRaceCount} = prediction;
  const {activity, ...reference} = training.reference;
  return {
    id: race.id,
    createdAt: new Date(nowMs).toISOString(),
    predictedS,
    lowS,
    highS,
    plannedS: finishEstimate.estimatedS,
    ...reference,
    effortKm: computeEffortKm(race),
    calibratedRaceCount,
    sources: listUnsyncedSources(window),
    fitness: training.fitness,
  };
}
