import {expect} from 'vitest';
import {sharingEndpoints} from '@ridgepace/shared';
import {buildShareRequest} from '../../../../test/builders/sharing.js';

const expectShareOf =
  caller =>
  async (response, {server, request, ...users}) => {
    const rows = await server.queryRows(
      'SELECT id, user_id FROM live_sessions WHERE id = ANY ($1)',
      [[request.existingShare.shareId, response.body.shareId]],
    );
    expect(Object.fromEntries(rows.map(row => [row.id, row.user_id]))).toEqual({
      [request.existingShare.shareId]: users.owner.id,
      [response.body.shareId]: users[caller].id,
    });
    expect(response.body.url).not.toBe(request.existingShare.url);
  };

// A share with the same race id belongs to its caller, and neither reveals nor ends the owner's.
export default {
  createShare: {
    async arrange({server, owner}) {
      const body = buildShareRequest();
      const response = await server.callEndpoint(sharingEndpoints.createShare, {user: owner, body});
      return {body, existingShare: response.body};
    },
    expectOwner: expectShareOf('owner'),
    expectOtherUser: expectShareOf('otherUser'),
  },
};
