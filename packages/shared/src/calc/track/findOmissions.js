import {findFloorIndex, sumBy} from '../core/index.js';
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

function* listTrackPartsInSteps({timesMs, lats, lons, elevationsM}) {
  let travel = INITIAL_TRAVEL;
  let nextTimeMs = -Infinity;
  let fixCount = 0;
  for (let index = 0; index < timesMs.length; index++) {
    const timeMs = timesMs[index];
    if (timeMs < nextTimeMs) continue;
    nextTimeMs = timeMs + MIN_LEG_MS;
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
export function* findOmissionsInSteps(track, isDistanceStated) {
  if (!track.lats) return [];
  const {distancesM} = track;
  const parts = yield* listTrackPartsInSteps(track);

  // The few steps between a vehicle and the start or end of the recording are parking.
  const rides = parts.filter(part => part.reason !== 'drift' && !isPause(track, part));
  if (distancesM[rides[0]?.fromIndex] < RIDE_END_M) rides[0].fromIndex = 0;
  if (distancesM.at(-1) - distancesM[rides.at(-1)?.toIndex] < RIDE_END_M) {
    rides.at(-1).toIndex = distancesM.length - 1;
  }
  const isOutsideRides = stop =>
    [rides[0], rides.at(-1)].every(
      ride => !ride || stop.toIndex <= ride.fromIndex || stop.fromIndex >= ride.toIndex,
    );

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
  return [...rides, ...(hasDrift ? stops : [])].sort(
    (left, right) => left.fromIndex - right.fromIndex,
  );
}
