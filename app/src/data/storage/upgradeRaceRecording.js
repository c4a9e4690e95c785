import {INITIAL_GUARD, INITIAL_RACE_PROGRESS, createFurthest} from '@ridgepace/shared';

const RECORDING_KEY = 'scope/recording/recording';
// No later stop replaces a visit of this length.
const CONFIRMED_STOP_S = 1e6;

/** Version 1.0 has the sums of `pace` as `recentProgressM` and `recentDurationS`. */
const upgradeMatcherState = ({recentProgressM = 0, recentDurationS = 0, ...state}) => ({
  pace: {effortM: recentProgressM, durationS: recentDurationS, anchor: null},
  ...state,
});

function upgradeProgress({visits = {}, finishArrival, ...progress}) {
  const upgradeVisit = ({isConfirmed, ...visit}) =>
    isConfirmed ? {...visit, stoppedS: CONFIRMED_STOP_S} : visit;
  return {
    ...INITIAL_RACE_PROGRESS,
    ...progress,
    furthest: createFurthest(progress.progressM, progress.timeMs),
    visits: Object.fromEntries(
      Object.entries(visits).map(([id, visit]) => [id, upgradeVisit(visit)]),
    ),
    finishArrival: finishArrival && {...finishArrival, isEstimated: false},
  };
}

/** A recording has an `outcome` if the app was killed while saving it. */
function buildEnding({startMs, endMs, details: {outcome, progress}}) {
  const elapsedS = Math.max(1, Math.round((endMs - startMs) / 1000));
  return {
    outcome,
    startMs,
    endMs,
    isFinish: outcome === 'finished',
    finishS: elapsedS,
    reached: {distanceM: progress.progressM, elapsedS},
    question: null,
  };
}

/** The step from format 1 to 2 for a race that is being recorded. */
export async function upgradeRaceRecording(storage) {
  const stored = await storage.readValue(RECORDING_KEY);
  if (stored?.recording?.kind !== 'race') return {};
  const {recording} = stored;
  const {outcome, matcherState, corrections = [], ...previous} = recording.details;
  const source = recording.startMs === recording.createdMs ? 'press' : 'runner';
  const details = {
    uncertainSinceMs: null,
    ...previous,
    start: {source, expectedMs: recording.startMs, departure: null, lineMs: recording.startMs},
    progress: upgradeProgress(previous.progress),
    guard: INITIAL_GUARD,
    corrections: corrections.filter(correction => correction.progressM !== undefined),
    ...(matcherState && {matcherState: upgradeMatcherState(matcherState)}),
    ...(outcome && {ending: buildEnding(recording)}),
  };
  return {[RECORDING_KEY]: {...stored, recording: {...recording, details}}};
}
