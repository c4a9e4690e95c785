import {interpolateSeries} from '../core/index.js';
import {sampleSchedule} from '../racePlan/splits.js';
import {computeIntake, isHotTemperature} from './intake.js';

/**
 * Returns `getCumulativeIntake(elapsedS)`: unrounded amounts, and `hotS` spent under the heat rule.
 * `forecasts` has one entry or null per kilometre in both units, so totals do not depend on the units.
 */
export function createIntakeCurve({profile, schedule, settings, forecasts = []}) {
  const {elapsedTimesS} = sampleSchedule(profile, schedule);
  const hotTotalsS = [0];
  for (let index = 1; index < elapsedTimesS.length; index++) {
    const durationS = elapsedTimesS[index] - elapsedTimesS[index - 1];
    const isHot = isHotTemperature(forecasts[index - 1]?.temperatureC);
    hotTotalsS.push(hotTotalsS[index - 1] + (isHot ? durationS : 0));
  }
  return function getCumulativeIntake(elapsedS) {
    const hotS = interpolateSeries(elapsedTimesS, hotTotalsS, elapsedS);
    return computeIntake({settings, durationS: elapsedS, hotS});
  };
}
