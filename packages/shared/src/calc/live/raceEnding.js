// What a recording says about the result, and what only the runner can say.
import {MINUTE_MS, computeDistanceM} from '../core/index.js';
import {createPaceModel} from './createPaceModel.js';
import {isFinishDue, selectFinish, selectFinishBySpeed} from './finishApproach.js';
import {JUMP_M, RESUMPTION_M} from './progressGuard.js';
import {MIN_REST_MS, REST_RADIUS_M} from './raceProgress.js';
import {START_TOLERANCE_MS, isStartFinal} from './raceStart.js';
import {STATION_LENGTH_M} from './stationVisits.js';

// With more than this share of the distance left, Finish was probably pressed by mistake.
const MAX_REMAINING_SHARE = 0.05;
// Without fixes, a finish is believed from this share of the time that the rest should take.
const MIN_UNSEEN_TIME_SHARE = 0.5;
const MAX_SILENCE_MS = MINUTE_MS;
// A vehicle can follow the course this far before it is faster than a runner.
const BOARDING_M = 500;
// Runners begin faster than they go on more often than slower.
const JOIN_TOLERANCE_SHARES = {faster: 0.3, slower: 0.15};
// The matcher prefers progress, so it follows a later stretch that lies this near to the way back.
const RETRACE = {maxOffsetM: 70, minLengthM: 100, stepM: 20};

const createQuestion = (code, alternative = null) => ({code, alternative});

/** The last rest, if the furthest point is only drift from it or the start of a ride; else that point. */
function selectLastAdvance({progress: {furthest, progressM, timeMs}, guard: {hold}}) {
  const {rest} = furthest;
  const beyondM = furthest.progressM - rest?.progressM;
  const isBack = Math.abs(progressM - rest?.progressM) < REST_RADIUS_M;
  const isDrift = beyondM < (isBack ? STATION_LENGTH_M : REST_RADIUS_M);
  if (isDrift) return rest;
  if (hold?.reason !== 'ride') return furthest;
  if (timeMs - furthest.timeMs >= MIN_REST_MS) return {...furthest, progressM: furthest.markM};
  return beyondM < BOARDING_M ? rest : furthest;
}

/** The furthest `{distanceM, timeMs}` by the fixes or, if one is as far, by a passage. */
function selectReached(details, {stations}) {
  const furthest = selectLastAdvance(details);
  const distanceM = Math.min(furthest.progressM, stations.at(-1).distanceM);
  const station = stations.findLast(({source}) => source !== null && source !== 'gps');
  return station?.distanceM > distanceM - STATION_LENGTH_M
    ? {distanceM: station.distanceM, timeMs: station.arrivalMs ?? station.departureMs}
    : {distanceM, timeMs: furthest.timeMs};
}

/** Counts from the last tap, because a runner who forgets Out seems to be at that station still. */
function isTooEarlyByTaps({stations, lastSeenMs}, startMs, nowMs) {
  const {expectedMs} = stations.at(-1);
  const last = stations.findLast(({source}) => source !== null);
  const sinceMs = nowMs - (last?.departureMs ?? last?.arrivalMs ?? startMs);
  return (
    expectedMs === null || sinceMs < MIN_UNSEEN_TIME_SHARE * (expectedMs - (lastSeenMs ?? startMs))
  );
}

function assessFinish({recording, plan, outlook, nowMs}) {
  const {progress, guard, uncertainSinceMs} = recording.details;
  const line = outlook.stations.at(-1);
  if (line.arrivalMs !== null && line.source !== 'gps') return {timeMs: line.arrivalMs};
  if (recording.isGpsOff) {
    const isShort = isTooEarlyByTaps(outlook, recording.startMs, nowMs);
    return {timeMs: nowMs, question: isShort ? createQuestion('short') : null};
  }

  const finish = plan.course && selectFinish(progress, nowMs);
  if (finish) {
    const {timeMs, otherTimeMs, isEstimated} = finish;
    const laterM = recording.odometer.distanceM - progress.finishArrival?.distanceM;
    if (isEstimated) return {timeMs, question: createQuestion('lineUnseen')};
    if (uncertainSinceMs && laterM > JUMP_M)
      return {timeMs, question: createQuestion('lap', {timeMs: nowMs})};
    return {timeMs, question: otherTimeMs && createQuestion('line', {timeMs: otherTimeMs})};
  }
  const heldFinish = guard.hold?.reason === 'jump' && selectFinish(guard.hold.candidate, nowMs);
  if (heldFinish) {
    const isSeen = guard.hold.isWithinReach && !heldFinish.isEstimated && !heldFinish.otherTimeMs;
    return {timeMs: heldFinish.timeMs, question: isSeen ? null : createQuestion('lineUnseen')};
  }

  const remainingShare = 1 - progress.furthest.progressM / line.distanceM;
  if (remainingShare > MAX_REMAINING_SHARE)
    return {timeMs: nowMs, question: createQuestion('short')};
  const unseen = {timeMs: nowMs, question: createQuestion('lineUnseen')};
  if (plan.course) return isFinishDue(progress, nowMs) ? {timeMs: nowMs} : unseen;
  const {timeMs, otherTimeMs} = selectFinishBySpeed(progress, nowMs);
  if (otherTimeMs) return {timeMs, question: createQuestion('line', {timeMs: otherTimeMs})};
  return remainingShare < -MAX_REMAINING_SHARE ? unseen : {timeMs};
}

const convertToAlternative = ({progressM, timeMs}) => ({distanceM: progressM, timeMs});

/** Beside a turnaround or a hairpin, the way back from the last rest matches the course beyond it. */
function isRetracedSinceRest({hasCourse, getPointAt}, {progressM, rest}) {
  if (!hasCourse || !rest || progressM - rest.progressM < RETRACE.minLengthM) return false;
  const {lat, lon} = getPointAt(progressM);
  const mirroredM = 2 * rest.progressM - progressM;
  const toM = Math.min(rest.progressM, mirroredM + STATION_LENGTH_M);
  for (let alongM = mirroredM - STATION_LENGTH_M; alongM < toM; alongM += RETRACE.stepM) {
    const point = getPointAt(alongM);
    if (computeDistanceM(lat, lon, point.lat, point.lon) < RETRACE.maxOffsetM) return true;
  }
  return false;
}

function findDistanceQuestion({recording, plan, nowMs}) {
  const {progress, guard, uncertainSinceMs} = recording.details;
  const {hold, jump, skipped, turned, unseenAtM} = guard;
  const furthestM = progress.furthest.progressM;
  if (recording.isGpsOff) return createQuestion('lastStation');
  if (progress.finishArrival) return createQuestion('lineReached');
  if (skipped) return createQuestion('skipped', convertToAlternative(skipped));
  if (furthestM - turned?.progressM > STATION_LENGTH_M)
    return createQuestion('turned', convertToAlternative(turned));
  if (hold?.reason !== 'ride' && isRetracedSinceRest(plan.profile, progress.furthest))
    return createQuestion('turned', convertToAlternative(progress.furthest.rest));
  if (unseenAtM !== null && furthestM - unseenAtM < JUMP_M) {
    const other = hold?.reason === 'jump' ? hold.candidate : jump?.before;
    const isDistinct = Math.abs(other?.furthest.progressM - furthestM) > JUMP_M;
    return createQuestion('gap', isDistinct ? convertToAlternative(other.furthest) : null);
  }
  const isSilent = !hold && nowMs - (progress.timeMs ?? recording.startMs) > MAX_SILENCE_MS;
  if (isSilent && furthestM - progress.progressM < JUMP_M) return createQuestion('gap');
  return uncertainSinceMs < progress.furthest.timeMs && uncertainSinceMs
    ? createQuestion('lap')
    : null;
}

/** Compares the start with the departure from the line or, if that was not seen, with the pace since. */
function findStartQuestion({recording: {startMs, createdMs, isGpsOff, details}, plan}) {
  const {lineMs, joined} = details.start;
  if (isStartFinal(details.start)) return null;
  if (isGpsOff && createdMs - startMs > START_TOLERANCE_MS)
    return createQuestion('startPress', {startMs: createdMs});
  if (!joined) {
    const isLate = lineMs !== null && lineMs - startMs > START_TOLERANCE_MS;
    return isLate ? createQuestion('startLine', {startMs: lineMs}) : null;
  }
  if (!plan.course || details.progress.furthest.progressM - joined.progressM < JUMP_M)
    return createQuestion('startUnseen');
  const {measureEffortM, estimateEffortSinceStartM} = createPaceModel(plan.course);
  const pace = joined.pace ?? details.matcherState.pace;
  const unseenMs = joined.timeMs - startMs;
  const effortM = measureEffortM(0, joined.progressM / plan.profile.distanceScale);
  const expectedMs = (unseenMs * effortM) / estimateEffortSinceStartM(pace, unseenMs / 1000);
  const toleranceShare = JOIN_TOLERANCE_SHARES[unseenMs > expectedMs ? 'slower' : 'faster'];
  return Math.abs(unseenMs / expectedMs - 1) <= toleranceShare + START_TOLERANCE_MS / expectedMs
    ? null
    : createQuestion('startUnseen');
}

/** The few steps after a ride, or after a gap that ends far away, are not part of the race. */
function selectTrackEndMs({progress, guard: {hold, totals}}, nowMs) {
  const isDetached = hold && (hold.reason !== 'jump' || totals.gapS > progress.seen?.gapS);
  const isShort = totals.runM - hold?.anchorRunM < RESUMPTION_M.ride;
  return isDetached && isShort ? (progress.timeMs ?? nowMs) : nowMs;
}

/**
 * The result to offer if the race ends at `nowMs` with the `outcome` 'finished' or 'abandoned'.
 * - `finishS` and `reached`, a `{distanceM, elapsedS}`, are its values for either outcome.
 * - `question` is null, or the `{code, alternative}` of a doubt. `alternative` is null or another `reached`.
 * - `startMs` and `endMs` bound the track to save, and `isFinish` is whether followers may be told so.
 */
export function assessEnding(inputs) {
  const {recording, outlook, outcome, nowMs} = inputs;
  const {details} = recording;
  const startMs = recording.startMs < nowMs ? recording.startMs : recording.createdMs;
  const finish = assessFinish(inputs);
  const reached = selectReached(details, outlook);
  const isFinished = outcome === 'finished';
  const question =
    (isFinished ? finish.question : findDistanceQuestion(inputs)) ?? findStartQuestion(inputs);
  const measureResult = fields => ({
    distanceM: fields.distanceM,
    elapsedS: Math.max(1, Math.round(((fields.timeMs ?? nowMs) - fields.startMs) / 1000)),
  });
  const line = {distanceM: outlook.stations.at(-1).distanceM, timeMs: finish.timeMs};
  const offered = {startMs, ...(isFinished ? line : reached)};
  const finishEndMs = finish.question ? nowMs : finish.timeMs;
  return {
    outcome,
    startMs,
    endMs: Math.max(startMs, isFinished ? finishEndMs : selectTrackEndMs(details, nowMs)),
    isFinish: isFinished && finish.question?.code !== 'short',
    finishS: measureResult({startMs, ...line}).elapsedS,
    reached: measureResult({startMs, ...reached}),
    question: question && {
      code: question.code,
      alternative: question.alternative && measureResult({...offered, ...question.alternative}),
    },
  };
}
