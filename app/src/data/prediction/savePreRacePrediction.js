import {buildPredictionRecord} from '@ridgepace/shared';
import {loadAllActivities} from '../activities/listActivities.js';
import {listRaceResults} from './raceResults.js';

/**
 * Saves the prediction as of the start of `race`, and resolves to the record, or to null with too
 * little training. Once the race has a result, an existing record is kept.
 */
export async function savePreRacePrediction({database, services}, race) {
  const savedRecord = database.getRecord('prediction', race.id);
  if (savedRecord && database.getRecord('raceResult', race.id)) return savedRecord;

  const record = buildPredictionRecord({
    race,
    activities: await loadAllActivities(database),
    results: listRaceResults(database),
    nowMs: services.clock.getNowMs(),
  });
  if (record) await database.saveRecord('prediction', record);
  else if (savedRecord) await database.deleteRecord('prediction', race.id);
  return record;
}
