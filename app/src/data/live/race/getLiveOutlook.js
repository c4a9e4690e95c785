import {computeRaceOutlook} from '@ridgepace/shared';

/** `records` are the race's passages. The recording's own progress is newer than those written from it. */
export const getLiveOutlook = ({recording: {id, startMs, details}, plan, records, nowMs}) =>
  computeRaceOutlook({
    plan,
    startMs,
    progress: details.progress,
    records: records.filter(({source, recordingId}) => source !== 'gps' || recordingId !== id),
    nowMs,
  });
