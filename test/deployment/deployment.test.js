import {randomBytes} from 'node:crypto';
import request from 'supertest';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {startFakeMailServer} from '../../dev/fakes/mailServer.js';
import {generateEmail} from '../../server/test/account/accountRequests.js';
import {connectSocket, pollValue} from '../../server/test/sharing/sharingFixture.js';
import {buildPositionBatch, buildShareRequest} from '../builders/sharing.js';
import {runCommand, startDeployment} from './startDeployment.js';

const PROCESS_INDEXES = [0, 1];

let mail, deployment;
beforeAll(async () => {
  mail = await startFakeMailServer();
  deployment = await startDeployment(mail.environment);
});
afterAll(() => Promise.all([deployment?.close(), mail.close()]));

const getStatus = async (urlPath, accessToken = '') =>
  (
    await request(deployment.url)
      .get(urlPath)
      .auth(accessToken, {type: 'bearer'})
      .ca(deployment.certificate)
  ).status;
const postJson = (urlPath, body) =>
  request(deployment.url).post(urlPath).ca(deployment.certificate).send(body);
const connectClient = auth => connectSocket(deployment.url, auth, deployment.socketOptions);

async function signUpAndShare() {
  const credentials = {email: generateEmail(), password: 'deployment-password'};
  const {accessToken} = (await postJson('/api/auth/sign-up', credentials)).body;
  const {body} = await postJson('/api/shares', buildShareRequest()).auth(accessToken, {
    type: 'bearer',
  });
  return {...body, credentials, accessToken, shareToken: new URL(body.url).hash.slice(1)};
}

async function expectRevoked({accessToken, shareToken, credentials}) {
  await expect(connectClient({shareToken})).rejects.toMatchObject({data: {code: 'shareEnded'}});
  expect(await getStatus('/api/account', accessToken)).toBe(401);
  expect((await postJson('/api/auth/sign-in', credentials)).status).toBe(200);
}

test('the end of a share reaches followers on both processes', async () => {
  const {shareId, accessToken, shareToken} = await signUpAndShare();
  const runner = await connectClient({accessToken});
  const reasons = [];
  for (let index = 0; index < 4; index++) {
    (await connectClient({shareToken})).on('ended', ({reason}) => reasons.push(reason));
  }
  expect(await runner.emitWithAck('position', buildPositionBatch(shareId, [1]))).toEqual({
    lastSequence: 1,
  });
  await runner.emitWithAck('stop', {shareId, reason: 'finished'});
  await pollValue(() => reasons).toEqual(Array(4).fill('finished'));
});

test('the server, not the proxy, refuses a large body', async () => {
  const {body} = await postJson('/api/auth/sign-in', {email: 'a'.repeat(2e6)});
  expect(body.error.code).toBe('bodyTooLarge');
});

test('requests succeed while the processes restart in turn', async () => {
  for (const index of PROCESS_INDEXES) {
    expect(await deployment.stopProcess(index)).toBe(0);
    const responses = await Promise.all(
      Array.from({length: 10}, () => postJson('/api/auth/sign-out', {refreshToken: 'unknown'})),
    );
    expect(responses.map(response => response.status)).toEqual(Array(10).fill(200));
    await deployment.startProcess(index);
  }
});

test('an outage logs no URL, and the restored dump revives no link or session', async () => {
  const share = await signUpAndShare();
  const restoreDatabase = await deployment.backUpDatabase();
  expect(await Promise.all(PROCESS_INDEXES.map(deployment.stopProcess))).toEqual([0, 0]);
  const secret = randomBytes(16).toString('hex');
  const webhookPath = `/api/strava/webhook/${secret}`;
  expect((await postJson(webhookPath, {})).status).toBe(502);
  expect((await postJson(webhookPath, {padding: 'a'.repeat(5e6)})).status).toBe(413);
  expect(await getStatus(`/api/strava/callback?code=${secret}`)).toBe(502);
  await pollValue(deployment.readProxyLogs).toContain('GET 502');
  expect(deployment.readProxyLogs()).not.toContain(secret);

  await restoreDatabase();
  await Promise.all(PROCESS_INDEXES.map(deployment.startProcess));
  await expectRevoked(share);
  const outputs = deployment.processes.map(server => server.getOutput());
  expect(outputs.filter(output => output.includes('restore detected'))).toHaveLength(1);
});

test('credentials:revoke ends every link and session', async () => {
  const share = await signUpAndShare();
  await runCommand('npm', ['run', 'credentials:revoke'], {
    env: {...process.env, ...deployment.environment},
  });
  await expectRevoked(share);
});
