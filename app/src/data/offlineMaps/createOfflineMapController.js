import {listMapRegions} from '@ridgepace/shared';
import {createStore} from 'zustand/vanilla';
import {loadCourse} from '../races/loadCourse.js';
import {subscribeToRecords} from '../recordChanges.js';

const INDEX_KEY = 'regionCounts';

/**
 * Downloads the map along a course, and deletes it when no race has that course. `store` maps a course id
 * to `{status, fraction?}`: 'absent', 'downloading', 'ready', 'incomplete', 'failed' or 'removing'.
 */
export function createOfflineMapController({services: {logger, mapStore}, database, userId}) {
  const store = createStore(() => ({}));
  const storage = database.createScopedStorage('offlineMaps');
  const downloads = new Map();
  // By course id. With this index, an account without downloads never starts Mapbox's tile store.
  let regionCounts = {};
  let unsubscribe;

  const getNamePrefix = courseId => `${userId}_${courseId}_`;
  const getStatus = courseId => store.getState()[courseId]?.status;
  const setStatus = (courseId, status, values) => store.setState({[courseId]: {status, ...values}});
  const isBusy = courseId => downloads.has(courseId) || getStatus(courseId) === 'removing';

  function saveRegionCount(courseId, regionCount) {
    if (regionCount) regionCounts[courseId] = regionCount;
    else delete regionCounts[courseId];
    return storage.writeValues({[INDEX_KEY]: regionCounts});
  }

  const listCompletePacks = async courseId =>
    (await mapStore.listPacks(getNamePrefix(courseId))).filter(pack => pack.isComplete);

  /** The tile store decides, because a restored backup can have the index without the tiles. */
  async function readMapState(courseId) {
    if (!regionCounts[courseId]) return {status: 'absent'};
    const packs = await listCompletePacks(courseId).catch(
      logger.createErrorHandler('offlineMaps:listPacks', []),
    );
    return {status: packs.length === regionCounts[courseId] ? 'ready' : 'incomplete'};
  }

  async function downloadRegions(race, signal) {
    const courseId = race.course.id;
    const regions = listMapRegions(await loadCourse(database, race));
    await saveRegionCount(courseId, regions.length);
    const completePacks = await listCompletePacks(courseId);
    for (const [index, region] of regions.entries()) {
      const name = getNamePrefix(courseId) + index;
      if (signal.aborted || completePacks.some(pack => pack.name === name)) continue;
      function reportProgress(fraction) {
        if (!signal.aborted)
          setStatus(courseId, 'downloading', {fraction: (index + fraction) / regions.length});
      }
      await mapStore.downloadPack({
        name,
        region,
        signal,
        onProgress: reportProgress,
        onDiscard: () => isBusy(courseId) || setStatus(courseId, 'failed'),
      });
    }
    return readMapState(courseId);
  }

  async function abortDownload(courseId) {
    const download = downloads.get(courseId);
    download?.abortController.abort();
    await download?.promise;
  }

  /** Also cancels a download. */
  async function removeMap(courseId) {
    if (getStatus(courseId) === 'removing') return;
    setStatus(courseId, 'removing');
    try {
      await abortDownload(courseId);
      await mapStore.deletePacks(getNamePrefix(courseId));
      await saveRegionCount(courseId, 0);
    } finally {
      store.setState({[courseId]: await readMapState(courseId)});
    }
  }

  // A failure leaves the index entry, so the next launch or race edit tries again.
  function removeUnusedMaps() {
    const usedIds = new Set(database.listRecords('race').map(race => race.course?.id));
    for (const courseId of [...Object.keys(regionCounts), ...downloads.keys()]) {
      if (!usedIds.has(courseId))
        removeMap(courseId).catch(logger.createErrorHandler('offlineMaps:remove'));
    }
  }

  return {
    store,
    removeMap,

    async refreshMap(courseId) {
      if (isBusy(courseId)) return;
      const state = await readMapState(courseId);
      if (!isBusy(courseId)) store.setState({[courseId]: state});
    },

    /** Downloads the regions that are missing. Never rejects; the outcome is in `store`. */
    async downloadMap(race) {
      const courseId = race.course.id;
      if (isBusy(courseId)) return;
      setStatus(courseId, 'downloading', {fraction: 0});
      const abortController = new AbortController();
      const promise = downloadRegions(race, abortController.signal).catch(
        logger.createErrorHandler('offlineMaps:download', {status: 'failed'}),
      );
      downloads.set(courseId, {abortController, promise});
      const state = await promise;
      downloads.delete(courseId);
      if (!abortController.signal.aborted) store.setState({[courseId]: state});
    },

    async start() {
      if (!mapStore) return;
      regionCounts = (await storage.readValue(INDEX_KEY)) ?? {};
      unsubscribe = subscribeToRecords(database, ['race'], removeUnusedMaps);
      removeUnusedMaps();
    },

    stop() {
      unsubscribe?.();
      return Promise.all([...downloads.keys()].map(abortDownload));
    },
  };
}
