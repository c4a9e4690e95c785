// Free of zod, so that the follower page can import these without bundling it.
import {DAY_MS} from '../calc/core/units.js';

export const SHARE_DURATION_MS = DAY_MS;
export const SHARE_POSITION_INTERVAL_MS = 15_000;

export const SHARE_LIMITS = {
  maxBatchSize: 100,
  // One position per interval for the whole duration is 5,760.
  maxSequence: 7000,
  maxCheckpointCount: 200,
  maxLinePointCount: 5000,
  maxElevationCount: 401,
};
