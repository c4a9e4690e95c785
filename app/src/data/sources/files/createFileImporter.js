import {createStore} from 'zustand/vanilla';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';
import {deleteActivities} from '../../activities/activityActions.js';
import {createImportJob} from './createImportJob.js';
import {importFile} from './importFile.js';

function addCounts(counts, otherCounts) {
  const sums = Object.entries(otherCounts).map(([status, count]) => [
    status,
    count + (counts[status] ?? 0),
  ]);
  return {...counts, ...Object.fromEntries(sums)};
}

/**
 * `store` describes the latest selection of files: its `counts` and `outcomes` as in `createImportJob`, and
 * the `createdIds` of its new activities. `progress` is `{fileNumber, fileCount, phase, fraction}`, or null
 * when nothing is being imported.
 */
export function createFileImporter(runtime) {
  const {filePicker, logger} = runtime.services;
  const store = createStore(() => ({progress: null, counts: {}, outcomes: [], createdIds: []}));
  const enqueueTask = createSerialQueue();
  let abortController = new AbortController();
  let outcomeCount = 0;

  /** Runs `task(job)` for one file. What it has read is saved even if it then fails. */
  async function runJob({fileName, fileIndex = 0, fileCount = 1, signal}, task) {
    const {counts} = store.getState();
    function publishProgress({phase, fraction, counts: jobCounts}) {
      const progress = {
        fileNumber: fileIndex + 1,
        fileCount,
        phase,
        fraction: (fileIndex + fraction) / fileCount,
      };
      store.setState({progress, counts: addCounts(counts, jobCounts)});
    }
    const job = createImportJob(runtime, {signal, onProgress: publishProgress});
    job.canRestore = fileCount === 1;
    publishProgress(job);
    const fileOutcomes = [];
    try {
      await Promise.resolve(job).then(task).finally(job.saveBatch);
      const hasResults = Object.keys(job.counts).some(
        status => !['failed', 'question'].includes(status),
      );
      if (hasResults && !job.isItemized)
        fileOutcomes.push({status: 'summary', fileName, counts: job.counts});
    } catch (error) {
      const status = error.code === 'importCancelled' ? 'cancelled' : 'failed';
      if (status === 'failed') logger.logError('sources:importFile', error);
      job.counts = addCounts(job.counts, {[status]: 1});
      fileOutcomes.push({status, fileName, error});
    }
    const newOutcomes = [...fileOutcomes, ...job.outcomes].map(outcome => ({
      ...outcome,
      key: outcomeCount++,
    }));
    store.setState(({outcomes, createdIds}) => ({
      counts: addCounts(counts, job.counts),
      outcomes: outcomes.concat(newOutcomes),
      createdIds: createdIds.concat(job.createdIds),
    }));
  }

  function enqueueImport(runImport) {
    const {signal} = abortController;
    return enqueueTask(() => runImport(signal).finally(() => store.setState({progress: null})));
  }

  return {
    store,

    /** Imports `files`, or else those that the runner picks. A file that fails does not stop the others. */
    async importFiles(files) {
      files ??= await filePicker.pickFiles({allowMultiple: true});
      if (files.length === 0) return;
      if (!store.getState().progress) store.setState(store.getInitialState());
      await enqueueImport(async signal => {
        for (const [fileIndex, file] of files.entries()) {
          if (signal.aborted) return;
          const options = {fileName: file.name, fileIndex, fileCount: files.length, signal};
          await runJob(options, job => importFile(job, file));
        }
      });
    },

    /** Continues the import behind the question of `outcome` with one of its `answers`. */
    async answerQuestion(outcome, answer) {
      const {outcomes} = store.getState();
      if (!outcomes.includes(outcome)) return;
      store.setState({outcomes: outcomes.filter(other => other !== outcome)});
      await enqueueImport(signal =>
        runJob({fileName: outcome.fileName, signal}, job =>
          outcome.question.resumeImport(job, answer),
        ),
      );
    },

    /** Deletes the activities that the latest selection added. */
    undoImport: () =>
      enqueueTask(async () => {
        const recordRefs = store.getState().createdIds.map(id => ({type: 'activity', id}));
        const records = await runtime.database.readRecords(recordRefs);
        await deleteActivities(runtime, records.filter(Boolean), {isUndo: true});
        store.setState(store.getInitialState());
      }),

    cancelImport() {
      abortController.abort();
      abortController = new AbortController();
    },
    stopImports: () => abortController.abort(),
  };
}
