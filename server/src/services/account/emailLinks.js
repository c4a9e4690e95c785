import {DAY_MS, MINUTE_MS} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import * as repository from '../../repositories/emailLinks.js';
import {markEmailConfirmed} from '../../repositories/users.js';
import {getClockDate} from '../getClockDate.js';
import {generateToken, hashToken} from '../secretTokens.js';
import {renderMailMessage} from './mailMessages.js';
import {sendMail} from './sendMail.js';

const LINK_PURPOSES = {
  'sign-in': {pagePath: '/sign-in', lifetimeMs: 15 * MINUTE_MS},
  // A confirmation link lasts longer because it grants no access by itself.
  'confirm-email': {pagePath: '/sign-in', lifetimeMs: DAY_MS},
  'delete-account': {pagePath: '/delete-account', lifetimeMs: 15 * MINUTE_MS},
};

export const createLinkError = () =>
  new ApiError(410, 'emailLinkExpired', 'token is unknown, expired or already used.');

/** Stores a new link and resolves to the mail message that carries it. */
export async function createLinkMessage({config, clock}, client, {email, purpose}) {
  const {pagePath, lifetimeMs} = LINK_PURPOSES[purpose];
  const token = generateToken();
  await repository.insertEmailLink(client, {
    tokenHash: hashToken(token),
    email,
    purpose,
    expiresAt: new Date(clock.getNowMs() + lifetimeMs),
  });
  // A fragment reaches neither access logs nor a mail scanner's GET request.
  const url = `${config.publicUrl}${pagePath}#purpose=${purpose}&token=${token}`;
  return {to: email, ...renderMailMessage(purpose, url)};
}

export async function sendLink(context, {email, purpose}) {
  await sendMail(context, await createLinkMessage(context, context.pool, {email, purpose}));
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
