// Launch loads only recent activities, so each result keeps a summary of the training before its race.
import {getLocalDate, getRaceStartMs, summarizePreRaceTraining} from '@ridgepace/shared';
import {getRaceActivityRange} from './loadRaceActivities.js';
import {getModelInputs} from './modelInputs.js';
import {listRaceResults} from './raceResults.js';
import {writePrediction} from './savePreRacePrediction.js';

function getTrainingKey({race, activityId}, nowMs) {
  const startMs = getRaceStartMs(race);
  // The window of a result that was entered under a future date still moves.
  return [startMs, race.distanceM, activityId, startMs > nowMs && getLocalDate(nowMs)].join();
}

/** The results whose summary is missing or out of date. */
export function listStaleResults(database, nowMs) {
  return listRaceResults(database).filter(result => {
    const cache = database.getRecord('raceCache', result.id);
    return (
      cache?.trainingKey !== getTrainingKey(result, nowMs) ||
      cache.predictionCreatedAt !== (result.prediction?.createdAt ?? null)
    );
  });
}

/** Writes the summary of `result`, whose activities must be loaded. */
export function writeTrainingSummary(runtime, transaction, result) {
  const {database, services} = runtime;
  const nowMs = services.clock.getNowMs();
  const trainingKey = getTrainingKey(result, nowMs);
  // A record from another phone causes no write, or two phones with different imports would never agree.
  const isTrainingUnchanged =
    database.getRecord('raceCache', result.id)?.trainingKey === trainingKey;
  const prediction = isTrainingUnchanged
    ? result.prediction
    : writePrediction(runtime, transaction, result.race);
  transaction.saveRecord('raceCache', {
    id: result.id,
    trainingKey,
    predictionCreatedAt: prediction?.createdAt ?? null,
    training: summarizePreRaceTraining(getModelInputs(database, result.race, nowMs)),
  });
}

/** The dates of the training that a committed change touches; undefined stands for any date. */
function listChangedDates(database, {type, id, record, previous}) {
  const versions = [previous, record].filter(Boolean);
  if (type === 'activity') return versions.map(activity => activity.startAt);
  if (type === 'activityFlag') return [database.getRecord('activity', id)?.startAt];
  // A result marks its recording as a race, and gives it the race's gain.
  if (type === 'raceResult') return [database.getRecord('race', id)?.date];
  return type === 'race' ? versions.map(race => race.date) : [];
}

/** The ids of the results whose summary the committed `changes` outdate. */
export function listOutdatedIds(database, changes) {
  const timesMs = changes.flatMap(change => listChangedDates(database, change)).map(Date.parse);
  if (timesMs.length === 0) return [];
  return listRaceResults(database)
    .filter(({race}) => {
      const {fromMs, toMs} = getRaceActivityRange(race);
      return timesMs.some(timeMs => !(timeMs < fromMs || timeMs > toMs));
    })
    .map(result => result.id);
}
