import {DAY_MS} from '@ridgepace/shared';
import {insertClaim} from '../../repositories/accountMarkers.js';
import {deleteUserSessions} from '../../repositories/sessions.js';
import {lockUser, updatePasswordHash} from '../../repositories/users.js';
import {getClockDate} from '../getClockDate.js';
import {hashToken} from '../secretTokens.js';

const CREATOR_PASSWORD_RETENTION_MS = 365 * DAY_MS;

/**
 * Revokes the credentials of an unconfirmed account, whose creator may not own `email`. Resolves to
 * the locked user of `email`, confirmed or not, if there is one.
 */
export async function claimUnconfirmedAccount({clock}, client, email) {
  const user = await lockUser(client, {email});
  if (user && !user.isEmailConfirmed) {
    await insertClaim(client, {
      userId: user.id,
      userIdHash: hashToken(user.id),
      passwordExpiresAt: getClockDate(clock, CREATOR_PASSWORD_RETENTION_MS),
    });
    await updatePasswordHash(client, user.id, null);
    await deleteUserSessions(client, user.id);
  }
  return user;
}
