import {groupActivities} from '../activities/index.js';
import {hasMember} from '../activities/mergeActivities.js';
import {computeEffortKm, getRaceStartMs} from '../core/index.js';
import {computeCourseCorrection} from './calibration.js';
import {buildPlanTime, buildPredictionRange, computeRaceTimes} from './finishTimes.js';
import {REFERENCE_RULES, selectPreRaceReference} from './reference.js';
import {computeBasePlanS, computeBasePredictionS} from './timeModels.js';

/** Like `computeRaceTimes`, but only from the activities and results known at the start of `race`. */
export function computePreRaceTimes({race, activities, results = [], nowMs}) {
  const startMs = getRaceStartMs(race);
  const isKnownAtStart = result =>
    result.race.id !== race.id && (startMs > nowMs || getRaceStartMs(result.race) <= startMs);
  return computeRaceTimes({
    race,
    activities,
    results: results.filter(isKnownAtStart),
    nowMs,
    selection: selectPreRaceReference({race, activities, nowMs}),
  });
}

/** The `prediction` record of `race`, or null with too little training before it. */
export function buildPredictionRecord({race, activities, results, nowMs}) {
  const {prediction, planTime, reference} = computePreRaceTimes({race, activities, results, nowMs});
  if (!prediction) return null;
  return {
    id: race.id,
    createdAt: new Date(nowMs).toISOString(),
    predictedS: prediction.predictedS,
    lowS: prediction.lowS,
    highS: prediction.highS,
    plannedS: planTime.plannedS,
    refEffortKm: reference.refEffortKm,
    refTimeS: reference.refTimeS,
    refActivityId: reference.activity.id ?? null,
    effortKm: computeEffortKm(race),
    calibratedRaceCount: prediction.calibratedRaceCount,
  };
}

/** A `prediction` record in the shape of `computeRaceTimes`. `reference.activity` is null if it is gone. */
export function restoreSavedTimes({race, record, activities}) {
  const {refEffortKm, refTimeS, refActivityId, calibratedRaceCount} = record;
  const correctTime = timeS => Math.round(timeS * computeCourseCorrection(race, record));
  const predictedS = correctTime(record.predictedS);
  const plannedS = correctTime(record.plannedS);
  const activity = groupActivities(activities).find(group => hasMember(group, refActivityId));
  return {
    prediction: {
      predictedS,
      lowS: correctTime(record.lowS),
      highS: correctTime(record.highS),
      rangePct: buildPredictionRange(predictedS, calibratedRaceCount).rangePct,
      factor: predictedS / computeBasePredictionS(race, record),
      calibratedRaceCount,
    },
    planTime: buildPlanTime(race, plannedS, {
      factor: plannedS / computeBasePlanS(race, record),
      calibratedRaceCount,
    }),
    reference: {activity: activity ?? null, refEffortKm, refTimeS},
    qualifyingCount: REFERENCE_RULES.minActivityCount,
  };
}
