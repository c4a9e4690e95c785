import {DAY_MS} from '../core/index.js';
import {cacheGroups, groupActivities} from './groupActivities.js';
import {createInterval} from './matchActivities.js';

// A record with a hidden start chooses among all workouts of its day.
const INFLUENCE_MARGIN_MS = DAY_MS;

// An import scans these once per page, so they are a plain array parallel to the groups.
const spansByGroups = new WeakMap();

function getTimeSpan(records) {
  const span = {startMs: Infinity, endMs: -Infinity};
  for (const {startMs, endMs} of records.map(createInterval)) {
    span.startMs = Math.min(span.startMs, startMs);
    span.endMs = Math.max(span.endMs, endMs);
  }
  return span;
}

const listTimeSpans = groups => groups.map(group => getTimeSpan(group.members));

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
  const fromMs = startMs - INFLUENCE_MARGIN_MS;
  const toMs = endMs + INFLUENCE_MARGIN_MS;
  const spans = spansByGroups.get(groups) ?? listTimeSpans(groups);
  let startIndex = 0;
  let endIndex = groups.length;
  while (startIndex < endIndex && spans[startIndex].startMs > toMs) startIndex++;
  while (endIndex > startIndex && spans[endIndex - 1].endMs < fromMs) endIndex--;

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
  const replaceRange = (items, newItems) =>
    items.slice(0, startIndex).concat(newItems, items.slice(endIndex));
  const result = replaceRange(groups, replacements);
  spansByGroups.set(result, replaceRange(spans, listTimeSpans(replacements)));
  cacheGroups(result, result);
  return result;
}
