import {z} from 'zod';
import {allowNull, blobReferenceSchema, defineRecordType, timestampSchema} from './common.js';

export const activityRecordTypes = {
  // An imported activity's id is `${source}:${externalId}`; any other has a UUID.
  activity: defineRecordType({
    fields: {
      source: z.enum(['strava', 'health', 'live', 'manual']),
      externalId: allowNull(z.string().max(100)),
      kind: z.enum(['run', 'trail', 'hike', 'strength']),
      name: allowNull(z.string().max(255)),
      startAt: timestampSchema,
      distanceM: z.number().nonnegative(),
      movingTimeS: z.int().nonnegative(),
      elapsedTimeS: allowNull(z.int().nonnegative()),
      elevGainM: z.number().nonnegative(),
      elevLossM: z.number().nonnegative(),
      isIndoor: z.boolean().default(false),
      trackPolyline: allowNull(z.string().max(20_000)),
      track: allowNull(blobReferenceSchema),
    },
    fieldGroups: [['track', 'trackPolyline', 'distanceM', 'elevGainM', 'elevLossM']],
    blobFields: ['track'],
    isSynced: activity => activity.source === 'live' || activity.source === 'manual',
    getPartition: activity => activity.startAt.slice(0, 7),
  }),
  // Shares its id with the activity. It syncs even when the activity does not.
  activityFlag: defineRecordType({fields: {isExcluded: z.boolean()}}),
};
