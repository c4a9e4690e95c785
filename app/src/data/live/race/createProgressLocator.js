import {
  INITIAL_RACE_PROGRESS,
  advanceRaceProgress,
  confirmArrival,
  correctRaceProgress,
  createCourseMatcher,
  isStartCredible,
  listSplitDistances,
  withdrawArrival,
} from '@ridgepace/shared';

// Bounds the time for which a corrected start blocks the screen.
const MAX_REPLAYED_POINT_COUNT = 4000;

export const createRaceDetails = (raceId, startDistanceM = 0) => ({
  raceId,
  startDistanceM,
  progress: INITIAL_RACE_PROGRESS,
  isOffCourse: false,
});

/**
 * Computes a race recording's `details` from its points and from the runner's corrections. A correction
 * is `{progressM?, checkpointId?, isWithdrawn?}`; `details.corrections` keeps each with its point's `timeMs`.
 */
export function createProgressLocator() {
  let matcher = null;
  let matcherKey = null;

  function getMatcher(recording, {race, course, targetS}) {
    const {id, details, startMs} = recording;
    const courseId = race.course.id;
    if (matcherKey !== `${id}/${courseId}` || !details.matcherState) {
      matcherKey = `${id}/${courseId}`;
      matcher = createCourseMatcher(course, details.courseId === courseId && details.matcherState, {
        startMs: isStartCredible(race, recording) ? startMs : undefined,
        targetS,
      });
    }
    return matcher;
  }

  function locatePoint(recording, plan, point) {
    const {details} = recording;
    if (!plan.course)
      return {progressM: point.distanceM - details.startDistanceM, isOffCourse: false};
    const {progressM, isOffCourse, uncertainSinceMs} = getMatcher(recording, plan).matchPosition(
      point,
    );
    return {
      progressM: progressM * plan.profile.distanceScale,
      isOffCourse: isOffCourse && !details.progress.finishArrival,
      uncertainSinceMs,
      courseId: plan.race.course.id,
      matcherState: matcher.getState(),
    };
  }

  function advanceDetails(recording, plan, point) {
    const {details, startMs} = recording;
    if (point.timeMs <= startMs) return {...details, startDistanceM: point.distanceM};
    const {progressM, ...match} = locatePoint(recording, plan, point);
    const progress = advanceRaceProgress(details.progress, {...plan, startMs, point, progressM});
    return {...details, ...match, progress};
  }

  const listPasses = (recording, plan, point) =>
    getMatcher(recording, plan)
      .listPasses(point)
      .map(pass => ({...pass, progressM: pass.progressM * plan.profile.distanceScale}));

  /** On a course, `requestedM` selects the nearest pass, because the runner moves while choosing. */
  function relocatePoint(recording, plan, point, requestedM) {
    if (!plan.course) return {progressM: requestedM, startDistanceM: point.distanceM - requestedM};
    const measureErrorM = ({progressM}) => Math.abs(progressM - requestedM);
    const [{progressM} = {progressM: requestedM}] = listPasses(recording, plan, point).sort(
      (left, right) => measureErrorM(left) - measureErrorM(right),
    );
    matcher.correctProgress(progressM / plan.profile.distanceScale, point);
    return {
      progressM,
      isOffCourse: false,
      uncertainSinceMs: null,
      matcherState: matcher.getState(),
    };
  }

  function applyCorrection(recording, plan, point, correction) {
    let {details} = recording;
    if (correction.progressM !== undefined) {
      const {progressM, ...match} = relocatePoint(recording, plan, point, correction.progressM);
      const {uncertainSinceMs} = details;
      const progress = correctRaceProgress(details.progress, {
        ...plan,
        point,
        progressM,
        uncertainSinceMs,
      });
      details = {...details, ...match, progress};
    }
    const updateArrival = correction.isWithdrawn ? withdrawArrival : confirmArrival;
    return correction.checkpointId
      ? {...details, progress: updateArrival(details.progress, correction.checkpointId)}
      : details;
  }

  return {
    advanceDetails,

    /** The corrections open to the runner, ascending: passes of the course, or else markers and checkpoints. */
    listCorrections(recording, plan, units) {
      if (recording.details.progress.timeMs === null) return [];
      if (plan.course) return listPasses(recording, plan, recording.lastFix);
      return [
        ...plan.checkpoints.map(({id, distanceM}) => ({progressM: distanceM, checkpointId: id})),
        ...listSplitDistances(plan.profile.distanceM, units).map(progressM => ({progressM})),
      ].sort((left, right) => left.progressM - right.progressM);
    },

    /** Returns `details` after a correction at the last point. */
    addCorrection(recording, plan, {progressM, checkpointId, isWithdrawn}) {
      const point = {...recording.lastFix, distanceM: recording.odometer.distanceM};
      const correction = {timeMs: point.timeMs, progressM, checkpointId, isWithdrawn};
      return {
        ...applyCorrection(recording, plan, point, correction),
        corrections: [...(recording.details.corrections ?? []), correction],
      };
    },

    /** Computes `details` again from the recorded `points`. */
    replayPoints(recording, plan, points) {
      const {corrections = []} = recording.details;
      const correctedTimesMs = new Set(corrections.map(correction => correction.timeMs));
      const firstIndex = points.findLastIndex(point => point.timeMs <= recording.startMs) + 1;
      const stride = Math.ceil((points.length - firstIndex) / MAX_REPLAYED_POINT_COUNT);
      const isReplayed = ({timeMs}, index) =>
        index >= firstIndex &&
        ((points.length - 1 - index) % stride === 0 || correctedTimesMs.has(timeMs));
      let details = {
        ...createRaceDetails(plan.race.id, points[firstIndex - 1]?.distanceM),
        corrections,
      };
      for (const point of points.filter(isReplayed)) {
        details = advanceDetails({...recording, details}, plan, point);
        for (const correction of corrections.filter(({timeMs}) => timeMs === point.timeMs)) {
          details = applyCorrection({...recording, details}, plan, point, correction);
        }
      }
      return details;
    },
  };
}
