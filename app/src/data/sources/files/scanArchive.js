// Finds the activities in an archive by content, because file names do not tell a run from a night's sleep.
import {
  HOUR_MS,
  MINUTE_MS,
  classifyEntryName,
  detectFormat,
  findFloorIndex,
  isTrackFileName,
  peekFitFile,
} from '@ridgepace/shared';
import {getBaseName, hasWholeTrack, listRowsNeedingTrack, parseEntry} from './archiveEntries.js';
import {addRecording, importRecording} from './importRecordings.js';

const START_TOLERANCE_MS = 5 * MINUTE_MS;
// The run of a long triathlon starts this long after its file.
const MAX_SESSION_DELAY_MS = 12 * HOUR_MS;

/** Returns `listRowsBetween(fromMs, toMs)` for those `rows` that have a start. */
function indexRows(rows) {
  const datedRows = rows
    .filter(row => row.startAt)
    .map(row => ({row, startMs: Date.parse(row.startAt)}))
    .sort((left, right) => left.startMs - right.startMs);
  const startsMs = [-Infinity, ...datedRows.map(({startMs}) => startMs)];
  return (fromMs, toMs) =>
    datedRows.slice(findFloorIndex(startsMs, fromMs - 1), findFloorIndex(startsMs, toMs));
}

/** Matches files to the imported `rows` of a list by their start, as Garmin's export has no other link. */
export async function createRowMatcher(job, rows) {
  const listRowsBetween = indexRows(rows);
  const trackRows = new Set(await listRowsNeedingTrack(job, rows));

  /** `leadS` is how much of the recording's start can have been left out. */
  function findRow(startMs, leadS = 0) {
    const getGapMs = candidate => Math.abs(candidate.startMs - startMs);
    return listRowsBetween(
      startMs - START_TOLERANCE_MS - leadS * 1000,
      startMs + START_TOLERANCE_MS,
    ).sort((left, right) => getGapMs(left) - getGapMs(right))[0]?.row;
  }
  return {
    hasRows: rows.length > 0,
    findRow,
    needsTrack: row => trackRows.has(row),
    needsFile: createdAtMs =>
      !findRow(createdAtMs)?.sport ||
      listRowsBetween(createdAtMs - START_TOLERANCE_MS, createdAtMs + MAX_SESSION_DELAY_MS).some(
        ({row}) => trackRows.has(row),
      ),
  };
}

/** Resolves to `{entry, createdAtMs}`, or to null if the first bytes show that `entry` is no activity. */
async function inspectEntry(archive, entry) {
  if (!entry.isSupported || /\.(gz|gpx|tcx)$/i.test(entry.name)) return {entry, createdAtMs: null};
  const head = await archive.peekEntry(entry);
  const format = detectFormat(head);
  if (format !== 'fit') {
    const isCandidate =
      isTrackFileName(entry.name) || head.length === 0 || ['xml', 'gzip', 'zip'].includes(format);
    return isCandidate ? {entry, createdAtMs: null} : null;
  }
  const {isActivity = true, createdAtMs = null} = peekFitFile(head) ?? {};
  return isActivity ? {entry, createdAtMs} : null;
}

/**
 * Returns `isTwin(entry, result)`: whether an earlier entry had the same name and start, in another format.
 * FIT is read first, and its GPX twin may not name the sport.
 */
function createTwinFilter() {
  const startsByStem = new Map();
  return function isTwin(entry, {activities, skipped}) {
    const [, stem, format] = /^(.*?)(?:\.(\w+))?(?:\.gz)?$/s.exec(getBaseName(entry).toLowerCase());
    const startMs = Date.parse(activities[0]?.fields.startAt ?? skipped[0]?.startAt);
    if (format === 'fit' && !activities[0]?.fields.isTruncated) startsByStem.set(stem, startMs);
    return format !== 'fit' && Math.abs(startsByStem.get(stem) - startMs) <= MINUTE_MS;
  };
}

async function importEntry(job, archive, entry, {matcher, isTwin}) {
  const fileName = getBaseName(entry);
  const {activities, skipped} = await parseEntry(job, archive, entry);
  if (isTwin(entry, {activities, skipped})) return;
  for (const {reason, startAt} of skipped) {
    const isListed = startAt ? matcher.findRow(Date.parse(startAt)) : matcher.hasRows;
    if (reason !== 'notActivity' && !isListed) job.addOutcome({status: reason, fileName});
  }
  // The first activity is saved last, because `isImported` takes it for the whole file.
  for (const activity of activities.reverse()) {
    const {fields, track} = activity;
    const leadS = track?.omittedParts[0]?.index === 0 ? fields.omittedParts[0].durationS : 0;
    const row = matcher.findRow(Date.parse(fields.startAt), leadS);
    if (!row?.sport || row.error) {
      await importRecording(job, activity, {fileName, keepsTrack: job.isTrackUseful(fields)});
    } else if (row.sport !== 'other') {
      const keepsTrack = matcher.needsTrack(row);
      await addRecording(job, activity, {
        externalId: row.externalId,
        keepsTrack,
        isCompletion: true,
      });
    }
  }
}

/**
 * Most watches create the file at the start, so a repeated import can skip it without decoding it.
 * An activity without the watch's gain may be from a GPX copy, on which the file improves.
 */
async function isImported(job, createdAtMs) {
  const [record] = await job.readActivities([new Date(createdAtMs).toISOString()]);
  if (!record?.isGainStated) return false;
  return hasWholeTrack(record) || Boolean(record.trackPolyline && !job.isTrackUseful(record));
}

const compareNewestFirst = (left, right) =>
  right.createdAtMs - left.createdAtMs ||
  // Names usually hold a date or a rising number.
  (left.entry.name < right.entry.name ? 1 : -1);

/** Imports the activity files of `archive`, newest first. `reportProgress` takes a fraction of this work. */
export async function scanArchive(job, archive, matcher, reportProgress) {
  const entries = archive.entries.filter(entry => classifyEntryName(entry.name) === 'candidate');
  const isTwin = createTwinFilter();
  const candidates = [];
  let doneCount = 0;
  for (const entry of entries) {
    const candidate = await job.runEntryTask(getBaseName(entry), () =>
      inspectEntry(archive, entry),
    );
    if (candidate && (!candidate.createdAtMs || matcher.needsFile(candidate.createdAtMs)))
      candidates.push(candidate);
    else await reportProgress(++doneCount / entries.length);
  }
  for (const {entry, createdAtMs} of candidates.sort(compareNewestFirst)) {
    if (
      createdAtMs &&
      !matcher.hasRows &&
      !job.isItemized &&
      (await isImported(job, createdAtMs))
    ) {
      job.addOutcome({status: 'duplicate'});
    } else {
      await job.runEntryTask(getBaseName(entry), () =>
        importEntry(job, archive, entry, {matcher, isTwin}),
      );
    }
    await reportProgress(++doneCount / entries.length);
  }
}
