import {hasSimilarDistance} from './matchActivities.js';

// Own records come first: they sync, so every phone shows the same figures, with or without a source.
const SOURCE_ORDER = ['manual', 'live', 'strava', 'health'];

export const listMembers = activity => activity.members ?? [activity];

export const hasMember = (activity, id) => listMembers(activity).some(member => member.id === id);

export const isTyped = activity =>
  Boolean(activity.isUnmeasured || (activity.source === 'manual' && !activity.externalId));

/** Orders `members` by how well each describes the whole workout, best first. */
function rankMembers(members) {
  const longest = members.reduce((left, right) =>
    right.distanceM > left.distanceM ? right : left,
  );
  const penalties = [
    // A recording that stopped early ranks behind the complete ones, and by its length.
    member => (hasSimilarDistance(member, longest) ? 0 : longest.distanceM - member.distanceM),
    member => Number(isTyped(member)),
    member => Number(Boolean(member.isElevationUnknown)),
    member => SOURCE_ORDER.indexOf(member.source),
    member => -member.movingTimeS,
  ];
  return members.sort(
    (left, right) =>
      penalties.reduce((order, getPenalty) => order || getPenalty(left) - getPenalty(right), 0) ||
      (left.id < right.id ? -1 : 1),
  );
}

/** One activity for records of one workout. All figures come from `members[0]`, so they stay consistent. */
export function mergeActivities(activities) {
  if (activities.length === 1) {
    const [activity] = activities;
    if (activity.members) return activity;
    return {...activity, isExcluded: Boolean(activity.isExcluded), members: activities};
  }
  const members = rankMembers(activities.flatMap(listMembers));
  const findValue = name => members.find(member => member[name])?.[name];
  const timedMember = members.find(member => !member.isStartTimeHidden) ?? members[0];
  return {
    ...members[0],
    startAt: timedMember.startAt,
    isStartTimeHidden: Boolean(timedMember.isStartTimeHidden),
    name: findValue('name') ?? null,
    trackPolyline: findValue('trackPolyline') ?? null,
    isIndoor: findValue('isIndoor') ?? false,
    isRace: findValue('isRace') ?? false,
    isExcluded: findValue('isExcluded') ?? false,
    members,
  };
}
