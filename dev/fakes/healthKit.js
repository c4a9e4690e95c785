import {createWorkoutLog} from './workoutLog.js';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';

const WorkoutActivityType = {
  cycling: 13,
  hiking: 24,
  running: 37,
  traditionalStrengthTraining: 50,
  walking: 52,
};

const createLength = lengthM => (lengthM == null ? undefined : {unit: 'm', quantity: lengthM});

const createLocation = ({timeMs, lat, lon, elevationM}) => ({
  date: new Date(timeMs),
  latitude: lat,
  longitude: lon,
  altitude: elevationM ?? 0,
  horizontalAccuracy: 4,
  verticalAccuracy: elevationM == null ? -1 : 3,
});

/**
 * The part of @kingstinct/react-native-healthkit that the adapter uses, with `controls` to operate it.
 * An anchor is an index into the workout log.
 */
export function createFakeHealthKit({deviceState, createInitialWorkouts}) {
  const {getLog, controls} = createWorkoutLog({
    deviceState,
    stateKey: 'healthKit',
    initialState: {requestedTypes: []},
    createInitialWorkouts,
  });
  const {getState, updateState} = controls;
  const undisposedProxies = new Set();

  function assertQueryable(type) {
    const {requestedTypes, isLocked} = getState();
    if (!requestedTypes.includes(type)) throw new Error('Authorization not determined');
    if (isLocked) throw new Error('Protected health data is inaccessible');
  }

  function createProxy(workout, requestedTypes) {
    const {startMs, durationS, elapsedS = durationS, distanceM, routes = []} = workout;
    const proxy = {
      uuid: workout.uuid,
      workoutActivityType: WorkoutActivityType[workout.activityType ?? 'running'],
      startDate: new Date(startMs),
      endDate: new Date(startMs + elapsedS * 1000),
      duration: {unit: 's', quantity: durationS},
      totalDistance: distanceM == null ? undefined : {unit: 'meters', quantity: distanceM},
      device: {name: 'Apple Watch'},
      metadata: {
        HKElevationAscended: createLength(workout.elevGainM),
        HKElevationDescended: createLength(workout.elevLossM),
        HKIndoorWorkout: workout.isIndoor,
        HKWasUserEntered: workout.isUserEntered,
      },
      async getWorkoutRoutes() {
        assertQueryable(ROUTE_TYPE);
        if (!undisposedProxies.has(proxy)) throw new Error('The workout proxy is disposed.');
        return routes.map(points => ({locations: points.map(createLocation)}));
      },
      async getStatistic(type, unit) {
        if (!requestedTypes.includes(type) || !workout.heartRateBpm) return undefined;
        const quantity = workout.heartRateBpm / (unit === 'count/min' ? 1 : 60);
        return {averageQuantity: {unit, quantity}};
      },
      dispose: () => void undisposedProxies.delete(proxy),
    };
    undisposedProxies.add(proxy);
    return proxy;
  }

  // In a browser, each `getState` parses the whole log.
  function createProxies(workouts) {
    const {requestedTypes} = getState();
    return workouts.map(workout => createProxy(workout, requestedTypes));
  }

  const healthKit = {
    WorkoutActivityType,
    isHealthDataAvailable: () => true,
    // The result is true even when the user denies the read.
    async requestAuthorization({toRead}) {
      updateState({requestedTypes: toRead});
      return true;
    },
    async queryWorkoutSamplesWithAnchor({limit, anchor = '0'}) {
      assertQueryable(WORKOUT_TYPE);
      if (typeof limit !== 'number' || typeof anchor !== 'string') {
        throw new TypeError('limit must be a number, and anchor a string or undefined.');
      }
      const log = getLog();
      if (getState().isReadDenied) {
        return {workouts: [], deletedSamples: [], newAnchor: String(log.length)};
      }
      const entries = log.slice(Number(anchor), limit > 0 ? Number(anchor) + limit : undefined);
      return {
        workouts: createProxies(entries.filter(entry => entry && !entry.isDeleted)),
        deletedSamples: entries.filter(entry => entry?.isDeleted).map(({uuid}) => ({uuid})),
        newAnchor: String(Number(anchor) + entries.length),
      };
    },
    async queryWorkoutSamples({filter}) {
      assertQueryable(WORKOUT_TYPE);
      if (getState().isReadDenied) return [];
      return createProxies(
        getLog().filter(entry => filter.uuids.includes(entry?.uuid) && !entry.isDeleted),
      );
    },
  };

  return {healthKit, controls: {...controls, countUndisposedProxies: () => undisposedProxies.size}};
}
