import {CodedError, DAY_MS} from '@ridgepace/shared';
import {runTransaction} from '../../database.js';
import * as repository from '../../repositories/weather.js';
import {getClockDate} from '../getClockDate.js';
import {TILE_BYTE_LENGTH, packTiles} from './tiles.js';

// Without the model's terrain, a mountain temperature cannot be corrected and is several degrees off.
const REQUIRED_FIELDS = {
  temperature: '2 m temperature (2t)',
  terrain: 'terrain height (orog or z)',
};

const getExpiryTime = clock => getClockDate(clock, -DAY_MS);

export function pruneExpiredForecasts({pool, clock}) {
  return repository.deleteRunsEndingBefore(pool, getExpiryTime(clock));
}

async function storeField(client, {centre, grid, runMs, name, validMs, fromMs = validMs, values}) {
  const validAt = new Date(validMs);
  const runId = await repository.upsertRun(client, {centre, grid, runAt: new Date(runMs), validAt});
  await repository.replaceField(
    client,
    {runId, name, validFrom: new Date(fromMs), validAt},
    packTiles(grid, values),
    TILE_BYTE_LENGTH,
  );
  return runId;
}

async function requireCompleteRun(client, {id, runMs, sourceName}) {
  const storedNames = await repository.selectFieldNames(client, id);
  const missingName = Object.keys(REQUIRED_FIELDS).find(name => !storedNames.includes(name));
  if (!missingName) return;
  throw new CodedError(
    'forecastIncomplete',
    `${sourceName}: the run of ${new Date(runMs).toISOString()} has no ${REQUIRED_FIELDS[missingName]} field.`,
  );
}

/**
 * Stores the (asynchronous) iterable `fields` in one transaction. A field is `{sourceName, centre,
 * grid, runMs, name, validMs, fromMs?, values}`, where `name` is 'temperature' (°C), 'windU' or
 * 'windV' (m/s), 'terrain' (m) or 'precipitation' (mm since `fromMs`). Resolves to a summary per run.
 */
export function storeForecast({pool, clock}, fields) {
  return runTransaction(pool, async client => {
    await repository.lockRuns(client);
    const expiryTime = getExpiryTime(clock);
    await repository.deleteRunsEndingBefore(client, expiryTime);

    const runsById = new Map();
    for await (const field of fields) {
      const id = await storeField(client, field);
      const {sourceName, centre, grid, runMs, validMs} = field;
      const run = runsById.get(id) ?? {id, sourceName, centre, grid, runMs, lastValidMs: validMs};
      runsById.set(id, {...run, lastValidMs: Math.max(run.lastValidMs, validMs)});
    }
    for (const run of runsById.values()) await requireCompleteRun(client, run);

    const supersededIds = await repository.deleteSupersededRuns(client);
    return [...runsById.values()].map(run => ({
      ...run,
      isSuperseded: supersededIds.includes(run.id),
      isExpired: run.lastValidMs < expiryTime.getTime(),
    }));
  });
}
