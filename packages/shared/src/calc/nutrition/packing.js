import {convertToMetric} from '../core/index.js';
import {createIntakeCurve} from './intakeCurve.js';

// Amounts are rounded to the precision that is displayed, so that displayed legs add up to the total.
const WATER_STEPS_ML = {km: 100, mi: convertToMetric(1, 'volume', 'mi')};

/**
 * What to pack for `schedules.packing`, and a `reserve` that lasts to `schedules.latest`.
 * `sumSupplies(firstIndex, lastIndex)` gives the same fields for a run of legs. Cumulative amounts are
 * rounded before differences are taken.
 */
export function buildPackingList({profile, schedules, settings, forecasts, units = 'km'}) {
  const {packing: schedule, latest} = schedules;
  const getCumulativeIntake = createIntakeCurve({profile, schedule, settings, forecasts});
  const intakes = [0, ...schedule.legs.map(leg => leg.arrivalS)].map(getCumulativeIntake);
  const waterStepMl = WATER_STEPS_ML[units];

  function subtractIntakes(to, from, share) {
    const countSteps = (name, step) =>
      Math.round((to[name] * share) / step) - Math.round((from[name] * share) / step);
    return {
      gelCount: countSteps('gelCount', 1),
      carbsG: countSteps('carbsG', 1),
      waterMl: countSteps('waterMl', waterStepMl) * waterStepMl,
      sodiumMg: countSteps('sodiumMg', 10) * 10,
      saltG: countSteps('saltG', 0.1) / 10,
    };
  }

  function sumSupplies(firstIndex, lastIndex) {
    const [from, to] = [intakes[firstIndex], intakes[lastIndex + 1]];
    return {
      supplies: subtractIntakes(to, from, 1),
      reserve: subtractIntakes(to, from, latest.finishS / schedule.finishS - 1),
      hasHeat: to.hotS - from.hotS >= 1,
    };
  }

  return {
    durationS: schedule.finishS,
    reserveUntilS: latest.finishS,
    ...sumSupplies(0, schedule.legs.length - 1),
    sumSupplies,
  };
}
