import {MAX_STRAVA_LOOKUP_COUNT} from '@ridgepace/shared';
import {selectApplication} from '../../repositories/stravaApplications.js';
import {selectChangedActivityIds} from '../../repositories/stravaEvents.js';
import {selectLink} from '../../repositories/stravaLinks.js';
import {checkReportedRevocations} from './webhookEvents.js';

const ABSENT_LINK = {
  athleteId: null,
  authorizationId: null,
  hasWebhook: false,
  revision: 0,
  changedActivityIds: [],
};

/** The phone calls this on every return to the foreground. It normally spends no Strava quota. */
export async function getLink(context, userId, afterRevision) {
  const {config, pool} = context;
  if (!config.strava) return {...ABSENT_LINK, status: 'unavailable'};
  await checkReportedRevocations(context, userId);
  const link = await selectLink(pool, userId);
  if (!link?.athleteId) return {...ABSENT_LINK, status: link?.status ?? 'disconnected'};

  const [application, changedIds] = await Promise.all([
    selectApplication(pool, config.strava.clientId),
    selectChangedActivityIds(pool, {userId, afterRevision, limit: MAX_STRAVA_LOOKUP_COUNT + 1}),
  ]);
  return {
    status: link.status,
    athleteId: link.athleteId,
    authorizationId: link.authorizationId,
    hasWebhook: Boolean(config.strava.webhookVerifyToken && application?.isWebhookSubscribed),
    revision: link.revision,
    changedActivityIds: changedIds.length > MAX_STRAVA_LOOKUP_COUNT ? null : changedIds,
  };
}
