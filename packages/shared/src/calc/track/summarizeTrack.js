import {sumBy} from '../core/index.js';
import {buildElevationProfile, sumGainAndLoss} from '../course/elevationProfile.js';
import {encodeLine, simplifyLine} from '../course/line.js';
import {listTrackStops} from './trackStops.js';

const MAX_OUTLINE_POINT_COUNT = 500;
const MIN_OUTLINE_TOLERANCE_M = 5;
const OUTLINE_BLOCK_LENGTH = 256;

/** A thumbnail of the line, small enough to be stored in the activity record. */
function encodeOutline(track) {
  const toleranceM = Math.max(MIN_OUTLINE_TOLERANCE_M, track.distancesM.at(-1) / 2000);
  const keptIndexes = simplifyLine(track, toleranceM, OUTLINE_BLOCK_LENGTH);
  const stride = Math.ceil(keptIndexes.length / MAX_OUTLINE_POINT_COUNT);
  const indexes = keptIndexes.filter(
    (index, position) => position % stride === 0 || position === keptIndexes.length - 1,
  );
  return encodeLine({
    lats: indexes.map(index => track.lats[index]),
    lons: indexes.map(index => track.lons[index]),
  });
}

/** The activity fields that follow from `track`, which has at least one point. */
export function summarizeTrack(track) {
  const {timesMs, distancesM, elevationsM, lats} = track;
  const distanceM = distancesM.at(-1);
  const elapsedS = (timesMs.at(-1) - timesMs[0]) / 1000;
  const stoppedS = sumBy(listTrackStops(track), stop => stop.durationS);
  return {
    startAt: new Date(timesMs[0]).toISOString(),
    distanceM: Math.round(distanceM),
    movingTimeS: Math.max(0, Math.round(elapsedS - stoppedS)),
    elapsedTimeS: Math.round(elapsedS),
    ...(elevationsM && distanceM >= 1
      ? sumGainAndLoss(buildElevationProfile(track))
      : {elevGainM: 0, elevLossM: 0}),
    trackPolyline: lats ? encodeOutline(track) : null,
  };
}
