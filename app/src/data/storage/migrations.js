// Upgrades of an account's stored format. Each step resolves to the values to write.
import {buildIndexUpdates} from './recordIndex.js';
import {getRecordKey} from './storedRecords.js';
import {upgradeRaceRecording} from './upgradeRaceRecording.js';

/** Format 1 dropped the fields and records of later versions, so everything is pulled again. */
async function resetSyncCursor(storage) {
  const type = 'localValue';
  const [cursorKey, revisionsKey] = ['syncCursor', 'syncRevisions'].map(id =>
    getRecordKey({type, id}),
  );
  const [cursor, previous] = await storage.readValues([cursorKey, revisionsKey]);
  if (!cursor) return {};
  // Version 1.0 stored only the cursor.
  const record = previous ?? {
    id: 'syncRevisions',
    value: {baseRevision: cursor.value, knownRevision: cursor.value},
  };
  return {
    [cursorKey]: {...cursor, value: 0},
    [revisionsKey]: record,
    ...(await buildIndexUpdates(storage, [{type, id: record.id, previous, record}])),
  };
}

const combineSteps = steps => async storage =>
  Object.assign({}, ...(await Promise.all(steps.map(runStep => runStep(storage)))));

export const MIGRATIONS = [combineSteps([resetSyncCursor, upgradeRaceRecording])];
