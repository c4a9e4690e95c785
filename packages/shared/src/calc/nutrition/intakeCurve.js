import {interpolateSeries} from '../core/index.js';
import {sampleSchedule} from '../racePlan/splits.js';
import {computeIntake, isHotTemperature} from './intake.js';

/**
 * Returns `getTemperatureC(kilometreIndex)`. `expectedHighC` stands in for a missing forecast. A
 * forecast that peaks below it is raised to peak at it, which keeps its nights and summits cooler.
 */
function createTemperatureLookup(forecasts, expectedHighC) {
  if (expectedHighC == null) return index => forecasts[index]?.temperatureC;
  const peakC = Math.max(...forecasts.map(forecast => forecast?.temperatureC ?? -Infinity));
  const highC = Math.max(peakC, expectedHighC);
  return index =>
    forecasts[index] ? highC - (peakC - forecasts[index].temperatureC) : expectedHighC;
}

/**
 * Returns `getCumulativeIntake(elapsedS)`: unrounded amounts, and `hotS` spent under the heat rule.
 * `forecasts` has one entry or null per kilometre in both units, so totals do not depend on the units.
 * `expectedHighC` is the temperature that the runner typed, if any.
 */
export function createIntakeCurve({profile, schedule, settings, forecasts = [], expectedHighC}) {
  const {elapsedTimesS} = sampleSchedule(profile, schedule);
  const getTemperatureC = createTemperatureLookup(forecasts, expectedHighC);
  const hotTotalsS = [0];
  for (let index = 1; index < elapsedTimesS.length; index++) {
    const durationS = elapsedTimesS[index] - elapsedTimesS[index - 1];
    const isHot = isHotTemperature(getTemperatureC(index - 1));
    hotTotalsS.push(hotTotalsS[index - 1] + (isHot ? durationS : 0));
  }
  return function getCumulativeIntake(elapsedS) {
    const hotS = interpolateSeries(elapsedTimesS, hotTotalsS, elapsedS);
    return computeIntake({settings, durationS: elapsedS, hotS});
  };
}
