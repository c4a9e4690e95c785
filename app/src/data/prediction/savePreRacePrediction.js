import {buildPredictionRecord, isSameValue} from '@ridgepace/shared';
import {loadRaceActivities} from './loadRaceActivities.js';
import {getModelInputs} from './modelInputs.js';

/** Brings the `prediction` record of `race` up to date. The race's activities must be loaded. */
export function writePrediction({database, services}, transaction, race) {
  const savedRecord = database.getRecord('prediction', race.id);
  const record = buildPredictionRecord(getModelInputs(database, race, services.clock.getNowMs()));
  if (!record) {
    if (savedRecord) transaction.deleteRecord('prediction', race.id);
    return null;
  }
  const isUnchanged = name => name === 'createdAt' || isSameValue(record[name], savedRecord[name]);
  if (savedRecord && Object.keys(record).every(isUnchanged)) return savedRecord;
  transaction.saveRecord('prediction', record);
  return record;
}

/** Saves the reference before `race`, so that its result calibrates even after the loss of a source. */
export async function savePreRacePrediction(runtime, race) {
  await loadRaceActivities(runtime.database, [race]);
  await runtime.database.runTransaction(transaction => writePrediction(runtime, transaction, race));
}
