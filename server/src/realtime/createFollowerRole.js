import {socketContract} from '@ridgepace/shared';
import {findFollowedLinks} from '../services/followers.js';
import {createEndedError} from '../services/sharing.js';
import {JOIN_BATCH_OPTIONS, createBatchQueue} from './createBatchQueue.js';

// One link cannot crowd out the others, and followers cannot crowd out runners.
const LINK_FRACTION = 0.25;
const FOLLOWER_QUOTA = {key: 'followers', fraction: 0.75, code: 'serverBusy'};

/** The socket role of a page that has a link's token, and only receives. */
export function createFollowerRole(context, rooms) {
  const findLink = createBatchQueue(
    shareTokens => findFollowedLinks(context, shareTokens),
    JOIN_BATCH_OPTIONS,
  );
  return {
    authSchema: socketContract.follower.auth,
    async authenticateClient({shareToken, afterSequence, cursor}) {
      const link = await findLink(shareToken);
      if (!link) throw createEndedError();
      const {id, kind} = link;
      return {id, kind, cursor: kind === 'share' ? afterSequence : cursor};
    },
    listQuotas: ({id}) => [
      {key: id, fraction: LINK_FRACTION, code: 'tooManyFollowers'},
      FOLLOWER_QUOTA,
    ],
    handleConnection: rooms.joinRoom,
  };
}
