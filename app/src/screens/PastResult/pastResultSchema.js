import {RACE_LIMITS, RACE_PLAN_LIMITS, suggestRaceType} from '@ridgepace/shared';
import {z} from 'zod';
import {
  createDurationSchema,
  createQuantitySchema,
  createTextSchema,
} from '../../components/index.js';
import {DISTANCE_PRESETS} from '../../components/races/DistancePresets.jsx';
import {createUnitFormatters} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';

function suggestName(distanceM, units) {
  const preset = DISTANCE_PRESETS.find(candidate => candidate.distanceM === distanceM);
  const distance = preset
    ? i18n.t(`races.form.presets.${preset.code}`)
    : createUnitFormatters(units).formatDistance(distanceM, 0);
  return i18n.t('results.past.defaultName', {distance, context: preset?.code});
}

/** Turns the form's values into the fields of a race, with its `finishS`. */
export function createPastResultSchema({units, today}) {
  const {minDate, minDistanceM, maxDistanceM, maxElevGainM, maxNameLength} = RACE_LIMITS;
  return z
    .object({
      distanceM: createQuantitySchema({
        quantity: 'distance',
        units,
        minimum: minDistanceM,
        maximum: maxDistanceM,
        exactValues: DISTANCE_PRESETS.map(preset => preset.distanceM),
      }),
      elevGainM: createQuantitySchema({
        quantity: 'elevation',
        units,
        minimum: 0,
        maximum: maxElevGainM,
      }),
      finishS: createDurationSchema({maximumS: RACE_PLAN_LIMITS.maxDurationS}),
      date: z
        .string()
        .refine(date => date >= minDate, i18n.t('races.form.dateTooEarly'))
        .refine(date => date <= today, i18n.t('results.past.dateInFuture')),
      name: createTextSchema({maximum: maxNameLength, isOptional: true}),
    })
    .transform(fields => ({
      ...fields,
      name: fields.name ?? suggestName(fields.distanceM, units),
      type: suggestRaceType(fields),
    }));
}
