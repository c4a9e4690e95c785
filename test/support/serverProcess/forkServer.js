import {fork} from 'node:child_process';
import {once} from 'node:events';
import {sumBy} from '@ridgepace/shared';

const SERVER_ENTRY_URL = new URL('./serverEntry.js', import.meta.url);
const REPORTER_URL = new URL('./reportToParent.js', import.meta.url);
const MAIN_URL = new URL('../../../server/src/main.js', import.meta.url);

function forkProcess(entryUrl, {execArgv = [], ...options}) {
  const child = fork(entryUrl, {
    execArgv: ['--import', REPORTER_URL.href, ...execArgv],
    ...options,
  });
  const exitEvent = once(child, 'exit');
  async function waitForEvent(emitter, eventName) {
    const [value] = await Promise.race([once(emitter, eventName), exitEvent]);
    const status = child.exitCode ?? child.signalCode;
    if (status !== null) throw new Error(`The server process exited with status ${status}.`);
    return value;
  }

  return {
    child,
    exitEvent,
    waitForEvent,
    /** Resolves to `{peakRssBytes, cpuMs}`. */
    measureUsage() {
      child.send('measureUsage');
      return waitForEvent(child, 'message');
    },
    async close() {
      child.kill('SIGKILL');
      await exitEvent;
    },
  };
}

/** Runs the real server with development secrets, or the module at `entryUrl`, in its own process. */
export async function forkServer({databaseUrl, entryUrl = SERVER_ENTRY_URL, execArgv}) {
  const server = forkProcess(entryUrl, {
    execArgv,
    env: {...process.env, DATABASE_URL: databaseUrl},
  });
  const {url} = await server.waitForEvent(server.child, 'message');
  return {...server, url};
}

/** The sum of `measureUsage` over `servers`. */
export async function measureTotalUsage(servers) {
  const usages = await Promise.all(servers.map(server => server.measureUsage()));
  return {
    cpuMs: sumBy(usages, usage => usage.cpuMs),
    peakRssBytes: sumBy(usages, usage => usage.peakRssBytes),
  };
}

/** Runs the production entry point with only `environment`, and resolves once it listens. */
export async function forkProductionServer(environment) {
  // These override a developer's server/.env.
  const defaults = {
    HOST: '127.0.0.1',
    LOG_LEVEL: 'info',
    STRAVA_CLIENT_ID: '',
    STRAVA_CLIENT_SECRET: '',
  };
  const server = forkProcess(MAIN_URL, {
    env: {...defaults, ...environment},
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  let output = '';
  server.child.stdout.on('data', chunk => (output += chunk));
  async function waitForOutput(text) {
    while (!output.includes(text)) await server.waitForEvent(server.child.stdout, 'data');
  }
  await waitForOutput('server listening');
  return {...server, waitForOutput, getOutput: () => output};
}
