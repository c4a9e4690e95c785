// SLOT(live)
export function WorkoutBanner() {
  return null;
}
