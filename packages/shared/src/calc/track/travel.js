// Tells travel on foot from rides and from drift while standing, one fix at a time. The file import and
// live tracking both use it. The state is JSON.
import {computeDistanceM} from '../core/index.js';

// Speed is measured over legs at least this long, because GPS error dominates shorter ones.
export const MIN_LEG_MS = 9500;

// Nobody on foot gets further ahead of one of these rates than its allowance. A sprint stays within it.
const LIMITS = [
  // 5,000 m in 13:03.
  {rateMPerS: 6, allowanceM: 300, getAmountM: leg => leg.distanceM},
  // The vertical kilometre record is 0.58 m/s.
  {rateMPerS: 0.6, allowanceM: 60, getAmountM: leg => leg.riseM},
  {rateMPerS: 1.4, allowanceM: 120, getAmountM: leg => -leg.riseM},
];
// A lead shrinks at this share of the rate at most, so that a bus keeps it at a red light.
const RECOVERY_SHARE = 0.25;
const MIN_LIFT_GRADE = 0.15;

// A ride is over after this much travel at a runner's speed.
const RIDE_END_MS = 120_000;
export const RIDE_END_M = 200;

const MIN_GAP_S = 60;
const MIN_GAP_M = 300;
const MIN_GAP_TO_INTERVAL_RATIO = 4;
const GAP_SPEED_MARGIN = 1.25;
// A runner who has only climbed so far can still be this fast on the flat, and downhill.
const MIN_BEST_SPEED_M_PER_S = 2.5;
const MIN_BEST_DESCENT_SPEED_M_PER_S = 3.5;
const DESCENT_GRADE = -0.03;
const SPEED_SMOOTHING_S = 90;

const STOP_RADIUS_M = 25;
const MIN_STOP_MS = 60_000;
// Bounds the state. Later parts count as on foot.
const MAX_PART_COUNT = 1000;

const NO_LEADS = LIMITS.map(() => null);

export const INITIAL_TRAVEL = {
  // The open ride, `{reason, fromMs, toMs}`.
  ride: null,
  // Since when the runner has been too fast, while that could still be a sprint.
  suspectSinceMs: null,
  lastFix: null,
  lastLegS: null,
  leads: NO_LEADS,
  sinceRideM: 0,
  speedMPerS: null,
  bestSpeedMPerS: 0,
  stopFix: null,
  closedParts: [],
};

export const measureLeg = (from, to) => ({
  fromMs: from.timeMs,
  toMs: to.timeMs,
  durationS: (to.timeMs - from.timeMs) / 1000,
  distanceM: computeDistanceM(from.lat, from.lon, to.lat, to.lon),
  riseM: from.elevationM === null || to.elevationM === null ? 0 : to.elevationM - from.elevationM,
});

/** A leg counts as twice the rate at most, so that one jump in position or altitude proves nothing. */
function advanceLead(lead, {rateMPerS, allowanceM, getAmountM}, leg) {
  const limitM = rateMPerS * leg.durationS;
  const excessM = getAmountM(leg) - limitM;
  if (lead === null && excessM <= 0) return null;
  const leadM = (lead?.leadM ?? 0) + Math.min(limitM, Math.max(excessM, -RECOVERY_SHARE * limitM));
  if (leadM <= 0) return null;
  const fromMs = lead?.fromMs ?? leg.fromMs;
  return {leadM, fromMs, isGrowing: excessM > 0, isConclusive: leadM >= allowanceM};
}

/** Whether this runner can have covered `distanceM` and `riseM` in `durationS` without a fix. */
export function isGapOnFoot({bestSpeedMPerS}, {distanceM, durationS, riseM = 0}) {
  const isDescent = riseM < DESCENT_GRADE * distanceM;
  const minSpeed = isDescent ? MIN_BEST_DESCENT_SPEED_M_PER_S : MIN_BEST_SPEED_M_PER_S;
  const reachM = GAP_SPEED_MARGIN * Math.max(bestSpeedMPerS, minSpeed) * durationS;
  return distanceM <= Math.max(MIN_GAP_M, reachM);
}

const isGap = ({lastLegS}, {durationS}) =>
  lastLegS !== null && durationS >= MIN_GAP_S && durationS >= MIN_GAP_TO_INTERVAL_RATIO * lastLegS;

const appendPart = (parts, part) =>
  part && parts.length < MAX_PART_COUNT ? [...parts, part] : parts;

const getOpenStop = ({stopFix, lastFix}) =>
  stopFix && lastFix.timeMs - stopFix.timeMs >= MIN_STOP_MS
    ? {reason: 'drift', fromMs: stopFix.timeMs, toMs: lastFix.timeMs}
    : null;

/** Opens or extends a ride up to the end of `leg`. It absorbs the stops within it. */
function extendRide({closedParts}, {reason, fromMs}, leg) {
  const hasStops = closedParts.at(-1)?.toMs > fromMs;
  return {
    ride: {reason, fromMs, toMs: leg.toMs},
    suspectSinceMs: null,
    leads: NO_LEADS,
    sinceRideM: 0,
    closedParts: hasStops ? closedParts.filter(part => part.toMs <= fromMs) : closedParts,
  };
}

function advanceRide(travel, leg, leads) {
  const {ride, closedParts} = travel;
  const relevantLeads = ride.reason === 'lift' ? leads : leads.slice(0, 1);
  if (relevantLeads.some(lead => lead?.isGrowing)) return extendRide(travel, ride, leg);
  const sinceRideM = travel.sinceRideM + leg.distanceM;
  return sinceRideM >= RIDE_END_M && leg.toMs - ride.toMs >= RIDE_END_MS
    ? {ride: null, closedParts: appendPart(closedParts, ride)}
    : {sinceRideM};
}

/** The fields of `travel` that `leg` changes. */
function classifyLeg(travel, leg) {
  const leads = LIMITS.map((limit, index) => advanceLead(travel.leads[index], limit, leg));
  const conclusiveLead = leads.find(lead => lead?.isConclusive);
  if (conclusiveLead || (isGap(travel, leg) && !isGapOnFoot(travel, leg))) {
    const reason = Math.abs(leg.riseM) > MIN_LIFT_GRADE * leg.distanceM ? 'lift' : 'vehicle';
    return extendRide(travel, travel.ride ?? {reason, fromMs: (conclusiveLead ?? leg).fromMs}, leg);
  }
  if (travel.ride) return advanceRide(travel, leg, leads);
  if (leads.some(Boolean)) {
    return {leads, suspectSinceMs: Math.min(...leads.map(lead => lead?.fromMs ?? Infinity))};
  }
  const legSpeed = leg.distanceM / leg.durationS;
  const previousSpeed = travel.speedMPerS ?? legSpeed;
  const weight = Math.min(1, leg.durationS / SPEED_SMOOTHING_S);
  const speedMPerS = previousSpeed + weight * (legSpeed - previousSpeed);
  const bestSpeedMPerS = Math.max(travel.bestSpeedMPerS, speedMPerS);
  return {leads, suspectSinceMs: null, speedMPerS, bestSpeedMPerS};
}

/** The state after one more fix. Fixes come in order of time; `elevationM` may be null. */
export function advanceTravel(travel, {timeMs, lat, lon, elevationM = null}) {
  const fix = {timeMs, lat, lon, elevationM};
  const {lastFix, stopFix} = travel;
  if (!lastFix) return {...travel, lastFix: fix, stopFix: fix};
  if (timeMs - lastFix.timeMs < MIN_LEG_MS) return travel;

  const leg = measureLeg(lastFix, fix);
  const next = {...travel, lastFix: fix};
  const offset = stopFix.timeMs === lastFix.timeMs ? leg : measureLeg(stopFix, fix);
  if (offset.distanceM > STOP_RADIUS_M || Math.abs(offset.riseM) > STOP_RADIUS_M) {
    next.stopFix = fix;
    next.closedParts = appendPart(travel.closedParts, getOpenStop(travel));
  }
  Object.assign(next, classifyLeg(next, leg));
  next.lastLegS = leg.durationS;
  if (next.ride?.toMs === timeMs) next.stopFix = fix;
  return next;
}

/** The rides and stops so far, in order and disjoint, each `{reason, fromMs, toMs}`. */
export const listTravelParts = travel =>
  [...travel.closedParts, travel.ride, getOpenStop(travel)]
    .filter(Boolean)
    .sort((left, right) => left.fromMs - right.fromMs);
