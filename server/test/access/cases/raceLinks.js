import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {RACE_ID, syncRace} from '../../sharing/raceLinkFixture.js';

const arrangeWithLink =
  buildRequest =>
  async ({server, owner}) => {
    const race = await syncRace(server, {user: owner});
    const link = await race.createLink('crew');
    return {race, link, ...buildRequest(race, link)};
  };

/** The caller learns nothing of the owner's links, which stay as they were. */
async function expectOtherUser(response, {request: {race, link}}) {
  expect(response.body.races ?? []).toEqual([]);
  expect(await race.listRaces()).toEqual(link.races);
}

export default {
  listRaceLinks: {
    arrange: arrangeWithLink(() => ({})),
    expectOwner(response, {request: {link}}) {
      expect(response.body.races).toMatchObject([{raceId: RACE_ID, links: [{id: link.linkId}]}]);
      expect(response.text).not.toContain(link.shareToken);
    },
    expectOtherUser,
  },
  createRaceLink: {
    arrange: arrangeWithLink(race => ({
      body: {raceId: RACE_ID, role: 'family', ...race.publication},
    })),
    expectOwner: response =>
      expect(response.body.races).toMatchObject([{links: [{role: 'crew'}, {role: 'family'}]}]),
    expectOtherUser,
  },
  revokeRaceLink: {
    arrange: arrangeWithLink((race, {linkId}) => ({params: {linkId}})),
    expectOwner: async (response, {request}) => expect(await request.race.listRaces()).toEqual([]),
    expectOtherUser,
  },
  publishRacePlan: {
    arrange: arrangeWithLink(({publication}) => ({
      params: {raceId: RACE_ID},
      body: {...publication, source: {...publication.source, digest: randomUUID()}},
    })),
    expectOwner: (response, {request}) =>
      expect(response.body.races[0].source).toEqual(request.body.source),
    expectOtherUser,
  },
  // The token alone decides whose race receives the entry.
  saveCrewEntries: {
    arrange: arrangeWithLink((race, link) => ({body: link.buildEntries({})})),
    expectAnyCaller: async (response, {request}) =>
      expect(await request.race.pullPassages()).toMatchObject([{source: 'crew'}]),
  },
};
