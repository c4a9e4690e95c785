import {DAY_MS} from '@ridgepace/shared';
import {createImportScheduler} from '../createImportScheduler.js';
import {createSourceRepository} from '../createSourceRepository.js';
import {callHealthStore} from './callHealthStore.js';
import {convertWorkouts} from './convertWorkouts.js';
import {createHealthRoutes} from './createHealthRoutes.js';
import {importWorkoutChanges} from './importWorkoutChanges.js';

/** The errors that the runner resolves outside the app, through `healthStore.openSettings`. */
export const HEALTH_SETTINGS_ERROR_CODES = ['healthAccessDenied', 'healthUpdateRequired'];

const LATE_TOTALS_WINDOW_MS = 3 * DAY_MS;

const isIncomplete = activity =>
  activity.source === 'health' &&
  (!activity.distanceM || activity.isElevationUnknown || !activity.averageHeartRateBpm);

/** Apple Health or Health Connect, whichever the phone has. Its activities have the source 'health'. */
export function createHealthSource(runtime) {
  const {database, services} = runtime;
  const {healthStore, clock} = services;
  const repository = createSourceRepository(database, 'health');

  async function importLateTotals() {
    const fromAt = new Date(clock.getNowMs() - LATE_TOTALS_WINDOW_MS).toISOString();
    const isAwaited = activity => activity.startAt >= fromAt && isIncomplete(activity);
    if (!healthStore.rereadWorkouts || !database.listRecords('activity').some(isAwaited)) return;
    const workouts = await callHealthStore(() => healthStore.rereadWorkouts(Date.parse(fromAt)));
    await repository.saveBatch(convertWorkouts(workouts));
  }

  async function runImport({isManual, signal, reportStart}) {
    const {status, anchor = null} = repository.getState();
    if (status !== 'connected' || !healthStore.isAvailable()) return;
    const startMs = clock.getNowMs();
    await callHealthStore(healthStore.assertAccess);
    if (isManual) await repository.updateState({addedCount: 0});
    async function onChange() {
      if (scheduler.store.getState().isImporting) return;
      reportStart();
      await repository.updateState({addedCount: 0});
    }
    const options = {healthStore, repository, signal, onChange};
    await importWorkoutChanges({...options, anchor});
    // Widening the permission moves no anchor, so a manual import reads everything, unless it has just
    // completed such a listing.
    if (isManual && anchor && !anchor.listing)
      await importWorkoutChanges({...options, anchor: null});
    if (!isManual) await importLateTotals();
    if (!signal.aborted) await repository.updateState({lastSyncMs: startMs});
  }

  const scheduler = createImportScheduler({services, runImport});

  return {
    ...createHealthRoutes(runtime),
    name: healthStore.name,
    scheduler,
    getState: repository.getState,
    isAvailable: healthStore.isAvailable,

    async connectSource() {
      try {
        await callHealthStore(healthStore.requestAccess);
      } catch (error) {
        if (!HEALTH_SETTINGS_ERROR_CODES.includes(error.code)) throw error;
        return repository.updateState({connectionErrorCode: error.code});
      }
      await repository.updateState({status: 'connected', connectionErrorCode: null});
      scheduler.requestImport({isManual: true});
    },
    disconnectSource: () => scheduler.interruptImports(() => repository.resetSource()),
  };
}
