// SLOT(raceplan)
export function RacePlanActions() {
  return null;
}
