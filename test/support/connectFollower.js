import {socketContract} from '@ridgepace/shared';
import {followShare} from '../../web/src/follow/followShare.js';

const {receives} = socketContract.follower;

/**
 * Follows the link `url` with the follower page's client, validating each event against the contract.
 * `endReason` is undefined while sharing is on, and null when the server refused the token.
 */
export function connectFollower(url, {serverUrl = new URL(url).origin} = {}) {
  const follower = {snapshots: [], updates: [], positions: [], endReason: undefined};
  const recordEvent = (schema, events) => payload => {
    schema.strict().parse(payload);
    events.push(payload);
    follower.positions.push(...payload.positions);
  };
  follower.close = followShare({
    serverUrl,
    shareToken: new URL(url).hash.slice(1),
    onSnapshot: recordEvent(receives.snapshot, follower.snapshots),
    onPosition: recordEvent(receives.position, follower.updates),
    onEnded(reason) {
      follower.endReason = reason && receives.ended.parse({reason}).reason;
    },
    onOffline() {},
  });
  return follower;
}
