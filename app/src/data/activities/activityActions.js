import {v4 as createUuid} from 'uuid';
import {
  CodedError,
  DAY_MS,
  ELEVATION_FIELD_NAMES,
  addRecordedValues,
  applyActivityFlag,
  buildClearedEditFields,
  buildEditFields,
  buildGpxDocumentInSteps,
  decodeLine,
  encodeTrackInSteps,
  getLocalDate,
  groupActivities,
  isFromFile,
  isOwnActivity,
  listEditedNames,
  listMembers,
  listLinkedIds,
  listSeparateIds,
  pickFields,
  recountActivityInSteps,
} from '@ridgepace/shared';
import {runStepsAsync} from '../../lib/runStepsAsync.js';
import {unlinkPlanSessions} from '../training/unlinkPlanSessions.js';
import {getActivity} from './listActivities.js';
import {loadActivityTrack} from './loadActivityTrack.js';
import {readTrackBlob} from './readTrackBlob.js';

// Longer than any workout, so every overlapping one starts within it.
const MAX_START_DIFFERENCE_MS = 30 * DAY_MS;
const MATCHED_FIELD_NAMES = ['kind', 'startAt', 'distanceM', 'movingTimeS'];
const LABEL_FIELD_NAMES = ['name', 'kind', 'isIndoor'];
const GPX_TYPES = {run: 'running', trail: 'trail_running', hike: 'hiking', strength: 'strength'};

/** The names of those `fields` that go into the record, and not only into its flag. */
function listRecordNames(fields, original, editedNames) {
  // The figures that the runner saw may be another copy's, or the race's.
  if (original.members?.length > 1)
    return editedNames.filter(name => LABEL_FIELD_NAMES.includes(name));
  return Object.keys(fields).filter(
    name =>
      editedNames.includes(name) ||
      !(original.isRaceElevation && ELEVATION_FIELD_NAMES.includes(name)),
  );
}

/** Withdraws the edits of the fields `names` from each of `members`. */
function clearEdits(transaction, members, names) {
  for (const {id, edits} of members) {
    if (edits) transaction.saveRecord('activityFlag', {id, ...buildClearedEditFields(names)});
  }
}

/**
 * Creates a typed activity, or saves the changed `fields` of `original`, which is a merged activity or one
 * of its own members. Either way, the workout shows the edit.
 */
export function saveActivity({database}, fields, original) {
  if (!original)
    return database.saveRecord('activity', {...fields, id: createUuid(), source: 'manual'});
  const member = listMembers(original).find(isOwnActivity);
  const {id, source} = member;
  const editedNames = listEditedNames(fields, original);
  // A live recording completes the session that it was started from, whatever its figures.
  const needsMatching =
    source === 'manual' && MATCHED_FIELD_NAMES.some(name => editedNames.includes(name));
  return database.runTransaction(transaction => {
    const record = database.getRecord('activity', id);
    const recordFields = record
      ? pickFields(fields, listRecordNames(fields, original, editedNames))
      : fields;
    transaction.saveRecord('activity', {...recordFields, id, source});
    if (editedNames.length === 0) return;
    const flag = database.getRecord('activityFlag', id);
    const editFields = buildEditFields(record ?? member, flag, pickFields(fields, editedNames));
    clearEdits(transaction, getActivity(database, id)?.members ?? [], editedNames);
    transaction.saveRecord('activityFlag', {id, ...editFields});
    if (needsMatching) unlinkPlanSessions(database, transaction, [id]);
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
 * A result that links a deleted one moves to a remaining copy of the workout, if there is one. Unless
 * `isUndo`, a later import of many activities leaves the deleted ones out.
 */
export function deleteActivities({database}, members, {isUndo = false} = {}) {
  const ids = members.filter(isOwnActivity).map(member => member.id);
  return database.runTransaction(transaction => {
    for (const id of ids) {
      transaction.deleteRecord('activity', id);
      transaction.deleteRecord('activityFlag', id);
    }
    for (const {id} of isUndo ? [] : members.filter(isFromFile))
      transaction.saveRecord('activityFlag', {id, isDeleted: true});
    unlinkPlanSessions(database, transaction, ids);
    const findCopyId = id =>
      getActivity(database, id)?.members.find(member => !ids.includes(member.id))?.id;
    for (const result of database.listRecords('raceResult')) {
      const linkedIds = listLinkedIds(result);
      if (!linkedIds.some(id => ids.includes(id))) continue;
      const [activityId = null, ...extraActivityIds] = linkedIds.flatMap(id =>
        ids.includes(id) ? (findCopyId(id) ?? []) : id,
      );
      transaction.saveRecord('raceResult', {id: result.id, activityId, extraActivityIds});
    }
  });
}

/** Makes `member` of `activity` a workout of its own. */
export function separateActivity({database}, activity, member) {
  const others = activity.members.filter(({id}) => id !== member.id);
  return database.runTransaction(transaction => {
    function addSeparateIds(record, separateRecords) {
      const separateIds = [...listSeparateIds(record), ...separateRecords.map(({id}) => id)];
      transaction.saveRecord('activityFlag', {id: record.id, separateIds});
    }
    addSeparateIds(member, others);
    for (const other of others) addSeparateIds(other, [member]);
  });
}

/** Undoes every separation from `activity`. */
export function rejoinActivity({database}, activity) {
  const memberIds = activity.members.map(member => member.id);
  return database.runTransaction(transaction => {
    for (const id of memberIds) transaction.saveRecord('activityFlag', {id, separateIds: []});
    for (const id of listSeparateIds(activity)) {
      const separateIds = database
        .getRecord('activityFlag', id)
        ?.separateIds.filter(otherId => !memberIds.includes(otherId));
      if (separateIds) transaction.saveRecord('activityFlag', {id, separateIds});
    }
  });
}

/** Leaves out of the own `member` what was not covered on foot, or counts it again. */
export async function setOnFootOnly(runtime, member, isOnFootOnly) {
  const {database, services} = runtime;
  const activity = {fields: member, track: await readTrackBlob(runtime, member.track)};
  const {fields, track} = await runStepsAsync(
    recountActivityInSteps(activity, {isOnFootOnly}),
    services,
  );
  const trackText = await runStepsAsync(encodeTrackInSteps(track), services);
  await database.runTransaction(transaction => {
    const choice = {id: member.id, hasRestoredParts: !isOnFootOnly};
    const flag = database.getRecord('activityFlag', member.id);
    transaction.saveRecord('activity', {
      ...addRecordedValues(applyActivityFlag(member, flag), fields),
      ...choice,
      track: transaction.createBlob(trackText),
    });
    transaction.saveRecord('activityFlag', choice);
    if (member.source === 'manual') unlinkPlanSessions(database, transaction, [member.id]);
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
