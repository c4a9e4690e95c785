import {describe, expect, test} from 'vitest';
import {DAY_MS, HOUR_MS, MINUTE_MS, stravaEndpoints} from '@ridgepace/shared';
import {setUpStravaFixture} from '../../../test/support/setUpStravaFixture.js';
import {
  followCallback,
  linkStravaAthlete,
  obtainCallbackQuery,
  obtainTicket,
} from '../../../test/support/stravaAuthorization.js';
import {runStravaMaintenance} from '../../src/services/strava/index.js';

const fixture = setUpStravaFixture();
const {callAsUser} = fixture;

const createAnswer = fields => ({
  athleteId: fixture.strava.controls.createStravaAthlete([]),
  ...fields,
});
const linkAthlete = options => linkStravaAthlete(fixture, fixture.user, options);
const getLink = async query => (await callAsUser(stravaEndpoints.getLink, {query})).body;
const runMaintenance = () => runStravaMaintenance(fixture.server.context);
const listActivities = () =>
  callAsUser(stravaEndpoints.listActivities, {query: {afterS: 0, beforeS: 1, page: 1}});

describe('authorization', () => {
  test('a state works once, and not after 30 minutes', async () => {
    const refusal = {error: 'stravaAuthorizationInvalid'};
    const query = await obtainCallbackQuery(fixture, fixture.user, createAnswer());
    const lateQuery = await obtainCallbackQuery(fixture, fixture.user, createAnswer());
    expect(await followCallback(fixture.server, {...query, state: 'unknown'})).toEqual(refusal);
    expect(await followCallback(fixture.server, query)).toEqual({
      ticket: expect.not.stringContaining(query.code),
    });
    expect(await followCallback(fixture.server, query)).toEqual(refusal);
    await fixture.advanceTime(31 * MINUTE_MS);
    expect(await followCallback(fixture.server, lateQuery)).toEqual(refusal);
  });

  test('a ticket works once, unaltered, and not after 10 minutes', async () => {
    const redeemTicket = async ticket =>
      (await callAsUser(stravaEndpoints.createLink, {body: {ticket}})).status;
    const ticket = await obtainTicket(fixture, fixture.user, createAnswer());
    const lateTicket = await obtainTicket(fixture, fixture.user, createAnswer());
    expect(await redeemTicket(ticket.slice(0, -4))).toBe(400);
    expect(await redeemTicket('v1.')).toBe(400);
    expect(await redeemTicket(ticket)).toBe(200);
    expect(await redeemTicket(ticket)).toBe(400);
    await fixture.advanceTime(11 * MINUTE_MS);
    expect(await redeemTicket(lateTicket)).toBe(400);
  });

  test.each([
    [{isDenied: true}, {error: 'stravaAccessDenied'}],
    [{scopes: []}, {error: 'stravaScopeMissing'}],
    [{scopes: ['activity:read']}, {ticket: expect.any(String)}],
  ])('the answer %o leads to its app link', async (answer, expected) => {
    const query = await obtainCallbackQuery(fixture, fixture.user, createAnswer(answer));
    expect(await followCallback(fixture.server, query)).toEqual(expected);
  });

  test('no Strava secret is readable in the database or the log', async () => {
    const {grant} = await linkAthlete();
    fixture.strava.controls.setStravaOutage('serverError');
    await listActivities();
    const {STRAVA_CLIENT_SECRET, STRAVA_WEBHOOK_VERIFY_TOKEN} = fixture.strava.environment;
    const rows = await fixture.server.queryRows('SELECT * FROM strava_links');
    const text = JSON.stringify([rows, fixture.server.logLines]);
    for (const secret of [
      grant.accessToken,
      grant.refreshToken,
      STRAVA_CLIENT_SECRET,
      STRAVA_WEBHOOK_VERIFY_TOKEN,
    ]) {
      expect(text).not.toContain(secret);
    }
  });

  test('linking again keeps the same athlete authorized, and revokes a replaced one', async () => {
    const athlete = await linkAthlete();
    await linkAthlete({athleteId: athlete.id});
    expect((await listActivities()).status).toBe(200);
    await linkAthlete();
    expect(athlete.grant).toBeNull();
  });

  test('an athlete who links another account leaves the first', async () => {
    const athlete = await linkAthlete();
    await linkStravaAthlete(fixture, await fixture.server.createUser(), {athleteId: athlete.id});
    expect(await getLink()).toMatchObject({status: 'revoked', athleteId: null});
    await callAsUser(stravaEndpoints.deleteLink);
    expect(athlete.grant).not.toBeNull();
  });
});

describe('a disconnection during a Strava outage', () => {
  async function disconnectDuringOutage() {
    const athlete = await linkAthlete();
    fixture.strava.controls.setStravaOutage('serverError');
    expect((await callAsUser(stravaEndpoints.deleteLink)).status).toBe(200);
    expect((await getLink()).status).toBe('disconnected');
    fixture.strava.controls.setStravaOutage(null);
    await fixture.advanceTime(HOUR_MS);
    return athlete;
  }

  test('is revoked later', async () => {
    const athlete = await disconnectDuringOutage();
    expect(athlete.grant).not.toBeNull();
    await runMaintenance();
    expect(athlete.grant).toBeNull();
    expect(await fixture.server.queryRows('SELECT FROM strava_pending_revocations')).toEqual([]);
  });

  test('does not revoke a newer link', async () => {
    await linkAthlete({athleteId: (await disconnectDuringOutage()).id});
    await runMaintenance();
    expect((await listActivities()).status).toBe(200);
  });
});

describe('the webhook', () => {
  const sendEvent = (body, secret = fixture.strava.environment.STRAVA_WEBHOOK_VERIFY_TOKEN) =>
    fixture.server.callEndpoint(stravaEndpoints.receiveWebhookEvent, {params: {secret}, body});

  test('refuses a wrong secret or verify token', async () => {
    expect((await sendEvent({object_type: 'activity'}, 'wrong')).status).toBe(403);
    const response = await fixture.server.callEndpoint(stravaEndpoints.verifyWebhook, {
      params: {secret: fixture.strava.environment.STRAVA_WEBHOOK_VERIFY_TOKEN},
      query: {'hub.verify_token': 'wrong', 'hub.challenge': 'challenge'},
    });
    expect(response.status).toBe(403);
  });

  test('reports each changed activity once without calling Strava, up to ten', async () => {
    const {controls} = fixture.strava;
    const athlete = await linkAthlete();
    const addActivity = () => controls.addStravaActivity(athlete.id, {startMs: 0});
    const [firstId, secondId] = [await addActivity(), await addActivity()];
    await controls.deleteStravaActivity(athlete.id, firstId);
    expect(await getLink()).toMatchObject({
      hasWebhook: true,
      revision: 3,
      changedActivityIds: [secondId, firstId],
    });
    expect((await getLink({revision: 3})).changedActivityIds).toEqual([]);

    for (let index = 0; index < 11; index++) await addActivity();
    expect((await getLink({revision: 3})).changedActivityIds).toBeNull();
    expect(athlete.requestedUrls).toEqual([]);
  });

  test('ends a link only when the API confirms the revocation', async () => {
    const athlete = await linkAthlete();
    await sendEvent({
      object_type: 'athlete',
      owner_id: Number(athlete.id),
      updates: {authorized: 'false'},
    });
    expect((await getLink()).status).toBe('connected');
    expect(athlete.requestedUrls).toEqual(['/athlete']);

    await fixture.strava.controls.revokeStravaAccess(athlete.id);
    await runMaintenance();
    expect(
      await fixture.server.queryRows(
        'SELECT status, athlete_id, encrypted_tokens FROM strava_links WHERE user_id = $1',
        [fixture.user.id],
      ),
    ).toEqual([{status: 'revoked', athlete_id: null, encrypted_tokens: null}]);
  });

  test('a revocation that it missed ends the link 21 days after the link expired', async () => {
    await fixture.strava.controls.revokeStravaAccess((await linkAthlete()).id, {isSilent: true});
    await listActivities();
    for (const [dayCount, expectedStatus] of [
      [20, 'expired'],
      [2, 'revoked'],
    ]) {
      await fixture.advanceTime(dayCount * DAY_MS);
      await runMaintenance();
      expect((await getLink()).status).toBe(expectedStatus);
    }
  });

  test('replaces its own outdated subscription, but not that of another server', async () => {
    await linkAthlete();
    const {state} = fixture.strava;
    const callbackUrl = state.subscription.callback_url;
    const otherServerUrl = callbackUrl.replace('/api/', '/staging/api/');
    for (const [subscribedUrl, expectedUrl] of [
      [otherServerUrl, otherServerUrl],
      [`${callbackUrl}-old`, callbackUrl],
    ]) {
      state.subscription.callback_url = subscribedUrl;
      await fixture.advanceTime(DAY_MS);
      await runMaintenance();
      expect(state.subscription.callback_url).toBe(expectedUrl);
      expect((await getLink()).hasWebhook).toBe(expectedUrl === callbackUrl);
    }
  });
});
