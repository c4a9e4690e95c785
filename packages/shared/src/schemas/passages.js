import {z} from 'zod';
import {PASSAGE_SOURCES} from '../calc/passages/resolvePassages.js';
import {allowNull, defineRecordType, recordIdSchema} from './common.js';
import {RACE_PLAN_LIMITS} from './racePlan.js';

const amountSchema = z.number().nonnegative();

/** The result of `buildStationSchedule`. */
export const stationScheduleSchema = z.object({
  startMs: amountSchema,
  kind: z.enum(['goal', 'estimate']).nullable(),
  targetS: amountSchema.nullable(),
  baseS: amountSchema.nullable(),
  targetSd: z.object({early: amountSchema, late: amountSchema}).nullable(),
  stations: z
    .array(
      z.object({
        id: recordIdSchema,
        name: z.string().max(RACE_PLAN_LIMITS.maxCheckpointNameLength).nullable(),
        distanceM: amountSchema,
        effortShare: amountSchema,
        arrivalS: amountSchema.nullable(),
        stopS: amountSchema,
        usualStopS: amountSchema,
        extraStopS: amountSchema,
        cutoffS: amountSchema.nullable(),
        isClockCutoff: z.boolean(),
      }),
    )
    .min(1)
    // Two phones can each add the maximum before they sync.
    .max(2 * RACE_PLAN_LIMITS.maxCheckpointCount + 1),
});

export const passageRecordTypes = {
  // One per race, station and source, so that sources never overwrite each other.
  passage: defineRecordType({
    fields: {
      raceId: recordIdSchema,
      stationId: recordIdSchema,
      source: z.enum(PASSAGE_SOURCES),
      arrivalMs: allowNull(amountSchema),
      departureMs: allowNull(amountSchema),
      // Where the station was found, which can differ from its checkpoint's distance.
      distanceM: allowNull(amountSchema),
      // Interpolated across a gap in the fixes.
      isEstimated: z.boolean().default(false),
      // The runner had not reached the station by then, whatever other sources say.
      rejectedUntilMs: allowNull(amountSchema),
      // The live recording during which it was written.
      recordingId: allowNull(recordIdSchema),
    },
    parent: {type: 'race', field: 'raceId'},
  }),
  // The target and its schedule as they stood at the start. Shares its id with the race.
  startPlan: defineRecordType({
    fields: {
      schedule: stationScheduleSchema,
      estimatedS: allowNull(amountSchema),
      predictedS: allowNull(amountSchema),
      recordingId: allowNull(recordIdSchema),
    },
    fieldGroups: [['schedule', 'estimatedS', 'predictedS', 'recordingId']],
    parent: {type: 'race', field: 'id'},
  }),
};
