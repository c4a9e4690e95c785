import {randomUUID} from 'node:crypto';
import {RACE_LINK_PERIODS, sumBy} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import * as repository from '../../repositories/raceLinks.js';
import {runWithSession} from '../account/accountSettings.js';
import {getClockDate} from '../getClockDate.js';
import {announceLinkEnds, generateLink} from '../sharing.js';
import {deriveProgress, runWithSharedRace} from './progress.js';

const MAX_LINKS_PER_USER = 20;

export async function listRaceLinks({pool, clock}, userId) {
  return {races: await repository.selectUserRaces(pool, userId, getClockDate(clock))};
}

/** Resolves to the shared race. A phone that has synced less than the last publisher changes nothing. */
async function storePublication(context, client, stored, publication) {
  const {source, course} = publication;
  if (stored && source.revision < stored.source.revision) return stored;
  const isCourseChanged = source.courseKey !== stored?.source.courseKey;
  if (isCourseChanged && course === undefined) {
    throw new ApiError(409, 'invalidRequest', 'A changed source.courseKey requires course.');
  }
  const sharedRace = {id: randomUUID(), linkIds: [], ...stored, ...publication};
  const derived = await deriveProgress(context, client, sharedRace);
  if (!derived) throw new ApiError(409, 'raceNotSynced', 'The account has no race with raceId.');
  await repository.upsertSharedRace(client, {...sharedRace, ...derived}, isCourseChanged);
  return {...sharedRace, ...derived};
}

function requireLinkPeriod({progress, expiresAtMs}, nowMs) {
  if (nowMs < progress.scheduledStartMs - RACE_LINK_PERIODS.beforeStartMs) {
    throw new ApiError(409, 'raceLinkTooEarly', 'The race starts in more than 30 days.');
  }
  if (nowMs >= expiresAtMs) throw new ApiError(409, 'raceLinkTooLate', 'The race has ended.');
}

export async function createRaceLink(context, userId, {role, ...fields}) {
  const {pool, clock, realtime} = context;
  const now = getClockDate(clock);
  const publication = {...fields, userId};
  const {url, tokenHash} = generateLink(context);
  // An expired row of the same race may still await maintenance.
  announceLinkEnds(context, await repository.deleteExpiredLinks(pool, now), 'expired');
  const [linkId, otherIds] = await runWithSharedRace(
    context,
    publication,
    async (client, stored) => {
      const races = await repository.selectUserRaces(client, userId, now);
      if (sumBy(races, race => race.links.length) >= MAX_LINKS_PER_USER) {
        const message = `The account has ${MAX_LINKS_PER_USER} race links.`;
        throw new ApiError(409, 'tooManyRaceLinks', message);
      }
      const sharedRace = await storePublication(context, client, stored, publication);
      requireLinkPeriod(sharedRace, now.getTime());
      const link = {sharedRaceId: sharedRace.id, role, tokenHash, createdAt: now};
      return [await repository.insertLink(client, link), sharedRace.linkIds];
    },
  );
  await realtime.announceUpdate(...otherIds);
  return {...(await listRaceLinks(context, userId)), linkId, url};
}

/** Stores nothing for a race without links, so it cannot undo a revocation. */
export async function publishRacePlan(context, userId, fields) {
  const publication = {...fields, userId};
  const sharedRace = await runWithSharedRace(
    context,
    publication,
    (client, stored) => stored && storePublication(context, client, stored, publication),
  );
  await context.realtime.announceUpdate(...(sharedRace?.linkIds ?? []));
  return listRaceLinks(context, userId);
}

/** Succeeds for a link that has already ended, so that the phone can repeat it. */
export async function revokeRaceLink(context, {userId, sessionId}, linkId) {
  const linkIds = await runWithSession(context, {userId, sessionId}, client =>
    repository.deleteLink(client, userId, linkId),
  );
  announceLinkEnds(context, linkIds);
  return listRaceLinks(context, userId);
}
