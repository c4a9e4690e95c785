import {PROFILE_ID} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {getProfile} from './getProfile.js';

export const useProfile = () => useDatabaseValue(getProfile);

export function useUpdateProfile() {
  const {database} = useRuntime();
  return fields => database.saveRecord('profile', {id: PROFILE_ID, ...fields});
}
