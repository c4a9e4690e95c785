import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {accessCases, startServerWithStrava} from './accessCases.js';

const ASSERTION_NAMES = {
  owner: 'expectOwner',
  otherUser: 'expectOtherUser',
  anonymous: 'expectAnonymous',
};

let fixture;
beforeAll(async () => {
  fixture = await startServerWithStrava();
});
afterAll(() => fixture.close());

function expectUnauthorized(response) {
  expect([response.status, response.body.error.code]).toEqual([401, 'invalidAccessToken']);
}

describe.each(accessCases)('$title', ({endpoint, accessCase}) => {
  test.each(Object.keys(ASSERTION_NAMES))('as %s', async caller => {
    const defaultAssertion =
      endpoint.access === 'public'
        ? accessCase?.expectAnyCaller
        : {anonymous: expectUnauthorized}[caller];
    const expectResponse = accessCase?.[ASSERTION_NAMES[caller]] ?? defaultAssertion;
    if (!expectResponse) throw new Error(`The endpoint has no ${ASSERTION_NAMES[caller]} case.`);

    expect.hasAssertions();
    const scenario = await fixture.arrangeScenario(accessCase);
    const response = await fixture.server.callEndpoint(endpoint, {
      ...scenario.request,
      user: scenario[caller],
    });
    await expectResponse(response, scenario);
  });
});
