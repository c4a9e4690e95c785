import {CodedError, accountEndpoints, authEndpoints} from '@ridgepace/shared';

/** Everything that a runner does with an account. Each action rejects with a CodedError. */
export function createAccountActions({session, services: {clock, logger}, getRuntime}) {
  const {callEndpoint} = session.api;
  const getUser = () => session.store.getState().user;
  let pendingConfirmationToken = null;
  let redeemedToken = null;

  async function requestSession(endpoint, body, sessionState) {
    const response = await callEndpoint(endpoint, {body});
    await session.beginSession({
      ...response,
      needsOnboarding: response.isNewAccount,
      ...sessionState,
    });
    return response;
  }

  async function requestAccount(endpoint, body, sessionState) {
    const user = await callEndpoint(endpoint, {body});
    await session.updateSession(user.id, {user, ...sessionState});
  }

  const confirmEmail = token => requestAccount(accountEndpoints.confirmEmail, {token});

  async function redeemSignInLink(token) {
    const user = getUser();
    const sessionState = {linkVerifiedAtMs: clock.getNowMs()};
    if (user && !session.store.getState().isRefused) {
      await requestAccount(accountEndpoints.confirmEmail, {token}, sessionState);
      return user.isEmailConfirmed ? 'verified' : 'confirmed';
    }
    const response = await requestSession(authEndpoints.redeemMagicLink, {token}, sessionState);
    return response.isPasswordRemoved ? 'passwordRemoved' : 'signedIn';
  }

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

    /** Resolves to 'signedIn', 'passwordRemoved', 'verified', 'confirmed', 'signInRequired' or 'alreadySignedIn'. */
    async openEmailLink({purpose, token}) {
      await session.restoreSession();
      const isConfirmation = purpose === 'confirm-email';
      if (getUser()?.isEmailConfirmed && (isConfirmation || token === redeemedToken)) {
        return 'alreadySignedIn';
      }
      if (!token) throw new CodedError('emailLinkExpired', 'The link has no token parameter.');
      if (!isConfirmation) {
        const outcome = await redeemSignInLink(token);
        redeemedToken = token;
        return outcome;
      }
      if (!getUser()) {
        pendingConfirmationToken = token;
        return 'signInRequired';
      }
      await confirmEmail(token);
      return 'confirmed';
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
    async setPassword(password, currentPassword) {
      const userId = getUser().id;
      try {
        await requestAccount(accountEndpoints.setPassword, {password, currentPassword});
      } catch (error) {
        // The server's clock decides when a link stops counting as proof.
        if (error.code === 'invalidCredentials') {
          await session.updateSession(userId, {linkVerifiedAtMs: null});
        }
        throw error;
      }
    },
    completeOnboarding: () => session.updateSession(getUser().id, {needsOnboarding: false}),
    signOut: () => session.endSession('signedOut', getRuntime()?.raceLinks.listEndedLinkIds()),

    /** A deletion does not erase the phone that created a claimed account. */
    async fetchIsClaimed() {
      const body = {userId: getUser().id};
      return (await callEndpoint(authEndpoints.getAccountStatus, {body})).isClaimed;
    },

    /** After a lost response the next request ends the session, and `checkAccounts` erases the phone. */
    async deleteAccount() {
      session.requireNoDeferral();
      await callEndpoint(accountEndpoints.deleteAccount);
      await session.endSession('deleted');
    },
  };
}
