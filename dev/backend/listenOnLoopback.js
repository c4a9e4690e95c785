import {once} from 'node:events';

/** Binds `server` to a free loopback port, and resolves to `{port, url}`. */
export async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();
  return {port, url: `http://127.0.0.1:${port}`};
}
