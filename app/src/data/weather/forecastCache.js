import {
  DAY_MS,
  getRaceStartMs,
  listForecastCells,
  memoizeByIdentity,
  mergeCellForecasts,
  readCellForecast,
  weatherEndpoints,
} from '@ridgepace/shared';
import {createStore} from 'zustand/vanilla';

const SCOPE_NAME = 'weather';
const getCellStorageKey = cellKey => `cell/${cellKey}`;

async function removeCachesOfDeletedRaces(database) {
  const storage = database.createScopedStorage(SCOPE_NAME);
  const keys = await storage.listKeys();
  await storage.removeValues(keys.filter(key => !database.getRecord('race', key.split('/')[0])));
}

/** The itinerary is the most detailed list of points requested for the race's start and distance. */
function selectItinerary(itinerary, race, points) {
  const startMs = getRaceStartMs(race);
  const isCurrent = itinerary?.startMs === startMs && itinerary.distanceM === race.distanceM;
  if (isCurrent && itinerary.points.length > points.length) return itinerary;
  return {
    startMs,
    distanceM: race.distanceM,
    points: points.map(({lat, lon, elevationM, timeMs}) => ({lat, lon, elevationM, timeMs})),
  };
}

function createForecastCache({api, database, services}, raceId) {
  const storage = database.createScopedStorage(`${SCOPE_NAME}/${raceId}`);
  const store = createStore(() => ({cellsByKey: {}, itinerary: null}));
  let loading;

  async function readStoredState() {
    const [cellKeys, itinerary] = await storage.readValues(['cellKeys', 'itinerary']);
    const cells = await storage.readValues((cellKeys ?? []).map(getCellStorageKey));
    const entries = cells.map((cell, index) => [cellKeys[index], cell]);
    store.setState({cellsByKey: Object.fromEntries(entries.filter(([, cell]) => cell)), itinerary});
  }

  // An unreadable cache is an empty one.
  const loadCache = () =>
    (loading ??= readStoredState().catch(services.logger.createErrorHandler('weather:loadCache')));

  async function refreshCache(race, points) {
    await loadCache();
    const requestedCells = listForecastCells(points);
    const fetchedAtMs = services.clock.getNowMs();
    const {forecasts} = await api.callEndpoint(weatherEndpoints.getForecasts, {
      body: {points: requestedCells.map(({key, ...point}) => point)},
    });
    const cellsByKey = {...store.getState().cellsByKey};
    const changedValues = {};
    requestedCells.forEach((cell, index) => {
      if (!forecasts[index].some(Boolean)) return;
      const mergedCell = mergeCellForecasts(cellsByKey[cell.key], cell, forecasts[index]);
      cellsByKey[cell.key] = {...mergedCell, fetchedAtMs};
      changedValues[getCellStorageKey(cell.key)] = cellsByKey[cell.key];
    });
    if (Object.keys(changedValues).length === 0) return;
    const itinerary = selectItinerary(store.getState().itinerary, race, points);
    const isFirstForecast = !store.getState().itinerary;
    store.setState({cellsByKey, itinerary});
    await storage.writeValues({...changedValues, cellKeys: Object.keys(cellsByKey), itinerary});
    if (isFirstForecast) await removeCachesOfDeletedRaces(database);
  }

  return {store, loadCache, refreshCache};
}

const getCachesByRaceId = memoizeByIdentity(() => new Map());

/** One race's cached forecast, shared by every screen. */
export function getForecastCache(runtime, raceId) {
  const caches = getCachesByRaceId(runtime.database);
  if (!caches.has(raceId)) caches.set(raceId, createForecastCache(runtime, raceId));
  return caches.get(raceId);
}

/** Resolves to `{timeMs, temperatureC}` along the race, from the last cached forecast. */
export async function loadCachedRaceTemperatures(runtime, raceId) {
  const cache = getForecastCache(runtime, raceId);
  await cache.loadCache();
  const {cellsByKey, itinerary} = cache.store.getState();
  const race = runtime.database.getRecord('race', raceId);
  if (!race || !itinerary || Math.abs(itinerary.startMs - getRaceStartMs(race)) > DAY_MS / 2) {
    return [];
  }
  return itinerary.points.flatMap(point => {
    const forecast = readCellForecast(cellsByKey, point)?.forecast;
    return forecast ? [{timeMs: point.timeMs, temperatureC: forecast.temperatureC}] : [];
  });
}
