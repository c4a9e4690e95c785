import {useStore} from 'zustand';
import {useRuntime} from '../contexts.js';
import {useDatabaseValue} from '../useDatabaseValue.js';

function useSource(name) {
  const {sources} = useRuntime();
  const {scheduler, getState, isAvailable, connectSource, disconnectSource} = sources[name];
  const state = useDatabaseValue(getState);
  return {
    ...state,
    ...useStore(scheduler.store),
    // Selects the texts in the `sources` catalogue, which differ between the two health stores.
    name: sources[name].name ?? name,
    isAvailable: isAvailable(),
    isLinked: state.status === 'connected' || state.status === 'expired',
    connectSource,
    disconnectSource,
    importActivities: () => scheduler.requestImport({isManual: true}),
  };
}

/** The sources that this phone and server offer, each with its import state and actions. */
export function useSources() {
  const sources = [useSource('strava'), useSource('health')].filter(source => source.isAvailable);
  return {
    sources,
    hasConnectedSource: sources.some(source => source.isLinked),
    isImporting: sources.some(source => source.isImporting),
  };
}
