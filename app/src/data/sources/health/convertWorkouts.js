import {
  MAX_ACTIVITY_NAME_LENGTH,
  buildActivityId,
  classifyRunKind,
  normalizeHeartRate,
} from '@ridgepace/shared';

export const getWorkoutId = uuid => buildActivityId('health', uuid);

const identifyWorkout = workout => ({
  id: getWorkoutId(workout.uuid),
  startAt: new Date(workout.startMs).toISOString(),
});

// Any app can write workout metadata, and some store the descent as a negative number.
const normalizeLength = lengthM => (Number.isFinite(lengthM) ? Math.abs(lengthM) : null);

const truncateName = name => name?.trim().slice(0, MAX_ACTIVITY_NAME_LENGTH) || null;

function convertWorkout(workout) {
  const [distanceM, gainM, lossM] = [workout.distanceM, workout.elevGainM, workout.elevLossM].map(
    normalizeLength,
  );
  const totals = {distanceM: distanceM ?? 0, elevGainM: gainM ?? 0, elevLossM: lossM ?? gainM ?? 0};
  // Properties after a spread are added one by one, which takes several times as long.
  return {
    source: 'health',
    externalId: workout.uuid,
    kind: workout.sport === 'hiking' ? 'hike' : classifyRunKind(totals),
    name: truncateName(workout.name),
    deviceName: truncateName(workout.deviceName),
    movingTimeS: Math.round(workout.durationS),
    elapsedTimeS: Math.round((workout.endMs - workout.startMs) / 1000),
    averageHeartRateBpm: normalizeHeartRate(workout.averageHeartRateBpm),
    isIndoor: workout.isIndoor,
    isUnmeasured: workout.isUserEntered,
    isElevationUnknown: gainM === null,
    isLossEstimated: lossM === null,
    ...identifyWorkout(workout),
    ...totals,
  };
}

/** The health store's `workouts` as a batch for the source repository. */
export function convertWorkouts(workouts) {
  return {
    activities: workouts.filter(workout => workout.sport !== 'other').map(convertWorkout),
    skippedActivities: workouts.filter(workout => workout.sport === 'other').map(identifyWorkout),
  };
}
