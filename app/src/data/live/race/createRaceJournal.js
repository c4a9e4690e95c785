import {START_ID, buildPassageId, listGpsPassages} from '@ridgepace/shared';
import {listPassageRecords, writePassage} from '../../passages/passageRecords.js';
import {buildStartPlan} from '../../passages/startPlans.js';

/** Writes the synced facts of a live race: its passages and its start plan. */
export function createRaceJournal({database, services: {logger}}) {
  let writtenInputs = [];

  function writePassages(transaction, {id: recordingId, startMs, details: {raceId}}, passages) {
    const records = listPassageRecords(database, raceId);
    const ids = passages.map(passage => buildPassageId({...passage, raceId}));
    for (const {id, source, stationId, recordingId: writerId} of records) {
      const isOwnStart = stationId === START_ID && writerId !== null;
      if ((isOwnStart || (source === 'gps' && writerId === recordingId)) && !ids.includes(id))
        transaction.deleteRecord('passage', id);
    }
    passages.forEach((passage, index) => {
      // After a restart in mid-race, the earlier recording has the measured times.
      const stored = database.getRecord('passage', ids[index]);
      if (passage.isEstimated && stored?.recordingId !== recordingId && stored?.arrivalMs > startMs)
        return;
      writePassage(transaction, {...passage, raceId, recordingId});
    });
  }

  return {
    /** Stores the start and the passages of the fixes, if they have changed. Never rejects. */
    async savePassages(recording, plan, nowMs) {
      const {id, startMs, details} = recording;
      const source = details.start.source === 'runner' ? 'correction' : 'gps';
      const hasStart = nowMs >= startMs || source !== 'gps';
      const {arrivalsMs, departuresMs, finishArrival} = details.progress;
      const passages = listGpsPassages(plan, details.progress);
      if (hasStart) passages.push({stationId: START_ID, source, departureMs: startMs});
      const inputs = [
        id,
        startMs,
        source,
        passages.length,
        arrivalsMs,
        departuresMs,
        finishArrival,
      ];
      if (inputs.every((value, index) => value === writtenInputs[index])) return;
      writtenInputs = inputs;
      try {
        await database.runTransaction(transaction =>
          writePassages(transaction, recording, passages),
        );
      } catch (error) {
        logger.logError('liveRace:savePassages', error);
        writtenInputs = [];
      }
    },

    /** Follows the plan until the start. Never rejects. */
    saveStartPlan: ({id: recordingId, startMs}, plan, nowMs) =>
      database
        .runTransaction(transaction => {
          if (nowMs < startMs || !database.getRecord('startPlan', plan.race.id))
            transaction.saveRecord('startPlan', {...buildStartPlan(plan, startMs), recordingId});
        })
        .catch(logger.createErrorHandler('liveRace:saveStartPlan')),

    /** Deletes what was written during a recording that was not the race. */
    deleteRecords: recording =>
      database.runTransaction(transaction => {
        for (const type of ['passage', 'startPlan']) {
          for (const {id, recordingId} of database.listRecords(type)) {
            if (recordingId === recording.id) transaction.deleteRecord(type, id);
          }
        }
      }),
  };
}
