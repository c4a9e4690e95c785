import {MAX_FOOT_SPEED_M_PER_S, MINUTE_MS, buildPassageId, locateArrival} from '@ridgepace/shared';
import {writePassage} from '../../passages/passageRecords.js';
import {listCheckpoints} from '../../racePlan/racePlanRecords.js';

const NO_TIMES = {arrivalMs: null, departureMs: null, distanceM: null, rejectedUntilMs: null};
// In and Out replace each other under the finger, so a double tap would press both.
const MIN_TAP_INTERVAL_MS = 1000;

/** The runner's own passages during a live race. Each action resolves when it is stored. */
export function createPassageActions({database, recorder, services}, onChange) {
  const {clock, getRecording} = recorder;
  let lastTapMs = -Infinity;
  let dropped = null;

  /** `fieldsBySource` has the fields to merge into each source's record, or null to delete it. */
  async function savePassage(stationId, fieldsBySource) {
    const {id: recordingId, details} = getRecording();
    services.haptics.playCue('impact');
    await database.runTransaction(transaction => {
      for (const [source, fields] of Object.entries(fieldsBySource)) {
        const key = {raceId: details.raceId, stationId, source};
        if (fields) writePassage(transaction, {...fields, ...key, recordingId});
        else transaction.deleteRecord('passage', buildPassageId(key));
      }
    });
    onChange();
  }

  async function saveTap(stationId, fieldsBySource) {
    const uptimeMs = services.clock.getUptimeMs();
    if (uptimeMs - lastTapMs < MIN_TAP_INTERVAL_MS) return false;
    lastTapMs = uptimeMs;
    await savePassage(stationId, fieldsBySource);
    return true;
  }

  /** A runner who forgot Out presses it at the next station, to get to In. That is no departure. */
  async function dropLateDeparture(stationId, arrivalMs) {
    dropped = null;
    const {raceId} = getRecording().details;
    const checkpoints = listCheckpoints(database, raceId);
    const index = checkpoints.findIndex(({id}) => id === stationId);
    if (index < 1) return;
    const key = {raceId, stationId: checkpoints[index - 1].id, source: 'tap'};
    const departureMs = database.getRecord('passage', buildPassageId(key))?.departureMs;
    const legM = checkpoints[index].distanceM - checkpoints[index - 1].distanceM;
    if (!departureMs || legM <= (2 * MAX_FOOT_SPEED_M_PER_S * (arrivalMs - departureMs)) / 1000)
      return;
    dropped = {arrivalId: stationId, stationId: key.stationId, departureMs};
    await savePassage(key.stationId, {tap: {departureMs: null}});
  }

  return {
    /** With a recent fix, the arrival is where and when the current stop began. */
    async tapArrival(stationId) {
      const {progress} = getRecording().details;
      const nowMs = clock.getNowMs();
      const isLocated = progress.dwell && nowMs - progress.timeMs <= MINUTE_MS;
      const arrival = isLocated ? locateArrival(progress, stationId) : {arrivalMs: nowMs};
      if (await saveTap(stationId, {tap: {...NO_TIMES, ...arrival}, correction: null}))
        await dropLateDeparture(stationId, nowMs);
    },
    tapDeparture: stationId => saveTap(stationId, {tap: {departureMs: clock.getNowMs()}}),
    undoDeparture: stationId => savePassage(stationId, {tap: {departureMs: null}}),
    /** The runner has not reached the station yet, whichever source says so. */
    rejectPassage: stationId =>
      savePassage(stationId, {
        tap: null,
        correction: {...NO_TIMES, rejectedUntilMs: clock.getNowMs()},
      }),
    async undoArrival(stationId) {
      await savePassage(stationId, {tap: null});
      if (dropped?.arrivalId === stationId)
        await savePassage(dropped.stationId, {tap: {departureMs: dropped.departureMs}});
    },
    /** `fields` has `arrivalMs`, `departureMs` and the station's `distanceM`. */
    correctPassage: (stationId, fields) =>
      savePassage(stationId, {correction: {...NO_TIMES, ...fields}}),
  };
}
