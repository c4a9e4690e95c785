import {CodedError} from '@ridgepace/shared';
import {runStepsAsync} from '../../../lib/runStepsAsync.js';
import {yieldToEventLoop} from '../../../lib/yieldToEventLoop.js';
import {getImportedActivityId, saveImportedActivities} from './saveImportedActivities.js';

const REPORT_INTERVAL_MS = 100;
// Each transaction regroups the history, so activities are saved in batches.
const MAX_BATCH_AGE_MS = 2000;
const MAX_BATCH_TRACK_LENGTH = 2 ** 20;
const MIN_BATCH_SIZE = 200;
const MAX_LISTED_OUTCOME_COUNT = 200;
// Every later entry would fail in the same way.
const FATAL_ERROR_CODES = [
  'archiveTooLarge',
  'archiveTooManyEntries',
  'cacheWriteFailed',
  'fileUnreadable',
  'importCancelled',
  'storageWriteFailed',
];

/**
 * The import of one file. An outcome is `{status, fileName, activityId, startAt, isTruncated, error, question}`.
 * `job.counts` counts them by status, and `job.outcomes` lists those that need attention or, while
 * `job.isItemized`, all. `onProgress(job)` is called at intervals.
 */
export function createImportJob({database, services}, {signal, onProgress}) {
  const {clock, logger} = services;
  const duplicateIds = new Set();
  let batch = [];
  let batchStartMs = 0;
  let batchTrackLength = 0;
  let reportMs = clock.getNowMs();

  const getElapsedMs = startMs => Math.abs(clock.getNowMs() - startMs);

  function assertNotCancelled() {
    if (signal.aborted) throw new CodedError('importCancelled', 'The signal has aborted.');
  }

  const job = {
    database,
    services,
    nowMs: clock.getNowMs(),
    isItemized: true,
    // Whether the runner chose this one recording, and so wants it even after deleting it.
    canRestore: false,
    isTrackUseful: () => true,
    phase: 'reading',
    fraction: 0,
    counts: {},
    outcomes: [],
    createdIds: [],

    /** Sets the progress and lets the screen show it. Rejects once the import is cancelled. */
    async reportProgress(fraction = job.fraction) {
      job.fraction = fraction;
      if (getElapsedMs(reportMs) >= REPORT_INTERVAL_MS) {
        onProgress(job);
        await yieldToEventLoop();
        reportMs = clock.getNowMs();
      }
      assertNotCancelled();
    },

    /** Runs `steps` in time slices. With `isWholeJob`, their progress is that of the job. */
    async runSteps(steps, {isWholeJob = false} = {}) {
      function handleProgress(fraction) {
        if (isWholeJob) job.fraction = fraction;
        onProgress(job);
      }
      const result = await runStepsAsync(steps, {clock, signal, onProgress: handleProgress});
      assertNotCancelled();
      return result;
    },

    addOutcome(outcome) {
      job.counts[outcome.status] = (job.counts[outcome.status] ?? 0) + 1;
      const isListed = job.isItemized || outcome.error || outcome.question;
      if (isListed && job.outcomes.length < MAX_LISTED_OUTCOME_COUNT) job.outcomes.push(outcome);
    },

    /** Resolves to the result of `task`, or to null after adding its failure as an outcome. */
    async runEntryTask(fileName, task) {
      try {
        return await task();
      } catch (error) {
        if (FATAL_ERROR_CODES.includes(error.code)) throw error;
        logger.logError('sources:importEntry', error);
        job.addOutcome({status: 'failed', fileName, error});
        return null;
      }
    },

    /** Resolves to the stored activity, or null, for each of `externalIds`. */
    readActivities: externalIds =>
      database.readRecords(
        externalIds.map(id => ({type: 'activity', id: getImportedActivityId(id)})),
      ),

    /** Queues an item of `saveImportedActivities`, with its `fileName`. */
    async addActivity(item) {
      if (batch.length === 0) batchStartMs = clock.getNowMs();
      batch.push({externalId: item.fields.startAt, canRestore: job.canRestore, ...item});
      batchTrackLength += item.trackText?.length ?? 0;
      if (
        batch.length >= Math.max(MIN_BATCH_SIZE, job.createdIds.length / 10) ||
        batchTrackLength >= MAX_BATCH_TRACK_LENGTH ||
        getElapsedMs(batchStartMs) >= MAX_BATCH_AGE_MS
      ) {
        await job.saveBatch();
      }
    },

    async saveBatch() {
      const items = batch;
      batch = [];
      batchTrackLength = 0;
      if (items.length === 0) return;
      const statuses = await saveImportedActivities(job, items);
      items.forEach(({fileName, fields, externalId, isCompletion}, index) => {
        const activityId = getImportedActivityId(externalId);
        const status = statuses[index];
        if (isCompletion) {
          // Its row is already counted.
          if (status !== 'completed' || !duplicateIds.delete(activityId)) return;
          job.counts.duplicate--;
        }
        if (status === 'duplicate') duplicateIds.add(activityId);
        if (status === 'imported') job.createdIds.push(activityId);
        const {startAt, isTruncated} = fields;
        job.addOutcome({
          status,
          fileName,
          ...(status !== 'deleted' && {activityId, startAt, isTruncated}),
        });
      });
    },
  };
  return job;
}
