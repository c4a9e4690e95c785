import {DAY_MS, HOUR_MS, RADIANS_PER_DEGREE} from '@ridgepace/shared';
import {storeForecast} from '../../server/src/services/weather/index.js';

const WORLD_GRID = {south: -90, west: 7.5, latStep: 15, lonStep: 18, rowCount: 13, columnCount: 20};
const STEP_HOURS = 3;
const PAST_DAY_COUNT = 2;
const FUTURE_DAY_COUNT = 14;

/** Sea-level weather: colder towards the poles, warmest at 15:00, with a front every 2.3 days. */
function generateConditions({lat, lon, timeMs}) {
  const solarAngle = 2 * Math.PI * (timeMs / DAY_MS + lon / 360 - 15 / 24);
  const front = Math.sin((2 * Math.PI * timeMs) / (2.3 * DAY_MS) + lon / 9 + lat / 14);
  return {
    temperatureC:
      46 * Math.cos(lat * RADIANS_PER_DEGREE) - 14 + 6 * Math.cos(solarAngle) - 3 * front,
    windSpeedMPerS: 4 + 3 * front,
    precipitationMmPerH: Math.max(0, 6 * (front - 0.7)),
  };
}

/** A field's values on `grid`, from `getValue({lat, lon})`. */
export function generateGridValues(grid, getValue) {
  return Float32Array.from({length: grid.rowCount * grid.columnCount}, (_, index) =>
    getValue({
      lat: grid.south + Math.floor(index / grid.columnCount) * grid.latStep,
      lon: grid.west + (index % grid.columnCount) * grid.lonStep,
    }),
  );
}

function* generateFields(runMs, overrides) {
  const createField = (name, validMs, selectValue) => ({
    sourceName: 'generated forecast',
    centre: 'generated',
    grid: WORLD_GRID,
    runMs,
    name,
    validMs,
    values: generateGridValues(WORLD_GRID, ({lat, lon}) =>
      selectValue(Object.assign(generateConditions({lat, lon, timeMs: validMs}), overrides)),
    ),
  });
  yield createField('terrain', runMs, () => 0);
  const stepMs = STEP_HOURS * HOUR_MS;
  const lastValidMs = runMs + (PAST_DAY_COUNT + FUTURE_DAY_COUNT) * DAY_MS;
  for (let validMs = runMs + stepMs; validMs <= lastValidMs; validMs += stepMs) {
    yield createField('temperature', validMs, conditions => conditions.temperatureC);
    yield createField('windU', validMs, conditions => conditions.windSpeedMPerS);
    yield createField('windV', validMs, () => 0);
    yield {
      ...createField(
        'precipitation',
        validMs,
        conditions => conditions.precipitationMmPerH * STEP_HOURS,
      ),
      fromMs: validMs - stepMs,
    };
  }
}

/**
 * Replaces the generated worldwide forecast with one for the two weeks from today. `overrides` fixes
 * `temperatureC` (at sea level), `windSpeedMPerS` or `precipitationMmPerH` everywhere.
 */
export async function seedForecast(context, overrides) {
  const runMs = (Math.floor(context.clock.getNowMs() / DAY_MS) - PAST_DAY_COUNT) * DAY_MS;
  await context.pool.query("DELETE FROM weather_runs WHERE centre = 'generated'");
  await storeForecast(context, generateFields(runMs, overrides));
}
