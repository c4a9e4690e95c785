import {isOwnActivity} from '../../schemas/activities.js';
import {hasMember, listMembers} from '../activities/index.js';
import {HOUR_MS, MINUTE_MS, getRaceStartMs, sumBy} from '../core/index.js';
import {getResultTotals} from './resultTotals.js';

// Wide enough for a start time that was left at its default or typed in another time zone.
const CANDIDATE_WINDOW_MS = 36 * HOUR_MS;
const MATCH_WINDOW_MS = 18 * HOUR_MS;
export const MATCH_DISTANCE_SHARE = 0.15;
// The last file of a multi-day race can begin this long after the start.
const MAX_DURATION_MS_PER_M = 1500;
const PART_INTERVAL_MS = {minimum: -5 * MINUTE_MS, maximum: 6 * HOUR_MS};
// A further file must close this much of the distance, which a warm-up does not.
const MISMATCH_PER_PART = 0.08;
// How closely an activity of another day must agree with a finish to be its recording.
const OTHER_DAY_TOLERANCES = {distanceM: 0.05, elapsedS: 0.005};

export const getStartMs = activity => Date.parse(activity.startAt);
export const getEndMs = activity =>
  getStartMs(activity) + (activity.elapsedTimeS ?? activity.movingTimeS) * 1000;

function compareWithRace(race, parts, distanceM) {
  const offsetMs = Math.abs(getStartMs(parts[0]) - getRaceStartMs(race));
  const distanceError = Math.abs(sumBy(parts, part => part.distanceM) / distanceM - 1);
  return {
    parts,
    isMatch: offsetMs < MATCH_WINDOW_MS && distanceError <= MATCH_DISTANCE_SHARE,
    mismatch: distanceError + offsetMs / MATCH_WINDOW_MS + MISMATCH_PER_PART * (parts.length - 1),
  };
}

const rankByMismatch = (race, partLists, distanceM) =>
  partLists
    .map(parts => compareWithRace(race, parts, distanceM))
    .sort((left, right) => left.mismatch - right.mismatch);

/** The first and last `startAt` of an activity that can record `race`, both excluded. */
const getCandidateRange = race =>
  [-CANDIDATE_WINDOW_MS, Math.max(CANDIDATE_WINDOW_MS, MAX_DURATION_MS_PER_M * race.distanceM)].map(
    offsetMs => new Date(getRaceStartMs(race) + offsetMs).toISOString(),
  );

/** Returns a function from a race to the months of `activities` that this module would search for it. */
export function createRaceMonthIndex(activities) {
  const getMonth = text => text.slice(0, 7);
  const activitiesByMonth = {};
  for (const activity of activities)
    (activitiesByMonth[getMonth(activity.startAt)] ??= []).push(activity);
  return race =>
    [...new Set(getCandidateRange(race).reverse().map(getMonth))].flatMap(
      month => activitiesByMonth[month] ?? [],
    );
}

/**
 * The grouped `activities` around race day, best match first, and the one to suggest, which is null
 * unless its distance is close to the race's.
 */
export function findRaceActivities(race, activities) {
  const [fromText, toText] = getCandidateRange(race);
  const partLists = activities
    .filter(({kind, startAt}) => startAt > fromText && startAt < toText && kind !== 'strength')
    .map(activity => [activity]);
  const ranked = rankByMismatch(race, partLists, race.distanceM);
  return {
    candidates: ranked.map(({parts}) => parts[0]),
    suggestion: ranked.find(({isMatch}) => isMatch)?.parts[0] ?? null,
  };
}

function isContinuation(previous, activity) {
  const intervalMs = getStartMs(activity) - getEndMs(previous);
  return intervalMs >= PART_INTERVAL_MS.minimum && intervalMs <= PART_INTERVAL_MS.maximum;
}

/** The one or several consecutive `candidates` that cover `distanceM` of `race`, in order, or none. */
export function suggestRecordings(race, candidates, distanceM = race.distanceM) {
  const sorted = [...candidates].sort((left, right) => getStartMs(left) - getStartMs(right));
  const partLists = sorted.flatMap((first, index) => {
    const lists = [[first]];
    for (const activity of sorted.slice(index + 1)) {
      if (isContinuation(lists.at(-1).at(-1), activity)) lists.push([...lists.at(-1), activity]);
    }
    return lists;
  });
  return rankByMismatch(race, partLists, distanceM).find(({isMatch}) => isMatch)?.parts ?? [];
}

/** Those of `candidates` that can be another file of the race that `recording` covers in part. */
export function listOtherParts(race, recording, candidates) {
  const isBefore = (left, right) => getStartMs(right) - getEndMs(left) >= PART_INTERVAL_MS.minimum;
  return candidates.filter(
    activity =>
      activity.id !== recording.id &&
      (isBefore(recording, activity) || isBefore(activity, recording)) &&
      recording.distanceM < race.distanceM &&
      recording.distanceM + activity.distanceM <= (1 + MATCH_DISTANCE_SHARE) * race.distanceM,
  );
}

/** The distance of `recordings`, and the time from their first start to their last end. */
export const measureRecordings = recordings => ({
  distanceM: sumBy(recordings, recording => recording.distanceM),
  elapsedS:
    (Math.max(...recordings.map(getEndMs)) - Math.min(...recordings.map(getStartMs))) / 1000,
});

/**
 * The recordings among `activities` for a `result` that links none: those of race day or else, because the
 * date of a past result may be approximate, one of that month with the finish's distance and time.
 */
export function findResultRecordings(race, result, activities) {
  const totals = getResultTotals(race, result);
  const {candidates} = findRaceActivities(race, activities);
  const suggested = suggestRecordings(race, candidates, totals.distanceM);
  if (suggested.length > 0 || !totals.isFinished) return suggested;
  const month = race.date.slice(0, 7);
  const hasSameTotals = activity =>
    Object.entries(measureRecordings([activity])).every(
      ([name, value]) => Math.abs(value / totals[name] - 1) <= OTHER_DAY_TOLERANCES[name],
    );
  return activities
    .filter(activity => activity.startAt.startsWith(month) && hasSameTotals(activity))
    .slice(0, 1);
}

/**
 * The `findResultRecordings` that can have a track, for a `result` that has neither declined them nor
 * linked one of `activities`.
 */
export function listOfferedRecordings(race, result, activities) {
  const includesId = (list, id) => list.some(activity => hasMember(activity, id));
  if (includesId(activities, result.activityId)) return [];
  const recorded = activities.filter(activity =>
    listMembers(activity).some(member => member.track || !isOwnActivity(member)),
  );
  const recordings = findResultRecordings(race, result, recorded);
  return includesId(recordings, result.declinedActivityId) ? [] : recordings;
}

/** Whether one of `activities` matches `race` and ended after its start. */
export function hasRaceRecording(race, activities) {
  const {suggestion} = findRaceActivities(race, activities);
  return suggestion !== null && getEndMs(suggestion) > getRaceStartMs(race);
}
