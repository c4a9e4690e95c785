// cases/<domain>.js default-exports one case for each endpoint of that contract domain, by name:
// - `arrange(scenario)` stores what `owner` needs and returns `{params, query, body}`, plus any values
//   for the assertions. `scenario` is `{server, strava, owner, otherUser}`, with new users each time.
// - `expectOwner`, `expectOtherUser` and `expectAnonymous` take `(response, {...scenario, request})`.
//   `expectAnonymous` defaults to a 401 for an endpoint that needs a user. On a public endpoint,
//   `expectAnyCaller` is the default for all three.
import {contract} from '@ridgepace/shared';
import {createFakeClock} from '../../../dev/fakes/clock.js';
import {startFakeStravaServer} from '../../../dev/fakes/strava/index.js';
import {startTestServer} from '../../../test/support/startTestServer.js';

const caseModules = import.meta.glob('./cases/*.js', {eager: true, import: 'default'});

/** One entry per contract endpoint. `accessCase` is undefined when the endpoint has no case. */
export const accessCases = Object.entries(contract).flatMap(([domain, endpoints]) =>
  Object.entries(endpoints).map(([name, endpoint]) => ({
    title: `${domain}.${name}`,
    endpoint,
    accessCase: caseModules[`./cases/${domain}.js`]?.[name],
  })),
);

export async function startServerWithStrava() {
  const clock = createFakeClock();
  const strava = await startFakeStravaServer({clock});
  const server = await startTestServer({clock, environment: strava.environment});
  return {
    server,
    async arrangeScenario(accessCase, owner) {
      owner ??= await server.createUser();
      const scenario = {server, strava, owner, otherUser: await server.createUser()};
      return {...scenario, request: await accessCase.arrange(scenario)};
    },
    async close() {
      await server.close();
      await strava.close();
    },
  };
}
