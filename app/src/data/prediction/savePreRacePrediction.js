import {buildPredictionRecord} from '@ridgepace/shared';
import {listActivities} from '../activities/listActivities.js';
import {loadRaceActivities} from './loadRaceActivities.js';
import {listRaceResults} from './raceResults.js';

/**
 * Saves the prediction as of the start of `race`, and resolves to the record, or to null with too
 * little training. Once the race has a result, an existing record is kept.
 */
export async function savePreRacePrediction({database, services}, race) {
  const savedRecord = database.getRecord('prediction', race.id);
  if (savedRecord && database.getRecord('raceResult', race.id)) return savedRecord;

  await loadRaceActivities(database, [race]);
  const record = buildPredictionRecord({
    race,
    activities: listActivities(database),
    results: listRaceResults(database),
    nowMs: services.clock.getNowMs(),
  });
  if (record) await database.saveRecord('prediction', record);
  else if (savedRecord) await database.deleteRecord('prediction', race.id);
  return record;
}
