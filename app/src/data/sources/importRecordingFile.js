import {
  CodedError,
  DAY_MS,
  MAX_ACTIVITY_NAME_LENGTH,
  MIN_ACTIVITY_DATE,
  buildActivityId,
  classifyRecording,
  encodeTrack,
  normalizeLabel,
  parseRecording,
  summarizeTrack,
} from '@ridgepace/shared';
import {readGpxBytes} from '../races/readGpxFile.js';

/** Route planners write invented times, which start at the epoch or on the day of a future race. */
function assertRecorded({startAt, movingTimeS}, nowMs) {
  if (startAt < MIN_ACTIVITY_DATE || Date.parse(startAt) > nowMs + DAY_MS) {
    throw new CodedError('recordingDateImplausible', `startAt ${startAt} is out of range.`, {
      date: startAt.slice(0, 10),
    });
  }
  if (movingTimeS === 0) throw new CodedError('recordingStationary', 'movingTimeS is 0.');
}

/** Resolves to `{status, activityId, startAt}`, where `status` is 'imported', 'duplicate' or 'otherSport'. */
export async function importRecordingFile({database, services}, file) {
  const {name, type, track} = parseRecording(await readGpxBytes(file));
  const summary = summarizeTrack(track);
  assertRecorded(summary, services.clock.getNowMs());
  const classification = classifyRecording(type, summary);
  if (!classification) return {status: 'otherSport'};

  const id = buildActivityId('manual', summary.startAt);
  const [storedActivity] = await database.readRecords([{type: 'activity', id}]);
  if (storedActivity) return {status: 'duplicate', activityId: id};

  await database.runTransaction(transaction =>
    transaction.saveRecord('activity', {
      ...summary,
      ...classification,
      id,
      source: 'manual',
      externalId: summary.startAt,
      name: normalizeLabel(name ?? '', MAX_ACTIVITY_NAME_LENGTH),
      isElevationUnknown: track.elevationsM === null,
      track: transaction.createBlob(encodeTrack(track)),
    }),
  );
  return {status: 'imported', activityId: id, startAt: summary.startAt};
}
