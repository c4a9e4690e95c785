import {isSameValue} from '@ridgepace/shared';
import {FEEDS} from '../services/followers.js';
import {getClockDate} from '../services/getClockDate.js';
import {runSharingMaintenance} from '../services/sharing.js';
import {JOIN_BATCH_OPTIONS, createBatchQueue} from './createBatchQueue.js';

const END_NOTIFICATION_TIMEOUT_MS = 1000;

/** Adds `socket` to the `{cursor, sockets}` of its `cursor`. Returns the key if the group is new. */
function addToGroup(groupsByKey, cursor, socket) {
  const key = JSON.stringify([cursor]);
  const isNew = !groupsByKey.has(key);
  if (isNew) groupsByKey.set(key, {cursor, sockets: []});
  groupsByKey.get(key).sockets.push(socket);
  return isNew ? key : null;
}

/**
 * This process's followers, in one room per link. Each follower has a cursor, and changes are read from
 * the database after it, so a lost, repeated or reordered notification cannot cause a gap or a
 * duplicate. Followers with the same cursor share one read and one encoded message.
 */
export function createFollowerRooms(context) {
  const {clock, logger, pool} = context;
  const roomsById = new Map();
  // Each queue holds one connection, so joins delay neither changes nor runners nor HTTP requests.
  const createQueues = feed => ({
    enqueueJoin: createBatchQueue(joins => readSnapshots(feed, joins), JOIN_BATCH_OPTIONS),
    enqueueChangeRead: createBatchQueue(requests => feed.readChanges(context, requests)),
  });
  const queuesByFeed = new Map(Object.values(FEEDS).map(feed => [feed, createQueues(feed)]));
  const logFailure = error => logger.warn({err: error}, 'follower update failed');
  const isExpired = room => clock.getNowMs() >= room.expiresAtMs;

  function closeRoom(id, reason) {
    const room = roomsById.get(id);
    for (const socket of room?.sockets ?? []) {
      socket.emit('ended', {reason: reason ?? (isExpired(room) ? 'expired' : 'stopped')});
      socket.disconnect();
    }
  }

  /** The notification of a deletion, which carries its reason, can arrive after the deletion is seen. */
  function closeEndedRoom(room) {
    if (isExpired(room)) closeRoom(room.id);
    else setTimeout(closeRoom, END_NOTIFICATION_TIMEOUT_MS, room.id).unref();
  }

  function emitUpdate(room, sockets, update) {
    if (!update) return closeEndedRoom(room);
    room.expiresAtMs = update.expiresAtMs;
    const recipients = sockets.filter(socket => socket.connected);
    for (const socket of recipients) room.cursorsBySocket.set(socket, update.cursor);
    // An empty list would address every socket.
    if (!update.event || recipients.length === 0) return;
    recipients[0].nsp.local.to(recipients.map(socket => socket.id)).emit(...update.event);
  }

  async function sendChanges(room) {
    room.queuedUpdate = null;
    const groupsByKey = new Map();
    for (const [socket, cursor] of room.cursorsBySocket) addToGroup(groupsByKey, cursor, socket);
    const groups = [...groupsByKey.values()];
    const {enqueueChangeRead} = queuesByFeed.get(room.feed);
    const updates = await Promise.all(
      groups.map(({cursor}) => enqueueChangeRead({id: room.id, cursor})),
    );
    groups.forEach(({sockets}, index) => emitUpdate(room, sockets, updates[index]));
  }

  /** A room runs one update at a time, and queues at most one. The returned promise never rejects. */
  function queueUpdate(room) {
    room.queuedUpdate ??= room.lastUpdate.then(() => sendChanges(room)).catch(logFailure);
    return (room.lastUpdate = room.queuedUpdate);
  }

  function updateRoom(id) {
    const room = roomsById.get(id);
    if (!room) return;
    room.changeCount++;
    return queueUpdate(room);
  }

  /** A group takes further sockets until its read begins. */
  function readSnapshots(feed, joins) {
    for (const {room, key} of joins) room.joiningGroupsByKey.delete(key);
    const requests = joins.map(({room, cursor}) => ({id: room.id, cursor}));
    return feed.readSnapshots(context, requests);
  }

  async function sendSnapshot(room, key) {
    const {changeCount} = room;
    const {cursor, sockets} = room.joiningGroupsByKey.get(key);
    try {
      emitUpdate(room, sockets, await queuesByFeed.get(room.feed).enqueueJoin({room, key, cursor}));
      if (room.changeCount > changeCount) queueUpdate(room);
    } catch (error) {
      logFailure(error);
      // The client reconnects after a closed transport, but not after `socket.disconnect`.
      for (const socket of sockets) socket.conn.close();
    }
  }

  async function reconcileFeed(feed) {
    const rooms = [...roomsById.values()].filter(room => room.feed === feed);
    if (rooms.length === 0) return;
    const ids = rooms.map(room => room.id);
    const cursorsById = await feed.selectCursors(pool, ids, getClockDate(clock));
    for (const room of rooms) {
      const isCurrent = cursor => isSameValue(cursor, cursorsById.get(room.id));
      if (!cursorsById.has(room.id)) closeEndedRoom(room);
      else if (![...new Set(room.cursorsBySocket.values())].every(isCurrent)) updateRoom(room.id);
    }
    if (rooms.some(isExpired)) await runSharingMaintenance(context);
  }

  return {
    closeRoom,
    updateRooms: (...ids) => Promise.all(ids.map(updateRoom)),
    /** Ends expired links, and applies changes whose notification was lost. Never rejects. */
    reconcileRooms: () => Promise.all(Object.values(FEEDS).map(reconcileFeed)).catch(logFailure),

    joinRoom(socket, {id, kind, cursor}) {
      const room = roomsById.get(id) ?? {
        id,
        feed: FEEDS[kind],
        expiresAtMs: Infinity,
        sockets: new Set(),
        // Without the sockets that await their snapshot.
        cursorsBySocket: new Map(),
        joiningGroupsByKey: new Map(),
        changeCount: 0,
        lastUpdate: Promise.resolve(),
        queuedUpdate: null,
      };
      roomsById.set(id, room);
      room.sockets.add(socket);
      socket.on('disconnect', () => {
        room.sockets.delete(socket);
        room.cursorsBySocket.delete(socket);
        if (room.sockets.size === 0) roomsById.delete(id);
      });
      const key = addToGroup(room.joiningGroupsByKey, cursor, socket);
      if (key) sendSnapshot(room, key);
    },
  };
}
