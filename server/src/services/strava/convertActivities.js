import {z} from 'zod';
import {
  HOUR_MS,
  MAX_ACTIVITY_NAME_LENGTH,
  MAX_TRACK_POLYLINE_LENGTH,
  buildActivityId,
  normalizeHeartRate,
  normalizeLabel,
} from '@ridgepace/shared';

const KINDS_BY_SPORT_TYPE = {Run: 'run', VirtualRun: 'run', TrailRun: 'trail', Hike: 'hike'};
const RACE_WORKOUT_TYPE = 1;
const HIDDEN_START_SUFFIX = 'T00:00:01Z';

const amountSchema = z.number().min(0).max(1e9);
const labelSchema = z
  .string()
  .transform(text => normalizeLabel(text, MAX_ACTIVITY_NAME_LENGTH))
  .catch(null);

const startSchema = z.object({
  start_date: z.iso.datetime(),
  // Local time despite its Z suffix. It serves only to recognise a hidden start.
  start_date_local: z.string().catch(''),
  utc_offset: z.number().min(-86_400).max(86_400).catch(0),
});

const keptActivitySchema = z.object({
  sport_type: z.enum(Object.keys(KINDS_BY_SPORT_TYPE)),
  name: labelSchema,
  device_name: labelSchema,
  distance: amountSchema,
  moving_time: amountSchema.transform(Math.round),
  elapsed_time: amountSchema.transform(Math.round).catch(null),
  total_elevation_gain: amountSchema.catch(null),
  average_heartrate: z.number().transform(normalizeHeartRate).catch(null),
  trainer: z.boolean().catch(false),
  manual: z.boolean().catch(false),
  workout_type: z.number().nullish().catch(null),
  map: z.object({summary_polyline: z.string().max(MAX_TRACK_POLYLINE_LENGTH)}).catch(null),
});

/** The id in `object[name]` as text, or null. `<name>_str` wins, because a JSON number has only 53 bits. */
export function readStravaId(object, name = 'id') {
  const id = String(object?.[`${name}_str`] ?? object?.[name]);
  return /^\d{1,20}$/.test(id) ? id : null;
}

function convertStart(start) {
  const isStartTimeHidden = [start.start_date, start.start_date_local].every(text =>
    text.endsWith(HIDDEN_START_SUFFIX),
  );
  const startMs = isStartTimeHidden
    ? Date.parse(start.start_date.slice(0, 10)) + 12 * HOUR_MS - start.utc_offset * 1000
    : Date.parse(start.start_date);
  return {startAt: new Date(startMs).toISOString(), isStartTimeHidden};
}

function convertFigures(activity) {
  const elevGainM = activity.total_elevation_gain ?? 0;
  return {
    kind: KINDS_BY_SPORT_TYPE[activity.sport_type],
    name: activity.name,
    deviceName: activity.device_name,
    distanceM: activity.distance,
    movingTimeS: activity.moving_time,
    elapsedTimeS: activity.elapsed_time,
    elevGainM,
    elevLossM: elevGainM,
    isElevationUnknown: activity.total_elevation_gain === null,
    isLossEstimated: true,
    averageHeartRateBpm: activity.average_heartrate,
    isIndoor: activity.trainer || activity.sport_type === 'VirtualRun',
    isUnmeasured: activity.manual,
    isRace: activity.workout_type === RACE_WORKOUT_TYPE,
    trackPolyline: activity.map?.summary_polyline || null,
  };
}

/** Strava's activities as records. One of another sport, or with invalid figures, counts as skipped. */
export function convertActivities(stravaActivities) {
  const batch = {activities: [], skippedActivities: []};
  for (const stravaActivity of stravaActivities) {
    const externalId = readStravaId(stravaActivity);
    const {data: start} = startSchema.safeParse(stravaActivity);
    if (!externalId || !start) continue;

    const id = buildActivityId('strava', externalId);
    const {startAt, isStartTimeHidden} = convertStart(start);
    const {data: keptActivity} = keptActivitySchema.safeParse(stravaActivity);
    if (keptActivity) {
      const identity = {id, source: 'strava', externalId, startAt, isStartTimeHidden};
      batch.activities.push({...identity, ...convertFigures(keptActivity)});
    } else {
      batch.skippedActivities.push({id, startAt});
    }
  }
  return batch;
}
