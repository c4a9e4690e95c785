// SLOT(training)
export function ReminderSettings() {
  return null;
}
