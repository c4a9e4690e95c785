const MIN_DISTANCE_M = 1000;
// Below the world records from 1 km to 100 miles.
const MIN_KILOMETRE_S = 125;
const FATIGUE_EXPONENT = 1.06;
// A key has no decimal point, so only a round number is a certain distance. A bare "m" may be metres.
const FINAL_DISTANCE_PATTERN =
  /(?:^|[^\d ] ?)([1-9]00?) ?(?:k|kms?|kilomet\w{2,3}|(mi|mile[rs]?)):/;

function getNamedDistanceM(raceKey) {
  const [, distance = 0, mileUnit] = raceKey.match(FINAL_DISTANCE_PATTERN) ?? [];
  return distance * (mileUnit ? 1609 : 1000);
}

/** Whether anyone could run `finishS`. The server does not know `distanceM`. */
export function isPossibleTime({raceKey, finishS}, distanceM = MIN_DISTANCE_M) {
  const distanceKm = Math.max(distanceM, getNamedDistanceM(raceKey)) / 1000;
  return finishS >= MIN_KILOMETRE_S * distanceKm ** FATIGUE_EXPONENT;
}
