export {getForecasts} from './getForecasts.js';
export {pruneExpiredForecasts, storeForecast} from './storeForecast.js';
