import {LINK_VERIFICATION_LIFETIME_MS} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import {runTransaction} from '../../database.js';
import {
  deleteUserSessions,
  markLinkVerified,
  selectIsLinkVerified,
  selectSession,
} from '../../repositories/sessions.js';
import * as repository from '../../repositories/users.js';
import {createAccessTokenError} from '../accessTokens.js';
import {getClockDate} from '../getClockDate.js';
import {countAttempt} from './attemptLimits.js';
import {consumeLink, requireLink, sendLink} from './emailLinks.js';
import {renderMailMessage} from './mailMessages.js';
import {hashPassword, verifyCredentials} from './passwords.js';
import {createEmailTakenError} from './passwordSignIn.js';
import {sendMail} from './sendMail.js';

/** Runs `operation(client, user)` in a transaction, unless the session has ended since the request began. */
export function runWithSession({pool}, {userId, sessionId}, operation) {
  return runTransaction(pool, async client => {
    const user = await repository.lockUser(client, {userId});
    if (!(await selectSession(client, sessionId))) throw createAccessTokenError();
    return operation(client, user);
  });
}

function requireUnconfirmedEmail(user) {
  if (user.isEmailConfirmed) {
    throw new ApiError(409, 'emailAlreadyConfirmed', 'The email address is already confirmed.');
  }
}

export async function getAccount({pool}, userId) {
  const user = await repository.selectUser(pool, userId);
  if (!user) throw createAccessTokenError();
  return user;
}

/** Requires `currentPassword`, unless the session has just redeemed a sign-in link. Ends the other sessions. */
export async function setPassword(context, identity, {password, currentPassword = '', clientIp}) {
  const minVerifiedAt = getClockDate(context.clock, -LINK_VERIFICATION_LIFETIME_MS);
  if (!(await selectIsLinkVerified(context.pool, identity.sessionId, minVerifiedAt))) {
    const {email} = await getAccount(context, identity.userId);
    await verifyCredentials(context, {email, password: currentPassword, clientIp});
  }
  await countAttempt(context, 'passwordChangeByUser', identity.userId);
  const passwordHash = await hashPassword(password);
  const user = await runWithSession(context, identity, async (client, {id}) => {
    await deleteUserSessions(client, id, identity.sessionId);
    return repository.updatePasswordHash(client, id, passwordHash);
  });
  if (user.isEmailConfirmed) {
    // Not awaited, because the password is set whether or not the notice arrives.
    sendMail(context, {to: user.email, ...renderMailMessage('password-set')});
  }
  return user;
}

/** Sends the link first, so that the stored address is unchanged when `email` is undeliverable. */
export async function sendConfirmationLink(context, identity, {email, clientIp}) {
  const {pool} = context;
  requireUnconfirmedEmail(await getAccount(context, identity.userId));
  const credentials = await repository.selectCredentials(pool, email);
  if (credentials && credentials.userId !== identity.userId) throw createEmailTakenError();
  await sendLink(context, {email, purpose: 'confirm-email', clientIp});

  return runWithSession(context, identity, async (client, user) => {
    requireUnconfirmedEmail(user);
    const updatedUser = await repository.updateEmail(client, user.id, email);
    if (!updatedUser) throw createEmailTakenError();
    return updatedUser;
  });
}

/** The session proves that the reader of the mail created the account, so its password stays. */
export async function confirmEmail(context, identity, token) {
  const link = await requireLink(context, token);
  return runWithSession(context, identity, async (client, user) => {
    const account = await consumeLink(context, client, {link, user});
    if (link.purpose === 'sign-in') {
      await markLinkVerified(client, identity.sessionId, getClockDate(context.clock));
    }
    return account;
  });
}
