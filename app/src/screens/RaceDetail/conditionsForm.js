import {
  CONDITION_LIMITS,
  UNIT_SYMBOLS,
  convertFromCelsius,
  convertToCelsius,
} from '@ridgepace/shared';
import {z} from 'zod';
import {
  createNumberSchema,
  createQuantitySchema,
  formatQuantityInput,
} from '../../components/index.js';

const formatTemperatureInput = (temperatureC, units) =>
  temperatureC == null ? '' : String(Math.round(convertFromCelsius(temperatureC, units)));

export const buildConditionValues = ({record: race, units}) => ({
  ground: race.ground ?? 'usual',
  expectedHighC: formatTemperatureInput(race.expectedHighC, units),
  meanAltitudeM: formatQuantityInput(race.meanAltitudeM, 'elevation', units),
  isAcclimatized: race.isAcclimatized,
});

/** Turns the form's values into race fields. An untouched field gives back the race's exact value. */
export function createConditionsSchema({record: race, units}) {
  const convertToInput = temperatureC => Number(formatTemperatureInput(temperatureC, units));
  const {minimum, maximum} = CONDITION_LIMITS.expectedHighC;
  return z.object({
    ground: z.string().transform(ground => (ground === 'usual' && !race.ground ? null : ground)),
    expectedHighC: createNumberSchema({
      minimum: convertToInput(minimum),
      maximum: convertToInput(maximum),
      unit: UNIT_SYMBOLS[units].temperature,
      isOptional: true,
    }).transform(value => {
      if (value === null) return null;
      const isUntouched =
        race.expectedHighC !== null && value === convertToInput(race.expectedHighC);
      return isUntouched ? race.expectedHighC : convertToCelsius(value, units);
    }),
    meanAltitudeM: createQuantitySchema({
      quantity: 'elevation',
      units,
      ...CONDITION_LIMITS.meanAltitudeM,
      isOptional: true,
      exactValues: [race.meanAltitudeM],
    }),
    isAcclimatized: z.boolean(),
  });
}
