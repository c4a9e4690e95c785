import {randomBytes, randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {rankingEndpoints} from '@ridgepace/shared';

async function uploadOwnerTime({server, owner}) {
  const raceKey = `${randomBytes(6).toString('hex')}:2026`;
  const request = {
    params: {rowId: randomUUID()},
    body: {raceKey, finishS: 7200, terrainClass: 'flat'},
  };
  await server.callEndpoint(rankingEndpoints.saveTime, {...request, user: owner});
  return {...request, raceKey};
}

// A row has no owner. Its random id authorises changes, and no response may reveal that id.
const expectForAnyUser = expectResponse => ({
  expectOwner: expectResponse,
  expectOtherUser: expectResponse,
});

const expectStoredTimes = expectedRows =>
  expectForAnyUser(async (response, {server, request}) => {
    const sql = 'SELECT finish_s FROM community_times WHERE race_key = $1';
    expect(await server.queryRows(sql, [request.raceKey])).toEqual(expectedRows);
  });

export default {
  saveTime: {
    async arrange(scenario) {
      const request = await uploadOwnerTime(scenario);
      return {...request, body: {...request.body, finishS: 7260}};
    },
    ...expectStoredTimes([{finish_s: 7260}]),
  },
  deleteTime: {arrange: uploadOwnerTime, ...expectStoredTimes([])},
  getSummary: {
    async arrange(scenario) {
      const {raceKey, params} = await uploadOwnerTime(scenario);
      return {query: {raceKey}, rowId: params.rowId};
    },
    ...expectForAnyUser((response, {request}) => {
      expect(response.body.totalCount).toBe(1);
      expect(response.text).not.toContain(request.rowId);
    }),
  },
  listSimilarRaces: {
    arrange: async scenario => ({query: {raceKey: (await uploadOwnerTime(scenario)).raceKey}}),
    ...expectForAnyUser((response, {request}) =>
      expect(response.body).toEqual({
        races: [{name: request.query.raceKey.split(':')[0], timeCount: 1}],
      }),
    ),
  },
  listTimes: {
    arrange: async scenario => ({
      query: {raceKey: (await uploadOwnerTime(scenario)).raceKey, pageIndex: 0},
    }),
    ...expectForAnyUser(response =>
      expect(response.body).toEqual({times: [{position: 1, finishS: 7200}]}),
    ),
  },
};
