import {useStore} from 'zustand';
import {useRuntime} from '../../contexts.js';

/** The id of the race that this phone is recording, or null. */
export function useLiveRaceId() {
  return useStore(useRuntime().recorder.store, state => state.recording?.details.raceId ?? null);
}
