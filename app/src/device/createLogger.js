import {HOUR_MS} from '@ridgepace/shared';
import {createSerialQueue} from '../lib/createSerialQueue.js';
import {serializeError} from '../lib/serializeError.js';

const STORAGE_KEY = 'entries';
const MAX_ENTRY_COUNT = 100;

const formatTime = timeMs => new Date(timeMs).toISOString();

function formatEntry({event, text, firstTimeMs, lastTimeMs, count}) {
  const repeats = count > 1 ? ` (${count} times since ${formatTime(firstTimeMs)})` : '';
  return `${formatTime(lastTimeMs)} ${event}${repeats}\n${text}`;
}

/**
 * Keeps the last MAX_ENTRY_COUNT distinct errors in `keyValueStorage`, a store of its own. A repeated
 * error only increases a count, so 40 hours without a signal displace nothing.
 */
export function createLogger({keyValueStorage, clock, environment}) {
  const enqueueTask = createSerialQueue();
  let entries = [];
  let savedAtMs = -Infinity;

  /** Returns whether the entry is new. */
  function addEntry(event, error, timeMs) {
    const text = serializeError(error);
    const previous = entries.find(entry => entry.event === event && entry.text === text);
    const {firstTimeMs = timeMs, count = 0} = previous ?? {};
    entries = [
      ...entries.filter(entry => entry !== previous),
      {event, text, firstTimeMs, lastTimeMs: timeMs, count: count + 1},
    ].slice(-MAX_ENTRY_COUNT);
    return !previous;
  }

  // While the store fails, the entries stay in memory.
  const runStorageTask = task =>
    enqueueTask(task).catch(error => void addEntry('logger:storage', error, clock.getNowMs()));

  runStorageTask(async () => {
    const texts = await keyValueStorage.getMany([STORAGE_KEY]);
    entries = [...(JSON.parse(texts[STORAGE_KEY]) ?? [])];
  });

  /** `event` is a constant such as 'sync:run'. Never rejects; resolves when the entry is stored. */
  function logError(event, error) {
    const timeMs = clock.getNowMs();
    return runStorageTask(async () => {
      if (!addEntry(event, error, timeMs) && Math.abs(timeMs - savedAtMs) < HOUR_MS) return;
      savedAtMs = timeMs;
      await keyValueStorage.setMany({[STORAGE_KEY]: JSON.stringify(entries)});
    });
  }

  const logger = {
    logError,
    /** A rejection handler that logs the error and continues with `fallbackValue`. */
    createErrorHandler: (event, fallbackValue) => error => {
      logger.logError(event, error);
      return fallbackValue;
    },
    /** Resolves to the log as text, latest entry first. */
    readLog: () =>
      enqueueTask(() => [environment, ...entries.map(formatEntry).reverse()].join('\n\n')),
    clearLog: () =>
      runStorageTask(() => {
        entries = [];
        return keyValueStorage.removeMany([STORAGE_KEY]);
      }),
  };
  return logger;
}
