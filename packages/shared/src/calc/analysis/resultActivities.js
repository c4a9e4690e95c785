import {listMembers} from '../activities/index.js';
import {computeEffortKm, getRaceStartMs, sumBy} from '../core/index.js';
import {
  MATCH_DISTANCE_SHARE,
  createRaceMonthIndex,
  findRaceActivities,
  findResultRecordings,
  getEndMs,
  getStartMs,
} from './raceActivities.js';
import {getResultTotals, listLinkedIds} from './resultTotals.js';

// For a DNF with neither a time nor a saved estimate.
const DEFAULT_EFFORT_PACE_S = 480;

export const getResultActivityId = race => `result:${race.id}`;

function estimateElapsedS({race, prediction}, distanceM) {
  const finishS = prediction?.plannedS ?? DEFAULT_EFFORT_PACE_S * computeEffortKm(race);
  return (finishS * distanceM) / race.distanceM;
}

/** The activities that record any of the race, whether or not the runner has linked them. */
function listRecordings(activities, {result, elapsedS, linked}) {
  const {race} = result;
  const {candidates} = findRaceActivities(race, activities);
  const startMs = getRaceStartMs(race);
  const concurrent = candidates.filter(activity => {
    const middleMs = (getStartMs(activity) + getEndMs(activity)) / 2;
    return middleMs > startMs && middleMs < startMs + elapsedS * 1000;
  });
  const matched = linked.length > 0 ? linked : findResultRecordings(race, result, activities);
  return [...new Set([...matched, ...concurrent])];
}

function buildUnrecordedPart(activities, result, linked) {
  const {race} = result;
  const totals = getResultTotals(race, result);
  const elapsedS = totals.elapsedS ?? estimateElapsedS(result, totals.distanceM);
  const recordings = listRecordings(activities, {result, elapsedS, linked});
  const distanceM = totals.distanceM - sumBy(recordings, recording => recording.distanceM);
  if (distanceM <= MATCH_DISTANCE_SHARE * totals.distanceM) return [];
  const durationS = Math.round((elapsedS * distanceM) / totals.distanceM);
  const record = {
    id: getResultActivityId(race),
    raceId: race.id,
    source: 'manual',
    kind: race.type === 'road' ? 'run' : 'trail',
    name: race.name,
    startAt: new Date(getRaceStartMs(race)).toISOString(),
    distanceM,
    movingTimeS: durationS,
    elapsedTimeS: durationS,
    elevGainM: (race.elevGainM * distanceM) / race.distanceM,
    elevLossM: (race.elevLossM * distanceM) / race.distanceM,
    isRace: true,
    isUnmeasured: true,
    // Grouping would otherwise merge it with the recorded part, which it overlaps.
    separateIds: recordings.flatMap(listMembers).map(member => member.id),
  };
  return {...record, members: [record]};
}

/**
 * The grouped `activities`, plus one for the part of each of `results` that none of them covers, newest
 * first. It measures training only: the finish estimate reads the results themselves.
 */
export function addResultActivities(activities, results) {
  const linkedIds = new Set(results.flatMap(listLinkedIds));
  const activitiesById = new Map();
  for (const activity of linkedIds.size > 0 ? activities : []) {
    for (const {id} of listMembers(activity)) {
      if (linkedIds.has(id)) activitiesById.set(id, activity);
    }
  }
  const listNearActivities = createRaceMonthIndex(activities);
  const parts = results.flatMap(result => {
    const linked = listLinkedIds(result).flatMap(id => activitiesById.get(id) ?? []);
    return buildUnrecordedPart(listNearActivities(result.race), result, linked);
  });
  if (parts.length === 0) return activities;
  return [...activities, ...parts].sort((left, right) => (left.startAt < right.startAt ? 1 : -1));
}
