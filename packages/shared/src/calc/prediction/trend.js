import {DAY_MS, roundToMultiple} from '../core/index.js';
import {estimateFinishTime} from './finishEstimate.js';
import {collectEvidence} from './finishTimes.js';
import {listBestRuns} from './fitness.js';
import {summarizeFitness} from './preRaceTraining.js';

export const TREND_DAY_COUNT = 182;
const WEEK_MS = 7 * DAY_MS;

/** To the minute, as it is shown; null without an estimate. */
function estimateShownS(state) {
  const {finishEstimate} = estimateFinishTime(state);
  return finishEstimate && roundToMultiple(finishEstimate.estimatedS, 60);
}

/** The inputs of `estimateFinishTime` as they were at `asOfMs`. */
function restoreState({race, history, finishes}, asOfMs) {
  const window = history.getWindow(asOfMs);
  return {
    race,
    asOfMs,
    window,
    training: summarizeFitness(history, window),
    finishes: finishes.filter(finish => finish.startMs <= asOfMs),
  };
}

/** The possible causes of the change between two states, each with the `state` that includes it and those before it. */
function listCauses(history, before, after) {
  const withWindow = window => {
    const {fitness, taggedFinishes} = summarizeFitness(history, window);
    const climbShare = (before.training.fitness ?? fitness)?.climbShare;
    const training = {fitness: fitness && {...fitness, climbShare}, taggedFinishes};
    return {...before, asOfMs: after.asOfMs, training};
  };
  const isNew = ({startMs}) => startMs > before.asOfMs;
  const keptRuns = after.window.runs.filter(run => !isNew(run));
  const expiredRun = listBestRuns(before.window.validRuns).find(run => !keptRuns.includes(run));
  const newBestRun = listBestRuns(after.window.validRuns).find(isNew);
  return [
    {
      cause: expiredRun ? {kind: 'expired', activity: expiredRun.activity} : {kind: 'ageing'},
      state: withWindow(history.createWindow(keptRuns, after.asOfMs)),
    },
    {
      cause: newBestRun ? {kind: 'run', activity: newBestRun.activity} : {kind: 'moreRuns'},
      state: withWindow(after.window),
    },
    {cause: {kind: 'climbing'}, state: {...after, finishes: before.finishes}},
    {cause: {kind: 'result', race: after.finishes.findLast(isNew)?.race}, state: after},
  ];
}

/** The cause that moved the estimate furthest in the direction of `differenceS`. */
function findMainCause(history, before, after, differenceS) {
  let previousS = before.estimatedS;
  return listCauses(history, before, after)
    .map(({cause, state}) => {
      const effectS = (estimateShownS(state) ?? previousS) - previousS;
      previousS += effectS;
      return {cause, share: effectS / differenceS};
    })
    .reduce((main, candidate) => (candidate.share > main.share ? candidate : main)).cause;
}

/**
 * The estimate of `computeRaceTimes(inputs)` as it was in each of the last 26 weeks, under today's
 * conditions. `weeks` holds `{asOfMs, estimatedS}` from the first week that has an estimate; a later
 * `estimatedS` can be null. `latestChange` is `{asOfMs, differenceS, kind, activity?, race?}` or null.
 */
export function buildEstimateTrend(inputs) {
  const evidence = collectEvidence(inputs);
  const weekCount = TREND_DAY_COUNT / 7;
  const states = Array.from({length: weekCount + 1}, (_, index) => {
    const weeksAgo = weekCount - index;
    const state =
      weeksAgo === 0 ? evidence : restoreState(evidence, evidence.asOfMs - weeksAgo * WEEK_MS);
    return {...state, estimatedS: estimateShownS(state)};
  });
  const knownStates = states.filter(state => state.estimatedS !== null);
  const changeIndex = knownStates.findLastIndex(
    (state, index) => index > 0 && state.estimatedS !== knownStates[index - 1].estimatedS,
  );
  const weeks = states
    .filter(state => state.asOfMs >= knownStates[0]?.asOfMs)
    .map(({asOfMs, estimatedS}) => ({asOfMs, estimatedS}));
  if (changeIndex < 0) return {weeks, latestChange: null};

  const [before, after] = knownStates.slice(changeIndex - 1);
  const differenceS = after.estimatedS - before.estimatedS;
  const cause = findMainCause(evidence.history, before, after, differenceS);
  return {weeks, latestChange: {asOfMs: after.asOfMs, differenceS, ...cause}};
}
