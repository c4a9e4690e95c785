import {useRuntime} from '../contexts.js';
import * as actions from './activityActions.js';

export function useActivityActions() {
  const runtime = useRuntime();
  return {
    saveActivity: (fields, originalRecord) => actions.saveActivity(runtime, fields, originalRecord),
    findCoincidingActivity: (fields, knownIds) =>
      actions.findCoincidingActivity(runtime, fields, knownIds),
    deleteActivities: members => actions.deleteActivities(runtime, members),
    setActivityExcluded: (activity, isExcluded) =>
      actions.setActivityExcluded(runtime, activity, isExcluded),
    separateActivity: (activity, member) => actions.separateActivity(runtime, activity, member),
    rejoinActivity: activity => actions.rejoinActivity(runtime, activity),
    setOnFootOnly: (member, isOnFootOnly) => actions.setOnFootOnly(runtime, member, isOnFootOnly),
    openOnStrava: member => actions.openOnStrava(runtime, member),
    shareActivityGpx: (activity, name) => actions.shareActivityGpx(runtime, activity, name),
  };
}
