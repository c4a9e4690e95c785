import {DAY_MS, MINUTE_MS} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import * as repository from '../../repositories/emailLinks.js';
import {markEmailConfirmed} from '../../repositories/users.js';
import {getClockDate} from '../getClockDate.js';
import {generateToken, hashToken} from '../secretTokens.js';
import {renderMailMessage} from './mailMessages.js';

// A confirmation link lasts longer because it grants no access by itself.
const LIFETIMES_MS = {'sign-in': 15 * MINUTE_MS, 'confirm-email': DAY_MS};

export const createLinkError = () =>
  new ApiError(410, 'emailLinkExpired', 'token is unknown, expired or already used.');

/** Stores a new link and resolves to the mail message that carries it. */
export async function createLinkMessage({config, clock}, client, {email, purpose}) {
  const token = generateToken();
  await repository.insertEmailLink(client, {
    tokenHash: hashToken(token),
    email,
    purpose,
    expiresAt: new Date(clock.getNowMs() + LIFETIMES_MS[purpose]),
  });
  // A fragment reaches neither access logs nor a mail scanner's GET request.
  const url = `${config.publicUrl}/sign-in#purpose=${purpose}&token=${token}`;
  return {to: email, ...renderMailMessage(purpose, url)};
}

export async function requireLink({pool, clock}, token) {
  const link = await repository.selectEmailLink(pool, hashToken(token), getClockDate(clock));
  if (!link) throw createLinkError();
  return link;
}

/** Confirms the address of the locked `user` and invalidates all of its links. Resolves to the account. */
export async function consumeLink({clock}, client, {link, user}) {
  if (link.email !== user.email) {
    throw new ApiError(403, 'emailLinkMismatch', 'token was sent to another email address.');
  }
  if (!(await repository.deleteEmailLinks(client, link))) throw createLinkError();
  return markEmailConfirmed(client, user.id, getClockDate(clock));
}
