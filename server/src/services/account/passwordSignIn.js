import {ApiError} from '../../ApiError.js';
import {runTransaction} from '../../database.js';
import {insertUser, selectIsNewUser} from '../../repositories/users.js';
import {getClockDate} from '../getClockDate.js';
import {consumeLink, requireLink, sendLink} from './emailLinks.js';
import {hashPassword, runWithPassword} from './passwords.js';
import {startSession} from './sessions.js';

export const createEmailTakenError = () =>
  new ApiError(409, 'emailTaken', 'An account with this email exists.');

/** Succeeds without the confirmation mail too, which `user.hasConfirmationLink` then reports. */
export async function signUp(context, {email, password, clientIp}) {
  const {pool, clock} = context;
  const passwordHash = await hashPassword(password);
  const {user, ...tokens} = await runTransaction(pool, async client => {
    const createdAt = getClockDate(clock);
    const user = await insertUser(client, {email, passwordHash, createdAt, isNew: true});
    if (!user) throw createEmailTakenError();
    return {user, ...(await startSession(context, client, user.id))};
  });
  const hasConfirmationLink = await sendLink(context, {
    email,
    purpose: 'confirm-email',
    clientIp,
  }).then(
    () => true,
    error => (error instanceof ApiError ? false : Promise.reject(error)),
  );
  return {user: {...user, hasConfirmationLink}, ...tokens, isNewAccount: true};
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
