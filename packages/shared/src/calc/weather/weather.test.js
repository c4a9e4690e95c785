import fc from 'fast-check';
import {expect, test} from 'vitest';
import {HOUR_MS, sumBy} from '../core/index.js';
import {
  classifyWeather,
  isForecastRequestCovered,
  listForecastCells,
  listPrecipitationIntervals,
  mergeCellForecasts,
  readCellForecast,
} from './index.js';

const NOON_MS = Date.UTC(2027, 7, 21, 12);
const POINT = {lat: 45.9237, lon: 6.8694, elevationM: 2000, timeMs: NOON_MS};

// 20 °C at sea level at noon, and half a degree more each hour.
const getTemperatureC = timeMs => 20 + (timeMs - NOON_MS) / HOUR_MS / 2;

function cachePoints(points) {
  const entries = listForecastCells(points).map(cell => {
    const forecasts = Array.from({length: cell.hourCount}, (_, hour) => ({
      temperatureC: getTemperatureC(cell.timeMs + hour * HOUR_MS),
      windSpeedMPerS: 3,
      precipitationMmPerH: null,
    }));
    return [cell.key, mergeCellForecasts(undefined, cell, forecasts)];
  });
  return Object.fromEntries(entries);
}

test('the cache answers every requested point at any elevation, up to 12 hours early or late', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({min: -90, max: 90, noNaN: true}),
    lon: fc.double({min: -180, max: 180, noNaN: true}),
    elevationM: fc.integer({min: -400, max: 6000}),
    timeMs: fc.integer({min: NOON_MS, max: NOON_MS + 150 * HOUR_MS}),
  });
  const shiftArbitrary = fc.integer({min: -12 * HOUR_MS, max: 12 * HOUR_MS});
  fc.assert(
    fc.property(fc.array(pointArbitrary, {minLength: 1}), shiftArbitrary, (points, shiftMs) => {
      const cellsByKey = cachePoints(points);
      for (const point of points) {
        const timeMs = point.timeMs + shiftMs;
        expect(readCellForecast(cellsByKey, {...point, timeMs}).forecast).toEqual({
          temperatureC: expect.closeTo(
            getTemperatureC(timeMs) - (6.5 * point.elevationM) / 1000,
            6,
          ),
          windSpeedMPerS: 3,
          precipitationMmPerH: null,
        });
      }
    }),
  );
});

test('a neighbouring cell answers within 10 km, and nothing is invented further away or later', () => {
  const cellsByKey = cachePoints([POINT]);
  const readTemperatureC = changes =>
    readCellForecast(cellsByKey, {...POINT, ...changes})?.forecast.temperatureC;
  expect(readTemperatureC({lat: 45.98})).toBe(7);
  expect(readTemperatureC({lat: 46.01})).toBeUndefined();
  expect(readTemperatureC({timeMs: NOON_MS + 19 * HOUR_MS})).toBeUndefined();
  expect(readTemperatureC({lat: null, lon: null})).toBeUndefined();
  // A sea-level value would be wrong for a place of unknown elevation.
  expect(readTemperatureC({elevationM: null})).toBeUndefined();
});

test('a request holds a rounded position, and is unchanged by a small move', () => {
  const cells = listForecastCells([POINT, {lat: null, lon: null, timeMs: NOON_MS}]);
  expect(cells).toMatchObject([{lat: 45.9, lon: 6.85, elevationM: 0}]);
  expect(listForecastCells([{...POINT, lat: 45.91, timeMs: NOON_MS + HOUR_MS}])).toEqual(cells);
});

test('an arrival time that drifts across a window boundary needs no new request', () => {
  const isCovered = changes =>
    isForecastRequestCovered(
      listForecastCells([{...POINT, ...changes}]),
      listForecastCells([POINT]),
    );
  const shiftsHours = [-7, -0.1, 6, 12];
  expect(shiftsHours.map(hours => isCovered({timeMs: NOON_MS + hours * HOUR_MS}))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(isCovered({lat: 46})).toBe(false);
});

test('a refresh replaces the hours that it has and keeps the others', () => {
  const [cell] = listForecastCells([POINT]);
  const forecasts = [null, {temperatureC: -5, windSpeedMPerS: 9, precipitationMmPerH: 1}];
  const {hours} = mergeCellForecasts(cachePoints([POINT])[cell.key], cell, forecasts);
  expect(Object.values(hours).slice(0, 3)).toEqual([
    [14, 3, null],
    [-5, 9, 1],
    [15, 3, null],
  ]);
});

test('the intervals of running totals add up to the last total, in any input order', () => {
  const stepArbitrary = fc.record({hours: fc.integer({min: 1, max: 6}), amountMm: fc.nat(50)});
  fc.assert(
    fc.property(fc.array(stepArbitrary), steps => {
      const accumulations = steps.map((_, index) => ({
        fromMs: 0,
        toMs: sumBy(steps.slice(0, index + 1), step => step.hours * HOUR_MS),
        totalMm: sumBy(steps.slice(0, index + 1), step => step.amountMm),
      }));
      const intervals = listPrecipitationIntervals(accumulations.reverse());
      expect(
        sumBy(intervals, ({fromMs, toMs, rateMmPerH}) => (rateMmPerH * (toMs - fromMs)) / HOUR_MS),
      ).toBeCloseTo(sumBy(steps, step => step.amountMm));
    }),
  );
});

test.each([
  [10, null, null],
  [-5, 0.05, 'dry'],
  [10, 0.1, 'lightRain'],
  [10, 2.5, 'rain'],
  [10, 8, 'heavyRain'],
  [0, 3, 'snow'],
])('%d °C with %s mm/h is %s', (temperatureC, precipitationMmPerH, expectedCondition) => {
  expect(classifyWeather({temperatureC, precipitationMmPerH})).toBe(expectedCondition);
});
