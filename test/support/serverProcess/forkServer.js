import {fork} from 'node:child_process';
import {once} from 'node:events';

const SERVER_ENTRY_URL = new URL('./serverEntry.js', import.meta.url);

/** Runs the real server, or the module at `entryUrl`, in its own process. */
export async function forkServer({databaseUrl, entryUrl = SERVER_ENTRY_URL}) {
  const child = fork(entryUrl, {execArgv: [], env: {...process.env, DATABASE_URL: databaseUrl}});
  const exit = once(child, 'exit');
  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (!child.connected) throw new Error(`The server process exited with status ${message}.`);
    return message;
  }

  const {url} = await receiveMessage();
  return {
    url,
    /** Resolves to `{peakRssBytes, cpuMs}`. */
    measureUsage() {
      child.send('measureUsage');
      return receiveMessage();
    },
    async close() {
      if (child.connected) child.disconnect();
      await exit;
    },
  };
}
