import {v4 as createUuid} from 'uuid';
import {
  CodedError,
  DAY_MS,
  buildGpxDocumentInSteps,
  decodeLine,
  getLocalDate,
  groupActivities,
  isOwnActivity,
} from '@ridgepace/shared';
import {runStepsAsync} from '../../lib/runStepsAsync.js';
import {unlinkPlanSessions} from '../training/unlinkPlanSessions.js';
import {getActivity} from './listActivities.js';
import {loadActivityTrack} from './loadActivityTrack.js';

// Longer than any workout, so every overlapping one starts within it.
const MAX_START_DIFFERENCE_MS = 30 * DAY_MS;
const MATCHED_FIELD_NAMES = ['kind', 'startAt', 'distanceM', 'movingTimeS'];
const GPX_TYPES = {run: 'running', trail: 'trail_running', hike: 'hiking', strength: 'strength'};

/** Creates a typed activity, or saves the changed `fields` of `originalRecord`. */
export function saveActivity({database}, fields, originalRecord) {
  const identity = originalRecord ? {id: originalRecord.id} : {id: createUuid(), source: 'manual'};
  // A live recording completes the session that it was started from, whatever its figures.
  const needsMatching =
    originalRecord?.source === 'manual' &&
    MATCHED_FIELD_NAMES.some(name => name in fields && fields[name] !== originalRecord[name]);
  return database.runTransaction(transaction => {
    transaction.saveRecord('activity', {...fields, ...identity});
    if (needsMatching) unlinkPlanSessions(database, transaction, [identity.id]);
  });
}

/** A stored record with which `fields` would count as one workout, other than `knownIds`. */
export async function findCoincidingActivity({database}, fields, knownIds) {
  const startMs = Date.parse(fields.startAt);
  await database.loadRecordsInRanges('activity', [
    {fromMs: startMs - MAX_START_DIFFERENCE_MS, toMs: startMs + MAX_START_DIFFERENCE_MS},
  ]);
  const records = database.listRecords('activity');
  const draft = {source: 'manual', ...fields};
  return groupActivities([draft, ...records.filter(record => !knownIds.includes(record.id))])
    .find(activity => activity.members.includes(draft))
    .members.find(member => member !== draft);
}

/**
 * Deletes those of `members` that Ridgepace owns; imported ones would return with the next import.
 * A result that links a deleted one moves to a remaining copy of the workout, if there is one.
 */
export function deleteActivities({database}, members) {
  const ids = members.filter(isOwnActivity).map(member => member.id);
  return database.runTransaction(transaction => {
    for (const id of ids) {
      transaction.deleteRecord('activity', id);
      transaction.deleteRecord('activityFlag', id);
    }
    unlinkPlanSessions(database, transaction, ids);
    const remainingCopy = getActivity(database, ids[0])?.members.find(({id}) => !ids.includes(id));
    for (const {id, activityId} of database.listRecords('raceResult')) {
      if (ids.includes(activityId))
        transaction.saveRecord('raceResult', {id, activityId: remainingCopy?.id ?? null});
    }
  });
}

/** Flags every member, so that the choice holds on a phone that has only some of the sources. */
export function setActivityExcluded({database}, activity, isExcluded) {
  return database.runTransaction(transaction => {
    for (const {id} of activity.members) transaction.saveRecord('activityFlag', {id, isExcluded});
  });
}

export const openOnStrava = ({services}, {externalId}) =>
  services.linking.openUrl(`https://www.strava.com/activities/${externalId}`);

/** Shares the full track, or the route without times if only that is known. */
export async function shareActivityGpx(runtime, activity, name) {
  const track = await loadActivityTrack(runtime, activity);
  const points = track?.lats ? track : decodeLine(activity.trackPolyline ?? '');
  if (points.lats.length === 0) {
    throw new CodedError('activityHasNoTrack', `Activity "${activity.id}" has no positions.`);
  }
  const isTreadmillRun = activity.isIndoor && activity.kind === 'run';
  const type = isTreadmillRun ? 'treadmill_running' : GPX_TYPES[activity.kind];
  await runtime.services.shareSheet.shareFile({
    fileName: `${getLocalDate(activity.startAt)} ${name.slice(0, 60)}.gpx`,
    mimeType: 'application/gpx+xml',
    text: await runStepsAsync(buildGpxDocumentInSteps({...points, name, type}), runtime.services),
  });
}
