import {applyRaceElevation, groupActivities, hasMember, listMembers} from '../activities/index.js';
import {listLinkedIds} from '../analysis/resultTotals.js';
import {
  DAY_MS,
  computeEffortKm,
  findFloorIndex,
  getRaceStartMs,
  getRaceTimeMs,
  memoizeByIdentity,
} from '../core/index.js';
import {REFERENCE_RULES, classifyRuns, createRun} from './classifyRuns.js';

const WINDOW_MS = REFERENCE_RULES.windowDays * DAY_MS;
const RACE_DISTANCE_TOLERANCE = 0.1;

/** Returns `listRuns(afterMs, toMs)`, which measures a workout only when it is first listed. */
const getRunReader = memoizeByIdentity(workouts => {
  const runs = new Array(workouts.length).fill(null);
  // The sentinel makes `findFloorIndex` return the number of workouts up to a time.
  const startsMs = workouts
    .map(({startAt}) => Date.parse(startAt))
    .concat(-Infinity)
    .reverse();
  return function listRuns(afterMs, toMs) {
    const fromIndex = findFloorIndex(startsMs, afterMs);
    const toIndex = findFloorIndex(startsMs, toMs);
    for (let index = fromIndex; index < toIndex; index++) {
      runs[index] ??= createRun(workouts[workouts.length - 1 - index], startsMs[index + 1]);
    }
    return runs.slice(fromIndex, toIndex);
  };
});

export const buildReference = ({activity}) => ({
  activity,
  refActivityId: activity.id ?? null,
  refStartAt: activity.startAt,
  refEffortKm: computeEffortKm(activity),
  refTimeS: activity.movingTimeS,
});

/**
 * `runs`, which began up to the start of `race`, without its recording: the linked one, one from a watch
 * that started early, or one before a `race.startTime` that is later than the real start.
 */
function removeRecording(runs, {race, activityId, startMs: raceStartMs}) {
  const raceDayStartMs = getRaceTimeMs(race, race.date.slice(0, 10), '00:00');
  const isRecording = ({activity, startMs}) =>
    startMs + (activity.elapsedTimeS ?? activity.movingTimeS) * 1000 > raceStartMs ||
    (startMs >= raceDayStartMs &&
      Math.abs(activity.distanceM / race.distanceM - 1) <= RACE_DISTANCE_TOLERANCE);
  const lastDayIndex = runs.findLastIndex(run => run.startMs < raceStartMs - DAY_MS) + 1;
  const unmatchedRuns = runs
    .slice(0, lastDayIndex)
    .concat(runs.slice(lastDayIndex).filter(run => !isRecording(run)));
  if (activityId == null) return unmatchedRuns;
  return unmatchedRuns.filter(
    ({activity}) =>
      activity.id !== activityId &&
      (activity.members.length === 1 || !hasMember(activity, activityId)),
  );
}

/**
 * Reads `activities` in windows of 180 days. A window is `{asOfMs, runs}`, with `runs` in ascending
 * order of start, and the fields of `classifyRuns`.
 */
export function createTrainingHistory({activities = [], results = []}) {
  const workouts = applyRaceElevation(groupActivities(activities), results);
  const listRuns = getRunReader(workouts);
  const linkedIds = new Set(results.flatMap(listLinkedIds));

  const isLinked = activity => listMembers(activity).some(member => linkedIds.has(member.id));
  const isRace = activity => Boolean(activity.isRace) || isLinked(activity);
  const listWindowRuns = asOfMs => listRuns(asOfMs - WINDOW_MS - 1, asOfMs);
  const createWindow = (windowRuns, asOfMs) => ({
    asOfMs,
    runs: windowRuns,
    ...classifyRuns(windowRuns, isRace),
  });

  /** The runs up to the start of `race`, or `nowMs` if that is earlier, without the race itself. */
  function listPreRaceRuns({race, activityId, startMs}, nowMs = Infinity) {
    return removeRecording(listWindowRuns(Math.min(startMs, nowMs)), {race, activityId, startMs});
  }

  return {
    isLinked,
    isRace,
    createWindow,
    listPreRaceRuns,
    getWindow: asOfMs => createWindow(listWindowRuns(asOfMs), asOfMs),
    getPreRaceWindow({race, activityId}, nowMs = Infinity) {
      const startMs = getRaceStartMs(race);
      const runs = listPreRaceRuns({race, activityId, startMs}, nowMs);
      return createWindow(runs, Math.min(startMs, nowMs));
    },
    /** Everything before a window, as one window. */
    getEarlierRuns: ({asOfMs}) => createWindow(listRuns(-Infinity, asOfMs - WINDOW_MS - 1), asOfMs),
  };
}

/** `{reference, qualifyingCount}` of a window; `reference` is null with too few qualifying workouts. */
export function selectWindowReference({fastestRun, qualifyingCount}) {
  const isSufficient = qualifyingCount >= REFERENCE_RULES.minActivityCount;
  return {reference: isSufficient ? buildReference(fastestRun) : null, qualifyingCount};
}

/** The qualifying workout with the best effort-km pace in the 180 days up to `nowMs`. */
export const selectReference = inputs =>
  selectWindowReference(createTrainingHistory(inputs).getWindow(inputs.nowMs));
