import {FINISH_ID, buildPassageId, getRaceStartMs, resolvePassages} from '@ridgepace/shared';
import {listCheckpoints} from '../racePlan/racePlanRecords.js';
import {memoizeByRecords} from '../recordChanges.js';

/** Like `memoizeByRecords`, with one value per race. */
function memoizeByRace(types, computeValue) {
  const getCache = memoizeByRecords(types, () => new Map());
  return function getValue(database, raceId) {
    const cache = getCache(database);
    if (!cache.has(raceId)) cache.set(raceId, computeValue(database, raceId));
    return cache.get(raceId);
  };
}

export const listPassageRecords = memoizeByRace(['passage'], (database, raceId) =>
  database.listRecords('passage').filter(record => record.raceId === raceId),
);

/** The result of `resolvePassages` for a race, or null if the race does not exist. */
export const getRacePassages = memoizeByRace(
  ['passage', 'checkpoint', 'race'],
  (database, raceId) => {
    const race = database.getRecord('race', raceId);
    return (
      race &&
      resolvePassages({
        records: listPassageRecords(database, raceId),
        stationIds: [...listCheckpoints(database, raceId).map(({id}) => id), FINISH_ID],
        startMs: getRaceStartMs(race),
      })
    );
  },
);

/** Merges `fields` into the record of their `raceId`, `stationId` and `source`. */
export const writePassage = (transaction, fields) =>
  transaction.saveRecord('passage', {...fields, id: buildPassageId(fields)});
