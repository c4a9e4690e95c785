import {createStore} from 'zustand/vanilla';
import {importRecordingFile} from './importRecordingFile.js';

const yieldToRenderer = () => new Promise(resolve => setTimeout(resolve, 0));

/** `store.outcomes` has one `{fileName, status, activityId, error}` per processed file of the selection. */
export function createFileImporter(runtime) {
  const store = createStore(() => ({fileCount: 0, outcomes: []}));
  let isStopped = false;

  return {
    store,
    /** Opens the file picker and imports the selection. A file that fails does not stop the others. */
    async importFiles() {
      const files = await runtime.services.filePicker.pickFiles({allowMultiple: true});
      if (files.length > 0) store.setState({fileCount: files.length, outcomes: []});
      for (const file of files) {
        await yieldToRenderer();
        if (isStopped) return;
        const outcome = await importRecordingFile(runtime, file).catch(error => ({
          status: 'failed',
          error,
        }));
        store.setState(({outcomes}) => ({
          outcomes: [...outcomes, {...outcome, fileName: file.name, fileIndex: outcomes.length}],
        }));
      }
    },
    stopImports() {
      isStopped = true;
    },
  };
}
