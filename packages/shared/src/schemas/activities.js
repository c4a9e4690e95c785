import {z} from 'zod';
import {
  allowNull,
  blobReferenceSchema,
  defineRecordType,
  recordIdSchema,
  timestampSchema,
} from './common.js';

export const ACTIVITY_KINDS = ['run', 'trail', 'hike', 'strength'];
export const MAX_ACTIVITY_NAME_LENGTH = 255;
export const MIN_ACTIVITY_DATE = '2000-01-01';
export const MAX_TRACK_POLYLINE_LENGTH = 20_000;

/** The id of an activity that has an `externalId`. It is the same on every phone. */
export const buildActivityId = (source, externalId) => `${source}:${externalId}`;

/** Ridgepace holds the original of these activities, so they sync and can be edited. */
export const isOwnActivity = ({source}) => source === 'live' || source === 'manual';

/** `bpm` rounded, or null if it is absent or outside 25–250, as is the 0 of a missing sensor. */
export const normalizeHeartRate = bpm => (bpm >= 25 && bpm <= 250 ? Math.round(bpm) : null);

const getStartMonth = ({startAt}) => startAt.slice(0, 7);
const flagSchema = z.boolean().default(false);

const omittedPartSchema = z.object({
  reason: z.enum(['vehicle', 'lift', 'drift']),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  elevGainM: z.number().nonnegative(),
});

const activityFields = {
  source: z.enum(['strava', 'health', 'live', 'manual']),
  externalId: allowNull(z.string().max(100)),
  kind: z.enum(ACTIVITY_KINDS),
  name: allowNull(z.string().max(MAX_ACTIVITY_NAME_LENGTH)),
  deviceName: allowNull(z.string().max(MAX_ACTIVITY_NAME_LENGTH)),
  startAt: timestampSchema,
  distanceM: z.number().nonnegative(),
  movingTimeS: z.int().nonnegative(),
  elapsedTimeS: allowNull(z.int().nonnegative()),
  elevGainM: z.number().nonnegative(),
  elevLossM: z.number().nonnegative(),
  averageHeartRateBpm: allowNull(z.number().positive()),
  // A treadmill or virtual run.
  isIndoor: flagSchema,
  // Typed into the source instead of recorded.
  isUnmeasured: flagSchema,
  // The source gave no gain; `elevGainM` is 0.
  isElevationUnknown: flagSchema,
  // The source gave no loss; `elevLossM` equals `elevGainM`.
  isLossEstimated: flagSchema,
  // The source gave only the date; `startAt` is noon at the activity's location.
  isStartTimeHidden: flagSchema,
  // The date and minute, if the source gave no time zone; `startAt` then assumes the importing phone's.
  localStart: allowNull(z.string().max(16)),
  // The file ends early, so another may hold more of the activity.
  isTruncated: flagSchema,
  // A file states the kind, or the gain; otherwise it is derived from the track.
  isKindStated: flagSchema,
  isGainStated: flagSchema,
  // What the figures leave out as not covered on foot.
  omittedParts: z.array(omittedPartSchema).max(10).default([]),
  // The runner chose to count those parts, so `omittedParts` is empty.
  hasRestoredParts: flagSchema,
  // The runner tagged it as a race in the source.
  isRace: flagSchema,
  trackPolyline: allowNull(z.string().max(MAX_TRACK_POLYLINE_LENGTH)),
  track: allowNull(blobReferenceSchema),
};

export const EDITABLE_ACTIVITY_FIELDS = [
  'name',
  'kind',
  'startAt',
  'distanceM',
  'movingTimeS',
  'elevGainM',
  'elevLossM',
  'isElevationUnknown',
  'isLossEstimated',
  'isIndoor',
];

/** The `activityFlag` field that holds the runner's edit of the activity's field `name`. */
export const getEditFieldName = name => `${name}Edit`;

// `replacedValues` are those of the record before the first edit and before this one.
const editFields = Object.fromEntries(
  EDITABLE_ACTIVITY_FIELDS.map(name => {
    const value = activityFields[name];
    return [
      getEditFieldName(name),
      allowNull(z.object({value, replacedValues: z.array(value).max(2)})),
    ];
  }),
);

// The editable fields as they were measured. A record that differs from them has been edited.
const recordedValuesSchema = allowNull(
  z.object(Object.fromEntries(EDITABLE_ACTIVITY_FIELDS.map(name => [name, activityFields[name]]))),
);

export const activityRecordTypes = {
  activity: defineRecordType({
    fields: {...activityFields, recordedValues: recordedValuesSchema},
    fieldGroups: [
      [
        'track',
        'trackPolyline',
        'distanceM',
        'elevGainM',
        'elevLossM',
        'isElevationUnknown',
        'isLossEstimated',
        'omittedParts',
        'hasRestoredParts',
      ],
      ['movingTimeS', 'elapsedTimeS'],
    ],
    constraints: [
      {
        fieldNames: ['kind', 'distanceM', 'isIndoor'],
        isSatisfied: ({kind, distanceM, elevGainM}) =>
          kind === 'strength' ? distanceM + elevGainM === 0 : distanceM > 0,
      },
    ],
    isSynced: isOwnActivity,
    getPartition: getStartMonth,
  }),
  // Shares its id with the activity. It syncs even when the activity does not.
  activityFlag: defineRecordType({
    fields: {
      isExcluded: flagSchema,
      // The runner said that it was a run, although its pace suggests otherwise.
      isConfirmed: flagSchema,
      // Activities at the same time that are different workouts.
      separateIds: z.array(recordIdSchema).max(500).default([]),
      // The runner deleted the activity, so an import of many leaves it out.
      isDeleted: flagSchema,
      // The choice behind the activity's field of this name, which an outdated phone can overwrite.
      hasRestoredParts: flagSchema,
      // For an activity that was stored without them.
      recordedValues: recordedValuesSchema,
      ...editFields,
    },
  }),
  // An activity of another sport. Its id is kept so that it counts as skipped once.
  skippedActivity: defineRecordType({
    fields: {startAt: timestampSchema},
    isSynced: () => false,
    getPartition: getStartMonth,
  }),
  // Strava's streams for the activity with this id; `track` is null if it has none. It is stale when
  // the activity's `distanceM` differs, as after a crop.
  cachedTrack: defineRecordType({
    fields: {distanceM: z.number(), fetchedAtMs: z.number(), track: allowNull(blobReferenceSchema)},
    parent: {type: 'activity', field: 'id'},
    isSynced: () => false,
  }),
};
