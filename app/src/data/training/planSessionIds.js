import {getSlotKey} from '@ridgepace/shared';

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
