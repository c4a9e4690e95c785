// Beam search over the passes of the course near each fix. docs/calculations/live.md explains the costs,
// which are in metres of unexplained movement.
import {clampNumber} from '../core/index.js';
import {SEARCH_RADIUS_M, createCourseIndex} from './createCourseIndex.js';

const BEAM_WIDTH = 12;
const MIN_CANDIDATE_SPACING_M = 20;
const MIN_STEP_M = 10;
const GPS_NOISE_M = 10;
const UNMATCHED_COST_PER_M = 3;
const MISMATCH_SCALE_M = 600;
const MAX_RUNNING_SPEED_M_PER_S = 7;
const MAX_MEASURED_SPEED_M_PER_S = 30;
const REACH_TOLERANCE_M = 50;
const GAP_S = 60;
const GAP_MISMATCH_WEIGHT = 0.3;
const STOP_RADIUS_M = 60;
const STOP_MISMATCH_PER_M = 3;
const SPEED_TIME_CONSTANT_S = 1200;
const START_AREA_RADIUS_M = 1500;
const SECTION_REACH_M = 1000;
const OFF_COURSE_OFFSET_M = 80;
const ON_COURSE_OFFSET_M = 50;
const OFF_COURSE_DELAY_MS = 15_000;

const INITIAL_STATE = {
  candidates: [],
  anchor: null,
  timeMs: null,
  onCourseTimeMs: null,
  isOffCourse: false,
  recentProgressM: 0,
  recentDurationS: 0,
};

/** Concave, so that following another section for long enough outweighs a jump of any length. */
const computeMismatchCost = mismatchM =>
  mismatchM > 0 ? MISMATCH_SCALE_M * Math.log1p(mismatchM / MISMATCH_SCALE_M) : 0;

const computeOffsetCostPerM = offsetM =>
  (UNMATCHED_COST_PER_M * Math.max(0, offsetM - GPS_NOISE_M)) / (SEARCH_RADIUS_M - GPS_NOISE_M);

const createCandidate = ({progressM}, {x, y}, cost) => ({progressM, x, y, cost, reachM: 0});

/** Near the start, a pass far along the course is the way to the start line, not a late start. */
function listInitialCandidates(passes, point) {
  const startDistanceM = Math.hypot(point.x, point.y);
  const maxProgressM = startDistanceM < START_AREA_RADIUS_M ? 3 * startDistanceM + 200 : Infinity;
  return passes
    .filter(pass => pass.progressM <= maxProgressM)
    .map(pass =>
      createCandidate(pass, point, pass.offsetM + 0.1 * computeMismatchCost(pass.progressM)),
    );
}

function measureStep(state, point, timeMs) {
  const durationS = Math.max(0, timeMs - state.timeMs) / 1000;
  const lengthM = Math.hypot(point.x - state.anchor.x, point.y - state.anchor.y);
  const credibleLengthM = Math.min(lengthM, MAX_MEASURED_SPEED_M_PER_S * durationS + MIN_STEP_M);
  const isGap = durationS > GAP_S;
  // A gap that ends where it began is more likely a stop than a whole number of laps.
  const hasRunUnobserved = isGap && lengthM > STOP_RADIUS_M && state.recentDurationS > 0;
  return {
    durationS,
    isGap,
    lengthM: credibleLengthM,
    reachM: Math.max(credibleLengthM, MAX_RUNNING_SPEED_M_PER_S * durationS),
    unobservedM: hasRunUnobserved ? (durationS * state.recentProgressM) / state.recentDurationS : 0,
  };
}

function computeTransitionCost(candidate, pass, point, step) {
  const advanceM = pass.progressM - candidate.progressM;
  const displacementM = Math.hypot(point.x - candidate.x, point.y - candidate.y);
  // A gap may also be a stop indoors, after which the first fix is a little further on.
  const mismatchM = Math.min(
    Math.abs(advanceM - Math.max(displacementM, step.unobservedM)),
    Math.abs(advanceM - displacementM) + STOP_MISMATCH_PER_M * displacementM,
  );
  const unreachableM = Math.abs(advanceM) - candidate.reachM - step.reachM - REACH_TOLERANCE_M;
  return (
    computeMismatchCost(mismatchM) * (step.isGap ? GAP_MISMATCH_WEIGHT : 1) +
    computeMismatchCost(unreachableM)
  );
}

function advanceCandidates(candidates, passes, point, step) {
  const matched = passes.map(pass => {
    let cost = Infinity;
    // Candidates are sorted by cost, and a transition never lowers it.
    for (const candidate of candidates) {
      if (candidate.cost >= cost) break;
      cost = Math.min(cost, candidate.cost + computeTransitionCost(candidate, pass, point, step));
    }
    return createCandidate(pass, point, cost + step.lengthM * computeOffsetCostPerM(pass.offsetM));
  });
  // An unmatched candidate keeps the progress at which the runner left the course.
  const unmatched = candidates.map(candidate => ({
    ...candidate,
    cost: candidate.cost + step.lengthM * UNMATCHED_COST_PER_M,
    reachM: candidate.reachM + step.reachM,
  }));
  return [...matched, ...unmatched];
}

function selectBeam(candidates) {
  const beam = [];
  for (const candidate of candidates.sort((left, right) => left.cost - right.cost)) {
    const isDistinct = beam.every(
      other => Math.abs(other.progressM - candidate.progressM) >= MIN_CANDIDATE_SPACING_M,
    );
    if (isDistinct) beam.push({...candidate, cost: candidate.cost - candidates[0].cost});
    if (beam.length === BEAM_WIDTH) break;
  }
  return beam;
}

function updateRecentSpeed(state, advanceM, step) {
  const decay = Math.exp(-step.durationS / SPEED_TIME_CONSTANT_S);
  return {
    recentProgressM:
      state.recentProgressM * decay + clampNumber(advanceM, -step.reachM, step.reachM),
    // The wait on the start line is not part of the pace.
    recentDurationS:
      state.candidates[0].progressM < STOP_RADIUS_M
        ? step.durationS
        : state.recentDurationS * decay + step.durationS,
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

/** Matches fixes, in time order, to distances along `course`. `savedState` is an earlier `getState()`. */
export function createCourseMatcher(course, savedState) {
  const {projectPoint, findPasses} = createCourseIndex(course);
  const state = {...INITIAL_STATE, ...savedState};

  function findProgressM(point, passes, timeMs) {
    const [previous] = state.candidates;
    if (!previous) {
      state.candidates = selectBeam(listInitialCandidates(passes, point));
      state.anchor = point;
      return state.candidates[0]?.progressM ?? 0;
    }
    const step = measureStep(state, point, timeMs);
    const candidates = selectBeam(advanceCandidates(state.candidates, passes, point, step));
    // A shorter step has no reliable direction, so it is answered but adds no evidence.
    const isEvidence = step.lengthM >= MIN_STEP_M || step.isGap;
    const advanceM = isEvidence ? candidates[0].progressM - previous.progressM : 0;
    Object.assign(state, updateRecentSpeed(state, advanceM, step));
    if (isEvidence) Object.assign(state, {candidates, anchor: point});
    return candidates[0].progressM;
  }

  return {
    matchPosition({lat, lon, timeMs}) {
      const point = projectPoint(lat, lon);
      const passes = findPasses(point);
      const progressM = findProgressM(point, passes, timeMs);
      Object.assign(state, updateOffCourse(state, {passes, progressM, timeMs}), {timeMs});
      return {progressM, isOffCourse: state.isOffCourse};
    },
    getState: () => ({...state}),
  };
}
