import {createFileImporter} from './files/createFileImporter.js';
import {createHealthSource} from './health/createHealthSource.js';
import {createStravaSource} from './strava/createStravaSource.js';

/** Imports from the connected sources at launch and on each return to the foreground. */
export function createSourcesController(runtime) {
  const strava = createStravaSource(runtime);
  const health = createHealthSource(runtime);
  const files = createFileImporter(runtime);
  const schedulers = [strava.scheduler, health.scheduler];
  let unsubscribeFromCallbacks;

  return {
    strava,
    health,
    files,
    isSourceImporting: () => schedulers.some(scheduler => scheduler.store.getState().isImporting),

    start() {
      unsubscribeFromCallbacks = strava.subscribeToCallbacks();
      for (const scheduler of schedulers) scheduler.scheduleImport(0);
    },
    handleForeground: () => Promise.all(schedulers.map(scheduler => scheduler.requestImport())),
    stop() {
      unsubscribeFromCallbacks?.();
      for (const importer of [...schedulers, files]) importer.stopImports();
    },
  };
}
