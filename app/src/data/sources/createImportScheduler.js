import {createStore} from 'zustand/vanilla';
import {MINUTE_MS} from '@ridgepace/shared';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {createBackoff} from '../../lib/createBackoff.js';

const FIRST_RETRY_DELAY_MS = MINUTE_MS / 2;
const MAX_RETRY_COUNT = 4;

/**
 * Runs one source's imports one at a time and retries those that fail. `runImport({isManual, signal,
 * reportStart})` calls `reportStart` once it has work to show, and returns early if `signal` aborts.
 */
export function createImportScheduler({services: {clock, logger}, runImport}) {
  const store = createStore(() => ({isImporting: false, error: null, resumeAtMs: null}));
  const enqueueTask = createSerialQueue();
  const reportStart = () => store.setState({isImporting: true, error: null, resumeAtMs: null});
  const backoff = createBackoff({firstDelayMs: FIRST_RETRY_DELAY_MS});
  let abortController = new AbortController();
  let timer;

  function scheduleImport(delayMs, options) {
    clearTimeout(timer);
    timer = setTimeout(() => requestImport(options), delayMs);
  }

  function handleFailure(error, options) {
    logger.logError('sources:import', error);
    const retryAfterMs = (error.details?.retryAfterS ?? 0) * 1000;
    const resumeAtMs = retryAfterMs ? clock.getNowMs() + retryAfterMs : null;
    store.setState({isImporting: false, error, resumeAtMs});
    if (retryAfterMs) scheduleImport(retryAfterMs, options);
    else if (backoff.getFailureCount() < MAX_RETRY_COUNT) {
      scheduleImport(backoff.takeDelayMs(), options);
    }
  }

  /** Never rejects; the outcome is in `store`. */
  function requestImport({isManual = false} = {}) {
    const {signal} = abortController;
    return enqueueTask(async () => {
      if (signal.aborted) return;
      clearTimeout(timer);
      if (isManual) reportStart();
      try {
        await runImport({isManual, signal, reportStart});
        backoff.resetDelay();
      } catch (error) {
        if (!signal.aborted) return handleFailure(error, {isManual});
      }
      store.setState(store.getInitialState(), true);
    });
  }

  function stopImports() {
    abortController.abort();
    clearTimeout(timer);
  }

  return {
    store,
    requestImport,
    scheduleImport,
    stopImports,
    /** Aborts the running and queued imports, then runs `task` before any later import. */
    interruptImports(task) {
      stopImports();
      abortController = new AbortController();
      return enqueueTask(task);
    },
  };
}
