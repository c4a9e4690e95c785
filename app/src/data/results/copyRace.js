import {RACE_PLAN_LIMITS, getSeriesId} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {copyChecklists, copyFood} from '../packing/copyPacking.js';
import {getFinishCutoff, listCheckpoints, listPastFinishers} from '../racePlan/racePlanRecords.js';

/** The runner's own finish as a past finisher, or null without a time at one of the analysis's `stations`. */
export function buildOwnFinisher({race, verdict, elapsedS, stations}, name) {
  const splits = stations
    .slice(0, -1)
    .filter(({arrivalS, isEstimated}) => arrivalS >= 1 && !isEstimated)
    .map(({id, distanceM, arrivalS}) => ({
      checkpointId: id,
      distanceShare: distanceM / race.distanceM,
      elapsedS: Math.round(arrivalS),
    }));
  return verdict === 'dnf' || splits.length === 0 ? null : {name, finishS: elapsedS, splits};
}

/**
 * Copies `race` with its course, checkpoints, cut-offs, past finishers, food and kit, under another `name` and
 * `date`, and resolves to the copy's id. Goals and the expected weather belong to one edition, and stay behind.
 */
export async function copyRace(database, race, {name, date, ownFinisher}) {
  const raceId = createUuid();
  const courseText = race.course && (await database.readBlob(race.course));
  await database.runTransaction(transaction => {
    transaction.saveRecord('race', {
      ...race,
      id: raceId,
      name,
      date,
      seriesId: getSeriesId(race),
      course: courseText && transaction.createBlob(courseText),
      expectedHighC: null,
    });
    const checkpointIds = new Map();
    for (const checkpoint of listCheckpoints(database, race.id)) {
      checkpointIds.set(checkpoint.id, createUuid());
      transaction.saveRecord('checkpoint', {
        ...checkpoint,
        id: checkpointIds.get(checkpoint.id),
        raceId,
      });
    }
    const finishers = [ownFinisher, ...listPastFinishers(database, race.id)].filter(Boolean);
    for (const finisher of finishers.slice(0, RACE_PLAN_LIMITS.maxPastFinisherCount)) {
      const splits = finisher.splits.map(split => ({
        ...split,
        checkpointId: checkpointIds.get(split.checkpointId) ?? null,
      }));
      transaction.saveRecord('pastFinisher', {...finisher, id: createUuid(), raceId, splits});
    }
    const finishCutoff = getFinishCutoff(database, race.id);
    if (finishCutoff) transaction.saveRecord('racePlan', {id: raceId, finishCutoff});
    const settings = database.getRecord('nutritionSettings', race.id);
    if (settings) transaction.saveRecord('nutritionSettings', {...settings, id: raceId});
    const ids = {fromRaceId: race.id, toRaceId: raceId, checkpointIds};
    copyFood(transaction, database, ids);
    copyChecklists(transaction, database, ids);
  });
  return raceId;
}
