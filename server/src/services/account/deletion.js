import {runTransaction} from '../../database.js';
import {insertDeletion} from '../../repositories/accountMarkers.js';
import {deleteEmailLinks} from '../../repositories/emailLinks.js';
import {deleteUser} from '../../repositories/users.js';
import {hashToken} from '../secretTokens.js';
import {endUserShares} from '../sharing.js';
import {disconnectStrava} from '../strava/index.js';
import {claimUnconfirmedAccount} from './claimUnconfirmedAccount.js';
import {requireLink, sendLink} from './emailLinks.js';

export async function deleteAccount(context, userId) {
  await endUserShares(context, userId);
  await disconnectStrava(context, userId);
  await runTransaction(context.pool, async client => {
    await deleteUser(client, userId);
    await insertDeletion(client, hashToken(userId));
  });
}

export const sendDeletionLink = (context, email, clientIp) =>
  sendLink(context, {email, purpose: 'delete-account', clientIp});

export async function getDeletionLinkRecipient(context, token) {
  const {email} = await requireLink(context, token, 'delete-account');
  return {email};
}

export async function redeemDeletionLink(context, token) {
  const {pool} = context;
  const link = await requireLink(context, token, 'delete-account');
  const user = await runTransaction(pool, client =>
    claimUnconfirmedAccount(context, client, link.email),
  );
  // The link is deleted together with the user, so a failed deletion can be retried.
  if (user) await deleteAccount(context, user.id);
  else await deleteEmailLinks(pool, link);
  return {isDeleted: Boolean(user)};
}
