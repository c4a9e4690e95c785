import {getRaceStartMs} from '@ridgepace/shared';

const OFFER_NAME = 'resultOffer';

/** Keeps the `ending` of the latest live race, from `assessEnding`, for the result form. */
export const saveResultOffer = (database, {id, isGpsOff, details: {raceId, ending}}) =>
  database.setLocalValue(OFFER_NAME, {...ending, raceId, activityId: isGpsOff ? null : id});

/** The offer for `race` until it has a result, else null. That of a trial lapses when the race starts. */
export function getResultOffer(database, race, nowMs) {
  const offer = database.getLocalValue(OFFER_NAME);
  if (offer?.raceId !== race.id || database.getRecord('raceResult', race.id)) return null;
  return offer.endMs < getRaceStartMs(race) && getRaceStartMs(race) < nowMs ? null : offer;
}
