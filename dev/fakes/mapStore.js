import {createMapStore} from '../../app/src/device/createMapStore.js';

const STATE_KEY = 'mapPacks';
const METADATA_KEY = 'mapPackMetadata';
const RESOURCE_COUNT = 4;
const RESOURCE_BYTES = 3e6;
const RESOURCE_INTERVAL_MS = 100;

/**
 * The real adapter over a fake of @rnmapbox/maps' offlineManager. `fetchMapResource` stands for one
 * request, which fails by rejecting; `setFetchResource` replaces it.
 */
export function createFakeMapStore({deviceState, logger, fetchMapResource = async () => {}}) {
  const listeners = new Map();
  const getCompletedCounts = () => deviceState.get(STATE_KEY) ?? {};
  const setCompletedCount = (name, count) =>
    deviceState.set(STATE_KEY, {...getCompletedCounts(), [name]: count});
  const hasPack = name => getCompletedCounts()[name] !== undefined;

  // As in the library, a pack whose size is not yet known is "complete", with 0 of 0 resources.
  function getStatus(name) {
    const completedResourceCount = getCompletedCounts()[name];
    const requiredResourceCount = completedResourceCount > 0 ? RESOURCE_COUNT : 0;
    return {
      name,
      state: completedResourceCount === requiredResourceCount ? 'complete' : 'active',
      percentage: (100 * completedResourceCount) / requiredResourceCount,
      completedResourceCount,
      requiredResourceCount,
      completedResourceSize: completedResourceCount * RESOURCE_BYTES,
      loadedResourceSize: 0,
    };
  }

  const createPackHandle = name => ({
    name,
    metadata: {...deviceState.get(METADATA_KEY)?.[name], name},
    status: async () => getStatus(name),
  });

  // The library removes both listeners after an event whose state is "complete".
  function emitProgress(name) {
    const status = getStatus(name);
    const loadedResourceSize = status.completedResourceSize;
    const onProgress = listeners.get(name)?.onProgress;
    if (!onProgress) return;
    onProgress(createPackHandle(name), {...status, loadedResourceSize});
    if (status.state === 'complete') listeners.delete(name);
  }

  const emitError = (name, message) =>
    listeners.get(name)?.onError(createPackHandle(name), {name, message});

  async function loadPack(name) {
    try {
      for (let count = 1; count <= RESOURCE_COUNT; count++) {
        await new Promise(resolve => setTimeout(resolve, RESOURCE_INTERVAL_MS));
        await fetchMapResource(name);
        if (!hasPack(name)) return;
        setCompletedCount(name, count);
        emitProgress(name);
      }
    } catch ({message}) {
      emitError(name, message);
    }
  }

  const mapbox = {
    setAccessToken: async accessToken => accessToken,
    setTelemetryEnabled() {},
    offlineManager: {
      async createPack({name, metadata}, onProgress, onError) {
        if (hasPack(name)) throw new Error(`Pack "${name}" exists.`);
        setCompletedCount(name, 0);
        deviceState.set(METADATA_KEY, {...deviceState.get(METADATA_KEY), [name]: metadata});
        listeners.set(name, {onProgress, onError});
        loadPack(name);
      },
      getPack: async name => (hasPack(name) ? createPackHandle(name) : undefined),
      getPacks: async () => Object.keys(getCompletedCounts()).filter(hasPack).map(createPackHandle),
      deletePack: async name => void setCompletedCount(name, undefined),
      subscribe: async (name, onProgress, onError) =>
        void listeners.set(name, {onProgress, onError}),
      unsubscribe: name => void listeners.delete(name),
    },
  };

  return {
    ...createMapStore({mapbox, logger, accessToken: 'pk.fake'}),
    emitProgress,
    /** On iOS the style is loaded beside the tiles, and can fail after them. */
    failStyle: name => emitError(name, 'The style pack failed.'),
    setFetchResource: fetchResource => void (fetchMapResource = fetchResource),
  };
}
