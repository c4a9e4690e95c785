import {MINUTE_MS} from '@ridgepace/shared';
import {lockMailbox, selectHasEmailLink} from '../../repositories/emailLinks.js';
import {selectCredentials} from '../../repositories/users.js';
import {countAttempt} from './attemptLimits.js';

const MAX_REUSED_LINK_AGE_MS = 5 * MINUTE_MS;
const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** The address that `email` is an alias of: without its plus-tag and, for Gmail, without dots. */
function getMailbox(email) {
  const [localPart, domain] = email.split('@');
  const [userName] = localPart.split('+');
  return GMAIL_DOMAINS.includes(domain)
    ? `${userName.replaceAll('.', '')}@${GMAIL_DOMAINS[0]}`
    : `${userName}@${domain}`;
}

/**
 * Counts a request for a link, and resolves to whether to send it. Anyone can use up the limits of a
 * mailbox, so beyond them its own address and its confirmed accounts still get a link, unless they
 * have a recent one. Other aliases are rejected with a 429 ApiError. `client` is in a transaction.
 */
export async function admitLinkRequest(context, client, {email, purpose, expiresAt, clientIp}) {
  const mailbox = getMailbox(email);
  const transactionContext = {...context, pool: client};
  await lockMailbox(client, mailbox);
  try {
    await countAttempt(
      transactionContext,
      'linkByMailboxAndIp',
      `${purpose} ${mailbox} ${clientIp}`,
    );
    await countAttempt(transactionContext, 'linkByMailbox', `${purpose} ${mailbox}`);
    return true;
  } catch (error) {
    if (error.code !== 'tooManyRequests') throw error;
    const minExpiresAt = new Date(expiresAt - MAX_REUSED_LINK_AGE_MS);
    if (await selectHasEmailLink(client, {email, purpose, minExpiresAt})) return false;
    if (email === mailbox || (await selectCredentials(client, email))?.isEmailConfirmed)
      return true;
    throw error;
  }
}
