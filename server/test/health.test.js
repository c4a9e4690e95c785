import {afterAll, beforeAll, expect, test} from 'vitest';
import {systemEndpoints} from '@ridgepace/shared';
import {startTestServer} from '../../test/support/startTestServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('the health route answers without authentication', async () => {
  const response = await server.callEndpoint(systemEndpoints.getHealth);
  expect(response.body).toEqual({status: 'ok'});
});
