// SLOT(raceplan)
export function PredictionSummary() {
  return null;
}
