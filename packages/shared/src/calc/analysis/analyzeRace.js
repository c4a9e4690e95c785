import {DEFAULT_NUTRITION_SETTINGS} from '../../schemas/racePlan.js';
import {groupActivities} from '../activities/index.js';
import {hasMember} from '../activities/mergeActivities.js';
import {
  classifyTerrain,
  computeEffortKm,
  computePaceSPerKm,
  getRaceStartMs,
} from '../core/index.js';
import {createRaceProfile} from '../course/index.js';
import {computeTimeShare} from '../arrivals/index.js';
import {scaleTimeByEffort} from '../prediction/timeModels.js';
import {getRecoveryDays} from '../training/index.js';
import {addBaseline} from './baseline.js';
import {assessBuildUp, measureHeat, measureIntake, measureStops} from './conditions.js';
import {detectLimiters, explainAbandon, selectAdvice} from './limiters.js';
import {findCollapse, measureFade, measurePacing} from './pacing.js';
import {getResultTotals, sortResultsNewestFirst} from './resultTotals.js';
import {measureTerrain} from './terrain.js';
import {buildTimeCurve, sumTimeCategories} from './timeDifferences.js';

const MIN_EXPLAINED_SHARE = 1 / 3;
const ON_TARGET_SHARE = 0.03;

/** 'faster', 'onTarget', 'inRange' or 'slower' against the estimate, 'finished' without one, or 'dnf'. */
export function classifyResult({finishS}, {finishEstimate}) {
  if (!finishS) return 'dnf';
  if (!finishEstimate) return 'finished';
  const deviation = finishS / finishEstimate.estimatedS - 1;
  if (Math.abs(deviation) <= ON_TARGET_SHARE) return 'onTarget';
  if (deviation < 0) return 'faster';
  return finishS <= finishEstimate.highS ? 'inRange' : 'slower';
}

function summarizeOutcome({race, result, course, times}, segments) {
  const totals = getResultTotals(race, result);
  const last = segments?.at(-1);
  const distanceM = last?.toM ?? totals.distanceM;
  const elapsedS = distanceM > 0 ? (totals.elapsedS ?? last?.elapsedS ?? null) : null;
  const coveredShare =
    last?.effortShare ?? createRaceProfile(race, course).getEffortShare(distanceM);
  const effortShare = totals.isFinished ? 1 : coveredShare;
  const effortKm = computeEffortKm(race) * effortShare;
  const predictedS = times.prediction ? times.prediction.predictedS * effortShare : null;
  const finishS = times.finishEstimate?.estimatedS;
  return {
    verdict: classifyResult(result, times),
    reachedM: totals.distanceM,
    distanceM,
    elapsedS,
    effortShare,
    // Without a profile, the effort up to a point of a mountain race is a guess.
    isEffortKnown: Boolean(segments || course) || classifyTerrain(race) === 'flat',
    effortKm,
    predictedS,
    estimatedS: finishS ? finishS * computeTimeShare({effortShare, finishS}) : null,
    goalS: (totals.isFinished && times.goalS) || null,
    differenceS: elapsedS && predictedS ? elapsedS - predictedS : null,
    paceSPerKm: elapsedS && computePaceSPerKm(elapsedS, distanceM),
    effortPaceSPerKm: elapsedS && elapsedS / effortKm,
  };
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

function analyzeSplits({race, result, splits, checkpoints}, segments, outcome) {
  const {stops, startMs, unallocatedS, isLevel} = splits;
  // Without a prediction the target is the runner's own time at an even effort.
  const targetSPerKm = (outcome.predictedS ?? outcome.elapsedS) / outcome.effortKm;
  const fade = measureFade(segments, unallocatedS);
  return {
    pacing: measurePacing(segments, isLevel),
    fade,
    terrain: measureTerrain(segments, fade),
    stops: measureStops({race, stops, checkpoints, ...outcome}),
    heat: measureHeat(segments, startMs, result.temperatures ?? []),
    collapse: findCollapse(segments),
    timeCategories: sumTimeCategories(segments, unallocatedS, targetSPerKm),
    curve: buildTimeCurve(segments, targetSPerKm),
  };
}

/** Whether a finish beyond the slow end has no limiter that explains much of the excess. */
function detectUniformSlowdown({hasSplits, verdict, elapsedS, estimatedS, limiters}) {
  if (!hasSplits || verdict !== 'slower') return false;
  const excessS = elapsedS - estimatedS;
  return limiters.every(limiter => limiter.costS < excessS * MIN_EXPLAINED_SHARE);
}

/**
 * The findings of a race, as numbers and codes without text. `splits` comes from `measureSplits`; when
 * it is null, `hasSplits` is false and every finding that needs a recording is absent. `times` is the
 * pre-race `{prediction, finishEstimate, goalS}`, `results` lists every result with its `race`, and `nextRace` is
 * `{race, predictedS}` or null. For a DNF, every figure covers `distanceM`: the recording's measure
 * of the entered `reachedM`.
 */
export function analyzeRace({
  race,
  result,
  course = null,
  splits = null,
  times = {prediction: null, finishEstimate: null},
  activities = [],
  results = [],
  checkpoints = [],
  nutritionSettings = DEFAULT_NUTRITION_SETTINGS,
  nextRace = null,
}) {
  const segments = splits && addBaseline(race, splits.segments);
  const outcome = summarizeOutcome({race, result, course, times}, segments);
  // In a time zone west of the race, its own recording can fall on the day before `race.date`.
  const training = groupActivities(activities).filter(
    activity => !hasMember(activity, result.activityId),
  );
  const findings = {
    race,
    ...outcome,
    hasSplits: splits !== null,
    ...(splits && analyzeSplits({race, result, splits, checkpoints}, segments, outcome)),
    intake: measureIntake(result, nutritionSettings, outcome.elapsedS),
    carbsGPerH: nutritionSettings.carbsGPerH,
    buildUp: assessBuildUp(race, training),
    recovery: getRecoveryDays(outcome.reachedM),
    comparison: compareWithPreviousRace(race, outcome, results),
    nextRace,
  };
  findings.limiters = splits ? detectLimiters(findings) : [];
  findings.isUniformlySlow = detectUniformSlowdown(findings);
  findings.abandon = result.finishS ? null : explainAbandon(result, findings);
  findings.advice = selectAdvice(findings);
  return findings;
}
