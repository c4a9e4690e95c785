import {
  CodedError,
  DAY_MS,
  MAX_ACTIVITY_NAME_LENGTH,
  MIN_ACTIVITY_DATE,
  buildActivityId,
  classifyRecording,
  encodeTrackInSteps,
  normalizeLabel,
  parseRecordingInSteps,
  scaleSteps,
  summarizeTrackInSteps,
} from '@ridgepace/shared';
import {readGpxBytes} from '../races/readGpxFile.js';
import {runStepsAsync} from '../../lib/runStepsAsync.js';

/** Route planners write invented times, which start at the epoch or on the day of a future race. */
function assertRecorded({startAt, movingTimeS}, nowMs) {
  if (startAt < MIN_ACTIVITY_DATE || Date.parse(startAt) > nowMs + DAY_MS) {
    throw new CodedError('recordingDateImplausible', `startAt ${startAt} is out of range.`, {
      date: startAt.slice(0, 10),
    });
  }
  if (movingTimeS === 0) throw new CodedError('recordingStationary', 'movingTimeS is 0.');
}

function* convertRecordingInSteps(bytes) {
  const recording = yield* scaleSteps(parseRecordingInSteps(bytes), 0, 0.92);
  const summary = yield* scaleSteps(summarizeTrackInSteps(recording.track), 0.92, 0.96);
  const trackText = yield* scaleSteps(encodeTrackInSteps(recording.track), 0.96, 0.99);
  return {...recording, summary, trackText};
}

/**
 * Resolves to `{status, activityId, startAt}`, where `status` is 'imported', 'duplicate' or 'otherSport',
 * or to null if `signal` aborts.
 */
export async function importRecordingFile({database, services}, file, {onProgress, signal}) {
  const steps = convertRecordingInSteps(await readGpxBytes(file));
  const recording = await runStepsAsync(steps, {clock: services.clock, onProgress, signal});
  if (!recording) return null;
  const {name, type, track, summary, trackText} = recording;
  assertRecorded(summary, services.clock.getNowMs());
  const classification = classifyRecording(type, summary);
  if (!classification) return {status: 'otherSport'};

  const id = buildActivityId('manual', summary.startAt);
  const [storedActivity] = await database.readRecords([{type: 'activity', id}]);
  if (storedActivity) return {status: 'duplicate', activityId: id};

  await database.runTransaction(transaction =>
    transaction.createRecord('activity', {
      ...summary,
      ...classification,
      id,
      source: 'manual',
      externalId: summary.startAt,
      name: normalizeLabel(name ?? '', MAX_ACTIVITY_NAME_LENGTH),
      isElevationUnknown: track.elevationsM === null,
      track: transaction.createBlob(trackText),
    }),
  );
  return {status: 'imported', activityId: id, startAt: summary.startAt};
}
