import {unlinkPlanSessions} from '../training/unlinkPlanSessions.js';

const RECORD_TYPES = ['activity', 'skippedActivity'];

// `importedCount` and `skippedCount` are totals; `addedCount` belongs to the latest import.
const INITIAL_STATE = {
  status: 'disconnected',
  importedCount: 0,
  skippedCount: 0,
  addedCount: 0,
  lastSyncMs: null,
};

/** The records and import state of one source. A batch, its counts and its cursor commit together. */
export function createSourceRepository(database, source) {
  const stateName = `${source}Source`;
  const getState = () => database.getLocalValue(stateName) ?? INITIAL_STATE;

  /** The writes that leave, among `ids`, exactly `records` stored as `type`. */
  async function planWrites(type, ids, records) {
    const storedRecords = await database.readRecords(ids.map(id => ({type, id})));
    const storedIds = ids.filter((id, index) => storedRecords[index]);
    const savedIds = new Set(records.map(record => record.id));
    const deletedIds = storedIds.filter(id => !savedIds.has(id));
    return {type, records, deletedIds, countChange: savedIds.size - storedIds.length};
  }

  /** `{type, id}` of every stored record of the source, from the index alone. */
  async function listRecordRefs() {
    const idLists = await Promise.all(RECORD_TYPES.map(database.listRecordIds));
    return RECORD_TYPES.flatMap((type, index) =>
      idLists[index].filter(id => id.startsWith(`${source}:`)).map(id => ({type, id})),
    );
  }

  return {
    getState,
    /** The source's records whose id is not in the Set `ids`. `isRecentOnly` skips unloaded ones. */
    async readRecordsExcept(ids, {isRecentOnly}) {
      const recordRefs = (await listRecordRefs()).filter(
        ({type, id}) => !ids.has(id) && (!isRecentOnly || database.getRecord(type, id)),
      );
      return (await database.readRecords(recordRefs)).filter(Boolean);
    },
    updateState: fields =>
      database.runTransaction(transaction =>
        transaction.setLocalValue(stateName, {...getState(), ...fields}),
      ),

    /** An activity whose sport changed in the source moves between imported and skipped. */
    async saveBatch({activities, skippedActivities, deletedIds = []}, stateFields) {
      const listedIds = [...activities, ...skippedActivities].map(record => record.id);
      const ids = [...new Set([...listedIds, ...deletedIds])];
      const imported = await planWrites('activity', ids, activities);
      const skipped = await planWrites('skippedActivity', ids, skippedActivities);
      await database.runTransaction(transaction => {
        for (const writes of [imported, skipped]) {
          for (const record of writes.records) transaction.saveRecord(writes.type, record);
          for (const id of writes.deletedIds) transaction.deleteRecord(writes.type, id);
        }
        unlinkPlanSessions(database, transaction, imported.deletedIds);
        const state = {...getState(), ...stateFields};
        transaction.setLocalValue(stateName, {
          ...state,
          importedCount: state.importedCount + imported.countChange,
          skippedCount: state.skippedCount + skipped.countChange,
          addedCount: state.addedCount + imported.countChange + imported.deletedIds.length,
        });
      });
    },

    /** Deletes every record of the source. Flags and result links stay, for a later connection. */
    async resetSource(stateFields) {
      const recordRefs = await listRecordRefs();
      await database.runTransaction(transaction => {
        for (const {type, id} of recordRefs) transaction.deleteRecord(type, id);
        transaction.setLocalValue(stateName, {...INITIAL_STATE, ...stateFields});
      });
    },
  };
}
