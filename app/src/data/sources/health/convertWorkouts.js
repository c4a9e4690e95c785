import {MAX_ACTIVITY_NAME_LENGTH, buildActivityId, classifyRunKind} from '@ridgepace/shared';

const identifyWorkout = workout => ({
  id: buildActivityId('health', workout.uuid),
  startAt: new Date(workout.startMs).toISOString(),
});

// Any app can write workout metadata, and some store the descent as a negative number.
const normalizeLength = lengthM => (Number.isFinite(lengthM) ? Math.abs(lengthM) : null);

function convertWorkout(workout) {
  const [distanceM, gainM, lossM] = [workout.distanceM, workout.elevGainM, workout.elevLossM].map(
    normalizeLength,
  );
  const totals = {distanceM: distanceM ?? 0, elevGainM: gainM ?? 0, elevLossM: lossM ?? gainM ?? 0};
  return {
    ...identifyWorkout(workout),
    ...totals,
    source: 'health',
    externalId: workout.uuid,
    kind: workout.sport === 'hiking' ? 'hike' : classifyRunKind(totals),
    deviceName: workout.deviceName?.slice(0, MAX_ACTIVITY_NAME_LENGTH) ?? null,
    movingTimeS: Math.round(workout.durationS),
    elapsedTimeS: Math.round((workout.endMs - workout.startMs) / 1000),
    isIndoor: workout.isIndoor,
    isUnmeasured: workout.isUserEntered,
    isElevationUnknown: gainM === null,
    isLossEstimated: lossM === null,
  };
}

/** A page of `healthStore.readWorkoutChanges` as a batch for the source repository. */
export function convertWorkouts({workouts, deletedUuids}) {
  return {
    activities: workouts.filter(workout => workout.sport !== 'other').map(convertWorkout),
    skippedActivities: workouts.filter(workout => workout.sport === 'other').map(identifyWorkout),
    deletedIds: deletedUuids.map(uuid => buildActivityId('health', uuid)),
  };
}
