import {PROFILE_ID, recordTypes} from '@ridgepace/shared';

const DEFAULT_PROFILE = recordTypes.profile.schema.parse({id: PROFILE_ID});

export const getProfile = database => database.getRecord('profile', PROFILE_ID) ?? DEFAULT_PROFILE;
