// SLOT(live)
export function StartWorkoutButton() {
  return null;
}
