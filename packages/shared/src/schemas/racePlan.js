import {z} from 'zod';
import {HOUR_S} from '../calc/core/units.js';
import {
  allowNull,
  clockTimeSchema,
  defineRecordType,
  recordIdSchema,
  timestampSchema,
} from './common.js';
import {RACE_LIMITS} from './races.js';

export const DEFAULT_NUTRITION_SETTINGS = {
  carbsGPerH: 60,
  waterMlPerH: 500,
  sodiumMgPerH: 500,
  gelCarbsG: 25,
};

export const NUTRITION_LIMITS = {
  carbsGPerH: {minimum: 0, maximum: 120},
  waterMlPerH: {minimum: 0, maximum: 1000},
  sodiumMgPerH: {minimum: 0, maximum: 1500},
  gelCarbsG: {minimum: 10, maximum: 100},
};

export const RACE_PLAN_LIMITS = {
  maxCheckpointCount: 100,
  maxCheckpointNameLength: 60,
  maxNoteLength: 500,
  maxGoalCount: 3,
  maxPastFinisherCount: 5,
  maxSplitCount: 400,
  maxStopMinutes: 720,
  maxCutoffDayOffset: 14,
  maxDurationS: 300 * HOUR_S,
};

const PARENT_RACE = {type: 'race', field: 'id'};
const durationSchema = z.int().positive().max(RACE_PLAN_LIMITS.maxDurationS);

// `dayOffset` counts race-local days from `race.date`, so a clock cut-off follows a changed date.
const cutoffSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('elapsed'), elapsedS: durationSchema}),
  z.object({
    kind: z.literal('clock'),
    dayOffset: z.int().min(0).max(RACE_PLAN_LIMITS.maxCutoffDayOffset),
    time: clockTimeSchema,
  }),
]);

export const racePlanRecordTypes = {
  // The pre-race prediction. It is read only in place of the activities of one of its `sources`.
  prediction: defineRecordType({
    fields: {
      createdAt: timestampSchema,
      predictedS: z.int().positive(),
      lowS: z.int().positive(),
      highS: z.int().positive(),
      // The finish estimate.
      plannedS: z.int().positive(),
      refEffortKm: z.number().positive(),
      refTimeS: z.int().positive(),
      refActivityId: allowNull(recordIdSchema),
      effortKm: allowNull(z.number().positive()),
      calibratedRaceCount: z.int().nonnegative().default(0),
      refStartAt: allowNull(timestampSchema),
      sources: z.array(z.string().max(20)).max(8).default([]),
      fitness: allowNull(
        z.object({
          fitnessS: z.number().positive(),
          climbShare: z.number(),
          runCount: z.int().positive(),
        }),
      ),
    },
    fieldGroups: [
      [
        'createdAt',
        'predictedS',
        'lowS',
        'highS',
        'plannedS',
        'refEffortKm',
        'refTimeS',
        'refActivityId',
        'effortKm',
        'calibratedRaceCount',
        'refStartAt',
        'sources',
        'fitness',
      ],
    ],
    parent: PARENT_RACE,
  }),
  nutritionSettings: defineRecordType({
    fields: Object.fromEntries(
      Object.entries(NUTRITION_LIMITS).map(([name, {minimum, maximum}]) => [
        name,
        z.int().min(minimum).max(maximum).default(DEFAULT_NUTRITION_SETTINGS[name]),
      ]),
    ),
    parent: PARENT_RACE,
  }),
  racePlan: defineRecordType({
    fields: {
      // The goal that is the target. While it is null, the finish estimate is.
      goalS: allowNull(durationSchema),
      otherGoalsS: z.array(durationSchema).max(RACE_PLAN_LIMITS.maxGoalCount).default([]),
      finishCutoff: allowNull(cutoffSchema),
    },
    parent: PARENT_RACE,
  }),
  checkpoint: defineRecordType({
    fields: {
      raceId: recordIdSchema,
      name: z.string().trim().min(1).max(RACE_PLAN_LIMITS.maxCheckpointNameLength),
      distanceM: z.number().positive().max(RACE_LIMITS.maxDistanceM),
      // Set for a GPX waypoint: its fraction of the course length. It takes precedence over
      // `distanceM`, so the checkpoint keeps its location when the race's distance is overwritten.
      courseShare: allowNull(z.number().gt(0).lt(1)),
      // Set for a station from a table: the race's distance to which `distanceM` was fitted.
      raceDistanceM: allowNull(z.number().positive()),
      // The course was replaced, and the checkpoint's location was not found on the new one.
      needsReview: z.boolean().default(false),
      cutoff: allowNull(cutoffSchema),
      stopMinutes: z.int().min(0).max(RACE_PLAN_LIMITS.maxStopMinutes).default(0),
      hasWater: z.boolean().default(true),
      hasCrewAccess: z.boolean().default(false),
      hasDropBag: z.boolean().default(false),
      hasPacer: z.boolean().default(false),
      note: z.string().max(RACE_PLAN_LIMITS.maxNoteLength).default(''),
    },
    fieldGroups: [['distanceM', 'courseShare', 'raceDistanceM']],
    parent: {type: 'race', field: 'raceId'},
  }),
  // A split is at its checkpoint or, without one, at `distanceShare` of the race's distance.
  pastFinisher: defineRecordType({
    fields: {
      raceId: recordIdSchema,
      name: allowNull(z.string().max(RACE_PLAN_LIMITS.maxCheckpointNameLength)),
      finishS: durationSchema,
      splits: z
        .array(
          z.object({
            checkpointId: allowNull(recordIdSchema),
            distanceShare: z.number().gt(0).lt(1),
            elapsedS: durationSchema,
          }),
        )
        .max(RACE_PLAN_LIMITS.maxSplitCount),
    },
    fieldGroups: [['finishS', 'splits']],
    parent: {type: 'race', field: 'raceId'},
  }),
};
