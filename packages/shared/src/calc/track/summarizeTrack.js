import {runSteps, sumBy} from '../core/index.js';
import {encodeLine, simplifyLineInSteps} from '../course/line.js';
import {computeAverageHeartRate} from './heartRates.js';
import {measureGainAndLoss} from './trackGain.js';
import {listTrackStopsInSteps} from './trackStops.js';

const MAX_OUTLINE_POINT_COUNT = 500;
const MIN_OUTLINE_TOLERANCE_M = 5;
const OUTLINE_BLOCK_LENGTH = 256;

/** A thumbnail of the line, small enough to be stored in the activity record. */
function* encodeOutlineInSteps(track) {
  const toleranceM = Math.max(MIN_OUTLINE_TOLERANCE_M, track.distancesM.at(-1) / 2000);
  const keptIndexes = yield* simplifyLineInSteps(track, toleranceM, OUTLINE_BLOCK_LENGTH);
  const stride = Math.ceil(keptIndexes.length / MAX_OUTLINE_POINT_COUNT);
  const indexes = keptIndexes.filter(
    (index, listIndex) => listIndex % stride === 0 || listIndex === keptIndexes.length - 1,
  );
  return encodeLine({
    lats: indexes.map(index => track.lats[index]),
    lons: indexes.map(index => track.lons[index]),
  });
}

export function* summarizeTrackInSteps(track) {
  const {timesMs, distancesM, lats} = track;
  const distanceM = distancesM.at(-1);
  const elapsedS = (timesMs.at(-1) - timesMs[0]) / 1000;
  const stops = yield* listTrackStopsInSteps(track);
  const stoppedS = sumBy(stops, stop => stop.durationS);
  const trackPolyline = lats ? yield* encodeOutlineInSteps(track) : null;
  const averageHeartRateBpm = computeAverageHeartRate(track);
  yield;
  return {
    startAt: new Date(timesMs[0]).toISOString(),
    distanceM: Math.round(distanceM),
    movingTimeS: Math.max(0, Math.round(elapsedS - stoppedS)),
    elapsedTimeS: Math.round(elapsedS),
    ...measureGainAndLoss(track),
    averageHeartRateBpm,
    trackPolyline,
  };
}

/** The activity fields that follow from `track`, which has at least one point. */
export const summarizeTrack = track => runSteps(summarizeTrackInSteps(track));
