import {CodedError, accountEndpoints, authEndpoints} from '@ridgepace/shared';

/** Everything that a runner does with an account. Each action rejects with a CodedError. */
export function createAccountActions({session, logger}) {
  const {callEndpoint} = session.api;
  const getUser = () => session.store.getState().user;
  let pendingConfirmationToken = null;

  async function requestSession(endpoint, body) {
    const response = await callEndpoint(endpoint, {body});
    await session.beginSession({...response, needsOnboarding: response.isNewAccount});
    return response;
  }

  async function requestAccount(endpoint, body) {
    const user = await callEndpoint(endpoint, {body});
    await session.updateSession(user.id, {user});
  }

  const confirmEmail = token => requestAccount(accountEndpoints.confirmEmail, {token});

  /** Never rejects: offline, the stored account stays in use. */
  const reloadAccount = () =>
    requestAccount(accountEndpoints.getAccount).catch(logger.createErrorHandler('account:reload'));

  return {
    signUp: credentials => requestSession(authEndpoints.signUp, credentials),
    async signIn(credentials) {
      const {user} = await requestSession(authEndpoints.signIn, credentials);
      const token = pendingConfirmationToken;
      pendingConfirmationToken = null;
      // After a failure the app still asks for confirmation and offers a new link.
      if (token && !user.isEmailConfirmed)
        await confirmEmail(token).catch(logger.createErrorHandler('account:confirmEmail'));
    },
    sendMagicLink: email => callEndpoint(authEndpoints.sendMagicLink, {body: {email}}),

    /** Resolves to 'signedIn', 'passwordRemoved', 'confirmed', 'signInRequired' or 'alreadySignedIn'. */
    async openEmailLink({purpose, token}) {
      await session.restoreSession();
      if (getUser()?.isEmailConfirmed) return 'alreadySignedIn';
      if (!token) throw new CodedError('emailLinkExpired', 'The link has no token parameter.');
      if (getUser()) {
        await confirmEmail(token);
        return 'confirmed';
      }
      if (purpose === 'confirm-email') {
        pendingConfirmationToken = token;
        return 'signInRequired';
      }
      const {isPasswordRemoved} = await requestSession(authEndpoints.redeemMagicLink, {token});
      return isPasswordRemoved ? 'passwordRemoved' : 'signedIn';
    },

    reloadAccount,
    /** Checks for a confirmation made in a browser. */
    async reloadUnconfirmedAccount() {
      if (getUser()?.isEmailConfirmed === false) await reloadAccount();
    },
    async sendConfirmationLink(email) {
      try {
        await requestAccount(accountEndpoints.sendConfirmationLink, {email});
      } catch (error) {
        if (error.code === 'emailAlreadyConfirmed') await reloadAccount();
        throw error;
      }
    },
    setPassword: password => requestAccount(accountEndpoints.setPassword, {password}),
    completeOnboarding: () => session.updateSession(getUser().id, {needsOnboarding: false}),
    signOut: () => session.endSession('signedOut'),

    /** After a lost response the next request ends the session, and `checkAccounts` erases the phone. */
    async deleteAccount() {
      session.requireNoDeferral();
      await callEndpoint(accountEndpoints.deleteAccount);
      await session.endSession('deleted');
    },
  };
}
