function resolveDistance(race, checkpoint) {
  const {courseShare, raceDistanceM} = checkpoint;
  const share = courseShare ?? (raceDistanceM && checkpoint.distanceM / raceDistanceM);
  if (!share) return checkpoint;
  const distanceM = Math.round(share * race.distanceM);
  return distanceM === checkpoint.distanceM
    ? checkpoint
    : {...checkpoint, distanceM, ...(raceDistanceM && {raceDistanceM: race.distanceM})};
}

/** Sorts `checkpoints` by race distance. `beyondFinish` holds those that a shortened race no longer reaches. */
export function partitionCheckpoints(race, checkpoints) {
  const sorted = checkpoints
    .map(checkpoint => resolveDistance(race, checkpoint))
    .sort((left, right) => left.distanceM - right.distanceM || (left.id < right.id ? -1 : 1));
  return {
    onCourse: sorted.filter(checkpoint => checkpoint.distanceM < race.distanceM),
    beyondFinish: sorted.filter(checkpoint => checkpoint.distanceM >= race.distanceM),
  };
}
