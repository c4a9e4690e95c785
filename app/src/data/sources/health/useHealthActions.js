import {useRuntime} from '../../contexts.js';

export function useHealthActions() {
  const {services, sources} = useRuntime();
  return {
    openSettings: () => services.healthStore.openSettings(),
    requestRoute: sources.health.requestRoute,
  };
}
