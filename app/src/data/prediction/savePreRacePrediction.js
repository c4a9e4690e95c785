import {DAY_MS, buildPredictionRecord, getRaceStartMs} from '@ridgepace/shared';
import {listActivities, loadAllActivities} from '../activities/listActivities.js';
import {listRaceResults} from './raceResults.js';

/**
 * Saves the prediction as of the start of `race`, and resolves to the record, or to null with too
 * little training. Once the race has a result, an existing record is kept.
 */
export async function savePreRacePrediction({database, services}, race) {
  const savedRecord = database.getRecord('prediction', race.id);
  if (savedRecord && database.getRecord('raceResult', race.id)) return savedRecord;

  const nowMs = services.clock.getNowMs();
  // Launch loads the reference window of a race that started up to a day ago.
  const needsHistory = getRaceStartMs(race) < nowMs - DAY_MS;
  const record = buildPredictionRecord({
    race,
    activities: needsHistory ? await loadAllActivities(database) : listActivities(database),
    results: listRaceResults(database),
    nowMs,
  });
  if (record) await database.saveRecord('prediction', record);
  else if (savedRecord) await database.deleteRecord('prediction', race.id);
  return record;
}
