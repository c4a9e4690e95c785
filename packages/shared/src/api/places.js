import {z} from 'zod';
import {calendarDateSchema, latitudeSchema, longitudeSchema} from '../schemas/common.js';
import {utcOffsetsSchema} from '../schemas/races.js';
import {declareEndpoint} from './declareEndpoint.js';

const parseQueryNumber = schema => z.string().trim().min(1).transform(Number).pipe(schema);

export const placesEndpoints = {
  searchPlaces: declareEndpoint({
    method: 'GET',
    path: '/api/places',
    query: z.object({
      text: z.string().max(200),
      lat: parseQueryNumber(latitudeSchema).optional(),
      lon: parseQueryNumber(longitudeSchema).optional(),
    }),
    response: z.object({
      places: z.array(
        z.object({
          id: z.int(),
          name: z.string(),
          region: z.string().nullable(),
          country: z.string(),
          lat: latitudeSchema,
          lon: longitudeSchema,
          timeZone: z.string(),
        }),
      ),
    }),
  }),
  resolveTimeZone: declareEndpoint({
    method: 'GET',
    path: '/api/places/time-zone',
    query: z.object({
      lat: parseQueryNumber(latitudeSchema),
      lon: parseQueryNumber(longitudeSchema),
      date: calendarDateSchema,
    }),
    response: z.object({timeZone: z.string(), utcOffsets: utcOffsetsSchema}),
  }),
};
