// What the training before a race amounts to. An `entry` is `{race}` or a result, which may have:
// - `activityId`, its linked recording;
// - `prediction`, its saved record, which stands in for the activities of a source that is gone;
// - `training`, an earlier value of `summarizeTraining`, which stands in for activities that are not loaded.
import {listMembers} from '../activities/index.js';
import {DAY_MS, getRaceStartMs} from '../core/index.js';
import {suggestRaceType} from '../course/raceDefaults.js';
import {REFERENCE_RULES, findEvidentReference, hasAtLeast} from './classifyRuns.js';
import {estimateFitness} from './fitness.js';
import {buildReference, selectWindowReference} from './trainingHistory.js';

// The activities of other sources sync, so their absence means that the runner deleted them.
const UNSYNCED_SOURCES = ['strava', 'health'];
const MIN_TRAINING_RUN_COUNT = 3;

const hasSource = ({runs}, source) =>
  runs.some(({activity}) => listMembers(activity).some(member => member.source === source));

export const listUnsyncedSources = window =>
  UNSYNCED_SOURCES.filter(source => hasSource(window, source));

const getReferencePaceS = ({refTimeS, refEffortKm}) => refTimeS / refEffortKm;

const restoreReference = ({refActivityId, refStartAt, refEffortKm, refTimeS}) => ({
  activity: null,
  refActivityId,
  refStartAt,
  refEffortKm,
  refTimeS,
});

/** The training summary that a `prediction` record holds. */
export const restoreSavedTraining = prediction => ({
  reference: restoreReference(prediction),
  qualifyingCount: REFERENCE_RULES.minActivityCount,
  fitness: prediction.fitness,
  taggedFinishes: [],
});

const isFromSource = ({refActivityId}, source) => refActivityId?.startsWith(`${source}:`);

/** The sources that the saved prediction of `entry` drew on and that `window` no longer has. */
export function listMissingSources({race, prediction}, window) {
  if (!prediction) return [];
  const ageDays = (getRaceStartMs(race) - Date.parse(prediction.refStartAt)) / DAY_MS;
  // The record was saved for another race date.
  if (ageDays < 0 || ageDays > REFERENCE_RULES.windowDays) return [];
  return UNSYNCED_SOURCES.filter(
    source =>
      (prediction.sources?.includes(source) || isFromSource(prediction, source)) &&
      !hasSource(window, source),
  );
}

function selectReferenceOrSaved(entry, window) {
  const missingSources = listMissingSources(entry, window);
  if (missingSources.length === 0) return selectWindowReference(window);
  const isSavedMissing = missingSources.some(source => isFromSource(entry.prediction, source));
  const [reference = null] = [
    window.fastestRun && buildReference(window.fastestRun),
    isSavedMissing && restoreReference(entry.prediction),
  ]
    .filter(Boolean)
    .sort((left, right) => getReferencePaceS(left) - getReferencePaceS(right));
  return {reference, qualifyingCount: window.qualifyingCount};
}

/** The `reference` of `summarizeTraining` for a finish with its `startMs`, without the cost of its other fields. */
export function findPreRaceReference(history, entry, nowMs) {
  if (entry.training) return entry.training.reference;
  const runs = history.listPreRaceRuns(entry, nowMs);
  const evidentRun = listMissingSources(entry, {runs}).length === 0 && findEvidentReference(runs);
  if (evidentRun) return buildReference(evidentRun);
  return selectReferenceOrSaved(entry, history.createWindow(runs)).reference;
}

/** An activity that is tagged as a race, in the shape of a finish. */
function convertToFinish({activity, startMs}) {
  const {id, kind, distanceM, elevGainM, elevLossM} = activity;
  const type = kind === 'run' ? suggestRaceType({distanceM, elevGainM: elevGainM ?? 0}) : 'trail';
  return {
    race: {type, distanceM, elevGainM, elevLossM},
    activityId: id,
    startMs,
    finishS: activity.elapsedTimeS || activity.movingTimeS,
  };
}

/** `fitness` is null with too few activities that are not races; `taggedFinishes` then lists those. */
export function summarizeFitness({isRace, isLinked}, {validRuns, asOfMs}) {
  if (hasAtLeast(validRuns, MIN_TRAINING_RUN_COUNT, run => !isRace(run.activity))) {
    return {fitness: estimateFitness(validRuns, asOfMs), taggedFinishes: []};
  }
  const taggedRuns = validRuns.filter(({activity}) => activity.isRace && !isLinked(activity));
  return {fitness: null, taggedFinishes: taggedRuns.map(convertToFinish)};
}

/** `{reference, qualifyingCount, fitness, taggedFinishes}` of the pre-race `window` of `entry`. */
export function summarizeTraining(history, entry, window) {
  const savedFitness = listMissingSources(entry, window).length > 0 && entry.prediction.fitness;
  return {
    ...selectReferenceOrSaved(entry, window),
    ...summarizeFitness(history, window),
    ...(savedFitness && {fitness: savedFitness}),
  };
}
