import {DAY_MS, getRaceStartMs} from '@ridgepace/shared';

const OFFER_NAME = 'resultOffer';

/** Keeps the `ending` of the latest live race, from `assessEnding`, for the result form. */
export const saveResultOffer = (database, {id, isGpsOff, details: {raceId, ending}}) =>
  database.setLocalValue(OFFER_NAME, {
    ...ending,
    raceId,
    recordingId: id,
    activityId: isGpsOff ? null : id,
  });

/** A trial ends before the scheduled start. It can be confirmed for a day, because the date may be wrong. */
function isExpired({endMs}, race, nowMs) {
  const startMs = getRaceStartMs(race);
  return endMs < startMs && nowMs > Math.min(startMs, endMs + DAY_MS);
}

function getUnconfirmedOffer(database) {
  const offer = database.getLocalValue(OFFER_NAME);
  return offer && !database.getRecord('raceResult', offer.raceId) ? offer : null;
}

/** The offer for `race` until it has a result, else null. */
export function getResultOffer(database, race, nowMs) {
  const offer = getUnconfirmedOffer(database);
  return offer?.raceId === race.id && !isExpired(offer, race, nowMs) ? offer : null;
}

/** Deletes the offer of an expired trial, after `deleteRecords(recordingId)`. */
export async function deleteExpiredTrial(database, nowMs, deleteRecords) {
  const offer = getUnconfirmedOffer(database);
  const race = offer && database.getRecord('race', offer.raceId);
  if (!race || !isExpired(offer, race, nowMs)) return;
  await deleteRecords(offer.recordingId);
  await database.setLocalValue(OFFER_NAME, null);
}
