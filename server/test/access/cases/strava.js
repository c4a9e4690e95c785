import {expect} from 'vitest';
import {
  linkStravaAthlete,
  obtainCallbackQuery,
  obtainTicket,
} from '../../../../test/support/stravaAuthorization.js';

const RUN = {start_date: '2026-05-01T07:00:00Z', streams: {time: [0, 60], distance: [0, 200]}};

async function linkOwner(scenario) {
  const athlete = await linkStravaAthlete(scenario, scenario.owner, {activities: [RUN]});
  const [activityId] = athlete.activities.keys();
  return {athlete, params: {activityId}};
}

const createAnswer = ({strava}) => ({athleteId: strava.controls.createStravaAthlete([])});
const getSecret = ({strava}) => strava.environment.STRAVA_WEBHOOK_VERIFY_TOKEN;

/** Expects that, of the scenario's two users, exactly `callers` have a row in `tableName`. */
const expectRowsOf = (tableName, callers) => async (response, scenario) => {
  const rows = await scenario.server.queryRows(
    `SELECT user_id FROM ${tableName} WHERE user_id IN ($1, $2)`,
    [scenario.owner.id, scenario.otherUser.id],
  );
  expect(rows.map(row => row.user_id)).toEqual(callers.map(caller => scenario[caller].id));
};

const expectNotLinked = ({status, body}) =>
  expect([status, body.error.code]).toEqual([409, 'stravaLinkExpired']);

export default {
  getLink: {
    arrange: linkOwner,
    expectOwner: ({body}, {request}) =>
      expect(body).toMatchObject({status: 'connected', athleteId: request.athlete.id}),
    expectOtherUser: ({body}) =>
      expect(body).toMatchObject({status: 'disconnected', athleteId: null}),
  },
  startAuthorization: {
    arrange: () => ({}),
    expectOwner: expectRowsOf('strava_authorization_states', ['owner']),
    expectOtherUser: expectRowsOf('strava_authorization_states', ['otherUser']),
  },
  receiveCallback: {
    arrange: async scenario => ({
      query: await obtainCallbackQuery(scenario, scenario.owner, createAnswer(scenario)),
    }),
    async expectAnyCaller(response, scenario) {
      expect(response.headers.location).toMatch(/^ridgepace:\/\/strava\?ticket=/);
      await expectRowsOf('strava_links', [])(response, scenario);
    },
  },
  createLink: {
    arrange: async scenario => ({
      body: {ticket: await obtainTicket(scenario, scenario.owner, createAnswer(scenario))},
    }),
    expectOwner: expectRowsOf('strava_links', ['owner']),
    async expectOtherUser(response, scenario) {
      expect(response.body.error.code).toBe('stravaAuthorizationInvalid');
      await expectRowsOf('strava_links', [])(response, scenario);
    },
  },
  deleteLink: {
    arrange: linkOwner,
    expectOwner: expectRowsOf('strava_links', []),
    expectOtherUser: expectRowsOf('strava_links', ['owner']),
  },
  listActivities: {
    arrange: async scenario => ({
      ...(await linkOwner(scenario)),
      query: {afterS: 0, beforeS: 2_000_000_000, page: 1},
    }),
    expectOwner: ({body}) => expect(body.activities).toHaveLength(1),
    expectOtherUser: expectNotLinked,
  },
  getActivity: {
    async arrange(scenario) {
      await linkStravaAthlete(scenario, scenario.otherUser);
      return linkOwner(scenario);
    },
    expectOwner: ({body}) => expect(body.activities).toHaveLength(1),
    expectOtherUser: ({body}) => expect(body.activities).toEqual([]),
  },
  getActivitySeries: {
    arrange: linkOwner,
    expectOwner: ({body}) => expect(body.series.distancesM).toEqual([0, 200]),
    expectOtherUser: expectNotLinked,
  },
  verifyWebhook: {
    arrange: scenario => ({
      params: {secret: getSecret(scenario)},
      query: {'hub.verify_token': getSecret(scenario), 'hub.challenge': '15f7d1a91c1f'},
    }),
    expectAnyCaller: ({body}) => expect(body).toEqual({'hub.challenge': '15f7d1a91c1f'}),
  },
  receiveWebhookEvent: {
    async arrange(scenario) {
      const {athlete, params} = await linkOwner(scenario);
      return {
        params: {secret: getSecret(scenario)},
        body: {object_type: 'activity', object_id_str: params.activityId, owner_id_str: athlete.id},
      };
    },
    expectAnyCaller: expectRowsOf('strava_activity_changes', ['owner']),
  },
};
