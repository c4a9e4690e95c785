import {ApiError} from '../../ApiError.js';
import {runTransaction} from '../../database.js';
import {deleteUserSessions, selectSession} from '../../repositories/sessions.js';
import * as repository from '../../repositories/users.js';
import {createAccessTokenError} from '../accessTokens.js';
import {countAttempt} from './attemptLimits.js';
import {consumeLink, requireLink, sendLink} from './emailLinks.js';
import {renderMailMessage} from './mailMessages.js';
import {hashPassword} from './passwords.js';
import {createEmailTakenError} from './passwordSignIn.js';
import {sendMailInBackground} from './sendMail.js';

/** Runs `operation(client, user)` in a transaction, unless the session has ended since the request began. */
function runWithSession({pool}, {userId, sessionId}, operation) {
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

/** Also ends the user's other sessions. */
export async function setPassword(context, identity, password) {
  await countAttempt(context, 'passwordChangeByUser', identity.userId);
  const passwordHash = await hashPassword(password);
  const user = await runWithSession(context, identity, async (client, {id}) => {
    await deleteUserSessions(client, id, identity.sessionId);
    return repository.updatePasswordHash(client, id, passwordHash);
  });
  if (user.isEmailConfirmed) {
    sendMailInBackground(context, {to: user.email, ...renderMailMessage('password-set')});
  }
  return user;
}

/** Sends the link first, so that the stored address is unchanged when `email` is undeliverable. */
export async function sendConfirmationLink(context, identity, email) {
  const {pool} = context;
  requireUnconfirmedEmail(await getAccount(context, identity.userId));
  const credentials = await repository.selectCredentials(pool, email);
  if (credentials && credentials.userId !== identity.userId) throw createEmailTakenError();
  await countAttempt(context, 'confirmationByRecipient', email);
  await sendLink(context, {email, purpose: 'confirm-email'});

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
  return runWithSession(context, identity, (client, user) =>
    consumeLink(context, client, {link, user}),
  );
}
