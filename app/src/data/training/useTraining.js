import {useStore} from 'zustand';
import {useRuntime} from '../contexts.js';
import {useToday} from '../useClock.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {useLocalValue} from '../useRecords.js';
import {getRevisionDigest} from './planRevisions.js';
import {getActivePlan, getPlanState} from './planState.js';
import {REMINDERS_ENABLED_NAME} from './reconcileReminders.js';

const DISMISSED_REVISION_NAME = 'dismissedPlanRevision';

/** `{plan, planSessions}`; `plan` is null without an active plan. */
export const useActivePlan = () => useDatabaseValue(getActivePlan);

/** See `getPlanState`. */
export function usePlanState() {
  const today = useToday();
  return useDatabaseValue(database => getPlanState(database, today));
}

/** The controller's plan and session actions. */
export const useTrainingActions = () => useRuntime().training;

export const useTrainingStatus = () => useStore(useRuntime().training.store);

export function useRevisionNotice(plan) {
  const {database} = useRuntime();
  const revision = plan.revisions.at(-1);
  // Without the number, so that a restored revision stays dismissed.
  const revisionId = `${plan.id}:${revision.fromDate}:${getRevisionDigest(revision)}`;
  return {
    isDismissed: useLocalValue(DISMISSED_REVISION_NAME) === revisionId,
    dismissNotice: () => database.setLocalValue(DISMISSED_REVISION_NAME, revisionId),
  };
}

/** `isDenied` needs an earlier request, because Android also reports 'denied' before the first one. */
export function useReminders() {
  const {training, services} = useRuntime();
  const {permission, reminderError} = useTrainingStatus();
  const isEnabled = useLocalValue(REMINDERS_ENABLED_NAME);
  return {
    isOn: isEnabled !== false && permission === 'granted',
    isDenied: isEnabled === true && permission === 'denied',
    error: reminderError,
    setRemindersEnabled: training.setRemindersEnabled,
    retryReminders: training.refreshPlan,
    openSettings: services.linking.openSettings,
  };
}
