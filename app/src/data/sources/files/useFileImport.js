import {useStore} from 'zustand';
import {useRuntime} from '../../contexts.js';

/** The state and actions of `createFileImporter`. */
export function useFileImport() {
  const {store, ...actions} = useRuntime().sources.files;
  return {...useStore(store), ...actions};
}

/** 'importing', 'imported' once the latest selection has added an activity, or else 'idle'. */
export const useFileImportStatus = () =>
  useStore(useRuntime().sources.files.store, ({progress, createdIds}) => {
    if (progress) return 'importing';
    return createdIds.length > 0 ? 'imported' : 'idle';
  });
