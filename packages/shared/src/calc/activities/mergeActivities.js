import {isOwnActivity} from '../../schemas/activities.js';
import {sumBy} from '../core/index.js';
import {hasSimilarDistance} from './matchActivities.js';

// Own records come first: they sync, so every phone shows the same figures, with or without a source.
const SOURCE_ORDER = ['manual', 'live', 'strava', 'health'];
const PHONE_NAME_PATTERN = /phone|android/i;

export const listMembers = activity => activity.members ?? [activity];

export const hasMember = (activity, id) => listMembers(activity).some(member => member.id === id);

/** The ids of the records that the runner has separated from `activity`. */
export const listSeparateIds = ({members, separateIds}) =>
  members ? members.flatMap(listSeparateIds) : (separateIds ?? []);

export const isTyped = activity =>
  Boolean(activity.isUnmeasured || (activity.source === 'manual' && !activity.externalId));

export const isFromFile = ({source, externalId}) => source === 'manual' && Boolean(externalId);

export const isListRow = member => isFromFile(member) && !member.track && !member.trackPolyline;

export const getRecordedDistanceM = ({distanceM, omittedParts = []}) =>
  distanceM + sumBy(omittedParts, part => part.distanceM);

const comparePenalties = (penalties, left, right) =>
  penalties.reduce((order, getPenalty) => order || getPenalty(left) - getPenalty(right), 0);

/** The first of `members` with the lowest `penalties`, which are compared in order. */
const selectMember = (members, penalties) =>
  members.reduce((best, member) => (comparePenalties(penalties, member, best) < 0 ? member : best));

/** Orders `members` by how well each describes the whole workout, best first. */
function rankMembers(members) {
  const longest = selectMember(members, [member => -getRecordedDistanceM(member)]);
  const longestM = getRecordedDistanceM(longest);
  const penalties = [
    // A recording that stopped early ranks behind the complete ones, and by its length.
    member => {
      const distanceM = getRecordedDistanceM(member);
      return hasSimilarDistance({distanceM}, {distanceM: longestM}) ? 0 : longestM - distanceM;
    },
    isTyped,
    member => !member.omittedParts?.length,
    member => Boolean(member.isElevationUnknown),
    isListRow,
    member => SOURCE_ORDER.indexOf(member.source),
    member => -member.movingTimeS,
  ];
  return members.sort(
    (left, right) => comparePenalties(penalties, left, right) || (left.id < right.id ? -1 : 1),
  );
}

const START_PENALTIES = [
  member => Boolean(member.isStartTimeHidden),
  member => Boolean(member.localStart),
];
const NAME_PENALTIES = [
  member => !member.name,
  member => member.source !== 'manual' || isFromFile(member),
  member => isFromFile(member) || member.source === 'health',
];
const KIND_PENALTIES = [
  member => member.source !== 'manual' || isFromFile(member),
  member => member.source !== 'strava',
  member => !member.isKindStated,
  // These state whether it is a run or a hike, and leave only road or trail to the terrain.
  member => member.source !== 'health' && !isListRow(member),
];
const ELEVATION_PENALTIES = [
  member => Boolean(member.isElevationUnknown),
  isTyped,
  // Some sources report 0 for a recording without altitude.
  member => member.elevGainM === 0,
  member => member.source === 'live' || PHONE_NAME_PATTERN.test(member.deviceName),
  member => isOwnActivity(member) && !member.isGainStated,
];

function mergeElevation(members) {
  const [first] = members;
  // The other copies include the lift or drive that `first` leaves out.
  const candidates = first.omittedParts?.length
    ? [first]
    : members.filter(member => hasSimilarDistance(member, first));
  const best = selectMember(candidates, ELEVATION_PENALTIES);
  const measured = candidates.find(
    member => !member.isLossEstimated && !member.isElevationUnknown && !isTyped(member),
  );
  const {elevGainM} = best;
  // Noise inflates gain and loss alike, so even a phone knows their difference.
  const hasDerivedLoss = Boolean(best.isLossEstimated && measured);
  return {
    elevGainM,
    elevLossM: hasDerivedLoss
      ? Math.max(0, elevGainM + measured.elevLossM - measured.elevGainM)
      : best.elevLossM,
    isElevationUnknown: Boolean(best.isElevationUnknown),
    isLossEstimated: Boolean(best.isLossEstimated) && !hasDerivedLoss,
  };
}

function mergeFields(members) {
  const findValue = name => members.find(member => member[name])?.[name];
  const timedMember = selectMember(members, START_PENALTIES);
  return {
    startAt: timedMember.startAt,
    isStartTimeHidden: Boolean(timedMember.isStartTimeHidden),
    name: selectMember(members, NAME_PENALTIES).name ?? null,
    kind: selectMember(members, KIND_PENALTIES).kind,
    ...mergeElevation(members),
    averageHeartRateBpm: findValue('averageHeartRateBpm') ?? null,
    trackPolyline: findValue('trackPolyline') ?? null,
    isIndoor: findValue('isIndoor') ?? false,
    isRace: findValue('isRace') ?? false,
  };
}

/**
 * One activity for records of one workout. Each field is the runner's edit, else a value that a source
 * states, else one that we derive. Distance and times come from `members[0]`, so they stay consistent.
 */
export function mergeActivities(activities) {
  const isSingle = activities.length === 1;
  if (isSingle && activities[0].members) return activities[0];
  const members = isSingle ? activities : rankMembers(activities.flatMap(listMembers));
  const isExcluded = members.some(member => member.isExcluded);
  // In V8 a leading spread gives each copy a hidden class of its own, which slows every later read.
  const activity = Object.assign({}, members[0], {isExcluded, members});
  if (!isSingle) Object.assign(activity, mergeFields(members));
  for (const {edits} of members) if (edits) Object.assign(activity, edits);
  activity.elapsedTimeS &&= Math.max(activity.elapsedTimeS, activity.movingTimeS);
  return activity;
}
