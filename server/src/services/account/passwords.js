import argon2 from 'argon2';
import {ApiError} from '../../ApiError.js';
import {runTransaction} from '../../database.js';
import {lockUser, selectCredentials} from '../../repositories/users.js';
import {countAttempt, resetAttempts} from './attemptLimits.js';

const HASH_OPTIONS = {type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1};

// Keyboards differ in how they encode an accented letter.
const normalizePassword = password => password.normalize('NFKC');

// 401 is reserved for token failures, which make the app refresh its session.
const createCredentialsError = () =>
  new ApiError(403, 'invalidCredentials', 'email or password is incorrect.');

export const hashPassword = password => argon2.hash(normalizePassword(password), HASH_OPTIONS);

async function verifyPassword(passwordHash, password) {
  if (passwordHash) return argon2.verify(passwordHash, normalizePassword(password));
  // Hashing anyway makes an unknown address as slow as a wrong password.
  await hashPassword(password);
  return false;
}

/** Rejects with a 403 ApiError unless `password` matches `passwordHash`, which may be absent. */
export async function requirePassword(passwordHash, password) {
  if (!(await verifyPassword(passwordHash, password))) throw createCredentialsError();
}

/** Resolves to the hash that `password` matches. Rejects with a 403 or 429 ApiError. */
export async function verifyCredentials(context, {email, password, clientIp}) {
  const passwordHash = (await selectCredentials(context.pool, email))?.passwordHash;
  // Guesses count against one hash, so a new password starts without them. In this order, one IP
  // address cannot use up the attempts of every other.
  const limits = [
    ['passwordByEmailAndIp', `${email} ${passwordHash} ${clientIp}`],
    ['passwordByEmail', `${email} ${passwordHash}`],
  ];
  for (const [limitName, subject] of limits) await countAttempt(context, limitName, subject);
  await requirePassword(passwordHash, password);
  for (const [limitName, subject] of limits) await resetAttempts(context, limitName, subject);
  return passwordHash;
}

/** Verifies the password, then runs `operation(client, user)` in a transaction while it is still current. */
export async function runWithPassword(context, credentials, operation) {
  const {email} = credentials;
  const passwordHash = await verifyCredentials(context, credentials);
  return runTransaction(context.pool, async client => {
    const user = await lockUser(client, {email});
    const current = await selectCredentials(client, email);
    if (current?.passwordHash !== passwordHash) throw createCredentialsError();
    return operation(client, user);
  });
}
