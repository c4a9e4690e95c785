// Runs the production entry point as its own process, with PostgreSQL and SMTP behind TCP relays.
import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import path from 'node:path';
import {text as readText} from 'node:stream/consumers';
import pg from 'pg';
import request from 'supertest';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {findFreePort} from '../../dev/backend/findFreePort.js';
import {startTcpRelay} from '../../dev/backend/startTcpRelay.js';
import {startFakeMailServer} from '../../dev/fakes/mailServer.js';
import {createScratchDatabase} from '../../test/support/scratchDatabase.js';
import {loadConfig} from '../src/config.js';
import {generateEmail} from './account/accountRequests.js';

const MAIN_PATH = path.join(import.meta.dirname, '../src/main.js');
const WAIT_OPTIONS = {timeout: 60_000};

let database, mail, databaseRelay, mailRelay, serverProcess, exitEvent, serverUrl;
let output = '';

const postJson = (urlPath, body) => request(serverUrl).post(urlPath).send(body);
const getHealthStatus = async () => (await request(serverUrl).get('/api/health')).status;
const signUp = () => postJson('/api/auth/sign-up', {email: generateEmail(), password: 'password'});
const waitForOutput = text => vi.waitFor(() => expect(output).toContain(text), WAIT_OPTIONS);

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
  serverProcess = spawn(process.execPath, [MAIN_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseRelay.databaseUrl,
      PORT: port,
      PUBLIC_URL: serverUrl,
      ACCESS_TOKEN_SECRET: randomBytes(32).toString('hex'),
      ENCRYPTION_KEY: randomBytes(32).toString('hex'),
      SMTP_URL: `smtp://127.0.0.1:${mailRelay.port}`,
      MAIL_FROM: 'no-reply@ridgepace.test',
      // These override a developer's server/.env.
      HOST: '127.0.0.1',
      LOG_LEVEL: 'info',
      OPERATOR_NAME: '',
      OPERATOR_EMAIL: 'privacy@ridgepace.test',
      BACKUP_RETENTION_DAYS: '30',
      STRAVA_CLIENT_ID: '',
      STRAVA_CLIENT_SECRET: '',
    },
  });
  exitEvent = once(serverProcess, 'exit');
  serverProcess.stdout.on('data', chunk => (output += chunk));
  await waitForOutput('server listening');
});

afterAll(async () => {
  serverProcess.kill('SIGKILL');
  await exitEvent;
  await Promise.all([databaseRelay, mailRelay, mail].map(part => part.close()));
  await database.drop();
});

test('no secret has a default, and one error names every missing variable', () => {
  const names = 'DATABASE_URL PUBLIC_URL ACCESS_TOKEN_SECRET ENCRYPTION_KEY SMTP_URL MAIL_FROM';
  for (const name of names.split(' ')) expect(() => loadConfig({})).toThrow(name);
});

test('the operator settings are published, and a missing one is only a warning', async () => {
  expect((await request(serverUrl).get('/api/operator')).body).toEqual({
    name: null,
    email: 'privacy@ridgepace.test',
    backupRetentionDays: 30,
  });
  expect(output).toContain('OPERATOR_NAME');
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

test('SIGTERM lets an active request finish, then exits with status 0', async () => {
  const headers = {'Content-Type': 'application/json', Expect: '100-continue'};
  const activeRequest = http.request(`${serverUrl}/api/auth/sign-out`, {method: 'POST', headers});
  await once(activeRequest, 'continue');
  serverProcess.kill('SIGTERM');
  await waitForOutput('server stopping');

  const [response] = await once(activeRequest.end('{"refreshToken": "unknown"}'), 'response');
  expect([response.statusCode, await readText(response)]).toEqual([200, '{}']);
  expect(await exitEvent).toEqual([0, null]);
});
