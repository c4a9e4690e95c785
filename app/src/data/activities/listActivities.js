import {groupActivities} from '@ridgepace/shared';

const viewsByDatabase = new WeakMap();
const excludedCopies = new WeakMap();

function applyFlag(record, flags) {
  if (!flags.get(record.id)?.isExcluded) return record;
  if (!excludedCopies.has(record)) excludedCopies.set(record, {...record, isExcluded: true});
  return excludedCopies.get(record);
}

const hasSameMembers = (left, right) =>
  left.members.length === right.members.length &&
  left.members.every((member, index) => member === right.members[index]);

function getView(database) {
  const {activity: records, activityFlag: flags} = database.store.getState().records;
  const previousView = viewsByDatabase.get(database);
  if (previousView?.records === records && previousView.flags === flags) return previousView;

  const activitiesByMemberId = new Map();
  const flaggedRecords = database.listRecords('activity').map(record => applyFlag(record, flags));
  const activities = groupActivities(flaggedRecords).map(merged => {
    // An unchanged workout keeps its identity, so that values memoised on it stay valid.
    const previous = previousView?.activitiesByMemberId.get(merged.id);
    const activity = previous && hasSameMembers(previous, merged) ? previous : merged;
    for (const member of activity.members) activitiesByMemberId.set(member.id, activity);
    return activity;
  });
  const view = {records, flags, activities, activitiesByMemberId};
  viewsByDatabase.set(database, view);
  return view;
}

/** One merged activity per loaded workout, newest first. It covers at least the last 182 days. */
export const listActivities = database => getView(database).activities;

/** The loaded merged activity that has a member with `activityId`, or null. */
export const getActivity = (database, activityId) =>
  getView(database).activitiesByMemberId.get(activityId) ?? null;

export async function loadAllActivities(database) {
  await database.loadAllRecords('activity');
  return listActivities(database);
}
