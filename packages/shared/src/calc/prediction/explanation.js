import {getRaceStartMs, roundToMultiple} from '../core/index.js';
import {isConfirmedRun} from './classifyRuns.js';
import {computeConditionFactors} from './conditionFactors.js';
import {
  FITNESS_DISTANCE_KM,
  addFatigue,
  computeCourseFactor,
  computeDistanceFactor,
  computeFlatKm,
  measureCourse,
} from './fatigueModel.js';
import {estimateFinishTime} from './finishEstimate.js';
import {collectEvidence} from './finishTimes.js';
import {listBestRuns} from './fitness.js';

// In flat km, against the runner's longest effort.
const FAR_LONGER_RATIO = 2;

/**
 * The parts of the estimate as `{name, durationS}`, without those under half a minute. Running totals
 * are rounded before differences are taken, so the parts sum to the estimate as it is shown.
 */
function listSteps(race, {fitnessS, climbShare, resultFactor}, estimatedS) {
  const distanceKm = race.distanceM / 1000;
  const freshS = fitnessS * computeCourseFactor(measureCourse(race), climbShare);
  const totals = [
    ['pace', (fitnessS * distanceKm) / FITNESS_DISTANCE_KM],
    ['distance', fitnessS * computeDistanceFactor(distanceKm)],
    ['climbing', freshS],
    ['fatigue', addFatigue(freshS)],
  ];
  const factors = {results: resultFactor, ...computeConditionFactors(race)};
  for (const [name, factor] of Object.entries(factors)) {
    totals.push([name, totals.at(-1)[1] * factor]);
  }
  const roundTotal = totalS =>
    roundToMultiple(totalS === totals.at(-1)[1] ? estimatedS : totalS, 60);
  return totals
    .map(([name, totalS], index) => ({
      name,
      durationS: roundTotal(totalS) - roundTotal(totals[index - 1]?.[1] ?? 0),
    }))
    .filter(step => step.durationS !== 0);
}

/** The finishes by descending weight. `effectS` is null when the estimate rests on finishes alone. */
function listFinishEffects(race, {fitnessS, climbShare, resultFactor, terms}) {
  const trainingS = addFatigue(fitnessS * computeCourseFactor(measureCourse(race), climbShare));
  // This divides the change that all finishes make in proportion to their parts of its logarithm.
  const scaleS = trainingS * (resultFactor === 1 ? 1 : (resultFactor - 1) / Math.log(resultFactor));
  return [...terms]
    .sort((left, right) => right.weight - left.weight)
    .map(({finish, logEffect}) => ({
      ...finish,
      effectS: logEffect === null ? null : roundToMultiple(scaleS * logEffect, 60),
    }));
}

/** The part of its race that a DNF covered, with an even share of the gain. */
const getCoveredTotals = ({race, dnfKm}) => ({
  distanceM: 1000 * dnfKm,
  elevGainM: (race.elevGainM * 1000 * dnfKm) / race.distanceM,
});

/** `{distanceM, elevGainM}` of the runner's longest effort if the race is far longer, else null. */
function findExceededEffort({race, history, window, finishes, asOfMs}, results = []) {
  const efforts = [
    ...[window, history.getEarlierRuns(window)].flatMap(({validRuns}) =>
      validRuns.map(run => run.activity),
    ),
    ...finishes.map(finish => finish.race),
    ...results
      .filter(result => result.dnfKm > 0 && getRaceStartMs(result.race) < asOfMs)
      .map(getCoveredTotals),
  ];
  if (efforts.length === 0) return null;
  const longest = efforts.reduce((left, right) =>
    computeFlatKm(right) > computeFlatKm(left) ? right : left,
  );
  const {distanceM, elevGainM} = longest;
  return computeFlatKm(race) >= FAR_LONGER_RATIO * computeFlatKm(longest)
    ? {distanceM, elevGainM}
    : null;
}

/** The evidence behind `computeRaceTimes(inputs)`. Without an estimate, only the activities are listed. */
export function explainFinishEstimate(inputs) {
  const evidence = collectEvidence(inputs);
  const {race, window} = evidence;
  const {finishEstimate, fit} = estimateFinishTime(evidence);
  return {
    fitnessS: fit?.fitnessS ?? null,
    steps: fit ? listSteps(race, fit, finishEstimate.estimatedS) : [],
    runCount: fit?.runCount ?? 0,
    bestRuns: fit?.runCount > 0 ? listBestRuns(window.validRuns) : [],
    finishes: fit ? listFinishEffects(race, fit) : [],
    exceededEffort: fit && findExceededEffort(evidence, inputs.results),
    // A confirmed run stays listed, so that the answer can be taken back.
    doubtfulRuns: [
      ...window.recordingErrors,
      ...window.validRuns
        .filter(run => isConfirmedRun(run.activity))
        .map(({activity}) => ({activity, cause: 'confirmed'})),
    ].sort((left, right) => Date.parse(right.activity.startAt) - Date.parse(left.activity.startAt)),
  };
}
