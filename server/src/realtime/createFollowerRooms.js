import {
  getShareChanges,
  getShareSnapshot,
  listLastSequences,
  runSharingMaintenance,
} from '../services/sharing.js';

const END_NOTIFICATION_TIMEOUT_MS = 1000;

/**
 * This process's followers, in one room per share. Each follower has a cursor, and positions are read
 * from the database after it, so a lost, repeated or reordered notification cannot cause a gap or a
 * duplicate.
 */
export function createFollowerRooms(context) {
  const {clock, logger} = context;
  const roomsByShareId = new Map();
  const logFailure = error => logger.warn({err: error}, 'follower update failed');
  const isExpired = room => clock.getNowMs() >= room.expiresAtMs;

  /** A room runs one database read at a time. The returned promise never rejects. */
  const enqueueTask = (room, task) => (room.tail = room.tail.then(task).catch(logFailure));

  function closeRoom(shareId, reason) {
    const room = roomsByShareId.get(shareId);
    for (const socket of room?.cursorsBySocket.keys() ?? []) {
      socket.emit('ended', {reason: reason ?? (isExpired(room) ? 'expired' : 'stopped')});
      socket.disconnect();
    }
  }

  /** The notification of a deletion, which carries its reason, can arrive after the deletion is seen. */
  function closeDeletedRoom({shareId}) {
    setTimeout(() => closeRoom(shareId), END_NOTIFICATION_TIMEOUT_MS).unref();
  }

  async function sendSnapshot(room, socket, afterSequence) {
    if (!socket.connected) return;
    const state = await getShareSnapshot(context, room.shareId, afterSequence).catch(error => {
      // The client reconnects after a closed transport, but not after `socket.disconnect`.
      socket.conn.close();
      throw error;
    });
    if (!state || isExpired(room)) return closeRoom(room.shareId);
    if (!socket.connected) return;
    room.cursorsBySocket.set(socket, state.lastSequence);
    socket.emit('snapshot', state.snapshot);
  }

  function findOldestCursor(room) {
    let oldestCursor = Infinity;
    for (const cursor of room.cursorsBySocket.values())
      oldestCursor = Math.min(oldestCursor, cursor);
    return oldestCursor;
  }

  async function sendChanges(room) {
    const oldestCursor = findOldestCursor(room);
    if (oldestCursor === Infinity) return;
    const changes = await getShareChanges(context, room.shareId, oldestCursor);
    if (isExpired(room)) return closeRoom(room.shareId);
    if (!changes) return closeDeletedRoom(room);
    const {lastSequence, timing, race} = changes;
    for (const [socket, cursor] of room.cursorsBySocket) {
      if (cursor >= lastSequence) continue;
      room.cursorsBySocket.set(socket, lastSequence);
      const positions = changes.positions.filter(position => position.sequence > cursor);
      if (positions.length > 0)
        socket.emit('position', {positions, timing, race: race ?? undefined});
    }
  }

  function updateRoom(shareId) {
    const room = roomsByShareId.get(shareId);
    return room && enqueueTask(room, () => sendChanges(room));
  }

  async function reconcileRooms() {
    const expiredRooms = [...roomsByShareId.values()].filter(isExpired);
    for (const room of expiredRooms) closeRoom(room.shareId);
    if (expiredRooms.length > 0) await runSharingMaintenance(context);
    if (roomsByShareId.size === 0) return;
    const rooms = [...roomsByShareId.values()];
    const lastSequences = await listLastSequences(context, [...roomsByShareId.keys()]);
    for (const room of rooms) {
      if (!lastSequences.has(room.shareId)) closeDeletedRoom(room);
      else if (lastSequences.get(room.shareId) > findOldestCursor(room)) updateRoom(room.shareId);
    }
  }

  return {
    updateRoom,
    closeRoom,
    /** Ends expired shares, and applies changes whose notification was lost. Never rejects. */
    reconcileRooms: () => reconcileRooms().catch(logFailure),

    joinRoom(socket, {shareId, expiresAtMs, afterSequence}) {
      const room = roomsByShareId.get(shareId) ?? {
        shareId,
        expiresAtMs,
        cursorsBySocket: new Map(),
        tail: Promise.resolve(),
      };
      roomsByShareId.set(shareId, room);
      // An infinite cursor holds back positions until the snapshot is sent.
      room.cursorsBySocket.set(socket, Infinity);
      socket.on('disconnect', () => {
        room.cursorsBySocket.delete(socket);
        if (room.cursorsBySocket.size === 0) roomsByShareId.delete(shareId);
      });
      enqueueTask(room, () => sendSnapshot(room, socket, afterSequence));
    },
  };
}
