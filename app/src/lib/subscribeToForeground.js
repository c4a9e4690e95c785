import {AppState} from 'react-native';

export function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener(
    'change',
    state => state === 'active' && listener(),
  );
  return () => subscription.remove();
}
