import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {accountEndpoints} from '@ridgepace/shared';
import {
  getAccount,
  requestDeletionToken,
  requestMagicLinkToken,
  signInByLink,
  signUpUser,
} from '../../account/accountRequests.js';

const arrangeDeletionLink = async ({server, owner}) => ({
  body: {token: await requestDeletionToken(server, owner.email)},
});

// These endpoints act on the credential in the body. The caller's access token must change nothing.
export default {
  signUp: {
    arrange: () => ({body: {email: `${randomUUID()}@ridgepace.test`, password: 'sign-up-secret'}}),
    expectAnyCaller(response, {owner, otherUser, request}) {
      expect(response.body.user.email).toBe(request.body.email);
      expect([owner.id, otherUser.id]).not.toContain(response.body.user.id);
    },
  },
  signIn: {
    arrange: ({owner: {email, password}}) => ({body: {email, password}}),
    expectAnyCaller: (response, {owner}) => expect(response.body.user.id).toBe(owner.id),
  },
  sendMagicLink: {
    arrange: ({owner}) => ({body: {email: owner.email}}),
    async expectAnyCaller(response, {server, owner}) {
      expect(response.body).toEqual({});
      expect((await server.mail.takeMessage(owner.email)).token).toHaveLength(43);
    },
  },
  redeemMagicLink: {
    arrange: async ({server, owner}) => ({
      body: {token: await requestMagicLinkToken(server, owner.email)},
    }),
    expectAnyCaller: (response, {owner}) => expect(response.body.user.id).toBe(owner.id),
  },
  confirmEmailWithPassword: {
    async arrange({server}) {
      const newUser = await signUpUser(server);
      return {body: {token: newUser.confirmationToken, password: newUser.password}, newUser};
    },
    async expectAnyCaller(response, {server, request}) {
      expect(response.body).toEqual({});
      expect((await getAccount(server, request.newUser)).isEmailConfirmed).toBe(true);
    },
  },
  refreshSession: {
    arrange: ({owner}) => ({body: {refreshToken: owner.refreshToken}}),
    async expectAnyCaller(response, {server, owner}) {
      expect((await getAccount(server, response.body)).id).toBe(owner.id);
    },
  },
  signOut: {
    async arrange({server, owner}) {
      const session = await server.addUserSession(owner);
      return {body: {refreshToken: session.refreshToken}, session};
    },
    async expectAnyCaller(response, {server, owner, otherUser, request}) {
      const responses = await Promise.all(
        [request.session, owner, otherUser].map(user =>
          server.callEndpoint(accountEndpoints.getAccount, {user}),
        ),
      );
      expect(responses.map(({status}) => status)).toEqual([401, 200, 200]);
    },
  },
  getAppLinkPrefix: {
    arrange: () => ({}),
    expectAnyCaller: response => expect(response.body).toEqual({appLinkPrefix: 'ridgepace://'}),
  },
  sendDeletionLink: {
    arrange: ({owner}) => ({body: {email: owner.email}}),
    async expectAnyCaller(response, {server, owner}) {
      expect(response.body).toEqual({});
      expect((await getAccount(server, owner)).id).toBe(owner.id);
    },
  },
  getDeletionLinkRecipient: {
    arrange: arrangeDeletionLink,
    expectAnyCaller: (response, {owner}) => expect(response.body).toEqual({email: owner.email}),
  },
  redeemDeletionLink: {
    arrange: arrangeDeletionLink,
    async expectAnyCaller(response, {server, owner, otherUser}) {
      expect((await getAccount(server, owner)).error.code).toBe('invalidAccessToken');
      expect((await getAccount(server, otherUser)).id).toBe(otherUser.id);
    },
  },
  getAccountStatus: {
    arrange: ({owner}) => ({body: {userId: owner.id}}),
    expectAnyCaller: response =>
      expect(response.body).toEqual({
        isActive: true,
        isDeleted: false,
        isClaimed: false,
        hasCreatorPassword: false,
      }),
  },
  verifyCreator: {
    async arrange({server}) {
      const {id, email, password} = await signUpUser(server);
      await signInByLink(server, email);
      return {body: {userId: id, password}};
    },
    expectAnyCaller: response => expect(response.body).toEqual({}),
  },
};
