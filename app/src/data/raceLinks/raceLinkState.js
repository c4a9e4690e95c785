import {memoizeByIdentity} from '@ridgepace/shared';

const STATE_NAME = 'raceLinks';
const EMPTY_STATE = {races: [], urlsById: {}, revokedIds: []};
const NO_LINKS = [];

/**
 * `races` is the server's last list, and `revokedIds` the revocations that it has yet to receive. The URLs
 * hold the tokens, so this is a local value, which is neither synced nor exported.
 */
export const getLinkState = database => database.getLocalValue(STATE_NAME) ?? EMPTY_STATE;

/** Merges `getChanges(state)` into the state, and forgets the links that have ended. */
export const updateLinkState = (database, getChanges) =>
  database.runTransaction(transaction => {
    const state = getLinkState(database);
    const {races, urlsById, revokedIds} = {...state, ...getChanges(state)};
    const ids = new Set(races.flatMap(race => race.links.map(link => link.id)));
    transaction.setLocalValue(STATE_NAME, {
      races,
      urlsById: Object.fromEntries(Object.entries(urlsById).filter(([id]) => ids.has(id))),
      revokedIds: revokedIds.filter(id => ids.has(id)),
    });
  });

const getLinksByRaceId = memoizeByIdentity(({races, urlsById, revokedIds}) => {
  const addLocalFields = link => ({
    ...link,
    url: urlsById[link.id] ?? null,
    isRevoked: revokedIds.includes(link.id),
  });
  return new Map(races.map(({raceId, links}) => [raceId, links.map(addLocalFields)]));
});

/** Each `{id, role, createdAtMs, url, isRevoked}`. Only the phone that made a link has its `url`. */
export const listRaceLinks = (database, raceId) =>
  getLinksByRaceId(getLinkState(database)).get(raceId) ?? NO_LINKS;

export const hasRaceLinks = (database, raceId) =>
  listRaceLinks(database, raceId).some(link => !link.isRevoked);

export const findLinkUrl = (database, raceId, role) =>
  listRaceLinks(database, raceId).find(link => link.role === role && link.url && !link.isRevoked)
    ?.url ?? null;

/** Whether position sharing continues for the race's links after the follow link has expired. */
export const isSharedUntilFinish = (database, raceId) =>
  hasRaceLinks(database, raceId) &&
  Boolean(database.getRecord('sharingSettings', raceId)?.isUntilFinish);
