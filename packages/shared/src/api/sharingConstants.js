// Free of zod, so that the follower page can import these without bundling it.
import {DAY_MS} from '../calc/core/units.js';

export const SHARE_DURATION_MS = DAY_MS;
export const SHARE_POSITION_INTERVAL_MS = 15_000;

export const SHARE_LIMITS = {
  maxBatchSize: 100,
  // One position per interval is 5,760 a day.
  maxDailySequenceCount: 7000,
  maxSequence: 100_000,
  maxCheckpointCount: 200,
  maxLinePointCount: 5000,
  maxElevationCount: 401,
};

export const RACE_LINK_ROLES = ['crew', 'family'];
export const CREW_ENTRIES_PATH = '/api/crew-entries';
export const MAX_ENTRY_BATCH_SIZE = 50;
