import {
  FINISH_ID,
  START_ID,
  buildPassageId,
  getRaceStartMs,
  listGpsPassages,
} from '@ridgepace/shared';
import {getRacePassages, listPassageRecords, writePassage} from '../../passages/passageRecords.js';
import {buildStartPlan} from '../../passages/startPlans.js';

const getFinishKey = raceId => ({raceId, stationId: FINISH_ID, source: 'tap'});

/** Writes the synced facts of a live race: its passages, its start plan and its ending. */
export function createRaceJournal({database, services: {logger}}) {
  let writtenInputs = [];

  function writePassages(transaction, {id: recordingId, startMs, details}, passages) {
    const {raceId, start} = details;
    const records = listPassageRecords(database, raceId);
    const ids = passages.map(passage => buildPassageId({...passage, raceId}));
    for (const {id, source, stationId, recordingId: writerId} of records) {
      const isOwnStart = stationId === START_ID && writerId !== null && start.source !== 'resumed';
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

  const journal = {
    /** Stores the start and the passages of the fixes, if they have changed. Never rejects. */
    async savePassages(recording, plan, nowMs) {
      const {id, startMs, details} = recording;
      const source = details.start.source === 'runner' ? 'correction' : 'gps';
      const hasStart = details.start.source !== 'resumed' && (nowMs >= startMs || source !== 'gps');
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

    async saveEnding(recording, plan, nowMs) {
      const {id: recordingId, isGpsOff, details} = recording;
      const {isFinish, startMs, finishS, endMs, question} = details.ending;
      const {raceId} = details;
      const result = database.getRecord('raceResult', raceId);
      if (!isFinish && endMs < getRaceStartMs(plan.race)) return journal.deleteRecords(recordingId);
      await journal.savePassages(recording, plan, endMs);
      await database.runTransaction(transaction => {
        if (!isFinish) transaction.saveRecord('withdrawal', {id: raceId, timeMs: nowMs});
        if (result && !result.activityId && !isGpsOff)
          transaction.saveRecord('raceResult', {id: raceId, activityId: recordingId});
        if (!isFinish || result || getRacePassages(database, raceId)?.passages[FINISH_ID]) return;
        writePassage(transaction, {
          ...getFinishKey(raceId),
          arrivalMs: startMs + finishS * 1000,
          isEstimated: !isGpsOff && question !== null,
          recordingId,
        });
      });
    },

    /** Takes back an Abandon or a Finish, because the runner is racing again. Never rejects. */
    deleteEnding: raceId =>
      database
        .runTransaction(transaction => {
          transaction.deleteRecord('withdrawal', raceId);
          transaction.deleteRecord('passage', buildPassageId(getFinishKey(raceId)));
        })
        .catch(logger.createErrorHandler('liveRace:deleteEnding')),

    /** Deletes what was written during a recording that was not the race. */
    deleteRecords: recordingId =>
      database.runTransaction(transaction => {
        for (const type of ['passage', 'startPlan']) {
          for (const record of database.listRecords(type)) {
            if (record.recordingId === recordingId) transaction.deleteRecord(type, record.id);
          }
        }
      }),
  };
  return journal;
}
