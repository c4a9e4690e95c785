import {HOUR_MS, MINUTE_MS} from '@ridgepace/shared';
import {BULK_TIMEOUT_MS, createPool} from './database.js';
import {pruneExpiredCredentials} from './services/account/pruneExpiredCredentials.js';
import {runSharingMaintenance} from './services/sharing.js';
import {runStravaMaintenance} from './services/strava/index.js';
import {pruneUnreferencedChunks} from './services/sync/index.js';
import {pruneExpiredForecasts} from './services/weather/index.js';

// Every process runs every task, so a task must tolerate concurrent runs. A bulk task may take
// longer than DATABASE_TIMEOUT_S on a large database.
const TASKS = [
  {runTask: runSharingMaintenance, intervalMs: MINUTE_MS},
  {runTask: runStravaMaintenance, intervalMs: MINUTE_MS},
  {runTask: pruneExpiredCredentials, intervalMs: 15 * MINUTE_MS},
  {runTask: pruneExpiredForecasts, intervalMs: HOUR_MS, isBulk: true},
  {runTask: pruneUnreferencedChunks, intervalMs: HOUR_MS, isBulk: true},
];

function scheduleTask(context, {runTask, intervalMs}) {
  let activeRun = null;
  const timer = setInterval(() => {
    activeRun ??= runTask(context)
      .catch(error => context.logger.error({err: error, task: runTask.name}, 'maintenance failed'))
      .finally(() => (activeRun = null));
  }, intervalMs);
  return function stopTask() {
    clearInterval(timer);
    return activeRun;
  };
}

/** Starts the periodic tasks. The returned function stops them and awaits those that are running. */
export function startMaintenance(context) {
  const {config, logger} = context;
  const bulkPool = createPool({
    databaseUrl: config.databaseUrl,
    logger,
    timeoutMs: BULK_TIMEOUT_MS,
  });
  const stopFunctions = TASKS.map(task =>
    scheduleTask(task.isBulk ? {...context, pool: bulkPool} : context, task),
  );
  return async function stopMaintenance() {
    await Promise.all(stopFunctions.map(stopTask => stopTask()));
    await bulkPool.end();
  };
}
