import {z} from 'zod';
import {allowNull, defineRecordType} from './common.js';

export const GROUND_TYPES = ['runnable', 'usual', 'technical'];

export const CONDITION_LIMITS = {
  expectedHighC: {minimum: -40, maximum: 55},
  meanAltitudeM: {minimum: 0, maximum: 6000},
};

const createLimitedSchema = ({minimum, maximum}) => allowNull(z.number().min(minimum).max(maximum));

/** Fields of the `race` record. A null value defers to the forecast, the course or the usual ground. */
export const raceConditionFields = {
  ground: allowNull(z.enum(GROUND_TYPES)),
  expectedHighC: createLimitedSchema(CONDITION_LIMITS.expectedHighC),
  meanAltitudeM: createLimitedSchema(CONDITION_LIMITS.meanAltitudeM),
  // The runner lives at the race's altitude.
  isAcclimatized: z.boolean().default(false),
};

export const raceCacheRecordTypes = {
  // Inputs of a race's times that launch does not load. Each value is valid for the key before it.
  raceCache: defineRecordType({
    fields: {
      trainingKey: allowNull(z.string()),
      predictionCreatedAt: allowNull(z.string()),
      training: allowNull(z.unknown()),
      courseId: allowNull(z.string()),
      courseAltitudeM: allowNull(z.number()),
      forecastKey: allowNull(z.string()),
      forecastHighC: allowNull(z.number()),
    },
    parent: {type: 'race', field: 'id'},
    isSynced: () => false,
  }),
};
