// Answers a phone that stores the records of an account for which it has no session.
import {selectMarkers} from '../../repositories/accountMarkers.js';
import {selectUser} from '../../repositories/users.js';
import {hashToken} from '../secretTokens.js';
import {countAttempt} from './attemptLimits.js';
import {requirePassword} from './passwords.js';

/** Only a stored marker counts as a deletion, because a restored database also lacks accounts. */
export async function getAccountStatus({pool}, userId) {
  const {creatorPasswordHash, ...markers} = await selectMarkers(pool, hashToken(userId));
  const isActive = Boolean(await selectUser(pool, userId));
  return {...markers, isActive, hasCreatorPassword: creatorPasswordHash !== null};
}

/** Rejects with a 403 ApiError unless `password` is the one that `userId` had before it was claimed. */
export async function verifyCreator(context, {userId, password}) {
  await countAttempt(context, 'creatorPasswordByAccount', userId);
  const {creatorPasswordHash} = await selectMarkers(context.pool, hashToken(userId));
  await requirePassword(creatorPasswordHash, password);
}
