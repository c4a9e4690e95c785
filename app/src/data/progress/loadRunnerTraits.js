import {
  DAY_MS,
  analyzeRace,
  assessTerrainAbility,
  classifyTerrain,
  getLocalWallClock,
  getRaceStartMs,
  listLinkedIds,
  listMembers,
  measureSplitsInSteps,
  sortResultsNewestFirst,
} from '@ridgepace/shared';
import {getActivity, listActivities} from '../activities/listActivities.js';
import {loadActivityTrack} from '../activities/loadActivityTrack.js';
import {loadStartPlan} from '../passages/startPlans.js';
import {listRaceResults} from '../prediction/raceResults.js';
import {getAnalysisInputs} from '../results/analysisInputs.js';
import {loadRaceHistory, loadRaceSplits} from '../results/loadRaceSplits.js';
import {runStepsAsync} from '../../lib/runStepsAsync.js';
import {LOADED_DAY_COUNT} from '../storage/openUserDatabase.js';

const RECORDING_COUNT = 3;
const MAX_TRAINING_RUN_COUNT = 8;

const recordingsByActivity = new WeakMap();

const getWindowStartMs = ({services}) => services.clock.getNowMs() - LOADED_DAY_COUNT * DAY_MS;

function listRecentResults(runtime) {
  return sortResultsNewestFirst(listRaceResults(runtime.database)).filter(
    ({race}) => getRaceStartMs(race) >= getWindowStartMs(runtime),
  );
}

// Traits only refine the profile and the plan, so a recording that cannot be loaded is left out.
async function loadRaceRecording(runtime, race) {
  const result = runtime.database.getRecord('raceResult', race.id);
  const measurement = await loadRaceSplits(runtime, race, result).catch(
    runtime.services.logger.createErrorHandler('traits:loadSplits', null),
  );
  return {race, result, ...measurement};
}

/** Measures a training run as a race without a course. */
async function loadTrainingRecording(runtime, activity) {
  if (recordingsByActivity.has(activity)) return recordingsByActivity.get(activity);
  const track = await loadActivityTrack(runtime, activity, {isLocalOnly: true}).catch(
    runtime.services.logger.createErrorHandler('traits:loadTrack', null),
  );
  if (!track) return {};
  const {date, time} = getLocalWallClock(activity.startAt);
  const race = {...activity, date, startTime: time};
  const result = {finishS: (track.timesMs.at(-1) - track.timesMs[0]) / 1000};
  const splits = await runStepsAsync(measureSplitsInSteps({race, result, track}), runtime.services);
  recordingsByActivity.set(activity, {splits});
  return recordingsByActivity.get(activity);
}

const hasRemoteTrack = (database, activity) =>
  listMembers(activity).some(
    ({id, source, isUnmeasured}) =>
      source === 'strava' && !isUnmeasured && !database.getRecord('cachedTrack', id),
  );

export async function downloadTracks(runtime, activities) {
  for (const activity of activities.slice(0, RECORDING_COUNT))
    await loadActivityTrack(runtime, activity);
}

/**
 * Climbing and descending ability from the latest recorded mountain races, then mountain runs. The tracks
 * of `remoteRuns` are on Strava, whose quota all athletes share, so only `downloadTracks` requests them.
 */
export async function loadTerrainAbility(runtime) {
  const isMountain = totals => classifyTerrain(totals) === 'mountain';
  const results = listRecentResults(runtime).filter(result => isMountain(result.race));
  const raceActivities = results
    .flatMap(listLinkedIds)
    .map(id => getActivity(runtime.database, id));
  const trainingRuns = listActivities(runtime.database).filter(
    activity =>
      ['run', 'trail'].includes(activity.kind) &&
      isMountain(activity) &&
      !activity.isExcluded &&
      !raceActivities.includes(activity) &&
      Date.parse(activity.startAt) >= getWindowStartMs(runtime),
  );
  const loaders = [
    ...results.map(result => () => loadRaceRecording(runtime, result.race)),
    ...trainingRuns
      .slice(0, MAX_TRAINING_RUN_COUNT)
      .map(activity => () => loadTrainingRecording(runtime, activity)),
  ];
  const recordings = [];
  for (const loadRecording of loaders) {
    const recording = await loadRecording();
    if (recording.splits) recordings.push(recording.splits);
    if (recordings.length === RECORDING_COUNT) break;
  }
  return {
    ...assessTerrainAbility(recordings),
    remoteRuns: trainingRuns.filter(activity => hasRemoteTrack(runtime.database, activity)),
  };
}

async function loadLatestLimiters(runtime) {
  const race = listRecentResults(runtime)[0]?.race;
  if (!race) return [];
  await loadRaceHistory(runtime, race);
  const recording = await loadRaceRecording(runtime, race);
  const startPlan = await loadStartPlan(runtime, race.id);
  if (!recording.result) return [];
  const {advice} = analyzeRace({
    ...recording,
    ...getAnalysisInputs(runtime.database, race.id),
    startPlan,
  });
  return advice.flatMap(({emphasis}) => emphasis ?? []);
}

/**
 * Resolves to `{climbingRatio, descendingRatio, limiters}` from the last 180 days. A ratio is time against the
 * runner's other terrain, so above 1 is a weakness; it is null without a recording. `limiters` are the
 * emphases of the advice from the latest race.
 */
export async function loadRunnerTraits(runtime) {
  const {climbing, descending} = await loadTerrainAbility(runtime);
  const limiters = await loadLatestLimiters(runtime);
  return {
    climbingRatio: climbing?.ratio ?? null,
    descendingRatio: descending?.ratio ?? null,
    limiters,
  };
}
