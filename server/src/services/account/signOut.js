import {revokeRaceLink} from '../raceLinks/links.js';
import {endSession, findSession} from './sessions.js';

/** Race links outlive a session, so the phone names those that the runner ended without a signal. */
export async function signOut(context, {refreshToken, revokedLinkIds}) {
  const session = await findSession(context, refreshToken);
  if (!session) return;
  for (const linkId of revokedLinkIds) await revokeRaceLink(context, session, linkId);
  await endSession(context, refreshToken);
}
