// SLOT(training)
export function useNotificationNavigation() {}
