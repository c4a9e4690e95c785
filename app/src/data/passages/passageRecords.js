import {FINISH_ID, buildPassageId, getRaceStartMs, resolvePassages} from '@ridgepace/shared';
import {listCheckpoints} from '../racePlan/racePlanRecords.js';
import {memoizeByRace} from '../recordChanges.js';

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
