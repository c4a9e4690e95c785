import {DAY_MS, findFloorIndex} from '../core/index.js';
import {
  MAX_ZONE_DIFFERENCE_MS,
  START_TOLERANCE_MS,
  createInterval,
  hasSimilarDistance,
  isSameWorkout,
  isSameWorkoutInOtherZone,
} from './matchActivities.js';
import {listMembers, listSeparateIds, mergeActivities} from './mergeActivities.js';

/** Keeps the last record for each source and `externalId`. */
function removeRepeatedImports(activities) {
  const getKey = activity =>
    activity.externalId ? `${activity.source}:${activity.externalId}` : activity;
  return [...new Map(activities.map(activity => [getKey(activity), activity])).values()];
}

const createGroup = interval => ({
  startMs: interval.startMs,
  lastMatchingStartMs: Math.max(interval.endMs, interval.startMs + START_TOLERANCE_MS),
  intervals: [interval],
  separateIds: listSeparateIds(interval.activity),
});

/** Moves the intervals of `source` into `target`, which leaves `source` empty. */
function joinGroups(target, source) {
  target.lastMatchingStartMs = Math.max(target.lastMatchingStartMs, source.lastMatchingStartMs);
  target.separateIds = target.separateIds.concat(source.separateIds);
  for (const interval of source.intervals.splice(0)) target.intervals.push(interval);
}

const listGroupMembers = group => group.intervals.flatMap(({activity}) => listMembers(activity));

/** Whether the runner has said that a member of `left` and one of `right` are different workouts. */
function areSeparated(left, right) {
  const namesMemberOf = (group, other) =>
    group.separateIds.some(id => listGroupMembers(other).some(member => member.id === id));
  return namesMemberOf(left, right) || namesMemberOf(right, left);
}

/** Sorts `groups` in place by how close their distance is to that of `activity`. */
function sortByDistance(groups, activity) {
  const getDifferenceM = group =>
    Math.abs(group.intervals[0].activity.distanceM - activity.distanceM);
  return groups.sort((left, right) => getDifferenceM(left) - getDifferenceM(right));
}

const hasIntervals = group => group.intervals.length > 0;

/** Connected components of `isSameWorkout`, by one sweep over `intervals` in ascending start order. */
function groupByTime(intervals) {
  const groups = intervals.map(createGroup);
  let openGroups = [];
  groups.forEach((group, index) => {
    openGroups = openGroups.filter(
      open => hasIntervals(open) && open.lastMatchingStartMs >= group.startMs,
    );
    const matches = openGroups.filter(
      open =>
        open.intervals.findLast(other => isSameWorkout(other, intervals[index])) &&
        !areSeparated(open, group),
    );
    if (matches.length === 0) return openGroups.push(group);
    const [target, ...others] = sortByDistance(matches, intervals[index].activity);
    for (const source of [group, ...others]) {
      if (!areSeparated(target, source)) joinGroups(target, source);
    }
  });
  return groups.filter(hasIntervals);
}

/**
 * Joins each of `uncertainGroups`, whose start can be off by `toleranceMs`, to the one of `groups` with the
 * closest distance for which `isMatch(activity, members)` holds.
 */
function joinUncertainGroups(groups, uncertainGroups, toleranceMs, isMatch) {
  if (uncertainGroups.length === 0) return;
  const startsMs = groups.map(group => group.startMs);
  for (const source of uncertainGroups) {
    const [{activity, startMs}] = source.intervals;
    const candidates = groups
      .slice(
        findFloorIndex(startsMs, startMs - toleranceMs),
        findFloorIndex(startsMs, startMs + toleranceMs) + 1,
      )
      .filter(
        group =>
          Math.abs(group.startMs - startMs) <= toleranceMs &&
          isMatch(activity, listGroupMembers(group)) &&
          !areSeparated(group, source),
      );
    if (candidates.length > 0) joinGroups(sortByDistance(candidates, activity)[0], source);
  }
}

const matchesHiddenStart = (activity, members) =>
  members.every(member => member.source !== activity.source && member.kind !== 'strength') &&
  members.some(member => hasSimilarDistance(member, activity));

// One list that was imported in two time zones has the same `localStart` twice.
const matchesUnknownZone = (activity, members) =>
  !members.includes(activity) &&
  members.every(({localStart}) => !localStart || localStart === activity.localStart) &&
  members.some(member => isSameWorkoutInOtherZone(activity, member));

function mergeGroup({intervals, startMs}) {
  const activity = mergeActivities(intervals.map(interval => interval.activity));
  return {activity, startMs: intervals.length > 1 ? Date.parse(activity.startAt) : startMs};
}

function computeGroups(activities) {
  const intervals = removeRepeatedImports(activities)
    .map(createInterval)
    .filter(interval => !Number.isNaN(interval.startMs))
    .sort((left, right) => left.startMs - right.startMs);
  const groups = groupByTime(intervals.filter(({activity}) => !activity.isStartTimeHidden));
  const unzonedGroups = groups.filter(group =>
    group.intervals.every(({activity}) => activity.localStart),
  );
  const untimedGroups = intervals
    .filter(({activity}) => activity.isStartTimeHidden)
    .map(createGroup);
  joinUncertainGroups(groups, unzonedGroups, MAX_ZONE_DIFFERENCE_MS, matchesUnknownZone);
  joinUncertainGroups(groups, untimedGroups, DAY_MS / 2, matchesHiddenStart);
  return [...groups, ...untimedGroups]
    .filter(hasIntervals)
    .map(mergeGroup)
    .sort((left, right) => right.startMs - left.startMs)
    .map(({activity}) => activity);
}

const cachedResults = new WeakMap();

export function cacheGroups(activities, groups) {
  cachedResults.set(activities, {input: activities.slice(), groups});
}

/**
 * One merged activity per workout, newest first. Each has `members`, its records with the best one
 * first, and `isExcluded` if any member has it. Merged activities are valid input. The result is
 * shared between callers, who must not modify it.
 */
export function groupActivities(activities) {
  const cached = cachedResults.get(activities);
  const isCurrent =
    cached?.input.length === activities.length &&
    cached.input.every((activity, index) => activity === activities[index]);
  if (isCurrent) return cached.groups;

  const groups = computeGroups(activities);
  cacheGroups(activities, groups);
  cacheGroups(groups, groups);
  return groups;
}
