import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from './contexts.js';

/** Keeps the display on while the calling screen is focused and `isEnabled`. */
export function useWakeLock(isEnabled = true) {
  const {wakeLock} = useServices();
  useFocusEffect(
    useCallback(() => (isEnabled ? wakeLock.acquireLock() : undefined), [wakeLock, isEnabled]),
  );
}
