// Beam search over the passes of the course near each fix.
import {createCourseIndex} from './createCourseIndex.js';
import {arePassesDistinct, createLapResolver} from './createLapResolver.js';
import {
  INITIAL_PACE,
  MAX_RUNNING_SPEED_M_PER_S,
  createPaceModel,
  isPaceSettled,
} from './createPaceModel.js';
import {
  advanceCandidates,
  createCandidate,
  isMatched,
  listInitialCandidates,
  selectBeam,
} from './matchCandidates.js';

const MIN_STEP_M = 10;
const MAX_MEASURED_SPEED_M_PER_S = 30;
const GAP_S = 60;
const SECTION_REACH_M = 1000;
const OFF_COURSE_OFFSET_M = 80;
const ON_COURSE_OFFSET_M = 50;
const OFF_COURSE_DELAY_MS = 15_000;
const START_LINE_M = 60;

// `isGapOpen` holds from a gap until the runner is matched again, and `isLateStart` from a first fix in
// mid-race until the runner's own pace has revised it.
const INITIAL_STATE = {
  candidates: [],
  anchor: null,
  timeMs: null,
  onCourseTimeMs: null,
  isOffCourse: false,
  isGapOpen: false,
  isLateStart: false,
  uncertainSinceMs: null,
};

function measureStep(state, paceModel, point, timeMs) {
  const durationS = Math.max(0, timeMs - state.timeMs) / 1000;
  const lengthM = Math.hypot(point.x - state.anchor.x, point.y - state.anchor.y);
  const credibleLengthM = Math.min(lengthM, MAX_MEASURED_SPEED_M_PER_S * durationS + MIN_STEP_M);
  const isGap = durationS > GAP_S;
  const [{progressM}] = state.candidates;
  return {
    isGap,
    lengthM: credibleLengthM,
    reachM: Math.max(credibleLengthM, MAX_RUNNING_SPEED_M_PER_S * durationS),
    gapEffortM: isGap ? paceModel.estimateGapEffortM(state.pace, progressM, durationS) : 0,
    measureEffortM: paceModel.measureEffortM,
  };
}

/** A distant section of the course, as after a wrong turn at a junction, is off course too. */
function updateOffCourse(state, {passes, progressM, timeMs}) {
  const maxOffsetM = state.isOffCourse ? ON_COURSE_OFFSET_M : OFF_COURSE_OFFSET_M;
  const reachM = progressM > 0 ? SECTION_REACH_M : Infinity;
  const isOnCourse = passes.some(
    pass => pass.offsetM <= maxOffsetM && Math.abs(pass.progressM - progressM) <= reachM,
  );
  const onCourseTimeMs = isOnCourse ? timeMs : (state.onCourseTimeMs ?? timeMs);
  return {onCourseTimeMs, isOffCourse: timeMs - onCourseTimeMs >= OFF_COURSE_DELAY_MS};
}

const hasJumped = (from, to) => Math.abs(to.progressM - from?.progressM) > SECTION_REACH_M;

const isOnOnlyPass = (passes, leader) =>
  passes.some(pass => pass.offsetM <= ON_COURSE_OFFSET_M) &&
  !passes.some(pass => arePassesDistinct(pass, leader));

/**
 * Matches fixes, in time order, to distances along `course`. `savedState` is an earlier `getState()`.
 * The race's `startMs` and finish time `targetS` are optional, and locate a first fix in mid-race.
 */
export function createCourseMatcher(course, savedState, {startMs = Infinity, targetS} = {}) {
  const {projectPoint, findPasses} = createCourseIndex(course);
  const paceModel = createPaceModel(course, targetS);
  const {measureEffortM} = paceModel;
  const laps = createLapResolver(course, projectPoint);
  const state = {...INITIAL_STATE, pace: INITIAL_PACE, ...savedState};
  const estimateEffortM = timeMs =>
    paceModel.estimateEffortSinceStartM(state.pace, (timeMs - startMs) / 1000);

  function matchFirstPoint(point, passes, timeMs) {
    const isLate = timeMs - startMs > GAP_S * 1000;
    const expectedEffortM = isLate ? estimateEffortM(timeMs) : 0;
    const candidates = selectBeam(
      listInitialCandidates(passes, point, {expectedEffortM, measureEffortM}),
    );
    const progressM = candidates[0]?.progressM ?? 0;
    const isLateStart = isLate && progressM > START_LINE_M;
    Object.assign(state, {candidates, anchor: point, isGapOpen: isLate, isLateStart});
    return progressM;
  }

  function matchNextPoint(point, passes, timeMs) {
    const step = measureStep(state, paceModel, point, timeMs);
    const candidates = selectBeam(advanceCandidates(state.candidates, passes, point, step));
    // A shorter step has no reliable direction, so it is answered but adds no evidence.
    if (step.lengthM >= MIN_STEP_M || step.isGap) Object.assign(state, {candidates, anchor: point});
    state.isGapOpen ||= step.isGap;
    return candidates[0].progressM;
  }

  function closeGap(timeMs) {
    const {candidates, isAmbiguous} = laps.commitToLap(state.candidates);
    Object.assign(state, {candidates, isGapOpen: false});
    if (isAmbiguous) state.uncertainSinceMs ??= timeMs;
  }

  function moveToPass(pass) {
    state.candidates = [createCandidate(pass, state.anchor)];
    state.pace = {...state.pace, anchor: null};
  }

  function reviseLateStart(passes, timeMs) {
    const [leader] = state.candidates;
    const expectedEffortM = estimateEffortM(timeMs);
    const measureErrorM = pass => Math.abs(measureEffortM(0, pass.progressM) - expectedEffortM);
    const nearest = laps
      .listOtherLaps(passes, leader)
      .reduce((best, pass) => (measureErrorM(pass) < measureErrorM(best) ? pass : best), leader);
    state.isLateStart = false;
    if (nearest !== leader) {
      moveToPass(nearest);
      state.uncertainSinceMs ??= timeMs;
    }
    return nearest.progressM;
  }

  function findProgressM(point, passes, timeMs) {
    const [previous] = state.candidates;
    const matchPoint = previous ? matchNextPoint : matchFirstPoint;
    const progressM = matchPoint(point, passes, timeMs);
    const [leader] = state.candidates;
    if (!leader || !isMatched(leader)) return progressM;
    if (state.isGapOpen) closeGap(timeMs);
    else if (hasJumped(previous, leader) && laps.listOtherLaps(passes, leader).length > 0)
      state.uncertainSinceMs ??= timeMs;
    if (isOnOnlyPass(passes, leader))
      Object.assign(state, {uncertainSinceMs: null, isLateStart: false});
    state.pace = paceModel.advancePace(state.pace, progressM, timeMs);
    return state.isLateStart && isPaceSettled(state.pace)
      ? reviseLateStart(passes, timeMs)
      : progressM;
  }

  return {
    /** `uncertainSinceMs` is the time of a choice between laps that nothing has confirmed, or null. */
    matchPosition({lat, lon, timeMs}) {
      const point = projectPoint(lat, lon);
      const passes = findPasses(point);
      const progressM = findProgressM(point, passes, timeMs);
      Object.assign(state, updateOffCourse(state, {passes, progressM, timeMs}), {timeMs});
      return {progressM, isOffCourse: state.isOffCourse, uncertainSinceMs: state.uncertainSinceMs};
    },
    /** Each `{progressM, lapNumber}` at which the course passes a position. */
    listPasses: ({lat, lon}) => laps.listDistinctPasses(findPasses(projectPoint(lat, lon))),
    /** Continues from `progressM`, which is a pass of the last matched position. */
    correctProgress(progressM, {lat, lon, timeMs}) {
      Object.assign(state, INITIAL_STATE, {anchor: projectPoint(lat, lon), timeMs});
      moveToPass({progressM});
    },
    getState: () => ({...state}),
  };
}
