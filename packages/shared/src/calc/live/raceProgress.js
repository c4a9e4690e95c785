import {MINUTE_MS, clampNumber} from '../core/index.js';
import {advanceFinish} from './finishApproach.js';
import {advanceStations} from './stationPassages.js';
import {STATION_LENGTH_M, advanceDwell} from './stationVisits.js';

const MIN_STOP_S = 45;
// Drift and a walk around an aid station reach no new point.
const NEW_POINT = {minAdvanceM: 10, minSpeedMPerS: 0.2, maxAdvanceM: 150};
export const MIN_REST_MS = MINUTE_MS;
export const REST_RADIUS_M = 40;

/**
 * `progressM` is the race distance at `timeMs`. `furthest.timeMs` is when the runner first came to
 * `furthest.markM`, which is about as far as `furthest.progressM`; `furthest.rest` is the last such
 * point at which the runner stayed. The next four fields hold values by
 * checkpoint id; see stationPassages.js, stationVisits.js and finishApproach.js.
 */
export const INITIAL_RACE_PROGRESS = {
  progressM: 0,
  timeMs: null,
  furthest: {progressM: 0, markM: 0, timeMs: null},
  arrivalsMs: {},
  departuresMs: {},
  estimatedArrivals: {},
  visits: {},
  dwell: null,
  stopEndMs: null,
  approach: null,
  finishArrival: null,
};

export const createFurthest = (progressM, timeMs) => ({progressM, markM: progressM, timeMs});

function advanceFurthest({furthest, timeMs: lastFixMs}, progressM, timeMs) {
  if (progressM <= furthest.progressM) return furthest;
  const {minAdvanceM, minSpeedMPerS, maxAdvanceM} = NEW_POINT;
  const durationMs = timeMs - (furthest.timeMs ?? timeMs);
  const neededM = clampNumber((minSpeedMPerS * durationMs) / 1000, minAdvanceM, maxAdvanceM);
  if (progressM - furthest.markM < neededM) return {...furthest, progressM};
  // Neither a stretch without fixes nor drift during a rest is a new rest.
  const isUnseen = progressM - furthest.progressM > STATION_LENGTH_M;
  const stayMs = isUnseen ? lastFixMs - furthest.timeMs : durationMs;
  const isDrift = furthest.markM - furthest.rest?.progressM < REST_RADIUS_M;
  const hasRested = furthest.timeMs !== null && stayMs >= MIN_REST_MS && !isDrift;
  const rest = hasRested ? {progressM: furthest.markM, timeMs: furthest.timeMs} : furthest.rest;
  return {progressM, markM: progressM, timeMs, rest};
}

/** `point` is a recorded `{timeMs, lat, lon, distanceM}`, and `matchedM` its race distance. */
export function advanceRaceProgress(previous, {plan, startMs, point, matchedM}) {
  const {profile} = plan;
  const {timeMs} = point;
  const progressM = clampNumber(matchedM, 0, profile.distanceM);
  const position = {profile, point, progressM: profile.hasCourse ? progressM : matchedM};
  const next = {...previous, timeMs, ...advanceFinish(previous, position)};
  if (previous.finishArrival) return next;

  next.progressM = next.finishArrival ? profile.distanceM : progressM;
  next.furthest = advanceFurthest(previous, Math.max(matchedM, next.progressM), timeMs);
  next.dwell = advanceDwell(previous.dwell, point, progressM);
  if (next.dwell.stoppedS > Math.max(MIN_STOP_S, previous.dwell?.stoppedS)) next.stopEndMs = timeMs;
  const from = previous.timeMs === null ? {...previous, timeMs: startMs} : previous;
  return Object.assign(next, advanceStations(plan, from, next));
}

/** `advanceRaceProgress` for a runner who did not pass the stations before `matchedM`. */
export function moveRaceProgress(previous, inputs) {
  const {matchedM: progressM, point} = inputs;
  const moved = {...previous, progressM, timeMs: point.timeMs, approach: null, finishArrival: null};
  return advanceRaceProgress(moved, inputs);
}

/** Replaces the match of the last `point`. Arrivals since `uncertainSinceMs` were on a wrong lap. */
export function correctRaceProgress(previous, {uncertainSinceMs, ...inputs}) {
  const {arrivalsMs, visits, dwell} = previous;
  const shiftM = inputs.matchedM - previous.progressM;
  const wrongSinceMs = Math.abs(shiftM) > STATION_LENGTH_M ? uncertainSinceMs : null;
  const keepEarlier = valuesById =>
    Object.fromEntries(
      Object.entries(valuesById).filter(([id]) => arrivalsMs[id] < (wrongSinceMs ?? Infinity)),
    );
  const corrected = {
    ...previous,
    furthest: createFurthest(inputs.matchedM, dwell?.timeMs ?? inputs.point.timeMs),
    arrivalsMs: keepEarlier(arrivalsMs),
    visits: keepEarlier(visits),
    dwell: dwell && {...dwell, progressM: Math.round(dwell.progressM + shiftM)},
  };
  return moveRaceProgress(corrected, inputs);
}
