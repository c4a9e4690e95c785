import {MINUTE_MS, buildPassageId, locateArrival} from '@ridgepace/shared';
import {writePassage} from '../../passages/passageRecords.js';

const NO_TIMES = {arrivalMs: null, departureMs: null, distanceM: null, rejectedUntilMs: null};

/** The runner's own passages during a live race. Each action resolves when it is stored. */
export function createPassageActions({database, recorder, services}, onChange) {
  const {clock, getRecording} = recorder;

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

  return {
    /** With a recent fix, the arrival is where and when the current stop began. */
    tapArrival(stationId) {
      const {progress} = getRecording().details;
      const nowMs = clock.getNowMs();
      const isLocated = progress.dwell && nowMs - progress.timeMs <= MINUTE_MS;
      const arrival = isLocated ? locateArrival(progress, stationId) : {arrivalMs: nowMs};
      return savePassage(stationId, {tap: {...NO_TIMES, ...arrival}, correction: null});
    },
    tapDeparture: stationId => savePassage(stationId, {tap: {departureMs: clock.getNowMs()}}),
    undoDeparture: stationId => savePassage(stationId, {tap: {departureMs: null}}),
    /** The runner has not reached the station yet, whichever source says so. */
    rejectPassage: stationId =>
      savePassage(stationId, {
        tap: null,
        correction: {...NO_TIMES, rejectedUntilMs: clock.getNowMs()},
      }),
    undoArrival: stationId => savePassage(stationId, {tap: null}),
    /** `fields` has `arrivalMs`, `departureMs` and the station's `distanceM`. */
    correctPassage: (stationId, fields) =>
      savePassage(stationId, {correction: {...NO_TIMES, ...fields}}),
  };
}
