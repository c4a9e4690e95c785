import {deleteExpiredCounters} from '../../repositories/attemptCounters.js';
import {deleteExpiredEmailLinks} from '../../repositories/emailLinks.js';
import {deleteExpiredSessions} from '../../repositories/sessions.js';

export async function pruneExpiredCredentials({pool, clock}) {
  const now = new Date(clock.getNowMs());
  await deleteExpiredSessions(pool, now);
  await deleteExpiredEmailLinks(pool, now);
  await deleteExpiredCounters(pool, now);
}
