import {RACE_LIMITS, RACE_PLAN_LIMITS, resolveCutoffS} from '@ridgepace/shared';
import {z} from 'zod';
import {formatClockTime} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {
  createDurationSchema,
  createNumberSchema,
  createQuantitySchema,
  createTextSchema,
  formatDurationInput,
  formatQuantityInput,
} from '../index.js';

/** The form value for a stored cut-off, which may be null. `time` is null until a clock time is chosen. */
export function formatCutoffInput(cutoff) {
  return {
    kind: cutoff?.kind ?? 'none',
    time: cutoff?.time ?? null,
    dayOffset: cutoff?.dayOffset ?? 0,
    elapsedS: formatDurationInput(cutoff?.elapsedS),
  };
}

export function createCutoffSchema(race) {
  return z
    .discriminatedUnion('kind', [
      z.object({kind: z.literal('none')}),
      z.object({
        kind: z.literal('elapsed'),
        elapsedS: createDurationSchema({maximumS: RACE_PLAN_LIMITS.maxDurationS}),
      }),
      z
        .object({kind: z.literal('clock'), dayOffset: z.int(), time: z.string()})
        .refine(cutoff => resolveCutoffS(race, cutoff) > 0, {
          path: ['dayOffset'],
          message: i18n.t('racePlan.form.cutoffBeforeStart', {
            time: formatClockTime(race.startTime),
          }),
        }),
    ])
    .transform(cutoff => (cutoff.kind === 'none' ? null : cutoff));
}

export function formatCheckpointInput(checkpoint, units) {
  return {
    name: checkpoint.name ?? '',
    distanceM: formatQuantityInput(checkpoint.distanceM, 'distance', units),
    stopMinutes: checkpoint.stopMinutes ? String(checkpoint.stopMinutes) : '',
    cutoff: formatCutoffInput(checkpoint.cutoff),
    hasWater: checkpoint.hasWater ?? true,
    hasCrewAccess: checkpoint.hasCrewAccess ?? false,
    hasDropBag: checkpoint.hasDropBag ?? false,
    hasPacer: checkpoint.hasPacer ?? false,
    note: checkpoint.note ?? '',
    needsReview: false,
  };
}

export function createCheckpointSchema({race, checkpoint, formatters: {units, formatDistance}}) {
  return z.object({
    name: createTextSchema({maximum: RACE_PLAN_LIMITS.maxCheckpointNameLength}),
    distanceM: createQuantitySchema({
      quantity: 'distance',
      units,
      minimum: 0,
      maximum: RACE_LIMITS.maxDistanceM,
      exactValues: [checkpoint.distanceM, race.distanceM],
    }).refine(
      distanceM => distanceM > 0 && distanceM < race.distanceM,
      i18n.t('racePlan.form.distanceOutsideCourse', {distance: formatDistance(race.distanceM)}),
    ),
    stopMinutes: createNumberSchema({
      minimum: 0,
      maximum: RACE_PLAN_LIMITS.maxStopMinutes,
      isWhole: true,
      isOptional: true,
    }).transform(minutes => minutes ?? 0),
    cutoff: createCutoffSchema(race),
    hasWater: z.boolean(),
    hasCrewAccess: z.boolean(),
    hasDropBag: z.boolean(),
    hasPacer: z.boolean(),
    note: createTextSchema({maximum: RACE_PLAN_LIMITS.maxNoteLength, isOptional: true}).transform(
      note => note ?? '',
    ),
    needsReview: z.boolean(),
  });
}
