import {useEffect} from 'react';
import {findPlanSession} from './planSessionIds.js';
import {useActivePlan} from './useTraining.js';

/** The session of `sessionId`, followed across revisions. `onClose` is called once it has left the plan. */
export function useOpenPlanSession(sessionId, onClose) {
  const {planSessions} = useActivePlan();
  const planSession = sessionId ? findPlanSession(planSessions, sessionId) : undefined;
  const isMissing = Boolean(sessionId) && !planSession;
  useEffect(() => {
    if (isMissing) onClose();
  }, [isMissing, onClose]);
  return planSession;
}
