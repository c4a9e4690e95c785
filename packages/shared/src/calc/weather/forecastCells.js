// The phone caches hourly sea-level forecasts per 0.05° cell, so that it can answer offline for any
// nearby point, elevation and arrival time. A cached cell is `{lat, lon, elevationM, hours}`, where
// `hours` maps hours since the epoch to `[temperatureC, windSpeedMPerS, precipitationMmPerH]`.
import {computeDistanceM} from '../core/geo.js';
import {HOUR_MS} from '../core/units.js';
import {correctTemperatureC} from './forecastSeries.js';

const CELLS_PER_DEGREE = 20;
const MARGIN_HOURS = 12;
const WINDOW_STEP_HOURS = 6;
const RETAINED_HOURS = 7 * 24;
const MAX_NEIGHBOUR_DISTANCE_M = 10_000;

function locateCell(point) {
  const lat = Math.round(point.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const lon = Math.round(point.lon * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const elevationM = point.elevationM == null ? null : 0;
  return {key: `${lat},${lon},${elevationM}`, lat, lon, elevationM};
}

const isLocated = point => point.lat != null && point.lon != null && Number.isFinite(point.timeMs);

/**
 * The forecast request for `points`: one `{key, lat, lon, elevationM, timeMs, hourCount}` per cell.
 * Windows are rounded outwards, so a small change of place or time gives an equal result.
 */
export function listForecastCells(points) {
  const windowsByKey = new Map();
  for (const point of points.filter(isLocated)) {
    const cell = locateCell(point);
    const hour = Math.floor(point.timeMs / HOUR_MS / WINDOW_STEP_HOURS) * WINDOW_STEP_HOURS;
    const {firstHour = hour, lastHour = hour} = windowsByKey.get(cell.key) ?? {};
    windowsByKey.set(cell.key, {
      cell,
      firstHour: Math.min(firstHour, hour),
      lastHour: Math.max(lastHour, hour),
    });
  }
  return [...windowsByKey.values()].map(({cell, firstHour, lastHour}) => ({
    ...cell,
    timeMs: (firstHour - MARGIN_HOURS) * HOUR_MS,
    hourCount: lastHour - firstHour + WINDOW_STEP_HOURS + 2 * MARGIN_HOURS + 1,
  }));
}

/** Whether `earlierCells` has each of `cells`, with a window that falls short by one step at most. */
export function isForecastRequestCovered(cells, earlierCells) {
  const toleranceMs = WINDOW_STEP_HOURS * HOUR_MS;
  const getEndMs = cell => cell.timeMs + cell.hourCount * HOUR_MS;
  const earlierCellsByKey = new Map(earlierCells.map(cell => [cell.key, cell]));
  return cells.every(cell => {
    const earlierCell = earlierCellsByKey.get(cell.key);
    return (
      earlierCell?.timeMs <= cell.timeMs + toleranceMs &&
      getEndMs(earlierCell) >= getEndMs(cell) - toleranceMs
    );
  });
}

/**
 * Adds the `forecasts` received for `requestedCell` to `cachedCell`, which may be undefined. Hours
 * that the server no longer has are kept, because the analysis needs those of a past race.
 */
export function mergeCellForecasts(cachedCell, requestedCell, forecasts) {
  const {lat, lon, elevationM, timeMs} = requestedCell;
  const firstHour = timeMs / HOUR_MS;
  const hours = Object.fromEntries(
    Object.entries(cachedCell?.hours ?? {}).filter(
      ([hour]) => Math.abs(hour - firstHour) <= RETAINED_HOURS,
    ),
  );
  forecasts.forEach((forecast, index) => {
    if (!forecast) return;
    const {temperatureC, windSpeedMPerS, precipitationMmPerH} = forecast;
    hours[firstHour + index] = [temperatureC, windSpeedMPerS, precipitationMmPerH];
  });
  return {lat, lon, elevationM, hours};
}

function findCell(cellsByKey, point, hour) {
  const {key, elevationM} = locateCell(point);
  if (cellsByKey[key]?.hours[hour]) return cellsByKey[key];
  let nearestCell = null;
  let nearestDistanceM = MAX_NEIGHBOUR_DISTANCE_M;
  for (const cell of Object.values(cellsByKey)) {
    if (!cell.hours[hour] || cell.elevationM !== elevationM) continue;
    const distanceM = computeDistanceM(point.lat, point.lon, cell.lat, cell.lon);
    if (distanceM > nearestDistanceM) continue;
    nearestCell = cell;
    nearestDistanceM = distanceM;
  }
  return nearestCell;
}

/** Returns `{forecast, cell}` for `point` from its own or a neighbouring cached cell, or null. */
export function readCellForecast(cellsByKey, point) {
  if (!isLocated(point)) return null;
  const hour = point.timeMs / HOUR_MS;
  const cell = findCell(cellsByKey, point, Math.round(hour));
  if (!cell) return null;
  const before = cell.hours[Math.floor(hour)];
  const after = cell.hours[Math.ceil(hour)];
  const [temperatureC, windSpeedMPerS, precipitationMmPerH] = cell.hours[Math.round(hour)].map(
    (nearestValue, index) =>
      before?.[index] == null || after?.[index] == null
        ? nearestValue
        : before[index] + (after[index] - before[index]) * (hour % 1),
  );
  const forecast = {
    temperatureC: correctTemperatureC(temperatureC, 0, point.elevationM ?? 0),
    windSpeedMPerS,
    precipitationMmPerH,
  };
  return {forecast, cell};
}
