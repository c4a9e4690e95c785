import {deleteExpiredCreatorPasswords} from '../../repositories/accountMarkers.js';
import {deleteExpiredCounters} from '../../repositories/attemptCounters.js';
import {deleteExpiredEmailLinks} from '../../repositories/emailLinks.js';
import {deleteExpiredSessions} from '../../repositories/sessions.js';
import {getClockDate} from '../getClockDate.js';

export async function pruneExpiredCredentials({pool, clock}) {
  const now = getClockDate(clock);
  await deleteExpiredSessions(pool, now);
  await deleteExpiredEmailLinks(pool, now);
  await deleteExpiredCounters(pool, now);
  await deleteExpiredCreatorPasswords(pool, now);
}
