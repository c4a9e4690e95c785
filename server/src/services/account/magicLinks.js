import {runTransaction} from '../../database.js';
import {insertUser, selectIsNewUser} from '../../repositories/users.js';
import {getClockDate} from '../getClockDate.js';
import {endUserShares} from '../sharing.js';
import {disconnectStrava} from '../strava/index.js';
import {claimUnconfirmedAccount} from './claimUnconfirmedAccount.js';
import {consumeLink, requireLink, sendLink} from './emailLinks.js';
import {startSession} from './sessions.js';

export const sendMagicLink = (context, email, clientIp) =>
  sendLink(context, {email, purpose: 'sign-in', clientIp});

/** Resolves to whether `email` had an unconfirmed account. */
async function resetUnconfirmedAccount(context, email) {
  const user = await runTransaction(context.pool, client =>
    claimUnconfirmedAccount(context, client, email),
  );
  if (!user || user.isEmailConfirmed) return false;
  await endUserShares(context, user.id);
  await disconnectStrava(context, user.id);
  return true;
}

export async function redeemMagicLink(context, token) {
  const link = await requireLink(context, token, 'sign-in');
  const {email} = link;
  // The link is consumed last, so a failed reset grants nothing and can be retried.
  const isPasswordRemoved = await resetUnconfirmedAccount(context, email);

  return runTransaction(context.pool, async client => {
    const now = getClockDate(context.clock);
    await insertUser(client, {email, createdAt: now, isNew: true});
    // Repeated under this lock, because a sign-up may have followed the reset.
    const lockedUser = await claimUnconfirmedAccount(context, client, email);
    const user = await consumeLink(context, client, {link, user: lockedUser});
    const tokens = await startSession(context, client, user.id, {linkVerifiedAt: now});
    const isNewAccount = await selectIsNewUser(client, user.id);
    return {user, ...tokens, isNewAccount, isPasswordRemoved};
  });
}
