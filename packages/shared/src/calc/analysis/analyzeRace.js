import {DEFAULT_NUTRITION_SETTINGS} from '../../schemas/racePlan.js';
import {groupActivities, hasMember} from '../activities/index.js';
import {computeCurveS, solveFinishS} from '../arrivals/timeShare.js';
import {
  classifyTerrain,
  computeEffortKm,
  computePaceSPerKm,
  getRaceStartMs,
} from '../core/index.js';
import {scaleTimeByEffort} from '../prediction/timeModels.js';
import {getRecoveryDays} from '../training/index.js';
import {explainAbandon} from './abandon.js';
import {selectAdvice, summarizeFinish} from './advice.js';
import {analyzeSplits} from './analyzeSplits.js';
import {assessBuildUp} from './buildUp.js';
import {findHotHighC, measureIntake} from './conditions.js';
import {MIN_EFFORT_PACE_S} from './findImplausibility.js';
import {detectLimiters} from './limiters.js';
import {createCourseTerrain} from './raceTerrain.js';
import {getResultActivityId} from './resultActivities.js';
import {getResultTotals, listLinkedIds, sortResultsNewestFirst} from './resultTotals.js';
import {STATION_RADIUS_M, listStations} from './stations/listStations.js';
import {timeStations} from './stations/timeStations.js';
import {buildTarget, compareWithTarget} from './target.js';

// A cut-off this much of the race ahead is the one that a runner is chasing.
const CUTOFF_REACH_SHARE = 0.15;

/** The part of the race that has a time, with the plan's times for that part. */
function summarizeOutcome({race, result, startPlan}, terrain, {distanceM, arrivalS, stopS}) {
  const elapsedS = distanceM > 0 && arrivalS ? arrivalS + stopS : null;
  const {effortShare} = terrain.getPointAt(distanceM);
  const effortKm = computeEffortKm(race) * effortShare;
  // Without a profile, a DNF is credited its share of the climbs even if it ended before them.
  const isEffortOverstated =
    !result.finishS && !terrain.isKnown && elapsedS / effortKm < MIN_EFFORT_PACE_S;
  const {estimatedS = null, predictedS = null} = startPlan ?? {};
  return {
    ...compareWithTarget(result, startPlan),
    reachedM: getResultTotals(race, result).distanceM,
    distanceM,
    elapsedS,
    effortShare,
    effortKm,
    hasProfile: terrain.isKnown,
    isLevel: terrain.isLevel,
    // Without a profile, the effort up to a point of a mountain race is a guess.
    isEffortKnown: terrain.isKnown || classifyTerrain(race) === 'flat',
    predictedS: predictedS && predictedS * effortShare,
    estimatedS: estimatedS && computeCurveS(effortShare, estimatedS),
    paceSPerKm: elapsedS && computePaceSPerKm(elapsedS, distanceM),
    effortPaceSPerKm: elapsedS && !isEffortOverstated ? elapsedS / effortKm : null,
  };
}

/** The nearby cut-off `{station, cutoffS, arrivalS}` that the pace so far misses, or null. */
function findMissedCutoff(stations, terrain, {distanceM, elapsedS, effortShare}) {
  const station = stations.find(
    other => other.distanceM >= distanceM - STATION_RADIUS_M && other.scheduled?.cutoffS,
  );
  const share = station && Math.max(effortShare, terrain.getPointAt(station.distanceM).effortShare);
  if (!station || !elapsedS || share - effortShare > CUTOFF_REACH_SHARE) return null;
  const arrivalS = Math.round(computeCurveS(share, solveFinishS({effortShare, elapsedS})));
  const {cutoffS} = station.scheduled;
  return arrivalS >= cutoffS ? {station, cutoffS, arrivalS} : null;
}

/** Effort pace against the last race finished before `race`, with the change that length alone explains. */
function compareWithPreviousRace(race, {effortKm, effortPaceSPerKm}, results) {
  const [previous] = sortResultsNewestFirst(results).filter(
    result => result.finishS && getRaceStartMs(result.race) < getRaceStartMs(race),
  );
  if (!previous || !effortPaceSPerKm) return null;
  const previousEffortKm = computeEffortKm(previous.race);
  const previousPaceSPerKm = previous.finishS / previousEffortKm;
  const expectedPaceSPerKm =
    scaleTimeByEffort(previous.finishS, previousEffortKm, effortKm) / effortKm;
  return {
    race: previous.race,
    effortPaceSPerKm: previousPaceSPerKm,
    deltaVsPrevPct: 100 * (effortPaceSPerKm / previousPaceSPerKm - 1),
    expectedDeltaPct: 100 * (expectedPaceSPerKm / previousPaceSPerKm - 1),
  };
}

/** The outcome against the target, overall and along the course. */
function compareWithPlan(inputs) {
  const {race, result, course, splits, startPlan, checkpoints} = inputs;
  const totals = getResultTotals(race, result);
  const terrain = splits?.terrain ?? createCourseTerrain(race, course);
  const {officialSplits} = result;
  const stations = listStations({race, checkpoints, officialSplits, schedule: startPlan?.schedule});
  const {toM: distanceM = totals.distanceM, elapsedS = null} = splits?.segments.at(-1) ?? {};
  const reachedStations = timeStations({
    ...inputs,
    stations,
    terrain,
    outcome: {...totals, distanceM, elapsedS: totals.elapsedS ?? elapsedS},
  });
  const outcome = summarizeOutcome(inputs, terrain, reachedStations.at(-1));
  const finishS = outcome.targetS ?? (outcome.elapsedS && solveFinishS(outcome));
  const cutoff = totals.isFinished ? null : findMissedCutoff(stations, terrain, outcome);
  if (!finishS || outcome.distanceM === 0)
    return {...outcome, cutoff, targetS: null, stations: reachedStations, hasSplits: false};

  const target = buildTarget({
    race,
    stations,
    reachedStations,
    finishS,
    isScheduled: outcome.targetS !== null,
    getEffortShare: atM => terrain.getPointAt(atM).effortShare,
  });
  const targetS = outcome.targetS && (target.endS || null);
  const findings = outcome.elapsedS && analyzeSplits({...inputs, terrain, target, outcome});
  return {
    ...outcome,
    cutoff,
    targetS,
    differenceS: targetS && outcome.elapsedS && outcome.elapsedS - targetS,
    stations: target.stations,
    hasSplits: Boolean(findings),
    ...findings,
  };
}

/**
 * The findings of a race, as numbers and codes without text. `startPlan` is the record of that type, `splits`
 * comes from `measureSplits`, and `passageRecords` are the race's. With neither those nor official splits,
 * `hasSplits` is false and the findings of `analyzeSplits` are absent. `results` lists every result with its
 * `race`, and `nextRace` is `{race, estimatedS}` or null. For a DNF, every figure covers `distanceM`: the timed
 * part of the entered `reachedM`.
 */
export function analyzeRace({
  race,
  result,
  course = null,
  splits = null,
  startPlan = null,
  checkpoints = [],
  passageRecords = [],
  activities = [],
  results = [],
  nutritionSettings = DEFAULT_NUTRITION_SETTINGS,
  nextRace = null,
}) {
  const outcome = compareWithPlan({
    race,
    result,
    course,
    splits,
    startPlan,
    checkpoints,
    passageRecords,
  });
  // In a time zone west of the race, its own recording can fall on the day before `race.date`.
  const training = groupActivities(activities).filter(
    activity =>
      activity.id !== getResultActivityId(race) &&
      !listLinkedIds(result).some(id => hasMember(activity, id)),
  );
  const findings = {
    race,
    ...outcome,
    intake: measureIntake(result, nutritionSettings, outcome.elapsedS),
    carbsGPerH: nutritionSettings.carbsGPerH,
    hotHighC: findHotHighC(race, result, outcome.elapsedS),
    buildUp: assessBuildUp(race, training),
    recovery: getRecoveryDays(outcome.reachedM),
    comparison: compareWithPreviousRace(race, outcome, results),
    nextRace,
  };
  findings.limiters = findings.hasSplits ? detectLimiters(findings, result) : [];
  findings.abandon = result.finishS ? null : explainAbandon(result, findings);
  findings.summary = result.finishS ? summarizeFinish(findings) : null;
  findings.advice = selectAdvice(findings);
  return findings;
}
