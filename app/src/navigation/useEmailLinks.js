import {useEffect} from 'react';
import {requestConfirmation, useErrorToast, showToast} from '../components/index.js';
import {subscribeToAppLinks} from '../lib/subscribeToAppLinks.js';
import {i18n} from '../i18n/index.js';
import {navigationRef} from './navigationRef.js';

/** Resolves to the session state once onboarding has ended, by completion or by sign-out. */
function waitForOnboardingEnd({store}) {
  return new Promise(resolve => {
    function handleState(state) {
      if (state.needsOnboarding) return;
      unsubscribe();
      resolve(state);
    }
    const unsubscribe = store.subscribe(handleState);
    handleState(store.getState());
  });
}

async function offerNewPassword(session) {
  // Settings is not a route during onboarding.
  if (!(await waitForOnboardingEnd(session)).user) return;
  const isAccepted = await requestConfirmation({
    title: i18n.t('account.link.passwordRemovedTitle'),
    message: i18n.t('account.link.passwordRemovedMessage'),
    confirmLabel: i18n.t('account.password.set'),
    cancelLabel: i18n.t('account.link.later'),
  });
  if (isAccepted) openPasswordSheet(session);
}

/** A signed-in runner asks for a sign-in link in order to set a password. */
function openPasswordSheet({store}) {
  if (store.getState().needsOnboarding) return;
  const showSheet = () => navigationRef.navigate('Settings', {sheet: 'password'});
  if (navigationRef.isReady()) return showSheet();
  // The link has launched the app.
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    showSheet();
  });
}

const OUTCOME_HANDLERS = {
  verified: openPasswordSheet,
  passwordRemoved: offerNewPassword,
  confirmed: () => showToast(i18n.t('account.link.confirmed')),
  signInRequired: () => showToast(i18n.t('account.link.signInRequired')),
  alreadySignedIn: ({store}) =>
    showToast(i18n.t('account.link.alreadySignedIn', {email: store.getState().user.email})),
};

/** Handles magic links and confirmation links, whether or not an account is signed in. */
export function useEmailLinks({services, session, account}) {
  const showErrorToast = useErrorToast();
  useEffect(
    () =>
      subscribeToAppLinks(services.linking, 'sign-in', parameters =>
        account
          .openEmailLink(parameters)
          .then(outcome => OUTCOME_HANDLERS[outcome]?.(session))
          .catch(showErrorToast),
      ),
    [services, session, account, showErrorToast],
  );
}
