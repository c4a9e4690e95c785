// A phone uses one socket. The rest allows for other phones and for connections that are half-open.
const MAX_SOCKETS_PER_USER = 10;

/**
 * Returns `registerSocket(userId, socket)`. Beyond the limit it closes the user's oldest socket and
 * keeps the new one, because a half-open connection looks alive until its ping times out.
 */
export function createRunnerSocketLimiter() {
  const socketsByUserId = new Map();

  return function registerSocket(userId, socket) {
    const sockets = socketsByUserId.get(userId) ?? new Set();
    socketsByUserId.set(userId, sockets.add(socket));
    socket.on('disconnect', () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsByUserId.delete(userId);
      // A client that only leaves the namespace would keep an uncounted connection.
      socket.conn.close();
    });
    const [oldestSocket] = sockets;
    if (sockets.size > MAX_SOCKETS_PER_USER) oldestSocket.disconnect();
  };
}
