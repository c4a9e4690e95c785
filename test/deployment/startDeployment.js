import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import https from 'node:https';
import {createSecureContext} from 'node:tls';
import {parseEnv, promisify} from 'node:util';
import {getDatabaseUrl} from '../../dev/backend/database.js';
import {findFreePort} from '../../dev/backend/findFreePort.js';
import {buildLocalEnvironment} from '../../dev/backend/startLocalServer.js';
import {forkProductionServer, measureTotalUsage} from '../support/serverProcess/forkServer.js';
import {startNginx} from './startNginx.js';

const EXAMPLE_URL = new URL('../../server/.env.example', import.meta.url);

export const runCommand = promisify(execFile);

/** A database owned by a new role without privileges. DATABASE_URL must name a superuser. */
async function createOwnedDatabase() {
  const name = `ridgepace_test_${randomBytes(6).toString('hex')}`;
  const password = randomBytes(16).toString('hex');
  const buildUrl = fields => Object.assign(new URL(getDatabaseUrl()), fields).href;
  const maintenanceUrl = buildUrl({pathname: 'postgres'});
  const runTool = (tool, ...options) =>
    runCommand(tool, ['--maintenance-db', maintenanceUrl, ...options, name]);
  const runSql = sql => runCommand('psql', ['--command', sql, maintenanceUrl]);
  const superuserUrl = buildUrl({pathname: name});
  await runSql(`CREATE USER ${name} PASSWORD '${password}'`);
  await runTool('createdb', '--owner', name);

  return {
    url: buildUrl({pathname: name, username: name, password}),
    /** Resolves to a function that restores the dump. Both use the commands of docs/deployment.md. */
    async backUpDatabase() {
      const dump = await runCommand('pg_dump', ['--format=custom', superuserUrl], {
        encoding: 'buffer',
      });
      return async function restoreDatabase() {
        await runTool('dropdb');
        await runTool('createdb', '--owner', name);
        const options = ['--no-owner', '--role', name, '--single-transaction'];
        const restore = runCommand('pg_restore', [...options, '--dbname', superuserUrl]);
        restore.child.stdin.end(dump.stdout);
        await restore;
      };
    },
    async close() {
      await runTool('dropdb', '--force');
      await runSql(`DROP USER ${name}`);
    },
  };
}

/** Starts the deployment of docs/deployment.md on loopback. This process trusts its certificate. */
export async function startDeployment(extraEnvironment) {
  const [port, ...processPorts] = await Promise.all(Array.from({length: 3}, findFreePort));
  const url = `https://127.0.0.1:${port}`;
  const nginx = await startNginx(port, processPorts);
  https.globalAgent.options.ca = nginx.certificate;
  const processes = [];
  let database, environment;

  async function startProcess(index) {
    processes[index] = await forkProductionServer({...environment, PORT: processPorts[index]});
  }
  async function closeDeployment() {
    await Promise.all([nginx, ...processes].map(part => part?.close()));
    await database?.close();
  }

  try {
    database = await createOwnedDatabase();
    environment = {
      ...parseEnv(fs.readFileSync(EXAMPLE_URL, 'utf8')),
      ...(await buildLocalEnvironment(database.url, url)),
      ...extraEnvironment,
    };
    await Promise.all([0, 1].map(startProcess));
  } catch (error) {
    await closeDeployment();
    throw error;
  }

  return {
    url,
    databaseUrl: database.url,
    certificate: nginx.certificate,
    // A context and a full handshake for each socket would make the load generator the bottleneck.
    socketOptions: {
      agent: new https.Agent({secureContext: createSecureContext({ca: nginx.certificate})}),
    },
    environment,
    processes,
    startProcess,
    backUpDatabase: database.backUpDatabase,
    readProxyLogs: nginx.readLogs,
    /** Resolves to the process's exit status. */
    async stopProcess(index) {
      processes[index].child.kill('SIGTERM');
      return (await processes[index].exitEvent)[0];
    },
    measureUsage: () => measureTotalUsage(processes),
    close: closeDeployment,
  };
}
