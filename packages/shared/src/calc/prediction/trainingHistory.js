import {applyRaceElevation, groupActivities, hasMember, listMembers} from '../activities/index.js';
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

const getRunIndex = memoizeByIdentity(workouts => {
  const runs = workouts.map(createRun).reverse();
  // The sentinel makes `findFloorIndex` return the number of runs up to a time.
  const startsMs = [-Infinity].concat(runs.map(run => run.startMs));
  return {runs, startsMs, windowsByLinks: new Map()};
});

export const buildReference = ({activity}) => ({
  activity,
  refActivityId: activity.id ?? null,
  refStartAt: activity.startAt,
  refEffortKm: computeEffortKm(activity),
  refTimeS: activity.movingTimeS,
});

/**
 * Returns whether a run that began up to the start of `race` is its recording: the linked one, one
 * from a watch that started early, or one before a `race.startTime` that is later than the real start.
 */
function createRecordingCheck(race, activityId) {
  const raceStartMs = getRaceStartMs(race);
  const raceDayStartMs = getRaceTimeMs(race, race.date.slice(0, 10), '00:00');
  return ({activity, startMs}) =>
    startMs + (activity.elapsedTimeS ?? activity.movingTimeS) * 1000 > raceStartMs ||
    (startMs >= raceDayStartMs &&
      Math.abs(activity.distanceM / race.distanceM - 1) <= RACE_DISTANCE_TOLERANCE) ||
    (activityId != null && isWorkoutWithId(activity, activityId));
}

const isWorkoutWithId = (activity, id) =>
  activity.members.length > 1 ? hasMember(activity, id) : activity.id === id;

/**
 * Reads `activities` in windows of 180 days. A window is `{asOfMs, runs}`, with `runs` in ascending
 * order of start, and the fields of `classifyRuns`.
 */
export function createTrainingHistory({activities = [], results = []}) {
  const workouts = applyRaceElevation(groupActivities(activities), results);
  const {runs, startsMs, windowsByLinks} = getRunIndex(workouts);
  const linkedIds = new Set(results.map(result => result.activityId).filter(Boolean));
  const linksKey = [...linkedIds].sort().join();
  if (!windowsByLinks.has(linksKey)) windowsByLinks.set(linksKey, new Map());
  const windowsByKey = windowsByLinks.get(linksKey);

  const isLinked = activity => listMembers(activity).some(member => linkedIds.has(member.id));
  const isRace = activity => Boolean(activity.isRace) || isLinked(activity);
  const findRange = asOfMs =>
    [asOfMs - WINDOW_MS - 1, asOfMs].map(timeMs => findFloorIndex(startsMs, timeMs));
  const createWindow = (windowRuns, asOfMs) => ({
    asOfMs,
    runs: windowRuns,
    ...classifyRuns(windowRuns, isRace),
  });

  return {
    isLinked,
    isRace,
    createWindow,
    getWindow: asOfMs => createWindow(runs.slice(...findRange(asOfMs)), asOfMs),

    /** The window up to the start of `race`, or `nowMs` if that is earlier, without the race itself. */
    getPreRaceWindow({race, activityId}, nowMs = Infinity) {
      const startMs = getRaceStartMs(race);
      const asOfMs = Math.min(startMs, nowMs);
      const range = findRange(asOfMs);
      const key = [range, startMs, race.date, race.distanceM, activityId].join();
      if (!windowsByKey.has(key)) {
        const isRecording = createRecordingCheck(race, activityId);
        windowsByKey.set(key, createWindow(runs.slice(...range).filter(run => !isRecording(run))));
      }
      return {...windowsByKey.get(key), asOfMs};
    },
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
