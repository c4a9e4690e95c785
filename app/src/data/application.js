import {overrideLocalTimeZone} from '@ridgepace/shared';
import {createStore} from 'zustand/vanilla';
import {createAccountActions} from './account/createAccountActions.js';
import {createStoredAccounts} from './account/createStoredAccounts.js';
import {applyRegionalSettings} from '../i18n/formatters.js';
import {createSerialQueue} from '../lib/createSerialQueue.js';
import {createUserRuntime} from './createUserRuntime.js';
import {createIncomingFiles} from './incomingFiles/createIncomingFiles.js';
import {createSessionEndedError} from './session/createAuthenticatedClient.js';
import {createSession} from './session/createSession.js';

/**
 * Every device capability. `device/index.js` builds them on a phone, and `dev/fakes/` elsewhere. The
 * adapter `device/create<Name>.js` documents the methods of each.
 *
 * @typedef {object} Services
 * @property {{apiUrl: string, privacyPolicyUrl?: string}} config
 * @property {object} clock Wall-clock time, uptime and time zone.
 * @property {object} logger The diagnostic log.
 * @property {object} keyValueStorage Strings, written in transactions.
 * @property {object} secureStorage The keychain.
 * @property {object} storageReserve Disk space held for a recording.
 * @property {object} healthStore Apple Health or Health Connect.
 * @property {object} locationProvider GPS fixes and their permission.
 * @property {object} batterySettings Android's restrictions on background work.
 * @property {object} notificationScheduler Local notifications.
 * @property {object} filePicker Files that the runner picks.
 * @property {object} fileReceiver Files that other apps open with this one.
 * @property {object} shareSheet Text and files for other apps.
 * @property {object} linking App links, the browser and the system settings.
 * @property {object} region The phone's date order and clock format.
 * @property {object} appearance The theme of native controls.
 * @property {object} wakeLock
 * @property {object} haptics
 * @property {?object} mapStore Offline maps; null without a Mapbox token.
 * @property {Billing} [billing]
 * @property {Function} MapView A component.
 * @property {Function} DateTimeInput A component.
 */

/** @param {Services} services */
function createApplication(services) {
  const session = createSession(services);
  const store = createStore(() => ({runtime: null, launchError: null}));
  const getRuntime = () => store.getState().runtime;
  const account = createAccountActions({session, services, getRuntime});
  const enqueueTask = createSerialQueue();
  const storedAccounts = createStoredAccounts({
    services,
    session,
    enqueueTask,
    runWithStoppedRuntime,
  });

  function refreshRegionalSettings() {
    try {
      overrideLocalTimeZone(services.clock.findChangedTimeZone());
      applyRegionalSettings(services.region.readSettings());
    } catch (error) {
      services.logger.logError('region:read', error);
    }
  }

  async function startRuntime(userId) {
    // A resumed recording defers sign-out only once its controller has started.
    const releaseDeferral = session.deferSignOut();
    try {
      store.setState({runtime: await createUserRuntime({services, session, userId})});
    } finally {
      releaseDeferral();
    }
  }

  async function stopRuntime() {
    const {runtime} = store.getState();
    store.setState({runtime: null});
    await runtime?.stop();
  }

  // A notification would show the last account's races and workouts to the next one.
  async function cancelAllNotifications() {
    const {listScheduled, listShown, cancelNotifications} = services.notificationScheduler;
    const requests = [...(await listScheduled()), ...(await listShown())];
    await cancelNotifications(requests.map(request => request.id));
  }

  /** Runs again at the next launch if the app is killed before it ends. */
  async function eraseDeletedAccount(userId, stoppedRuntime) {
    await storedAccounts.eraseAccount(userId, stoppedRuntime?.database);
    await session.removeStoredSession();
  }

  async function reconcileRuntime() {
    const {user, endedSession} = session.store.getState();
    const {runtime} = store.getState();
    if (runtime && runtime.userId === user?.id) return;
    if (runtime) {
      await stopRuntime();
      await cancelAllNotifications();
    }
    if (user) await startRuntime(user.id);
    else if (endedSession?.reason === 'deleted') {
      await eraseDeletedAccount(endedSession.userId, runtime);
    }
  }

  async function applySession() {
    const {user} = session.store.getState();
    await reconcileRuntime();
    if (user) await storedAccounts.registerAccount(user);
    storedAccounts.checkAccounts();
  }

  function runLaunchTask(task) {
    store.setState({launchError: null});
    return enqueueTask(task).catch(launchError => {
      services.logger.logError('app:launch', launchError);
      store.setState({launchError});
    });
  }

  /** Runs `task(database)` for the signed-in `userId`, so that no controller sees a partial result. */
  function runWithStoppedRuntime(userId, task) {
    return enqueueTask(async () => {
      const {runtime} = store.getState();
      if (runtime?.userId !== userId) throw createSessionEndedError();
      session.requireNoDeferral();
      await stopRuntime();
      await task(runtime.database);
    }).finally(() => runLaunchTask(applySession));
  }

  const unsubscribeFromSession = session.store.subscribe(() => runLaunchTask(applySession));

  return {
    services,
    session,
    account,
    storedAccounts,
    incomingFiles: createIncomingFiles(services),
    store,
    /** Restores the session and its runtime. Calling it again retries after a `launchError`. */
    start: () =>
      runLaunchTask(async () => {
        refreshRegionalSettings();
        await session.restoreSession();
        await applySession();
        account.reloadUnconfirmedAccount();
        session.revocations.flushRevocations();
      }),
    handleForeground() {
      refreshRegionalSettings();
      account.reloadUnconfirmedAccount();
      storedAccounts.checkAccounts();
      session.revocations.flushRevocations();
      getRuntime()?.handleForeground();
    },
    stop() {
      unsubscribeFromSession();
      session.revocations.stopRetrying();
      applications.delete(services);
      // Stopping releases a recording's deferral, although that recording resumes at the next launch.
      session.deferSignOut();
      return enqueueTask(stopRuntime);
    },
  };
}

const applications = new WeakMap();

/**
 * The application outlives the React tree: Android unmounts the tree when it destroys the activity,
 * while a recording continues in the foreground service.
 */
export function getApplication(services) {
  if (!applications.has(services)) applications.set(services, createApplication(services));
  return applications.get(services);
}
