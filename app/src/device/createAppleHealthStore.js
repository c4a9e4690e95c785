const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const READ_TYPES = ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier', HEART_RATE_TYPE];
const PAGE_SIZE = 200;

/** Workouts are proxies of native objects, which stay in memory until they are disposed of. */
async function consumeWorkouts(workouts, readWorkout) {
  try {
    return await Promise.all(workouts.map(readWorkout));
  } finally {
    for (const workout of workouts) workout.dispose();
  }
}

// Core Location marks an invalid coordinate or altitude with a negative accuracy.
const convertRoute = ({locations}) =>
  locations
    .filter(location => location.horizontalAccuracy >= 0)
    .map(location => ({
      timeMs: location.date.getTime(),
      lat: location.latitude,
      lon: location.longitude,
      elevationM: location.verticalAccuracy < 0 ? null : location.altitude,
    }));

/** Await `assertAccess` before any read. HealthKit reports a denied read as an empty result. */
export function createAppleHealthStore({healthKit}) {
  // The library converts lengths to metres and durations to seconds.
  async function convertWorkout(workout) {
    const {running, hiking} = healthKit.WorkoutActivityType;
    const {metadata} = workout;
    const sport =
      {[running]: 'running', [hiking]: 'hiking'}[workout.workoutActivityType] ?? 'other';
    // Undefined before iOS 16, and for a workout without heart rate samples.
    const heartRate =
      sport === 'other' ? null : await workout.getStatistic(HEART_RATE_TYPE, 'count/min');
    return {
      uuid: workout.uuid,
      sport,
      startMs: workout.startDate.getTime(),
      endMs: workout.endDate.getTime(),
      durationS: workout.duration.quantity,
      distanceM: workout.totalDistance?.quantity ?? null,
      elevGainM: metadata.HKElevationAscended?.quantity ?? null,
      elevLossM: metadata.HKElevationDescended?.quantity ?? null,
      averageHeartRateBpm: heartRate?.averageQuantity?.quantity ?? null,
      isIndoor: Boolean(metadata.HKIndoorWorkout),
      isUserEntered: Boolean(metadata.HKWasUserEntered),
      deviceName: workout.device?.name ?? null,
    };
  }

  // Shows the permission sheet only for types that it has not asked for before.
  const requestAccess = () => healthKit.requestAuthorization({toRead: READ_TYPES});

  return {
    name: 'health',
    isAvailable: () => healthKit.isHealthDataAvailable(),
    requestAccess,
    assertAccess: requestAccess,

    /** One page of the workouts added and deleted after `anchor`; null starts from the beginning. */
    async readWorkoutChanges(anchor) {
      const {workouts, deletedSamples, newAnchor} = await healthKit.queryWorkoutSamplesWithAnchor({
        limit: PAGE_SIZE,
        // The native bridge accepts undefined for an optional value, but not null.
        anchor: anchor ?? undefined,
      });
      const hasMore = workouts.length + deletedSamples.length > 0;
      return {
        workouts: await consumeWorkouts(workouts, convertWorkout),
        deletedUuids: deletedSamples.map(sample => sample.uuid),
        // An empty page keeps the anchor, because a denied read is empty too and may be granted later.
        anchor: hasMore ? newAnchor : anchor,
        hasMore,
      };
    },

    /** The workout's route as segments in time order, each a list of `{timeMs, lat, lon, elevationM}`. */
    async readRouteSegments(uuid) {
      const workouts = await healthKit.queryWorkoutSamples({limit: 1, filter: {uuids: [uuid]}});
      const [routes = []] = await consumeWorkouts(workouts, workout => workout.getWorkoutRoutes());
      return routes
        .map(convertRoute)
        .filter(points => points.length > 0)
        .sort((left, right) => left[0].timeMs - right[0].timeMs);
    },
  };
}
