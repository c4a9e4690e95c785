import {getLocalDate} from '@ridgepace/shared';
import {createStore} from 'zustand/vanilla';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {subscribeToRecords} from '../recordChanges.js';
import {GOAL_INPUT_TYPES, listGoals} from './listGoals.js';

const DEBOUNCE_MS = 1500;

/** An import arrives in pages, and a sync may still deliver a goal that another phone unlocked. */
export function isReceivingRecords({sync, sources}) {
  return (
    sync.store.getState().status === 'syncing' ||
    sources.isSourceImporting() ||
    sources.files.store.getState().progress !== null
  );
}

/**
 * Saves a `goal` record when its goal is reached. `store.unlockedGoals` holds the goals that the last
 * batch of changes unlocked, to be announced together.
 */
export function createGoalController(runtime) {
  const {database, services} = runtime;
  const store = createStore(() => ({unlockedGoals: []}));
  const enqueueTask = createSerialQueue();
  let unsubscribe;
  let timer;

  async function saveReachedGoals() {
    const nowMs = services.clock.getNowMs();
    const goals = listGoals(database, getLocalDate(nowMs)).filter(
      goal => goal.isReached && !goal.unlockedAt,
    );
    if (goals.length === 0) return goals;
    const unlockedAt = new Date(nowMs).toISOString();
    await database.runTransaction(transaction => {
      for (const {code} of goals) transaction.createRecord('goal', {id: code, unlockedAt});
    });
    return goals;
  }

  // After a failed write the goals are still reached, so the next change or launch saves them.
  const unlockGoals = () =>
    enqueueTask(saveReachedGoals).catch(services.logger.createErrorHandler('goals:unlock', []));

  function scheduleUnlock() {
    clearTimeout(timer);
    timer = setTimeout(async () => {
      if (isReceivingRecords(runtime)) return scheduleUnlock();
      const unlockedGoals = await unlockGoals();
      if (unlockedGoals.length > 0) store.setState({unlockedGoals});
    }, DEBOUNCE_MS);
  }

  return {
    store,
    async start() {
      // Goals reached before this launch are not announced, because no action of the runner led to it.
      await unlockGoals();
      unsubscribe = subscribeToRecords(database, GOAL_INPUT_TYPES, scheduleUnlock);
    },
    stop() {
      clearTimeout(timer);
      unsubscribe?.();
    },
  };
}
