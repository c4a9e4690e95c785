import {expect} from 'vitest';
import {getAccount, requestMagicLinkToken, signIn} from '../../account/accountRequests.js';

const NEW_PASSWORD = 'replacement-secret';

const revertConfirmations = ({server, owner, otherUser}) =>
  server.queryRows('UPDATE users SET email_confirmed_at = NULL WHERE id IN ($1, $2)', [
    owner.id,
    otherUser.id,
  ]);

const getOwnerSignInStatus = async ({server, owner}) =>
  (await signIn(server, {email: owner.email, password: NEW_PASSWORD})).status;

async function listRemainingUserIds({server, owner, otherUser}) {
  const sql = 'SELECT id FROM users WHERE id IN ($1, $2)';
  return (await server.queryRows(sql, [owner.id, otherUser.id])).map(row => row.id);
}

export default {
  getAccount: {
    arrange: () => ({}),
    expectOwner: (response, {owner}) => expect(response.body.email).toBe(owner.email),
    expectOtherUser: (response, {otherUser}) => expect(response.body.email).toBe(otherUser.email),
  },
  deleteAccount: {
    arrange: () => ({}),
    expectOwner: async (response, scenario) =>
      expect(await listRemainingUserIds(scenario)).toEqual([scenario.otherUser.id]),
    expectOtherUser: async (response, scenario) =>
      expect(await listRemainingUserIds(scenario)).toEqual([scenario.owner.id]),
  },
  setPassword: {
    arrange: ({owner}) => ({body: {password: NEW_PASSWORD, currentPassword: owner.password}}),
    expectOwner: async (response, scenario) =>
      expect(await getOwnerSignInStatus(scenario)).toBe(200),
    expectOtherUser: async (response, scenario) =>
      expect(await getOwnerSignInStatus(scenario)).toBe(403),
  },
  sendConfirmationLink: {
    async arrange(scenario) {
      await revertConfirmations(scenario);
      return {body: {email: scenario.owner.email}};
    },
    async expectOwner(response, {server, owner}) {
      expect((await server.mail.takeMessage(owner.email)).url).toContain('confirm-email');
    },
    expectOtherUser: response => expect(response.body.error.code).toBe('emailTaken'),
  },
  confirmEmail: {
    async arrange(scenario) {
      await revertConfirmations(scenario);
      return {body: {token: await requestMagicLinkToken(scenario.server, scenario.owner.email)}};
    },
    expectOwner: response => expect(response.body.isEmailConfirmed).toBe(true),
    async expectOtherUser(response, {server, owner, otherUser}) {
      expect(response.body.error.code).toBe('emailLinkMismatch');
      for (const user of [owner, otherUser]) {
        expect((await getAccount(server, user)).isEmailConfirmed).toBe(false);
      }
    },
  },
};
