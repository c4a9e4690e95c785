import {buildActivityId, encodeTrackInSteps, parseActivitiesInSteps} from '@ridgepace/shared';
import {readFileBytes} from '../../lib/readFileBytes.js';
import {runStepsAsync} from '../../lib/runStepsAsync.js';

function* convertRecordingsInSteps(bytes, nowMs) {
  const {activities} = yield* parseActivitiesInSteps(bytes, {nowMs});
  const recordings = [];
  for (const {fields, track} of activities) {
    recordings.push({fields, trackText: track && (yield* encodeTrackInSteps(track))});
  }
  return recordings;
}

async function saveRecording(database, {fields, trackText}) {
  const id = buildActivityId('manual', fields.startAt);
  const [storedActivity] = await database.readRecords([{type: 'activity', id}]);
  if (storedActivity) return {status: 'duplicate', activityId: id};

  await database.runTransaction(transaction =>
    transaction.saveRecord('activity', {
      ...fields,
      id,
      source: 'manual',
      externalId: fields.startAt,
      track: trackText && transaction.createBlob(trackText),
    }),
  );
  return {status: 'imported', activityId: id, startAt: fields.startAt};
}

/**
 * Resolves to `{status, activityId, startAt}`, where `status` is 'imported', 'duplicate' or 'otherSport',
 * or to null if `signal` aborts.
 */
export async function importRecordingFile({database, services}, file, {onProgress, signal}) {
  const {clock} = services;
  const steps = convertRecordingsInSteps(await readFileBytes(file), clock.getNowMs());
  const recordings = await runStepsAsync(steps, {clock, onProgress, signal});
  if (!recordings) return null;
  const outcomes = [];
  for (const recording of recordings) outcomes.push(await saveRecording(database, recording));
  return (
    outcomes.find(({status}) => status === 'imported') ?? outcomes[0] ?? {status: 'otherSport'}
  );
}
