import {socketContract} from '@ridgepace/shared';
import {findFollowedShare} from '../services/sharing.js';

// One link cannot crowd out the others, and followers cannot crowd out runners.
const LINK_FRACTION = 0.25;
const FOLLOWER_QUOTA = {key: 'followers', fraction: 0.75, code: 'serverBusy'};

/** The socket role of a page that has a link's token, and only receives. */
export function createFollowerRole(context, rooms) {
  return {
    authSchema: socketContract.follower.auth,
    async authenticateClient({shareToken, afterSequence}) {
      const {id, expiresAtMs} = await findFollowedShare(context, shareToken);
      return {shareId: id, expiresAtMs, afterSequence};
    },
    listQuotas: ({shareId}) => [
      {key: shareId, fraction: LINK_FRACTION, code: 'tooManyFollowers'},
      FOLLOWER_QUOTA,
    ],
    handleConnection: rooms.joinRoom,
  };
}
