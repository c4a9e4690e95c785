import {CodedError, wrapError} from '@ridgepace/shared';
import {STYLE_URL, configureMapbox} from './configureMapbox.js';

// Mapbox stores zoom levels 6–10 and 11–14 as one tile pack each.
const ZOOM_RANGE = {minZoom: 6, maxZoom: 14};
const POLL_INTERVAL_MS = 500;
// Counted in polls, so that time during which the app is suspended is not a stall.
const MAX_IDLE_POLL_COUNT = 180_000 / POLL_INTERVAL_MS;

// The library's `state` is also "complete" for 0 of 0 resources, before the size of a pack is known.
const isComplete = status =>
  status?.requiredResourceCount > 0 &&
  status.completedResourceCount >= status.requiredResourceCount;

/** Mapbox's offline packs, by name. It is null without a token. */
export function createMapStore({mapbox, accessToken, logger}) {
  if (!accessToken) return null;
  const {offlineManager} = mapbox;

  async function findPacks(namePrefix) {
    await configureMapbox({mapbox, accessToken});
    return (await offlineManager.getPacks()).filter(pack => pack.name?.startsWith(namePrefix));
  }

  function deletePack(name) {
    offlineManager.unsubscribe(name);
    return offlineManager.deletePack(name);
  }

  // `status` rejects until the tile store has registered the region.
  const readStatus = async pack =>
    pack?.status().catch(logger.createErrorHandler('mapStore:readStatus', null));

  return {
    /** Resolves to `{name, isComplete}` for each pack whose name has the prefix. */
    async listPacks(namePrefix) {
      return Promise.all(
        (await findPacks(namePrefix)).map(async pack => ({
          name: pack.name,
          isComplete: pack.metadata.styleUrl === STYLE_URL && isComplete(await readStatus(pack)),
        })),
      );
    },

    /**
     * Replaces the pack `name`, and resolves when its tiles are complete or `signal` is aborted. iOS loads the
     * style separately and reports only its failure. After a late one the pack is deleted and `onDiscard` called.
     */
    async downloadPack({name, region: {south, north, west, east}, signal, onProgress, onDiscard}) {
      await configureMapbox({mapbox, accessToken});
      await deletePack(name);
      let failure = null;
      let idlePollCount = 0;
      let receivedBytes = 0;
      let isSaved = false;
      function handleError(_, error) {
        failure = error;
        if (!isSaved) return;
        logger.logError('mapStore:loadStyle', wrapError('mapDownloadFailed', error));
        deletePack(name).then(onDiscard, logger.createErrorHandler('mapStore:deletePack'));
      }
      // A polled status has no `loadedResourceSize`.
      function handleProgress({percentage, loadedResourceSize = 0, completedResourceSize = 0}) {
        const sizeBytes = Math.max(loadedResourceSize, completedResourceSize);
        if (sizeBytes <= receivedBytes || isSaved) return;
        idlePollCount = 0;
        receivedBytes = sizeBytes;
        onProgress(percentage / 100 || 0);
      }
      function handleEvent(_, status) {
        handleProgress(status);
        // The library removes both listeners when this one returns.
        if (status.state === 'complete')
          Promise.resolve().then(() => offlineManager.subscribe(name, null, handleError));
      }
      try {
        const bounds = [
          [east, north],
          [west, south],
        ];
        await offlineManager.createPack(
          {name, bounds, styleURL: STYLE_URL, metadata: {styleUrl: STYLE_URL}, ...ZOOM_RANGE},
          handleEvent,
          handleError,
        );
        const pack = await offlineManager.getPack(name);
        // Polled, because the library drops the events before createPack's result and after one for
        // 0 of 0 resources, and sends none for stored tiles.
        while (!signal.aborted && !isSaved) {
          await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
          const status = await readStatus(pack);
          if (failure) throw wrapError('mapDownloadFailed', failure);
          if (++idlePollCount > MAX_IDLE_POLL_COUNT)
            throw new CodedError('mapDownloadFailed', `Pack "${name}" timed out.`);
          if (status) handleProgress(status);
          isSaved = isComplete(status);
        }
      } finally {
        // The tiles can be complete, or become so, without the style.
        if (!isSaved) await deletePack(name);
      }
    },

    async deletePacks(namePrefix) {
      for (const {name} of await findPacks(namePrefix)) await deletePack(name);
    },
  };
}
