// Runs the production entry point as its own process, with PostgreSQL and SMTP behind TCP relays.
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import {text as readText} from 'node:stream/consumers';
import pg from 'pg';
import request from 'supertest';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {findFreePort} from '../../dev/backend/findFreePort.js';
import {startTcpRelay} from '../../dev/backend/startTcpRelay.js';
import {startFakeMailServer} from '../../dev/fakes/mailServer.js';
import {buildShareRequest} from '../../test/builders/sharing.js';
import {createScratchDatabase} from '../../test/support/scratchDatabase.js';
import {forkProductionServer} from '../../test/support/serverProcess/forkServer.js';
import {loadConfig} from '../src/config.js';
import {createLogger} from '../src/logger.js';
import {generateEmail} from './account/accountRequests.js';
import {openRawSocket} from './sharing/openRawSocket.js';
import {pollValue} from './sharing/sharingFixture.js';

let database, mail, databaseRelay, mailRelay, serverProcess, serverUrl;

const postJson = (urlPath, body) => request(serverUrl).post(urlPath).send(body);
const getHealthStatus = async () => (await request(serverUrl).get('/api/health')).status;
const signUp = () => postJson('/api/auth/sign-up', {email: generateEmail(), password: 'password'});

/** Resolves to the relay and the connection URL that leads through it. */
async function startDatabaseRelay(databaseUrl) {
  const {host, port, user, password, database: name} = new pg.Client(databaseUrl);
  const isUnixSocket = host.startsWith('/');
  const relay = await startTcpRelay(
    isUnixSocket ? {path: `${host}/.s.PGSQL.${port}`} : {host, port},
  );
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {...relay, databaseUrl: `postgresql://${credentials}@127.0.0.1:${relay.port}/${name}`};
}

beforeAll(async () => {
  [database, mail] = await Promise.all([createScratchDatabase(), startFakeMailServer()]);
  databaseRelay = await startDatabaseRelay(database.url);
  mailRelay = await startTcpRelay({host: '127.0.0.1', port: mail.port});
  const port = await findFreePort();
  serverUrl = `http://127.0.0.1:${port}`;
  serverProcess = await forkProductionServer({
    DATABASE_URL: databaseRelay.databaseUrl,
    DATABASE_TIMEOUT_S: 2,
    PORT: port,
    PUBLIC_URL: serverUrl,
    ACCESS_TOKEN_SECRET: randomBytes(32).toString('hex'),
    ENCRYPTION_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://127.0.0.1:${mailRelay.port}`,
    MAIL_FROM: 'no-reply@ridgepace.test',
    OPERATOR_NAME: '',
    OPERATOR_EMAIL: 'privacy@ridgepace.test',
    BACKUP_RETENTION_DAYS: '30',
  });
});

afterAll(async () => {
  await serverProcess.close();
  await Promise.all([databaseRelay, mailRelay, mail].map(part => part.close()));
  await database.drop();
});

test('no secret has a default, and one error names every missing variable', () => {
  const names = 'DATABASE_URL PUBLIC_URL ACCESS_TOKEN_SECRET ENCRYPTION_KEY SMTP_URL MAIL_FROM';
  for (const name of names.split(' ')) expect(() => loadConfig({})).toThrow(name);
});

test("a logged error has its cause, without either's other properties", () => {
  const lines = [];
  const cause = Object.assign(new Error('refused'), {code: 'ECONNREFUSED', config: 'private'});
  const logger = createLogger('info', {write: line => lines.push(line)});
  logger.error({err: new Error('outer', {cause})});
  expect(JSON.parse(lines[0]).err.cause).toMatchObject({message: 'refused', code: 'ECONNREFUSED'});
  expect(lines[0]).not.toContain('"private"');
});

test('the operator settings are published, and a missing one is only a warning', async () => {
  expect((await request(serverUrl).get('/api/operator')).body).toEqual({
    name: null,
    email: 'privacy@ridgepace.test',
    backupRetentionDays: 30,
  });
  expect(serverProcess.getOutput()).toContain('OPERATOR_NAME');
});

test('a database outage is a 5xx, not a 401, and the same tokens work afterwards', async () => {
  const {accessToken, refreshToken} = (await signUp()).body;
  const getStatuses = async () => [
    await getHealthStatus(),
    (await request(serverUrl).get('/api/account').auth(accessToken, {type: 'bearer'})).status,
    (await postJson('/api/auth/refresh', {refreshToken})).status,
  ];
  databaseRelay.setOffline(true);
  expect(await getStatuses()).toEqual([503, 500, 500]);
  databaseRelay.setOffline(false);
  expect(await getStatuses()).toEqual([200, 200, 200]);
});

test('silent database connections are replaced, including the one that listens', async () => {
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end());
  const selectListeners = () =>
    client.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    );
  const listHealthStatuses = () => Promise.all(Array.from({length: 20}, getHealthStatus));
  await pollValue(selectListeners).toMatchObject({rowCount: 1});
  await listHealthStatuses();

  databaseRelay.silenceConnections();
  expect(await listHealthStatuses()).toContain(503);
  await pollValue(listHealthStatuses).toEqual(Array(20).fill(200));
  // PostgreSQL still has the silent one.
  await pollValue(selectListeners).toMatchObject({rowCount: 2});
});

test('during an SMTP outage sign-up works and a magic link reports the failure', async () => {
  const email = generateEmail();
  mailRelay.setOffline(true);
  const {body: session} = await signUp();
  expect(session.user.hasConfirmationLink).toBe(false);
  const {status, body} = await postJson('/api/auth/magic-link', {email});
  expect([status, body.error.code]).toEqual([503, 'mailUnavailable']);

  mailRelay.setOffline(false);
  expect((await postJson('/api/auth/magic-link', {email})).status).toBe(200);
  expect((await mail.takeMessage(email)).subject).toBe('Sign in to Ridgepace');
});

test('SIGTERM lets an active request finish, and exits with status 0 despite a silent follower', async () => {
  const {accessToken} = (await signUp()).body;
  const {body} = await postJson('/api/shares', buildShareRequest()).auth(accessToken, {
    type: 'bearer',
  });
  const follower = await openRawSocket(serverUrl);
  await follower.sendHandshake({shareToken: new URL(body.url).hash.slice(1)});
  const headers = {'Content-Type': 'application/json', Expect: '100-continue'};
  const activeRequest = http.request(`${serverUrl}/api/auth/sign-out`, {method: 'POST', headers});
  await once(activeRequest, 'continue');
  serverProcess.child.kill('SIGTERM');
  await serverProcess.waitForOutput('server stopping');

  const [response] = await once(activeRequest.end('{"refreshToken": "unknown"}'), 'response');
  expect([response.statusCode, await readText(response)]).toEqual([200, '{}']);
  expect(await serverProcess.exitEvent).toEqual([0, null]);
});
