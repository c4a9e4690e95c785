import {roundToMultiple} from '../core/index.js';

export const CONDITION_THRESHOLDS = {heatC: 22, altitudeM: 1800};

const GROUND_FACTORS = {runnable: 0.93, technical: 1.1};
const HEAT_COST_PER_C = 0.005;
const ALTITUDE_COST_PER_M = 0.1 / 1000;

/** The conditions that apply to `race`. A typed value outranks the forecast or the course. */
export const resolveConditions = race => ({
  ground: race.type === 'road' ? null : (race.ground ?? 'usual'),
  highC: race.expectedHighC ?? race.forecastHighC ?? null,
  altitudeM: race.meanAltitudeM ?? race.courseAltitudeM ?? null,
});

/** The multipliers `{ground, heat, altitude}` of a finish time at `race`. */
export function computeConditionFactors(race) {
  const {ground, highC, altitudeM} = resolveConditions(race);
  const excessAltitudeM = race.isAcclimatized ? 0 : altitudeM - CONDITION_THRESHOLDS.altitudeM;
  return {
    ground: GROUND_FACTORS[ground] ?? 1,
    heat: 1 + HEAT_COST_PER_C * Math.max(0, highC - CONDITION_THRESHOLDS.heatC),
    altitude: 1 + ALTITUDE_COST_PER_M * Math.max(0, excessAltitudeM),
  };
}

export function computeConditionsProduct(race) {
  const {ground, heat, altitude} = computeConditionFactors(race);
  return ground * heat * altitude;
}

/** The whole minutes, in seconds, that the conditions of `race` add to its estimate as it is shown. */
export const computeConditionsEffectS = (race, {estimatedS}) =>
  roundToMultiple(estimatedS, 60) -
  roundToMultiple(estimatedS / computeConditionsProduct(race), 60);
