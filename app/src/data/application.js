import {createStore} from 'zustand/vanilla';
import {createSerialQueue} from './createSerialQueue.js';
import {createUserRuntime} from './createUserRuntime.js';
import {createSession} from './session/createSession.js';

function createApplication(services) {
  const session = createSession(services);
  const store = createStore(() => ({runtime: null, launchError: null}));
  const enqueueTask = createSerialQueue();

  async function stopRuntime() {
    const {runtime} = store.getState();
    store.setState({runtime: null});
    await runtime?.stop();
  }

  async function reconcileRuntime() {
    const {status, user} = session.store.getState();
    const userId = status === 'signedIn' ? user.id : undefined;
    if (store.getState().runtime?.userId === userId) return;
    await stopRuntime();
    if (userId) store.setState({runtime: await createUserRuntime({services, session, userId})});
  }

  function runLaunchTask(task) {
    store.setState({launchError: null});
    return enqueueTask(task).catch(launchError => store.setState({launchError}));
  }

  const unsubscribeFromSession = session.store.subscribe(() => runLaunchTask(reconcileRuntime));

  return {
    services,
    session,
    store,
    /** Restores the session and its runtime. Calling it again retries after a `launchError`. */
    start: () =>
      runLaunchTask(async () => {
        if (session.store.getState().status === 'loading') await session.restoreSession();
        await reconcileRuntime();
      }),
    handleForeground() {
      session.handleForeground?.();
      store.getState().runtime?.handleForeground();
    },
    stop() {
      unsubscribeFromSession();
      session.stop?.();
      applications.delete(services);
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
