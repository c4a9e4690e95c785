import {DAY_MS, memoizeByIdentity} from '../core/index.js';
import {cacheGroups, groupActivities} from './groupActivities.js';
import {createInterval} from './matchActivities.js';

// A record with a hidden start chooses among all workouts of its day.
const INFLUENCE_MARGIN_MS = DAY_MS;

const getTimeSpan = memoizeByIdentity(records => {
  const span = {startMs: Infinity, endMs: -Infinity};
  for (const {startMs, endMs} of records.map(createInterval)) {
    span.startMs = Math.min(span.startMs, startMs);
    span.endMs = Math.max(span.endMs, endMs);
  }
  return span;
});

const hasSameMembers = (left, right) =>
  left.members.length === right.members.length &&
  left.members.every((member, index) => member === right.members[index]);

/**
 * Updates `groups`, a result of `groupActivities`, by regrouping only the period that changed. An
 * edited record is in both `removedRecords` and `addedRecords`. Unchanged groups keep their identity.
 */
export function regroupActivities(groups, {removedRecords, addedRecords}) {
  if (removedRecords.length + addedRecords.length === 0) return groups;
  if (groups.length === 0) return groupActivities(addedRecords);

  const {startMs, endMs} = getTimeSpan([...removedRecords, ...addedRecords]);
  const isLater = group => getTimeSpan(group.members).startMs > endMs + INFLUENCE_MARGIN_MS;
  const isEarlier = group => getTimeSpan(group.members).endMs < startMs - INFLUENCE_MARGIN_MS;
  let startIndex = 0;
  let endIndex = groups.length;
  while (startIndex < endIndex && isLater(groups[startIndex])) startIndex++;
  while (endIndex > startIndex && isEarlier(groups[endIndex - 1])) endIndex--;

  const affectedGroups = groups.slice(startIndex, endIndex);
  const affectedGroupsById = new Map(affectedGroups.map(group => [group.id, group]));
  const removedIds = new Set(removedRecords.map(record => record.id));
  const keptRecords = affectedGroups
    .flatMap(group => group.members)
    .filter(member => !removedIds.has(member.id));
  const replacements = groupActivities([...keptRecords, ...addedRecords]).map(group => {
    const previous = affectedGroupsById.get(group.id);
    return previous && hasSameMembers(previous, group) ? previous : group;
  });
  const result = groups.slice(0, startIndex).concat(replacements, groups.slice(endIndex));
  cacheGroups(result, result);
  return result;
}
