import {useStore} from 'zustand';
import {PROFILE_ID} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';
import {getProfile} from './getProfile.js';

export function useProfile() {
  const {database} = useRuntime();
  return useStore(database.store, () => getProfile(database));
}

export function useUpdateProfile() {
  const {database} = useRuntime();
  return fields => database.saveRecord('profile', {id: PROFILE_ID, ...fields});
}
