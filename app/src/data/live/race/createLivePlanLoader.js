import {createStore} from 'zustand/vanilla';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';
import {PLAN_RECORD_TYPES, loadTargetPlan} from '../../passages/loadTargetPlan.js';
import {subscribeToRecords} from '../../recordChanges.js';

/** Keeps `store.plan` equal to the records of one race. It is null if that race has been deleted. */
export function createLivePlanLoader(runtime) {
  const store = createStore(() => ({plan: null}));
  const enqueueTask = createSerialQueue();
  let unsubscribe;

  return {
    store,
    async watchRace(raceId) {
      const reloadPlan = () =>
        enqueueTask(async () => store.setState({plan: await loadTargetPlan(runtime, raceId)}));
      unsubscribe?.();
      unsubscribe = subscribeToRecords(runtime.database, PLAN_RECORD_TYPES, reloadPlan);
      await reloadPlan();
    },
    stopWatching: () => unsubscribe?.(),
  };
}
