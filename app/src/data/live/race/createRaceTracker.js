import {listPassageRecords} from '../../passages/passageRecords.js';
import {getLiveOutlook} from './getLiveOutlook.js';

/** Followers tell a reached station from an expected one by comparing this time with the position's. */
function selectSharedTimeMs({isReached, arrivalMs, departureMs, expectedMs}, positionMs) {
  const timeMs = isReached ? (arrivalMs ?? departureMs) : expectedMs;
  if (timeMs === null) return null;
  return isReached ? Math.min(timeMs, positionMs) : Math.max(timeMs, positionMs + 1);
}

/** Returns `reportRecording`, which stores the passages of a changed `recording` and publishes its `point`. */
export function createRaceTracker({database, recorder, sharing}, journal) {
  return function reportRecording(recording, plan, point) {
    journal.savePassages(recording, plan, recorder.clock.getNowMs());
    if (!point) return;
    const {lat, lon, timeMs, isCorrection} = point;
    const {startMs, details} = recording;
    const {visits, finishArrival} = details.progress;

    function computeTiming() {
      const records = listPassageRecords(database, details.raceId);
      const {stations, finishedMs} = getLiveOutlook({recording, plan, records, nowMs: timeMs});
      const timesMs = stations.map(station => selectSharedTimeMs(station, timeMs));
      return {
        startMs,
        finishedMs,
        projectedFinishMs: timesMs.at(-1),
        checkpointTimesMs: timesMs.slice(0, -1),
      };
    }

    // The whole distance would tell followers that the runner has finished.
    const maxProgressM = plan.profile.distanceM - (finishArrival ? 0 : 1);
    const progressM = Math.min(details.progress.progressM, maxProgressM);
    sharing.publishPosition({
      lat,
      lon,
      timeMs,
      progressM,
      effortShare: plan.profile.getEffortShare(progressM),
      visits,
      isCorrection,
      computeTiming,
    });
  };
}
