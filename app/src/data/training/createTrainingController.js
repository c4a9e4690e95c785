import {IMPORT_SOURCES, getLocalDate} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {subscribeToRecords} from '../recordChanges.js';
import {AUTHORED_PLAN_NAME, adaptPlan, hasCompleteHistory} from './adaptPlan.js';
import {loadOptionalTraits, writePlanReset, writeRevision} from './planRevisions.js';
import {PLAN_TYPES, STATE_TYPES, readPlanState} from './planState.js';
import {REMINDERS_ENABLED_NAME, reconcileReminders} from './reconcileReminders.js';
import {createPlanSessionEdits} from './planSessionEdits.js';

const REMINDER_TYPES = [...PLAN_TYPES, 'profile'];
const DEBOUNCE_MS = 50;

/** Keeps the plan and its reminders in step with activities, races and the calendar. */
export function createTrainingController(runtime) {
  const {database, services} = runtime;
  const {notificationScheduler, clock} = services;
  const store = createStore(() => ({
    permission: null,
    unconfirmedGapDayCount: 0,
    adaptationError: null,
    reminderError: null,
  }));
  let unsubscribeFunctions = [];
  let isStopped = false;

  /** Runs `task` serially and publishes its failure as `store[errorName]`. */
  function createJob(errorName, task) {
    const enqueueTask = createSerialQueue();
    let timer;
    function runJob() {
      clearTimeout(timer);
      return enqueueTask(() => isStopped || task()).then(
        () => store.setState({[errorName]: null}),
        error => {
          runtime.services.logger.logError(`training:${errorName}`, error);
          store.setState({[errorName]: error});
        },
      );
    }
    function scheduleJob() {
      clearTimeout(timer);
      timer = setTimeout(runJob, DEBOUNCE_MS);
    }
    return {runJob, scheduleJob};
  }

  const adaptation = createJob('adaptationError', async () => {
    const unconfirmedGapDayCount = await adaptPlan(runtime);
    if (unconfirmedGapDayCount !== null) store.setState({unconfirmedGapDayCount});
  });

  const reminders = createJob('reminderError', async () => {
    const permission = await notificationScheduler.getPermission();
    store.setState({permission});
    await reconcileReminders(runtime, permission === 'granted');
  });

  function scheduleJobs() {
    adaptation.scheduleJob();
    reminders.scheduleJob();
  }

  async function setRemindersEnabled(isEnabled) {
    if (isEnabled) store.setState({permission: await notificationScheduler.requestPermission()});
    await database.setLocalValue(REMINDERS_ENABLED_NAME, isEnabled);
    await reminders.runJob();
  }

  /** `getOptions(state)` returns the options of `writeRevision`, or null to write nothing. */
  async function saveRevision(getOptions) {
    const traits = await loadOptionalTraits(runtime);
    await database.runTransaction(transaction => {
      const state = readPlanState(runtime);
      const options = getOptions(state);
      if (!options) return;
      writeRevision(runtime, transaction, state, {...options, traits});
      transaction.setLocalValue(AUTHORED_PLAN_NAME, true);
    });
    store.setState({unconfirmedGapDayCount: 0});
  }

  return {
    store,
    ...createPlanSessionEdits(runtime),
    setRemindersEnabled,

    /** Creates a plan from `settings`, or revises the active plan with them. */
    async savePlan(settings) {
      await saveRevision(state => ({
        settings,
        cause: state.plan ? 'settingsChanged' : 'created',
        isHistoryComplete: hasCompleteHistory(runtime, state),
      }));
      if (database.getLocalValue(REMINDERS_ENABLED_NAME) === null) {
        setRemindersEnabled(true).catch(reminderError => {
          runtime.services.logger.logError('training:enableReminders', reminderError);
          store.setState({reminderError});
        });
      }
    },

    confirmTrainingGap: () =>
      saveRevision(
        state =>
          state.plan && {
            settings: state.plan,
            cause: 'missedDays',
            isHistoryComplete: true,
          },
      ),

    /** Creates an absence, or with `fields.id` changes it. */
    saveAbsence: fields =>
      database.saveRecord('absence', {...fields, id: fields.id ?? createUuid()}),
    deleteAbsence: absenceId => database.deleteRecord('absence', absenceId),
    setRacePriority: (raceId, priority) =>
      database.saveRecord('racePriority', {id: raceId, priority}),

    resetPlan: () =>
      database.runTransaction(transaction =>
        writePlanReset(database, transaction, getLocalDate(clock.getNowMs())),
      ),

    /** Adapts the plan and reconciles the reminders now. Never rejects; a failure is in `store`. */
    async refreshPlan() {
      await adaptation.runJob();
      await reminders.runJob();
    },

    handleForeground: scheduleJobs,

    start() {
      const statusStores = [
        runtime.sync.store,
        ...IMPORT_SOURCES.map(name => runtime.sources[name].scheduler.store),
      ];
      unsubscribeFunctions = [
        subscribeToRecords(database, STATE_TYPES, adaptation.scheduleJob),
        subscribeToRecords(database, REMINDER_TYPES, reminders.scheduleJob),
        ...statusStores.map(statusStore => statusStore.subscribe(adaptation.scheduleJob)),
      ];
      scheduleJobs();
    },

    async stop() {
      isStopped = true;
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      // After `isStopped`, running a job only clears its timer and waits for the run in progress.
      await Promise.all([adaptation.runJob(), reminders.runJob()]);
    },
  };
}
