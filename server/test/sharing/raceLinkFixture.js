import {
  HOUR_MS,
  MINUTE_MS,
  raceLinkEndpoints,
  roundToMultiple,
  syncEndpoints,
} from '@ridgepace/shared';
import {buildLinkedRace, buildPublication, buildPush} from '../../../test/builders/sharing.js';

export const RACE_ID = 'shared-race';

/** Syncs a 10-hour race, with a limit of 15, that starts in `startOffsetMs`. */
export async function syncRace(
  server,
  {user, raceId = RACE_ID, startOffsetMs = -4 * HOUR_MS} = {},
) {
  user ??= await server.createUser();
  const startMs = roundToMultiple(server.clock.getNowMs() + startOffsetMs, MINUTE_MS);
  const publication = buildPublication({startMs});
  const callAsRunner = async (endpoint, options) =>
    server.callEndpoint(endpoint, {...options, user: await server.addUserSession(user)});
  const pushRecords = (...changes) =>
    callAsRunner(syncEndpoints.pushChanges, {body: buildPush(...changes)});
  await pushRecords(['race', raceId, buildLinkedRace(startMs)]);

  async function createLink(role) {
    const {body} = await callAsRunner(raceLinkEndpoints.createRaceLink, {
      body: {raceId, role, ...publication},
    });
    const shareToken = body.url?.split('#')[1];
    const buildEntries = (...entries) => ({
      shareToken,
      entries: entries.map(entry => ({
        stationId: 'checkpoint-2',
        fieldName: 'arrivalMs',
        timeMs: startMs + 3.5 * HOUR_MS,
        enteredAtMs: server.clock.getNowMs(),
        ...entry,
      })),
    });
    const sendEntries = (...entries) =>
      server.callEndpoint(raceLinkEndpoints.saveCrewEntries, {body: buildEntries(...entries)});
    return {...body, shareToken, buildEntries, sendEntries};
  }

  return {
    ...{user, startMs, publication, callAsRunner, pushRecords, createLink},
    publishPlan: fields =>
      callAsRunner(raceLinkEndpoints.publishRacePlan, {
        params: {raceId},
        body: {...publication, ...fields},
      }),
    revokeLink: ({linkId}) => callAsRunner(raceLinkEndpoints.revokeRaceLink, {params: {linkId}}),
    listRaces: async () => (await callAsRunner(raceLinkEndpoints.listRaceLinks)).body.races,
    async pullPassages() {
      const query = {cursor: 0, knownRevision: 0};
      const {changes} = (await callAsRunner(syncEndpoints.pullChanges, {query})).body;
      return changes.filter(({type}) => type === 'passage').map(({record}) => record);
    },
  };
}
