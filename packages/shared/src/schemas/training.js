import {z} from 'zod';
import {allowNull, calendarDateSchema, defineRecordType, recordIdSchema} from './common.js';

export const PLAN_FORMATS = ['full', 'running', 'strength'];
export const PLAN_SESSION_KINDS = ['easy', 'long', 'hills', 'intervals', 'strength'];
export const CLIMBING_VENUES = ['stairs', 'treadmill'];
export const RACE_PRIORITIES = ['A', 'B', 'C'];
export const ABSENCE_REASONS = ['ill', 'away'];
export const MAX_REJECTED_ACTIVITY_COUNT = 20;
export const MIN_AVAILABLE_DAY_COUNT = 2;

// Codes are open strings, so that a record with a later release's code still loads.
const codeSchema = z.string().max(40);
const amountSchema = z.number().nonnegative();
const weekdayIndexSchema = z.int().min(0).max(6);

const stepSchema = z.object({
  kind: z.enum(['warmUp', 'run', 'walk', 'work', 'uphill', 'downhill', 'recovery', 'coolDown']),
  durationS: amountSchema.optional(),
  distanceM: amountSchema.optional(),
  elevGainM: amountSchema.optional(),
  paceSPerKm: amountSchema.optional(),
});

const repeatSchema = z.object({
  kind: z.literal('repeat'),
  repeatCount: z.int().min(1).max(50),
  steps: z.array(stepSchema).min(1).max(8),
});

const exerciseSchema = z.object({
  code: codeSchema,
  sets: z.int().min(1).max(10),
  workS: z.int().positive(),
  restS: z.int().nonnegative(),
  isPerSide: z.boolean().default(false),
  isProgressed: z.boolean().default(false),
});

// One generation of sessions. It applies from `fromDate` until a later revision's `fromDate`.
const revisionSchema = z.object({key: codeSchema, fromDate: calendarDateSchema});

const plannedRaceFields = {id: recordIdSchema, date: calendarDateSchema, distanceM: amountSchema};

const absenceFields = {
  fromDate: calendarDateSchema,
  toDate: calendarDateSchema,
  reason: z.enum(ABSENCE_REASONS),
};
const hillAccessSchema = z.enum(['hills', ...CLIMBING_VENUES]).default('hills');

// What the latest revision was generated from, and why.
const basisSchema = z.object({
  // Null if version 1.1 wrote the revision. `reason` is the nearest cause that this version knows.
  cause: allowNull(codeSchema),
  reason: codeSchema,
  race: allowNull(
    z.object({
      ...plannedRaceFields,
      startTime: allowNull(codeSchema),
      type: codeSchema,
      elevGainM: amountSchema,
    }),
  ),
  otherRaces: z.array(
    z.object({...plannedRaceFields, hasResult: z.boolean(), priority: allowNull(codeSchema)}),
  ),
  absences: z.array(z.object(absenceFields)).default([]),
  hillAccess: hillAccessSchema,
  baseline: z.object({
    weekM: amountSchema,
    weekGainM: amountSchema,
    longRunM: amountSchema,
    runCount: amountSchema,
    paces: z.record(codeSchema, amountSchema),
  }),
  // The import sources that supplied recent activities.
  sources: z.array(codeSchema),
  emphases: z.array(codeSchema),
  // A digest of the latest result, from which the emphases come.
  resultKey: allowNull(codeSchema),
  // The break from which the revision eases the runner back.
  trainingBreak: allowNull(
    z.object({
      startDate: calendarDateSchema,
      returnDate: calendarDateSchema,
      dayCount: amountSchema,
      gapClass: codeSchema,
      easyUntilDate: calendarDateSchema,
    }),
  ),
  // The days without training directly before the revision, if they were a break.
  missedDayCount: amountSchema,
  phaseStartDate: calendarDateSchema,
  endDate: calendarDateSchema,
});

/** The runner's choices. Weekday 0 is Monday. */
export const planSettingsSchema = z.object({
  format: z.enum(PLAN_FORMATS),
  targetRaceId: allowNull(recordIdSchema),
  availableDays: z.array(weekdayIndexSchema).min(MIN_AVAILABLE_DAY_COUNT).max(7),
  longRunDay: weekdayIndexSchema,
  hillAccess: hillAccessSchema,
});

export const trainingRecordTypes = {
  // The id is `plan-${number}`, so two phones that each create the next plan create the same record.
  trainingPlan: defineRecordType({
    fields: {
      number: z.int().positive(),
      ...planSettingsSchema.shape,
      startDate: calendarDateSchema,
      status: z.enum(['active', 'reset']),
      revisions: z.array(revisionSchema).min(1),
      // A plan without a basis is never revised automatically.
      basis: allowNull(basisSchema),
    },
    fieldGroups: [
      ['format', 'startDate', 'targetRaceId', 'availableDays', 'longRunDay', 'revisions', 'basis'],
    ],
  }),
  planSession: defineRecordType({
    fields: {
      planId: recordIdSchema,
      revisionKey: codeSchema,
      date: calendarDateSchema,
      kind: z.enum(PLAN_SESSION_KINDS),
      workout: codeSchema,
      // One of CLIMBING_VENUES if the gain is climbed there instead of on hills.
      venue: allowNull(codeSchema),
      phase: codeSchema,
      // Index in the progression of `workout`.
      level: allowNull(z.int().nonnegative()),
      targetDistanceM: allowNull(amountSchema),
      targetDurationS: allowNull(amountSchema),
      targetElevGainM: allowNull(amountSchema),
      steps: allowNull(z.array(z.discriminatedUnion('kind', [stepSchema, repeatSchema])).max(100)),
      exercises: allowNull(z.array(exerciseSchema).max(20)),
      done: z.boolean().default(false),
      isSkipped: z.boolean().default(false),
      // Separate from `date`, which another phone writes again when it generates the same revision.
      movedToDate: allowNull(calendarDateSchema),
      // Replaces the date while the session is done, if it was done on another day.
      doneDate: allowNull(calendarDateSchema),
      // The runner's own targets, from which the distance and the steps are derived.
      editedDurationS: allowNull(z.number().positive()),
      editedElevGainM: allowNull(amountSchema),
      // The runner added the session.
      isOwn: z.boolean().default(false),
      // The later revision against which the edits were last checked.
      fittedRevisionKey: allowNull(codeSchema),
      // Set by the first tick, skip, move or edit. An edited session outlives its revision.
      isEdited: z.boolean().default(false),
      // Stays set when the runner unticks the session, so that the activity is not matched again.
      activityId: allowNull(recordIdSchema),
      // Unticked activities that another one has since replaced in `activityId`.
      rejectedActivityIds: z.array(recordIdSchema).max(MAX_REJECTED_ACTIVITY_COUNT).default([]),
    },
    fieldGroups: [['done', 'isSkipped', 'activityId']],
    getPartition: planSession => planSession.date.slice(0, 7),
  }),
  // Days without training, both dates included.
  absence: defineRecordType({fields: absenceFields, fieldGroups: [['fromDate', 'toDate']]}),
  // Shares its id with the race.
  racePriority: defineRecordType({
    fields: {priority: z.enum(RACE_PRIORITIES)},
    parent: {type: 'race', field: 'id'},
  }),
};
