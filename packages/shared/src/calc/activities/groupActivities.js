import {DAY_MS, findFloorIndex} from '../core/index.js';
import {
  START_TOLERANCE_MS,
  createInterval,
  hasSimilarDistance,
  isSameWorkout,
} from './matchActivities.js';
import {listMembers, mergeActivities} from './mergeActivities.js';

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
});

/** Moves the intervals of `source` into `target`, which leaves `source` empty. */
function joinGroups(target, source) {
  target.lastMatchingStartMs = Math.max(target.lastMatchingStartMs, source.lastMatchingStartMs);
  for (const interval of source.intervals.splice(0)) target.intervals.push(interval);
}

/** Connected components of `isSameWorkout`, by one sweep over `intervals` in ascending start order. */
function groupByTime(intervals) {
  const groups = intervals.map(createGroup);
  let openGroups = [];
  groups.forEach((group, index) => {
    openGroups = openGroups.filter(
      open => open.intervals.length > 0 && open.lastMatchingStartMs >= group.startMs,
    );
    const matches = openGroups.filter(open =>
      open.intervals.findLast(other => isSameWorkout(other, intervals[index])),
    );
    if (matches.length === 0) openGroups.push(group);
    else for (const source of [...matches.slice(1), group]) joinGroups(matches[0], source);
  });
  return groups.filter(group => group.intervals.length > 0);
}

/** The group of that day, from other sources, whose distance is closest to that of `activity`. */
function findGroupByDate(groups, groupStartsMs, {activity, startMs: noonMs}) {
  const getDifferenceM = group =>
    Math.abs(group.intervals[0].activity.distanceM - activity.distanceM);
  const isCandidate = group => {
    const members = group.intervals.flatMap(interval => listMembers(interval.activity));
    return (
      Math.abs(group.startMs - noonMs) <= DAY_MS / 2 &&
      members.every(member => member.source !== activity.source && member.kind !== 'strength') &&
      members.some(member => hasSimilarDistance(member, activity))
    );
  };
  return groups
    .slice(
      findFloorIndex(groupStartsMs, noonMs - DAY_MS / 2),
      findFloorIndex(groupStartsMs, noonMs + DAY_MS / 2) + 1,
    )
    .filter(isCandidate)
    .sort((left, right) => getDifferenceM(left) - getDifferenceM(right))[0];
}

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
  const groupStartsMs = groups.map(group => group.startMs);
  const untimedGroups = [];
  for (const interval of intervals.filter(({activity}) => activity.isStartTimeHidden)) {
    const group = findGroupByDate(groups, groupStartsMs, interval);
    if (group) group.intervals.push(interval);
    else untimedGroups.push(createGroup(interval));
  }
  return [...groups, ...untimedGroups]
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
