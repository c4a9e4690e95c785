import {POINTS_PER_STEP} from '../../core/index.js';
import {wrapLongitude} from '../../course/line.js';
import {buildTrackInSteps} from '../../track/buildTrack.js';

// A distance that falls by more than this, and by more than half, has started again with a new lap.
const MIN_RESET_M = 50;

/** Interpolates the NaN entries of `values` in place. Returns null if fewer than two are known. */
function* fillSeriesInSteps(values, wrapValue = value => value) {
  if (values.length > 1 && !values.includes(NaN)) return values;
  let knownIndex = -1;
  let knownCount = 0;
  for (let index = 0; index < values.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield;
    if (Number.isNaN(values[index])) continue;
    if (knownIndex < index - 1) {
      const step =
        knownIndex < 0 ? 0 : wrapValue(values[index] - values[knownIndex]) / (index - knownIndex);
      for (let between = knownIndex + 1; between < index; between++) {
        values[between] = wrapValue(values[index] - step * (index - between));
      }
    }
    knownIndex = index;
    knownCount++;
  }
  return knownCount < 2 ? null : values.fill(values[knownIndex], knownIndex);
}

/** Makes a device's distances cumulative, in place. Some write 0 for an unknown one, or count each lap anew. */
function accumulateLaps(distancesM) {
  let previousM = 0;
  let offsetM = 0;
  for (let index = 0; index < distancesM.length; index++) {
    const distanceM = distancesM[index];
    if (!(distanceM > 0 && distanceM < Infinity)) {
      if (distanceM !== 0 || previousM > 0) distancesM[index] = NaN;
      continue;
    }
    if (distanceM < previousM - MIN_RESET_M && distanceM < previousM / 2) offsetM += previousM;
    previousM = distanceM;
    if (offsetM > 0) distancesM[index] += offsetM;
  }
  return distancesM;
}

/** The track of a repaired point list. The device's own distances outrank those between its positions. */
export function* buildRecordedTrackInSteps(points) {
  const lons = yield* fillSeriesInSteps(points.lons, wrapLongitude);
  const lats = lons && (yield* fillSeriesInSteps(points.lats));
  const deviceM = yield* fillSeriesInSteps(accumulateLaps(points.distancesM));
  const hasDeviceDistances = deviceM !== null && deviceM.at(-1) > deviceM[0];
  const fallbackM = hasDeviceDistances || lats ? null : points.timesMs.map(() => 0);
  return yield* buildTrackInSteps({
    ...points,
    lats,
    lons: lats && lons,
    distancesM: hasDeviceDistances ? deviceM : fallbackM,
  });
}
