import {CodedError} from '@ridgepace/shared';
import {createLogger} from '../../app/src/device/createLogger.js';
import {listErrorChain} from '../../app/src/lib/serializeError.js';

const DEFECT_NAMES = ['TypeError', 'ReferenceError', 'RangeError'];

const isAnticipated = error =>
  error instanceof CodedError &&
  !listErrorChain(error).some(cause => DEFECT_NAMES.includes(cause.name));

/**
 * The real logger over `deviceState`. A logged error that is not a CodedError, or that a defect caused, is
 * thrown again as an uncaught exception, which fails a Vitest, Jest or Playwright test. A test that
 * injects such a failure names its events with `allowErrors`.
 */
export function createStrictLogger({clock, deviceState = new Map()}) {
  const allowedEvents = new Set();
  const logger = createLogger({
    clock,
    environment: 'Ridgepace development build',
    keyValueStorage: {
      getMany: async ([key]) => ({[key]: deviceState.get('log') ?? null}),
      setMany: async texts => void deviceState.set('log', Object.values(texts)[0]),
      removeMany: async () => void deviceState.set('log', null),
    },
  });
  const {logError} = logger;
  return Object.assign(logger, {
    allowErrors(...events) {
      for (const event of events) allowedEvents.add(event);
    },
    logError(event, error) {
      if (!isAnticipated(error) && !allowedEvents.has(event)) {
        queueMicrotask(() => {
          throw new Error(`Unexpected caught error in "${event}": ${error?.stack}`, {cause: error});
        });
      }
      return logError(event, error);
    },
  });
}
