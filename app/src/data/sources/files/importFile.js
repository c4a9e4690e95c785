import {
  assertSupportedExportFile,
  detectFormat,
  parseActivitiesInSteps,
  wrapError,
} from '@ridgepace/shared';
import {readFileBytes} from '../../../lib/readFileBytes.js';
import {importStandaloneRows, readListRows} from './importActivityList.js';
import {importArchive} from './importArchive.js';
import {importRecording} from './importRecordings.js';

const HEAD_LENGTH = 1024;

async function importTrackFile(job, bytes, fileName) {
  const steps = parseActivitiesInSteps(bytes, {nowMs: job.nowMs});
  const {activities, skipped} = await job.runSteps(steps, {isWholeJob: true}).catch(error => {
    // The reader's message names the formats of a course.
    throw error.code === 'fileUnknownFormat' ? wrapError('fileHasNoActivities', error) : error;
  });
  for (const activity of activities) await importRecording(job, activity, {fileName});
  for (const {reason} of skipped) job.addOutcome({status: reason, fileName});
}

/** Imports a picked `file`: an archive, a list of activities or a recording, whatever its name. */
export async function importFile(job, file) {
  const reader = await file.open();
  try {
    const head = await reader.readRange(0, HEAD_LENGTH);
    const format = detectFormat(head);
    if (format === 'zip') return await importArchive(job, reader);
    assertSupportedExportFile(file.name, head);
    const bytes = await readFileBytes(file);
    const list = [null, 'json'].includes(format) && (await readListRows(job, bytes, file.name));
    if (!list) await importTrackFile(job, bytes, file.name);
    else if (list.rows) await importStandaloneRows(job, list.rows, file.name);
  } finally {
    await reader.close();
  }
}
