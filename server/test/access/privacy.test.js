import {afterAll, beforeAll, expect, test} from 'vitest';
import {accountEndpoints, authEndpoints, syncEndpoints} from '@ridgepace/shared';
import {listTablesContaining} from '../../../test/support/listTablesContaining.js';
import {redeemMagicLink, requestMagicLinkToken} from '../account/accountRequests.js';
import {accessCases, startServerWithStrava} from './accessCases.js';

// Together these store a row in every table that has a user_id column.
const WRITING_CASE_TITLES = [
  'raceLinks.createRaceLink',
  'sharing.createShare',
  'strava.receiveWebhookEvent',
  'strava.startAuthorization',
  'sync.pushChanges',
];
const REQUEST_LOG_KEYS = 'durationMs hostname level method msg pid requestId route status time';

let fixture;
beforeAll(async () => {
  fixture = await startServerWithStrava();
});
afterAll(() => fixture.close());

async function callAsOwner({endpoint, accessCase}, owner) {
  const scenario = await fixture.arrangeScenario(accessCase, owner);
  const options = {...scenario.request, user: scenario.owner};
  return {...scenario, response: await fixture.server.callEndpoint(endpoint, options)};
}

/** Resolves to a user with data in every table, and the Strava athlete linked to it. */
async function createPopulatedUser() {
  const user = await fixture.server.createUser();
  let scenario;
  for (const title of WRITING_CASE_TITLES) {
    const entry = accessCases.find(candidate => candidate.title === title);
    scenario = await callAsOwner(entry, user);
  }
  const sql = 'SELECT athlete_id FROM strava_links WHERE user_id = $1';
  const [link] = await fixture.server.queryRows(sql, [user.id]);
  return {user, athlete: scenario.strava.state.athletes.get(link.athlete_id)};
}

test('deletion leaves no row of the user, revokes Strava and keeps other accounts', async () => {
  const {server} = fixture;
  const [{user, athlete}, other] = [await createPopulatedUser(), await createPopulatedUser()];
  await requestMagicLinkToken(server, user.email);
  const columns = await server.queryRows(
    "SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'",
  );
  const userTables = ['users', ...columns.map(column => column.table_name)].sort();
  expect(await listTablesContaining(server, user.id)).toEqual(userTables);

  await server.callEndpoint(accountEndpoints.deleteAccount, {user});
  for (const text of [user.id, user.email]) {
    expect(await listTablesContaining(server, text)).toEqual([]);
  }
  expect(await server.queryRows('SELECT FROM strava_pending_revocations')).toEqual([]);
  expect([athlete.grant, Boolean(other.athlete.grant)]).toEqual([null, true]);
  expect((await server.callEndpoint(accountEndpoints.getAccount, {user})).status).toBe(401);
  expect(await listTablesContaining(server, other.user.id)).toEqual(userTables);
});

test('every foreign key cascades, so that rows without a user_id are deleted too', async () => {
  const sql = "SELECT conname FROM pg_constraint WHERE contype = 'f' AND confdeltype <> 'c'";
  expect(await fixture.server.queryRows(sql)).toEqual([]);
});

test('a magic link into an unconfirmed account ends its shares and Strava link', async () => {
  const {server} = fixture;
  const {user, athlete} = await createPopulatedUser();
  await server.queryRows('UPDATE users SET email_confirmed_at = NULL WHERE id = $1', [user.id]);
  await redeemMagicLink(server, await requestMagicLinkToken(server, user.email));

  const tables = await listTablesContaining(server, user.id);
  expect(tables.filter(name => /^(live|strava)_/.test(name))).toEqual([]);
  expect(athlete.grant).toBeNull();
});

test('no endpoint logs a credential, an address or a user id', async () => {
  const {server} = fixture;
  const privateTexts = [];
  for (const entry of accessCases) {
    const {owner, request, response} = await callAsOwner(entry);
    const parts = [owner, request.params, request.query, request.body, response.body];
    privateTexts.push(...parts.flatMap(part => Object.values(part ?? {})));
  }
  privateTexts.push(...server.mail.messages.map(message => message.token));

  const log = server.logLines.join('');
  const isLogged = text => typeof text === 'string' && text.length >= 12 && log.includes(text);
  expect(privateTexts.filter(isLogged)).toEqual([]);
  const requestLine = server.logLines.find(line => line.includes(authEndpoints.signIn.path));
  expect(Object.keys(JSON.parse(requestLine)).sort().join(' ')).toBe(REQUEST_LOG_KEYS);
});

test('a malformed body and a database error do not log note text', async () => {
  const {server} = fixture;
  const user = await server.createUser();
  const note = 'Afraid of the second night';
  const record = {id: 'entry', date: '2026-08-01', mood: 2, confidence: 2, note};
  const edits = {note: {writerId: user.id, sequence: 1}};
  const body = {changes: [{type: 'mentalEntry', id: record.id, record, edits}], knownRevision: 0};
  const headers = {'Content-Type': 'application/json'};
  const pushText = text =>
    server.callEndpoint(syncEndpoints.pushChanges, {user, headers, body: text});

  expect((await pushText(JSON.stringify(body).replace(`"${note}`, note))).status).toBe(400);
  // PostgreSQL quotes the failing row in the error's detail.
  await server.queryRows("ALTER TABLE sync_records ADD CHECK (type <> 'mentalEntry')");
  const response = await pushText(JSON.stringify(body));
  expect(response.status).toBe(500);
  const log = server.logLines.join('');
  expect(log).toContain('"code":"23514"');
  expect(log + response.text).not.toContain('Afraid');
});

test('the database holds no token or password as text', async () => {
  const {server} = fixture;
  const user = await server.createUser();
  const token = await requestMagicLinkToken(server, user.email);
  for (const secret of [token, user.password, ...user.refreshToken.split('.')]) {
    expect(await listTablesContaining(server, secret)).toEqual([]);
    expect(await listTablesContaining(server, Buffer.from(secret).toString('hex'))).toEqual([]);
  }
});
