// The beam of the course matcher. docs/calculations/live.md explains the costs, which are in metres of
// unexplained movement.
import {interpolateSeries} from '../core/index.js';
import {SEARCH_RADIUS_M} from './createCourseIndex.js';

const BEAM_WIDTH = 12;
const MIN_CANDIDATE_SPACING_M = 20;
const GPS_NOISE_M = 10;
const UNMATCHED_COST_PER_M = 3;
const MISMATCH_SCALE_M = 600;
const REACH_TOLERANCE_M = 50;
const DETOUR_WEIGHT = 0.3;
const START_AREA_RADIUS_M = 1500;
const MAX_PLAN_LEAD_RATIO = 1.6;
// The fix that ends a gap says little about the way there, so it counts for at most these lengths.
const MAX_GAP_LENGTHS_M = {matched: 30, unmatched: 150};
const STOP_WEIGHT = 0.3;
const STOP_MISMATCH_PER_M = 3;
// A gap that ends where it began is more likely a stop than a whole number of laps.
const WHOLE_LAPS = {displacementsM: [60, 200], costs: [75, 0]};
const PACE_COST_SCALE = 80;
const MIN_PACE_DEVIATION_M = 50;
// Relative deviations of the effort covered unobserved. Stops make a shortfall the likelier error.
const GAP_SPREAD = {below: 0.12, above: 0.07};
const LATE_START_SPREAD = {below: 0.2, above: 0.15};

const computeMismatchCost = mismatchM =>
  // Concave, so that following another section for long enough outweighs a jump of any length.
  mismatchM > 0 ? MISMATCH_SCALE_M * Math.log1p(mismatchM / MISMATCH_SCALE_M) : 0;

const computeOffsetCostPerM = offsetM =>
  (UNMATCHED_COST_PER_M * Math.max(0, offsetM - GPS_NOISE_M)) / (SEARCH_RADIUS_M - GPS_NOISE_M);

/**
 * While it is unmatched, a candidate also sums `reachM`, the most that the runner can have covered,
 * `pathM`, the distance seen, and `gapEffortM`, the effort expected in gaps. The last two start undefined,
 * so that they are not stored, and all candidates have one object shape.
 */
export const createCandidate = ({progressM}, {x, y}, cost = 0) => ({
  progressM,
  x,
  y,
  cost,
  reachM: 0,
  pathM: undefined,
  gapEffortM: undefined,
});

export const isMatched = candidate => candidate.reachM === 0;

/** The cheaper explanation of unobserved time: running, with a Student's t error, or a stop indoors. */
function computeGapCost({advanceM, displacementM, effortM, expectedEffortM, spread}) {
  const errorM = effortM - expectedEffortM;
  const deviationM =
    MIN_PACE_DEVIATION_M + expectedEffortM * (errorM < 0 ? spread.below : spread.above);
  const stopMismatchM = Math.abs(advanceM - displacementM) + STOP_MISMATCH_PER_M * displacementM;
  return Math.min(
    PACE_COST_SCALE * Math.log1p((errorM / deviationM) ** 2 / 3) +
      interpolateSeries(WHOLE_LAPS.displacementsM, WHOLE_LAPS.costs, displacementM),
    STOP_WEIGHT * computeMismatchCost(stopMismatchM),
  );
}

/** `expectedEffortM` is the effort covered before the first fix, or 0 if the race begins with it. */
export function listInitialCandidates(passes, point, {expectedEffortM, measureEffortM}) {
  const displacementM = Math.hypot(point.x, point.y);
  // Near the start, a pass far along the course is the way to the start line, unless there was time to reach it.
  const maxProgressM = displacementM < START_AREA_RADIUS_M ? 3 * displacementM + 200 : Infinity;
  return passes.flatMap(pass => {
    const advanceM = pass.progressM;
    const effortM = measureEffortM(0, advanceM);
    if (advanceM > maxProgressM && effortM > MAX_PLAN_LEAD_RATIO * expectedEffortM) return [];
    const cost = expectedEffortM
      ? computeGapCost({
          advanceM,
          displacementM,
          effortM,
          expectedEffortM,
          spread: LATE_START_SPREAD,
        })
      : 0.1 * computeMismatchCost(advanceM);
    return createCandidate(pass, point, pass.offsetM + cost);
  });
}

const sumGapEffortM = (candidate, step) =>
  step.isGap ? (candidate.gapEffortM ?? 0) + step.gapEffortM : candidate.gapEffortM;

function computeMovementCost(candidate, pass, point, step) {
  const advanceM = pass.progressM - candidate.progressM;
  const displacementM = Math.hypot(point.x - candidate.x, point.y - candidate.y);
  const {pathM = 0} = candidate;
  const gapEffortM = sumGapEffortM(candidate, step);
  if (gapEffortM !== undefined) {
    const effortM = step.measureEffortM(candidate.progressM, pass.progressM);
    const expectedEffortM = Math.max(displacementM, gapEffortM + pathM);
    return computeGapCost({advanceM, displacementM, effortM, expectedEffortM, spread: GAP_SPREAD});
  }
  const directCost = computeMismatchCost(Math.abs(advanceM - displacementM));
  if (pathM === 0) return directCost;
  // A runner who kept parallel to the line has advanced by the distance run.
  const parallelCost = computeMismatchCost(Math.abs(advanceM - pathM - step.lengthM));
  return Math.min(directCost, parallelCost + DETOUR_WEIGHT * computeMismatchCost(pathM));
}

function computeTransitionCost(candidate, pass, point, step) {
  const reachM = candidate.reachM + step.reachM + REACH_TOLERANCE_M;
  return (
    computeMovementCost(candidate, pass, point, step) +
    computeMismatchCost(Math.abs(pass.progressM - candidate.progressM) - reachM)
  );
}

export function advanceCandidates(candidates, passes, point, step) {
  const getLengthM = kind =>
    Math.min(step.lengthM, step.isGap ? MAX_GAP_LENGTHS_M[kind] : Infinity);
  const matched = passes.map(pass => {
    let cost = Infinity;
    // Candidates are sorted by cost, and a transition never lowers it.
    for (const candidate of candidates) {
      if (candidate.cost >= cost) break;
      cost = Math.min(cost, candidate.cost + computeTransitionCost(candidate, pass, point, step));
    }
    return createCandidate(
      pass,
      point,
      cost + getLengthM('matched') * computeOffsetCostPerM(pass.offsetM),
    );
  });
  // An unmatched candidate keeps the progress at which the runner left the course.
  const unmatched = candidates.map(candidate => ({
    progressM: candidate.progressM,
    x: candidate.x,
    y: candidate.y,
    cost: candidate.cost + getLengthM('unmatched') * UNMATCHED_COST_PER_M,
    reachM: candidate.reachM + step.reachM,
    pathM: Math.round((candidate.pathM ?? 0) + (step.isGap ? 0 : step.lengthM)),
    gapEffortM: sumGapEffortM(candidate, step),
  }));
  return [...matched, ...unmatched];
}

export function selectBeam(candidates) {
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
