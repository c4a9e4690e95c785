import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {subscribeToRecords} from '../recordChanges.js';
import {setOnFootOnly} from './activityActions.js';
import {listActivities} from './listActivities.js';
import {recoverEdits} from './recoverEdits.js';

const DEBOUNCE_MS = 300;

/** Keeps the runner's choices in force where an earlier version or an outdated phone wrote the record. */
export function createActivityEditController(runtime) {
  const {database, services} = runtime;
  const enqueueTask = createSerialQueue();
  let unsubscribe;
  let timer;

  async function restoreChoices() {
    const hasOtherFigures = activity => activity.members.length > 1 || activity.isRaceElevation;
    const contestedActivities = listActivities(database).filter(hasOtherFigures);
    await recoverEdits(
      runtime,
      contestedActivities.flatMap(activity => activity.members),
    );
    for (const {id, hasRestoredParts} of database.listRecords('activityFlag')) {
      const record = hasRestoredParts && database.getRecord('activity', id);
      if (record?.track && record.omittedParts.length > 0)
        await setOnFootOnly(runtime, record, false);
    }
  }

  const requestRestoration = () =>
    enqueueTask(restoreChoices).catch(
      services.logger.createErrorHandler('activities:restoreChoices'),
    );

  function scheduleRestoration() {
    clearTimeout(timer);
    timer = setTimeout(requestRestoration, DEBOUNCE_MS);
  }

  return {
    handleForeground: requestRestoration,
    start() {
      const types = ['activity', 'activityFlag', 'raceResult'];
      unsubscribe = subscribeToRecords(database, types, scheduleRestoration);
      scheduleRestoration();
    },
    stop() {
      clearTimeout(timer);
      unsubscribe?.();
    },
  };
}
