// Keys: `recording` (its state), `overview` (a thinned line) and `points/<chunk index>`. A fix rewrites
// the state and the last chunk in one transaction, so its cost does not grow with the recording.
import {roundToDecimals} from '@ridgepace/shared';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';

/**
 * A race or run while it is being recorded. Its points are stored apart, and become a Track when it ends.
 *
 * @typedef {object} Recording
 * @property {string} id Becomes the id of its activity.
 * @property {'race' | 'run'} kind
 * @property {string} name
 * @property {boolean} isGpsOff Only the clock runs.
 * @property {object} details The JSON state of the kind's controller.
 * @property {number} createdMs When recording began. All times are on the recorder's clock.
 * @property {number} startMs Where elapsed time counts from; a race can start before or after `createdMs`.
 * @property {number} pausedMs The total of completed pauses.
 * @property {?number} pausedAtMs
 * @property {?number} endMs
 * @property {number} pointCount
 * @property {?object} lastFix
 * @property {object} odometer Running totals; see advanceOdometer.
 */

const FORMAT_VERSION = 1;
const CHUNK_POINT_COUNT = 60;
// Older SQLite versions accept 999 parameters in a statement.
const KEY_BATCH_SIZE = 500;

const getChunkKey = chunkIndex => `points/${chunkIndex}`;

const encodePoint = ({timeMs, lat, lon, elevationM, distanceM, isSegmentStart}) => [
  timeMs,
  roundToDecimals(lat, 6),
  roundToDecimals(lon, 6),
  roundToDecimals(elevationM, 1),
  roundToDecimals(distanceM, 1),
  Number(isSegmentStart),
];

const decodePoint = ([timeMs, lat, lon, elevationM, distanceM, segmentFlag]) => ({
  timeMs,
  lat,
  lon,
  elevationM,
  distanceM,
  isSegmentStart: segmentFlag === 1,
});

function listChunkKeyBatches(pointCount) {
  const batches = [];
  for (let chunkIndex = 0; chunkIndex * CHUNK_POINT_COUNT < pointCount; chunkIndex++) {
    (batches[Math.floor(chunkIndex / KEY_BATCH_SIZE)] ??= []).push(getChunkKey(chunkIndex));
  }
  return batches;
}

/** Staged values stay in memory until a `flushWrites` succeeds, so a full disk delays them and drops none. */
export function createRecordingStorage(storage) {
  const enqueueTask = createSerialQueue();
  let stagedValues = {};
  let lastChunk = [];

  return {
    /** Resolves to `{recording, overview, recentPoints}`, or to null. Reads the last two chunks only. */
    async restoreRecording() {
      const [stored, overview] = await storage.readValues(['recording', 'overview']);
      if (!stored) return null;
      const {recording} = stored;
      const chunkIndex = Math.floor(recording.pointCount / CHUNK_POINT_COUNT);
      const chunks = await storage.readValues([chunkIndex - 1, chunkIndex].map(getChunkKey));
      lastChunk = chunks[1] ?? [];
      const recentPoints = chunks.flatMap(chunk => chunk ?? []).map(decodePoint);
      return {recording, recentPoints, ...(overview && {overview})};
    },

    stageRecording(recording) {
      stagedValues.recording = {version: FORMAT_VERSION, recording};
    },

    stageOverview(overview) {
      stagedValues.overview = overview;
    },

    stagePoint(pointIndex, point) {
      lastChunk = [...(pointIndex % CHUNK_POINT_COUNT === 0 ? [] : lastChunk), encodePoint(point)];
      stagedValues[getChunkKey(Math.floor(pointIndex / CHUNK_POINT_COUNT))] = lastChunk;
    },

    flushWrites: () =>
      enqueueTask(async () => {
        const values = stagedValues;
        if (Object.keys(values).length === 0) return;
        stagedValues = {};
        try {
          await storage.writeValues(values);
        } catch (error) {
          stagedValues = {...values, ...stagedValues};
          throw error;
        }
      }),

    /** A damaged chunk leaves a gap, so that the rest of the recording can still be saved. */
    readPoints: pointCount =>
      enqueueTask(async () => {
        const chunks = [];
        for (const keys of listChunkKeyBatches(pointCount)) {
          const storedChunks = await storage.readValues(keys);
          chunks.push(...keys.map((key, index) => stagedValues[key] ?? storedChunks[index] ?? []));
        }
        return chunks.flat().map(decodePoint);
      }),

    /** The state goes last, so that an interrupted removal leaves no chunk without its recording. */
    removeRecording: pointCount =>
      enqueueTask(async () => {
        stagedValues = {};
        for (const keys of listChunkKeyBatches(pointCount)) await storage.removeValues(keys);
        await storage.removeValues(['recording', 'overview']);
      }),
  };
}
