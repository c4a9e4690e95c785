export {classifyWeather} from './classifyWeather.js';
export {
  isForecastRequestCovered,
  listForecastCells,
  mergeCellForecasts,
  readCellForecast,
} from './forecastCells.js';
export {
  correctTemperatureC,
  listPrecipitationIntervals,
  sampleForecastSeries,
} from './forecastSeries.js';
