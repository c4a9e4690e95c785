import {DAY_MS, HOUR_MS, HOUR_S, getRaceStartMs} from '../core/index.js';
import {sampleRaceProfile} from '../course/index.js';
import {computeConditionFactors} from './conditionFactors.js';

// No weather model reaches further.
const MAX_LEAD_MS = 16 * DAY_MS;
const STEP_COUNT = 24;

/** The points whose forecasts give the high of `race`; none once it has started or while it is far off. */
export function listHeatForecastPoints({race, profile, finishEstimate, nowMs}) {
  const startMs = getRaceStartMs(race);
  if (!finishEstimate || startMs < nowMs || startMs > nowMs + MAX_LEAD_MS) return [];
  // Without the heat factor, so that the forecast does not move the times at which it is read.
  const hourCount = Math.ceil(
    finishEstimate.estimatedS / computeConditionFactors(race).heat / HOUR_S,
  );
  return sampleRaceProfile(profile, STEP_COUNT).map(({lat, lon, elevationM, effortShare}) => ({
    lat,
    lon,
    elevationM,
    timeMs: startMs + Math.round(effortShare * hourCount * HOUR_MS),
  }));
}
