import {callHealthStore} from './callHealthStore.js';
import {convertWorkouts, getWorkoutId} from './convertWorkouts.js';

// Each commit copies and regroups all loaded activities. Batches therefore grow with the import,
// which keeps its total cost linear.
const BATCH_GROWTH = 0.5;

/**
 * Saves the changes after `anchor`, and calls `onChange` for each page that has any. The pages read
 * before a failure are saved too, so that the next import continues after them.
 */
export async function importWorkoutChanges({healthStore, repository, anchor, signal, onChange}) {
  // The value is null for a deleted workout.
  const workoutsById = new Map();
  let savedAnchor = anchor;
  let savedCount = 0;
  let storedRecords;

  /** The ids of the records stored before this import that start inside a listed range. */
  async function listStoredIds({afterMs, beforeMs}) {
    storedRecords ??= (await repository.readRecordsExcept(new Set(), {isRecentOnly: false})).map(
      ({id, startAt}) => ({id, startMs: Date.parse(startAt)}),
    );
    return storedRecords
      .filter(({startMs}) => startMs > afterMs && startMs < beforeMs)
      .map(record => record.id);
  }

  async function saveBatch() {
    if (anchor === savedAnchor || signal.aborted) return;
    const batch = {
      ...convertWorkouts([...workoutsById.values()].filter(Boolean)),
      deletedIds: [...workoutsById.keys()].filter(id => !workoutsById.get(id)),
    };
    savedAnchor = anchor;
    savedCount += workoutsById.size;
    workoutsById.clear();
    await repository.saveBatch(batch, {anchor});
  }

  try {
    for (let hasMore = true; hasMore && !signal.aborted;) {
      const page = await callHealthStore(() => healthStore.readWorkoutChanges(anchor));
      if (page.workouts.length + page.deletedUuids.length > 0) await onChange();
      for (const id of page.listedRange ? await listStoredIds(page.listedRange) : [])
        if (!workoutsById.has(id)) workoutsById.set(id, null);
      for (const workout of page.workouts) workoutsById.set(getWorkoutId(workout.uuid), workout);
      for (const uuid of page.deletedUuids) workoutsById.set(getWorkoutId(uuid), null);
      ({anchor, hasMore} = page);
      if (workoutsById.size >= BATCH_GROWTH * savedCount) await saveBatch();
    }
  } finally {
    await saveBatch();
  }
}
