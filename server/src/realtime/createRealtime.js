import {Server} from 'socket.io';
import {createAccessTokenError} from '../services/accessTokens.js';
import {createClusterAdapter} from './createClusterAdapter.js';
import {createConnectionGuard} from './createConnectionGuard.js';
import {createFollowerRole} from './createFollowerRole.js';
import {createFollowerRooms} from './createFollowerRooms.js';
import {createRunnerRole} from './createRunnerRole.js';
import {createSocketQuotas} from './createSocketQuotas.js';
import {describeSocketError} from './socketEvents.js';

const MAX_MESSAGE_BYTES = 128 * 1024;
const RECONCILE_INTERVAL_MS = 5000;
// The remainder is for handshakes, so that a full process can still say that it is full.
const PROCESS_QUOTA = {key: 'process', fraction: 0.95, code: 'serverBusy'};

/**
 * A kind of socket client.
 * @typedef {object} SocketRole
 * @property {object} authSchema A handshake has the first role whose schema accepts its `auth`.
 * @property {Function} authenticateClient Takes `auth`; resolves to an identity or rejects with an ApiError.
 * @property {Function} listQuotas Takes the identity; see `createSocketQuotas`.
 * @property {Function} handleConnection Takes the accepted socket and the identity.
 * @property {number} [maxInputBytes] For a role that emits events; see `createConnectionGuard`.
 */

async function authenticateHandshake(roles, auth) {
  for (const role of roles) {
    const {data} = role.authSchema.safeParse(auth);
    if (data) return {role, identity: await role.authenticateClient(data)};
  }
  throw createAccessTokenError();
}

/**
 * Attaches Socket.IO to `httpServer`. Nothing is limited by IP address, because a whole race can be
 * behind one carrier's NAT; a connection needs an access token or an unguessable share token.
 */
export function createRealtime(context, httpServer) {
  const cluster = createClusterAdapter(context);
  const rooms = createFollowerRooms(context);
  const roles = [createFollowerRole(context, rooms), createRunnerRole(context)];
  const reserveQuotas = createSocketQuotas(context);
  const io = new Server(httpServer, {
    adapter: cluster.adapter,
    // Without HTTP long-polling, several processes need no session affinity.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
  });
  const guard = createConnectionGuard(context, httpServer, io.engine);

  async function admitSocket(socket) {
    const {role, identity} = await authenticateHandshake(roles, socket.handshake.auth);
    // Socket.IO discards the socket of a connection that has closed meanwhile.
    if (socket.conn.readyState !== 'open') return;
    reserveQuotas(socket.conn, [...role.listQuotas(identity), PROCESS_QUOTA]);
    guard.admitConnection(socket.conn, role.maxInputBytes);
    socket.data = {role, identity};
  }

  io.use((socket, next) =>
    admitSocket(socket).then(next, error => {
      const data = describeSocketError(context, error);
      next(Object.assign(new Error(data.message), {data}));
      // Socket.IO sends the refusal on the next tick, and leaves the connection open.
      setImmediate(() => socket.conn.close());
    }),
  );
  io.on('connection', socket => {
    // Leaving the namespace would otherwise keep the connection, for another handshake.
    socket.on('disconnect', () => socket.conn.close());
    socket.data.role.handleConnection(socket, socket.data.identity);
  });
  io.on('shareUpdated', rooms.updateRooms);
  io.on('shareEnded', rooms.closeRoom);
  const reconcileTimer = setInterval(rooms.reconcileRooms, RECONCILE_INTERVAL_MS);

  return {
    reconcileRooms: rooms.reconcileRooms,
    /** Takes ids of shares and race links. Resolves once this process's followers have been sent the change. */
    async announceUpdate(...ids) {
      if (ids.length > 0) io.serverSideEmit('shareUpdated', ...ids);
      await rooms.updateRooms(...ids);
    },
    announceEnd(id, reason) {
      io.serverSideEmit('shareEnded', id, reason);
      rooms.closeRoom(id, reason);
    },
    async close() {
      clearInterval(reconcileTimer);
      const closing = io.close();
      cluster.close();
      await closing;
    },
  };
}
