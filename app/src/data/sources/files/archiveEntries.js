import {isTrackFileName, parseActivitiesInSteps} from '@ridgepace/shared';

const MAX_SHOWN_NAME_LENGTH = 120;
const NO_TRACK_FILE_CODES = ['fileEmpty', 'fileIsWebPage', 'fileUnknownFormat'];
const NO_RECORDING_CODES = ['fileNoTimestamps', 'fileTooFewPoints', 'recordingStationary'];

export const getBaseName = entry =>
  entry.name.slice(entry.name.lastIndexOf('/') + 1).slice(-MAX_SHOWN_NAME_LENGTH);

/** The `{activities, skipped}` of `entry`. Among many files, a route or a gym session is no failure. */
export async function parseEntry(job, archive, entry) {
  const bytes = await archive.readEntry(entry);
  try {
    return await job.runSteps(parseActivitiesInSteps(bytes, {nowMs: job.nowMs}));
  } catch (error) {
    if (!isTrackFileName(entry.name) && NO_TRACK_FILE_CODES.includes(error.code))
      return {activities: [], skipped: []};
    if (job.isItemized || !NO_RECORDING_CODES.includes(error.code)) throw error;
    return {activities: [], skipped: [{reason: 'otherSport', startAt: null}]};
  }
}

export const hasWholeTrack = record => Boolean(record.track) && !record.isTruncated;

/** Those of the imported `rows` whose activity should have a track, and has none yet. */
export async function listRowsNeedingTrack(job, rows) {
  const candidates = rows.filter(
    row => row.externalId && !row.error && job.isTrackUseful({...row.fields, startAt: row.startAt}),
  );
  const records = await job.readActivities(candidates.map(row => row.externalId));
  return candidates.filter((row, index) => records[index] && !hasWholeTrack(records[index]));
}
