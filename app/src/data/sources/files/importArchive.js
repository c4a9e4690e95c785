import {
  CodedError,
  assertSupportedExport,
  classifyEntryName,
  createTrackFilter,
  sumBy,
} from '@ridgepace/shared';
import {getBaseName} from './archiveEntries.js';
import {importRows, readListRows} from './importActivityList.js';
import {importListedFiles} from './importListedFiles.js';
import {openArchive} from './openArchive.js';
import {createRowMatcher, scanArchive} from './scanArchive.js';

// An archive with no more files than this is treated like files that were picked one by one.
const MAX_ITEMIZED_ENTRY_COUNT = 20;

const listEntries = (archive, type) =>
  archive.entries.filter(entry => classifyEntryName(entry.name) === type);

/** `{entry, rows}` for each readable list of activities in `archive`, the one with the newest row first. */
async function readLists(job, archive) {
  const lists = [];
  for (const entry of listEntries(archive, 'list')) {
    const fileName = getBaseName(entry);
    const readList = async () => readListRows(job, await archive.readEntry(entry), fileName);
    const {rows} = (await job.runEntryTask(fileName, readList)) ?? {};
    if (rows?.length > 0) lists.push({entry, rows});
  }
  return lists.sort((left, right) => (left.rows[0].startAt < right.rows[0].startAt ? 1 : -1));
}

async function importEntries(job, archive, {matcher, reportProgress}) {
  if (archive.entries.length > 0 && archive.entries.every(entry => !entry.isSupported)) {
    throw new CodedError('archiveUnsupported', 'No entry is unencrypted DEFLATE or stored data.');
  }
  const lists = await readLists(job, archive);
  if (lists.length === 0) assertSupportedExport(archive.entries.map(entry => entry.name));

  const namesFiles = ({rows}) => rows.some(row => row.fileName);
  for (const list of lists) {
    if (namesFiles(list)) await importListedFiles(job, archive, list.entry, list.rows);
    else await importRows(job, list.rows, getBaseName(list.entry));
  }
  if (lists.length > 0 && lists.every(namesFiles)) return;
  if (lists.length > 0) job.phase = 'tracks';
  if (lists.length > 0 || !matcher)
    matcher = await createRowMatcher(
      job,
      lists.flatMap(list => list.rows),
    );

  const sumSizes = entries => sumBy(entries, entry => entry.compressedSizeBytes);
  const innerEntries = listEntries(archive, 'archive').reverse();
  const scanBytes = sumSizes(listEntries(archive, 'candidate'));
  const totalBytes = scanBytes + sumSizes(innerEntries) || 1;
  const createReporter = (fromBytes, byteCount) => fraction =>
    reportProgress((fromBytes + fraction * byteCount) / totalBytes);
  await scanArchive(job, archive, matcher, createReporter(0, scanBytes));
  let doneBytes = scanBytes;
  for (const entry of innerEntries) {
    const options = {matcher, reportProgress: createReporter(doneBytes, entry.compressedSizeBytes)};
    await job.runEntryTask(getBaseName(entry), () =>
      archive.withInnerArchive(entry, inner => importEntries(job, inner, options)),
    );
    doneBytes += entry.compressedSizeBytes;
  }
}

/** Imports the ZIP behind `reader`: its lists first, and then the files that add something to them. */
export async function importArchive(job, reader) {
  const archive = await openArchive(job, reader);
  const isSmall =
    listEntries(archive, 'archive').length === 0 &&
    listEntries(archive, 'candidate').length <= MAX_ITEMIZED_ENTRY_COUNT;
  job.isItemized = isSmall;
  job.canRestore &&= isSmall && listEntries(archive, 'candidate').length === 1;
  if (!isSmall)
    job.isTrackUseful = createTrackFilter({
      races: job.database.listRecords('race'),
      nowMs: job.nowMs,
    });
  await importEntries(job, archive, {reportProgress: job.reportProgress});
  await job.saveBatch();
  if (Object.keys(job.counts).length === 0) {
    throw new CodedError(
      'archiveNoActivity',
      `None of ${archive.entries.length} entries is an activity.`,
    );
  }
}
