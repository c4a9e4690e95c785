import {io} from 'socket.io-client';
import {expect, onTestFinished} from 'vitest';
import {sharingEndpoints, socketContract} from '@ridgepace/shared';
import {buildPositionBatch, buildShareRequest} from '../../../test/builders/sharing.js';
import {connectFollower} from '../../../test/support/connectFollower.js';

export const pollValue = getValue => expect.poll(getValue, {timeout: 30_000, interval: 10});
export const listSequences = follower => follower.positions.map(position => position.sequence);

/** Resolves to the connected socket, or rejects with the handshake's error. */
export async function connectSocket(serverUrl, auth, options) {
  const socket = io(serverUrl, {
    ...options,
    auth,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.disconnect());
  socket.firstEvent = new Promise(resolve => socket.onAny((name, payload) => resolve({payload})));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return socket;
}

/** Resolves to `sendEvent(name, payload)`, or rejects with the handshake's error. */
export async function connectRunner(serverUrl, auth) {
  const socket = await connectSocket(serverUrl, auth);
  return async function sendEvent(eventName, payload) {
    const response = await socket.emitWithAck(eventName, payload);
    if (!response.error) socketContract.runner.emits[eventName].acknowledgement.parse(response);
    return response;
  };
}

/** Resolves to a follower that has received its snapshot or has been refused. */
export async function joinShare(share, options) {
  const follower = connectFollower(share.url, options);
  onTestFinished(follower.close);
  await pollValue(() => follower.snapshots.length > 0 || follower.endReason === null).toBe(true);
  return follower;
}

/** Creates a share for `user` or a new account, and connects its runner. */
export async function startShare(server, {user, ...fields} = {}) {
  user ??= await server.createUser();
  const {body} = await server.callEndpoint(sharingEndpoints.createShare, {
    user,
    body: buildShareRequest(fields),
  });
  const sendEvent = await connectRunner(server.url, {accessToken: user.accessToken});
  return {
    ...body,
    shareToken: new URL(body.url).hash.slice(1),
    user,
    sendEvent,
    sendPositions: sequences => sendEvent('position', buildPositionBatch(body.shareId, sequences)),
    sendStop: reason => sendEvent('stop', {shareId: body.shareId, reason}),
    async countRows() {
      const rows = await server.queryRows(
        `SELECT FROM live_sessions WHERE id = $1
         UNION ALL SELECT FROM live_positions WHERE session_id = $1`,
        [body.shareId],
      );
      return rows.length;
    },
  };
}
