import {stravaEndpoints} from '@ridgepace/shared';

const parseQuery = url => Object.fromEntries(new URL(url).searchParams);

/** Starts an authorization as `user` and resolves to the query of Strava's redirect for `answer`. */
export async function obtainCallbackQuery({server, strava}, user, answer) {
  const {body} = await server.callEndpoint(stravaEndpoints.startAuthorization, {user});
  return parseQuery(
    strava.controls.answerStravaConsent(body.authorizationUrl, {
      scopes: ['activity:read_all'],
      ...answer,
    }),
  );
}

/** Sends `query` to the callback and resolves to the parameters of the app link. */
export async function followCallback(server, query) {
  const {headers} = await server.callEndpoint(stravaEndpoints.receiveCallback, {query});
  return parseQuery(headers.location);
}

export async function obtainTicket(fixture, user, answer) {
  const query = await obtainCallbackQuery(fixture, user, answer);
  return (await followCallback(fixture.server, query)).ticket;
}

/** Links `user` to `athleteId`, or to a new athlete with `activities`. Resolves to the fake's athlete. */
export async function linkStravaAthlete(fixture, user, {activities = [], ...answer} = {}) {
  const {server, strava} = fixture;
  const athleteId = answer.athleteId ?? strava.controls.createStravaAthlete(activities);
  const ticket = await obtainTicket(fixture, user, {...answer, athleteId});
  const {status} = await server.callEndpoint(stravaEndpoints.createLink, {user, body: {ticket}});
  if (status !== 200) throw new Error(`createLink answered with status ${status}.`);
  return strava.state.athletes.get(athleteId);
}
