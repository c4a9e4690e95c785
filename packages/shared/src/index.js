export * from './CodedError.js';

export * from './api/account.js';
export * from './api/auth.js';
export * from './api/contract.js';
export * from './api/declareEndpoint.js';
export * from './api/places.js';
export * from './api/ranking.js';
export * from './api/sharing.js';
export * from './api/strava.js';
export * from './api/sync.js';
export * from './api/system.js';
export * from './api/weather.js';

export * from './schemas/activities.js';
export * from './schemas/common.js';
export {NUTRIENT_LIMITS, PACKING_LIMITS} from './schemas/packing.js';
export * from './schemas/profile.js';
export * from './schemas/raceConditions.js';
export * from './schemas/racePlan.js';
export * from './schemas/races.js';
export * from './schemas/ranking.js';
export * from './schemas/recordFields.js';
export * from './schemas/recordTypes.js';
export * from './schemas/results.js';
export * from './schemas/training.js';

export * from './presentation/index.js';

export * from './calc/activities/index.js';
export * from './calc/activityLists/index.js';
export * from './calc/analysis/index.js';
export * from './calc/arrivals/index.js';
export * from './calc/charts/index.js';
export * from './calc/core/index.js';
export * from './calc/course/index.js';
export * from './calc/files/index.js';
export * from './calc/live/index.js';
export * from './calc/nutrition/index.js';
export * from './calc/prediction/index.js';
export * from './calc/progress/index.js';
export * from './calc/racePlan/index.js';
export * from './calc/ranking/index.js';
export * from './calc/tables/index.js';
export * from './calc/track/index.js';
export * from './calc/training/index.js';
export * from './calc/watch/index.js';
export * from './calc/weather/index.js';
