import {authEndpoints} from '@ridgepace/shared';
import {expect, it, onTestFinished} from 'vitest';
import {findFreePort} from '../../dev/backend/findFreePort.js';
import {seedTestAccount} from '../../dev/seed/seedTestAccount.js';
import {TEST_LOGIN} from '../../dev/seed/testLogin.js';
import {launchPhone} from '../support/launchPhone.js';
import {startTestServer} from '../support/startTestServer.js';

it('gives the test login its races once, also after a failed first start', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const {context} = server;
  const stoppedServerUrl = `http://127.0.0.1:${await findFreePort()}`;
  await expect(seedTestAccount({context, serverUrl: stoppedServerUrl})).rejects.toMatchObject({
    code: 'network',
  });
  const countRankingTimes = async () =>
    (await server.queryRows('SELECT FROM community_times')).length;
  await seedTestAccount({context, serverUrl: server.url});
  const timeCount = await countRankingTimes();
  await seedTestAccount({context, serverUrl: server.url});
  expect(await countRankingTimes()).toBe(timeCount);

  const {body} = await server.callEndpoint(authEndpoints.signIn, {body: TEST_LOGIN});
  const {runtime, stopApp} = await launchPhone({server, user: {...body, ...body.user}});
  onTestFinished(stopApp);
  await runtime.sync.syncNow();
  // Two coming races and four past ones.
  expect(runtime.database.listRecords('race')).toHaveLength(6);
});
