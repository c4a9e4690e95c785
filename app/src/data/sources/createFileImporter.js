import {createStore} from 'zustand/vanilla';
import {yieldToEventLoop} from '../../lib/yieldToEventLoop.js';
import {importRecordingFile} from './importRecordingFile.js';

/**
 * `store.outcomes` has one `{fileName, status, activityId, error}` per processed file of the selection,
 * and `store.fileFraction` is the completed part of the next one.
 */
export function createFileImporter(runtime) {
  const store = createStore(() => ({fileCount: 0, outcomes: [], fileFraction: 0}));
  const abortController = new AbortController();
  const {signal} = abortController;
  const onProgress = fileFraction => store.setState({fileFraction});

  return {
    store,
    /** Opens the file picker and imports the selection. A file that fails does not stop the others. */
    async importFiles() {
      const files = await runtime.services.filePicker.pickFiles({allowMultiple: true});
      if (files.length > 0) store.setState({fileCount: files.length, outcomes: []});
      for (const file of files) {
        await yieldToEventLoop();
        if (signal.aborted) return;
        const outcome = await importRecordingFile(runtime, file, {onProgress, signal}).catch(
          error => {
            runtime.services.logger.logError('sources:importFile', error);
            return {status: 'failed', error};
          },
        );
        if (!outcome) return;
        store.setState(({outcomes}) => ({
          fileFraction: 0,
          outcomes: [...outcomes, {...outcome, fileName: file.name, fileIndex: outcomes.length}],
        }));
      }
    },
    stopImports: () => abortController.abort(),
  };
}
