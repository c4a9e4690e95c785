import {CodedError, PACKING_LIMITS, getNameKey} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {listChecklistItems} from './packingRecords.js';

const getEntryKey = ({checkpointId, name}) => `${checkpointId}/${getNameKey(name)}`;

/**
 * Saves `entries`, each `{id, checkpointId, name}`, after the items of the race `raceId`, and returns
 * how many. An entry is skipped if its bag has an item of that name; one with a known `id` is moved.
 */
export function appendChecklistItems(transaction, database, {raceId, entries}) {
  const items = listChecklistItems(database, raceId);
  const knownKeys = new Set(items.map(getEntryKey));
  const newEntries = entries.filter(
    entry => !knownKeys.has(getEntryKey(entry)) && knownKeys.add(getEntryKey(entry)),
  );
  const maximum = PACKING_LIMITS.maxChecklistItemCount;
  if (
    newEntries.length > 0 &&
    new Set([...items, ...newEntries].map(({id}) => id)).size > maximum
  ) {
    throw new CodedError(
      'tooManyChecklistItems',
      `Race "${raceId}" would have more than ${maximum} checklist items.`,
      {maximum},
    );
  }
  const firstIndex = (items.at(-1)?.sortIndex ?? -1) + 1;
  newEntries.forEach((entry, index) => {
    const writeRecord = database.getRecord('checklistItem', entry.id)
      ? transaction.saveRecord
      : transaction.createRecord;
    writeRecord('checklistItem', {...entry, raceId, sortIndex: firstIndex + index});
  });
  return newEntries.length;
}

/** Each action resolves when its change is stored. `checkpointId` is null for the start. */
export function createChecklistActions(database, raceId) {
  return {
    addItems: (checkpointId, names) =>
      database.runTransaction(transaction =>
        appendChecklistItems(transaction, database, {
          raceId,
          entries: names.map(name => ({id: createUuid(), checkpointId, name})),
        }),
      ),

    /** An item that moves to another bag is no longer packed. */
    saveItem: (id, changes) =>
      database.saveRecord('checklistItem', {
        id,
        raceId,
        ...(changes.checkpointId !== undefined && {isChecked: false}),
        ...changes,
      }),

    deleteItem: id => database.deleteRecord('checklistItem', id),

    checkSupplyLine: ({id, amount, reserve}, isChecked) =>
      isChecked
        ? database.saveRecord('supplyCheck', {id, raceId, amount: amount + reserve})
        : database.deleteRecord('supplyCheck', id),
  };
}
