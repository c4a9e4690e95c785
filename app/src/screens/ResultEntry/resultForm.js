import {RACE_PLAN_LIMITS, getResultTotals, roundToMultiple} from '@ridgepace/shared';
import {z} from 'zod';
import {
  createDurationSchema,
  createNumberSchema,
  createQuantitySchema,
  formatDurationInput,
  formatQuantityInput,
} from '../../components/form/fieldSchemas.js';

const MAX_GEL_COUNT = 999;

/** The form values for the time and distance of `activity`. */
export function getActivityValues(activity, race, units) {
  const distanceM = Math.min(race.distanceM, roundToMultiple(activity.distanceM, 100));
  return {
    time: formatDurationInput(activity.elapsedTimeS ?? activity.movingTimeS),
    distance: formatQuantityInput(distanceM, 'distance', units),
  };
}

/** The form values for `result`, or for a new result, which starts from the `suggestion` if any. */
export function getInitialValues({race, result, suggestion, units}) {
  const {elapsedS = null, distanceM} = result ? getResultTotals(race, result) : {};
  const isDnf = result?.dnfKm != null;
  return {
    outcome: isDnf ? 'dnf' : 'finished',
    time: formatDurationInput(elapsedS),
    distance: formatQuantityInput(isDnf ? distanceM : null, 'distance', units),
    dnfReason: result?.dnfReason ?? null,
    gelCount: String(result?.reportedGelCount ?? ''),
    activityId: (result ? result.activityId : suggestion?.id) ?? null,
    ...(!result && suggestion && getActivityValues(suggestion, race, units)),
  };
}

/** Turns the form values into the fields of a `raceResult`. */
export function createResultSchema({race, result, units}) {
  const maximumS = RACE_PLAN_LIMITS.maxDurationS;
  const commonFields = {
    activityId: z.string().nullable(),
    gelCount: createNumberSchema({minimum: 0, maximum: MAX_GEL_COUNT, isOptional: true}),
  };
  const finishSchema = z.object({
    outcome: z.literal('finished'),
    time: createDurationSchema({maximumS}),
    ...commonFields,
  });
  const dnfSchema = z.object({
    outcome: z.literal('dnf'),
    distance: createQuantitySchema({
      quantity: 'distance',
      units,
      minimum: 0,
      maximum: race.distanceM,
      exactValues: result?.dnfKm ? [result.dnfKm * 1000] : [],
    }),
    time: createDurationSchema({maximumS, isOptional: true}),
    dnfReason: z.string().nullable(),
    ...commonFields,
  });
  return z
    .discriminatedUnion('outcome', [finishSchema, dnfSchema])
    .transform(({outcome, time, distance, dnfReason, activityId, gelCount}) => ({
      ...(outcome === 'dnf'
        ? {dnfKm: distance / 1000, dnfElapsedS: time, dnfReason}
        : {finishS: time}),
      activityId,
      reportedGelCount: gelCount,
    }));
}
