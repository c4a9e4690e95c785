import {
  applyActivityFlag,
  applyRaceElevation,
  hasMember,
  memoizeByIdentity,
  regroupActivities,
} from '@ridgepace/shared';
import {listRaceResults} from '../prediction/raceResults.js';

const viewsByDatabase = new WeakMap();

function listChangedIds(previousRecords, records) {
  const ids = [];
  if (previousRecords === records) return ids;
  records.forEach((record, id) => record === previousRecords.get(id) || ids.push(id));
  const addedCount = ids.filter(id => !previousRecords.has(id)).length;
  if (previousRecords.size + addedCount === records.size) return ids;
  previousRecords.forEach((record, id) => records.has(id) || ids.push(id));
  return ids;
}

function getView(database) {
  const {activity: records, activityFlag: flags} = database.store.getState().records;
  const previous = viewsByDatabase.get(database) ?? {
    records: new Map(),
    flags: new Map(),
    activities: [],
  };
  if (previous.records === records && previous.flags === flags) return previous;

  const changedIds = [
    ...new Set([
      ...listChangedIds(previous.records, records),
      ...listChangedIds(previous.flags, flags),
    ]),
  ];
  const selectChanged = recordsById => changedIds.map(id => recordsById.get(id)).filter(Boolean);
  const activities = regroupActivities(previous.activities, {
    removedRecords: selectChanged(previous.records),
    addedRecords: selectChanged(records).map(record =>
      applyActivityFlag(record, flags.get(record.id)),
    ),
  });
  const view = {records, flags, activities};
  viewsByDatabase.set(database, view);
  return view;
}

/** One merged activity per loaded workout, newest first. It covers at least the last 182 days. */
export const listActivities = database =>
  applyRaceElevation(getView(database).activities, listRaceResults(database));

const getLookupCache = memoizeByIdentity(() => new Map());

/** The loaded merged activity that has a member with `activityId`, or null. */
export function getActivity(database, activityId) {
  const activities = listActivities(database);
  const lookupCache = getLookupCache(activities);
  if (database.getRecord('activity', activityId) && !lookupCache.has(activityId)) {
    lookupCache.set(
      activityId,
      activities.find(activity => hasMember(activity, activityId)),
    );
  }
  return lookupCache.get(activityId) ?? null;
}

export async function loadAllActivities(database) {
  await database.loadAllRecords('activity');
  return listActivities(database);
}
