import {DAY_MS, memoizeByIdentity} from '../core/index.js';
import {cacheGroups} from './groupActivities.js';
import {hasSimilarDistance} from './matchActivities.js';
import {hasMember} from './mergeActivities.js';

// From midnight UTC on the race's date, these cover that date in every time zone.
const EARLIEST_START_MS = -0.6 * DAY_MS;
const LATEST_START_MS = 1.5 * DAY_MS;
const TIME_TOLERANCE = 0.15;

/** The activities that may have started on `date`. `groups` is newest first. */
function listGroupsAround(groups, date) {
  const findIndex = offsetMs => {
    const limitMs = Date.parse(date) + offsetMs;
    let lowIndex = 0;
    for (let highIndex = groups.length; lowIndex < highIndex;) {
      const index = (lowIndex + highIndex) >> 1;
      if (Date.parse(groups[index].startAt) > limitMs) lowIndex = index + 1;
      else highIndex = index;
    }
    return lowIndex;
  };
  return groups.slice(findIndex(LATEST_START_MS), findIndex(EARLIEST_START_MS));
}

/** The linked activity or, for a finish without one, the activity of that day with its distance and time. */
function findRecording(groups, {race, activityId, finishS}) {
  const candidates = listGroupsAround(groups, race.date);
  const isFinish = activity =>
    hasSimilarDistance(activity, race) &&
    Math.abs((activity.elapsedTimeS || activity.movingTimeS) / finishS - 1) <= TIME_TOLERANCE;
  return candidates.find(activity => hasMember(activity, activityId)) ?? candidates.find(isFinish);
}

function selectElevation(activity, {race, finishS}) {
  const elevLossM = race.elevLossM ?? race.elevGainM;
  const isWholeCourse = activity.distanceM > race.distanceM || hasSimilarDistance(activity, race);
  if (finishS && isWholeCourse) return {elevGainM: race.elevGainM, elevLossM};
  // The gain of a part of the course is unknown, but it cannot exceed that of the whole.
  return activity.elevGainM > race.elevGainM
    ? {elevGainM: race.elevGainM, elevLossM: Math.min(activity.elevLossM, elevLossM)}
    : null;
}

// Keeps the identity of a corrected activity for as long as its gain and loss stay the same.
const getCorrectionCache = memoizeByIdentity(() => ({}));

function correctActivity(activity, result) {
  const isEdited = activity.members.some(({edits}) => edits && 'elevGainM' in edits);
  const elevation = !isEdited && !activity.isRaceElevation && selectElevation(activity, result);
  if (!elevation) return activity;
  const cache = getCorrectionCache(activity);
  const {elevGainM, elevLossM} = cache.activity ?? {};
  if (elevGainM !== elevation.elevGainM || elevLossM !== elevation.elevLossM) {
    const flags = {isRaceElevation: true, isElevationUnknown: false, isLossEstimated: false};
    cache.activity = {...activity, ...elevation, ...flags};
  }
  return cache.activity;
}

function correctGroups(groups, results) {
  const replacements = new Map();
  for (const result of results) {
    const activity = findRecording(groups, result);
    const corrected = activity && correctActivity(activity, result);
    if (corrected !== activity) replacements.set(activity, corrected);
  }
  if (replacements.size === 0) return groups;
  const correctedGroups = groups.map(group => replacements.get(group) ?? group);
  cacheGroups(correctedGroups, correctedGroups);
  return correctedGroups;
}

const getGroupsCache = memoizeByIdentity(() => ({results: []}));

/**
 * `groups`, a result of `groupActivities`, in which the recording of each of `results` has its race's gain
 * and loss. Altitude noise between buildings can otherwise turn a flat marathon into a hilly one.
 */
export function applyRaceElevation(groups, results) {
  const cache = getGroupsCache(groups);
  const isCurrent =
    cache.results.length === results.length &&
    cache.results.every((result, index) => result === results[index]);
  if (!isCurrent) {
    Object.assign(cache, {results: results.slice(), groups: correctGroups(groups, results)});
  }
  return cache.groups ?? groups;
}
