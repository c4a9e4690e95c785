import {buildLine, buildTrackInSteps, runWithErrorCode} from '@ridgepace/shared';
import {runStepsAsync} from '../../../lib/runStepsAsync.js';
import {createImportScheduler} from '../createImportScheduler.js';
import {createSourceRepository} from '../createSourceRepository.js';
import {convertWorkouts} from './convertWorkouts.js';

const callHealthStore = operation => runWithErrorCode('healthReadFailed', operation);

export function createHealthSource({database, services}) {
  const {healthStore, clock} = services;
  const repository = createSourceRepository(database, 'health');

  /** An empty page stores no anchor, because a denied read is empty too and may be granted later. */
  async function importChanges(anchor, signal, reportStart) {
    while (!signal.aborted) {
      const page = await callHealthStore(() => healthStore.readWorkoutChanges(anchor));
      if (page.workouts.length + page.deletedUuids.length === 0) return;
      const isFirstPage = !scheduler.store.getState().isImporting;
      reportStart();
      anchor = page.anchor;
      await repository.saveBatch(convertWorkouts(page), {
        anchor,
        ...(isFirstPage && {addedCount: 0}),
      });
    }
  }

  async function runImport({isManual, signal, reportStart}) {
    const {status, anchor = null} = repository.getState();
    if (status !== 'connected' || !healthStore.isAvailable()) return;
    await callHealthStore(() => healthStore.requestAccess());
    if (isManual) await repository.updateState({addedCount: 0});
    await importChanges(anchor, signal, reportStart);
    // Widening the permission to older history moves no anchor, so a manual import reads everything.
    if (isManual && anchor) await importChanges(null, signal, reportStart);
    if (!signal.aborted) await repository.updateState({lastSyncMs: clock.getNowMs()});
  }

  const scheduler = createImportScheduler({services, runImport});

  return {
    scheduler,
    getState: repository.getState,
    isAvailable: healthStore.isAvailable,

    async connectSource() {
      await callHealthStore(() => healthStore.requestAccess());
      await repository.updateState({status: 'connected'});
      scheduler.requestImport({isManual: true});
    },
    disconnectSource: () => scheduler.interruptImports(() => repository.resetSource()),

    async loadTrack(activity) {
      await callHealthStore(() => healthStore.requestAccess());
      const segments = await callHealthStore(() =>
        healthStore.readRouteSegments(activity.externalId),
      );
      const points = segments.flat();
      if (points.length < 2) return null;
      const steps = buildTrackInSteps({
        timesMs: points.map(point => point.timeMs),
        ...buildLine(points),
        elevationsM: points.map(point => point.elevationM),
        segmentStarts: segments.map(segment => points.indexOf(segment[0])),
      });
      return runStepsAsync(steps, {clock});
    },
  };
}
