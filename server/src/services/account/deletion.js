import {runTransaction} from '../../database.js';
import {insertDeletion} from '../../repositories/accountMarkers.js';
import {deleteEmailLinks} from '../../repositories/emailLinks.js';
import {deleteUser} from '../../repositories/users.js';
import {hashToken} from '../secretTokens.js';
import {endUserShares} from '../sharing.js';
import {disconnectStrava} from '../strava/index.js';
import {countAttempt} from './attemptLimits.js';
import {claimUnconfirmedAccount} from './claimUnconfirmedAccount.js';
import {createLinkError, requireLink, sendLink} from './emailLinks.js';

export async function deleteAccount(context, userId) {
  await endUserShares(context, userId);
  await disconnectStrava(context, userId);
  await runTransaction(context.pool, async client => {
    await deleteUser(client, userId);
    await insertDeletion(client, hashToken(userId));
  });
}

/** Never reads `users`, so neither the reply nor its timing reveals whether `email` has an account. */
export async function sendDeletionLink(context, email) {
  await countAttempt(context, 'deletionLinkByRecipient', email);
  await sendLink(context, {email, purpose: 'delete-account'});
}

export async function redeemDeletionLink(context, token) {
  const {pool} = context;
  const link = await requireLink(context, token);
  if (link.purpose !== 'delete-account') throw createLinkError();
  const user = await runTransaction(pool, client =>
    claimUnconfirmedAccount(context, client, link.email),
  );
  // The link is deleted together with the user, so a failed deletion can be retried.
  if (user) await deleteAccount(context, user.id);
  else await deleteEmailLinks(pool, link);
  return {isDeleted: Boolean(user)};
}
