// SLOT(training)
export function TodayWorkoutSection() {
  return null;
}
