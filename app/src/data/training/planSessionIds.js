import {getSlotKey} from '@ridgepace/shared';
import {getActivePlan} from './planState.js';

const REVISION_KEY_PATTERN = /:\d+\.\w+(?=:)/;

export const buildPlanSessionId = (planId, revisionKey, planSession) =>
  `${planId}:${revisionKey}:${getSlotKey(planSession)}`;

/** `sessionId` without its revision key, so the same in every revision. Null and undefined pass through. */
export const getSlotId = sessionId => sessionId && sessionId.replace(REVISION_KEY_PATTERN, '');

/** The one of `planSessions` that has `sessionId`, or that a later revision put in its slot. */
export function findPlanSession(planSessions, sessionId) {
  const slotId = getSlotId(sessionId);
  return planSessions.find(({id}) => getSlotId(id) === slotId);
}

/** The record that `sessionId` names now: its visible successor, or else its own record, or null. */
export function findSessionRecord(database, sessionId) {
  if (!sessionId) return null;
  const undoneSessions = getActivePlan(database).planSessions.filter(({done}) => !done);
  return database.getRecord(
    'planSession',
    findPlanSession(undoneSessions, sessionId)?.id ?? sessionId,
  );
}
