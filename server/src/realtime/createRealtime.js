import {socketContract} from '@ridgepace/shared';
import {Server} from 'socket.io';
import {verifyAccessToken} from '../services/accessTokens.js';
import {findFollowedShare} from '../services/sharing.js';
import {createClusterAdapter} from './createClusterAdapter.js';
import {createFollowerRooms} from './createFollowerRooms.js';
import {createRunnerSocketLimiter} from './createRunnerSocketLimiter.js';
import {describeSocketError, handleRunnerEvents} from './runnerEvents.js';

const MAX_MESSAGE_BYTES = 128 * 1024;
const RECONCILE_INTERVAL_MS = 5000;

async function authenticateSocket(context, auth) {
  const follower = socketContract.follower.auth.safeParse(auth).data;
  if (!follower) {
    const accessToken = socketContract.runner.auth.safeParse(auth).data?.accessToken;
    return {runner: await verifyAccessToken(context, accessToken)};
  }
  const {id, expiresAtMs} = await findFollowedShare(context, follower.shareToken);
  return {follower: {shareId: id, expiresAtMs, afterSequence: follower.afterSequence}};
}

/**
 * Attaches Socket.IO to `httpServer`. Nothing is limited by IP address, because a whole race can be
 * behind one carrier's NAT; a connection needs an access token or an unguessable share token.
 */
export function createRealtime(context, httpServer) {
  const cluster = createClusterAdapter(context);
  const rooms = createFollowerRooms(context);
  const registerRunnerSocket = createRunnerSocketLimiter();
  const io = new Server(httpServer, {
    adapter: cluster.adapter,
    // Without HTTP long-polling, several processes need no session affinity.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
  });
  // Socket.IO's performance guide: the upgrade request otherwise lives as long as the connection.
  io.engine.on('connection', connection => {
    connection.request = null;
  });

  io.use(async (socket, next) => {
    try {
      socket.data = await authenticateSocket(context, socket.handshake.auth);
    } catch (error) {
      const data = describeSocketError(context, error);
      return next(Object.assign(new Error(data.message), {data}));
    }
    next();
  });
  io.on('connection', socket => {
    const {runner, follower} = socket.data;
    if (follower) return rooms.joinRoom(socket, follower);
    registerRunnerSocket(runner.userId, socket);
    handleRunnerEvents(context, socket, runner);
  });
  io.on('shareUpdated', rooms.updateRoom);
  io.on('shareEnded', rooms.closeRoom);
  const reconcileTimer = setInterval(rooms.reconcileRooms, RECONCILE_INTERVAL_MS);

  return {
    reconcileRooms: rooms.reconcileRooms,
    /** Resolves once this process's followers have been sent the change. */
    async announceUpdate(shareId) {
      io.serverSideEmit('shareUpdated', shareId);
      await rooms.updateRoom(shareId);
    },
    announceEnd(shareId, reason) {
      io.serverSideEmit('shareEnded', shareId, reason);
      rooms.closeRoom(shareId, reason);
    },
    async close() {
      clearInterval(reconcileTimer);
      const closing = io.close();
      cluster.close();
      await closing;
    },
  };
}
