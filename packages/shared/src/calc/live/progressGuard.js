// Lets progress follow the matched position only as far as the runner can have gone on foot. Otherwise
// progress is held, and the match continues in `hold.candidate` until it proves to be the race.
import {MINUTE_MS} from '../core/index.js';
import {INITIAL_TRAVEL, advanceTravel, isGapOnFoot, measureLeg} from '../track/travel.js';
import {getSettledSpeed} from './createPaceModel.js';
import {advanceFastStretch} from './fastStretch.js';
import {advanceRaceProgress, correctRaceProgress, moveRaceProgress} from './raceProgress.js';
import {ARRIVAL_RADIUS_M} from './stationVisits.js';

export const JUMP_M = 300;
export const MAX_FOOT_SPEED_M_PER_S = 6;
const SPEED_TOLERANCE_M = 40;
const MAX_SPRINT_M = 800;
const MIN_TURN_BACK_M = 100;
// The course can be this much longer than a parallel way beside it.
const DETOUR_RATIO = 1.3;
// A course file can have a loop of this length that the race leaves out.
const MAX_FILE_ERROR_M = 1000;
const MAX_GAP_PACE_RATIO = 1.5;
const MIN_OWN_PACE_SHARE = 0.1;
// A runner who has dropped out often reappears at the finish, at about the expected time.
const UNSEEN_FINISH = {minJumpM: 1000, maxRemainingM: 500};
// The matcher can revise the end of a jump within this distance.
const REVISION_M = 3000;
// Progress resumes after this much new course on foot.
export const RESUMPTION_M = {ride: 2000, jump: 1000};

/**
 * - `totals` sums the distance run with fixes and the time without. A progress has, as `seen`, their
 *   values when it was last on the course.
 * - `lastOnFoot` is the progress before a speed that may be a ride's, and `jump.before` that before a jump.
 * - `effortSpeed` is the runner's own, and `stretch` a part that is fast beside it; see fastStretch.js.
 * - `hold.reason` is 'ride', 'jump', or 'speed' while a ride is only suspected. A jump that
 *   `isWithinReach` is held only because it ends beside the finish.
 * - `skipped` is the furthest point before progress first resumed from a hold.
 * - `turned` is the point at which the runner turned back, until they are on new course again.
 * - `unseenAtM` is the furthest distance after the last stretch that was not followed on the course.
 */
export const INITIAL_GUARD = {
  travel: INITIAL_TRAVEL,
  totals: {runM: 0, gapS: 0, odometerM: null},
  lastOnFoot: null,
  effortSpeed: null,
  stretch: null,
  jump: null,
  hold: null,
  skipped: null,
  turned: null,
  unseenAtM: null,
};

const hasTurnedBack = ({furthest, progressM}) => furthest.progressM - progressM > MIN_TURN_BACK_M;

/** Whether the runner's pace so far covers the course from `fromM` to `toM` in `durationS`. */
function isWithinPace({plan, startMs, travel}, {furthest}, {fromM, toM, durationS}) {
  const {getEffortShare} = plan.profile;
  const share = getEffortShare(furthest.progressM);
  const sharePerS =
    share < MIN_OWN_PACE_SHARE ? Infinity : (1000 * share) / (furthest.timeMs - startMs);
  const [from, to] = [fromM, toM].map(plan.profile.getPointAt);
  const gap = {distanceM: Math.abs(toM - fromM), durationS, riseM: to.elevationM - from.elevationM};
  const neededS = Math.abs(getEffortShare(toM) - getEffortShare(fromM)) / sharePerS;
  return durationS > 0 && neededS <= MAX_GAP_PACE_RATIO * durationS && isGapOnFoot(travel, gap);
}

function isReachable(step, from, {runM, gapS}) {
  const {matchedM, point, startMs, isStartKnown} = step;
  const advanceM = matchedM - from.progressM;
  const unseenM = Math.abs(advanceM) - JUMP_M - DETOUR_RATIO * runM;
  if (unseenM <= 0) return true;
  if (from.furthest.progressM < JUMP_M) {
    const reachM = (MAX_FOOT_SPEED_M_PER_S * (point.timeMs - startMs)) / 1000;
    return unseenM <= reachM || (!isStartKnown && from.furthest.progressM === 0);
  }
  const toM = from.progressM + Math.sign(advanceM) * unseenM;
  return isWithinPace(step, from, {fromM: from.progressM, toM, durationS: gapS});
}

function isJumpReachable(step, from) {
  const {runM, gapS} = from.seen ?? INITIAL_GUARD.totals;
  return isReachable(step, from, {runM: step.totals.runM - runM, gapS: step.totals.gapS - gapS});
}

function isJumpCredible(step, from) {
  const {plan, matchedM} = step;
  const advanceM = matchedM - from.progressM;
  if (advanceM > 0 && advanceM <= MAX_FILE_ERROR_M && !hasTurnedBack(from)) return true;
  const isUnseenFinish =
    advanceM > UNSEEN_FINISH.minJumpM &&
    plan.profile.distanceM - matchedM < UNSEEN_FINISH.maxRemainingM;
  return !isUnseenFinish && isJumpReachable(step, from);
}

function holdProgress(step, progress, reason) {
  const {matchedM: anchorM, totals} = step;
  const candidate = moveRaceProgress(progress, step);
  const isWithinReach = reason === 'jump' && isJumpReachable(step, progress);
  return {
    progress,
    jump: null,
    hold: {reason, candidate, anchorM, anchorRunM: totals.runM, isWithinReach},
  };
}

function judgeJump(step, before) {
  if (!isJumpCredible(step, before)) return holdProgress(step, before, 'jump');
  const progress = advanceRaceProgress(before, step);
  const jump = {before, untilRunM: step.totals.runM + REVISION_M};
  const isFurther = progress.furthest.progressM > before.furthest.progressM;
  return {progress, jump, hold: null, ...(isFurther && {unseenAtM: progress.progressM})};
}

function advanceHold({progress, guard: {hold, skipped}}, step) {
  const {plan, matchedM, travel, isRiding, isJump, isOffCourse, isOnNewCourse} = step;
  if (isRiding) return holdProgress(step, progress, 'ride');
  const isBack =
    matchedM > progress.progressM - JUMP_M && matchedM < progress.furthest.progressM + JUMP_M;
  if (hold.reason !== 'speed' && plan.course && isBack && !isOffCourse && !travel.ride)
    return {progress: advanceRaceProgress(progress, step), hold: null};
  if (isJump && hold.reason === 'ride') return holdProgress(step, progress, 'ride');
  if (isJump && (!hold.candidate.finishArrival || isJumpCredible(step, progress)))
    return judgeJump(step, progress);

  const candidate = advanceRaceProgress(hold.candidate, step);
  if (hold.reason === 'speed') {
    if (travel.suspectSinceMs) return {hold: {...hold, candidate}};
    const durationS = (candidate.timeMs - progress.timeMs) / 1000;
    const isSprint =
      matchedM - progress.progressM < MAX_SPRINT_M ||
      isWithinPace(step, progress, {fromM: progress.progressM, toM: matchedM, durationS});
    return isSprint ? {progress: candidate, hold: null} : holdProgress(step, progress, 'ride');
  }
  // The way back from a turn in mid-course matches the return leg of an out-and-back.
  const anchorM = isOnNewCourse(progress.furthest.progressM) ? hold.anchorM : matchedM;
  return candidate.progressM - anchorM >= RESUMPTION_M[hold.reason] && !candidate.finishArrival
    ? {progress: candidate, hold: null, skipped: skipped ?? progress.furthest}
    : {hold: {...hold, candidate, anchorM}};
}

function advanceOnFoot({progress, guard: {lastOnFoot, jump}}, step) {
  const {point, matchedM, travel, totals, isRiding, isJump, isGap, uncertainSinceMs} = step;
  const onFoot = lastOnFoot ?? progress;
  const durationS = (point.timeMs - onFoot.timeMs) / 1000;
  if (isRiding) {
    // Noise in the altitude can look like a lift, but gains no distance.
    const isNoise =
      travel.ride.reason === 'lift' &&
      !step.isOffCourse &&
      isReachable(step, onFoot, {runM: 0, gapS: durationS});
    if (!isNoise) return holdProgress(step, onFoot, 'ride');
  }
  if (isJump && !isGap && jump) return judgeJump(step, jump.before);
  if (isJump && !isGap && uncertainSinceMs) return {progress: correctRaceProgress(progress, step)};
  if (isJump) return judgeJump(step, progress);

  const next = advanceRaceProgress(progress, step);
  const reachM = MAX_FOOT_SPEED_M_PER_S * durationS + SPEED_TOLERANCE_M;
  if (travel.suspectSinceMs && matchedM - onFoot.progressM > reachM)
    return {progress: onFoot, hold: {reason: 'speed', candidate: next, anchorRunM: totals.runM}};
  return {progress: next, jump: totals.runM < jump?.untilRunM ? jump : null};
}

function advanceTurn(turned, progress, {plan, isOnNewCourse}) {
  if (!turned) return plan.course && hasTurnedBack(progress) ? progress.furthest : null;
  const isBeyond = progress.progressM > turned.progressM + JUMP_M;
  return isBeyond && isOnNewCourse(turned.progressM) ? null : turned;
}

/** Closed parts are left out, so that the stored state does not grow. */
function advanceOpenTravel(previous, point) {
  const travel = advanceTravel(previous, point);
  return travel.closedParts.length > 0 ? {...travel, closedParts: []} : travel;
}

function advanceStretch({progress, guard: {stretch, effortSpeed, travel}}, {lastFix, ride}) {
  if (ride || !travel.lastFix) return null;
  if (lastFix === travel.lastFix) return stretch;
  return advanceFastStretch(stretch, measureLeg(travel.lastFix, lastFix), {effortSpeed, progress});
}

/**
 * The `{progress, guard}` after a point, from a `state` with those and the `matcherState`. `inputs` are
 * those of `advanceRaceProgress`, the matcher's `isOffCourse` and previous `uncertainSinceMs`,
 * `isStartKnown`, which is false while the start is only the press of a button, and
 * `isOnNewCourse(furthestM)`: whether the course first comes here after that.
 */
export function advanceGuardedProgress(state, inputs) {
  const {plan, point, startMs, matchedM, isOffCourse} = inputs;
  const previous = state.guard;
  if (state.progress.finishArrival)
    return {progress: advanceRaceProgress(state.progress, inputs), guard: previous};

  const current = previous.hold?.candidate ?? state.progress;
  const durationMs = point.timeMs - (current.timeMs ?? startMs);
  const isGap = durationMs > MINUTE_MS;
  const stepM = point.distanceM - (previous.totals.odometerM ?? point.distanceM);
  const totals = {
    runM: previous.totals.runM + (isGap ? 0 : stepM),
    gapS: previous.totals.gapS + (isGap ? durationMs / 1000 : 0),
    odometerM: point.distanceM,
  };
  const travel = advanceOpenTravel(previous.travel, point);
  const isRiding = travel.ride !== null && travel.ride.toMs !== previous.travel.ride?.toMs;
  const isJump = Boolean(plan.course) && Math.abs(matchedM - current.progressM) > JUMP_M;
  const step = Object.assign({travel, totals, isGap, isJump, isRiding}, inputs);

  const advanceState = previous.hold ? advanceHold : advanceOnFoot;
  const stretch = isGap ? null : advanceStretch(state, travel);
  const {progress = state.progress, ...changes} =
    stretch?.isRide && stretch.interruptionS === 0
      ? holdProgress(step, stretch.before, 'ride')
      : advanceState(state, step);
  const guard = Object.assign({}, previous, changes, {travel, totals, stretch});
  if (!stretch && !guard.hold) guard.effortSpeed = getSettledSpeed(state.matcherState);
  guard.turned = advanceTurn(previous.turned, progress, inputs);
  const isSuspect = !guard.hold && !isJump && (travel.suspectSinceMs || travel.ride);
  guard.lastOnFoot = isSuspect ? (previous.lastOnFoot ?? current) : null;

  // Fixes that end during a stop are no reason to think that the runner went further.
  const wasAdvancing = !previous.hold && current.timeMs - current.furthest.timeMs < MINUTE_MS;
  if (isGap && wasAdvancing && (stepM > ARRIVAL_RADIUS_M || point.isSegmentStart))
    guard.unseenAtM = progress.furthest.progressM;
  return {progress: guard.hold || isOffCourse ? progress : {...progress, seen: totals}, guard};
}
