import {useStore} from 'zustand';
import {useRuntime} from '../contexts.js';

export function useFileImport() {
  const {store, importFiles} = useRuntime().sources.files;
  const {fileCount, outcomes, fileFraction} = useStore(store);
  return {
    fileCount,
    outcomes,
    isImporting: outcomes.length < fileCount,
    fraction: (outcomes.length + fileFraction) / fileCount,
    importFiles,
  };
}
