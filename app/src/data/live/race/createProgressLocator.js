import {
  INITIAL_GUARD,
  INITIAL_RACE_PROGRESS,
  advanceGuardedProgress,
  advanceRaceStart,
  correctRaceProgress,
  createCourseMatcher,
  isStartCredible,
  listSplitDistances,
} from '@ridgepace/shared';

// Bounds the time for which a corrected start blocks the screen.
const MAX_REPLAYED_POINT_COUNT = 4000;

/** `startDistanceM` is the distance that was recorded before the start. */
export const createRaceDetails = ({raceId, start, corrections = []}, startDistanceM = 0) => ({
  raceId,
  start,
  corrections,
  startDistanceM,
  progress: INITIAL_RACE_PROGRESS,
  guard: INITIAL_GUARD,
  isOffCourse: false,
  uncertainSinceMs: null,
});

/** Without a course, progress is the distance run, from which a ride must be subtracted. */
function subtractRide(details) {
  const {progress, guard, startDistanceM} = details;
  const rideM = guard.hold?.anchorM - progress.progressM;
  if (!(rideM > 0)) return details;
  const candidate = {...progress, timeMs: guard.hold.candidate.timeMs};
  const hold = {...guard.hold, anchorM: progress.progressM, candidate};
  return {...details, startDistanceM: startDistanceM + rideM, guard: {...guard, hold}};
}

/**
 * Computes a race recording's `details` from its points and from the runner's corrections.
 * `details.corrections` keeps each as its `progressM` and its point's `timeMs`.
 */
export function createProgressLocator() {
  let matcher = null;
  let matcherKey = null;

  function getMatcher(recording, {race, course, targetS}) {
    const {id, details, startMs} = recording;
    const courseId = race.course.id;
    const key = `${id}/${courseId}/${startMs}`;
    if (matcherKey !== key || (!details.matcherState && matcher.getState().timeMs !== null)) {
      matcherKey = key;
      matcher = createCourseMatcher(course, details.courseId === courseId && details.matcherState, {
        startMs: isStartCredible(race, recording) ? startMs : undefined,
        targetS,
      });
    }
    return matcher;
  }

  const listPasses = (recording, plan, point) =>
    getMatcher(recording, plan)
      .listPasses(point)
      .map(pass => ({...pass, progressM: pass.progressM * plan.profile.distanceScale}));

  /** Writes the matcher's fields to `details`, and returns the race distance of `point`. */
  function matchPoint(recording, plan, point, details) {
    if (!plan.course) return point.distanceM - details.startDistanceM;
    const match = getMatcher(recording, plan).matchPosition(point);
    details.courseId = plan.race.course.id;
    details.matcherState = matcher.getState();
    details.isOffCourse = match.isOffCourse && !details.progress.finishArrival;
    if (!details.progress.finishArrival) details.uncertainSinceMs = match.uncertainSinceMs;
    return match.progressM * plan.profile.distanceScale;
  }

  function advanceDetails(recording, plan, point) {
    const {details, startMs} = recording;
    if (point.timeMs <= startMs) return {...details, startDistanceM: point.distanceM};
    const matched = {...details};
    const matchedM = matchPoint(recording, plan, point, matched);
    const state = advanceGuardedProgress(details, {
      plan,
      startMs,
      point,
      matchedM,
      isOffCourse: matched.isOffCourse,
      uncertainSinceMs: details.uncertainSinceMs,
      isStartKnown: details.start.source !== 'press',
      isOnNewCourse: furthestM =>
        !plan.course ||
        listPasses({...recording, details: matched}, plan, point).every(
          pass => pass.progressM > furthestM,
        ),
    });
    Object.assign(matched, state);
    return plan.course ? matched : subtractRide(matched);
  }

  /** On a course, `requestedM` selects the nearest pass, because the runner moves while choosing. */
  function relocatePoint(recording, plan, point, requestedM) {
    if (!plan.course) return {matchedM: requestedM, startDistanceM: point.distanceM - requestedM};
    const measureErrorM = ({progressM}) => Math.abs(progressM - requestedM);
    const [{progressM} = {progressM: requestedM}] = listPasses(recording, plan, point).sort(
      (left, right) => measureErrorM(left) - measureErrorM(right),
    );
    matcher.correctProgress(progressM / plan.profile.distanceScale, point);
    return {
      matchedM: progressM,
      isOffCourse: false,
      uncertainSinceMs: null,
      courseId: plan.race.course.id,
      matcherState: matcher.getState(),
    };
  }

  function applyCorrection(recording, plan, point, requestedM) {
    const {details, startMs} = recording;
    const {matchedM, ...match} = relocatePoint(recording, plan, point, requestedM);
    const inputs = {plan, startMs, point, matchedM, uncertainSinceMs: details.uncertainSinceMs};
    const progress = {...correctRaceProgress(details.progress, inputs), seen: null};
    return {...details, ...match, progress, guard: INITIAL_GUARD};
  }

  /** Where the start detection takes the runner to be. Before the first match, every pass is possible. */
  function listStartPassesM(recording, plan, point, details) {
    if (recording.details.progress.timeMs === null)
      return listPasses({...recording, details}, plan, point).map(pass => pass.progressM);
    return details.guard.hold ? [] : [details.progress.progressM];
  }

  return {
    /** The `{startMs, details}` of `recording` after `point`. */
    advanceRecording(recording, plan, point) {
      const details = advanceDetails(recording, plan, point);
      if (!plan.course) return {startMs: recording.startMs, details};
      const {startMs, start, restartM} = advanceRaceStart(plan, recording, {
        listPassesM: () => listStartPassesM(recording, plan, point, details),
        point,
      });
      if (startMs === recording.startMs) return {startMs, details: Object.assign(details, {start})};
      const restarted = {...recording, startMs, details: createRaceDetails({...details, start})};
      return {
        startMs,
        details:
          restartM === null
            ? advanceDetails(restarted, plan, point)
            : applyCorrection(restarted, plan, point, restartM),
      };
    },

    /** The corrections open to the runner, ascending: passes of the course, or else markers and checkpoints. */
    listCorrections(recording, plan, units) {
      if (recording.details.progress.timeMs === null && !recording.details.guard.hold) return [];
      if (plan.course) return listPasses(recording, plan, recording.lastFix);
      return [
        ...plan.checkpoints.map(({id, distanceM}) => ({progressM: distanceM, checkpointId: id})),
        ...listSplitDistances(plan.profile.distanceM, units).map(progressM => ({progressM})),
      ].sort((left, right) => left.progressM - right.progressM);
    },

    /** Returns `details` with the runner at `progressM` at the last point. */
    addCorrection(recording, plan, progressM) {
      const point = {...recording.lastFix, distanceM: recording.odometer.distanceM};
      return {
        ...applyCorrection(recording, plan, point, progressM),
        corrections: [...recording.details.corrections, {timeMs: point.timeMs, progressM}],
      };
    },

    /** Computes `details` again from the recorded `points`, for a changed start or course. */
    replayPoints(recording, plan, points) {
      const {corrections} = recording.details;
      const correctedTimesMs = new Set(corrections.map(correction => correction.timeMs));
      const firstIndex = points.findLastIndex(point => point.timeMs <= recording.startMs) + 1;
      const stride = Math.ceil((points.length - firstIndex) / MAX_REPLAYED_POINT_COUNT);
      const isReplayed = ({timeMs}, index) =>
        index >= firstIndex &&
        ((points.length - 1 - index) % stride === 0 || correctedTimesMs.has(timeMs));
      let details = createRaceDetails(recording.details, points[firstIndex - 1]?.distanceM);
      for (const point of points.filter(isReplayed)) {
        details = advanceDetails({...recording, details}, plan, point);
        for (const {progressM} of corrections.filter(({timeMs}) => timeMs === point.timeMs)) {
          details = applyCorrection({...recording, details}, plan, point, progressM);
        }
      }
      return details;
    },
  };
}
