// SLOT(training)
export function NotificationsPanel() {
  return null;
}
