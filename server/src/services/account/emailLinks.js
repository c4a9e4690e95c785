import {DAY_MS, MINUTE_MS} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import {runTransaction} from '../../database.js';
import * as repository from '../../repositories/emailLinks.js';
import {markEmailConfirmed} from '../../repositories/users.js';
import {getClockDate} from '../getClockDate.js';
import {generateToken, hashToken} from '../secretTokens.js';
import {admitLinkRequest} from './mailLimits.js';
import {renderMailMessage} from './mailMessages.js';
import {sendMail} from './sendMail.js';

const LINK_PURPOSES = {
  'sign-in': {pagePath: '/sign-in', lifetimeMs: 15 * MINUTE_MS},
  // A confirmation link lasts longer because it grants no access by itself.
  'confirm-email': {pagePath: '/sign-in', lifetimeMs: DAY_MS},
  'delete-account': {pagePath: '/delete-account', lifetimeMs: 15 * MINUTE_MS},
};

const createLinkError = () =>
  new ApiError(410, 'emailLinkExpired', 'token is unknown, expired or already used.');

/** Resolves once `email` has been sent a link that still works. Rejects with a 429 or 503 ApiError. */
export async function sendLink(context, {email, purpose, clientIp}) {
  const {config, clock, pool} = context;
  const {pagePath, lifetimeMs} = LINK_PURPOSES[purpose];
  const token = generateToken();
  const link = {
    tokenHash: hashToken(token),
    email,
    purpose,
    expiresAt: getClockDate(clock, lifetimeMs),
  };
  const isStored = await runTransaction(pool, async client => {
    const isAdmitted = await admitLinkRequest(context, client, {...link, clientIp});
    if (isAdmitted) await repository.insertEmailLink(client, link);
    return isAdmitted;
  });
  if (!isStored) return;
  // A fragment reaches neither access logs nor a mail scanner's GET request.
  const url = `${config.publicUrl}${pagePath}#purpose=${purpose}&token=${token}`;
  if (await sendMail(context, {to: email, ...renderMailMessage(purpose, url)})) return;
  // A stored link counts as sent.
  await repository.deleteEmailLink(pool, link.tokenHash);
  throw new ApiError(503, 'mailUnavailable', 'The SMTP server did not accept the message.');
}

/** Resolves to the unexpired link of `token`. Without `purpose`, any link is accepted. */
export async function requireLink({pool, clock}, token, purpose) {
  const link = await repository.selectEmailLink(pool, hashToken(token), getClockDate(clock));
  if (!link || (purpose && link.purpose !== purpose)) throw createLinkError();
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
