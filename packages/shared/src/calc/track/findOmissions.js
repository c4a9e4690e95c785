import {findFloorIndex, sumBy} from '../core/index.js';
import {findSlowRidesInSteps} from './findSlowRides.js';
import {measureStepM} from './pointList.js';
import {INITIAL_TRAVEL, MIN_LEG_MS, RIDE_END_M, advanceTravel, listTravelParts} from './travel.js';

const FIXES_PER_STEP = 1024;
const MIN_STOP_DRIFT_M = 10;
// Less drift than this in a whole activity is within the error of its distance.
const MIN_TOTAL_DRIFT_M = 100;
// The distance that a watch showed stands unless this share of it is drift.
const MIN_STATED_DRIFT_SHARE = 0.1;
// A distance this close to the path of the positions was taken from them.
const PATH_TOLERANCE = 0.02;
const MIN_RIDE_M = 50;

/** The indexes of points that are at least MIN_LEG_MS apart. */
function listFixIndexes(timesMs) {
  const indexes = [];
  let nextTimeMs = -Infinity;
  for (let index = 0; index < timesMs.length; index++) {
    if (timesMs[index] < nextTimeMs) continue;
    nextTimeMs = timesMs[index] + MIN_LEG_MS;
    indexes.push(index);
  }
  return indexes;
}

function* listTrackPartsInSteps({timesMs, lats, lons, elevationsM}, fixIndexes) {
  let travel = INITIAL_TRAVEL;
  let fixCount = 0;
  for (const index of fixIndexes) {
    const timeMs = timesMs[index];
    const elevationM = elevationsM?.[index];
    travel = advanceTravel(travel, {timeMs, lat: lats[index], lon: lons[index], elevationM});
    if (++fixCount % FIXES_PER_STEP === 0) yield;
  }
  return listTravelParts(travel).map(({reason, fromMs, toMs}) => ({
    reason,
    fromIndex: findFloorIndex(timesMs, fromMs),
    toIndex: findFloorIndex(timesMs, toMs),
  }));
}

const compareParts = (left, right) => left.fromIndex - right.fromIndex;
const isOverlapping = (left, right) =>
  left.fromIndex < right.toIndex && right.fromIndex < left.toIndex;

/** `parts` with `ride`, which absorbs those that it overlaps. A lift stays a lift. */
function addRide(parts, ride) {
  const absorbedParts = [ride, ...parts.filter(part => isOverlapping(part, ride))];
  if (absorbedParts.some(part => part.reason === 'lift')) return parts;
  const fromIndex = Math.min(...absorbedParts.map(part => part.fromIndex));
  const toIndex = Math.max(...absorbedParts.map(part => part.toIndex));
  return parts
    .filter(part => !isOverlapping(part, ride))
    .concat({...ride, fromIndex, toIndex})
    .sort(compareParts);
}

const measureCountedM = ({distancesM}, {fromIndex, toIndex}) =>
  distancesM[toIndex] - distancesM[fromIndex];

/** A distance that differs from the path of the positions was filtered by the watch, or is a treadmill's. */
function measureDriftM(track, stop) {
  let pathM = 0;
  for (let index = stop.fromIndex; index < stop.toIndex; index++) {
    pathM += measureStepM(track, index, index + 1);
  }
  const countedM = measureCountedM(track, stop);
  if (Math.abs(countedM - pathM) > PATH_TOLERANCE * pathM) return 0;
  return countedM - measureStepM(track, stop.fromIndex, stop.toIndex);
}

/** A ride while the recording was paused is already left out. */
const isPause = (track, ride) =>
  measureCountedM(track, ride) < MIN_RIDE_M &&
  track.segmentStarts[findFloorIndex(track.segmentStarts, ride.toIndex)] > ride.fromIndex;

/** The parts of `track` that were not travel on foot, in order, each `{reason, fromIndex, toIndex}`. */
export function* findOmissionsInSteps(track, {kind, isDistanceStated}) {
  if (!track.lats) return [];
  const {distancesM} = track;
  const fixIndexes = listFixIndexes(track.timesMs);
  const slowRides = yield* findSlowRidesInSteps(track, fixIndexes, kind);
  const parts = slowRides.reduce(addRide, yield* listTrackPartsInSteps(track, fixIndexes));

  // The few steps between a vehicle and the start or end of the recording are parking.
  const rides = parts.filter(part => part.reason !== 'drift' && !isPause(track, part));
  if (distancesM[rides[0]?.fromIndex] < RIDE_END_M) rides[0].fromIndex = 0;
  if (distancesM.at(-1) - distancesM[rides.at(-1)?.toIndex] < RIDE_END_M) {
    rides.at(-1).toIndex = distancesM.length - 1;
  }
  const isOutsideRides = stop =>
    [rides[0], rides.at(-1)].every(ride => !ride || !isOverlapping(stop, ride));

  const stops = [];
  for (const part of parts) {
    if (part.reason !== 'drift' || !isOutsideRides(part)) continue;
    const driftM = measureDriftM(track, part);
    if (driftM >= MIN_STOP_DRIFT_M && driftM > measureCountedM(track, part) / 2)
      stops.push({...part, driftM});
    yield;
  }
  const hasDrift =
    sumBy(stops, stop => stop.driftM) >=
    Math.max(MIN_TOTAL_DRIFT_M, isDistanceStated ? MIN_STATED_DRIFT_SHARE * distancesM.at(-1) : 0);
  return [...rides, ...(hasDrift ? stops : [])].sort(compareParts);
}
