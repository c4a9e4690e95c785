import {randomUUID} from 'node:crypto';
import {insertUser, markEmailConfirmed} from '../../server/src/repositories/users.js';
import {hashPassword} from '../../server/src/services/account/passwords.js';
import {startSession} from '../../server/src/services/account/sessions.js';
import {getClockDate} from '../../server/src/services/getClockDate.js';

// Hashing is slow by design, so accounts with the same password share one hash.
const passwordHashes = new Map();

/** Resolves to `user` with the tokens of a new session, as a second phone would have. */
export async function addUserSession(context, user) {
  return {...user, ...(await startSession(context, context.pool, user.id))};
}

/** Resolves to the new account with its `password`, `accessToken` and `refreshToken`. */
export async function createUser(context, options = {}) {
  const {
    email = `runner.${randomUUID().slice(-12)}@ridgepace.test`,
    password = 'generated-user-password',
    isEmailConfirmed = true,
  } = options;
  if (!passwordHashes.has(password)) passwordHashes.set(password, hashPassword(password));
  const passwordHash = await passwordHashes.get(password);
  const createdAt = getClockDate(context.clock);
  const user = await insertUser(context.pool, {email, passwordHash, createdAt});
  if (isEmailConfirmed) await markEmailConfirmed(context.pool, user.id, createdAt);
  return addUserSession(context, {...user, isEmailConfirmed, password});
}
