import {socketContract} from '@ridgepace/shared';
import {followShare} from '../../web/src/follow/followShare.js';
import {applyPositions, applyRaceUpdate, applySnapshot} from '../../web/src/follow/shareState.js';

const {receives} = socketContract.follower;

/**
 * Follows the link `url` with the follower page's client, validating each event against the contract.
 * `endReason` is undefined while sharing is on, and null when the server refused the token. `snapshots`
 * also holds a race link's events, and `state` is the page's.
 */
export function connectFollower(url, {serverUrl = new URL(url).origin} = {}) {
  const follower = {snapshots: [], updates: [], positions: [], state: null, endReason: undefined};
  const recordEvent = (schema, events, applyEvent) => payload => {
    schema.strict().parse(payload);
    events.push(payload);
    follower.positions.push(...((payload.share ?? payload).positions ?? []));
    follower.state = applyEvent(follower.state, payload, Date.now());
  };
  follower.close = followShare({
    serverUrl,
    shareToken: new URL(url).hash.slice(1),
    getCursor: () => follower.state?.cursor,
    onSnapshot: recordEvent(receives.snapshot, follower.snapshots, applySnapshot),
    onRace: recordEvent(receives.race, follower.snapshots, applyRaceUpdate),
    onPosition: recordEvent(receives.position, follower.updates, applyPositions),
    onEnded(reason) {
      follower.endReason = reason && receives.ended.parse({reason}).reason;
    },
    onOffline() {},
  });
  return follower;
}
