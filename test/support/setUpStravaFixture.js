import {afterAll, beforeAll, beforeEach} from 'vitest';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@ridgepace/shared';
import {createFakeClock} from '../../dev/fakes/clock.js';
import {startFakeStravaServer} from '../../dev/fakes/strava/index.js';
import {startTestServer} from './startTestServer.js';

/** Returns `{server, strava, clock, user}`. Each test has a new user and starts at 12:01 UTC on a new day. */
export function setUpStravaFixture() {
  const clock = createFakeClock();
  const fixture = {
    clock,
    callAsUser: (endpoint, request) =>
      fixture.server.callEndpoint(endpoint, {...request, user: fixture.user}),
    /** Also signs the user in again, because the access token expires. */
    async advanceTime(durationMs) {
      clock.advanceTime(durationMs);
      fixture.user = await fixture.server.addUserSession(fixture.user);
    },
  };

  beforeAll(async () => {
    fixture.strava = await startFakeStravaServer({clock});
    fixture.server = await startTestServer({clock, environment: fixture.strava.environment});
  });
  beforeEach(async () => {
    clock.setNowMs(Math.ceil(clock.getNowMs() / DAY_MS) * DAY_MS + 12 * HOUR_MS + MINUTE_MS);
    fixture.strava.controls.setStravaOutage(null);
    fixture.user = await fixture.server.createUser();
  });
  afterAll(async () => {
    await fixture.server.close();
    fixture.strava.close();
  });
  return fixture;
}
