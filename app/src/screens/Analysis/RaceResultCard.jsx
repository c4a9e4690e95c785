// SLOT(results)
export function RaceResultCard() {
  return null;
}
