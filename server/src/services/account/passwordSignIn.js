import {ApiError} from '../../ApiError.js';
import {runTransaction} from '../../database.js';
import {insertUser, selectCredentials, selectIsNewUser} from '../../repositories/users.js';
import {getClockDate} from '../getClockDate.js';
import {countAttempt} from './attemptLimits.js';
import {consumeLink, createLinkMessage, requireLink} from './emailLinks.js';
import {hashPassword, runWithPassword} from './passwords.js';
import {sendMailInBackground} from './sendMail.js';
import {startSession} from './sessions.js';

export const createEmailTakenError = () =>
  new ApiError(409, 'emailTaken', 'An account with this email exists.');

export async function signUp(context, {email, password}) {
  const {pool, clock} = context;
  // Checked first, so that a refused sign-up does not use up the owner's mail limit.
  if (await selectCredentials(pool, email)) throw createEmailTakenError();
  await countAttempt(context, 'confirmationByRecipient', email);
  const passwordHash = await hashPassword(password);
  const {message, ...session} = await runTransaction(pool, async client => {
    const createdAt = getClockDate(clock);
    const user = await insertUser(client, {email, passwordHash, createdAt, isNew: true});
    if (!user) throw createEmailTakenError();
    return {
      user,
      ...(await startSession(context, client, user.id)),
      message: await createLinkMessage(context, client, {email, purpose: 'confirm-email'}),
    };
  });
  sendMailInBackground(context, message);
  return {...session, isNewAccount: true};
}

export function signIn(context, credentials) {
  return runWithPassword(context, credentials, async (client, user) => ({
    user,
    ...(await startSession(context, client, user.id)),
    isNewAccount: await selectIsNewUser(client, user.id),
  }));
}

/** Confirms from a browser. The password proves that the reader of the mail created the account. */
export async function confirmEmailWithPassword(context, {token, password, clientIp}) {
  const link = await requireLink(context, token);
  await runWithPassword(context, {email: link.email, password, clientIp}, (client, user) =>
    consumeLink(context, client, {link, user}),
  );
}
