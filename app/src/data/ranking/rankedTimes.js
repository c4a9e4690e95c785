// A `rankedTime` tells every phone of an account what the ranking holds, although only the phone that
// uploaded a time has the row id to change it.
import {
  buildReadableRaceKey,
  canonicalizeRaceKey,
  classifyTerrain,
  communityTimeSchema,
  isPossibleTime,
  rankingEndpoints,
} from '@ridgepace/shared';

/** Returns null when a record is missing, or the result is a DNF or an impossible time. */
export function buildCommunityTime({race, result, entry}) {
  if (!race || !result || !entry) return null;
  const {data: time} = communityTimeSchema.safeParse({
    raceKey: buildReadableRaceKey(entry.publicName, race.date),
    finishS: result.finishS,
    terrainClass: classifyTerrain(race),
  });
  return time && isPossibleTime(time, race.distanceM) ? time : null;
}

export const getResultTime = (database, raceId) =>
  buildCommunityTime({
    race: database.getRecord('race', raceId),
    result: database.getRecord('raceResult', raceId),
    entry: database.getRecord('rankingEntry', raceId),
  });

export const isSameRanking = (leftKey, rightKey) =>
  canonicalizeRaceKey(leftKey) === canonicalizeRaceKey(rightKey);

export const isSameTime = (time, otherTime) =>
  time.finishS === otherTime?.finishS && isSameRanking(time.raceKey, otherTime.raceKey);

const isSentHere = (database, raceId) =>
  Boolean(database.getRecord('rankingUpload', raceId)?.sentTime);

const listOtherPhonesTimes = database =>
  database.listRecords('rankedTime').filter(({id}) => !isSentHere(database, id));

/** The time that another phone uploaded for `raceId`, or for another copy of the race `raceKey`. */
export function findOtherPhoneTime(database, {raceId, raceKey}) {
  if (isSentHere(database, raceId)) return null;
  const record =
    database.getRecord('rankedTime', raceId) ??
    listOtherPhonesTimes(database).find(
      ({time}) => raceKey && isSameRanking(time.raceKey, raceKey),
    );
  return record?.time ?? null;
}

/** App 1.1 syncs only `isUploaded`, so the result stands for the uploaded value until it is corrected. */
export async function addMissingRankedTimes(database) {
  const records = database
    .listRecords('rankingEntry')
    .filter(({id, isUploaded}) => isUploaded && !database.getRecord('rankedTime', id))
    .map(({id}) => ({
      id,
      time: database.getRecord('rankingUpload', id)?.sentTime ?? getResultTime(database, id),
    }))
    .filter(record => record.time);
  if (records.length === 0) return;
  await database.runTransaction(transaction => {
    for (const record of records) transaction.createRecord('rankedTime', record);
  });
}

/** App 1.1 corrects or deletes its row without updating `rankedTime`, so the server is asked. */
export async function verifyOutdatedRankedTimes({api, database}) {
  for (const record of listOtherPhonesTimes(database)) {
    const {id, time} = record;
    const resultTime = database.getRecord('rankingEntry', id)?.isUploaded
      ? getResultTime(database, id)
      : null;
    if (isSameTime(time, resultTime)) continue;
    const {totalCount, fasterCount, slowerCount} = await api.callEndpoint(
      rankingEndpoints.getSummary,
      {
        query: {raceKey: time.raceKey, finishS: time.finishS},
      },
    );
    const hasRow = totalCount > fasterCount + slowerCount;
    if (hasRow || database.getRecord('rankedTime', id) !== record) continue;
    if (resultTime) await database.saveRecord('rankedTime', {id, time: resultTime});
    else await database.deleteRecord('rankedTime', id);
  }
}
