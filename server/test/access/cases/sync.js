import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {syncEndpoints} from '@ridgepace/shared';
import {buildRace} from '../../../../test/builders/records.js';

const CHUNK_PARAMS = {blobId: randomUUID(), chunkIndex: 0};

function buildPushBody(name) {
  const edits = {name: {writerId: randomUUID(), sequence: 1}};
  return {
    changes: [{type: 'race', id: 'race', record: buildRace({id: 'race', name}), edits}],
    knownRevision: 0,
  };
}

/** Stores a race and a chunk for the owner, and returns `request`. */
async function arrangeOwnerData({server, owner: user}, request) {
  await server.callEndpoint(syncEndpoints.pushChanges, {user, body: buildPushBody('Original')});
  await server.callEndpoint(syncEndpoints.uploadChunk, {
    user,
    params: CHUNK_PARAMS,
    body: {text: 'original'},
  });
  return request;
}

async function readOwnerRaceName({server, owner: user}) {
  const {body} = await server.callEndpoint(syncEndpoints.pullChanges, {
    user,
    query: {cursor: 0, knownRevision: 0},
  });
  return body.changes[0].record.name;
}

async function readOwnerChunk({server, owner: user, request: {params}}) {
  return (await server.callEndpoint(syncEndpoints.downloadChunk, {user, params})).body.text;
}

export default {
  getProtocol: {
    arrange: () => ({}),
    expectAnyCaller: response => expect(response.body).toEqual({version: 2}),
  },
  pushChanges: {
    arrange: scenario => arrangeOwnerData(scenario, {body: buildPushBody('Renamed')}),
    expectOwner: (response, scenario) =>
      expect(readOwnerRaceName(scenario)).resolves.toBe('Renamed'),
    expectOtherUser: (response, scenario) =>
      expect(readOwnerRaceName(scenario)).resolves.toBe('Original'),
  },
  pullChanges: {
    arrange: scenario => arrangeOwnerData(scenario, {query: {cursor: 0, knownRevision: 0}}),
    expectOwner: response =>
      expect(response.body.changes).toMatchObject([{record: {name: 'Original'}}]),
    expectOtherUser: response => expect(response.body.changes).toEqual([]),
  },
  uploadChunk: {
    arrange: () => ({params: CHUNK_PARAMS, body: {text: 'uploaded'}}),
    expectOwner: (response, scenario) => expect(readOwnerChunk(scenario)).resolves.toBe('uploaded'),
    expectOtherUser: (response, scenario) =>
      expect(readOwnerChunk(scenario)).resolves.toBeUndefined(),
  },
  downloadChunk: {
    arrange: scenario => arrangeOwnerData(scenario, {params: CHUNK_PARAMS}),
    expectOwner: response => expect(response.body.text).toBe('original'),
    expectOtherUser: response => expect(response.status).toBe(404),
  },
};
