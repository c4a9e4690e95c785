import {buildPlanSchedules, createRaceProfile} from '@ridgepace/shared';
import {getRaceTimes} from '../prediction/raceTimes.js';
import {getPlanRecord, listCheckpoints, listPastFinishers} from '../racePlan/racePlanRecords.js';
import {loadCourse} from '../races/loadCourse.js';

/** The record types on which `loadTargetPlan` depends. */
export const PLAN_RECORD_TYPES = [
  'race',
  'racePlan',
  'checkpoint',
  'pastFinisher',
  'activity',
  'raceCache',
];

/**
 * Resolves to a race's course, stations and target as its records stand, or to null without the race.
 * `timeOverrides` replaces fields of `getRaceTimes`.
 */
export async function loadTargetPlan({database, services}, raceId, timeOverrides) {
  const race = database.getRecord('race', raceId);
  if (!race) return null;
  // An unreadable course must not prevent the race, which is then followed by distance run.
  const course = await loadCourse(database, race).catch(
    services.logger.createErrorHandler('liveRace:loadCourse', null),
  );
  const times = {...getRaceTimes(database, race, services.clock.getNowMs()), ...timeOverrides};
  const planRecord = getPlanRecord(database, raceId);
  const profile = createRaceProfile(race, course);
  const checkpoints = listCheckpoints(database, raceId);
  const schedules = buildPlanSchedules({
    ...planRecord,
    race,
    profile,
    checkpoints,
    pastFinishers: listPastFinishers(database, raceId),
    finishEstimate: times.finishEstimate,
  });
  return {
    race,
    course,
    profile: schedules?.profile ?? profile,
    checkpoints,
    finishCutoff: planRecord.finishCutoff,
    schedules,
    target: schedules?.target ?? null,
    targetS: schedules?.target.finishS ?? null,
    estimatedS: times.finishEstimate?.estimatedS ?? null,
    predictedS: times.prediction?.predictedS ?? null,
  };
}
