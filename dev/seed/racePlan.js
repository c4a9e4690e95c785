// SLOT(raceplan): takes {nowMs, records}
export function createRacePlanSeed() {
  return [];
}
