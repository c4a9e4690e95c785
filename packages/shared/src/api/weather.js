import {z} from 'zod';
import {sumBy} from '../calc/core/math.js';
import {latitudeSchema, longitudeSchema} from '../schemas/common.js';
import {declareEndpoint} from './declareEndpoint.js';

const MAX_POINT_COUNT = 500;
const MAX_TOTAL_HOUR_COUNT = 20_000;

const forecastPointSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  // Without an elevation, the temperature is that of the model's terrain.
  elevationM: z.number().min(-500).max(9000).nullish(),
  timeMs: z.number(),
  hourCount: z.int().min(1).default(1),
});

const forecastSchema = z.object({
  temperatureC: z.number(),
  windSpeedMPerS: z.number().nullable(),
  precipitationMmPerH: z.number().nullable(),
});

export const weatherEndpoints = {
  getForecasts: declareEndpoint({
    method: 'POST',
    path: '/api/weather/forecasts',
    bodyLimit: '128kb',
    body: z.object({
      points: z
        .array(forecastPointSchema)
        .max(MAX_POINT_COUNT)
        .refine(
          points => sumBy(points, point => point.hourCount) <= MAX_TOTAL_HOUR_COUNT,
          `The sum of hourCount exceeds ${MAX_TOTAL_HOUR_COUNT}.`,
        ),
    }),
    // For each point, `hourCount` hourly entries from `timeMs`; null where nothing is stored.
    response: z.object({forecasts: z.array(z.array(forecastSchema.nullable()))}),
  }),
};
