import {z} from 'zod';

const isWithin = (value, limit) => typeof value === 'number' && Math.abs(value) <= limit;
const isPosition = item => item?.length === 2 && isWithin(item[0], 90) && isWithin(item[1], 180);

// z.array would block the event loop, and live positions with it, for 200 ms on a 40-hour activity.
const createStreamSchema = isValidItem =>
  z
    .object({
      data: z.custom(
        items => Array.isArray(items) && items.length >= 2 && items.every(isValidItem),
      ),
    })
    .transform(stream => stream.data)
    .catch(null);

const streamsSchema = z.object({
  time: createStreamSchema(Number.isFinite),
  distance: createStreamSchema(Number.isFinite),
  altitude: createStreamSchema(Number.isFinite),
  latlng: createStreamSchema(isPosition),
});

const splitsSchema = z
  .array(
    z.object({
      distance: z.number().nonnegative(),
      elapsed_time: z.number().nonnegative(),
    }),
  )
  .min(1);

export const STREAM_KEYS = Object.keys(streamsSchema.shape).join(',');

/** Returns null without times, or with neither distances nor positions. */
export function convertStreams(body) {
  // Recorded responses are keyed by type; the API reference shows an array.
  const streamsByType = Array.isArray(body)
    ? Object.fromEntries(body.map(stream => [stream?.type, stream]))
    : body;
  const {data: streams} = streamsSchema.safeParse(streamsByType);
  if (!streams?.time) return null;
  const [distancesM, elevationsM, positions] = [
    streams.distance,
    streams.altitude,
    streams.latlng,
  ].map(values => (values?.length === streams.time.length ? values : null));
  if (!distancesM && !positions) return null;
  return {
    elapsedTimesS: streams.time,
    distancesM: distancesM?.map(distanceM => distanceM - distancesM[0]) ?? null,
    elevationsM,
    lats: positions?.map(position => position[0]) ?? null,
    lons: positions?.map(position => position[1]) ?? null,
  };
}

/** One point per kilometre, or null. Splits hold no absolute elevation. */
export function convertSplits(metricSplits) {
  const {data: splits} = splitsSchema.safeParse(metricSplits);
  if (!splits) return null;
  const series = {elapsedTimesS: [0], distancesM: [0], elevationsM: null, lats: null, lons: null};
  for (const split of splits) {
    series.elapsedTimesS.push(series.elapsedTimesS.at(-1) + split.elapsed_time);
    series.distancesM.push(series.distancesM.at(-1) + split.distance);
  }
  return series;
}
