import {DAY_MS} from '@ridgepace/shared';
import {deleteActivityChangesBefore} from '../../repositories/stravaEvents.js';
import {
  deleteExpiredAuthorizationStates,
  revokeLinksExpiredBefore,
} from '../../repositories/stravaLinks.js';
import {deletePendingRevocationsBefore} from '../../repositories/stravaRevocations.js';
import {getClockDate} from '../getClockDate.js';
import {sendPendingRevocations} from './revocation.js';
import {checkReportedRevocations} from './webhookEvents.js';
import {ensureWebhookSubscription} from './webhookSubscription.js';

// A phone that has been offline for longer lists its whole history anyway.
const ACTIVITY_CHANGE_RETENTION_DAYS = 7;
// An unreported revocation looks like an expired link, and its data must be deleted within 30 days.
const REVOCATION_RETENTION_DAYS = 21;

export async function runStravaMaintenance(context) {
  const {pool, clock} = context;
  const subtractDays = dayCount => getClockDate(clock, -dayCount * DAY_MS);
  await deleteExpiredAuthorizationStates(pool, getClockDate(clock));
  await deleteActivityChangesBefore(pool, subtractDays(ACTIVITY_CHANGE_RETENTION_DAYS));
  await revokeLinksExpiredBefore(pool, subtractDays(REVOCATION_RETENTION_DAYS));
  await deletePendingRevocationsBefore(pool, subtractDays(REVOCATION_RETENTION_DAYS));
  await sendPendingRevocations(context);
  await checkReportedRevocations(context);
  await ensureWebhookSubscription(context);
}
